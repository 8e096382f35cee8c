import { rm, writeFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { exportPdf } from './support/exports.js';
import { createImage, createOrientation6Jpeg } from './support/files.js';
import { setUpOfficeFactory } from './support/office.js';

const createOffice = setUpOfficeFactory();

const PIN_COLOR = '#DC2626';
const MARKER_COLOR = '#FF00FF';
const STROKE_COLOR = '#16A34A';
const PLAN_PAGE_NUMBER = 2;
const OBSERVATION_PAGE_NUMBER = 3;
const TOLERANCE_POINTS = 1;

function expectNear(actualValues, expectedValues) {
  actualValues.forEach((actual, index) =>
    expect(Math.abs(actual - expectedValues[index])).toBeLessThanOrEqual(TOLERANCE_POINTS),
  );
}

/** A marker in the plan's pixels, with the middle of its top edge at the normalised point. */
function addPlanWithMarker(office, { width, height, x, y }) {
  const size = width / 50;
  const [left, top] = [x * width - size / 2, y * height].map(Math.round);
  const marker = { left, top, width: size, height: size, color: MARKER_COLOR };
  return office.addPlan({ width, height, rectangles: [marker] });
}

describe.each([
  ['a landscape plan', { width: 2400, height: 1600, x: 0.3, y: 0.7 }],
  ['a portrait plan, near its corner', { width: 1000, height: 1500, x: 0.98, y: 0.02 }],
  ['a tiled plan, where four tiles meet', { width: 6400, height: 4096, x: 0.48, y: 0.495 }],
])('a pin on %s', (_, geometry) => {
  it.each([
    ['the plan page', PLAN_PAGE_NUMBER],
    ['the crop', OBSERVATION_PAGE_NUMBER],
  ])('has its tip on the normalised point in %s', async (_, pageNumber) => {
    const office = await createOffice();
    const plan = await addPlanWithMarker(office, geometry);
    await office.addObservation({ floor_plan_id: plan.id, pin_x: geometry.x, pin_y: geometry.y });
    const findBounds = await (await exportPdf(office)).renderPage(pageNumber);
    const [pin, marker] = [findBounds(PIN_COLOR), findBounds(MARKER_COLOR)];
    expectNear([pin.bottomX, pin.bottom], [marker.left + marker.width / 2, marker.top]);
  });
});

it.each([
  ['missing', (filePath) => rm(filePath)],
  ['damaged', (filePath) => writeFile(filePath, 'not an image')],
])('crops the overview around a pin whose tile is %s', async (_, breakFile) => {
  const office = await createOffice();
  const plan = await addPlanWithMarker(office, { width: 4200, height: 600, x: 0.3, y: 0.5 });
  await office.addObservation({ floor_plan_id: plan.id, pin_x: 0.3, pin_y: 0.5 });
  await breakFile(office.context.mediaStore.getPath(plan.tileGrid.keys[1]));
  const findBounds = await (await exportPdf(office)).renderPage(OBSERVATION_PAGE_NUMBER);
  const [pin, marker] = [findBounds(PIN_COLOR), findBounds(MARKER_COLOR)];
  expectNear([pin.bottomX, pin.bottom], [marker.left + marker.width / 2, marker.top]);
});

describe('a rectangle', () => {
  const points = [
    [0.6, 0.75],
    [0.2, 0.25],
  ];
  const drawing = JSON.stringify([{ kind: 'rect', color: STROKE_COLOR, points }]);
  const rectangles = [{ left: 180, top: 150, width: 360, height: 300, color: MARKER_COLOR }];
  const getCentre = ({ left, top, width, height }) => [left + width / 2, top + height / 2];

  function expectStrokeAroundMarker(findBounds) {
    const [stroke, marker] = [findBounds(STROKE_COLOR), findBounds(MARKER_COLOR)];
    expectNear(getCentre(stroke), getCentre(marker));
    expect(stroke.width - marker.width).toBeLessThan(6);
    expect(stroke.height - marker.height).toBeLessThan(6);
  }

  it.each([
    ['the plan page', PLAN_PAGE_NUMBER],
    ['the crop', OBSERVATION_PAGE_NUMBER],
  ])('outlines its normalised area in %s', async (_, pageNumber) => {
    const office = await createOffice();
    const plan = await office.addPlan({ width: 900, height: 600, rectangles });
    await office.addObservation({ floor_plan_id: plan.id, drawing });
    expectStrokeAroundMarker(await (await exportPdf(office)).renderPage(pageNumber));
  });

  it('outlines its normalised area on a photo', async () => {
    const office = await createOffice();
    const content = await createImage({ width: 900, height: 600, rectangles }).jpeg().toBuffer();
    await office.addPhoto(await office.addObservation(), { content, drawing });
    expectStrokeAroundMarker(await (await exportPdf(office)).renderPage(2));
  });
});

describe('a photo', () => {
  async function renderPhoto(content) {
    const office = await createOffice();
    await office.addPhoto(await office.addObservation(), { content: await content });
    return (await (await exportPdf(office)).renderPage(2))(MARKER_COLOR);
  }

  it('with EXIF orientation 6 is upright', async () => {
    const topHalf = await renderPhoto(createOrientation6Jpeg(MARKER_COLOR));
    expect(topHalf.width / topHalf.height).toBeCloseTo(200 / 150, 1);
  });

  it('is not enlarged', async () => {
    const image = createImage({ width: 80, height: 60, background: MARKER_COLOR });
    const photo = await renderPhoto(image.jpeg().toBuffer());
    expect(photo.width).toBeGreaterThan(78);
    expect(photo.width).toBeLessThanOrEqual(80);
  });
});
