import { expect } from '@playwright/test';
import { getButton } from './controls.js';

const HAVE_ENOUGH_DATA = 4;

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
