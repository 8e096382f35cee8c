import { listAnswers } from '../answers.js';
import { formatTimestamp, SEVERITY_LABELS } from '../formatting.js';
import { createAnswerRows } from './answerRows.js';
import {
  createParagraphRows,
  drawBadge,
  drawFramed,
  drawNumberBadge,
  drawPin,
} from './components.js';
import { getDestinationName } from './contents.js';
import { CROP_SIZE } from './cropViewport.js';
import { drawShapes, hasPin, toPagePoint } from './drawing.js';
import { createPhotoRows } from './photoRows.js';
import { drawLine, drawLines, truncateText, wrapText } from './text.js';
import { SEVERITY_STYLES, TEXT_STYLES } from './theme.js';

const BLOCK_GAP = 32;
const TITLE_INDENT = 38;
const SEVERITY_BADGE_WIDTH = 66;

function createHeadingRow(flow, observation, timeZone) {
  const { document, left, right } = flow;
  const { rowTitle, caption } = TEXT_STYLES;
  const { title, severity, levelLabel, createdAt, authorName } = observation;
  const textWidth = flow.width - TITLE_INDENT - SEVERITY_BADGE_WIDTH;
  const titleLines = wrapText(document, title, rowTitle, textWidth);
  const facts = [levelLabel ?? 'No floor plan', formatTimestamp(createdAt, timeZone), authorName];
  const factLines = wrapText(document, facts.filter(Boolean).join(' · '), caption, textWidth);
  const titleHeight = titleLines.length * rowTitle.lineHeight;
  return {
    height: titleHeight + factLines.length * caption.lineHeight + 6,
    draw(y) {
      const x = left + TITLE_INDENT;
      drawNumberBadge(document, observation, { x: left, y: y + 1, diameter: 28 });
      drawLines(document, titleLines, rowTitle, { x, y });
      drawLines(document, factLines, caption, { x, y: y + titleHeight });
      const { tone } = SEVERITY_STYLES[severity];
      drawBadge(document, SEVERITY_LABELS[severity], tone, { right, y: y + 6 });
    },
  };
}

function createContinuationRow(flow, observation) {
  const { document, left } = flow;
  const style = TEXT_STYLES.bodySecondary;
  const title = truncateText(document, observation.title, style, flow.width - 100);
  return {
    height: 26,
    draw(y) {
      drawNumberBadge(document, observation, { x: left, y, diameter: 18 });
      drawLine(document, `${title} (continued)`, style, { x: left + 26, y: y + 1.75 });
    },
  };
}

function createCropRow(flow, observation, crop) {
  const { document, left } = flow;
  const gap = 6;
  return {
    height: CROP_SIZE.height + 2 * gap,
    draw(top) {
      const origin = { x: left, y: top + gap };
      const toPageFrame = (frame) => ({ ...frame, x: frame.x + origin.x, y: frame.y + origin.y });
      const imageFrame = toPageFrame(crop.imageFrame);
      const planFrame = toPageFrame(crop.planFrame);
      drawFramed(document, { ...origin, ...CROP_SIZE }, () => {
        document.image(crop.filePath, imageFrame.x, imageFrame.y, imageFrame);
        drawShapes(document, observation.drawing, { frame: planFrame, lineWidth: 2 });
        if (!hasPin(observation)) return;
        const tip = toPagePoint([observation.pinX, observation.pinY], planFrame);
        drawPin(document, observation, { ...tip, diameter: 22 });
      });
    },
  };
}

/**
 * Draws an observation on one page if it fits on one, otherwise from the top of a new page.
 *
 * @returns {number} The number of the page on which it starts.
 */
export function drawObservation(flow, { observation, crop, photos }, { templates, timeZone }) {
  const { document } = flow;
  const rows = [
    createHeadingRow(flow, observation, timeZone),
    ...(crop ? [createCropRow(flow, observation, crop)] : []),
    ...createAnswerRows(flow, listAnswers(observation, templates)),
    ...createParagraphRows(flow, { label: 'Note', text: observation.note, topGap: 10 }),
    ...createPhotoRows(flow, photos, timeZone),
  ];
  flow.keepTogether(rows, BLOCK_GAP);
  const { pageNumber } = flow;
  document.addNamedDestination(getDestinationName(observation), 'XYZ', 0, flow.y - 12, null);
  document.outline.addItem(`${observation.number}. ${observation.title}`);
  flow.drawRows(rows, createContinuationRow(flow, observation));
  return pageNumber;
}
