import { NO_PLACEMENT } from '../domain/placement.js';
import { formatTimestamp, getNextTimestamp } from '../domain/timestamps.js';
import { getAssignment, writeAssignmentStatus } from './assignments.js';
import { deleteDraftRow } from './drafts.js';
import { getFloorPlan } from './floorPlans.js';
import { SET_PENDING } from './sqlFragments.js';

const RECENT_OBSERVATION_COUNT = 200;

export function getObservation(database, observationId) {
  return database.selectFirst(
    'SELECT * FROM observations WHERE id = $observationId AND deleted_at IS NULL',
    { observationId },
  );
}

export function listObservations(database, assignmentId) {
  return database.selectAll(
    `SELECT * FROM observations WHERE assignment_id = $assignmentId AND deleted_at IS NULL
     ORDER BY number`,
    { assignmentId },
  );
}

/** The columns that lists and pins show, lowest number first, each with its first photo. */
export function listObservationSummaries(database, assignmentId) {
  return database.selectAll(
    `SELECT o.id, o.number, o.title, o.severity, o.note, o.floor_plan_id, o.pin_x, o.pin_y,
       o.sync_state <> 'synced' OR EXISTS (
         SELECT 1 FROM photos WHERE observation_id = o.id AND sync_state <> 'synced'
       ) AS is_unsynced,
       (SELECT json_object('id', id, 'localPath', local_path, 'widthPx', width_px,
          'heightPx', height_px, 'drawing', json(drawing_json))
        FROM photos WHERE observation_id = o.id AND deleted_at IS NULL
        ORDER BY taken_at LIMIT 1) AS first_photo_json
     FROM observations o WHERE o.assignment_id = $assignmentId AND o.deleted_at IS NULL
     ORDER BY o.number`,
    { assignmentId },
  );
}

/** Distinct titles: those of the assignment first, then the newest of other assignments. */
export async function listRecentTitles(database, assignmentId) {
  const rows = await database.selectAll(
    `SELECT title FROM observations
     WHERE deleted_at IS NULL AND (assignment_id = $assignmentId
       OR rowid > (SELECT max(rowid) FROM observations) - ${RECENT_OBSERVATION_COUNT})
     GROUP BY title ORDER BY max(assignment_id = $assignmentId) DESC, max(updated_at) DESC
     LIMIT ${RECENT_OBSERVATION_COUNT}`,
    { assignmentId },
  );
  return rows.map(({ title }) => title);
}

/** Numbers of deleted observations stay reserved. */
async function getNextObservationNumber(database, assignmentId) {
  const { maxNumber } = await database.selectFirst(
    `SELECT coalesce(max(number), 0) AS max_number FROM (
       SELECT number FROM observations WHERE assignment_id = $assignmentId
       UNION ALL SELECT max_deleted_number FROM assignments WHERE id = $assignmentId)`,
    { assignmentId },
  );
  return maxNumber + 1;
}

/** The number of a saved observation, or the number that it would get if it were saved now. */
export async function getDisplayedNumber(database, { assignmentId, observationId }) {
  const observation = await getObservation(database, observationId);
  return observation?.number ?? getNextObservationNumber(database, assignmentId);
}

/** The office may have deleted the plan while the form was open. */
async function dropMissingPlan(transaction, content) {
  const floorPlan = await getFloorPlan(transaction, content.floorPlanId);
  return floorPlan ? content : { ...content, ...NO_PLACEMENT };
}

/**
 * Stores a new observation under the next free number, replaces its draft, and starts a planned
 * assignment. Resolves to the observation, or to null if the assignment no longer exists.
 */
export function createObservation(database, { id, assignmentId, authorId, content, nowMs }) {
  return database.write(['observations', 'drafts', 'assignments'], async (transaction) => {
    const assignment = await getAssignment(transaction, assignmentId);
    if (!assignment) return null;
    await transaction.execute(
      `INSERT INTO observations (id, assignment_id, number, floor_plan_id, author_id, title,
         severity, note, pin_x, pin_y, drawing_json, template_id, template_version, values_json,
         created_at, updated_at, sync_state)
       VALUES ($id, $assignmentId, $number, $floorPlanId, $authorId, $title, $severity, $note,
         $pinX, $pinY, $drawing, $templateId, $templateVersion, $values, $now, $now, 'pending')`,
      {
        ...(await dropMissingPlan(transaction, content)),
        id,
        assignmentId,
        authorId,
        number: await getNextObservationNumber(transaction, assignmentId),
        now: formatTimestamp(nowMs),
      },
    );
    await deleteDraftRow(transaction, id);
    if (assignment.status === 'planned') {
      await writeAssignmentStatus(transaction, { assignment, status: 'in_progress', nowMs });
    }
    return getObservation(transaction, id);
  });
}

/**
 * Replaces the content and the draft of an observation; its template version never changes.
 * Resolves to the observation, or to null if it no longer exists.
 */
export function updateObservation(database, { id, content, nowMs }) {
  return database.write(['observations', 'drafts'], async (transaction) => {
    const observation = await getObservation(transaction, id);
    if (!observation) return null;
    await transaction.execute(
      `UPDATE observations SET floor_plan_id = $floorPlanId, title = $title, severity = $severity,
         note = $note, pin_x = $pinX, pin_y = $pinY, drawing_json = $drawing,
         values_json = $values, updated_at = $updatedAt, ${SET_PENDING}
       WHERE id = $id`,
      {
        ...(await dropMissingPlan(transaction, content)),
        id,
        // Office tools can store values under keys that the template, and so the form, lacks.
        values: { ...observation.values, ...content.values },
        updatedAt: getNextTimestamp(observation.updatedAt, nowMs),
      },
    );
    await deleteDraftRow(transaction, id);
    return getObservation(transaction, id);
  });
}

/** The row stays until its deletion is pushed. The server deletes the photos with it. */
export function deleteObservation(database, { id, nowMs }) {
  return database.write(['observations', 'photos', 'drafts'], async (transaction) => {
    const observation = await getObservation(transaction, id);
    if (!observation) return;
    await transaction.execute(
      `UPDATE observations SET deleted_at = $deletedAt, updated_at = $deletedAt, ${SET_PENDING}
       WHERE id = $id`,
      { id, deletedAt: getNextTimestamp(observation.updatedAt, nowMs) },
    );
    await transaction.execute('DELETE FROM photos WHERE observation_id = $id', { id });
    await deleteDraftRow(transaction, id);
  });
}
