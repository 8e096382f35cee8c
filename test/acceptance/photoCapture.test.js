import { screen, waitFor } from '@testing-library/react-native';
import { findButton, openTab, pressButton, typeText } from '../support/controls.js';
import { TITLE_LABEL } from '../support/formSteps.js';
import {
  createObservationWithPhoto,
  findPhotoTile,
  getThumbnailFile,
  renderObservationForm,
  renderPhotoAssignment,
  returnToTabs,
  suspendResize,
  takePhoto,
} from '../support/photoSteps.js';

const waitForEmptyDisk = ({ device }) => waitFor(() => expect(device.disk.listPaths()).toEqual([]));

test('acceptance check 6: a photo gets a thumbnail, and Sync shows 1 pending photo', async () => {
  const app = await renderObservationForm();
  await app.goOffline();

  await takePhoto();

  await findPhotoTile();
  expect(getThumbnailFile(app.device)).toMatchObject({ widthPx: 1536, heightPx: 2048 });
  await returnToTabs();
  await openTab('Sync');
  expect(await screen.findByLabelText('1 pending photo')).toBeOnTheScreen();
});

test('acceptance check 7: observations and photos made offline sync on reconnection', async () => {
  const app = await renderPhotoAssignment();
  await app.goOffline();
  await createObservationWithPhoto('Loose handrail');
  await createObservationWithPhoto('Blocked exit');
  await pressButton('Back');
  await openTab('Sync');
  await screen.findByLabelText('2 pending observations');
  await screen.findByLabelText('2 pending photos');

  await app.goOnline();

  await screen.findByLabelText('0 pending observations');
  await screen.findByLabelText('0 pending photos');
  const observations = app.office.listObservations();
  const titlesOfPhotos = app.office
    .listPhotos()
    .map(({ observationId }) => observations.find(({ id }) => id === observationId).title);
  expect(titlesOfPhotos.sort()).toEqual(['Blocked exit', 'Loose handrail']);
  expect(app.office.listMediaKeys()).toHaveLength(2);
});

describe('while a photo is processed', () => {
  async function renderProcessingDraft() {
    const app = await renderPhotoAssignment();
    const resize = suspendResize(app.device);
    await pressButton('Add observation');
    await typeText(TITLE_LABEL, 'Loose handrail');
    await takePhoto();
    return { app, resize };
  }

  test('the form is back and the thumbnail shows progress', async () => {
    await renderProcessingDraft();

    expect(await findButton('Photo 1, processing')).toBeOnTheScreen();
  });

  test('Save keeps the photo, which uploads once it is resized', async () => {
    const { app, resize } = await renderProcessingDraft();

    await pressButton('Save observation');
    await waitFor(() => expect(app.office.listObservations()).toHaveLength(2));
    resize.resume();

    await app.waitUntilSynced();
    expect(app.office.listPhotos()).toMatchObject([{ widthPx: 1536, heightPx: 2048 }]);
  });

  test.each([
    ['deleting the photo', ['Delete photo 1', 'Delete photo']],
    ['discarding the draft', ['Back', 'Discard']],
  ])('%s leaves no file', async (description, buttonNames) => {
    const { app, resize } = await renderProcessingDraft();
    for (const name of buttonNames) await pressButton(name);
    await waitForEmptyDisk(app);

    resize.resume();

    await waitFor(() => expect(app.device.disk.listCacheUris()).toEqual([]));
    await waitForEmptyDisk(app);
  });

  test('signing out leaves no file', async () => {
    const { app, resize } = await renderProcessingDraft();
    for (const name of ['Back', 'Keep draft']) await pressButton(name);
    await screen.findByText('Drafts');
    await pressButton('Back');
    await openTab('Account');
    for (const name of ['Sign out', 'Sign out anyway', 'Delete and sign out']) {
      await pressButton(name);
    }
    await findButton('Sign in');

    resize.resume();

    await waitFor(() => expect(app.device.disk.listCacheUris()).toEqual([]));
    await waitForEmptyDisk(app);
  });
});

test('the Sync screen lists the failed resize of a draft with its reason', async () => {
  const app = await renderPhotoAssignment();
  app.device.failOperation('images.resizePhoto');
  await pressButton('Add observation');
  await takePhoto();
  await app.restart();

  await openTab('Sync');

  const name = /^Photo for a draft, Harbour Point, The photo could not be prepared/;
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

describe('a failed resize', () => {
  async function renderFailedPhoto() {
    const app = await renderObservationForm();
    app.device.failOperation('images.resizePhoto', 1);
    await takePhoto();
    await screen.findByText(/^The photo could not be prepared/);
    return app;
  }

  test('is repeated from the form', async () => {
    const app = await renderFailedPhoto();

    await pressButton('Try again');

    await waitFor(() => expect(app.office.listPhotos()).toHaveLength(1));
  });

  test('is listed on the Sync screen, and repeated by "Sync now"', async () => {
    const app = await renderFailedPhoto();
    await returnToTabs();
    await openTab('Sync');
    await screen.findByText(/^The photo could not be prepared/);

    await pressButton('Sync now');

    await waitFor(() => expect(app.office.listPhotos()).toHaveLength(1));
  });
});

test('the photo of a draft waits for Save, and the Sync screen says so', async () => {
  const app = await renderPhotoAssignment();
  await pressButton('Add observation');
  await takePhoto();
  await findPhotoTile();

  await app.restart();
  await openTab('Sync');
  await app.syncNow();

  await screen.findByText('1 photo will upload once you save the observation.');
  expect(app.office.listMediaKeys()).toEqual([]);
});

test('an observation with 20 photos offers no further photo until one is deleted', async () => {
  await renderObservationForm({ photos: Array(20).fill({}) });
  await screen.findByText('20 of 20');
  expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();

  await pressButton('Delete photo 20');
  await pressButton('Delete photo');

  expect(await findButton('Add photo')).toBeOnTheScreen();
});

test('deleting an uploaded photo removes its file and its server record', async () => {
  const app = await renderObservationForm();
  await takePhoto();
  await app.waitUntilSynced();

  await pressButton('Delete photo 1');
  await pressButton('Delete photo');

  await waitFor(() => expect(app.office.listPhotos()).toEqual([]));
  await waitForEmptyDisk(app);
});
