import { expect } from '@playwright/test';
import { openAssignment } from './assignmentSteps.js';
import { getButton, getVisible } from './controls.js';
import { getPointIn } from './touch.js';

const STABLE_FRAME_COUNT = 12;

export const getPin = (page, number) => getButton(page, new RegExp(`^Pin ${number},`));
export const getPinTip = (page, number) => getPointIn(getPin(page, number), 0.5, 1);

export const getPlanImage = (page) => getVisible(page, 'viewport-image');

/** The screen point of a normalised point of the plan. */
export const getPlanPoint = (page, x, y) => getPointIn(getPlanImage(page), x, y);

export const getDistance = (first, second) => Math.hypot(first.x - second.x, first.y - second.y);

/** Waits until the plan has stayed in one position for several frames. */
export function waitUntilPlanIsStable(page) {
  return getPlanImage(page).evaluate(async (image, requiredCount) => {
    let previousBox;
    for (let stableCount = 0; stableCount < requiredCount;) {
      await new Promise(requestAnimationFrame);
      const box = JSON.stringify(image.getBoundingClientRect());
      stableCount = box === previousBox ? stableCount + 1 : 0;
      previousBox = box;
    }
  }, STABLE_FRAME_COUNT);
}

/** From the Assignments tab. */
export async function openPlanCard(page, siteName, levelLabel) {
  await openAssignment(page, siteName);
  await getButton(page, new RegExp(`^${levelLabel} plan`)).tap();
}

export async function openPlan(page, siteName, levelLabel) {
  await openPlanCard(page, siteName, levelLabel);
  await waitUntilPlanIsStable(page);
}

/** Pins take no pointer events, so a test taps their position like a finger. */
export async function tapPin(page, touch, number) {
  await touch.tap(await getPointIn(getPin(page, number)));
}

/** Fills in and saves the form of an assignment that has the condition template. */
export async function saveConditionForm(page, title) {
  await page.getByRole('textbox', { name: 'Title, required' }).fill(title);
  await page.getByRole('radio', { name: 'Poor' }).tap();
  await getButton(page, 'Save observation').tap();
  await expect(getButton(page, 'Fit to screen')).toBeVisible();
}

/** Adds `count` pins, spread evenly but irregularly, to the first plan of the site. */
export function insertPins(server, { siteName, count, title = 'Damaged ceiling tile' }) {
  return server.query(
    `INSERT INTO observations (assignment_id, floor_plan_id, number, title, severity, pin_x, pin_y,
       template_id, template_version)
     SELECT a.id, (SELECT id FROM floor_plans WHERE assignment_id = a.id ORDER BY created_at LIMIT 1),
       number, $3, (ARRAY['low', 'medium', 'high'])[number % 3 + 1],
       0.08 + 0.84 * (number * 0.754878 % 1), 0.15 + 0.68 * (number * 0.569840 % 1), a.template_id, 1
     FROM assignments a, generate_series(1, $2::int) number WHERE a.site_name = $1`,
    [siteName, count, title],
  );
}
