import { queryPrepared } from '../database/queryPrepared.js';
import { isAssignmentDeletedSql, selectAccessSql, selectTombstoneSql } from './access.js';
import { OBSERVATION_JSON_SQL } from './recordJson.js';
import { writeRows } from './writeRows.js';

const COLUMNS_SQL = `assignment_id, number, floor_plan_id, author_id, title, severity, note,
  pin_x, pin_y, drawing, template_id, template_version, template_values,
  created_at, updated_at, deleted_at`;

const VALUES_SQL = `"assignmentId", sent.number, "floorPlanId", "authorId", sent.title,
  sent.severity, sent.note, "pinX", "pinY", sent.drawing, "templateId", "templateVersion",
  sent."values", "createdAt", "updatedAt", "deletedAt"`;

const SENT_ROWS_SQL = `jsonb_to_recordset($1) AS sent (
  id uuid, "assignmentId" uuid, number integer, "floorPlanId" uuid, "authorId" text, title text,
  severity text, note text, "pinX" float8, "pinY" float8, drawing jsonb, "templateId" uuid,
  "templateVersion" integer, "values" jsonb, "createdAt" timestamptz, "updatedAt" timestamptz,
  "deletedAt" timestamptz, reason text
)`;

/** Returns, for each record in order, what the database knows that bears on storing it. */
export async function selectObservationContexts(database, user, records) {
  const columns = ['id', 'assignmentId', 'number', 'floorPlanId', 'templateId', 'templateVersion'];
  const { rows } = await queryPrepared(
    database,
    `WITH sent AS (
       SELECT * FROM unnest($3::uuid[], $4::uuid[], $5::int[], $6::uuid[], $7::uuid[], $8::int[])
       WITH ORDINALITY AS sent (
         id, assignment_id, number, floor_plan_id, template_id, template_version, record_index
       )
     ), parent AS MATERIALIZED (
       SELECT assignment_id,
         ${selectAccessSql('sent.assignment_id')} AS access,
         ${isAssignmentDeletedSql('sent.assignment_id')} AS is_deleted,
         greatest(
           (SELECT max(number) FROM observations WHERE assignment_id = sent.assignment_id),
           (SELECT max(number) FROM tombstones WHERE assignment_id = sent.assignment_id),
           0
         ) AS highest_number
       FROM sent GROUP BY assignment_id
     )
     SELECT access, is_deleted AS "isAssignmentDeleted", highest_number AS "highestNumber",
       (SELECT ${OBSERVATION_JSON_SQL} FROM observations WHERE id = sent.id) AS existing,
       ${selectTombstoneSql('observation', 'sent.id')} AS tombstone,
       sent.number <= highest_number AND EXISTS (
         SELECT FROM observations WHERE assignment_id = sent.assignment_id AND number = sent.number
         UNION ALL
         SELECT FROM tombstones WHERE assignment_id = sent.assignment_id AND number = sent.number
       ) AS "isNumberTaken",
       (SELECT assignment_id FROM floor_plans WHERE id = sent.floor_plan_id AND deleted_at IS NULL)
         AS "planAssignmentId",
       (SELECT organisation_id = $2 FROM templates
        WHERE id = sent.template_id AND version = sent.template_version) AS "hasTemplate"
     FROM sent JOIN parent USING (assignment_id)
     ORDER BY record_index`,
    [user.id, user.organisationId, ...columns.map((name) => records.map((record) => record[name]))],
  );
  return rows;
}

export function insertObservations(database, records) {
  const sql = `INSERT INTO observations (id, ${COLUMNS_SQL})
    SELECT id, ${VALUES_SQL} FROM ${SENT_ROWS_SQL}`;
  return writeRows(database, sql, records);
}

export function updateObservations(database, records) {
  const sql = `UPDATE observations SET (${COLUMNS_SQL}) = (${VALUES_SQL})
    FROM ${SENT_ROWS_SQL} WHERE observations.id = sent.id`;
  return writeRows(database, sql, records);
}

export function insertObservationTombstones(database, records) {
  const sql = `INSERT INTO tombstones (type, id, assignment_id, author_id, changed_at)
    SELECT 'observation', id, "assignmentId", "authorId", get_change_time() FROM ${SENT_ROWS_SQL}`;
  return writeRows(database, sql, records);
}

/** Keeps pushed versions that were not stored. Each has a `reason`. A retry adds nothing. */
export function insertPushRevisions(database, records, pushedBy) {
  const sql = `INSERT INTO observation_revisions (reason, pushed_by, observation_id, ${COLUMNS_SQL})
    SELECT reason, $2, id, ${VALUES_SQL} FROM ${SENT_ROWS_SQL}
    WHERE NOT EXISTS (
      SELECT FROM observation_revisions
      WHERE observation_id = sent.id AND reason = sent.reason
        AND (${COLUMNS_SQL}) IS NOT DISTINCT FROM (${VALUES_SQL})
    )`;
  return writeRows(database, sql, records, pushedBy);
}
