import { IDS } from '../sqlFragments.js';
import { getDueParameters, IS_DUE } from './retries.js';
import { OBSERVATION_COLUMNS, PHOTO_COLUMNS, STATUS_COLUMNS } from './serverRecords.js';

// An upper bound for the field names, ids, numbers and timestamps of one record as JSON.
const FIXED_RECORD_BYTES = 600;

const countBytes = (...columns) =>
  [
    FIXED_RECORD_BYTES,
    ...columns.map((column) => `coalesce(length(CAST(${column} AS BLOB)), 0)`),
  ].join(' + ');

/** Matches the photos whose observation the server has acknowledged. */
export const HAS_SYNCED_OBSERVATION = `EXISTS (
  SELECT 1 FROM observations WHERE id = photos.observation_id AND sync_state = 'synced')`;

// The photos of a failed observation cannot be sent, so they do not hold back the completion either.
const HAS_PENDING_CHILDREN = `EXISTS (
  SELECT 1 FROM observations o WHERE o.assignment_id = assignments.id
    AND (o.sync_state = 'pending' OR (o.sync_state = 'synced' AND EXISTS (
      SELECT 1 FROM photos WHERE observation_id = o.id AND sync_state = 'pending'))))`;

const QUEUES = {
  observations: {
    columns: OBSERVATION_COLUMNS,
    byteCount: countBytes('title', 'note', 'drawing_json', 'values_json'),
    isReady: 'true',
    order: 'assignment_id, number',
  },
  photos: {
    columns: PHOTO_COLUMNS,
    byteCount: countBytes('drawing_json'),
    isReady: `(media_key IS NOT NULL OR deleted_at IS NOT NULL) AND ${HAS_SYNCED_OBSERVATION}`,
    // Deletions free a slot under the limit of photos per observation.
    order: 'deleted_at IS NULL, taken_at',
  },
  assignments: {
    columns: STATUS_COLUMNS,
    byteCount: countBytes(),
    isReady: `(status <> 'completed' OR NOT ${HAS_PENDING_CHILDREN})`,
    order: 'id',
  },
};

/** Resolves to `{ id, byteCount, isRetry }` for each row of `table` that can be pushed now. */
export function listQueuedRows(database, table, nowMs) {
  const { byteCount, isReady, order } = QUEUES[table];
  return database.selectAll(
    `SELECT id, ${byteCount} AS byte_count, sync_state = 'error' AS is_retry FROM ${table}
     WHERE ${IS_DUE} AND ${isReady} ORDER BY is_retry, ${order}`,
    getDueParameters(nowMs),
  );
}

/** Reads the current content of queued rows as wire records. */
export function listQueuedRecords(database, table, ids) {
  const { columns, isReady, order } = QUEUES[table];
  return database.selectAll(
    `SELECT id, ${columns.join(', ')} FROM ${table}
     WHERE id IN ${IDS} AND ${isReady} ORDER BY ${order}`,
    { ids },
  );
}
