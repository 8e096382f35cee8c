import { createSyncManager } from '../sync/createSyncManager.js';
import { createSessionManager } from './createSessionManager.js';

/**
 * Restores the stored session and starts syncing it, without waiting for the network.
 * `stop()` clears every timer and aborts every request before it returns its promise.
 */
export async function startSession({ services, database }) {
  const syncManager = await createSyncManager({ services, database });
  const { session, restoreSession } = createSessionManager({ services, database, syncManager });
  try {
    await restoreSession();
  } catch (error) {
    await syncManager.close();
    throw error;
  }
  return { session, sync: syncManager.sync, stop: syncManager.close };
}
