import { expect } from '@playwright/test';
import { openObservation, SITE_NAME } from './assignmentSteps.js';
import { getButton, goBack, openTab } from './controls.js';
import { fillRequiredAnswers, getTitleInput, saveForm } from './formSteps.js';

/** From the detail screen of an assignment with the fire safety template. */
export async function addObservation(page, title) {
  await getButton(page, 'Add observation').tap();
  await getTitleInput(page).fill(title);
  await fillRequiredAnswers(page);
  await saveForm(page);
}

/** From an assignment's detail screen. */
export async function keepDraft(page, title) {
  await getButton(page, 'Add observation').tap();
  await getTitleInput(page).fill(title);
  await goBack(page);
  await getButton(page, 'Keep draft').tap();
  await expect(getTitleInput(page)).toBeHidden();
}

/** Changes the title of a seeded observation. Starts and ends on the Assignments tab. */
export async function editObservation(page, number, title) {
  await openObservation(page, SITE_NAME, number);
  await getTitleInput(page).fill(title);
  await saveForm(page);
  await goBack(page);
}

export async function waitUntilToastHides(page) {
  await expect(page.getByText(/^Observation \d+ saved$/)).toBeHidden();
}

export async function requestDataDeletion(page) {
  await openTab(page, 'Account');
  await getButton(page, /^Request data deletion/).tap();
  await getButton(page, 'Send request').tap();
}
