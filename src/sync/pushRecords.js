import { ApiError } from '../api/ApiError.js';
import { listQueuedRecords, listQueuedRows } from '../database/sync/pushQueue.js';
import { applyPushOutcomes, markRecordsFailed } from '../database/sync/pushResults.js';
import { formatTimestamp } from '../domain/timestamps.js';
import { getItemFailureMessage } from './failures.js';
import { splitIntoBatches } from './splitIntoBatches.js';

// A free number can be taken by another device before the observation is sent again.
const MAX_RENUMBERING_ROUNDS = 5;

function pairWithRecords(results, records) {
  const resultsById = new Map(results.map((result) => [result.id, result]));
  return records.map((sent) => {
    const result = resultsById.get(sent.id);
    if (!result) throw new ApiError('server', `The response has no result for record ${sent.id}`);
    return { ...result, sent };
  });
}

async function pushBatch({ api, database, services, syncMeta }, table, ids) {
  const records = await listQueuedRecords(database, table, ids);
  if (records.length === 0) return [];

  const results = await api.pushRecords(table, records).catch(async (error) => {
    const message = getItemFailureMessage(error);
    const nowMs = services.getNowMs();
    if (message) await markRecordsFailed(database, { table, records, message, nowMs });
    throw error;
  });
  const outcomes = pairWithRecords(results, records);
  const nowMs = services.getNowMs();
  await applyPushOutcomes(database, { table, outcomes, nowMs });
  syncMeta.lastPushedAt = formatTimestamp(nowMs);
  return outcomes;
}

/** Pushes the due rows of `table`, and sends renumbered observations again. */
export async function pushRecords(context, table) {
  let rows = await listQueuedRows(context.database, table, context.services.getNowMs());
  for (let round = 0; rows.length > 0; round += 1) {
    if (round === MAX_RENUMBERING_ROUNDS) {
      throw new ApiError('server', `${rows.length} numbers were duplicates ${round} times`);
    }
    context.syncState.updateState({ phase: 'pushing' });
    const renumberedIds = new Set();
    for (const ids of splitIntoBatches(rows)) {
      for (const { id, status } of await pushBatch(context, table, ids)) {
        if (status === 'duplicate_number') renumberedIds.add(id);
      }
    }
    rows = rows.filter(({ id }) => renumberedIds.has(id));
  }
}
