import simplify from 'simplify-js';
import { getBoundingRect, getRectCenter, normalizePoint, projectPoint } from './geometry.js';
import { MAX_DRAWING_POINT_COUNT, MAX_SHAPE_COUNT } from './limits.js';

const SIMPLIFY_TOLERANCE_PX = 0.5;
const MIN_SHAPE_SIZE_PX = 4;
const UNIT_FRAME = { x: 0, y: 0, width: 1, height: 1 };

function simplifyPoints(points) {
  const vertices = points.map(([x, y]) => ({ x, y }));
  return simplify(vertices, SIMPLIFY_TOLERANCE_PX, true).map(({ x, y }) => [x, y]);
}

/**
 * Converts the screen points of a stroke to a shape normalised to `frame`.
 * Returns null for a stroke that leaves no visible mark on the image.
 */
export function createShape({ kind, color, screenPoints, frame }) {
  const vertices =
    kind === 'path' ? simplifyPoints(screenPoints) : [screenPoints[0], screenPoints.at(-1)];
  const points = vertices.map((point) => normalizePoint(point, frame));
  const { x, y, width, height } = getBoundingRect(points);
  const isTooSmall = Math.max(width * frame.width, height * frame.height) < MIN_SHAPE_SIZE_PX;
  const isOutside = x === 1 || y === 1 || x + width === 0 || y + height === 0;
  return isTooSmall || isOutside ? null : { kind, color, points };
}

export const listDrawingPoints = (shapes) => shapes.flatMap(({ points }) => points);

export function isWithinDrawingLimits(shapes) {
  return (
    shapes.length <= MAX_SHAPE_COUNT && listDrawingPoints(shapes).length <= MAX_DRAWING_POINT_COUNT
  );
}

export function getDrawingCenter(shapes) {
  return normalizePoint(getRectCenter(getBoundingRect(listDrawingPoints(shapes))), UNIT_FRAME);
}

/** SVG path data through `screenPoints`. A line or rect uses only the first and last point. */
export function formatPathData(kind, screenPoints) {
  'worklet';
  if (screenPoints.length === 0) return 'M0 0';
  const vertices = screenPoints.map(([x, y]) => [x.toFixed(1), y.toFixed(1)]);
  const [startX, startY] = vertices[0];
  const [endX, endY] = vertices[vertices.length - 1];
  if (kind === 'rect') return `M${startX} ${startY}H${endX}V${endY}H${startX}Z`;
  if (kind === 'line') return `M${startX} ${startY}L${endX} ${endY}`;
  // The repeated start makes a path of one point visible as a dot.
  return `M${startX} ${startY}${vertices.map(([x, y]) => `L${x} ${y}`).join('')}`;
}

/** Returns `{ color, pathData }` for each run of consecutive shapes that have the same colour. */
export function listDrawingPaths(shapes, frame) {
  const paths = [];
  for (const { kind, color, points } of shapes) {
    if (paths.at(-1)?.color !== color) paths.push({ color, pathData: '' });
    const screenPoints = points.map((point) => projectPoint(point, frame));
    paths.at(-1).pathData += formatPathData(kind, screenPoints);
  }
  return paths;
}
