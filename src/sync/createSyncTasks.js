import { getNextAttemptMs, restartRetrySchedules } from '../database/sync/retries.js';
import { MAX_RETRY_DELAY_MS } from '../domain/retrySchedule.js';
import { cleanUpStorage, freeStorageIfLow } from './cleanUpStorage.js';
import { createScheduler } from './createScheduler.js';
import { createSerialTask } from './createSerialTask.js';
import { downloadFloorPlans } from './downloadFloorPlans.js';
import { syncRecords } from './syncRecords.js';
import { uploadPhotos } from './uploadPhotos.js';

/**
 * The engine's four independent loops. Each runs one pass at a time; the three that use the network
 * keep their own failure and backoff. `classifyError` resolves to the failure to show, or null.
 */
export function createSyncTasks(context, classifyError) {
  const { database, services, syncState, signal } = context;
  const failures = { records: null, uploads: null, downloads: null };
  const scheduler = createScheduler(requestSync);
  let isRetryRestartRequested = false;

  function createNetworkTask(name, runPass) {
    async function runTask() {
      if (!context.canSync()) return;
      failures[name] = await runPass(context).then(() => null, classifyError);
      scheduler.scheduleBackoff(name, failures[name] !== null);
      syncState.updateState({ failure: Object.values(failures).find(Boolean) ?? null });
    }
    return createSerialTask(runTask, reportActivity);
  }

  /** Failed items that were due at `startMs` have just been tried, or wait for their parent. */
  async function runWithItemRetry(name, runPass) {
    const startMs = services.getNowMs();
    try {
      await runPass(context);
    } finally {
      const attemptMs = await getNextAttemptMs(database, startMs);
      const delayMs = attemptMs && Math.min(attemptMs - services.getNowMs(), MAX_RETRY_DELAY_MS);
      scheduler.scheduleSync(`${name}Retry`, delayMs);
    }
  }

  const records = createNetworkTask('records', async () => {
    if (isRetryRestartRequested) {
      isRetryRestartRequested = false;
      await restartRetrySchedules(database, services.getNowMs());
    }
    try {
      await runWithItemRetry('records', syncRecords);
    } finally {
      // Also after a failure, which a full disk may have caused.
      await freeStorageIfLow(context);
      await cleanUp.request();
    }
  });
  const uploads = createNetworkTask('uploads', () => runWithItemRetry('uploads', uploadPhotos));
  const downloads = createNetworkTask('downloads', downloadFloorPlans);
  const cleanUp = createSerialTask(async () => {
    if (!signal.aborted) await cleanUpStorage(context).catch(classifyError);
  });

  function reportActivity() {
    const isSyncing = [records, uploads, downloads].some((task) => task.isActive());
    syncState.updateState({ isSyncing });
  }

  async function requestSync() {
    if (context.canSync()) await records.request();
  }

  function restartRetries() {
    isRetryRestartRequested = true;
    scheduler.resetBackoff();
  }

  /** `signal` must be aborted first, so that the queued passes do nothing. */
  async function stop() {
    scheduler.stop();
    const tasks = [records, uploads, downloads, cleanUp];
    while (tasks.some((task) => task.isActive())) {
      await Promise.all(tasks.map((task) => task.waitUntilIdle()));
    }
  }

  return {
    requestSync,
    requestUploads: uploads.request,
    requestDownloads: downloads.request,
    requestCleanUp: cleanUp.request,
    getRecordFailure: () => failures.records,
    restartRetries,
    stop,
  };
}
