const COLUMNS_SQL = `id, user_id AS "userId", requested_at AS "requestedAt", status,
  created_at AS "createdAt", updated_at AS "updatedAt"`;

/** Does nothing if `id` exists. A requestedAt in the future, from a wrong clock, becomes now. */
export async function insertDeletionRequest(database, { id, userId, requestedAt }) {
  await database.query(
    `INSERT INTO deletion_requests (id, user_id, requested_at)
     VALUES ($1, $2, least($3::timestamptz, now())) ON CONFLICT (id) DO NOTHING`,
    [id, userId, requestedAt],
  );
}

export async function findDeletionRequest(database, { id, userId }) {
  const { rows } = await database.query(
    `SELECT ${COLUMNS_SQL} FROM deletion_requests WHERE id = $1 AND user_id = $2`,
    [id, userId],
  );
  return rows[0];
}

export async function findLatestDeletionRequest(database, userId) {
  const { rows } = await database.query(
    `SELECT ${COLUMNS_SQL} FROM deletion_requests WHERE user_id = $1
     ORDER BY status = 'done' DESC, created_at DESC LIMIT 1`,
    [userId],
  );
  return rows[0];
}
