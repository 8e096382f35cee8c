import { ASSIGNMENT_TABLES, IDS, SET_SYNCED } from '../sqlFragments.js';
import { insertNotifications } from './notifications.js';

// A local deletion that has not been pushed is no loss when the server deletes the record too.
const IS_UNSYNCED_CONTENT = "sync_state <> 'synced' AND deleted_at IS NULL";

const selectObservationIds = (assignmentIds) => `(
  SELECT id FROM observations WHERE assignment_id IN ${assignmentIds}
  UNION ALL SELECT observation_id FROM drafts WHERE assignment_id IN ${assignmentIds})`;

export async function deleteObservationRows(transaction, ids) {
  await transaction.execute(`DELETE FROM photos WHERE observation_id IN ${IDS}`, { ids });
  await transaction.execute(`DELETE FROM drafts WHERE observation_id IN ${IDS}`, { ids });
  await transaction.execute(`DELETE FROM observations WHERE id IN ${IDS}`, { ids });
}

export function deletePhotoRows(transaction, ids) {
  return transaction.execute(`DELETE FROM photos WHERE id IN ${IDS}`, { ids });
}

async function deleteAssignmentRows(transaction, ids) {
  await transaction.execute(
    `DELETE FROM photos WHERE observation_id IN ${selectObservationIds(IDS)}`,
    { ids },
  );
  await transaction.execute(`DELETE FROM assignments WHERE id IN ${IDS}`, { ids });
  for (const table of ['observations', 'drafts', 'floor_plans']) {
    await transaction.execute(`DELETE FROM ${table} WHERE assignment_id IN ${IDS}`, { ids });
  }
}

export async function applyPhotoDeletions(transaction, { ids, nowMs }) {
  const detailsList = await transaction.selectAll(
    `SELECT a.site_name, o.title, o.number
     FROM (SELECT observation_id FROM photos WHERE id IN ${IDS} AND ${IS_UNSYNCED_CONTENT}) p
     JOIN observations o ON o.id = p.observation_id
     LEFT JOIN assignments a ON a.id = o.assignment_id`,
    { ids },
  );
  await insertNotifications(transaction, { type: 'photoDeleted', detailsList, nowMs });
  await deletePhotoRows(transaction, ids);
}

export async function applyObservationDeletions(transaction, { ids, nowMs }) {
  const detailsList = await transaction.selectAll(
    `SELECT a.site_name, o.title, o.number,
       (SELECT count(*) FROM photos WHERE observation_id = o.id AND ${IS_UNSYNCED_CONTENT})
         AS photo_count
     FROM observations o LEFT JOIN assignments a ON a.id = o.assignment_id
     WHERE o.id IN ${IDS} AND o.deleted_at IS NULL
       AND (o.sync_state <> 'synced' OR photo_count > 0
         OR EXISTS (SELECT 1 FROM drafts WHERE observation_id = o.id))`,
    { ids },
  );
  await insertNotifications(transaction, { type: 'observationDeleted', detailsList, nowMs });
  await deleteObservationRows(transaction, ids);
}

export async function applyAssignmentDeletions(transaction, { ids, nowMs }) {
  const detailsList = await transaction.selectAll(
    `SELECT a.site_name,
       (SELECT count(*) FROM observations WHERE assignment_id = a.id AND ${IS_UNSYNCED_CONTENT})
         AS observation_count,
       (SELECT count(*) FROM photos
        WHERE observation_id IN ${selectObservationIds('(a.id)')} AND ${IS_UNSYNCED_CONTENT})
         AS photo_count,
       (SELECT count(*) FROM drafts WHERE assignment_id = a.id) AS draft_count
     FROM assignments a
     WHERE a.id IN ${IDS}
       AND (a.sync_state <> 'synced' OR observation_count + photo_count + draft_count > 0)`,
    { ids },
  );
  await insertNotifications(transaction, { type: 'assignmentDeleted', detailsList, nowMs });
  await deleteAssignmentRows(transaction, ids);
}

export async function applyFloorPlanDeletions(transaction, { ids }) {
  await transaction.execute(
    `UPDATE observations SET floor_plan_id = NULL, pin_x = NULL, pin_y = NULL, drawing_json = NULL
     WHERE floor_plan_id IN ${IDS}`,
    { ids },
  );
  await transaction.execute(`DELETE FROM floor_plans WHERE id IN ${IDS}`, { ids });
}

/** A version that an observation or a draft uses is kept, because its form is built from it. */
export function applyTemplateDeletions(transaction, { ids }) {
  return transaction.execute(
    `DELETE FROM templates WHERE id IN ${IDS}
       AND (id, version) NOT IN (SELECT template_id, template_version FROM observations)
       AND NOT EXISTS (SELECT 1 FROM drafts WHERE content_json ->> 'templateId' = templates.id)
       AND id NOT IN (SELECT template_id FROM assignments)`,
    { ids },
  );
}

/**
 * A former assignee cannot change the status, so an unsynced status is dropped and reported. The
 * assignment is reopened on the device so that its remaining work can still be corrected.
 */
export async function applyUnassignments(transaction, { ids, nowMs }) {
  const detailsList = await transaction.selectAll(
    `SELECT id AS assignment_id, site_name, status FROM assignments
     WHERE id IN ${IDS} AND sync_state <> 'synced'`,
    { ids },
  );
  await insertNotifications(transaction, { type: 'statusDiscarded', detailsList, nowMs });
  await transaction.execute(
    `UPDATE assignments SET is_unassigned = 1, status = 'in_progress', completed_at = NULL,
       ${SET_SYNCED}
     WHERE id IN ${IDS}`,
    { ids },
  );
  await deleteFinishedAssignments(transaction);
}

async function listFinishedAssignmentIds(database) {
  const assignments = await database.selectAll(
    `SELECT id FROM assignments a
     WHERE is_unassigned
       AND NOT EXISTS (SELECT 1 FROM drafts WHERE assignment_id = a.id)
       AND NOT EXISTS (
         SELECT 1 FROM observations o WHERE assignment_id = a.id AND (sync_state <> 'synced'
           OR EXISTS (SELECT 1 FROM photos WHERE observation_id = o.id AND sync_state <> 'synced')))`,
  );
  return assignments.map(({ id }) => id);
}

async function deleteFinishedAssignments(transaction) {
  await deleteAssignmentRows(transaction, await listFinishedAssignmentIds(transaction));
}

/** Removes the unassigned assignments that have no drafts and no unsynced work left. */
export async function removeFinishedAssignments(database) {
  const ids = await listFinishedAssignmentIds(database);
  if (ids.length > 0) await database.write(ASSIGNMENT_TABLES, deleteFinishedAssignments);
}
