import { formatTimestamp } from '../domain/timestamps.js';
import { getFailureKind, throwMostSevereError } from './failures.js';
import { pullChanges } from './pullChanges.js';
import { pushRecords } from './pushRecords.js';
import { pullDeletionRequest, syncDeletionRequests } from './syncDeletionRequests.js';

/**
 * The record loop. Its phases never overlap, so a pulled page is always newer than the push results
 * that were applied before it.
 */
export async function syncRecords(context) {
  const { services, syncMeta, syncState } = context;
  const isFirstDownload = syncMeta.lastPulledAt === null;
  const serverErrors = [];

  /** A request that the server cannot handle must not keep the other phases from running. */
  async function runPhase(syncPhase, ...parameters) {
    try {
      await syncPhase(context, ...parameters);
    } catch (error) {
      if (getFailureKind(error) !== 'server') throw error;
      serverErrors.push(error);
    }
  }

  try {
    do {
      await runPhase(pushRecords, 'observations');
      await runPhase(pushRecords, 'photos');
      context.requestUploads();
      await runPhase(pushRecords, 'assignments');
      await runPhase(syncDeletionRequests);
    } while (await pullChanges(context));
  } finally {
    syncState.updateState({ phase: null });
  }

  context.requestDownloads();
  if (isFirstDownload) await runPhase(pullDeletionRequest);
  await runPhase(context.refreshToken);
  throwMostSevereError(serverErrors);
  await context.saveSyncMeta({ lastSyncedAt: formatTimestamp(services.getNowMs()) });
}
