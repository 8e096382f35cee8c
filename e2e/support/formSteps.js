import { expect } from '@playwright/test';
import { getButton, getRadio } from './controls.js';
import { getPointIn } from './touch.js';

export const getTitleInput = (page) => page.getByLabel('Title, required');

/** Opens Level 1 from the assignment, and returns the locator of its viewport. */
export async function openLevel1Plan(page) {
  await getButton(page, /^Level 1 plan, \d+ observations?$/).tap();
  await expect(getButton(page, 'Draw')).toBeVisible();
  return page.getByTestId('viewport');
}

export async function openPinnedForm(page, touch) {
  await touch.longPress(await getPointIn(await openLevel1Plan(page), 0.3, 0.42));
  await expect(getTitleInput(page)).toBeVisible();
}

/** Answers the required fields of the seeded fire safety template. */
export async function fillRequiredAnswers(page) {
  await page.getByLabel('Element, required').selectOption('Fire door');
  await getRadio(page, 'Yes').tap();
}

export async function saveForm(page) {
  await getButton(page, 'Save observation').tap();
  await expect(getTitleInput(page)).toBeHidden();
}
