import { queryPrepared } from '../database/queryPrepared.js';
import { isAssignmentDeletedSql, selectAccessSql, selectTombstoneSql } from './access.js';
import { PHOTO_JSON_SQL } from './recordJson.js';
import { writeRows } from './writeRows.js';

const COLUMNS_SQL = `media_key, width_px, height_px, taken_at, drawing,
  created_at, updated_at, deleted_at`;

const VALUES_SQL = `"mediaKey", "widthPx", "heightPx", "takenAt", sent.drawing,
  "createdAt", "updatedAt", "deletedAt"`;

const SENT_ROWS_SQL = `jsonb_to_recordset($1) AS sent (
  id uuid, "observationId" uuid, "mediaKey" text, "widthPx" integer, "heightPx" integer,
  "takenAt" timestamptz, drawing jsonb, "createdAt" timestamptz, "updatedAt" timestamptz,
  "deletedAt" timestamptz
)`;

/** Returns, for each record in order, what the database knows that bears on storing it. */
export async function selectPhotoContexts(database, user, records) {
  const columns = ['id', 'observationId', 'mediaKey'];
  const { rows } = await queryPrepared(
    database,
    `SELECT parent.assignment_id AS "assignmentId", parent.author_id AS "observationAuthorId",
       ${selectAccessSql('parent.assignment_id')} AS access,
       parent.is_deleted OR ${isAssignmentDeletedSql('parent.assignment_id')} AS "isParentDeleted",
       (SELECT ${PHOTO_JSON_SQL} FROM photos WHERE id = sent.id) AS existing,
       (SELECT author_id FROM photos WHERE id = sent.id) AS "authorId",
       ${selectTombstoneSql('photo', 'sent.id')} AS tombstone,
       (SELECT true FROM media_uploads WHERE media_key = sent.media_key AND user_id = $1)
         AS "isUploader",
       (SELECT count(*)::int FROM photos
        WHERE observation_id = sent.observation_id AND deleted_at IS NULL) AS "photoCount"
     FROM unnest($2::uuid[], $3::uuid[], $4::text[])
       WITH ORDINALITY AS sent (id, observation_id, media_key, record_index)
     LEFT JOIN LATERAL (
       SELECT assignment_id, author_id, false AS is_deleted FROM observations
       WHERE id = sent.observation_id AND deleted_at IS NULL
       UNION ALL
       SELECT assignment_id, author_id, true FROM tombstones
       WHERE type = 'observation' AND id = sent.observation_id
       LIMIT 1
     ) parent ON true
     ORDER BY record_index`,
    [user.id, ...columns.map((name) => records.map((record) => record[name]))],
  );
  return rows;
}

export function insertPhotos(database, records, authorId) {
  const sql = `INSERT INTO photos (id, observation_id, author_id, ${COLUMNS_SQL})
    SELECT id, "observationId", $2, ${VALUES_SQL} FROM ${SENT_ROWS_SQL}`;
  return writeRows(database, sql, records, authorId);
}

export function updatePhotos(database, records) {
  const sql = `UPDATE photos SET (${COLUMNS_SQL}) = (${VALUES_SQL})
    FROM ${SENT_ROWS_SQL} WHERE photos.id = sent.id`;
  return writeRows(database, sql, records);
}
