import { findSchemaViolation, getSchemaFields } from './apiSchema.js';
import { ApiError } from './responses.js';

const MAX_RECORD_COUNT = 1000;
const MAX_POINT_COUNT = 10_000;
const REJECTION_MESSAGES = {
  invalid_record: 'The server could not accept this item. Open it, check it and save it again.',
  duplicate_id: 'This item was sent twice in one upload.',
  id_conflict: 'This item conflicts with one that belongs to someone else.',
  not_assigned: 'This assignment is no longer assigned to you.',
  unknown_assignment: 'The server does not have this assignment.',
  unknown_floor_plan: 'The server does not have this floor plan.',
  unknown_template: 'The server does not have this template.',
  unknown_observation: 'The server does not have the observation of this photo.',
  unknown_media: 'The server does not have the file of this photo.',
  too_many_photos: 'An observation can have at most 20 photos.',
};

export function createRejection(record, reason, detail) {
  const id = typeof record.id === 'string' ? record.id : null;
  return { id, status: 'rejected', reason, message: REJECTION_MESSAGES[reason], detail };
}

// A replacer that sorts keys, because the order of a record's fields is not part of its content.
function sortKeys(key, value) {
  if (value?.constructor !== Object) return value;
  return Object.fromEntries(Object.entries(value).sort(([a], [b]) => a.localeCompare(b)));
}

/** Whether `stored` has the same value for every field of `sent`. */
export function matchesRecord(stored, sent) {
  const serialize = (value) => JSON.stringify(value, sortKeys);
  return Object.keys(sent).every((field) => serialize(stored[field]) === serialize(sent[field]));
}

function findContentViolation({ title, pinX, pinY, drawing }) {
  if (title?.trim() === '') return 'title must not be blank';
  if ((pinX === null) !== (pinY === null)) return 'pinX and pinY must both be set or both be null';
  const shapes = drawing ?? [];
  if (shapes.flatMap(({ points }) => points).length > MAX_POINT_COUNT) {
    return `drawing must have at most ${MAX_POINT_COUNT} points`;
  }
  const hasMalformedShape = shapes.some(
    ({ kind, points }) => kind !== 'path' && points.length !== 2,
  );
  return hasMalformedShape ? 'a line or rect must have 2 points' : null;
}

/** Calls `processRecord` for each valid record of a batch, and rejects the others. */
export function processBatch(records, schemaName, processRecord) {
  if (!Array.isArray(records) || records.length > MAX_RECORD_COUNT) {
    const detail = `A push must be an array of at most ${MAX_RECORD_COUNT} records`;
    throw new ApiError(400, 'invalid_request', detail);
  }
  const seenIds = new Set();
  return records.map((record) => {
    const violation =
      findSchemaViolation(`#/components/schemas/${schemaName}`, record) ??
      findContentViolation(record);
    if (violation) return createRejection(record, 'invalid_record', violation);
    if (seenIds.has(record.id)) return createRejection(record, 'duplicate_id');
    seenIds.add(record.id);

    const fields = getSchemaFields(schemaName).filter((field) => field in record);
    return processRecord(Object.fromEntries(fields.map((field) => [field, record[field]])));
  });
}

/**
 * Last write wins, except that a stored deletion is final. `candidate` is `sent` with the fields
 * that the server decides.
 */
export function storeLastWrite(table, { sent, candidate, access }) {
  const { id } = sent;
  const existing = table.get(id);
  if (existing?.deletedAt) return { id, status: 'deleted' };

  const isNewer = !existing || candidate.updatedAt > existing.updatedAt;
  const record = isNewer ? table.put(candidate) : existing;
  const status = matchesRecord(record, candidate) ? 'stored' : 'superseded';
  return matchesRecord(record, sent) || access.isRevoked ? { id, status } : { id, status, record };
}
