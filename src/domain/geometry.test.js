import * as fc from 'fast-check';
import { getBoundingRect, intersectRects, normalizePoint, projectPoint } from './geometry.js';

const PROPERTY_OPTIONS = { seed: 1 };
const createNumber = (min, max) => fc.double({ min, max, noNaN: true });
const frames = fc.record({
  x: createNumber(-30_000, 1000),
  y: createNumber(-30_000, 1000),
  width: createNumber(100, 40_000),
  height: createNumber(100, 40_000),
});
const normalizedPoints = fc.tuple(createNumber(0, 1), createNumber(0, 1));
const screenPoints = fc.tuple(createNumber(-50_000, 50_000), createNumber(-50_000, 50_000));

test('returns a normalised point to within 0.05 screen px of where it was touched', () => {
  const property = fc.property(frames, normalizedPoints, (frame, point) => {
    const touchedPoint = projectPoint(point, frame);

    const [x, y] = projectPoint(normalizePoint(touchedPoint, frame), frame);

    expect(x).toBeCloseTo(touchedPoint[0], 1);
    expect(y).toBeCloseTo(touchedPoint[1], 1);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('normalises any screen point to the range 0 to 1', () => {
  const property = fc.property(frames, screenPoints, (frame, screenPoint) =>
    normalizePoint(screenPoint, frame).every((value) => value >= 0 && value <= 1),
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('bounds points that are given in any order', () => {
  const points = [
    [5, 1],
    [2, 7],
    [3, 3],
  ];

  expect(getBoundingRect(points)).toEqual({ x: 2, y: 1, width: 3, height: 6 });
});

test('finds no intersection between rects that only touch', () => {
  const rect = { x: 0, y: 0, width: 10, height: 10 };

  expect(intersectRects(rect, { ...rect, x: 10 })).toBeNull();
});
