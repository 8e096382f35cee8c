import { screen, waitFor, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';
import { projectPoint } from '../../src/domain/geometry.js';
import { findButton, findHeading, getButton, pressButton } from '../support/controls.js';
import { createJpegBytes } from '../support/imageFixtures.js';
import { findPhotoTile, renderObservationForm, takePhoto } from '../support/photoSteps.js';
import {
  drawStroke,
  getImageFrame,
  INCLUDING_HIDDEN,
  layOutViewport,
} from '../support/viewportSteps.js';

const LINE_POINTS = [
  [0.25, 0.25],
  [0.75, 0.5],
];
const LINE = { kind: 'line', color: '#DC2626', points: LINE_POINTS };

const createPhotoFields = (count, fields) =>
  Array.from({ length: count }, () => ({ imageBytes: createJpegBytes(), ...fields }));

const findImage = () => screen.findByTestId('viewport-image', INCLUDING_HIDDEN);

async function openPhoto(ordinal = 1) {
  await pressButton(new RegExp(`^Photo ${ordinal}`));
  await layOutViewport();
}

async function renderViewer({ photoCount = 1, drawing = null, status } = {}) {
  const photos = createPhotoFields(photoCount, { drawing });
  const app = await renderObservationForm({ photos, status });
  await openPhoto();
  await findImage();
  return app;
}

async function drawLine() {
  await pressButton('Mark up');
  await pressButton('Line', 'radio');
  await drawStroke(...LINE_POINTS.map((point) => projectPoint(point, getImageFrame())));
}

async function deleteViewedPhoto() {
  await pressButton('Delete');
  await pressButton('Delete photo');
}

describe('browsing', () => {
  test('opens at the tapped photo, and the buttons step through the others', async () => {
    await renderObservationForm({ photos: createPhotoFields(3) });
    await openPhoto(2);
    await findHeading('Photo 2 of 3');

    await pressButton('Next photo');

    await findHeading('Photo 3 of 3');
    expect(getButton('Next photo')).toBeDisabled();
  });

  test('a Completed assignment offers neither markup nor deletion', async () => {
    await renderViewer({ status: 'completed' });

    expect(screen.queryByRole('button', { name: /^(Mark up|Delete)$/ })).toBeNull();
  });
});

describe('deleting', () => {
  test('shows the neighbouring photo afterwards', async () => {
    const app = await renderViewer({ photoCount: 2 });

    await deleteViewedPhoto();

    await findHeading('Photo 1 of 1');
    await app.waitUntilSynced();
    expect(app.office.listPhotos()).toMatchObject([{ id: app.serverPhotos[1].id }]);
  });

  test('returns to the form after the last photo', async () => {
    await renderViewer();

    await deleteViewedPhoto();

    expect(await screen.findByText('0 of 20')).toBeOnTheScreen();
  });

  test('keeps the photo when it is cancelled', async () => {
    await renderViewer();

    await pressButton('Delete');
    await pressButton('Cancel');
    await pressButton('Close photo');

    expect(await findPhotoTile()).toBeOnTheScreen();
  });
});

describe('markup', () => {
  test('syncs, and leaves the file of the photo unchanged', async () => {
    const app = await renderViewer();

    await drawLine();
    await pressButton('Save');

    await findButton('Edit markup');
    await app.waitUntilSynced();
    const [{ mediaKey }] = app.serverPhotos;
    expect(app.office.listPhotos()).toMatchObject([{ mediaKey, drawing: [LINE] }]);
  });

  test('is scaled with the cropped photo in the thumbnail', async () => {
    await renderViewer({ drawing: [LINE] });

    await pressButton('Close photo');

    // A 3:4 photo that covers a tile of 80 points measures 80 × 107.
    const tile = await findButton('Photo 1, marked up');
    const path = within(tile).getByTestId('drawing-path', INCLUDING_HIDDEN);
    expect(path.props.d.match(/[\d.]+/g).map(Number)).toEqual([
      20,
      expect.closeTo(26.75, 0),
      60,
      53.5,
    ]);
  });

  test('stays editable, and is removed by undoing every shape', async () => {
    const app = await renderViewer({ drawing: [LINE] });

    for (const name of ['Edit markup', 'Undo', 'Save']) await pressButton(name);

    await waitFor(() => expect(app.office.listPhotos()).toMatchObject([{ drawing: null }]));
  });

  test('turns the back swipe off until it ends', async () => {
    const isSwipeEnabled = () =>
      screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props.gestureEnabled;
    await renderViewer();

    await pressButton('Mark up');
    expect(isSwipeEnabled()).toBe(false);

    await pressButton('Cancel');
    expect(isSwipeEnabled()).toBe(Platform.OS === 'ios');
  });

  test('is discarded only after a question', async () => {
    await renderViewer();
    await drawLine();

    await pressButton('Cancel');
    await pressButton('Discard drawing');

    expect(await findButton('Mark up')).toBeOnTheScreen();
  });
});

describe('a photo that is not on the phone', () => {
  const renderRemotePhoto = () => renderObservationForm({ photos: createPhotoFields(1) });

  async function renderUploadedPhoto() {
    const app = await renderObservationForm();
    await takePhoto();
    await findPhotoTile();
    await app.waitUntilSynced();
    return app;
  }

  test('is explained offline, and downloads on reconnection', async () => {
    const app = await renderRemotePhoto();
    await app.goOffline();
    await openPhoto();
    await screen.findByText('Photo not downloaded');

    await app.goOnline();

    expect(await findImage()).toBeTruthy();
  });

  test('can be downloaded again after a failure', async () => {
    const app = await renderRemotePhoto();
    app.server.switches.addFault('serverError', { path: '/media', count: 1 });
    await openPhoto();
    await screen.findByText('The download failed');

    await pressButton('Try again');

    expect(await findImage()).toBeTruthy();
  });

  test('downloads again when it is opened after freeing space', async () => {
    const { device } = await renderUploadedPhoto();
    device.disk.setFreeBytes(100_000_000);
    for (const name of ['Add photo', 'Sync and free space']) await pressButton(name);
    await screen.findByText(/^There is still less/);
    await pressButton('Close camera');
    expect(device.disk.listPaths()).toEqual([]);

    await openPhoto();

    await findImage();
    expect(device.disk.listPaths('photos')).toHaveLength(1);
  });

  test('downloads again when its file has disappeared', async () => {
    const { device } = await renderUploadedPhoto();
    device.disk.remove('photos');

    await openPhoto();

    await waitFor(() => expect(device.disk.listPaths('photos')).toHaveLength(1));
  });

  test('is reported as missing when its file disappeared before the upload', async () => {
    const app = await renderObservationForm();
    await app.goOffline();
    await takePhoto();
    await findPhotoTile();
    app.device.disk.remove('photos');

    await openPhoto();

    expect(await screen.findByText('This photo is missing')).toBeOnTheScreen();
  });
});
