import {
  addSyncedObservation,
  advanceTime,
  createSignedInFixture,
  MARKUP,
  NO_UNSYNCED_WORK,
  relaunchApp,
} from '../../test/support/syncFixture.js';

async function createPhotoFixture(photoFields) {
  const fixture = await createSignedInFixture();
  const observation = await addSyncedObservation(fixture);
  const photo = await fixture.app.addPhoto(observation.id, photoFields);
  return { ...fixture, observation, photo, getPhoto: () => fixture.app.getRow('photos', photo.id) };
}

/** Starts a sync and resolves, to the function that releases them, once uploads are in transit. */
async function startHeldUploads({ app, holdRequests }, count = 1) {
  const hold = holdRequests('/media');
  await app.sync.syncNow();
  await hold.waitForRequest(count);
  return hold.release;
}

test('uploads three files at a time', async () => {
  const fixture = await createPhotoFixture();
  const { app, listRequests, observation } = fixture;
  for (let index = 0; index < 4; index += 1) await app.addPhoto(observation.id);

  await startHeldUploads(fixture, 3);
  await jest.advanceTimersByTimeAsync(1000);

  expect(listRequests('/media')).toHaveLength(3);
});

test('reports the progress of the uploads', async () => {
  const fixture = await createPhotoFixture();

  await startHeldUploads(fixture);

  expect(fixture.app.sync.getState()).toMatchObject({
    isSyncing: true,
    upload: { completedCount: 0, totalCount: 1, fraction: 0.5 },
  });
});

test('pulls while a file is uploading', async () => {
  const fixture = await createPhotoFixture();
  await startHeldUploads(fixture);
  fixture.office.addAssignment();

  await fixture.app.sync.syncNow();

  expect(await fixture.app.listRows('assignments')).toHaveLength(2);
});

test('does not upload the photo of an observation that is not saved yet', async () => {
  const { app, assignment, listRequests } = await createSignedInFixture();
  await app.addPhoto(await app.createDraft(assignment));

  await app.syncAll();

  expect(listRequests('/media')).toEqual([]);
  expect(await app.countUnsyncedWork()).toMatchObject({ photoCount: 1, draftPhotoCount: 1 });
});

test("does not upload the camera's original", async () => {
  const { app, listRequests } = await createPhotoFixture({ isProcessing: true });

  await app.syncAll();

  expect(listRequests('/media')).toEqual([]);
});

test('keeps a photo pending, and holds back the completion, when its upload gets a 500', async () => {
  const { app, assignment, getPhoto, switches } = await createPhotoFixture();
  await app.updateStatus(assignment.id, 'completed');
  switches.addFault('serverError', { path: '/media' });

  await app.syncAll();

  expect(await getPhoto()).toMatchObject({ syncState: 'pending', uploadState: 'failed' });
  expect(await app.countUnsyncedWork()).toEqual({
    ...NO_UNSYNCED_WORK,
    photoCount: 1,
    statusCount: 1,
  });
  expect(app.sync.getState().failure).toBe('server');
});

test('fails only the photo whose file is missing, with a reason', async () => {
  const { app, device, getPhoto, observation, office, photo } = await createPhotoFixture();
  const otherPhoto = await app.addPhoto(observation.id);
  device.disk.remove(photo.localPath);

  await app.syncAll();

  expect((await getPhoto()).syncError).toBe('The photo is missing from this phone. Take it again.');
  expect(office.listPhotos()).toMatchObject([{ id: otherPhoto.id }]);
});

test('keeps the file of a photo that the server refuses, with a reason', async () => {
  const { app, device, getPhoto, photo } = await createPhotoFixture({ bytes: Uint8Array.of(1) });

  await app.syncAll();

  expect((await getPhoto()).syncError).toBe('The photo is damaged. Take it again.');
  expect(device.disk.listPaths()).toEqual([photo.localPath]);
});

test.each(['moveDocumentDirectory', 'emptyCache'])('uploads a photo after %s', async (change) => {
  const fixture = await createPhotoFixture();
  fixture.device.disk[change]();

  const app = await relaunchApp(fixture.device, fixture.app);
  await app.waitUntilIdle();

  expect(fixture.office.listPhotos()).toHaveLength(1);
});

test('retries an upload 30 seconds after it timed out', async () => {
  const { app, getPhoto, switches } = await createPhotoFixture();
  switches.addFault('timeout', { path: '/media', count: 1 });
  await app.sync.syncNow();

  await advanceTime(app, 31_000);
  expect((await getPhoto()).syncError).toBe('The upload timed out.');

  await advanceTime(app, 31_000);
  expect((await getPhoto()).syncState).toBe('synced');
});

test('drains the queue without a tap after the app is killed during an upload', async () => {
  const fixture = await createPhotoFixture();
  const { device, photo } = fixture;
  const releaseUploads = await startHeldUploads(fixture);
  device.setOnline(false);

  const app = await relaunchApp(device, fixture.app);
  releaseUploads();
  expect((await app.getRow('photos', photo.id)).uploadState).toBe('local');
  await advanceTime(app, 3_600_000);
  device.setOnline(true);
  await app.waitUntilIdle();

  expect(app.session.getState()).toMatchObject({ status: 'signedIn', isExpired: false });
  expect(await app.countUnsyncedWork()).toEqual(NO_UNSYNCED_WORK);
});

test('pushes markup that was drawn while the file was uploading', async () => {
  const fixture = await createPhotoFixture();
  const { app, office, photo } = fixture;
  const releaseUploads = await startHeldUploads(fixture);

  await app.updatePhotoDrawing(photo.id, MARKUP);
  releaseUploads();
  await app.waitUntilIdle();

  expect(office.listPhotos()).toMatchObject([{ drawing: MARKUP }]);
});

test('does not restore a photo that was deleted while its file was uploading', async () => {
  const fixture = await createPhotoFixture();
  const { app, device, office, photo } = fixture;
  const releaseUploads = await startHeldUploads(fixture);

  await app.deletePhoto(photo.id);
  releaseUploads();
  await app.waitUntilIdle();

  expect(office.listPhotos()).toEqual([]);
  expect(await app.listRows('photos')).toEqual([]);
  expect(device.disk.listPaths()).toEqual([]);
});

test('uploads the file again when the server does not know its media key', async () => {
  const { app, office, server } = await createPhotoFixture();
  jest
    .spyOn(server.fileTransport, 'upload')
    .mockResolvedValueOnce({ status: 200, body: '{"mediaKey":"photos/0a.jpg"}' });

  await app.syncAll();

  expect(office.listPhotos()).toMatchObject([{ mediaKey: office.listMediaKeys()[0] }]);
});

test('stops uploading a file that the server keeps losing', async () => {
  const { app, getPhoto, server } = await createPhotoFixture();
  const upload = jest
    .spyOn(server.fileTransport, 'upload')
    .mockResolvedValue({ status: 200, body: '{"mediaKey":"photos/0a.jpg"}' });

  await app.syncAll();

  expect(upload).toHaveBeenCalledTimes(2);
  expect((await getPhoto()).syncState).toBe('error');
});
