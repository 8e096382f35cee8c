async function runStatements(database, userId, statements) {
  for (const statement of statements) await database.query(statement, [userId]);
}

/** Lists the media that the user uploaded or that shows their observations. */
export async function selectUserMediaKeys(database, userId) {
  const { rows } = await database.query(
    `SELECT media_key FROM media_uploads WHERE user_id = $1
     UNION
     SELECT media_key FROM photos
     WHERE author_id = $1 OR observation_id IN (SELECT id FROM observations WHERE author_id = $1)`,
    [userId],
  );
  return rows.map((row) => row.media_key);
}

export function deleteUserRecords(database, userId) {
  return runStatements(database, userId, [
    'DELETE FROM photos WHERE author_id = $1',
    'DELETE FROM observations WHERE author_id = $1',
    // Last, because deleting an observation adds a revision.
    'DELETE FROM observation_revisions WHERE $1 IN (author_id, pushed_by)',
  ]);
}

/** Sets unreferenced_since of those mediaKeys that nothing refers to. */
export async function backdateUnreferencedMedia(database, mediaKeys, unreferencedSince) {
  await database.query(
    'UPDATE media SET unreferenced_since = $2 WHERE key = ANY ($1) AND NOT is_media_referenced(key)',
    [mediaKeys, unreferencedSince],
  );
}

export function clearUserAuthorship(database, userId) {
  // Left unchanged, updated_at would advance to now and supersede a colleague's unsynced edit.
  const clearAuthor = "SET author_id = NULL, updated_at = updated_at + interval '1 millisecond'";
  return runStatements(database, userId, [
    `UPDATE observations ${clearAuthor} WHERE author_id = $1`,
    `UPDATE photos ${clearAuthor} WHERE author_id = $1`,
    `UPDATE observation_revisions
     SET author_id = nullif(author_id, $1), pushed_by = nullif(pushed_by, $1)
     WHERE $1 IN (author_id, pushed_by)`,
    'UPDATE tombstones SET author_id = NULL WHERE author_id = $1',
    'DELETE FROM media_uploads WHERE user_id = $1',
  ]);
}

/** Sessions remain, so that the app can read the request's status; the API allows nothing else. */
export function eraseUserIdentity(database, userId) {
  return runStatements(database, userId, [
    `UPDATE users
     SET email = NULL, display_name = NULL, password_hash = NULL,
       erased_at = coalesce(erased_at, now())
     WHERE id = $1`,
    'DELETE FROM authorization_codes WHERE user_id = $1',
  ]);
}
