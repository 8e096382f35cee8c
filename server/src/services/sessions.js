import { ApiError } from '../errors.js';
import {
  deleteSession,
  exchangeAuthorizationCode,
  extendSession,
  findActiveSession,
  findCredentials,
  insertAuthorizationCode,
} from '../repositories/sessions.js';
import { verifyPassword } from '../security/passwords.js';
import { generateSecret, hashSecret } from '../security/secrets.js';

/** Returns a single-use code, or null if the email or the password is wrong. */
export async function issueAuthorizationCode({ pool }, { email, password, codeChallenge }) {
  const credentials = await findCredentials(pool, email);
  if (!(await verifyPassword(credentials?.passwordHash, password))) return null;
  const code = generateSecret();
  const record = { ...credentials, codeHash: hashSecret(code), codeChallenge };
  return (await insertAuthorizationCode(pool, record)) ? code : null;
}

export async function createSession({ pool }, { code, codeVerifier }) {
  const token = generateSecret();
  const session = await exchangeAuthorizationCode(pool, {
    codeHash: hashSecret(code),
    codeChallenge: hashSecret(codeVerifier).toString('base64url'),
    tokenHash: hashSecret(token),
  });
  if (!session) throw new ApiError('invalid_code');
  return { token, ...session };
}

/** Returns `{ user, isErased }`. */
export async function authenticateToken({ pool }, token) {
  const session = token && (await findActiveSession(pool, hashSecret(token)));
  if (!session) throw new ApiError('unauthenticated');
  return session;
}

/** The token is extended, not replaced, so a lost response cannot sign the user out. */
export async function refreshSession({ pool }, { token, user }) {
  const expiresAt = await extendSession(pool, hashSecret(token));
  if (!expiresAt) throw new ApiError('unauthenticated');
  return { token, expiresAt, user };
}

export const revokeSession = ({ pool }, token) => deleteSession(pool, hashSecret(token));
