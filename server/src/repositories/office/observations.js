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

/** The field labels of each template version that the observation's revisions use. */
export async function selectRevisionFieldLabels(database, observationId) {
  const { rows } = await database.query(
    `SELECT id AS "templateId", version AS "templateVersion",
       (SELECT json_object_agg(field ->> 'key', field ->> 'label')
        FROM jsonb_array_elements(fields) AS field) AS labels
     FROM templates
     WHERE (id, version) IN (
       SELECT template_id, template_version FROM observation_revisions WHERE observation_id = $1
     )`,
    [observationId],
  );
  return rows;
}

/** Oldest first. */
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
       format_instant(created_at) AS "createdAt", format_instant(updated_at) AS "updatedAt",
       format_instant(deleted_at) AS "deletedAt"
     FROM observation_revisions WHERE observation_id = $1
     ORDER BY revision_id`,
    [observationId],
  );
  return rows;
}
