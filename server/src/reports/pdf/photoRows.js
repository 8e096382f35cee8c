import { formatTimestamp } from '../formatting.js';
import { drawFramed, drawPanel } from './components.js';
import { drawShapes } from './drawing.js';
import { drawLine } from './text.js';
import { TEXT_STYLES, TONES } from './theme.js';

// Fits two landscape or three portrait 4:3 photos in a row.
const PHOTO_HEIGHT = 186;
const MAX_PHOTO_WIDTH = 248;
const PLACEHOLDER_WIDTH = PHOTO_HEIGHT * 0.75;
// The width of the longest caption.
const MIN_CELL_WIDTH = 112;
const PHOTO_GAP = 10;
const CAPTION_HEIGHT = 17;

function getPhotoSize(image) {
  if (!image) return { width: PLACEHOLDER_WIDTH, height: PHOTO_HEIGHT };
  const { width, height } = image.info;
  // A scale of 1 is one pixel per point: a small photo is not enlarged.
  const scale = Math.min(PHOTO_HEIGHT / height, MAX_PHOTO_WIDTH / width, 1);
  return { width: width * scale, height: height * scale };
}

function drawMissingPhoto(document, frame) {
  drawPanel(document, frame, TONES.warning.background);
  const style = { ...TEXT_STYLES.bodyStrong, color: TONES.warning.color, lineHeight: frame.height };
  const x = frame.x + frame.width / 2;
  drawLine(document, 'Photo file missing', style, { x, y: frame.y, align: 'center' });
}

function drawPhoto(document, { photo, image }, frame, timeZone) {
  if (image) {
    drawFramed(document, frame, () => {
      document.image(image.data, frame.x, frame.y, frame);
      drawShapes(document, photo.drawing, { frame, lineWidth: 2 });
    });
  } else {
    drawMissingPhoto(document, frame);
  }
  const position = { x: frame.x, y: frame.y + frame.height + 3 };
  drawLine(document, formatTimestamp(photo.takenAt, timeZone), TEXT_STYLES.caption, position);
}

function groupIntoRows(photos, rowWidth) {
  const rows = [];
  let offset = Infinity;
  for (const photo of photos) {
    const size = getPhotoSize(photo.image);
    const cellWidth = Math.max(size.width, MIN_CELL_WIDTH);
    if (offset + cellWidth > rowWidth) {
      rows.push([]);
      offset = 0;
    }
    rows.at(-1).push({ ...photo, size, offset });
    offset += cellWidth + PHOTO_GAP;
  }
  return rows;
}

/** @param {{ photo: object, image: object | null }[]} photos */
export function createPhotoRows(flow, photos, timeZone) {
  return groupIntoRows(photos, flow.width).map((cells) => ({
    height: PHOTO_GAP + Math.max(...cells.map(({ size }) => size.height)) + CAPTION_HEIGHT,
    draw(y) {
      for (const cell of cells) {
        const frame = { x: flow.left + cell.offset, y: y + PHOTO_GAP, ...cell.size };
        drawPhoto(flow.document, cell, frame, timeZone);
      }
    },
  }));
}
