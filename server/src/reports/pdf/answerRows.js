import { formatAnswer, isAnswered } from '../formatting.js';
import { drawRule } from './components.js';
import { drawLines, wrapText } from './text.js';
import { TEXT_STYLES } from './theme.js';

const COLUMN_GAP = 16;
const ROW_PADDING = 4;
const MAX_LINES_PER_ROW = 12;
const LONG_LABEL_LENGTH = 40;

/** An answer of more than MAX_LINES_PER_ROW lines becomes several rows, so that it can be split. */
function createRowsForAnswer(flow, { field, value }, labelWidth) {
  const { document, left, right } = flow;
  const labelStyle = TEXT_STYLES.bodySecondary;
  const valueStyle = isAnswered(value) ? TEXT_STYLES.body : labelStyle;
  const text = isAnswered(value) ? formatAnswer(field, value) : 'Not answered';
  const labelLines = wrapText(document, field.label, labelStyle, labelWidth - COLUMN_GAP);
  const valueLines = wrapText(document, text, valueStyle, flow.width - labelWidth);
  const lineCount = Math.max(labelLines.length, valueLines.length);

  return Array.from({ length: Math.ceil(lineCount / MAX_LINES_PER_ROW) }, (_, rowIndex) => {
    const start = rowIndex * MAX_LINES_PER_ROW;
    const end = Math.min(start + MAX_LINES_PER_ROW, lineCount);
    const topPadding = start === 0 ? ROW_PADDING : 0;
    const bottomPadding = end === lineCount ? ROW_PADDING : 0;
    const height = topPadding + (end - start) * labelStyle.lineHeight + bottomPadding;
    return {
      height,
      draw(top) {
        const y = top + topPadding;
        drawLines(document, labelLines.slice(start, end), labelStyle, { x: left, y });
        drawLines(document, valueLines.slice(start, end), valueStyle, { x: left + labelWidth, y });
        if (end === lineCount) drawRule(document, { left, right, y: top + height });
      },
    };
  });
}

/** Lays out answers as a two-column table. Optional fields without an answer are left out. */
export function createAnswerRows(flow, answers) {
  const shownAnswers = answers.filter(({ field, value }) => field.required || isAnswered(value));
  const hasLongLabels = shownAnswers.some(({ field }) => field.label.length > LONG_LABEL_LENGTH);
  const labelWidth = flow.width * (hasLongLabels ? 0.66 : 0.4);
  return shownAnswers.flatMap((answer) => createRowsForAnswer(flow, answer, labelWidth));
}
