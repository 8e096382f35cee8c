import {
  formatCalendarDate,
  formatTimestamp,
  SEVERITIES,
  SEVERITY_LABELS,
  STATUS_LABELS,
  UNFINISHED_NOTICE,
} from '../formatting.js';
import {
  createNoticeRow,
  createParagraphRows,
  createTextRows,
  drawBadge,
  drawLogo,
  drawPanel,
  drawRule,
} from './components.js';
import { createSpacer } from './PageFlow.js';
import { drawLine, drawLines, truncateText, wrapText } from './text.js';
import { SEVERITY_STYLES, STATUS_TONES, TEXT_STYLES, TONES } from './theme.js';

const COLUMN_GAP = 10;

function createMastheadRow(flow, { organisation, assignment: { status } }) {
  const { document, left, right } = flow;
  return {
    height: 66,
    draw(y) {
      drawLogo(document, { x: left, y, size: 32 });
      drawLine(document, 'Inspection report', TEXT_STYLES.rowTitle, { x: left + 42, y: y - 1 });
      const name = truncateText(document, organisation.name, TEXT_STYLES.bodySecondary, 360);
      drawLine(document, name, TEXT_STYLES.bodySecondary, { x: left + 42, y: y + 17 });
      drawBadge(document, STATUS_LABELS[status], STATUS_TONES[status], { right, y: y + 7 });
    },
  };
}

function createDetailRow(flow, details) {
  const { document, left, right } = flow;
  const columnWidth = (flow.width + COLUMN_GAP) / details.length;
  const style = TEXT_STYLES.body;
  const valueLines = details.map(([, value]) =>
    wrapText(document, value, style, columnWidth - COLUMN_GAP),
  );
  return {
    height: 32 + Math.max(...valueLines.map((lines) => lines.length)) * style.lineHeight,
    draw(y) {
      drawRule(document, { left, right, y });
      details.forEach(([label], index) => {
        const x = left + index * columnWidth;
        drawLine(document, label, TEXT_STYLES.label, { x, y: y + 9 });
        drawLines(document, valueLines[index], style, { x, y: y + 23 });
      });
    },
  };
}

function createDetailRows(flow, { assignment, inspectorName, templateName, exportedAt, timeZone }) {
  const { dueDate, startedAt, completedAt } = assignment;
  const isCompleted = assignment.status === 'completed';
  const formatTime = (timestamp) => (timestamp ? formatTimestamp(timestamp, timeZone) : '–');
  return [
    createDetailRow(flow, [
      ['Inspector', inspectorName ?? 'Not recorded'],
      ['Checklist', templateName],
      ['Due', dueDate ? formatCalendarDate(dueDate) : 'No due date'],
    ]),
    createDetailRow(flow, [
      ['Started', formatTime(startedAt)],
      ['Completed', isCompleted ? formatTime(completedAt) : 'Not yet'],
      ['Report created', `${formatTime(exportedAt)}\nTimes in ${timeZone.replaceAll('_', ' ')}`],
    ]),
  ];
}

function createCountsRow(flow, observations) {
  const { document, left } = flow;
  const tiles = [
    { label: 'Observations', count: observations.length },
    ...SEVERITIES.map((severity) => ({
      label: SEVERITY_LABELS[severity],
      count: observations.filter((observation) => observation.severity === severity).length,
      dotColor: SEVERITY_STYLES[severity].fill,
    })),
  ];
  const width = (flow.width + COLUMN_GAP) / tiles.length - COLUMN_GAP;
  const height = 70;
  return {
    height,
    draw(y) {
      tiles.forEach(({ label, count, dotColor }, index) => {
        const x = left + index * (width + COLUMN_GAP);
        drawPanel(document, { x, y, width, height });
        drawLine(document, String(count), TEXT_STYLES.title, { x: x + 14, y: y + 10 });
        if (dotColor) document.circle(x + 18, y + 51, 4).fill(dotColor);
        const labelX = x + (dotColor ? 27 : 14);
        drawLine(document, label, TEXT_STYLES.bodySecondary, { x: labelX, y: y + 44 });
      });
    },
  };
}

export function drawSummary(flow, report) {
  const { siteName, building, addressText, description, status } = report.assignment;
  const location = [building, addressText].filter(Boolean).join(' · ');
  flow.document.outline.addItem('Summary');
  flow.drawRows([
    createMastheadRow(flow, report),
    ...createTextRows(flow, siteName, TEXT_STYLES.title),
    ...createTextRows(flow, location, TEXT_STYLES.subtitle),
    createSpacer(18),
    ...(status === 'completed'
      ? []
      : [createNoticeRow(flow, UNFINISHED_NOTICE, TONES.warning), createSpacer(18)]),
    ...createDetailRows(flow, report),
    createSpacer(8),
    createCountsRow(flow, report.observations),
    ...createParagraphRows(flow, { label: 'Description', text: description, topGap: 20 }),
  ]);
}
