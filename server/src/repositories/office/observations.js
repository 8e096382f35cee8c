/** Returns whether the observation existed. A trigger marks its photos. */
export async function markObservationDeleted(database, id) {
  const { rowCount } = await database.query(
    'UPDATE observations SET deleted_at = now() WHERE id = $1 AND deleted_at IS NULL',
    [id],
  );
  return rowCount > 0;
}

export async function hasObservation(database, id) {
  const { rowCount } = await database.query('SELECT FROM observations WHERE id = $1', [id]);
  return rowCount > 0;
}

/** Oldest first. templateFields is null if the revision's template no longer exists. */
export async function selectRevisions(database, observationId) {
  const { rows } = await database.query(
    `SELECT reason, format_instant(recorded_at) AS "recordedAt",
       (SELECT email FROM users WHERE id = pushed_by) AS "pushedByEmail",
       observation_id AS "observationId", assignment_id AS "assignmentId", number,
       author_id AS "authorId", (SELECT email FROM users WHERE id = author_id) AS "authorEmail",
       floor_plan_id AS "floorPlanId",
       (SELECT level_label FROM floor_plans WHERE id = floor_plan_id) AS "levelLabel",
       title, severity, note, pin_x AS "pinX", pin_y AS "pinY", drawing,
       template_id AS "templateId", template_version AS "templateVersion",
       template_values AS "values",
       (SELECT fields FROM templates WHERE id = template_id AND version = template_version)
         AS "templateFields",
       format_instant(created_at) AS "createdAt", format_instant(updated_at) AS "updatedAt",
       format_instant(deleted_at) AS "deletedAt"
     FROM observation_revisions WHERE observation_id = $1
     ORDER BY revision_id`,
    [observationId],
  );
  return rows;
}
