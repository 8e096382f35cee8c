import { ApiError } from '../api/ApiError.js';
import { createApiClient } from '../api/createApiClient.js';
import { createMediaClient } from '../api/createMediaClient.js';
import { freeStorage } from './cleanUpStorage.js';
import { createSyncTasks } from './createSyncTasks.js';
import { createTransferQueue, TRANSFER_CONCURRENCY } from './createTransferQueue.js';
import { downloadFloorPlan } from './downloadFloorPlans.js';
import { downloadPhoto } from './downloadPhoto.js';
import { getFailureKind } from './failures.js';
import { saveSyncMeta } from './syncMeta.js';

const FILE_TABLES = ['photos', 'floor_plans'];

/**
 * Syncs one user's data with that user's token until `stop()`.
 *
 * `account` is `{ token, refreshToken(api), onPageApplied(), onAccessDenied(kind) }`, where `kind`
 * is `unauthorized` or `erased`.
 */
export function createSyncEngine({ services, database, syncState, syncMeta, account }) {
  const controller = new AbortController();
  const { signal } = controller;
  const clientOptions = { services, token: account.token, signal };
  const operations = new Map();
  let isAccessDenied = false;

  const context = {
    services,
    database,
    syncState,
    syncMeta,
    signal,
    api: createApiClient(clientOptions),
    media: createMediaClient(clientOptions),
    transferQueue: createTransferQueue(TRANSFER_CONCURRENCY),
    canSync: () => !signal.aborted && !isAccessDenied && syncState.getState().isOnline,
    isConnectionSlow: () => tasks.getRecordFailure() === 'timeout',
    requestRecords: () => tasks.requestSync(),
    requestUploads: () => tasks.requestUploads(),
    requestDownloads: () => tasks.requestDownloads(),
    requestCleanUp: () => tasks.requestCleanUp(),
    joinPlanDownload: (id) => joinOperation(`plan ${id}`, () => downloadFloorPlan(context, id)),
    refreshToken: () => account.refreshToken(context.api),
    onPageApplied: () => isAccessDenied || account.onPageApplied(),
    async saveSyncMeta(changes) {
      await saveSyncMeta(services.keyValueStore, { ...syncMeta, ...changes });
      Object.assign(syncMeta, changes);
      syncState.updateState({ isFirstDownload: false, lastSyncedAt: syncMeta.lastSyncedAt });
    },
  };

  async function classifyError(error) {
    if (signal.aborted) return null;
    if (!(error instanceof ApiError)) console.warn('Sync failed on the device', error);
    const kind = getFailureKind(error);
    if (kind !== 'unauthorized' && kind !== 'erased') return kind;
    isAccessDenied = true;
    await account.onAccessDenied(kind);
    return null;
  }

  /** Callers with the same `key` share one run, and `stop()` waits for it. */
  function joinOperation(key, runOperation) {
    if (!operations.has(key)) {
      operations.set(
        key,
        runOperation().finally(() => operations.delete(key)),
      );
    }
    return operations.get(key);
  }

  async function runDownload(startDownload) {
    if (!context.canSync()) return false;
    return startDownload().catch(async (error) => {
      await classifyError(error);
      return false;
    });
  }

  /** Also tries a token that was refused, so that one wrong 401 does not force a new sign-in. */
  function syncNow() {
    isAccessDenied = false;
    tasks.restartRetries();
    return tasks.requestSync();
  }

  /** Aborts synchronously, and resolves once nothing can write to the database or the files. */
  async function stop() {
    controller.abort();
    unsubscribe();
    await tasks.stop();
    await Promise.allSettled(operations.values());
  }

  const tasks = createSyncTasks(context, classifyError);
  const unsubscribe = database.subscribe((tables) => {
    if (tables.some((table) => FILE_TABLES.includes(table))) tasks.requestCleanUp();
  });
  tasks.requestCleanUp();

  return {
    syncNow,
    requestSync: tasks.requestSync,
    restartRetries: tasks.restartRetries,
    downloadFloorPlan: (id) => runDownload(() => context.joinPlanDownload(id)),
    downloadPhoto: (id) =>
      runDownload(() => joinOperation(`photo ${id}`, () => downloadPhoto(context, id))),
    freeStorage: () => joinOperation('free storage', () => freeStorage(context)),
    stop,
  };
}
