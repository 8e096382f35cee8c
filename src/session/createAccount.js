import { saveDataOwner } from '../database/sync/dataOwner.js';
import { markDeletionRequestsDone } from '../database/sync/deletionRequests.js';
import { isRefreshDue, saveCredentials } from './credentials.js';

/** The sync engine's view of the signed-in user. See createSyncEngine. */
export function createAccount({ services, database, sessionState, credentials }) {
  let currentCredentials = credentials;

  /** A refresh extends the token without replacing it. */
  async function refreshToken(api) {
    if (!isRefreshDue(currentCredentials, services.getNowMs())) return;
    const session = await api.refreshSession();
    currentCredentials = await saveCredentials(services, session);
    await saveDataOwner(database, session.user);
    sessionState.updateState({ user: session.user });
  }

  function onPageApplied() {
    sessionState.updateState({ status: 'signedIn', isExpired: false });
  }

  async function onAccessDenied(kind) {
    if (kind === 'erased') {
      // A failed write is repeated on the next 403, and must not hide the erasure.
      await markDeletionRequestsDone(database).catch(() => {});
      sessionState.updateState({ status: 'signedIn', isErased: true });
    } else if (sessionState.getState().status === 'signedIn') {
      sessionState.updateState({ isExpired: true });
    } else {
      sessionState.updateState({ status: 'signedOut', user: null, signInFailure: 'failed' });
    }
  }

  return { token: credentials.token, refreshToken, onPageApplied, onAccessDenied };
}
