import ExcelJS from 'exceljs';
import { SEVERITY_LABELS, STATUS_LABELS, UNFINISHED_NOTICE } from './formatting.js';
import {
  DATE_FORMAT,
  getAnswerCells,
  listAnswerColumns,
  TIMESTAMP_FORMAT,
  toDateCell,
  toTimestampCell,
} from './spreadsheetColumns.js';

const HEADER_STYLE = {
  font: { name: 'Calibri', size: 11, bold: true, color: { argb: 'FFFFFFFF' } },
  fill: { type: 'pattern', pattern: 'solid', fgColor: { argb: 'FF2563EB' } },
  alignment: { vertical: 'middle', wrapText: true },
};
const CELL_ALIGNMENT = { vertical: 'top', wrapText: true };

// Excel reports a workbook with a longer cell as corrupt.
const MAX_CELL_LENGTH = 32_767;
const TRUNCATION_NOTICE = ' [Shortened. The full text is in the PDF report.]';

const LEADING_COLUMNS = [
  { key: 'number', header: 'Number', width: 11 },
  { key: 'title', header: 'Title', width: 40 },
  { key: 'severity', header: 'Severity', width: 12 },
  { key: 'levelLabel', header: 'Level', width: 16 },
  { key: 'note', header: 'Note', width: 48 },
];
const TRAILING_COLUMNS = [
  { key: 'photoCount', header: 'Photos', width: 10 },
  { key: 'missingPhotoCount', header: 'Photo files missing', width: 14 },
  { key: 'authorName', header: 'Recorded by', width: 22 },
  { key: 'createdAt', header: 'Recorded', width: 19, style: { numFmt: TIMESTAMP_FORMAT } },
  { key: 'updatedAt', header: 'Last changed', width: 19, style: { numFmt: TIMESTAMP_FORMAT } },
  { key: 'status', header: 'Inspection status', width: 14 },
  { key: 'templateVersion', header: 'Template version', width: 12 },
  { key: 'pinX', header: 'Pin X', width: 9, style: { numFmt: '0.000' } },
  { key: 'pinY', header: 'Pin Y', width: 9, style: { numFmt: '0.000' } },
  { key: 'id', header: 'Observation id', width: 38 },
];

function toObservationRow(observation, { assignment, templates, mediaPaths, timeZone }) {
  const { photos } = observation;
  return {
    ...observation,
    ...getAnswerCells(observation, templates),
    severity: SEVERITY_LABELS[observation.severity],
    note: observation.note || null,
    photoCount: photos.length,
    missingPhotoCount: photos.filter(({ mediaKey }) => !mediaPaths.has(mediaKey)).length,
    createdAt: toTimestampCell(observation.createdAt, timeZone),
    updatedAt: toTimestampCell(observation.updatedAt, timeZone),
    status: STATUS_LABELS[assignment.status],
  };
}

function addObservationsSheet(workbook, report) {
  const sheet = workbook.addWorksheet('Observations', {
    views: [{ state: 'frozen', xSplit: 2, ySplit: 1 }],
    pageSetup: { orientation: 'landscape', printTitlesRow: '1:1' },
  });
  sheet.columns = [...LEADING_COLUMNS, ...listAnswerColumns(report), ...TRAILING_COLUMNS];
  sheet.getRow(1).eachCell((cell) => {
    cell.style = HEADER_STYLE;
  });
  for (const observation of report.observations) {
    sheet.addRow(toObservationRow(observation, report)).eachCell((cell) => {
      cell.alignment = CELL_ALIGNMENT;
      if (cell.value instanceof Date) cell.numFmt ??= DATE_FORMAT;
    });
  }
  sheet.autoFilter = {
    from: { row: 1, column: 1 },
    to: { row: sheet.rowCount, column: sheet.columnCount },
  };
}

function addAssignmentSheet(workbook, report) {
  const { assignment, timeZone } = report;
  const isCompleted = assignment.status === 'completed';
  const statusLabel = STATUS_LABELS[assignment.status];
  const sheet = workbook.addWorksheet('Assignment');
  sheet.columns = [
    { width: 18, style: { font: { name: 'Calibri', size: 11, bold: true } } },
    { width: 80 },
  ];
  const details = [
    ['Site', assignment.siteName],
    ['Building', assignment.building],
    ['Address', assignment.addressText],
    ['Description', assignment.description],
    ['Organisation', report.organisation.name],
    ['Inspector', report.inspectorName],
    ['Checklist', report.templateName],
    ['Status', isCompleted ? statusLabel : `${statusLabel}. ${UNFINISHED_NOTICE}`],
    ['Due', toDateCell(assignment.dueDate), DATE_FORMAT],
    ['Started', toTimestampCell(assignment.startedAt, timeZone), TIMESTAMP_FORMAT],
    ['Completed', toTimestampCell(assignment.completedAt, timeZone), TIMESTAMP_FORMAT],
    ['Report created', toTimestampCell(report.exportedAt, timeZone), TIMESTAMP_FORMAT],
    ['Time zone', timeZone],
  ];
  for (const [label, value, numberFormat] of details) {
    const row = sheet.addRow([label, value]);
    row.alignment = { ...CELL_ALIGNMENT, horizontal: 'left' };
    row.getCell(2).numFmt = numberFormat;
  }
}

/** The file format reads _xHHHH_ as a character code unless its underscore is escaped. */
function toCellText(text) {
  const cellText =
    text.length > MAX_CELL_LENGTH
      ? text.slice(0, MAX_CELL_LENGTH - TRUNCATION_NOTICE.length) + TRUNCATION_NOTICE
      : text;
  return cellText.replace(/_(?=x[0-9a-f]{4}_)/gi, '_x005F_');
}

function encodeTextCells(sheet) {
  sheet.eachRow((row) =>
    row.eachCell((cell) => {
      if (typeof cell.value === 'string') cell.value = toCellText(cell.value);
    }),
  );
}

/** exceljs writes every string as a text cell, so a leading "=" never becomes a formula. */
export async function writeXlsxReport(report, outputPath) {
  const workbook = new ExcelJS.Workbook();
  workbook.creator = report.organisation.name;
  addObservationsSheet(workbook, report);
  addAssignmentSheet(workbook, report);
  workbook.eachSheet(encodeTextCells);
  await workbook.xlsx.writeFile(outputPath);
}
