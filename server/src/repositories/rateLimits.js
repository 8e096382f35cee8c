// The same lower() as in the lookup of an email, so that all spellings of an account share a count.
const KEY_HASH_SQL = `sha256(convert_to(lower($1), 'UTF8'))`;

export async function incrementHitCount(database, key, windowMs) {
  const { rows } = await database.query(
    `INSERT INTO rate_limits AS stored (key_hash, hit_count, expires_at)
     VALUES (${KEY_HASH_SQL}, 1, now() + $2 * interval '1 millisecond')
     ON CONFLICT (key_hash) DO UPDATE SET
       hit_count = CASE WHEN stored.expires_at > now() THEN stored.hit_count + 1 ELSE 1 END,
       expires_at = CASE WHEN stored.expires_at > now() THEN stored.expires_at
                         ELSE excluded.expires_at END
     RETURNING hit_count AS "totalHits", expires_at AS "resetTime"`,
    [key, windowMs],
  );
  return rows[0];
}

export async function decrementHitCount(database, key) {
  await database.query(
    `UPDATE rate_limits SET hit_count = hit_count - 1
     WHERE key_hash = ${KEY_HASH_SQL} AND hit_count > 0`,
    [key],
  );
}

export async function deleteHitCount(database, key) {
  await database.query(`DELETE FROM rate_limits WHERE key_hash = ${KEY_HASH_SQL}`, [key]);
}
