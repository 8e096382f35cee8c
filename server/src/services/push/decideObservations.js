import { compareVersions, createResult, rejectRecord } from './results.js';

const NO_POSITION = { floorPlanId: null, pinX: null, pinY: null, drawing: null };

function findRejectionReason(user, record, context) {
  const { access, existing, tombstone, planAssignmentId, hasTemplate } = context;
  const known = existing ?? tombstone;
  if (!access) return 'unknown_assignment';
  if (known && known.assignmentId !== record.assignmentId) return 'id_conflict';
  if (known && access === 'unassigned' && known.authorId !== user.id) return 'not_assigned';
  if (planAssignmentId && planAssignmentId !== record.assignmentId) return 'unknown_floor_plan';
  if (!known && !hasTemplate && !context.isAssignmentDeleted) return 'unknown_template';
  return null;
}

function keepAsRevision(result, record, reason) {
  return { result, write: 'revision', row: { ...record, reason } };
}

/**
 * @param {object} record The sent record, with storable text.
 * @returns {import('./results.js').Decision}
 */
function decideObservation(user, { sent, record, context }) {
  const { existing, tombstone } = context;
  const rejectionReason = findRejectionReason(user, record, context);
  if (rejectionReason) {
    // Deleting an observation that was never stored must succeed, or the phone could not drop it.
    const discardsUnstored = record.deletedAt && !existing && !tombstone;
    return discardsUnstored ? { result: { status: 'deleted' } } : rejectRecord(rejectionReason);
  }

  const isFormerAssignee = context.access === 'unassigned';
  const answer = (status, serverRecord) =>
    createResult(status, { sent, serverRecord, isFormerAssignee });
  const authored = {
    ...record,
    authorId: (existing ?? tombstone ?? { authorId: user.id }).authorId,
  };
  const deleted = keepAsRevision({ status: 'deleted' }, authored, 'pushed_after_deletion');
  if (context.isAssignmentDeleted || (tombstone && !existing)) return deleted;

  const positioned = context.planAssignmentId ? authored : { ...authored, ...NO_POSITION };
  if (!existing) return { result: answer('stored', positioned), write: 'insert', row: positioned };

  const { number, createdAt, templateId, templateVersion } = existing;
  const incoming = { ...positioned, number, createdAt, templateId, templateVersion };
  switch (compareVersions(incoming, existing)) {
    case 'retry':
      return { result: answer('stored', existing) };
    case 'deleted':
      return deleted;
    case 'newer':
      return { result: answer('stored', incoming), write: 'update', row: incoming };
    default:
      return keepAsRevision(answer('superseded', existing), { ...authored, number }, 'superseded');
  }
}

/** Turns each insert whose number is taken into an offer of a number that no other record has. */
function resolveDuplicateNumbers(decisions, entries) {
  const claimedNumbers = new Set();
  const highestNumbers = new Map();
  const duplicateIndexes = [];
  for (const [index, { write, row }] of decisions.entries()) {
    if (write !== 'insert') continue;
    const { isNumberTaken, highestNumber } = entries[index].context;
    const claim = `${row.assignmentId}/${row.number}`;
    if (isNumberTaken || claimedNumbers.has(claim)) duplicateIndexes.push(index);
    claimedNumbers.add(claim);
    const previousHighest = highestNumbers.get(row.assignmentId) ?? highestNumber;
    highestNumbers.set(row.assignmentId, Math.max(previousHighest, row.number));
  }

  const resolved = [...decisions];
  for (const index of duplicateIndexes) {
    const { row } = decisions[index];
    if (row.deletedAt) {
      // It needs no number. The tombstone stops a delayed earlier push from creating it.
      resolved[index] = { result: { status: 'deleted' }, write: 'tombstone', row };
    } else {
      const nextFreeNumber = highestNumbers.get(row.assignmentId) + 1;
      highestNumbers.set(row.assignmentId, nextFreeNumber);
      resolved[index] = { result: { status: 'duplicate_number', nextFreeNumber } };
    }
  }
  return resolved;
}

/** Decides a batch of `{ sent, record, context }` without touching the database. */
export function decideObservations(user, entries) {
  const decisions = entries.map((entry) => decideObservation(user, entry));
  return resolveDuplicateNumbers(decisions, entries);
}
