import { act, configure, render, screen, waitFor } from '@testing-library/react-native';
import { Provider as StoreProvider } from 'react-redux';
import { createFakeServer } from '../../dev/fakeServer/createFakeServer.js';
import { App } from '../../src/App.js';
import { TAB_ROLE } from '../../src/navigation/TabBar.js';
import { selectSync, syncNow } from '../../src/store/sync.js';
import { flushTasks, pressButton } from './controls.js';
import { createTestDevice } from './createTestDevice.js';
import { camera, resetCamera } from './mocks/expoCamera.js';
import { TestDatePicker } from './TestDatePicker.js';

const UNSYNCED_ROWS_SQL = ['assignments', 'observations', 'photos']
  .map((table) => `SELECT id, sync_state, sync_error FROM ${table} WHERE sync_state <> 'synced'`)
  .join(' UNION ALL ');

const mountedDevices = new Set();

configure({ asyncUtilTimeout: 10_000 });

// The database and the sync engine update the screens outside any user event, so tests wait with
// findBy and waitFor instead of expecting every update inside act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  for (const device of mountedDevices) device.dispose();
  mountedDevices.clear();
  await flushTasks();
});

const getStore = () => screen.UNSAFE_getByType(StoreProvider).props.store;

async function mountApp(device) {
  render(<App services={{ ...device.services, DatePicker: TestDatePicker }} />);
  await flushTasks();
}

/** Resolves when no sync is running, whatever its outcome. */
async function waitUntilIdle() {
  await flushTasks();
  await waitFor(() => expect(selectSync(getStore().getState()).isSyncing).toBe(false));
  await flushTasks();
}

/** An in-memory server with one account, inspector@example.com, and no assignments. */
export function createTestServer() {
  const server = createFakeServer();
  const user = server.office.addUser({ email: 'inspector@example.com' });
  return { ...server, user };
}

/** Mounts the whole app, signed out, on real SQLite and the in-memory server. */
export async function renderApp({
  server = createTestServer(),
  device = createTestDevice({ server }),
} = {}) {
  mountedDevices.add(device);
  resetCamera(device);
  await mountApp(device);

  async function setOnline(isOnline) {
    device.setOnline(isOnline);
    await flushTasks();
  }

  return {
    server,
    device,
    camera,
    waitUntilIdle,
    goOffline: () => setOnline(false),
    goOnline: () => setOnline(true),

    /** Resolves on the Assignments tab, after the first sync and its downloads. */
    async signIn() {
      await pressButton('Sign in');
      await screen.findByRole(TAB_ROLE, { name: 'Assignments' });
      await waitUntilIdle();
    },

    /** Does what the "Sync now" button does, from any screen, and waits for the sync to end. */
    async syncNow() {
      await act(() => getStore().dispatch(syncNow()));
      await waitUntilIdle();
    },

    /** Waits, without starting a sync, until nothing is pending or failed. */
    async waitUntilSynced() {
      await waitFor(() => expect(device.sqlite.selectAll(UNSYNCED_ROWS_SQL)).toEqual([]));
      await waitUntilIdle();
    },

    /** Kills the app without letting it save anything, and launches it again. */
    async restart() {
      device.restart();
      screen.unmount();
      await mountApp(device);
    },
  };
}

export async function renderSignedInApp(options) {
  const app = await renderApp(options);
  await app.signIn();
  return app;
}
