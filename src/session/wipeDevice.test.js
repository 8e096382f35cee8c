import {
  createSignedInFixture,
  NO_UNSYNCED_WORK,
  relaunchApp,
} from '../../test/support/syncFixture.js';

const EMPTY_STORAGE = { tables: [], paths: [], keys: [] };

function describeStorage({ sqlite, disk, keyValueItems, secureItems }) {
  const tables = sqlite
    .selectAll("SELECT name FROM sqlite_schema WHERE type = 'table'")
    .map(({ name }) => name)
    .filter((name) => sqlite.selectAll(`SELECT 1 FROM ${name}`).length > 0);
  return {
    tables,
    paths: disk.listPaths(),
    keys: [...keyValueItems.keys(), ...secureItems.keys()],
  };
}

async function createPendingWorkFixture() {
  const fixture = await createSignedInFixture();
  const { app, assignment, office } = fixture;
  office.addFloorPlan({ assignmentId: assignment.id });
  await app.syncAll();
  await app.addPhoto((await app.createObservation(assignment)).id);
  await app.createDraft(assignment);
  return fixture;
}

describe('sign-out', () => {
  test('removes every row, file, SyncMeta and the token', async () => {
    const { app, device } = await createPendingWorkFixture();

    await app.session.signOut();

    expect(describeStorage(device)).toEqual(EMPTY_STORAGE);
    expect(app.session.getState()).toMatchObject({ status: 'signedOut', user: null });
    expect(app.sync.getState().lastSyncedAt).toBeNull();
  });

  test('revokes the token', async () => {
    const { app, office } = await createSignedInFixture();

    await app.session.signOut();

    expect(office.countSessions()).toBe(0);
  });

  test('works offline', async () => {
    const { app, device } = await createPendingWorkFixture();
    device.setOnline(false);

    await app.session.signOut();

    expect(describeStorage(device)).toEqual(EMPTY_STORAGE);
  });

  test.each(['/sync/pull', '/media'])('is not undone by a response from %s', async (path) => {
    const { app, assignment, device, holdRequests, office } = await createSignedInFixture();
    office.addFloorPlan({ assignmentId: assignment.id });
    const hold = holdRequests(path);
    app.sync.syncNow();
    await hold.waitForRequest();

    await app.session.signOut();
    hold.release();
    await jest.advanceTimersByTimeAsync(3_600_000);

    expect(describeStorage(device)).toEqual(EMPTY_STORAGE);
  });

  test('is finished at the next launch when it is interrupted', async () => {
    const { app, device } = await createPendingWorkFixture();
    let relaunch;
    device.sqlite.interceptStatements((sql) => {
      if (sql === 'VACUUM') relaunch ??= relaunchApp(device, app);
    });

    app.session.signOut();
    await jest.advanceTimersByTimeAsync(0);
    await relaunch;

    expect(describeStorage(device)).toEqual(EMPTY_STORAGE);
  });

  test('keeps the user signed in, and rejects, when the rows cannot be deleted', async () => {
    const { app, device, office } = await createPendingWorkFixture();
    device.sqlite.interceptStatements((sql) => {
      if (sql === 'DELETE FROM data_owner') throw new Error('disk I/O error');
    });

    await expect(app.session.signOut()).rejects.toThrow('disk I/O error');
    await app.waitUntilIdle();

    expect(app.session.getState().status).toBe('signedIn');
    expect(office.listPhotos()).toHaveLength(1);
  });
});

describe('when another user signs in', () => {
  async function signInAsOtherUser(fixture) {
    const { app, device, office, otherUser } = fixture;
    office.expireSessions();
    await app.syncAll();
    device.email = otherUser.email;
    await app.signIn();
    return fixture;
  }

  const createConflictFixture = async () => signInAsOtherUser(await createPendingWorkFixture());

  test('wipes a phone without pending work', async () => {
    const { app, otherUser } = await signInAsOtherUser(await createSignedInFixture());

    expect(app.session.getState()).toMatchObject({ status: 'signedIn', user: otherUser });
    expect(await app.listRows('assignments')).toEqual([]);
  });

  test('asks first when only a draft is pending', async () => {
    const fixture = await createSignedInFixture();
    await fixture.app.createDraft(fixture.assignment);

    const { app, user, otherUser: newUser } = await signInAsOtherUser(fixture);

    expect(app.session.getState()).toMatchObject({ status: 'accountConflict', user, newUser });
  });

  test('neither sends nor wipes the pending work', async () => {
    const { app, office } = await createConflictFixture();

    await app.syncAll();

    expect(office.listObservations()).toEqual([]);
    expect(await app.countUnsyncedWork()).toMatchObject({ observationCount: 1, photoCount: 1 });
  });

  test('does not show the pending work after a restart', async () => {
    const { app, device } = await createConflictFixture();

    const { session } = await relaunchApp(device, app);

    expect(session.getState().status).toBe('signedOut');
  });

  test('sends the work as its author after switching back', async () => {
    const { app, device, office, user } = await createConflictFixture();

    await app.session.cancelAccountSwitch();
    device.email = user.email;
    await app.signIn();

    expect(office.listObservations()).toMatchObject([{ authorId: user.id }]);
    expect(office.listPhotos()).toHaveLength(1);
  });

  test('discards the work once the switch is confirmed', async () => {
    const { app, device, office, otherUser } = await createConflictFixture();

    await app.session.confirmAccountSwitch();
    await app.waitUntilIdle();

    expect(app.session.getState()).toMatchObject({ status: 'signedIn', user: otherUser });
    expect(await app.countUnsyncedWork()).toEqual(NO_UNSYNCED_WORK);
    expect(device.disk.listPaths()).toEqual([]);
    expect(office.listObservations()).toEqual([]);
  });
});
