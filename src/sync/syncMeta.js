const STORAGE_KEY = 'syncMeta';
const EMPTY_SYNC_META = { lastPulledAt: null, lastPushedAt: null, lastSyncedAt: null };

/** `lastPulledAt` is the server's clock; the other two times are the device's. */
export async function loadSyncMeta(keyValueStore) {
  try {
    return { ...EMPTY_SYNC_META, ...JSON.parse(await keyValueStore.getItem(STORAGE_KEY)) };
  } catch {
    // Unreadable values only cost a full pull.
    return { ...EMPTY_SYNC_META };
  }
}

export const saveSyncMeta = (keyValueStore, syncMeta) =>
  keyValueStore.setItem(STORAGE_KEY, JSON.stringify(syncMeta));

export const clearSyncMeta = (keyValueStore) => keyValueStore.removeItem(STORAGE_KEY);
