export const CROP_SIZE = { width: 507, height: 168 };

// Page points kept free around the pin and drawing; a pin is 29 points tall.
const CROP_PADDING = 34;
const MIN_PLAN_FRACTION = 0.2;
const MIN_WIDTH_PX = 1300;

const clamp = (value, min, max) => Math.min(Math.max(value, min), max);

function getRange(values) {
  return { min: Math.min(...values), max: Math.max(...values) };
}

/** Centres `length` on the range, moved to stay on the plan as far as the padding allows. */
function getViewportStart(range, length, planLength, padding) {
  const centredStart = (range.min + range.max - length) / 2;
  const startOnPlan =
    length < planLength ? clamp(centredStart, 0, planLength - length) : (planLength - length) / 2;
  return clamp(startOnPlan, range.max + padding - length, range.min - padding);
}

/**
 * Selects the part of a plan to show around normalised points. The result is in plan pixels, has
 * the aspect ratio of CROP_SIZE, and may extend beyond the plan.
 */
export function getCropViewport(points, { widthPx, heightPx }) {
  const xRange = getRange(points.map(([x]) => x * widthPx));
  const yRange = getRange(points.map(([, y]) => y * heightPx));
  const minWidth = Math.min(widthPx, Math.max(MIN_WIDTH_PX, widthPx * MIN_PLAN_FRACTION));
  const pixelsPerPoint = Math.max(
    minWidth / CROP_SIZE.width,
    (xRange.max - xRange.min) / (CROP_SIZE.width - 2 * CROP_PADDING),
    (yRange.max - yRange.min) / (CROP_SIZE.height - 2 * CROP_PADDING),
  );
  const width = CROP_SIZE.width * pixelsPerPoint;
  const height = CROP_SIZE.height * pixelsPerPoint;
  const padding = CROP_PADDING * pixelsPerPoint;
  return {
    left: getViewportStart(xRange, width, widthPx, padding),
    top: getViewportStart(yRange, height, heightPx, padding),
    width,
    height,
  };
}
