import { listDrawingPoints } from './drawing.js';
import { clamp, getBoundingRect, getRectCenter } from './geometry.js';

// Screen points per image pixel at which room labels are legible.
const PREFERRED_SCALE = 0.4;
// The top padding leaves room for the pin's head.
const PADDING = { top: 50, bottom: 14, horizontal: 24 };

/** The frame of a plan that centres a pin and its drawing in a crop of `width` × `height`. */
export function getCropFrame({ floorPlan, pinPoint, shapes, width, height, maxScale = Infinity }) {
  const { widthPx, heightPx } = floorPlan;
  const bounds = getBoundingRect([pinPoint, ...listDrawingPoints(shapes)]);
  const contentHeight = height - PADDING.top - PADDING.bottom;
  const fittingScale = Math.min(
    (width - 2 * PADDING.horizontal) / (bounds.width * widthPx),
    contentHeight / (bounds.height * heightPx),
  );
  const scale = Math.min(fittingScale, clamp(PREFERRED_SCALE, width / widthPx, maxScale));
  const [centerX, centerY] = getRectCenter(bounds);
  return {
    x: width / 2 - centerX * widthPx * scale,
    y: PADDING.top + contentHeight / 2 - centerY * heightPx * scale,
    width: widthPx * scale,
    height: heightPx * scale,
  };
}
