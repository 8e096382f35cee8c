import { getButton, getVisible } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import {
  getDistance,
  getPin,
  getPinTip,
  getPlanImage,
  getPlanPoint,
  openPlan,
  saveConditionForm,
  tapPin,
  waitUntilPlanIsStable,
} from './support/planSteps.js';
import { getPointIn } from './support/touch.js';

const TOLERANCE_PX = 2;
const TITLE = 'Cracked sill';

const getPlanWidth = async (page) => (await getPlanImage(page).boundingBox()).width;

function expectSamePoint(actualPoint, expectedPoint) {
  expect(getDistance(actualPoint, expectedPoint)).toBeLessThan(TOLERANCE_PX);
}

async function selectSavedRow(server) {
  const selectRows = () => server.query('SELECT * FROM observations WHERE title = $1', [TITLE]);
  await expect.poll(selectRows).toHaveLength(1);
  return (await selectRows())[0];
}

async function zoomAndPan(page, touch) {
  const fittedWidth = await getPlanWidth(page);
  await touch.pinch({ x: 170, y: 360 }, 40, 300);
  await touch.drag({ x: 260, y: 420 }, { x: 190, y: 370 });
  await waitUntilPlanIsStable(page);
  expect(await getPlanWidth(page)).toBeGreaterThan(3 * fittedWidth);
}

test.describe('on a plan without pins', () => {
  test.beforeEach(async ({ page, phone }) => {
    await phone.signIn();
    await openPlan(page, 'Canal Street Clinic', 'Level 1');
  });

  test('pins the pressed point while zoomed and panned', async ({ page, server, touch }) => {
    const pressedPoint = { x: 123, y: 456 };
    await zoomAndPan(page, touch);

    await touch.longPress(pressedPoint);
    await saveConditionForm(page, TITLE);

    const row = await selectSavedRow(server);
    expectSamePoint(await getPlanPoint(page, row.pin_x, row.pin_y), pressedPoint);
    expectSamePoint(await getPinTip(page, 1), pressedPoint);
  });

  test('pins the point under the crosshair', async ({ page, touch }) => {
    await getButton(page, 'Pin').tap();
    await zoomAndPan(page, touch);
    const crosshairPoint = await getPointIn(getVisible(page, 'crosshair'));

    await getButton(page, 'Place pin').tap();
    await saveConditionForm(page, TITLE);

    expectSamePoint(await getPinTip(page, 1), crosshairPoint);
  });

  test('stores a rectangle where it was drawn while zoomed and panned', async ({
    page,
    server,
    touch,
  }) => {
    const corners = [
      { x: 90, y: 300 },
      { x: 280, y: 470 },
    ];
    await zoomAndPan(page, touch);
    await getButton(page, 'Draw').tap();
    await page.getByRole('radio', { name: 'Rectangle' }).tap();

    await touch.drag(...corners);
    await getButton(page, 'Save').tap();
    await saveConditionForm(page, TITLE);

    const [{ points }] = (await selectSavedRow(server)).drawing;
    expectSamePoint(await getPlanPoint(page, ...points[0]), corners[0]);
    expectSamePoint(await getPlanPoint(page, ...points[1]), corners[1]);
    expectSamePoint(await getPinTip(page, 1), { x: 185, y: 385 });
  });

  test('keeps a stroke on its part of the plan while zooming', async ({ page, touch }) => {
    await getButton(page, 'Draw').tap();
    await touch.drag(await getPlanPoint(page, 0.45, 0.45), await getPlanPoint(page, 0.55, 0.55));

    await touch.pinch(await getPlanPoint(page, 0.48, 0.52), 40, 300);
    await waitUntilPlanIsStable(page);

    const strokeCenter = await getPointIn(getVisible(page, 'drawing-path'));
    expectSamePoint(strokeCenter, await getPlanPoint(page, 0.5, 0.5));
  });

  test('zooms with two fingers in drawing mode without leaving a mark', async ({ page, touch }) => {
    const fittedWidth = await getPlanWidth(page);
    await getButton(page, 'Draw').tap();

    await touch.pinch({ x: 170, y: 360 }, 40, 300);
    await waitUntilPlanIsStable(page);

    expect(await getPlanWidth(page)).toBeGreaterThan(3 * fittedWidth);
    await expect(getButton(page, 'Undo')).toBeDisabled();
  });

  test('pans with two fingers in drawing mode without leaving a mark', async ({ page, touch }) => {
    const getFingers = (y) => [120, 220].map((x) => ({ x, y }));
    await getButton(page, 'Draw').tap();
    const originalCenter = await getPlanPoint(page, 0.5, 0.5);

    await touch.moveFingers(getFingers(350), getFingers(450));
    await waitUntilPlanIsStable(page);

    expect((await getPlanPoint(page, 0.5, 0.5)).y).toBeGreaterThan(originalCenter.y + 50);
    await expect(getButton(page, 'Undo')).toBeDisabled();
  });

  test('zooms about the point between the fingers', async ({ page, touch }) => {
    const focalPoint = await getPlanPoint(page, 0.4, 0.3);

    await touch.pinch(focalPoint, 40, 200);
    await waitUntilPlanIsStable(page);

    expectSamePoint(await getPlanPoint(page, 0.4, 0.3), focalPoint);
  });

  test('returns to the fitted view with "Fit to screen"', async ({ page, touch }) => {
    const fittedBox = await getPlanImage(page).boundingBox();
    await zoomAndPan(page, touch);

    await getButton(page, 'Fit to screen').tap();

    await expect.poll(() => getPlanImage(page).boundingBox()).toEqual(fittedBox);
  });
});

test.describe('on a plan with pins', () => {
  test.beforeEach(async ({ page, phone }) => {
    await phone.signIn();
    await openPlan(page, 'Harbour Point Offices', 'Level 1');
  });

  test("keeps a pin's size and its tip on its point while zooming", async ({ page, touch }) => {
    const { width } = await getPin(page, 7).boundingBox();

    await touch.pinch(await getPinTip(page, 7), 30, 320);
    await waitUntilPlanIsStable(page);

    expect((await getPin(page, 7).boundingBox()).width).toBeCloseTo(width);
    expectSamePoint(await getPinTip(page, 7), await getPlanPoint(page, 0.485, 0.424));
  });

  test('moves a pin out from under its preview', async ({ page, touch }) => {
    await touch.pinch(await getPlanPoint(page, 0.45, 0.02), 30, 280);
    await waitUntilPlanIsStable(page);
    const coveredTip = await getPinTip(page, 7);

    await tapPin(page, touch, 7);
    const preview = page.getByRole('region', { name: 'Observation 7' });
    await expect(preview).toBeVisible();
    await waitUntilPlanIsStable(page);

    const previewTop = (await preview.boundingBox()).y;
    expect(coveredTip.y).toBeGreaterThan(previewTop);
    expect((await getPinTip(page, 7)).y).toBeLessThan(previewTop);
  });
});
