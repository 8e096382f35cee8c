import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { PixelRatio, StyleSheet } from 'react-native';
import { createJpegBytes } from '../support/imageFixtures.js';
import { findPin, getPinTip, getPlanPoint, renderPlan } from '../support/planSteps.js';
import {
  expectSamePoint,
  getScreenRect,
  INCLUDING_HIDDEN,
  pinchViewport,
} from '../support/viewportSteps.js';

const TILE_LAYOUT = {
  widthPx: 9672,
  heightPx: 7616,
  tileSizePx: 1024,
  columnCount: 10,
  rowCount: 8,
};
const MAX_BITMAP_BYTE_COUNT = 70e6;
const BYTES_PER_PIXEL = 4;
const MIN_ANDROID_DETERMINANT = 1e-5;
const ZOOM = 25;
const DIAGONAL = {
  kind: 'line',
  color: '#DC2626',
  points: [
    [0, 0],
    [1, 1],
  ],
};
const PIN = { number: 1, pinX: 0.505, pinY: 0.51, drawing: [DIAGONAL] };

function createLargePlanFields(office) {
  const keys = Array.from({ length: 80 }, (_, index) =>
    office.addMedia('plans', createJpegBytes({ label: `tile ${index}` })),
  );
  return { widthPx: 4096, heightPx: 3225, tileGrid: { ...TILE_LAYOUT, keys } };
}

const queryTiles = () => screen.queryAllByTestId('plan-tile', INCLUDING_HIDDEN);

async function renderZoomedPlan(zoom = ZOOM) {
  const app = await renderPlan({ planFields: createLargePlanFields, pins: [PIN] });
  await app.goOffline();
  await pinchViewport(zoom);
  await waitFor(() => expect(queryTiles()).not.toHaveLength(0));
  return app;
}

test('mounts no tile while a large plan is fitted', async () => {
  await renderPlan({ planFields: createLargePlanFields });

  expect(queryTiles()).toHaveLength(0);
});

test('shows the downloaded tiles under the view at full resolution when zoomed in', async () => {
  const { floorPlans, device } = await renderZoomedPlan();
  const expectedKeys = [34, 44].flatMap((index) => floorPlans[0].tileGrid.keys[index]);

  const images = queryTiles().map((tile) => tile.findByType(Image).props);

  expect(images.map(({ source }) => `plans/${source.split('/').pop()}`)).toEqual(expectedKeys);
  expect(images.every(({ source }) => device.disk.findByUri(source))).toBe(true);
  expect(images.every(({ allowDownscaling }) => allowDownscaling === false)).toBe(true);
});

test('positions a tile exactly on its part of the plan', async () => {
  await renderZoomedPlan();

  const { x, y, width, height } = getScreenRect(queryTiles()[0]);

  expectSamePoint([x, y], getPlanPoint([4096 / 9672, 3072 / 7616]));
  expectSamePoint([x + width, y + height], getPlanPoint([5120 / 9672, 4096 / 7616]));
});

test('keeps a pin on its point of a zoomed large plan', async () => {
  await renderZoomedPlan();

  const pin = await findPin(1);

  await waitFor(() => expectSamePoint(getPinTip(pin), getPlanPoint([PIN.pinX, PIN.pinY])));
});

test('lays out no view whose bitmap would exceed 70 MB on a zoomed large plan', async () => {
  await renderZoomedPlan();
  await screen.findByTestId('drawing-path', INCLUDING_HIDDEN);

  const byteCounts = screen
    .getByTestId('viewport')
    .findAll((node) => typeof node.type === 'string')
    .map((node) => StyleSheet.flatten(node.props.style) ?? {})
    .map(({ width, height }) => width * height * PixelRatio.get() ** 2 * BYTES_PER_PIXEL)
    .filter(Number.isFinite);

  expect(Math.max(...byteCounts)).toBeLessThan(MAX_BITMAP_BYTE_COUNT);
});

test('uses no transform that Android treats as singular at full zoom', async () => {
  await renderZoomedPlan(50);
  await screen.findByTestId('drawing-path', INCLUDING_HIDDEN);
  const applyStep = (determinant, { scale = 1, scaleX = 1, scaleY = 1 }) =>
    determinant * scale ** 3 * scaleX * scaleY;

  const determinants = screen
    .getByTestId('viewport')
    .findAll((node) => typeof node.type === 'string')
    .map((node) => StyleSheet.flatten(node.props.style)?.transform ?? [])
    .map((transform) => transform.reduce(applyStep, 1));

  expect(Math.min(...determinants)).toBeGreaterThan(MIN_ANDROID_DETERMINANT);
});
