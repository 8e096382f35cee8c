import { getDataOwner, requeueAllRecords, saveDatabaseEpoch } from '../database/sync/dataOwner.js';
import { applyPullPage, finishFullPull } from '../database/sync/pullPages.js';
import { formatTimestamp } from '../domain/timestamps.js';

// Parsing one page is a single JavaScript task, so its size bounds the longest pause.
const PAGE_SIZE = 2000;
const SLOW_CONNECTION_PAGE_SIZE = 100;

// A pull without `since` need not contain deletions, which a device that holds rows requires.
const START_OF_TIME = formatTimestamp(0);

const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve, 0));

function getSince(owner, lastPulledAt) {
  if (lastPulledAt !== null && !owner.isFullPullRequired) return lastPulledAt;
  return owner.isEmpty ? undefined : START_OF_TIME;
}

/** Applies each page while the next one is in transit. */
async function applyPages({ database, services, onPageApplied }, firstPage, requestPage) {
  let page = firstPage;
  while (page) {
    const nextPage = page.nextCursor ? requestPage(page.nextCursor) : null;
    if (nextPage) {
      // The rejection is handled by the await below, unless this page fails first.
      nextPage.catch(() => {});
      await yieldToEventLoop();
    }
    await applyPullPage(database, page, services.getNowMs());
    onPageApplied();
    page = await nextPage;
  }
}

/**
 * Pulls every change since the last complete pull. Resolves to true if the whole record loop must
 * run again: the server was restored from a backup, or a full pull became necessary.
 */
export async function pullChanges(context) {
  const { api, database, services, syncMeta, syncState } = context;
  syncState.updateState({ phase: 'pulling' });
  const owner = await getDataOwner(database);
  const since = getSince(owner, syncMeta.lastPulledAt);
  const pageSize = context.isConnectionSlow() ? SLOW_CONNECTION_PAGE_SIZE : PAGE_SIZE;
  const requestPage = (cursor) => api.getPullPage({ since, cursor, pageSize });

  const firstPage = await requestPage();
  if (owner.databaseEpoch === null) {
    await saveDatabaseEpoch(database, firstPage.databaseEpoch);
  } else if (owner.databaseEpoch !== firstPage.databaseEpoch) {
    await requeueAllRecords(database, firstPage.databaseEpoch);
    return true;
  }

  await applyPages(context, firstPage, requestPage);
  await context.saveSyncMeta({ lastPulledAt: firstPage.pulledAt });
  if (since === START_OF_TIME || owner.isFullPullRequired) {
    // The first page holds every assignment and plan.
    await finishFullPull(database, { page: firstPage, nowMs: services.getNowMs() });
  }
  return firstPage.assignments.length > 0 && (await getDataOwner(database)).isFullPullRequired;
}
