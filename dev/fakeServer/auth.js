import { createHash, randomUUID } from 'node:crypto';
import { ApiError, createJsonResponse } from './responses.js';

const CODE_LIFETIME_MS = 60_000;
const TOKEN_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;

export const createCodeChallenge = (codeVerifier) =>
  createHash('sha256').update(codeVerifier).digest('base64url');

function serializeUser({ id, email, displayName, organisationId }) {
  return { id, email, displayName, organisationId };
}

export function findUserByEmail(store, email) {
  const normalizedEmail = email.trim().toLowerCase();
  return [...store.users.values()].find(
    (user) => !user.isErased && user.email.toLowerCase() === normalizedEmail,
  );
}

export function issueSignInCode(store, user, codeChallenge) {
  const code = randomUUID();
  store.signInCodes.set(code, { user, codeChallenge, expiresAtMs: Date.now() + CODE_LIFETIME_MS });
  return code;
}

export function authenticateRequest(store, { headers }, { allowsErasedAccount }) {
  const session = store.sessions.get(headers.authorization?.replace(/^Bearer /, ''));
  if (!session || session.expiresAtMs <= Date.now()) {
    throw new ApiError(401, 'unauthenticated', 'The bearer token is missing, expired or revoked');
  }
  if (session.user.isErased && !allowsErasedAccount) {
    throw new ApiError(403, 'account_erased', 'The account has been erased');
  }
  return session;
}

export function refreshSession({ session }) {
  session.expiresAtMs = Date.now() + TOKEN_LIFETIME_MS;
  return createJsonResponse({
    token: session.token,
    expiresAt: new Date(session.expiresAtMs).toISOString(),
    user: serializeUser(session.user),
  });
}

export function createSession({ store, body: { code, codeVerifier } }) {
  const grant = store.signInCodes.get(code);
  store.signInCodes.delete(code);
  const isValid =
    grant?.expiresAtMs > Date.now() && grant.codeChallenge === createCodeChallenge(codeVerifier);
  if (!isValid) throw new ApiError(400, 'invalid_code', 'code is unknown, used or expired');

  const session = { token: randomUUID(), user: grant.user };
  store.sessions.set(session.token, session);
  return refreshSession({ session });
}

export function revokeSession({ store, session }) {
  store.sessions.delete(session.token);
  return { status: 204, headers: {}, body: '' };
}

export function getCurrentUser({ user }) {
  return createJsonResponse(serializeUser(user));
}
