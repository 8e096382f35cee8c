import { queryPrepared } from '../database/queryPrepared.js';

const CODE_LIFETIME_SQL = `interval '60 seconds'`;
const SESSION_LIFETIME_SQL = `interval '30 days'`;
const MAX_SESSION_LIFETIME_SQL = `interval '180 days'`;

const USER_JSON_SQL = `json_build_object(
  'id', users.id, 'email', users.email,
  'displayName', users.display_name, 'organisationId', users.organisation_id
)`;

export async function findCredentials(database, email) {
  const { rows } = await database.query(
    `SELECT id AS "userId", password_hash AS "passwordHash" FROM users
     WHERE lower(email) = lower($1) AND disabled_at IS NULL`,
    [email],
  );
  return rows[0];
}

/** Returns false if the password was reset after `passwordHash` was read. */
export async function insertAuthorizationCode(database, code) {
  const { rowCount } = await database.query(
    `INSERT INTO authorization_codes (code_hash, user_id, code_challenge, expires_at)
     SELECT $1, id, $2, now() + ${CODE_LIFETIME_SQL} FROM users
     WHERE id = $3 AND password_hash = $4 FOR SHARE`,
    [code.codeHash, code.codeChallenge, code.userId, code.passwordHash],
  );
  return rowCount === 1;
}

/** Consumes the code even if `codeChallenge` is wrong. Returns `{ expiresAt, user }` on success. */
export async function exchangeAuthorizationCode(database, { codeHash, codeChallenge, tokenHash }) {
  const { rows } = await database.query(
    `WITH code AS (
       DELETE FROM authorization_codes WHERE code_hash = $1 RETURNING *
     ), session AS (
       INSERT INTO sessions (token_hash, user_id, expires_at)
       SELECT $3, user_id, now() + ${SESSION_LIFETIME_SQL}
       FROM code JOIN users ON users.id = code.user_id
       WHERE code_challenge = $2 AND expires_at > now()
         AND disabled_at IS NULL AND erased_at IS NULL
       RETURNING user_id, expires_at
     )
     SELECT expires_at AS "expiresAt", ${USER_JSON_SQL} AS user
     FROM session JOIN users ON users.id = session.user_id`,
    [codeHash, codeChallenge, tokenHash],
  );
  return rows[0];
}

export async function findActiveSession(database, tokenHash) {
  const { rows } = await queryPrepared(
    database,
    `SELECT ${USER_JSON_SQL} AS user, erased_at IS NOT NULL AS "isErased"
     FROM sessions JOIN users ON users.id = sessions.user_id
     WHERE token_hash = $1 AND expires_at > now()
       AND (disabled_at IS NULL OR erased_at IS NOT NULL)`,
    [tokenHash],
  );
  return rows[0];
}

/** Returns the new expiry, or undefined if the session no longer exists. */
export async function extendSession(database, tokenHash) {
  const { rows } = await database.query(
    `UPDATE sessions
     SET expires_at = least(now() + ${SESSION_LIFETIME_SQL}, created_at + ${MAX_SESSION_LIFETIME_SQL})
     WHERE token_hash = $1 RETURNING expires_at AS "expiresAt"`,
    [tokenHash],
  );
  return rows[0]?.expiresAt;
}

export async function deleteSession(database, tokenHash) {
  await database.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
}
