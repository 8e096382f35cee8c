import { compareVersions, createResult, rejectRecord } from './results.js';

const MAX_PHOTOS_PER_OBSERVATION = 20;
const DELETED = { result: { status: 'deleted' } };

function findRejectionReason(user, record, context) {
  const { access, existing, tombstone } = context;
  if (!access) return 'unknown_observation';
  if (existing && existing.observationId !== record.observationId) return 'id_conflict';
  if (tombstone && tombstone.assignmentId !== context.assignmentId) return 'id_conflict';
  const authorId = existing ? context.authorId : context.observationAuthorId;
  return access === 'unassigned' && authorId !== user.id ? 'not_assigned' : null;
}

/** @returns {import('./results.js').Decision} */
function decidePhoto(user, { sent, record, context, hasFile }) {
  const { existing, tombstone } = context;
  // A deleted photo whose observation never arrived leaves nothing to store.
  if (record.deletedAt && !context.assignmentId && !existing) return DELETED;
  const rejectionReason = findRejectionReason(user, record, context);
  if (rejectionReason) return rejectRecord(rejectionReason);
  if (context.isParentDeleted || (tombstone && !existing)) return DELETED;

  // Naming a key makes its file readable, so a new key must come from the caller's own upload.
  const ownsMedia = context.isUploader || record.mediaKey === existing?.mediaKey;
  const incoming = {
    ...record,
    mediaKey: ownsMedia ? record.mediaKey : (existing?.mediaKey ?? null),
    createdAt: (existing ?? record).createdAt,
  };
  const isFormerAssignee = context.access === 'unassigned';
  const answer = (status, serverRecord) =>
    createResult(status, { sent, serverRecord, isFormerAssignee });

  const comparison = existing ? compareVersions(incoming, existing) : 'newer';
  if (comparison === 'deleted') return DELETED;
  if (!record.deletedAt && !(ownsMedia && hasFile)) return rejectRecord('unknown_media');
  if (comparison === 'retry') return { result: answer('stored', existing) };
  if (comparison === 'superseded') return { result: answer('superseded', existing) };
  const write = existing ? 'update' : 'insert';
  return { result: answer('stored', incoming), write, row: incoming };
}

/** Rejects the inserts that exceed the limit once the batch's deletions are counted. */
function limitPhotoCounts(decisions, entries) {
  const photoCounts = new Map(
    entries.map(({ record, context }) => [record.observationId, context.photoCount]),
  );
  const addToCount = ({ observationId }, change) =>
    photoCounts.set(observationId, photoCounts.get(observationId) + change).get(observationId);

  for (const { write, row } of decisions) {
    if (write === 'update' && row.deletedAt) addToCount(row, -1);
  }
  return decisions.map((decision) => {
    const addsPhoto = decision.write === 'insert' && !decision.row.deletedAt;
    const exceedsLimit = addsPhoto && addToCount(decision.row, 1) > MAX_PHOTOS_PER_OBSERVATION;
    return exceedsLimit ? rejectRecord('too_many_photos') : decision;
  });
}

/** Decides a batch of `{ sent, record, context, hasFile }` without touching the database. */
export function decidePhotos(user, entries) {
  const decisions = entries.map((entry) => decidePhoto(user, entry));
  return limitPhotoCounts(decisions, entries);
}
