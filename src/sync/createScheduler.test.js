import { advanceTime, createSignedInFixture } from '../../test/support/syncFixture.js';

const SECOND_MS = 1000;
const MINUTE_MS = 60_000;
const PUSH_PATH = '/sync/observations';

async function createPendingFixture() {
  const fixture = await createSignedInFixture();
  const { id } = await fixture.app.createObservation(fixture.assignment);
  return { ...fixture, getObservation: () => fixture.app.getRow('observations', id) };
}

async function createFailedFixture(faultType) {
  const fixture = await createPendingFixture();
  fixture.switches.addFault(faultType, { path: PUSH_PATH });
  await fixture.app.syncAll();
  return fixture;
}

describe('triggers', () => {
  test('syncs when the device reconnects', async () => {
    const { app, device, office } = await createPendingFixture();
    device.setOnline(false);

    device.setOnline(true);
    await app.waitUntilIdle();

    expect(office.listObservations()).toHaveLength(1);
  });

  test('syncs when the app returns to the foreground', async () => {
    const { app, device, office } = await createPendingFixture();
    device.setForeground(false);

    device.setForeground(true);
    await app.waitUntilIdle();

    expect(office.listObservations()).toHaveLength(1);
  });

  test('tries to sync in the foreground after an unreported reconnection', async () => {
    const { app, device } = await createPendingFixture();
    device.setOnline(false);
    device.setForeground(false);
    jest.spyOn(device.services.network, 'isOnline').mockResolvedValue(true);

    device.setForeground(true);
    await advanceTime(app, 0);

    expect(app.sync.getState()).toMatchObject({ isOnline: true, failure: 'unreachable' });
  });

  test('syncs every 10 minutes', async () => {
    const { app, listRequests } = await createSignedInFixture();

    await advanceTime(app, 21 * MINUTE_MS);

    expect(listRequests('/sync/pull')).toHaveLength(3);
  });

  test('reports no failure for a sync that is requested offline', async () => {
    const { app, device } = await createPendingFixture();
    device.setOnline(false);

    await app.syncAll();

    expect(app.sync.getState()).toMatchObject({ isOnline: false, failure: null });
  });

  test('merges the requests that arrive during a sync into one more run', async () => {
    const { app, holdRequests, listRequests } = await createSignedInFixture();
    const hold = holdRequests('/sync/pull');
    app.sync.requestSync();
    await hold.waitForRequest();

    for (let index = 0; index < 5; index += 1) app.sync.requestSync();
    hold.release();
    await app.waitUntilIdle();

    expect(listRequests('/sync/pull')).toHaveLength(3);
  });
});

describe.each([
  ['offline', 'unreachable'],
  ['captivePortal', 'unreachable'],
  ['serverError', 'server'],
])('after the fault %s', (faultType, expectedFailure) => {
  test(`keeps the record pending and reports the failure ${expectedFailure}`, async () => {
    const { app, getObservation } = await createFailedFixture(faultType);

    expect((await getObservation()).syncState).toBe('pending');
    expect(app.sync.getState().failure).toBe(expectedFailure);
  });

  test('retries after 30 seconds', async () => {
    const { app, getObservation, switches } = await createFailedFixture(faultType);
    switches.clearFaults();

    await advanceTime(app, 30 * SECOND_MS);

    expect((await getObservation()).syncState).toBe('synced');
    expect(app.sync.getState().failure).toBeNull();
  });
});

test('still pulls when the server fails a push', async () => {
  const { app, office } = await createFailedFixture('serverError');
  office.addAssignment();

  await app.syncAll();

  expect(await app.listRows('assignments')).toHaveLength(2);
});

test('does not advance the time of the last sync after a failure', async () => {
  const { app } = await createFailedFixture('serverError');
  const { lastSyncedAt } = app.sync.getState();

  await advanceTime(app, MINUTE_MS);

  expect(app.sync.getState().lastSyncedAt).toBe(lastSyncedAt);
});

describe('after a timeout', () => {
  test('marks the record as failed with the reason', async () => {
    const { getObservation } = await createFailedFixture('timeout');

    expect(await getObservation()).toMatchObject({
      syncState: 'error',
      syncError: 'The upload timed out.',
    });
  });

  test('retries after 30 seconds, 2 minutes and 10 minutes, then no more', async () => {
    const { app, listRequests } = await createFailedFixture('timeout');
    const attemptCounts = [];

    for (const seconds of [25, 10, 110, 10, 590, 10, 3600]) {
      await advanceTime(app, seconds * SECOND_MS);
      attemptCounts.push(listRequests(PUSH_PATH).length);
    }

    expect(attemptCounts).toEqual([1, 2, 2, 3, 3, 4, 4]);
  });

  test.each([
    ['Sync now', ({ app }) => app.sync.syncNow()],
    ['a reconnection', ({ device }) => [false, true].forEach(device.setOnline)],
  ])('retries on %s once the automatic retries are used up', async (_, triggerSync) => {
    const fixture = await createFailedFixture('timeout');
    await advanceTime(fixture.app, 60 * MINUTE_MS);
    fixture.switches.clearFaults();

    triggerSync(fixture);
    await fixture.app.waitUntilIdle();

    expect((await fixture.getObservation()).syncState).toBe('synced');
  });

  test('retries on schedule when the device clock has moved back a day', async () => {
    const { app, device, getObservation, switches } = await createFailedFixture('timeout');
    switches.clearFaults();
    device.shiftClock(-24 * 60 * MINUTE_MS);

    await advanceTime(app, 30 * SECOND_MS);

    expect((await getObservation()).syncState).toBe('synced');
  });

  test('requests smaller pages', async () => {
    const { app, listRequests, switches } = await createSignedInFixture();
    switches.addFault('timeout', { count: 1 });

    await app.syncAll();
    await app.syncAll();

    const pageSizes = listRequests('/sync/pull').map(({ query }) => query.pageSize);
    expect(pageSizes).toEqual(['2000', '2000', '100']);
  });
});
