import {
  addSyncedObservation,
  createSignedInFixture,
  MARKUP,
  NO_UNSYNCED_WORK,
} from '../../test/support/syncFixture.js';

const DAY_MS = 86_400_000;
const getTitles = (observations) => observations.map(({ title }) => title);

test('pushes observations, then photo files, then photo records, then the completion', async () => {
  const { app, assignment, server } = await createSignedInFixture();
  const observation = await app.createObservation(assignment);
  await app.addPhoto(observation.id);
  await app.updateStatus(assignment.id, 'completed');
  server.requests.length = 0;

  await app.syncAll();

  const paths = server.requests.filter(({ method }) => method === 'POST').map(({ path }) => path);
  expect(paths).toEqual(['/sync/observations', '/media', '/sync/photos', '/sync/assignments']);
  expect(await app.countUnsyncedWork()).toEqual(NO_UNSYNCED_WORK);
});

test.each([
  '/sync/observations',
  '/media',
  '/sync/photos',
  '/sync/assignments',
  '/account/deletion-requests',
])('stores everything once when the response of POST %s is lost', async (path) => {
  const { app, assignment, office, switches } = await createSignedInFixture();
  const observation = await app.createObservation(assignment);
  await app.addPhoto(observation.id);
  await app.updateStatus(assignment.id, 'completed');
  switches.addFault('droppedResponse', { method: 'POST', path, count: 1 });

  await app.session.requestDataDeletion();
  await app.waitUntilIdle();
  await app.syncAll();

  expect(switches.listFaultTypes()).toEqual([]);
  expect(office.listObservations()).toMatchObject([{ id: observation.id, number: 1 }]);
  expect(office.listPhotos()).toHaveLength(1);
  expect(office.listMediaKeys()).toHaveLength(1);
  expect(office.listDeletionRequests()).toHaveLength(1);
  expect(office.getAssignment(assignment.id).status).toBe('completed');
  expect(await app.listRows('notifications')).toEqual([]);
});

test('keeps syncState pending when the observation is updated during a push', async () => {
  const { app, assignment, holdRequests } = await createSignedInFixture();
  const { id } = await app.createObservation(assignment);
  const hold = holdRequests('/sync/observations');
  const syncing = app.syncAll();
  await hold.waitForRequest();

  await app.updateObservation(id, { title: 'Edited in flight' });
  hold.release();
  await syncing;

  expect(await app.getRow('observations', id)).toMatchObject({
    title: 'Edited in flight',
    syncState: 'pending',
  });
});

test('pushes an edit that was made after the device clock moved back a day', async () => {
  const { app, assignment, device, office } = await createSignedInFixture();
  const { id } = await app.createObservation(assignment);
  await app.syncAll();

  device.shiftClock(-DAY_MS);
  await app.updateObservation(id, { title: 'Edited yesterday' });
  await app.syncAll();

  expect(getTitles(office.listObservations())).toEqual(['Edited yesterday']);
});

describe('when the server rejects one of five observations of a completed assignment', () => {
  async function createRejectionFixture() {
    const fixture = await createSignedInFixture();
    const { app, assignment } = fixture;
    const rejected = await app.createObservation(assignment, { title: 'x'.repeat(101) });
    await app.addPhoto(rejected.id);
    for (let index = 0; index < 4; index += 1) await app.createObservation(assignment);
    await app.updateStatus(assignment.id, 'completed');
    await app.syncAll();
    return { ...fixture, rejected };
  }

  test('stores the other four and the completion', async () => {
    const { office, assignment } = await createRejectionFixture();
    expect(office.listObservations()).toHaveLength(4);
    expect(office.getAssignment(assignment.id).status).toBe('completed');
  });

  test("marks the fifth with the server's reason", async () => {
    const { app, rejected } = await createRejectionFixture();
    expect(await app.getRow('observations', rejected.id)).toMatchObject({
      syncState: 'error',
      syncError: expect.stringContaining('could not accept'),
    });
  });

  test('stores the fifth and its photo once it is corrected', async () => {
    const { app, office, assignment, rejected } = await createRejectionFixture();

    await app.updateStatus(assignment.id, 'in_progress');
    await app.updateObservation(rejected.id, { title: 'Corrected' });
    await app.sync.requestSync();
    await app.waitUntilIdle();

    expect(office.listObservations()).toHaveLength(5);
    expect(office.listPhotos()).toHaveLength(1);
  });

  test('has nothing left to send once the fifth is deleted', async () => {
    const { app, rejected } = await createRejectionFixture();

    await app.deleteObservation(rejected.id);
    await app.syncAll();

    expect(await app.countUnsyncedWork()).toEqual(NO_UNSYNCED_WORK);
  });
});

