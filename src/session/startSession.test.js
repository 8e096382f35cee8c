import {
  advanceTime,
  createSignedInFixture,
  createSignedOutFixture,
  launchApp,
  relaunchApp,
} from '../../test/support/syncFixture.js';

const DAY_MS = 86_400_000;

describe('sign-in', () => {
  test('passes through authorizing and downloading to signedIn', async () => {
    const { app } = await createSignedOutFixture();
    const statuses = new Set();
    app.session.subscribe(({ status }) => statuses.add(status));

    await app.signIn();

    expect([...statuses]).toEqual(['authorizing', 'downloading', 'signedIn']);
  });

  test.each([
    ['cancelled', ({ device }) => (device.cancelsSignIn = true)],
    ['failed', ({ switches }) => switches.addFault('serverError')],
    ['failed', ({ device }) => device.failOperation('secureStore.setItem')],
  ])('stays signed out and reports %s (case %#)', async (signInFailure, injectFault) => {
    const fixture = await createSignedOutFixture();
    injectFault(fixture);

    await fixture.app.signIn();

    expect(fixture.app.session.getState()).toMatchObject({ status: 'signedOut', signInFailure });
  });

  test('can retry a first download that failed', async () => {
    const { app, switches } = await createSignedOutFixture();
    switches.addFault('serverError', { path: '/sync/pull', count: 1 });
    await app.signIn();
    await jest.advanceTimersByTimeAsync(0);
    expect(app.session.getState().status).toBe('downloadFailed');

    await app.session.retryFirstDownload();

    expect(app.session.getState().status).toBe('signedIn');
  });
});

describe('launch', () => {
  test('restores the session without waiting for the server', async () => {
    const { app, device, holdRequests, user } = await createSignedInFixture();
    holdRequests('/');

    const { session } = await relaunchApp(device, app);

    expect(session.getState()).toMatchObject({ status: 'signedIn', user });
  });

  test('ignores the token that a reinstallation left, and downloads everything again', async () => {
    const fixture = await createSignedInFixture();
    fixture.device.reinstall();
    fixture.app.stop();

    const app = await launchApp(fixture.device);
    expect(app.session.getState().status).toBe('signedOut');

    await app.signIn();
    expect(await app.listRows('assignments')).toHaveLength(1);
  });

  test('resets SyncMeta when the database is new', async () => {
    const fixture = await createSignedInFixture();
    const { device } = fixture;
    const syncMeta = device.keyValueItems.get('syncMeta');
    device.reinstall();
    fixture.app.stop();
    device.keyValueItems.set('syncMeta', syncMeta);

    const app = await launchApp(device);
    await app.signIn();

    expect(await app.listRows('assignments')).toHaveLength(1);
  });

  test('keeps pending work when the token is unreadable, and sends it after sign-in', async () => {
    const fixture = await createSignedInFixture();
    const { assignment, device, office } = fixture;
    await fixture.app.addPhoto((await fixture.app.createObservation(assignment)).id);
    device.failOperation('secureStore.getItem', 1);

    const app = await relaunchApp(device, fixture.app);
    expect(app.session.getState().status).toBe('signedOut');

    await app.signIn();
    expect(office.listPhotos()).toHaveLength(1);
  });
});

describe('token refresh', () => {
  test('refreshes the token once a day', async () => {
    const { app, device, listRequests } = await createSignedInFixture();
    device.shiftClock(DAY_MS);

    await app.syncAll();
    await app.syncAll();

    expect(listRequests('/auth/refresh')).toHaveLength(1);
  });

  test('stays signed in when the response is lost', async () => {
    const { app, device, switches } = await createSignedInFixture();
    device.shiftClock(DAY_MS);
    switches.addFault('droppedResponse', { path: '/auth/refresh', count: 1 });

    await app.syncAll();
    await app.syncAll();

    expect(app.session.getState().isExpired).toBe(false);
    expect(app.sync.getState().failure).toBeNull();
  });
});

describe('an expired session', () => {
  async function createExpiredFixture() {
    const fixture = await createSignedInFixture();
    await fixture.app.createObservation(fixture.assignment);
    fixture.office.expireSessions();
    await fixture.app.syncAll();
    return fixture;
  }

  test('keeps local access and the pending work', async () => {
    const { app } = await createExpiredFixture();

    expect(app.session.getState()).toMatchObject({ status: 'signedIn', isExpired: true });
    expect(await app.listRows('observations')).toMatchObject([{ syncState: 'pending' }]);
  });

  test('stops the automatic syncs', async () => {
    const { app, server } = await createExpiredFixture();
    server.requests.length = 0;

    await advanceTime(app, 3_600_000);

    expect(server.requests).toEqual([]);
  });

  test('sends the pending work after the user signs in again', async () => {
    const { app, office } = await createExpiredFixture();

    await app.signIn();

    expect(office.listObservations()).toHaveLength(1);
    expect(app.session.getState().isExpired).toBe(false);
  });

  test('keeps local access when the new sign-in is cancelled', async () => {
    const { app, device } = await createExpiredFixture();
    device.cancelsSignIn = true;

    await app.signIn();

    expect(app.session.getState()).toMatchObject({ status: 'signedIn', isAuthorizing: false });
  });
});

describe('a deletion request', () => {
  const listStatuses = async (app) =>
    (await app.listRows('deletion_requests')).map(({ status }) => status);

  test('has no status while it is queued, and is sent on reconnection', async () => {
    const { app, device } = await createSignedInFixture();
    device.setOnline(false);

    await app.session.requestDataDeletion();
    expect(await listStatuses(app)).toEqual([null]);

    device.setOnline(true);
    await app.waitUntilIdle();
    expect(await listStatuses(app)).toEqual(['sent']);
  });

  test("follows the server's status", async () => {
    const { app, office, user } = await createSignedInFixture();
    await app.session.requestDataDeletion();
    await app.waitUntilIdle();

    office.setDeletionRequestStatus(user.id, 'received');
    await app.syncAll();

    expect(await listStatuses(app)).toEqual(['received']);
  });

  test('is shown again after the next sign-in', async () => {
    const { app } = await createSignedInFixture();
    await app.session.requestDataDeletion();
    await app.waitUntilIdle();

    await app.session.signOut();
    await app.signIn();

    expect(await listStatuses(app)).toEqual(['sent']);
  });

  test('is done once the server answers account_erased', async () => {
    const { app, assignment, office, user } = await createSignedInFixture();
    await app.session.requestDataDeletion();
    await app.waitUntilIdle();
    await app.createObservation(assignment);

    office.eraseAccount(user.id);
    await app.syncAll();

    expect(await listStatuses(app)).toEqual(['done']);
    expect(app.session.getState()).toMatchObject({ isErased: true, isExpired: false });
  });
});
