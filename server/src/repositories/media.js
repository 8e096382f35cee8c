/** Registers a key. A repeated upload restarts the period after which unused media is purged. */
export async function upsertMedia(database, { mediaKey, organisationId, uploaderId }) {
  await database.query(
    `WITH stored AS (
       INSERT INTO media (key, organisation_id) VALUES ($1, $2)
       ON CONFLICT (key) DO UPDATE
       SET unreferenced_since = CASE WHEN media.unreferenced_since IS NOT NULL THEN now() END
       RETURNING key
     )
     INSERT INTO media_uploads (media_key, user_id)
     SELECT key, $3 FROM stored WHERE $3::text IS NOT NULL
     ON CONFLICT DO NOTHING`,
    [mediaKey, organisationId, uploaderId],
  );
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
