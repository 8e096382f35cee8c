import { ASSIGNMENT_TABLES, getIds, IDS, matchUnchangedRows, SET_SYNCED } from '../sqlFragments.js';
import { writeFullPullRequired } from './dataOwner.js';
import { insertNotifications, SELECT_OBSERVATION_DETAILS } from './notifications.js';
import { requeueUpload } from './photoUploads.js';
import {
  applyAssignmentDeletions,
  applyObservationDeletions,
  applyPhotoDeletions,
  deleteObservationRows,
  deletePhotoRows,
} from './remoteDeletions.js';
import { writeFailures } from './retries.js';
import { upsertObservations, upsertPhotos } from './serverRecords.js';

// An outcome is a push result together with the record that was sent: `{ ...result, sent }`.

const filterByStatus = (outcomes, ...statuses) =>
  outcomes.filter(({ status }) => statuses.includes(status));

const getVersions = (outcomes) =>
  outcomes.map(({ sent }) => [sent.id, sent.statusUpdatedAt ?? sent.updatedAt]);

/** Marks the rows that are unchanged since they were sent, and resolves to their outcomes. */
async function markSynced(transaction, table, outcomes) {
  const rows = await transaction.selectAll(
    `UPDATE ${table} SET ${SET_SYNCED} WHERE ${matchUnchangedRows(table)} RETURNING id`,
    { versions: getVersions(outcomes) },
  );
  const syncedIds = new Set(getIds(rows));
  return outcomes.filter(({ id }) => syncedIds.has(id));
}

async function renumberObservations(transaction, outcomes, nowMs) {
  for (const { id, sent, nextFreeNumber } of outcomes) {
    await transaction.execute('UPDATE observations SET number = $nextFreeNumber WHERE id = $id', {
      id,
      nextFreeNumber,
    });
    const rows = await transaction.selectAll(
      `${SELECT_OBSERVATION_DETAILS} WHERE o.id = $id AND o.deleted_at IS NULL`,
      { id },
    );
    const detailsList = rows.map((details) => ({ ...details, previousNumber: sent.number }));
    await insertNotifications(transaction, { type: 'renumbered', detailsList, nowMs });
  }
}

/** Replaces acknowledged rows by the server's records, and drops the acknowledged deletions. */
async function settleRecords(transaction, outcomes, { upsertRecords, deleteRows }) {
  const records = outcomes.flatMap(({ record }) => record ?? []);
  await upsertRecords(transaction, records);
  const deletions = outcomes.filter(({ sent, record }) => (record ?? sent).deletedAt);
  if (deletions.length > 0) await deleteRows(transaction, getIds(deletions));
}

async function reportSuperseded(transaction, { type, observationIds, nowMs }) {
  if (observationIds.length === 0) return;
  const detailsList = await transaction.selectAll(
    `${SELECT_OBSERVATION_DETAILS} WHERE o.id IN ${IDS}`,
    { ids: observationIds },
  );
  await insertNotifications(transaction, { type, detailsList, nowMs });
}

async function settleObservations(transaction, outcomes, nowMs) {
  const observationIds = getIds(filterByStatus(outcomes, 'superseded'));
  await reportSuperseded(transaction, { type: 'superseded', observationIds, nowMs });
  await settleRecords(transaction, outcomes, {
    upsertRecords: upsertObservations,
    deleteRows: deleteObservationRows,
  });
}

async function settlePhotos(transaction, outcomes, nowMs) {
  const observationIds = filterByStatus(outcomes, 'superseded').map(
    ({ sent }) => sent.observationId,
  );
  await reportSuperseded(transaction, { type: 'photoSuperseded', observationIds, nowMs });
  await settleRecords(transaction, outcomes, {
    upsertRecords: upsertPhotos,
    deleteRows: deletePhotoRows,
  });
}

async function settleStatuses(transaction, outcomes, nowMs) {
  for (const { sent, record } of outcomes.filter((outcome) => outcome.record)) {
    const rows = await transaction.selectAll(
      `UPDATE assignments SET status = $status, started_at = $startedAt,
         completed_at = $completedAt, status_updated_at = $statusUpdatedAt
       WHERE id = $id RETURNING id AS assignment_id, site_name, status`,
      record,
    );
    const detailsList = record.status === sent.status ? [] : rows;
    await insertNotifications(transaction, { type: 'statusSuperseded', detailsList, nowMs });
  }
}

const HANDLERS = {
  observations: { settle: settleObservations, applyDeletions: applyObservationDeletions },
  photos: { settle: settlePhotos, applyDeletions: applyPhotoDeletions },
  assignments: { settle: settleStatuses, applyDeletions: applyAssignmentDeletions },
};

async function applyRejections(transaction, { table, outcomes, nowMs }) {
  for (const outcome of outcomes) {
    const message =
      outcome.reason === 'unknown_media'
        ? await requeueUpload(transaction, outcome)
        : outcome.message;
    if (message === null) continue;
    await writeFailures(transaction, { table, versions: getVersions([outcome]), message, nowMs });
  }
}

/**
 * A rejected deletion leaves nothing that the inspector could correct, so it must not stay failed.
 * Either the server never had the record, or it keeps it, which is reported like a superseded edit.
 */
function normalizeOutcome(outcome) {
  if (outcome.status !== 'rejected' || !outcome.sent.deletedAt) return outcome;
  return { ...outcome, status: outcome.reason.startsWith('unknown_') ? 'deleted' : 'superseded' };
}

/**
 * Pulls skipped these rows while they were unsynced. Without the server's record, or without the
 * photos that a local deletion removed, only a full pull makes the device agree with the server.
 */
const requiresFullPull = ({ status, sent, record }) =>
  status === 'superseded' && (!record || Boolean(sent.deletedAt));

export function applyPushOutcomes(database, { table, outcomes: serverOutcomes, nowMs }) {
  const outcomes = serverOutcomes.map(normalizeOutcome);
  const isPlainSuccess = outcomes.every(
    ({ status, sent }) => status === 'stored' && !sent.deletedAt,
  );

  return database.write(isPlainSuccess ? [table] : ASSIGNMENT_TABLES, async (transaction) => {
    const { settle, applyDeletions } = HANDLERS[table];
    const acknowledged = filterByStatus(outcomes, 'stored', 'superseded');
    const synced = await markSynced(transaction, table, acknowledged);
    await settle(transaction, synced, nowMs);
    if (synced.some(requiresFullPull)) await writeFullPullRequired(transaction, true);

    const deletedIds = getIds(filterByStatus(outcomes, 'deleted'));
    if (deletedIds.length > 0) await applyDeletions(transaction, { ids: deletedIds, nowMs });
    await renumberObservations(transaction, filterByStatus(outcomes, 'duplicate_number'), nowMs);
    const rejected = filterByStatus(outcomes, 'rejected');
    await applyRejections(transaction, { table, outcomes: rejected, nowMs });
  });
}

export function markRecordsFailed(database, { table, records, message, nowMs }) {
  const versions = getVersions(records.map((sent) => ({ sent })));
  return database.write([table], (transaction) =>
    writeFailures(transaction, { table, versions, message, nowMs }),
  );
}
