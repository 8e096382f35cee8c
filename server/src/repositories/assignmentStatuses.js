import { selectAccessSql } from './access.js';
import { ASSIGNMENT_JSON_SQL } from './recordJson.js';
import { writeRows } from './writeRows.js';

/** Returns `{ access, existing }` for each id in order. `existing` is null once it is deleted. */
export async function selectAssignmentContexts(database, user, assignmentIds) {
  const { rows } = await database.query(
    `SELECT ${selectAccessSql('sent.id')} AS access,
       (SELECT ${ASSIGNMENT_JSON_SQL} FROM assignments WHERE id = sent.id AND deleted_at IS NULL)
         AS existing
     FROM unnest($2::uuid[]) WITH ORDINALITY AS sent (id, record_index)
     ORDER BY record_index`,
    [user.id, assignmentIds],
  );
  return rows;
}

export function updateAssignmentStatuses(database, changes) {
  const sql = `UPDATE assignments
    SET status = sent.status, started_at = "startedAt", completed_at = "completedAt",
      status_updated_at = "statusUpdatedAt"
    FROM jsonb_to_recordset($1) AS sent (
      id uuid, status text, "startedAt" timestamptz, "completedAt" timestamptz,
      "statusUpdatedAt" timestamptz
    )
    WHERE assignments.id = sent.id`;
  return writeRows(database, sql, changes);
}
