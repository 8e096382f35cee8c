const USER_COLUMNS = `users.id, email, display_name AS "displayName",
  organisation_id AS "organisationId"`;

/** Returns undefined if the email is taken. */
export async function insertUser(database, { organisationId, email, name, passwordHash }) {
  const { rows } = await database.query(
    `INSERT INTO users (organisation_id, email, display_name, password_hash)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (lower(email)) DO NOTHING
     RETURNING ${USER_COLUMNS}`,
    [organisationId, email, name, passwordHash],
  );
  return rows[0];
}

export async function findUserByEmail(database, email) {
  const { rows } = await database.query(
    `SELECT ${USER_COLUMNS}, disabled_at IS NOT NULL AS "isDisabled"
     FROM users WHERE lower(email) = lower($1)`,
    [email],
  );
  return rows[0];
}

export async function selectUsers(database, { organisationId }) {
  const { rows } = await database.query(
    `SELECT ${USER_COLUMNS}, organisations.name AS "organisationName",
       CASE WHEN erased_at IS NOT NULL THEN 'erased'
            WHEN disabled_at IS NOT NULL THEN 'disabled'
            ELSE 'active' END AS state
     FROM users JOIN organisations ON organisations.id = organisation_id
     WHERE $1::uuid IS NULL OR organisation_id = $1
     ORDER BY organisations.name, lower(email), users.id`,
    [organisationId],
  );
  return rows;
}

export async function selectUsersByIds(database, userIds) {
  const { rows } = await database.query(
    `SELECT ${USER_COLUMNS} FROM users WHERE id = ANY ($1) ORDER BY id`,
    [userIds],
  );
  return rows;
}

export async function updatePasswordHash(database, userId, passwordHash) {
  await database.query('UPDATE users SET password_hash = $2 WHERE id = $1', [userId, passwordHash]);
}

export async function updateUserDisabled(database, userId, isDisabled) {
  await database.query(
    'UPDATE users SET disabled_at = CASE WHEN $2 THEN coalesce(disabled_at, now()) END WHERE id = $1',
    [userId, isDisabled],
  );
}

export async function deleteUserTokens(database, userId) {
  await database.query('DELETE FROM authorization_codes WHERE user_id = $1', [userId]);
  await database.query('DELETE FROM sessions WHERE user_id = $1', [userId]);
}
