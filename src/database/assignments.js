import { getStatusFields } from '../domain/assignmentStatus.js';
import { SET_PENDING } from './sqlFragments.js';

const MAX_COVER_PIN_COUNT = 8;

/**
 * One row per assignment with all that its card shows, earliest due date first. The newest pins of
 * the cover plan stay JSON text, so that only the visible cards parse them.
 */
export function listAssignmentSummaries(database) {
  return database.selectAll(`
    WITH unsynced AS (
      SELECT assignment_id, count(*) AS record_count FROM (
        SELECT assignment_id FROM observations WHERE sync_state <> 'synced'
        UNION ALL
        SELECT coalesce(
          (SELECT assignment_id FROM observations WHERE id = photos.observation_id),
          (SELECT assignment_id FROM drafts WHERE observation_id = photos.observation_id))
        FROM photos WHERE sync_state <> 'synced'
        UNION ALL
        SELECT id FROM assignments WHERE sync_state <> 'synced')
      GROUP BY assignment_id)
    SELECT a.id, a.site_name, a.building, a.due_date, a.status, a.completed_at, a.is_unassigned,
      coalesce(counts.total_count, 0) AS observation_count,
      coalesce(counts.high_count, 0) AS high_count,
      (SELECT count(*) FROM floor_plans WHERE assignment_id = a.id AND local_path IS NULL)
        AS missing_plan_count,
      coalesce(unsynced.record_count, 0) AS unsynced_count,
      cover.id AS cover_plan_id, cover.thumbnail_path AS cover_thumbnail_path,
      cover.width_px AS cover_width_px, cover.height_px AS cover_height_px,
      (SELECT json_group_array(json_object('severity', severity, 'pinX', pin_x, 'pinY', pin_y))
       FROM (SELECT severity, pin_x, pin_y FROM observations
         WHERE assignment_id = a.id AND floor_plan_id = cover.id AND pin_x IS NOT NULL
           AND deleted_at IS NULL
         ORDER BY number DESC LIMIT ${MAX_COVER_PIN_COUNT})) AS serialized_cover_pins
    FROM assignments a
    LEFT JOIN observation_counts counts ON counts.assignment_id = a.id
    LEFT JOIN unsynced ON unsynced.assignment_id = a.id
    LEFT JOIN floor_plans cover ON cover.id = (
      SELECT id FROM floor_plans WHERE assignment_id = a.id ORDER BY created_at, id LIMIT 1)
    ORDER BY a.due_date NULLS LAST, a.site_name, a.id`);
}

export function getAssignment(database, assignmentId) {
  return database.selectFirst(
    `SELECT assignments.*,
       (SELECT name FROM templates WHERE id = template_id ORDER BY version DESC LIMIT 1)
         AS template_name
     FROM assignments WHERE id = $assignmentId`,
    { assignmentId },
  );
}

export function writeAssignmentStatus(transaction, { assignment, status, nowMs }) {
  return transaction.execute(
    `UPDATE assignments SET status = $status, started_at = $startedAt, completed_at = $completedAt,
       status_updated_at = $statusUpdatedAt, ${SET_PENDING}
     WHERE id = $id AND NOT is_unassigned`,
    { id: assignment.id, ...getStatusFields(assignment, status, nowMs) },
  );
}

export function updateAssignmentStatus(database, { assignmentId, status, nowMs }) {
  return database.write(['assignments'], async (transaction) => {
    const assignment = await getAssignment(transaction, assignmentId);
    if (assignment) await writeAssignmentStatus(transaction, { assignment, status, nowMs });
  });
}
