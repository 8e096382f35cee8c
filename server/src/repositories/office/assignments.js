const SELECT_SUMMARIES = `
  SELECT assignments.id, assignments.organisation_id AS "organisationId",
    assignee_id AS "assigneeId", users.email AS "assigneeEmail",
    site_name AS "siteName", building, address_text AS "addressText", description,
    due_date AS "dueDate", template_id AS "templateId", status,
    format_instant(started_at) AS "startedAt", format_instant(completed_at) AS "completedAt",
    (SELECT name FROM templates WHERE id = template_id ORDER BY version DESC LIMIT 1)
      AS "templateName",
    (SELECT count(*)::int FROM observations
     WHERE assignment_id = assignments.id AND deleted_at IS NULL) AS "observationCount"
  FROM assignments JOIN users ON users.id = assignee_id
  WHERE deleted_at IS NULL`;

const listEditableValues = (assignment) => [
  assignment.assigneeId,
  assignment.templateId,
  assignment.siteName,
  assignment.building,
  assignment.addressText,
  assignment.description,
  assignment.dueDate,
];

export async function insertAssignment(database, assignment) {
  const { rows } = await database.query(
    `INSERT INTO assignments (organisation_id, assignee_id, template_id, site_name, building,
       address_text, description, due_date)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     RETURNING id`,
    [assignment.organisationId, ...listEditableValues(assignment)],
  );
  return rows[0].id;
}

export async function updateAssignmentProperties(database, assignment) {
  await database.query(
    `UPDATE assignments SET assignee_id = $2, template_id = $3, site_name = $4, building = $5,
       address_text = $6, description = $7, due_date = $8
     WHERE id = $1`,
    [assignment.id, ...listEditableValues(assignment)],
  );
}

/** The children are marked too, so that their media becomes unreferenced. */
export async function markAssignmentDeleted(database, id) {
  for (const table of ['observations', 'floor_plans']) {
    await database.query(
      `UPDATE ${table} SET deleted_at = now() WHERE assignment_id = $1 AND deleted_at IS NULL`,
      [id],
    );
  }
  await database.query('UPDATE assignments SET deleted_at = now() WHERE id = $1', [id]);
}

export async function findAssignmentSummary(database, id) {
  const { rows } = await database.query(`${SELECT_SUMMARIES} AND assignments.id = $1`, [id]);
  return rows[0];
}

export async function selectAssignmentSummaries(database, { organisationId, status, assigneeId }) {
  const { rows } = await database.query(
    `${SELECT_SUMMARIES}
       AND ($1::uuid IS NULL OR assignments.organisation_id = $1)
       AND ($2::text IS NULL OR status = $2)
       AND ($3::text IS NULL OR assignee_id = $3)
     ORDER BY due_date, site_name, assignments.id`,
    [organisationId, status, assigneeId],
  );
  return rows;
}

export async function selectFloorPlanSummaries(database, assignmentId) {
  const { rows } = await database.query(
    `SELECT id, level_label AS "levelLabel", width_px AS "widthPx", height_px AS "heightPx"
     FROM floor_plans WHERE assignment_id = $1 AND deleted_at IS NULL
     ORDER BY created_at, id`,
    [assignmentId],
  );
  return rows;
}

export async function selectObservationSummaries(database, assignmentId) {
  const { rows } = await database.query(
    `SELECT id, number, title, severity, floor_plan_id AS "floorPlanId",
       (SELECT level_label FROM floor_plans WHERE id = floor_plan_id) AS "levelLabel",
       (SELECT count(*)::int FROM photos
        WHERE observation_id = observations.id AND deleted_at IS NULL) AS "photoCount"
     FROM observations WHERE assignment_id = $1 AND deleted_at IS NULL
     ORDER BY number`,
    [assignmentId],
  );
  return rows;
}
