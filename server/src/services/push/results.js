import { isDeepStrictEqual } from 'node:util';

// The app shows these messages to the inspector.
const REJECTION_MESSAGES = {
  invalid_record: 'Some of its details are not valid. Open it, check it and save it again.',
  duplicate_id: 'It was sent twice at the same time. Sync again.',
  id_conflict: 'It clashes with a different record. Contact the office.',
  not_assigned: 'This assignment is no longer yours. Contact the office.',
  unknown_assignment: 'The office has no such assignment for you. Contact the office.',
  unknown_floor_plan: 'Its floor plan belongs to another assignment. Contact the office.',
  unknown_template: 'The office no longer has its template. Contact the office.',
  unknown_observation: 'Its observation has not reached the office yet.',
  unknown_media: 'The photo has not reached the office yet. It will be uploaded again.',
  too_many_photos: 'Its observation already has 20 photos. Delete one and sync again.',
};

/**
 * A decision is what a push does with one record.
 *
 * @typedef {object} Decision
 * @property {object} result The PushResult, without its id.
 * @property {'insert' | 'update' | 'revision' | 'tombstone'} [write]
 * @property {object} [row] The record to write.
 */

/** @returns {Decision} */
export function rejectRecord(reason, detail) {
  return { result: { status: 'rejected', reason, message: REJECTION_MESSAGES[reason], detail } };
}

/** True if `other` has the same value for each property of `record`. */
export function hasSameValues(record, other) {
  return Object.keys(record).every((name) => isDeepStrictEqual(record[name], other[name]));
}

/** Adds the server's record if it differs from the one sent. A former assignee reads nothing. */
export function createResult(status, { sent, serverRecord, isFormerAssignee }) {
  const omitsRecord = isFormerAssignee || hasSameValues(sent, serverRecord);
  return omitsRecord ? { status } : { status, record: serverRecord };
}

/**
 * Last write wins, except that a server deletion always wins. `incoming` is the sent record with
 * the server's values for immutable fields.
 *
 * @returns {'retry' | 'deleted' | 'newer' | 'superseded'}
 */
export function compareVersions(incoming, existing) {
  if (hasSameValues(incoming, existing)) return 'retry';
  if (existing.deletedAt) return 'deleted';
  // Timestamps have a fixed format, so they compare as strings.
  return incoming.updatedAt > existing.updatedAt ? 'newer' : 'superseded';
}

export const listRowsToWrite = (decisions, write) =>
  decisions.filter((decision) => decision.write === write).map(({ row }) => row);
