// A point is `[x, y]`. A rect is `{ x, y, width, height }`. A frame is the rect that an image
// occupies on the screen; normalised points run from 0 to 1 across it.
// A worklet captures other functions when it is defined, so each is declared before its callers.

// Six decimals resolve a fiftieth of a pixel on the largest plan.
const NORMALIZED_PRECISION = 1e6;

export function clamp(value, min, max) {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

export function getDistance([firstX, firstY], [secondX, secondY]) {
  'worklet';
  return Math.hypot(secondX - firstX, secondY - firstY);
}

function normalizeCoordinate(offset, length) {
  'worklet';
  return Math.round(clamp(offset / length, 0, 1) * NORMALIZED_PRECISION) / NORMALIZED_PRECISION;
}

/** A screen point outside `frame` is clamped to its edge. */
export function normalizePoint([x, y], frame) {
  'worklet';
  return [
    normalizeCoordinate(x - frame.x, frame.width),
    normalizeCoordinate(y - frame.y, frame.height),
  ];
}

export function projectPoint([x, y], frame) {
  'worklet';
  return [frame.x + x * frame.width, frame.y + y * frame.height];
}

export function containsPoint(rect, [x, y]) {
  'worklet';
  return x >= rect.x && x <= rect.x + rect.width && y >= rect.y && y <= rect.y + rect.height;
}

export function expandRect({ x, y, width, height }, margin) {
  'worklet';
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

/** Returns null if the rects do not overlap. */
export function intersectRects(first, second) {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const width = Math.min(first.x + first.width, second.x + second.width) - x;
  const height = Math.min(first.y + first.height, second.y + second.height) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : null;
}

export function getBoundingRect(points) {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [x, y] of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export const getRectCenter = ({ x, y, width, height }) => [x + width / 2, y + height / 2];

export function projectRect({ x, y, width, height }, frame) {
  const [left, top] = projectPoint([x, y], frame);
  return { x: left, y: top, width: width * frame.width, height: height * frame.height };
}
