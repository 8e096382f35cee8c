/**
 * Registers a key. A repeated upload restarts the period after which unused media is purged.
 * Returns false, and registers nothing, if the uploader was erased during the upload.
 */
export async function upsertMedia(database, { mediaKey, organisationId, uploaderId }) {
  const { rowCount } = await database.query(
    `WITH uploader AS (
       SELECT id FROM users WHERE id = $3 AND erased_at IS NULL FOR SHARE
     ), stored AS (
       INSERT INTO media (key, organisation_id)
       SELECT $1, $2 WHERE $3 IS NULL OR EXISTS (SELECT FROM uploader)
       ON CONFLICT (key) DO UPDATE
       SET unreferenced_since = CASE WHEN media.unreferenced_since IS NOT NULL THEN now() END
       RETURNING key
     ), upload AS (
       INSERT INTO media_uploads (media_key, user_id) SELECT key, id FROM stored, uploader
       ON CONFLICT DO NOTHING
     )
     SELECT FROM stored`,
    [mediaKey, organisationId, uploaderId],
  );
  return rowCount === 1;
}

export async function canReadMedia(database, userId, mediaKey) {
  const { rows } = await database.query(
    `SELECT EXISTS (SELECT FROM media_uploads WHERE media_key = $2 AND user_id = $1)
       OR EXISTS (
         SELECT FROM assignment_access
         WHERE user_id = $1 AND revoked_reason IS NULL AND assignment_id IN (
           SELECT assignment_id FROM photos WHERE media_key = $2 AND deleted_at IS NULL
           UNION ALL
           SELECT assignment_id FROM floor_plans WHERE media_keys @> ARRAY[$2] AND deleted_at IS NULL
         )
       ) AS "canRead"`,
    [userId, mediaKey],
  );
  return rows[0].canRead;
}
