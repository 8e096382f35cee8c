import { screen, waitFor, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { TAB_ROLE } from '../../src/navigation/TabBar.js';
import { openAssignment } from '../support/assignmentSteps.js';
import { openTab, pressButton, typeText } from '../support/controls.js';
import { openSavedForm, TITLE_LABEL } from '../support/formSteps.js';
import {
  findPhotoTile,
  getThumbnailFile,
  renderObservationForm,
  returnToTabs,
  suspendResize,
  takePhoto,
} from '../support/photoSteps.js';
import { getPlanPoint, openPlan, renderPlan } from '../support/planSteps.js';
import { INCLUDING_HIDDEN, longPressViewport } from '../support/viewportSteps.js';

const PIN_POINT = [0.25, 0.5];

async function takeOfflinePhotos(app, photoCount) {
  await app.goOffline();
  for (let ordinal = 1; ordinal <= photoCount; ordinal += 1) {
    await takePhoto();
    await findPhotoTile(ordinal);
  }
}

describe('after a kill before Save', () => {
  async function restartWithDraft() {
    const app = await renderPlan();
    await longPressViewport(getPlanPoint(PIN_POINT));
    await typeText(TITLE_LABEL, 'Loose handrail');
    suspendResize(app.device);
    await takePhoto();
    await waitFor(() => {
      const [draft] = app.device.sqlite.selectAll('SELECT content_json FROM drafts');
      expect(draft.content_json).toContain('Loose handrail');
    });
    await app.restart();
    return app;
  }

  test('the draft returns with its pin, text and photo', async () => {
    const app = await restartWithDraft();

    await openAssignment();
    await pressButton(/^Loose handrail/);
    await findPhotoTile();
    await pressButton('Save observation');

    await waitFor(() => expect(app.office.listPhotos()).toHaveLength(1));
    const [pinX, pinY] = PIN_POINT.map((coordinate) => expect.closeTo(coordinate));
    expect(app.office.listObservations()).toMatchObject([{ title: 'Loose handrail', pinX, pinY }]);
  });

  test('nothing is pushed', async () => {
    const app = await restartWithDraft();
    await screen.findByRole(TAB_ROLE, { name: 'Assignments' });
    await waitFor(() => expect(app.device.disk.listPaths('photos')).toHaveLength(1));

    await app.syncNow();

    const pushes = app.server.requests.filter(
      ({ method, path }) => method === 'POST' && !path.startsWith('/auth'),
    );
    expect(pushes).toEqual([]);
  });
});

describe('after the document directory moves', () => {
  async function restartInMovedDirectory(app) {
    app.device.disk.moveDocumentDirectory();
    await app.restart();
  }

  test('a pending photo still displays', async () => {
    const app = await renderObservationForm();
    await takeOfflinePhotos(app, 1);

    await restartInMovedDirectory(app);
    await openAssignment();
    await openSavedForm();

    await findPhotoTile();
    expect(getThumbnailFile(app.device)).toBeDefined();
  });

  test('a pending photo uploads', async () => {
    const app = await renderObservationForm();
    await takeOfflinePhotos(app, 1);

    await restartInMovedDirectory(app);
    await app.goOnline();

    await waitFor(() => expect(app.office.listPhotos()).toHaveLength(1));
  });

  test('a plan still displays offline', async () => {
    const app = await renderPlan();
    await app.goOffline();

    await restartInMovedDirectory(app);
    await openPlan();

    const imageView = await screen.findByTestId('viewport-image', INCLUDING_HIDDEN);
    const [image] = within(imageView).UNSAFE_getAllByType(Image);
    expect(app.device.disk.findByUri(image.props.source)).toBeDefined();
  });
});

test('a photo uploads although the cache was emptied after its capture', async () => {
  const app = await renderObservationForm();
  await takeOfflinePhotos(app, 1);

  app.device.disk.emptyCache();
  await app.goOnline();

  await waitFor(() => expect(app.office.listPhotos()).toHaveLength(1));
});

test('a missing file fails only its own photo, with a reason', async () => {
  const app = await renderObservationForm();
  await takeOfflinePhotos(app, 2);
  await returnToTabs();
  await openTab('Sync');

  app.device.disk.remove(app.device.disk.listPaths('photos')[0]);
  await app.goOnline();

  await screen.findByText('The photo is missing from this phone. Take it again.');
  await screen.findByLabelText('1 pending photo');
  expect(app.office.listPhotos()).toHaveLength(1);
});

describe('a small photo whose pixels are stored sideways', () => {
  const UPRIGHT_SIZE = { widthPx: 1200, heightPx: 1800 };

  /** With EXIF orientation 6 the stored size is the transpose of the size that a decoder gives. */
  async function takeSidewaysPhoto() {
    const app = await renderObservationForm();
    const { widthPx, heightPx } = UPRIGHT_SIZE;
    const { uri } = app.device.capturePhoto({ width: widthPx, height: heightPx });
    app.camera.takePictureAsync.mockResolvedValue({ uri, width: heightPx, height: widthPx });
    await takePhoto();
    await findPhotoTile();
    return app;
  }

  test('is laid out upright in its thumbnail', async () => {
    await takeSidewaysPhoto();

    expect(screen.getByTestId('photo-thumbnail').props).toMatchObject({ width: 80, height: 120 });
  });

  test('reaches the server with its upright size, not enlarged', async () => {
    const app = await takeSidewaysPhoto();

    await app.waitUntilSynced();

    expect(app.office.listPhotos()).toMatchObject([UPRIGHT_SIZE]);
  });
});
