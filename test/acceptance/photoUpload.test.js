import { Buffer } from 'node:buffer';
import { screen, waitFor } from '@testing-library/react-native';
import { openTab, pressButton } from '../support/controls.js';
import { createJpegBytes } from '../support/imageFixtures.js';
import {
  createObservationWithPhoto,
  findPhotoTile,
  renderObservationForm,
  renderPhotoAssignment,
  returnToTabs,
  takePhoto,
} from '../support/photoSteps.js';

const FULL_DISK_RESPONSE = { status: 507, body: JSON.stringify({ code: 'media_storage_full' }) };

async function takePhotoAndOpenSync() {
  await takePhoto();
  await findPhotoTile();
  await returnToTabs();
  await openTab('Sync');
}

function expectPhotoOnlyOnDevice({ device, office }) {
  expect(screen.getByLabelText('1 pending photo')).toBeOnTheScreen();
  expect(device.disk.listPaths('photos')).toHaveLength(1);
  expect(office.listMediaKeys()).toEqual([]);
}

test.each([
  ['a truncated', () => createJpegBytes().subarray(0, -20), /^The photo is damaged/],
  ['a non-JPEG', () => Buffer.from('GIF89a'), /^The photo is damaged/],
  ['an oversized', () => createJpegBytes({ paddingBytes: 16e6 }), /^The photo is too large/],
])('%s upload shows its reason and stays on the phone', async (kind, createBytes, reason) => {
  const app = await renderObservationForm();
  app.camera.takePictureAsync.mockResolvedValue(app.device.capturePhoto({ bytes: createBytes() }));

  await takePhotoAndOpenSync();

  expect(await screen.findByText(reason)).toBeOnTheScreen();
  expectPhotoOnlyOnDevice(app);
});

test('an upload to a full media disk shows its reason and stays on the phone', async () => {
  const app = await renderObservationForm();
  jest.spyOn(app.server.fileTransport, 'upload').mockResolvedValue(FULL_DISK_RESPONSE);

  await takePhotoAndOpenSync();

  expect(await screen.findByText(/no space left for photos/)).toBeOnTheScreen();
  expectPhotoOnlyOnDevice(app);
});

describe('when an observation is stored but the upload of its photo gets a 500', () => {
  async function renderFailedUpload() {
    const app = await renderPhotoAssignment();
    app.server.switches.addFault('serverError', { path: '/media' });
    await createObservationWithPhoto('Loose handrail');
    await waitFor(() => expect(app.server.requests.map(({ path }) => path)).toContain('/media'));
    await app.waitUntilIdle();
    await pressButton('Back');
    return app;
  }

  test('the assignment keeps its unsynced badge', async () => {
    await renderFailedUpload();

    expect(await screen.findByText('1 unsynced')).toBeOnTheScreen();
  });

  test('Sync shows 1 pending photo', async () => {
    const app = await renderFailedUpload();

    await openTab('Sync');

    expect(await screen.findByLabelText('0 pending observations')).toBeOnTheScreen();
    expectPhotoOnlyOnDevice(app);
  });

  test('sign-out warns', async () => {
    await renderFailedUpload();

    await openTab('Account');
    await pressButton('Sign out');

    expect(await screen.findByText(/^Signing out removes 1 photo from/)).toBeOnTheScreen();
  });
});
