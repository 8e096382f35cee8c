import { deleteAllRows } from '../database/sync/dataOwner.js';
import { CAPTURE_DIRECTORY, PHOTO_DIRECTORY } from '../photos/photoFiles.js';
import { PLAN_DIRECTORY } from '../sync/downloadFloorPlans.js';
import { clearSyncMeta } from '../sync/syncMeta.js';
import { clearCredentials } from './credentials.js';

/**
 * Removes what a database without an owner must not be combined with: the remains of a wipe that
 * was interrupted, and the keychain entry that survives a reinstallation.
 */
export async function clearOwnerlessData(services) {
  await clearSyncMeta(services.keyValueStore);
  await clearCredentials(services);
  for (const directory of [PHOTO_DIRECTORY, CAPTURE_DIRECTORY, PLAN_DIRECTORY]) {
    await services.files.remove(directory);
  }
}

/** The sync engine must be stopped first. */
export async function wipeDevice({ services, database }) {
  await clearSyncMeta(services.keyValueStore);
  await deleteAllRows(database);
  await clearOwnerlessData(services);
}
