import { SEVERITY_LABELS } from '../formatting.js';
import { createTextRows, drawNumberBadge, drawRule } from './components.js';
import { createSpacer, joinRows } from './PageFlow.js';
import { drawLine, drawLines, truncateText, wrapText } from './text.js';
import { TEXT_STYLES } from './theme.js';

const COLUMN_OFFSETS = { title: 26, level: 310, severity: 420 };
const COLUMN_GAP = 12;
const ROW_PADDING = 6;

export const getDestinationName = (observation) => `observation-${observation.number}`;

function createHeaderRow(flow) {
  const { document, left, right } = flow;
  const style = TEXT_STYLES.label;
  return {
    height: 19,
    draw(y) {
      drawLine(document, 'Observation', style, { x: left, y });
      drawLine(document, 'Level', style, { x: left + COLUMN_OFFSETS.level, y });
      drawLine(document, 'Severity', style, { x: left + COLUMN_OFFSETS.severity, y });
      drawLine(document, 'Page', style, { x: right, y, align: 'right' });
    },
  };
}

function createEntryRow(flow, observation, onDraw) {
  const { document, left, right, width } = flow;
  const { title, level, severity } = COLUMN_OFFSETS;
  const { body, bodySecondary } = TEXT_STYLES;
  const titleLines = wrapText(document, observation.title, body, level - title - COLUMN_GAP);
  const levelWidth = severity - level - COLUMN_GAP;
  const levelLabel = truncateText(document, observation.levelLabel ?? '–', body, levelWidth);
  const height = titleLines.length * body.lineHeight + 2 * ROW_PADDING;
  return {
    height,
    draw(top) {
      const y = top + ROW_PADDING;
      drawRule(document, { left, right, y: top });
      drawNumberBadge(document, observation, { x: left, y: y - 1.75, diameter: 18 });
      drawLines(document, titleLines, body, { x: left + title, y });
      drawLine(document, levelLabel, bodySecondary, { x: left + level, y });
      const severityLabel = SEVERITY_LABELS[observation.severity];
      drawLine(document, severityLabel, bodySecondary, { x: left + severity, y });
      document.goTo(left, top, width, height, getDestinationName(observation));
      onDraw({ observationId: observation.id, pageIndex: flow.pageNumber - 1, x: right, y });
    },
  };
}

/** Draws the table of observations, and returns the cells that await their page numbers. */
export function drawContents(flow, observations) {
  if (observations.length === 0) {
    const rows = createTextRows(flow, 'No observations were recorded.', TEXT_STYLES.bodySecondary);
    flow.drawRows([createSpacer(20), ...rows]);
    return [];
  }
  const pageNumberCells = [];
  const headerRow = createHeaderRow(flow);
  const [firstRow, ...otherRows] = observations.map((observation) =>
    createEntryRow(flow, observation, (cell) => pageNumberCells.push(cell)),
  );
  flow.drawRows([joinRows([createSpacer(26), headerRow, firstRow])]);
  flow.drawRows(otherRows, headerRow);
  return pageNumberCells;
}

export function drawContentsPageNumbers(document, pageNumberCells, pageNumbersByObservationId) {
  for (const { observationId, pageIndex, x, y } of pageNumberCells) {
    document.switchToPage(pageIndex);
    const text = String(pageNumbersByObservationId.get(observationId));
    drawLine(document, text, TEXT_STYLES.bodySecondary, { x, y, align: 'right' });
  }
}
