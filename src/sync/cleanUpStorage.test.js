import {
  addSyncedObservation,
  createSignedInFixture,
  relaunchApp,
} from '../../test/support/syncFixture.js';

/** The device holds an uploaded photo, and the plans of an open and of a completed assignment. */
async function createFilesFixture() {
  const fixture = await createSignedInFixture();
  const { app, assignment, office } = fixture;
  const completedAssignment = office.addAssignment();
  const { id: openPlanId } = office.addFloorPlan({ assignmentId: assignment.id });
  office.addFloorPlan({ assignmentId: completedAssignment.id });
  const observation = await addSyncedObservation(fixture);
  const photo = await app.addPhoto(observation.id);
  await app.updateStatus(completedAssignment.id, 'completed');
  await app.syncAll();
  const { localPath } = await app.getRow('floor_plans', openPlanId);
  return {
    ...fixture,
    observation,
    photo,
    openPlanPaths: fixture.device.disk.listPaths(localPath),
  };
}

test('freeStorage removes uploaded photos and the plans of completed assignments', async () => {
  const { app, device, openPlanPaths } = await createFilesFixture();
  expect(device.disk.listPaths()).toHaveLength(3);

  await app.sync.freeStorage();

  expect(device.disk.listPaths()).toEqual(openPlanPaths);
});

test('freeStorage keeps a photo whose record the server has not stored', async () => {
  const { app, device, observation, switches } = await createFilesFixture();
  const { localPath } = await app.addPhoto(observation.id);
  switches.addFault('serverError', { path: '/sync/photos' });
  await app.syncAll();

  await app.sync.freeStorage();

  expect(device.disk.listPaths('photos')).toEqual([localPath]);
});

test('a sync frees storage when less than 200 MB is free', async () => {
  const { app, device, openPlanPaths } = await createFilesFixture();
  device.disk.setFreeBytes(199_000_000);

  await app.syncAll();

  expect(device.disk.listPaths()).toEqual(openPlanPaths);
});

test.each([
  ['was freed', ({ app }) => app.sync.freeStorage()],
  ['is missing', ({ device, photo }) => device.disk.remove(photo.localPath)],
])('downloads a photo whose file %s when it is opened', async (_, removeFile) => {
  const fixture = await createFilesFixture();
  const { app, device, photo } = fixture;
  await removeFile(fixture);

  expect(await app.sync.downloadPhoto(photo.id)).toBe(true);

  const { localPath } = await app.getRow('photos', photo.id);
  expect(device.disk.listPaths('photos')).toEqual([localPath]);
});

test('downloadPhoto resolves to false when the download fails', async () => {
  const { app, photo, switches } = await createFilesFixture();
  await app.sync.freeStorage();
  switches.addFault('serverError');

  expect(await app.sync.downloadPhoto(photo.id)).toBe(false);
});

test('removes the file of a deleted photo while offline', async () => {
  const { app, device, photo } = await createFilesFixture();
  device.setOnline(false);

  await app.deletePhoto(photo.id);
  await jest.advanceTimersByTimeAsync(1);

  expect(device.disk.listPaths('photos')).toEqual([]);
});

test('removes at the next launch a file whose removal failed', async () => {
  const { app, device, photo } = await createFilesFixture();
  device.failOperation('files.remove');
  await app.deletePhoto(photo.id);
  await app.syncAll();
  device.clearFailures();

  await (await relaunchApp(device, app)).waitUntilIdle();

  expect(device.disk.listPaths('photos')).toEqual([]);
});
