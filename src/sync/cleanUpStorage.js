import {
  deleteObsoletePaths,
  listObsoletePaths,
  releaseDownloadableFiles,
} from '../database/sync/localFiles.js';
import { removeFinishedAssignments } from '../database/sync/remoteDeletions.js';
import { MIN_FREE_BYTES } from '../domain/limits.js';

/** Removes finished assignments and obsolete files. It needs no network. */
export async function cleanUpStorage({ database, services }) {
  await removeFinishedAssignments(database);

  // A path that could not be removed stays listed for the next run.
  const paths = await listObsoletePaths(database);
  const removals = await Promise.allSettled(paths.map((path) => services.files.remove(path)));
  const removedPaths = paths.filter((_, index) => removals[index].status === 'fulfilled');
  if (removedPaths.length > 0) await deleteObsoletePaths(database, removedPaths);
}

export async function freeStorage({ database, requestCleanUp }) {
  await releaseDownloadableFiles(database);
  await requestCleanUp();
}

export async function freeStorageIfLow(context) {
  if ((await context.services.files.getFreeBytes()) < MIN_FREE_BYTES) await freeStorage(context);
}
