const TIMESTAMP_COLUMNS = `format_instant(created_at) AS "createdAt",
  format_instant(updated_at) AS "updatedAt", format_instant(deleted_at) AS "deletedAt"`;

const QUERIES = {
  assignments: `
    SELECT id, organisation_id AS "organisationId", assignee_id AS "assigneeId",
      site_name AS "siteName", building, address_text AS "addressText", description,
      due_date AS "dueDate", template_id AS "templateId", status,
      format_instant(started_at) AS "startedAt", format_instant(completed_at) AS "completedAt",
      format_instant(status_updated_at) AS "statusUpdatedAt", ${TIMESTAMP_COLUMNS}
    FROM assignments WHERE id = $1`,
  templates: `
    SELECT id, version, name, fields, ${TIMESTAMP_COLUMNS} FROM templates
    WHERE id IN (
      SELECT template_id FROM assignments WHERE id = $1
      UNION SELECT template_id FROM observations WHERE assignment_id = $1 AND deleted_at IS NULL
    )
    ORDER BY id, version`,
  floorPlans: `
    SELECT id, assignment_id AS "assignmentId", level_label AS "levelLabel",
      image_key AS "imageKey", width_px AS "widthPx", height_px AS "heightPx",
      thumbnail_key AS "thumbnailKey", tile_grid AS "tileGrid", ${TIMESTAMP_COLUMNS}
    FROM floor_plans WHERE assignment_id = $1 AND deleted_at IS NULL
    ORDER BY created_at, id`,
  observations: `
    SELECT id, assignment_id AS "assignmentId", number, floor_plan_id AS "floorPlanId",
      author_id AS "authorId", title, severity, note, pin_x AS "pinX", pin_y AS "pinY", drawing,
      template_id AS "templateId", template_version AS "templateVersion",
      template_values AS "values", ${TIMESTAMP_COLUMNS}
    FROM observations WHERE assignment_id = $1 AND deleted_at IS NULL
    ORDER BY number`,
  photos: `
    SELECT id, observation_id AS "observationId", media_key AS "mediaKey", width_px AS "widthPx",
      height_px AS "heightPx", format_instant(taken_at) AS "takenAt", drawing, ${TIMESTAMP_COLUMNS}
    FROM photos WHERE assignment_id = $1 AND deleted_at IS NULL
    ORDER BY taken_at, id`,
};

/** Selects an assignment and its records in the API's shape, without the deleted ones. */
export async function selectReportRecords(database, assignmentId) {
  const records = {};
  for (const [name, sql] of Object.entries(QUERIES)) {
    records[name] = (await database.query(sql, [assignmentId])).rows;
  }
  const { assignments, ...otherRecords } = records;
  return { assignment: assignments[0], ...otherRecords };
}
