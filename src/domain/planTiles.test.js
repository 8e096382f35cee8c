import * as fc from 'fast-check';
import { listVisibleTiles, MAX_MOUNTED_TILE_COUNT } from './planTiles.js';

const PROPERTY_OPTIONS = { seed: 4 };
const VIEWPORT_SIZE = { width: 390, height: 700 };
const TILE_GRID = {
  widthPx: 9672,
  heightPx: 7616,
  tileSizePx: 1024,
  columnCount: 10,
  rowCount: 8,
  keys: Array.from({ length: 80 }, (_, index) => `plans/${index}.png`),
};
const FLOOR_PLAN = { widthPx: 4096, heightPx: 3225, tileGrid: TILE_GRID };

/** `scale` is in screen points per full-resolution pixel; `point` is at the viewport's top left. */
function listTiles({ scale, point: [x, y], floorPlan = FLOOR_PLAN }) {
  const [width, height] = [TILE_GRID.widthPx * scale, TILE_GRID.heightPx * scale];
  const frame = { x: -x * scale, y: -y * scale, width, height };
  return listVisibleTiles({ floorPlan, frame, viewportSize: VIEWPORT_SIZE, pixelRatio: 3 });
}

const createViews = (minScale) =>
  fc.record({
    scale: fc.integer({ min: minScale * 100, max: 200 }).map((percent) => percent / 100),
    point: fc.tuple(fc.integer({ min: 0, max: 9671 }), fc.integer({ min: 0, max: 7615 })),
  });

test('lists no tiles while the overview image is sharp enough', () => {
  expect(listTiles({ scale: 0.1, point: [0, 0] })).toEqual([]);
});

test('lists no tiles for a plan that has none', () => {
  const floorPlan = { ...FLOOR_PLAN, tileGrid: null };

  expect(listTiles({ scale: 2, point: [0, 0], floorPlan })).toEqual([]);
});

test('lists only the tiles in view, by their row-major keys', () => {
  const keys = listTiles({ scale: 1, point: [1900, 1100] }).map(({ key }) => key);

  expect(keys).toEqual(['plans/11.png', 'plans/12.png']);
});

test('gives the last tile the size that remains of the sheet', () => {
  expect(listTiles({ scale: 1, point: [9300, 7200] })).toEqual([
    { key: 'plans/79.png', x: 9216, y: 7168, width: 456, height: 448 },
  ]);
});

test('covers the view with tiles before the overview image is magnified 1.5 times', () => {
  const property = fc.property(createViews(0.21), (view) => {
    const tiles = listTiles(view);
    const right = Math.min(TILE_GRID.widthPx, view.point[0] + VIEWPORT_SIZE.width / view.scale);
    const bottom = Math.min(TILE_GRID.heightPx, view.point[1] + VIEWPORT_SIZE.height / view.scale);

    expect(tiles[0].x).toBeLessThanOrEqual(view.point[0]);
    expect(tiles[0].y).toBeLessThanOrEqual(view.point[1]);
    expect(tiles.at(-1).x + tiles.at(-1).width).toBeGreaterThanOrEqual(Math.floor(right));
    expect(tiles.at(-1).y + tiles.at(-1).height).toBeGreaterThanOrEqual(Math.floor(bottom));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('never lists more tiles than fit the memory budget', () => {
  const property = fc.property(
    createViews(0.04),
    (view) => listTiles(view).length <= MAX_MOUNTED_TILE_COUNT,
  );
  fc.assert(property, PROPERTY_OPTIONS);
});
