const COLUMN_GAP = '  ';

/** Control characters in an inspector's text must not reach the terminal as escape sequences. */
function formatCell(value) {
  if (value === null || value === undefined || value === '') return '-';
  return String(value).replace(/\p{Control}+/gu, ' ');
}

function alignColumns(rows) {
  const cellRows = rows.map((row) => row.map(formatCell));
  const widths = cellRows[0].map((_, index) =>
    cellRows.reduce((width, cells) => Math.max(width, cells[index].length), 0),
  );
  return cellRows
    .map((cells) => cells.map((cell, index) => cell.padEnd(widths[index])))
    .map((cells) => cells.join(COLUMN_GAP).trimEnd())
    .join('\n');
}

/** @param {Record<string, string>} columns Property names by heading. */
export function formatTable(records, columns) {
  if (records.length === 0) return 'None.';
  const headings = Object.keys(columns).map((heading) => heading.toUpperCase());
  const rows = records.map((record) => Object.values(columns).map((name) => record[name]));
  return alignColumns([headings, ...rows]);
}

/** @param {[label: string, value: unknown][]} details */
export function formatDetails(details) {
  return alignColumns(details);
}

export function formatJson(value) {
  return JSON.stringify(value, null, 2);
}

export function formatList(records, columns, { json }) {
  return json ? formatJson(records) : formatTable(records, columns);
}
