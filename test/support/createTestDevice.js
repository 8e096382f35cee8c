import { randomUUID } from 'node:crypto';
import { connectToServer } from './device/connection.js';
import { createDisk } from './device/disk.js';
import { createFailureSwitches } from './device/failures.js';
import { createFileOperations } from './device/files.js';
import { createObservable } from './device/observable.js';
import { createProcess } from './device/process.js';
import { createSqliteStorage } from './device/sqlite.js';
import { createJpegBytes } from './imageFixtures.js';

function createStoreOperations(items) {
  return {
    getItem: (key) => items.get(key) ?? null,
    setItem(key, value) {
      if (typeof value !== 'string') {
        throw new TypeError(`The value of ${key} must be a string, received ${typeof value}`);
      }
      items.set(key, value);
    },
    removeItem(key) {
      items.delete(key);
    },
  };
}

function createImageOperations(disk) {
  return {
    resizePhoto(sourceUri, { maxEdgePx }) {
      const source = disk.readUri(sourceUri);
      const scale = Math.min(1, maxEdgePx / Math.max(source.widthPx, source.heightPx));
      const size = {
        widthPx: Math.round(source.widthPx * scale),
        heightPx: Math.round(source.heightPx * scale),
      };
      return { uri: disk.writeToCache({ bytes: source.bytes, ...size }), ...size };
    },
  };
}

/**
 * A phone for tests, in Jest or plain Node. `device.services` has every member of the app's
 * `services` except `DatePicker`.
 *
 * @param {object} [options]
 * @param {object} [options.server] `{ apiUrl, httpAdapter, fileTransport, authorize(email) }`, as
 *   the in-memory server and the real test server provide. Without one, only storage works.
 * @param {string} [options.email] The account that the sign-in browser signs in to.
 */
export function createTestDevice({ server, email } = {}) {
  const onlineState = createObservable(true);
  const foregroundState = createObservable(true);
  const connection = connectToServer(server, onlineState);
  const { attach, failOperation, clearFailures } = createFailureSwitches();
  let clockOffsetMs = 0;
  let appProcess = createProcess();

  function createServices() {
    const { bind, bindAll, bindSubscribe } = appProcess;
    const defineService = (name, operations) => bindAll(attach(name, operations));
    const { sqlite, disk } = device;
    return {
      apiUrl: server?.apiUrl,
      httpAdapter: bind(connection.httpAdapter),
      appVersion: '1.0.0',
      getNowMs: () => Date.now() + clockOffsetMs,
      createUuid: () => randomUUID(),
      openSqlite: bind(() => sqlite.openConnection(bind)),
      keyValueStore: defineService('keyValueStore', createStoreOperations(device.keyValueItems)),
      secureStore: defineService('secureStore', createStoreOperations(device.secureItems)),
      network: { subscribe: bindSubscribe(onlineState.subscribe), isOnline: bind(onlineState.get) },
      appState: { subscribe: bindSubscribe(foregroundState.subscribe) },
      signInBrowser: defineService('signInBrowser', {
        authorize: () => (device.cancelsSignIn ? null : connection.authorize(device.email)),
      }),
      files: {
        getUri: disk.getUri,
        ...defineService('files', createFileOperations(disk, bindAll(connection))),
      },
      images: defineService('images', createImageOperations(disk)),
      async openSettings() {
        device.openSettingsCount += 1;
      },
    };
  }

  const device = {
    email,
    cancelsSignIn: false,
    openSettingsCount: 0,
    sqlite: createSqliteStorage(),
    disk: createDisk(),
    keyValueItems: new Map(),
    secureItems: new Map(),
    failOperation,
    clearFailures,
    setOnline: onlineState.set,
    setForeground: foregroundState.set,
    /** Moves the device clock, backwards if `durationMs` is negative. Timers are unaffected. */
    shiftClock(durationMs) {
      clockOffsetMs += durationMs;
    },
    /** Writes a new JPEG to the cache and returns what expo-camera's `takePictureAsync` would. */
    capturePhoto({ width = 3024, height = 4032, bytes = createJpegBytes() } = {}) {
      const uri = device.disk.writeToCache({ bytes, widthPx: width, heightPx: height });
      return { uri, width, height };
    },
    /** Kills the app at whatever it is doing, and replaces `device.services`. Storage is kept. */
    restart() {
      appProcess.kill();
      device.sqlite.rollBackOpenTransaction();
      appProcess = createProcess();
      device.services = createServices();
    },
    /** Restarts with empty storage, except for the keychain, which iOS keeps. */
    reinstall() {
      device.dispose();
      Object.assign(device, { sqlite: createSqliteStorage(), disk: createDisk() });
      device.keyValueItems.clear();
      device.restart();
    },
    dispose() {
      appProcess.kill();
      device.sqlite.close();
    },
  };
  device.services = createServices();
  return device;
}
