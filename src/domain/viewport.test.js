import * as fc from 'fast-check';
import { containsPoint, expandRect, getDistance, projectPoint } from './geometry.js';
import {
  centerPoint,
  createLayout,
  getFrame,
  isRenderStale,
  OVERSCAN_PX,
  panBy,
  zoomBy,
} from './viewport.js';

const PROPERTY_OPTIONS = { seed: 2 };
const TOLERANCE_PX = 1e-6;
const PHONE_OPTIONS = {
  size: { width: 390, height: 700 },
  imageSize: { width: 4096, height: 3225 },
  maxImageWidth: 19_344,
  canCenterEdges: true,
  insets: { top: 52, right: 8, bottom: 128, left: 8 },
  pixelRatio: 3,
};

const createNumber = (min, max) => fc.double({ min, max, noNaN: true });
const createSize = (min, max) =>
  fc.record({ width: fc.integer({ min, max }), height: fc.integer({ min, max }) });
const layouts = fc
  .record({
    size: createSize(320, 1400),
    imageSize: createSize(200, 4096),
    pixelRatio: fc.constantFrom(1, 2, 2.625, 3, 3.5),
  })
  .map((options) => createLayout({ ...PHONE_OPTIONS, ...options }));
const points = fc.tuple(createNumber(0, 1), createNumber(0, 1));
const deltas = fc.tuple(createNumber(-50_000, 50_000), createNumber(-50_000, 50_000));
const focuses = fc.record({ point: points, zoom: createNumber(1, 100) });

test('fits the whole image into the viewport', () => {
  const property = fc.property(layouts, (layout) => {
    const { x, y, width, height } = getFrame(layout.fittedTransform, layout);
    return x >= 0 && y >= 0 && x + width <= layout.width && y + height <= layout.height;
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('sizes the fitted image in whole device pixels', () => {
  const { fittedWidth } = createLayout({ ...PHONE_OPTIONS, pixelRatio: 2.625 });

  expect(fittedWidth * 2.625).toBeCloseTo(982);
});

test('can centre every point of the image, including its corners', () => {
  const property = fc.property(layouts, focuses, (layout, focus) => {
    const frame = getFrame(centerPoint(focus, layout), layout);
    return getDistance(projectPoint(focus.point, frame), layout.center) < TOLERANCE_PX;
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('keeps the point under the fingers in position while zooming in', () => {
  const factors = createNumber(1, 10);
  const property = fc.property(
    layouts,
    focuses,
    points,
    factors,
    (layout, focus, point, factor) => {
      const transform = centerPoint(focus, layout);
      const focalPoint = projectPoint(point, getFrame(transform, layout));
      const isCenterOnImage = (frame) => containsPoint(expandRect(frame, -1), layout.center);

      const frame = getFrame(zoomBy(transform, factor, focalPoint, layout), layout);

      fc.pre(isCenterOnImage(frame));
      return getDistance(projectPoint(point, frame), focalPoint) < TOLERANCE_PX;
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('limits the zoom to the range from fitted to maxZoom', () => {
  const property = fc.property(layouts, createNumber(0.001, 1000), (layout, factor) => {
    const { zoom } = zoomBy(layout.fittedTransform, factor, layout.center, layout);
    return zoom >= 1 && zoom <= layout.maxZoom;
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('keeps the centre on the image however far it is dragged', () => {
  const property = fc.property(layouts, focuses, deltas, (layout, focus, delta) => {
    const frame = getFrame(panBy(centerPoint(focus, layout), delta, layout), layout);
    return containsPoint(expandRect(frame, TOLERANCE_PX), layout.center);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

describe('without canCenterEdges', () => {
  const layout = createLayout({ ...PHONE_OPTIONS, canCenterEdges: false });

  test('does not move the fitted image', () => {
    expect(panBy(layout.fittedTransform, [200, 200], layout)).toEqual(layout.fittedTransform);
  });

  test("stops a zoomed image's edges at the viewport's", () => {
    const transform = panBy({ x: -100, y: -100, zoom: 4 }, [5000, 5000], layout);

    expect(transform).toEqual({ x: 0, y: 0, zoom: 4 });
  });
});

describe('isRenderStale', () => {
  const layout = createLayout(PHONE_OPTIONS);
  const rendered = { x: -500, y: -500, zoom: 8 };

  test('is false while a pan stays within the overscan', () => {
    expect(isRenderStale(rendered, { ...rendered, x: -500 + OVERSCAN_PX }, layout)).toBe(false);
  });

  test('is true once a pan leaves the overscan', () => {
    expect(isRenderStale(rendered, { ...rendered, y: -501 - OVERSCAN_PX }, layout)).toBe(true);
  });

  test('is true once the zoom has doubled', () => {
    expect(isRenderStale(rendered, zoomBy(rendered, 2, layout.center, layout), layout)).toBe(true);
  });
});
