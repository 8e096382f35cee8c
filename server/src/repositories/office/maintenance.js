/** Returns the number of expired sessions and sign-in codes. */
export async function deleteExpiredTokens(database) {
  await database.query('DELETE FROM rate_limits WHERE expires_at < now()');
  const codes = await database.query('DELETE FROM authorization_codes WHERE expires_at < now()');
  const sessions = await database.query('DELETE FROM sessions WHERE expires_at < now()');
  return codes.rowCount + sessions.rowCount;
}

/** Deletes up to `limit` rows that nothing has referred to since `cutoff`, and returns the keys. */
export async function deleteUnreferencedMedia(database, { cutoff, limit }) {
  // The outer condition is evaluated again if a concurrent upload has just updated the row.
  const { rows } = await database.query(
    `DELETE FROM media
     WHERE unreferenced_since <= $1 AND key IN (
       SELECT key FROM media
       WHERE unreferenced_since <= $1 AND NOT is_media_referenced(key)
       LIMIT $2
     )
     RETURNING key`,
    [cutoff, limit],
  );
  return rows.map(({ key }) => key);
}

export async function updateDatabaseEpoch(database) {
  const { rows } = await database.query(
    'UPDATE change_clock SET database_epoch = gen_random_uuid() RETURNING database_epoch',
  );
  return rows[0].database_epoch;
}
