import { expect } from '@playwright/test';
import { fillRequiredAnswers, getTitleInput, SITE_NAME } from './formSteps.js';
import { getButton, openObservation } from './photoSteps.js';

export const openTab = (page, name) =>
  page.getByRole('tab', { name: new RegExp(`^${name}`) }).tap();

export const openSite = (page, siteName) => getButton(page, new RegExp(`^${siteName}`)).tap();

export async function goBack(page) {
  await getButton(page, 'Back').last().tap();
}

export async function saveForm(page) {
  await getButton(page, 'Save observation').tap();
  await expect(getTitleInput(page)).toBeHidden();
}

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
  await expect(page.getByText(/^Observation \d+ saved$|^Draft kept/)).toBeHidden();
}

export async function requestDataDeletion(page) {
  await openTab(page, 'Account');
  await getButton(page, /^Request data deletion/).tap();
  await getButton(page, 'Send request').tap();
}

/** Keeps matching requests unanswered until the returned function is called. */
export async function holdRequests(page, urlPattern) {
  let releaseRequests;
  const released = new Promise((resolve) => (releaseRequests = resolve));
  await page.route(urlPattern, async (route) => {
    await released;
    await route.fallback();
  });
  return releaseRequests;
}
