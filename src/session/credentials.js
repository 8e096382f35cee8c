import { createApiClient } from '../api/createApiClient.js';

const STORAGE_KEY = 'session';
const REFRESH_INTERVAL_MS = 24 * 60 * 60 * 1000;

/** Resolves to `{ token, userId, refreshedAtMs }`, or to null if the keychain is empty or unreadable. */
export async function loadCredentials({ secureStore }) {
  try {
    return JSON.parse(await secureStore.getItem(STORAGE_KEY));
  } catch {
    return null;
  }
}

export async function saveCredentials({ secureStore, getNowMs }, { token, user }) {
  const credentials = { token, userId: user.id, refreshedAtMs: getNowMs() };
  await secureStore.setItem(STORAGE_KEY, JSON.stringify(credentials));
  return credentials;
}

/** A token that cannot be removed is harmless: it is used only with its user's database. */
export function clearCredentials({ secureStore }) {
  return secureStore.removeItem(STORAGE_KEY).catch(() => {});
}

/** A daily refresh gives a device that goes offline nearly the token's whole lifetime. */
export function isRefreshDue({ refreshedAtMs }, nowMs) {
  return Math.abs(nowMs - refreshedAtMs) >= REFRESH_INTERVAL_MS;
}

/** A token that cannot be revoked now expires on the server by itself. */
export async function revokeToken(services, token) {
  if (!(await services.network.isOnline())) return;
  await createApiClient({ services, token })
    .deleteSession()
    .catch(() => {});
}

/** Opens the hosted sign-in page. Resolves to the server's session, or to null if cancelled. */
export async function authorizeUser(services) {
  const authorization = await services.signInBrowser.authorize(`${services.apiUrl}/auth/sign-in`);
  return authorization && createApiClient({ services }).createSession(authorization);
}
