// SQL expressions that give a row in the API's shape. Each expects its table under its own name.

// row_to_json over a subquery is faster than json_build_object and emits no padding.
const toJsonSql = (selectList) => `(SELECT row_to_json(record) FROM (SELECT ${selectList}) record)`;

const listTimestamps = (table) => `
  format_instant(${table}.created_at) AS "createdAt",
  format_instant(${table}.updated_at) AS "updatedAt",
  format_instant(${table}.deleted_at) AS "deletedAt"`;

export const TEMPLATE_JSON_SQL = toJsonSql(`
  templates.id, templates.version, templates.name, templates.fields,
  ${listTimestamps('templates')}`);

export const ASSIGNMENT_JSON_SQL = toJsonSql(`
  assignments.id,
  assignments.organisation_id AS "organisationId",
  assignments.assignee_id AS "assigneeId",
  assignments.site_name AS "siteName",
  assignments.building,
  assignments.address_text AS "addressText",
  assignments.description,
  assignments.due_date AS "dueDate",
  assignments.template_id AS "templateId",
  assignments.status,
  format_instant(assignments.started_at) AS "startedAt",
  format_instant(assignments.completed_at) AS "completedAt",
  format_instant(assignments.status_updated_at) AS "statusUpdatedAt",
  ${listTimestamps('assignments')}`);

export const FLOOR_PLAN_JSON_SQL = toJsonSql(`
  floor_plans.id,
  floor_plans.assignment_id AS "assignmentId",
  floor_plans.level_label AS "levelLabel",
  floor_plans.image_key AS "imageKey",
  floor_plans.width_px AS "widthPx",
  floor_plans.height_px AS "heightPx",
  floor_plans.thumbnail_key AS "thumbnailKey",
  floor_plans.tile_grid AS "tileGrid",
  ${listTimestamps('floor_plans')}`);

export const OBSERVATION_JSON_SQL = toJsonSql(`
  observations.id,
  observations.assignment_id AS "assignmentId",
  observations.number,
  observations.floor_plan_id AS "floorPlanId",
  observations.author_id AS "authorId",
  observations.title,
  observations.severity,
  observations.note,
  observations.pin_x AS "pinX",
  observations.pin_y AS "pinY",
  observations.drawing,
  observations.template_id AS "templateId",
  observations.template_version AS "templateVersion",
  observations.template_values AS "values",
  ${listTimestamps('observations')}`);

export const PHOTO_JSON_SQL = toJsonSql(`
  photos.id,
  photos.observation_id AS "observationId",
  photos.media_key AS "mediaKey",
  photos.width_px AS "widthPx",
  photos.height_px AS "heightPx",
  format_instant(photos.taken_at) AS "takenAt",
  photos.drawing,
  ${listTimestamps('photos')}`);

export const TOMBSTONE_JSON_SQL = toJsonSql(`tombstones.type, tombstones.id, 'deleted' AS reason`);
