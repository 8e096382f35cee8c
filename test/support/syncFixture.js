import { createFakeServer } from '../../dev/fakeServer/createFakeServer.js';
import { createTestDevice } from './createTestDevice.js';
import { startHeadlessApp } from './startHeadlessApp.js';

export const NO_UNSYNCED_WORK = {
  observationCount: 0,
  photoCount: 0,
  draftPhotoCount: 0,
  statusCount: 0,
  deletionRequestCount: 0,
  draftCount: 0,
  failedCount: 0,
};
export const MARKUP = [{ kind: 'path', color: '#DC2626', points: [[0.5, 0.5]] }];

const apps = [];
const devices = [];

// Timers are fake so that tests advance retry delays and timeouts instead of waiting for them.
beforeEach(() => {
  jest.useFakeTimers({ advanceTimers: 1, doNotFake: ['nextTick', 'queueMicrotask'] });
});

afterEach(() => {
  for (const app of apps.splice(0)) app.stop();
  for (const device of devices.splice(0)) device.dispose();
  jest.useRealTimers();
});

export async function launchApp(device) {
  const app = await startHeadlessApp(device);
  apps.push(app);
  return app;
}

/** Kills `app` at whatever it is doing and launches it again. */
export function relaunchApp(device, app) {
  device.restart();
  app.stop();
  return launchApp(device);
}

async function launchOnNewDevice(server) {
  const device = createTestDevice({ server });
  devices.push(device);
  return { device, app: await launchApp(device) };
}

/** A signed-out app, and a server with two users and one assignment of the first. */
export async function createSignedOutFixture() {
  const server = createFakeServer();
  const { office, switches } = server;
  const user = office.addUser({ email: 'inspector@example.com' });
  const otherUser = office.addUser({ email: 'other@example.com', displayName: 'Other Inspector' });
  const assignment = office.addAssignment({ status: 'in_progress' });
  const listRequests = (path) => server.requests.filter((request) => request.path.startsWith(path));

  /** Suspends the requests for `path`. `waitForRequest(count)` resolves once that many are held. */
  function holdRequests(path) {
    const previousCount = listRequests(path).length;
    async function waitForRequest(count = 1) {
      while (listRequests(path).length < previousCount + count) {
        await jest.advanceTimersByTimeAsync(1);
      }
    }
    return { release: switches.holdRequests({ path }), waitForRequest };
  }

  const fixture = { server, office, switches, user, otherUser, assignment };
  return { ...fixture, listRequests, holdRequests, ...(await launchOnNewDevice(server)) };
}

export async function createSignedInFixture() {
  const fixture = await createSignedOutFixture();
  await fixture.app.signIn();
  return fixture;
}

/** Adds an observation that both the server and the app hold. */
export async function addSyncedObservation({ app, office, assignment }, fields = {}) {
  const observation = office.addObservation({ assignmentId: assignment.id, ...fields });
  await app.syncAll();
  return observation;
}

/** Advances the timers and the clock, and waits for the sync that they start. */
export async function advanceTime(app, durationMs) {
  await jest.advanceTimersByTimeAsync(durationMs);
  await app.waitUntilIdle();
}
