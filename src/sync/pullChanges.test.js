import { waitForState } from '../../test/support/startHeadlessApp.js';
import {
  addSyncedObservation,
  createSignedInFixture,
  createSignedOutFixture,
  relaunchApp,
} from '../../test/support/syncFixture.js';

// The first page holds 100 observations.
const TWO_PAGE_COUNT = 150;

function addObservations({ office, assignment }, count) {
  return Array.from({ length: count }, () =>
    office.addObservation({ assignmentId: assignment.id }),
  );
}

/** Suspends every page after the first. */
function holdLaterPages(server) {
  const { httpAdapter } = server;
  let release;
  const released = new Promise((resolve) => (release = resolve));
  server.httpAdapter = async (config) => {
    if (config.params?.cursor) await released;
    return httpAdapter(config);
  };
  return release;
}

const waitUntilSignedIn = (app) => waitForState(app.session, ({ status }) => status === 'signedIn');

describe('a sync with no changes', () => {
  test('sends one request', async () => {
    const { app, server } = await createSignedInFixture();
    server.requests.length = 0;

    await app.syncAll();

    expect(server.requests.map(({ path }) => path)).toEqual(['/sync/pull']);
  });

  test('writes to no table', async () => {
    const { app } = await createSignedInFixture();
    const handleWrite = jest.fn();
    app.database.subscribe(handleWrite);

    await app.syncAll();

    expect(handleWrite).not.toHaveBeenCalled();
  });
});

test("sends the server's pulledAt as since, whatever the device clock says", async () => {
  const { app, device, office, assignment } = await createSignedInFixture();
  device.shiftClock(3_600_000);
  await app.syncAll();

  await addSyncedObservation({ app, office, assignment });

  expect(await app.listRows('observations')).toHaveLength(1);
});

test('makes the assignments usable after the first page', async () => {
  const fixture = await createSignedOutFixture();
  const { app, server } = fixture;
  addObservations(fixture, TWO_PAGE_COUNT);
  holdLaterPages(server);

  app.session.signIn();
  await waitUntilSignedIn(app);

  expect(await app.listRows('assignments')).toHaveLength(1);
  expect(app.sync.getState().isFirstDownload).toBe(true);
});

test('requests the next page before it applies the current one', async () => {
  const fixture = await createSignedOutFixture();
  const { app, device, listRequests } = fixture;
  addObservations(fixture, TWO_PAGE_COUNT);
  const requestCounts = [];
  device.sqlite.interceptStatements((sql) => {
    if (sql.includes('INSERT INTO observations')) {
      requestCounts.push(listRequests('/sync/pull').length);
    }
  });

  await app.signIn();

  expect(requestCounts).toEqual([2, 2]);
});

test('removes a record that was deleted while an interrupted first download held it', async () => {
  const fixture = await createSignedOutFixture();
  const { app, device, server, office } = fixture;
  addObservations(fixture, TWO_PAGE_COUNT);
  const releasePages = holdLaterPages(server);
  app.session.signIn();
  await waitUntilSignedIn(app);
  const [{ id }] = await app.listRows('observations');

  office.deleteObservation(id);
  const relaunch = relaunchApp(device, app);
  releasePages();
  const relaunchedApp = await relaunch;
  await relaunchedApp.waitUntilIdle();

  expect(await relaunchedApp.listRows('observations')).toHaveLength(TWO_PAGE_COUNT - 1);
});

test('keeps both an observation that is saved while a page is applied, and the page', async () => {
  const fixture = await createSignedInFixture();
  const { app, assignment, device } = fixture;
  addObservations(fixture, TWO_PAGE_COUNT);
  let saving;
  device.sqlite.interceptStatements((sql) => {
    if (sql.includes('INSERT INTO observations')) saving ??= app.createObservation(assignment);
  });

  await app.syncAll();

  expect(await app.getRow('observations', (await saving).id)).not.toBeNull();
  expect(await app.listRows('observations')).toHaveLength(TWO_PAGE_COUNT + 1);
});

describe('a row that is edited while the pull is in transit', () => {
  async function pullDuringEdit({ app, holdRequests }, applyEdits) {
    const hold = holdRequests('/sync/pull');
    const syncing = app.syncAll();
    await hold.waitForRequest();
    await applyEdits();
    hold.release();
    await syncing;
  }

  async function createSkippedRowFixture() {
    const fixture = await createSignedInFixture();
    const { id } = await addSyncedObservation(fixture);
    await pullDuringEdit(fixture, async () => {
      await fixture.app.updateObservation(id, { title: 'Phone' });
      await jest.advanceTimersByTimeAsync(10);
      fixture.office.updateObservation(id, { title: 'Office' });
    });
    return { ...fixture, id };
  }

  test('is not overwritten', async () => {
    const { app, id } = await createSkippedRowFixture();
    expect((await app.getRow('observations', id)).title).toBe('Phone');
  });

  test('receives the skipped change through its push, even after a failed attempt', async () => {
    const { app, id, switches } = await createSkippedRowFixture();
    switches.addFault('serverError', { path: '/sync/observations', count: 1 });

    await app.syncAll();
    await app.syncAll();

    expect((await app.getRow('observations', id)).title).toBe('Office');
  });

  test('keeps its unsynced status and takes the fields that the office edited', async () => {
    const fixture = await createSignedInFixture();
    const { app, assignment, office } = fixture;

    await pullDuringEdit(fixture, async () => {
      await app.updateStatus(assignment.id, 'completed');
      office.updateAssignment(assignment.id, { building: 'Annex' });
    });

    expect(await app.getRow('assignments', assignment.id)).toMatchObject({
      status: 'completed',
      building: 'Annex',
    });
  });
});

test('keeps the observations of a deleted plan, without a position', async () => {
  const { app, assignment, office, switches } = await createSignedInFixture();
  const floorPlan = office.addFloorPlan({ assignmentId: assignment.id });
  await app.syncAll();
  await app.createObservation(assignment, { floorPlanId: floorPlan.id, pinX: 0.2, pinY: 0.4 });
  switches.addFault('serverError', { path: '/sync/observations' });
  office.deleteFloorPlan(floorPlan.id);

  await app.syncAll();

  expect(await app.listRows('observations')).toMatchObject([
    { floorPlanId: null, pinX: null, pinY: null, syncState: 'pending' },
  ]);
});

test('reports the drafts and photos that the deletion of an assignment discarded', async () => {
  const { app, assignment, device, office } = await createSignedInFixture();
  await app.addPhoto(await app.createDraft(assignment));
  office.deleteAssignment(assignment.id);

  await app.syncAll();

  expect(await app.listRows('notifications')).toMatchObject([
    { type: 'assignmentDeleted', details: { observationCount: 0, photoCount: 1, draftCount: 1 } },
  ]);
  expect(device.disk.listPaths()).toEqual([]);
});

test('reports nothing when a deletion discards only synced records', async () => {
  const fixture = await createSignedInFixture();
  const { app, office } = fixture;
  office.deleteObservation((await addSyncedObservation(fixture)).id);

  await app.syncAll();

  expect(await app.listRows('notifications')).toEqual([]);
});
