import { expect } from '@playwright/test';
import { getButton } from './photoSteps.js';
import { getPointIn } from './touch.js';

export const SITE_NAME = 'Harbour Point Offices';

export const getTitleInput = (page) => page.getByLabel('Title, required');
export const getRadio = (page, name) => page.getByRole('radio', { name, exact: true });

export const openAssignment = (page) => getButton(page, new RegExp(`^${SITE_NAME}`)).tap();

/** Opens Level 1 from the assignment, and returns the locator of its viewport. */
export async function openPlan(page) {
  await getButton(page, /^Level 1 plan, \d+ observations?$/).tap();
  await expect(getButton(page, 'Draw')).toBeVisible();
  return page.getByTestId('viewport');
}

export async function openPinnedForm(page, touch) {
  await touch.longPress(await getPointIn(await openPlan(page), 0.3, 0.42));
  await expect(getTitleInput(page)).toBeVisible();
}

/** Answers the required fields of the seeded fire safety template. */
export async function fillRequiredAnswers(page) {
  await page.getByLabel('Element, required').selectOption('Fire door');
  await getRadio(page, 'Yes').tap();
}
