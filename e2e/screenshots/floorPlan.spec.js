import { captureState } from '../support/captureState.js';
import { getButton, getVisible } from '../support/controls.js';
import { expect, test } from '../support/fixtures.js';
import {
  getPlanPoint,
  insertPins,
  openPlan,
  openPlanCard,
  tapPin,
  waitUntilPlanIsStable,
} from '../support/planSteps.js';
import { getPointIn } from '../support/touch.js';

const LONG_SITE_NAME = 'Canal Street Clinic and the Royal United Hospitals Community Diagnostic '
  .repeat(2)
  .slice(0, 120);
const LONG_TITLE = 'Suspended ceiling tiles are water-stained and sagging above the corridor '
  .repeat(2)
  .slice(0, 100);

const getViewportPoint = (page, x, y) => getPointIn(getVisible(page, 'viewport'), x, y);

async function zoomIn(page, touch) {
  await touch.pinch(await getPlanPoint(page, 0.42, 0.48), 60, 230);
  await waitUntilPlanIsStable(page);
}

async function drawShape(page, touch, { tool, color, points }) {
  await page.getByRole('radio', { name: tool }).click();
  await page.getByRole('radio', { name: color }).click();
  await touch.drag(...(await Promise.all(points.map((point) => getPlanPoint(page, ...point)))));
}

async function waitForPreview(page) {
  await expect(page.getByRole('region', { name: /^Observation/ })).toContainText(/ at \d\d:\d\d/);
  await waitUntilPlanIsStable(page);
}

async function openLevel1({ page, phone }) {
  await phone.signIn();
  await phone.waitUntilSynced();
  await phone.setOnline(false);
  await openPlan(page, 'Harbour Point Offices', 'Level 1');
}

test('browsing a plan', async ({ page, phone, touch }) => {
  await openLevel1({ page, phone });
  await captureState(page, 'plan-fitted');

  await zoomIn(page, touch);
  await captureState(page, 'plan-zoomed');

  await tapPin(page, touch, 7);
  await waitForPreview(page);
  await captureState(page, 'plan-preview');

  await getButton(page, 'Add similar').tap();
  await captureState(page, 'plan-placing-similar');
});

test('the sheets of a plan', async ({ page, phone }) => {
  await openLevel1({ page, phone });
  await getButton(page, '4 on plan').tap();
  await captureState(page, 'plan-observation-list');

  await getButton(page, 'Close list').tap();
  await getButton(page, /Change level$/).tap();
  await captureState(page, 'plan-level-switcher');
});

test('drawing on a plan', async ({ page, phone, touch }) => {
  const loop = Array.from({ length: 28 }, (_, index) => [
    0.365 + 0.05 * Math.cos(index * 0.25),
    0.265 + 0.07 * Math.sin(index * 0.25 + 0.2),
  ]);
  await openLevel1({ page, phone });
  await zoomIn(page, touch);
  await getButton(page, 'Draw').tap();
  await drawShape(page, touch, { tool: 'Freehand', color: 'Green', points: loop });
  await drawShape(page, touch, {
    tool: 'Line',
    color: 'Blue',
    points: [
      [0.32, 0.48],
      [0.5, 0.48],
    ],
  });
  await drawShape(page, touch, {
    tool: 'Rectangle',
    color: 'Red',
    points: [
      [0.425, 0.66],
      [0.55, 0.79],
    ],
  });
  await captureState(page, 'plan-drawing');

  await getButton(page, 'Cancel').click();
  await captureState(page, 'plan-discard-drawing');

  await getButton(page, 'Keep drawing').tap();
  await getButton(page, 'Save').tap();
  await page.getByRole('textbox', { name: 'Title, required' }).fill('Blocked exit');
  await getButton(page, 'Back').tap();
  await getButton(page, 'Keep draft').tap();
  await expect(getButton(page, /^Draft pin/)).toBeVisible();
  await captureState(page, 'plan-with-draft');
});

test('moving a pin', async ({ page, phone, touch }) => {
  await phone.signIn();
  await phone.waitUntilSynced();
  await openPlan(page, 'Harbour Point Offices', 'Ground floor');
  await tapPin(page, touch, 1);
  await getButton(page, 'Edit').tap();
  await getButton(page, 'Edit on plan').tap();
  await touch.tap(await getViewportPoint(page, 0.75, 0.55));
  await waitUntilPlanIsStable(page);
  await captureState(page, 'plan-moving-pin');

  await getButton(page, /Change level$/).tap();
  await page.getByRole('radio', { name: /^Basement/ }).tap();
  await getButton(page, 'Place pin').tap();
  await waitUntilPlanIsStable(page);
  await captureState(page, 'plan-moving-level');
});

test('a plan without pins', async ({ page, phone }) => {
  await phone.signIn();
  await phone.waitUntilSynced();
  await openPlan(page, 'Elmfield Primary School', 'Ground floor');
  await captureState(page, 'plan-no-pins');

  await getButton(page, '0 on plan').tap();
  await captureState(page, 'plan-observation-list-empty');

  await getButton(page, 'Close list').tap();
  await getButton(page, 'Pin').tap();
  await captureState(page, 'plan-placing');
});

test('a dense plan with long names', async ({ page, phone, server }) => {
  await insertPins(server, { siteName: 'Canal Street Clinic', count: 150, title: LONG_TITLE });
  await server.query('UPDATE assignments SET site_name = $1 WHERE site_name = $2', [
    LONG_SITE_NAME,
    'Canal Street Clinic',
  ]);
  await phone.signIn();
  await phone.waitUntilSynced();
  await phone.setOnline(false);
  await openPlan(page, 'Canal Street Clinic', 'Level 1');
  await captureState(page, 'plan-dense');

  await getButton(page, '150 on plan').tap();
  await getButton(page, /^Observation 148,/).tap();
  await waitForPreview(page);
  await captureState(page, 'plan-dense-preview');
});

test('overlapping pins', async ({ page, phone, server, touch }) => {
  await server.query('UPDATE observations SET pin_x = 0.49, pin_y = 0.42 WHERE number = 6');
  await openLevel1({ page, phone });
  await tapPin(page, touch, 7);
  await expect(page.getByText('2 pins at this spot')).toBeVisible();
  await captureState(page, 'plan-overlapping-pins');
});

test('the plan of a completed assignment', async ({ page, phone, server, touch }) => {
  const mediaUrl = `${server.apiUrl}/media/plans/**`;
  const heldRoutes = [];
  await phone.signIn();
  await phone.waitUntilSynced();
  await phone.setOnline(false);
  await openPlanCard(page, 'Northgate Library', 'Ground floor');
  await expect(page.getByText('Plan not available offline. Sync when connected.')).toBeVisible();
  await captureState(page, 'plan-not-available-offline');

  await page.route(mediaUrl, (route) => heldRoutes.push(route));
  await phone.setOnline(true);
  await expect.poll(() => heldRoutes).toHaveLength(1);
  await captureState(page, 'plan-downloading');

  await heldRoutes[0].continue();
  await waitUntilPlanIsStable(page);
  await captureState(page, 'plan-read-only');

  await tapPin(page, touch, 1);
  await waitForPreview(page);
  await captureState(page, 'plan-read-only-preview');
});