describe('numbers', () => {
  test('renumbers a duplicate, resends it in the same sync and reports it', async () => {
    const { app, assignment, office } = await createSignedInFixture();
    const { id, title, updatedAt } = await app.createObservation(assignment);
    office.addObservation({ assignmentId: assignment.id });

    await app.sync.syncNow();

    expect(office.listObservations()[1]).toMatchObject({ id, number: 2, updatedAt });
    expect(await app.listRows('notifications')).toMatchObject([
      { type: 'renumbered', details: { observationId: id, title, previousNumber: 1, number: 2 } },
    ]);
  });

  test('keeps the number of an observation that the office deleted reserved', async () => {
    const fixture = await createSignedInFixture();
    const { app, assignment, office } = fixture;
    office.deleteObservation((await addSyncedObservation(fixture)).id);
    await app.syncAll();

    expect((await app.createObservation(assignment)).number).toBe(2);
  });
});

describe('conflicts', () => {
  async function createOlderEditFixture() {
    const fixture = await createSignedInFixture();
    const observation = await addSyncedObservation(fixture);
    fixture.device.shiftClock(-DAY_MS);
    await jest.advanceTimersByTimeAsync(10);
    return { ...fixture, observation };
  }

  test("replaces a superseded edit with the server's record and reports it", async () => {
    const { app, office, observation } = await createOlderEditFixture();
    await app.updateObservation(observation.id, { title: 'Phone' });
    office.updateObservation(observation.id, { title: 'Office' });

    await app.syncAll();

    expect(getTitles(await app.listRows('observations'))).toEqual(['Office']);
    expect(await app.listRows('notifications')).toMatchObject([
      { type: 'superseded', details: { observationId: observation.id, title: 'Phone' } },
    ]);
  });

  test('restores an observation with its photos when its deletion is superseded', async () => {
    const { app, office, observation } = await createOlderEditFixture();
    const photo = office.addPhoto({ observationId: observation.id });
    await app.syncAll();
    await app.deleteObservation(observation.id);
    office.updateObservation(observation.id, { title: 'Office' });

    await app.syncAll();

    expect(await app.listRows('observations')).toMatchObject([{ deletedAt: null }]);
    expect(await app.listRows('photos')).toMatchObject([{ id: photo.id }]);
  });

  test('reports a status that a later office change superseded', async () => {
    const { app, office, assignment } = await createOlderEditFixture();
    await app.updateStatus(assignment.id, 'completed');
    office.updateAssignment(assignment.id, { status: 'planned' });

    await app.syncAll();

    expect((await app.getRow('assignments', assignment.id)).status).toBe('planned');
    expect(await app.listRows('notifications')).toMatchObject([
      { type: 'statusSuperseded', details: { status: 'planned' } },
    ]);
  });

  test('removes an edited observation that the server deleted and reports it', async () => {
    const { app, office, observation } = await createOlderEditFixture();
    await app.updateObservation(observation.id, { title: 'Phone' });
    await app.addPhoto(observation.id);
    office.deleteObservation(observation.id);

    await app.syncAll();

    expect(await app.listRows('observations')).toEqual([]);
    expect(await app.listRows('notifications')).toMatchObject([
      { type: 'observationDeleted', details: { title: 'Phone', photoCount: 1 } },
    ]);
  });

  test('reports markup of a photo that the server deleted', async () => {
    const { app, office, observation } = await createOlderEditFixture();
    const photo = office.addPhoto({ observationId: observation.id });
    await app.syncAll();
    await app.updatePhotoDrawing(photo.id, MARKUP);
    office.deletePhoto(photo.id);

    await app.syncAll();

    expect(await app.listRows('notifications')).toMatchObject([{ type: 'photoDeleted' }]);
  });
});

test('pushes the deletion of an observation whose first response was lost', async () => {
  const { app, assignment, office, switches } = await createSignedInFixture();
  const { id } = await app.createObservation(assignment);
  switches.addFault('droppedResponse', { count: 1 });
  await app.syncAll();

  await app.deleteObservation(id);
  await app.syncAll();

  expect(office.listObservations()).toEqual([]);
  expect(await app.listRows('observations')).toEqual([]);
});
