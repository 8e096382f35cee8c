import { openObservation, SITE_NAME } from '../support/assignmentSteps.js';
import { captureAtText, captureState } from '../support/captureState.js';
import { getButton } from '../support/controls.js';
import { expect, test } from '../support/fixtures.js';
import { findViewerImage, takePhoto, waitForCameraFrame } from '../support/photoSteps.js';
import { getPointIn } from '../support/touch.js';

/** Downloads the first photos of the open observation, so that their thumbnails show. */
async function downloadPhotos(page, photoCount = 2) {
  await getButton(page, /^Photo 1(,|$)/).tap();
  await findViewerImage(page);
  for (let ordinal = 2; ordinal <= photoCount; ordinal += 1) {
    await getButton(page, 'Next photo').tap();
    await expect(page.getByRole('heading', { name: `Photo ${ordinal} of` })).toBeVisible();
    await findViewerImage(page);
  }
  await getButton(page, 'Close photo').tap();
}

/** The browser then reports `state` for the permission, and answers no request for the camera. */
function stubCameraPermission(page, state) {
  return page.evaluate((state) => {
    navigator.permissions.query = async () => ({ state });
    navigator.mediaDevices.getUserMedia = () => new Promise(() => {});
  }, state);
}

test.describe('on an open assignment', () => {
  test.beforeEach(async ({ page, phone }) => {
    await phone.signIn();
    await openObservation(page, SITE_NAME, 7);
  });

  test('camera before it runs', async ({ page }) => {
    const states = [
      ['prompt', 'Allow camera access', 'camera-permission-request'],
      ['denied', 'Camera access is off', 'camera-denied'],
      ['granted', 'Starting camera…', 'camera-starting'],
    ];
    for (const [permissionState, text, name] of states) {
      await stubCameraPermission(page, permissionState);
      await getButton(page, 'Add photo').tap();
      await captureAtText(page, text, name);
      await getButton(page, 'Close camera').tap();
    }
  });

  test('running camera', async ({ page }) => {
    await downloadPhotos(page);
    await getButton(page, 'Add photo').tap();
    await waitForCameraFrame(page);
    await captureState(page, 'camera-ready');

    await page.getByRole('switch', { name: 'Flash' }).tap();
    await captureState(page, 'camera-flash-on');

    // The preview's file store reads the captured picture with fetch.
    await page.evaluate(() => {
      window.fetch = () => new Promise((resolve, reject) => (window.failWrite = reject));
    });
    await getButton(page, 'Take photo').tap();
    await captureAtText(page, 'Saving photo…', 'camera-saving');

    await page.evaluate(() => window.failWrite(new Error('No space left on device')));
    await captureAtText(page, /^The photo was not saved/, 'camera-capture-failed');
  });

  test('low storage', async ({ page, phone }) => {
    await phone.setFreeBytes(120_000_000);
    await getButton(page, 'Add photo').tap();
    await captureAtText(page, 'Storage low; sync and free space.', 'camera-storage-low');

    await getButton(page, 'Sync and free space').tap();
    await captureAtText(page, /^There is still less/, 'camera-storage-still-low');
  });

  test('photo strip while processing', async ({ page }) => {
    await downloadPhotos(page);
    // The browser's image manipulator encodes with toBlob.
    await page.evaluate(() => {
      HTMLCanvasElement.prototype.toBlob = (callback) => (window.finishEncoding = callback);
    });
    await takePhoto(page);
    await getButton(page, 'Photo 3, processing').scrollIntoViewIfNeeded();
    await captureState(page, 'observation-photo-processing');

    await page.evaluate(() => {
      HTMLCanvasElement.prototype.toBlob = () => {
        throw new Error('Out of memory');
      };
      window.finishEncoding(null);
    });
    await getButton(page, 'Try again').scrollIntoViewIfNeeded();
    await captureState(page, 'observation-photo-failed');
  });

  test('viewer', async ({ page, touch }) => {
    await getButton(page, /^Photo 1/).tap();
    const image = await findViewerImage(page);
    await captureState(page, 'photo-viewing');

    await getButton(page, 'Delete').tap();
    await captureAtText(page, 'Delete this photo?', 'photo-delete-confirmation');
    await getButton(page, 'Cancel').tap();

    await getButton(page, /^(Mark up|Edit markup)$/).tap();
    await page.getByRole('radio', { name: 'Rectangle' }).tap();
    await touch.drag(await getPointIn(image, 0.6, 0.45), await getPointIn(image, 0.85, 0.62));
    await captureState(page, 'photo-marking-up');

    await getButton(page, 'Cancel').click();
    await captureAtText(page, 'Discard this drawing?', 'photo-discard-markup');
    await getButton(page, 'Keep drawing').tap();

    await getButton(page, 'Save').tap();
    await getButton(page, 'Close photo').tap();
    await getButton(page, 'Photo 1, marked up').scrollIntoViewIfNeeded();
    await captureState(page, 'observation-photo-marked-up');
  });

  test('viewer without the file', async ({ page, phone }) => {
    await phone.setOnline(false);
    await getButton(page, /^Photo 1/).tap();
    await captureAtText(page, 'Photo not downloaded', 'photo-not-downloaded');

    let resolveRoute;
    const heldRoute = new Promise((resolve) => (resolveRoute = resolve));
    await page.route('**/media/photos/**', resolveRoute);
    await phone.setOnline(true);
    await captureAtText(page, 'Downloading photo…', 'photo-downloading');

    await (await heldRoute).abort();
    await captureAtText(page, 'The download failed', 'photo-download-failed');
  });
});

test('photo strip with 20 photos', async ({ page, phone, server }) => {
  await server.query(`
    INSERT INTO photos (observation_id, media_key, width_px, height_px, taken_at)
    SELECT observation_id, media_key, width_px, height_px, taken_at + copy * interval '5 minutes'
    FROM photos, generate_series(1, 9) AS copy
    WHERE observation_id = (SELECT id FROM observations WHERE number = 7)`);
  await phone.signIn();
  await openObservation(page, SITE_NAME, 7);
  await downloadPhotos(page, 5);
  await page.getByText(/^An observation holds/).scrollIntoViewIfNeeded();
  await captureState(page, 'observation-20-photos');
});

test('viewer on a completed assignment', async ({ page, phone }) => {
  await phone.signIn();
  await openObservation(page, 'Northgate Library', 1);
  await getButton(page, /^Photo 1/).tap();
  await findViewerImage(page);
  await captureState(page, 'photo-read-only');
});
