import { resetInterruptedUploads } from '../database/sync/photoUploads.js';
import { createStateStore } from './createStateStore.js';
import { createSyncEngine } from './createSyncEngine.js';
import { loadSyncMeta } from './syncMeta.js';

const IDLE_STATE = {
  isSyncing: false,
  phase: null,
  isFirstDownload: true,
  lastSyncedAt: null,
  failure: null,
  upload: null,
  planDownloads: {},
};

/**
 * Outlives sign-ins: it holds the state that screens observe, and forwards their commands and the
 * device's events to the engine of the signed-in user, if there is one.
 */
export async function createSyncManager({ services, database }) {
  const { appState, keyValueStore, network } = services;
  const syncState = createStateStore({ ...IDLE_STATE, isOnline: await network.isOnline() });
  let engine = null;
  let isClosed = false;

  function handleNetworkChange(isOnline) {
    const hasReconnected = isOnline && !syncState.getState().isOnline;
    syncState.updateState({ isOnline });
    if (!hasReconnected) return;
    engine?.restartRetries();
    engine?.requestSync();
  }

  /** iOS reports no network change while the app is suspended, so an offline state can be stale. */
  async function recheckNetwork() {
    if (await network.isOnline()) handleNetworkChange(true);
  }

  function handleAppStateChange(isForeground) {
    if (!isForeground) return;
    if (syncState.getState().isOnline) engine?.requestSync();
    else recheckNetwork();
  }

  async function syncNow() {
    if (!syncState.getState().isOnline) await recheckNetwork();
    await engine?.syncNow();
  }

  const subscriptions = [
    network.subscribe(handleNetworkChange),
    appState.subscribe(handleAppStateChange),
  ];

  async function startEngine(account) {
    const syncMeta = await loadSyncMeta(keyValueStore);
    await resetInterruptedUploads(database);
    if (isClosed) return;
    syncState.updateState({
      isFirstDownload: syncMeta.lastPulledAt === null,
      lastSyncedAt: syncMeta.lastSyncedAt,
    });
    engine = createSyncEngine({ services, database, syncState, syncMeta, account });
  }

  async function stopEngine() {
    const stoppedEngine = engine;
    engine = null;
    await stoppedEngine?.stop();
    syncState.updateState(IDLE_STATE);
  }

  function close() {
    isClosed = true;
    for (const unsubscribe of subscriptions) unsubscribe();
    return stopEngine();
  }

  const sync = {
    getState: syncState.getState,
    subscribe: syncState.subscribe,
    syncNow,
    requestSync: async () => engine?.requestSync(),
    downloadFloorPlan: async (id) => engine?.downloadFloorPlan(id) ?? false,
    downloadPhoto: async (id) => engine?.downloadPhoto(id) ?? false,
    freeStorage: async () => engine?.freeStorage(),
  };
  return { sync, startEngine, stopEngine, close };
}
