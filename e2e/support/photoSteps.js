import { expect } from '@playwright/test';

const HAVE_ENOUGH_DATA = 4;

/** A string `name` must match the whole label. */
export const getButton = (page, name) => page.getByRole('button', { name, exact: true });

/** Opens the form of a seeded observation from the Assignments tab. */
export async function openObservation(page, siteName, number) {
  await getButton(page, new RegExp(`^${siteName}`)).tap();
  await getButton(page, new RegExp(`^Observation ${number},`)).tap();
}

/** The browser's camera reports that it is ready before its first frame can be captured. */
export async function waitForCameraFrame(page) {
  await expect(page.locator('video')).toHaveJSProperty('readyState', HAVE_ENOUGH_DATA);
}

/** Takes a photo from the form, and resolves once the form is back. */
export async function takePhoto(page) {
  await getButton(page, 'Add photo').tap();
  await waitForCameraFrame(page);
  await getButton(page, 'Take photo').tap();
  await expect(getButton(page, 'Close camera')).toBeHidden();
}

/** Waits until the viewer shows its photo, and returns the photo's locator. */
export async function findViewerImage(page) {
  const image = page.getByTestId('viewport-image');
  await expect(image).toBeVisible();
  return image;
}
