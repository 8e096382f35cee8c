import { MAX_RETRY_DELAY_MS, RETRY_DELAYS_MS } from '../../domain/retrySchedule.js';
import { formatTimestamp } from '../../domain/timestamps.js';
import { matchUnchangedRows, PUSHED_TABLES, SET_PENDING } from '../sqlFragments.js';

/**
 * Matches the rows to send now; bind `getDueParameters`. An attempt scheduled further ahead than
 * the longest delay means that the device clock moved backwards, and is due as well.
 */
export const IS_DUE = `sync_state <> 'synced'
  AND (sync_state = 'pending' OR next_attempt_at NOT BETWEEN $afterNow AND $latestAttemptAt)`;

export const getDueParameters = (nowMs) => ({
  afterNow: formatTimestamp(nowMs + 1),
  latestAttemptAt: formatTimestamp(nowMs + MAX_RETRY_DELAY_MS),
});

/** Records a failed attempt; bind `getFailureParameters`. After the last delay the time is NULL. */
export const SET_FAILED = `sync_state = 'error', sync_error = $message,
  next_attempt_at = $attemptTimes ->> attempt_count, attempt_count = attempt_count + 1`;

export const getFailureParameters = (message, nowMs) => ({
  message,
  attemptTimes: RETRY_DELAYS_MS.map((delayMs) => formatTimestamp(nowMs + delayMs)),
});

/** A row that was edited since it was sent stays pending. */
export function writeFailures(transaction, { table, versions, message, nowMs }) {
  return transaction.execute(
    `UPDATE ${table} SET ${SET_FAILED} WHERE ${matchUnchangedRows(table)}`,
    { versions, ...getFailureParameters(message, nowMs) },
  );
}

const FAILED_ROWS = PUSHED_TABLES.map(
  (table) =>
    `SELECT next_attempt_at FROM ${table} WHERE sync_state <> 'synced' AND sync_state = 'error'`,
).join(' UNION ALL ');

/** Resolves to the earliest scheduled attempt after `afterMs`, in milliseconds, or null. */
export async function getNextAttemptMs(database, afterMs) {
  const { nextAttemptAt } = await database.selectFirst(
    `SELECT min(next_attempt_at) AS next_attempt_at FROM (${FAILED_ROWS})
     WHERE next_attempt_at > $after`,
    { after: formatTimestamp(afterMs) },
  );
  return nextAttemptAt === null ? null : Date.parse(nextAttemptAt);
}

/** Makes every failed row due now, with all of its automatic retries available again. */
export async function restartRetrySchedules(database, nowMs) {
  if (!(await database.selectFirst(`${FAILED_ROWS} LIMIT 1`))) return;
  await database.write(PUSHED_TABLES, async (transaction) => {
    for (const table of PUSHED_TABLES) {
      await transaction.execute(
        `UPDATE ${table} SET attempt_count = 0, next_attempt_at = $now WHERE sync_state = 'error'`,
        { now: formatTimestamp(nowMs) },
      );
    }
    // The photo library resizes a pending photo again.
    await transaction.execute(`UPDATE photos SET ${SET_PENDING} WHERE is_processing`);
  });
}
