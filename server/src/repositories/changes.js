import { queryPrepared } from '../database/queryPrepared.js';
import {
  ASSIGNMENT_JSON_SQL,
  FLOOR_PLAN_JSON_SQL,
  OBSERVATION_JSON_SQL,
  PHOTO_JSON_SQL,
  TEMPLATE_JSON_SQL,
  TOMBSTONE_JSON_SQL,
} from './recordJson.js';

// Bounds a page of large drawings. The JSON is up to several times the stored, compressed size.
const MAX_STORED_BYTES_PER_PAGE = 6_000_000;
const MAX_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

// The assignments of user $1. One that was granted after $2 needs all its children, however old.
const CURRENT_ACCESS_SQL = `
  SELECT assignment_id, changed_at,
    CASE WHEN changed_at > $2 THEN '-infinity' ELSE $2::timestamptz END AS since
  FROM assignment_access WHERE user_id = $1 AND revoked_reason IS NULL`;

/**
 * Reads the clock and the changed templates, assignments and floor plans in one statement, and so
 * in one snapshot. Each collection is an array of JSON texts.
 */
export async function selectParentChanges(database, { user, since }) {
  const { rows } = await queryPrepared(
    database,
    `WITH access AS (${CURRENT_ACCESS_SQL})
     SELECT format_instant(changed_at) AS "pulledAt", database_epoch AS "databaseEpoch",
       ARRAY(
         SELECT ${TEMPLATE_JSON_SQL}::text FROM templates
         WHERE organisation_id = $3 AND changed_at > $2 AND deleted_at IS NULL
         ORDER BY id, version
       ) AS templates,
       ARRAY(
         SELECT ${ASSIGNMENT_JSON_SQL}::text FROM assignments
         WHERE assignee_id = $1 AND changed_at > $2 AND deleted_at IS NULL
         ORDER BY created_at, id
       ) AS assignments,
       ARRAY(
         SELECT ${FLOOR_PLAN_JSON_SQL}::text FROM access JOIN floor_plans USING (assignment_id)
         WHERE floor_plans.changed_at > access.since AND deleted_at IS NULL
         ORDER BY created_at, id
       ) AS "floorPlans",
       ARRAY(
         SELECT json_build_object('type', 'assignment', 'id', assignment_id, 'reason', revoked_reason)::text
         FROM assignment_access WHERE user_id = $1 AND revoked_reason IS NOT NULL AND changed_at > $2
         UNION ALL
         SELECT ${TOMBSTONE_JSON_SQL}::text FROM tombstones
         WHERE organisation_id = $3 AND changed_at > $2
       ) AS deletions
     FROM change_clock`,
    [user.id, since ?? '-infinity', user.organisationId],
  );
  return rows[0];
}

const CHILD_SOURCES = {
  observations: {
    table: 'observations',
    conditionSql: 'deleted_at IS NULL',
    sizeSql: 'coalesce(pg_column_size(drawing), 0) + pg_column_size(template_values)',
    jsonSql: OBSERVATION_JSON_SQL,
  },
  photos: {
    table: 'photos',
    conditionSql: 'deleted_at IS NULL',
    sizeSql: 'coalesce(pg_column_size(drawing), 0)',
    jsonSql: PHOTO_JSON_SQL,
  },
  deletions: {
    table: 'tombstones',
    conditionSql: 'true',
    sizeSql: '0',
    jsonSql: TOMBSTONE_JSON_SQL,
  },
};

// Each assignment is read from the index on (assignment_id, changed_at, id), so the cost depends on
// the user's records and not on the size of the table. Only rows within the page become JSON.
const createChildQuery = ({ table, conditionSql, sizeSql, jsonSql }) => `
  WITH candidates AS (
    SELECT child.* FROM (${CURRENT_ACCESS_SQL}) access, LATERAL (
      SELECT ctid AS row_location, changed_at, id, ${sizeSql} AS size FROM ${table}
      WHERE assignment_id = access.assignment_id AND ${conditionSql}
        AND changed_at > access.since AND (changed_at, id) <= ($4, $5)
      ORDER BY changed_at DESC, id DESC LIMIT $6 + 1
    ) child
    WHERE access.changed_at <= $3
    ORDER BY changed_at DESC, id DESC LIMIT $6 + 1
  )
  SELECT format_instant(changed_at) AS "changedAt", id,
    CASE WHEN row_number() OVER newest <= $6
      AND sum(size) OVER newest - size < ${MAX_STORED_BYTES_PER_PAGE}
    THEN (SELECT ${jsonSql}::text FROM ${table} WHERE ctid = row_location) END AS json
  FROM candidates
  WINDOW newest AS (ORDER BY changed_at DESC, id DESC ROWS UNBOUNDED PRECEDING)
  ORDER BY changed_at DESC, id DESC`;

/**
 * Selects up to `limit` changes of `collection` as JSON texts, newest first, starting at `position`
 * (`{ changedAt, id }`) or at `pulledAt`. `nextPosition` is null when none remain.
 */
export async function selectChildChanges(database, collection, query) {
  const { user, since, pulledAt, position, limit } = query;
  const { changedAt, id } = position ?? { changedAt: pulledAt, id: MAX_UUID };
  const { rows } = await queryPrepared(database, createChildQuery(CHILD_SOURCES[collection]), [
    user.id,
    since ?? '-infinity',
    pulledAt,
    changedAt,
    id,
    limit,
  ]);
  const records = rows.filter(({ json }) => json !== null).map(({ json }) => json);
  const nextRow = rows[records.length];
  return {
    records,
    nextPosition: nextRow ? { changedAt: nextRow.changedAt, id: nextRow.id } : null,
  };
}
