import * as fc from 'fast-check';
import {
  createShape,
  getDrawingCenter,
  isWithinDrawingLimits,
  listDrawingPaths,
} from './drawing.js';
import { MAX_DRAWING_POINT_COUNT, MAX_SHAPE_COUNT } from './limits.js';

const PROPERTY_OPTIONS = { seed: 3 };
const FRAME = { x: 100, y: 200, width: 1000, height: 500 };
const RED = '#DC2626';

const createRedShape = (kind, ...screenPoints) =>
  createShape({ kind, color: RED, screenPoints, frame: FRAME });
const createStoredShape = (kind, ...points) => ({ kind, color: RED, points });

test('stores a rectangle as its first and last point, normalised to the frame', () => {
  const shape = createRedShape('rect', [200, 300], [900, 250], [600, 450]);

  expect(shape).toEqual(createStoredShape('rect', [0.1, 0.2], [0.5, 0.5]));
});

test('simplifies a freehand stroke to its corners', () => {
  const horizontalPoints = Array.from({ length: 100 }, (_, index) => [200 + index, 300]);
  const verticalPoints = Array.from({ length: 101 }, (_, index) => [300, 300 + index]);

  const shape = createRedShape('path', ...horizontalPoints, ...verticalPoints);

  expect(shape).toEqual(createStoredShape('path', [0.1, 0.2], [0.2, 0.2], [0.2, 0.4]));
});

test('clamps every stroke to the image', () => {
  const coordinates = fc.integer({ min: -2000, max: 2000 });
  const strokes = fc.array(fc.tuple(coordinates, coordinates), { minLength: 2, maxLength: 50 });
  const property = fc.property(fc.constantFrom('path', 'line', 'rect'), strokes, (kind, stroke) => {
    const shape = createRedShape(kind, ...stroke);
    fc.pre(shape !== null);
    return shape.points.flat().every((value) => value >= 0 && value <= 1);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('ignores a stroke that is too short to see', () => {
  expect(createRedShape('line', [200, 300], [202, 301])).toBeNull();
});

test('ignores a stroke beside the image', () => {
  expect(createRedShape('line', [200, 100], [800, 150])).toBeNull();
});

test('puts the centre of a drawing in the middle of all its shapes', () => {
  const shapes = [
    createStoredShape('line', [0.1, 0.2], [0.2, 0.3]),
    createStoredShape('rect', [0.7, 0.8], [0.5, 0.6]),
  ];

  expect(getDrawingCenter(shapes)).toEqual([0.4, 0.5]);
});

test.each([
  [MAX_SHAPE_COUNT, true],
  [MAX_SHAPE_COUNT + 1, false],
])('a drawing of %i shapes is within the limits: %s', (shapeCount, expected) => {
  const shapes = Array(shapeCount).fill(createStoredShape('line', [0, 0], [1, 1]));

  expect(isWithinDrawingLimits(shapes)).toBe(expected);
});

test.each([
  [MAX_DRAWING_POINT_COUNT, true],
  [MAX_DRAWING_POINT_COUNT + 1, false],
])('a drawing of %i points is within the limits: %s', (pointCount, expected) => {
  const shape = createStoredShape('path', ...Array(pointCount).fill([0, 0]));

  expect(isWithinDrawingLimits([shape])).toBe(expected);
});

test('keeps the order of colours when it merges shapes into paths', () => {
  const line = createStoredShape('line', [0, 0], [1, 1]);
  const shapes = [line, line, { ...line, color: '#2563EB' }, line];

  const colors = listDrawingPaths(shapes, FRAME).map(({ color }) => color);

  expect(colors).toEqual([RED, '#2563EB', RED]);
});
