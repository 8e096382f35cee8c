import pLimit from 'p-limit';
import { getDataOwner, requireFullPull, saveDataOwner } from '../database/sync/dataOwner.js';
import { queueDeletionRequest } from '../database/sync/deletionRequests.js';
import { countUnsyncedWork } from '../database/sync/unsyncedWork.js';
import { createStateStore } from '../sync/createStateStore.js';
import { createAccount } from './createAccount.js';
import {
  authorizeUser,
  clearCredentials,
  loadCredentials,
  revokeToken,
  saveCredentials,
} from './credentials.js';
import { clearOwnerlessData, wipeDevice } from './wipeDevice.js';

const SIGNED_OUT_STATE = {
  status: 'signedOut',
  user: null,
  newUser: null,
  isExpired: false,
  isErased: false,
  isAuthorizing: false,
  signInFailure: null,
};

export function createSessionManager({ services, database, syncManager }) {
  const { sync, startEngine, stopEngine } = syncManager;
  const sessionState = createStateStore(SIGNED_OUT_STATE);
  const { getState, updateState } = sessionState;
  // Changes of the signed-in user never overlap.
  const enqueue = pLimit(1);
  // The other user's session during an account conflict. It is stored only after the wipe.
  let conflictingSession = null;
  let isSigningIn = false;

  async function runFirstSync() {
    await sync.syncNow();
    if (getState().status === 'downloading') updateState({ status: 'downloadFailed' });
  }

  async function openSession(credentials) {
    const { user, isEmpty } = await getDataOwner(database);
    await startEngine(createAccount({ services, database, sessionState, credentials }));
    const status = isEmpty && sync.getState().isFirstDownload ? 'downloading' : 'signedIn';
    updateState({ ...SIGNED_OUT_STATE, status, user });
    runFirstSync();
  }

  /** Without its owner's token the data is kept, hidden, until someone signs in. */
  async function restoreSession() {
    const owner = await getDataOwner(database);
    const credentials = await loadCredentials(services);
    if (owner && credentials?.userId === owner.user.id) return openSession(credentials);
    updateState(SIGNED_OUT_STATE);
    if (!owner) await clearOwnerlessData(services);
  }

  /** `session.user` already owns the local data, or it is wiped first. */
  async function adoptSession(session) {
    const owner = await getDataOwner(database);
    if (!owner) await clearOwnerlessData(services);
    else if (owner.user.id !== session.user.id) await wipeDevice({ services, database });
    else if (getState().status !== 'signedIn') await requireFullPull(database);
    await saveDataOwner(database, session.user);
    await openSession(await saveCredentials(services, session));
  }

  async function completeSignIn(session) {
    await stopEngine();
    const owner = await getDataOwner(database);
    if (!owner || owner.user.id === session.user.id) return adoptSession(session);

    // The owner's screens close first, so that no work is added after it is counted.
    updateState({ ...SIGNED_OUT_STATE, status: 'authorizing', isAuthorizing: true });
    const workCounts = await countUnsyncedWork(database);
    if (Object.values(workCounts).every((count) => count === 0)) return adoptSession(session);

    // Without the owner's token, a restart cannot show the owner's work to the new user.
    await clearCredentials(services);
    conflictingSession = session;
    updateState({
      ...SIGNED_OUT_STATE,
      status: 'accountConflict',
      user: owner.user,
      newUser: session.user,
    });
  }

  function reportSignInFailure(signInFailure) {
    if (getState().status === 'signedIn') updateState({ isAuthorizing: false, signInFailure });
    else updateState({ ...SIGNED_OUT_STATE, signInFailure });
  }

  /** If the device's storage fails midway, the state is derived again from what is stored. */
  function changeSession(applyChange) {
    return enqueue(async () => {
      try {
        await applyChange();
      } catch (error) {
        await stopEngine();
        await restoreSession();
        throw error;
      }
    });
  }

  async function signIn() {
    if (isSigningIn) return;
    isSigningIn = true;
    const status = getState().status === 'signedIn' ? 'signedIn' : 'authorizing';
    updateState({ status, isAuthorizing: true, signInFailure: null });
    try {
      const session = await authorizeUser(services);
      if (session) await changeSession(() => completeSignIn(session));
      else reportSignInFailure('cancelled');
    } catch {
      reportSignInFailure('failed');
    } finally {
      isSigningIn = false;
    }
  }

  function takeConflictingSession() {
    const session = conflictingSession;
    conflictingSession = null;
    return session;
  }

  async function cancelAccountSwitch() {
    const session = takeConflictingSession();
    if (!session) return;
    updateState(SIGNED_OUT_STATE);
    await revokeToken(services, session.token);
  }

  async function confirmAccountSwitch() {
    const session = takeConflictingSession();
    if (!session) return;
    await changeSession(() => adoptSession(session)).catch(() => reportSignInFailure('failed'));
  }

  /** The state becomes `signedOut` before the token's revocation is awaited. */
  async function signOut() {
    const credentials = await loadCredentials(services);
    await changeSession(async () => {
      await stopEngine();
      await wipeDevice({ services, database });
      updateState(SIGNED_OUT_STATE);
    });
    if (credentials) await revokeToken(services, credentials.token);
  }

  async function retryFirstDownload() {
    if (getState().status !== 'downloadFailed') return;
    updateState({ status: 'downloading' });
    await runFirstSync();
  }

  /** Resolves once the request is queued on the device. */
  async function requestDataDeletion() {
    await queueDeletionRequest(database, { id: services.createUuid(), nowMs: services.getNowMs() });
    sync.requestSync();
  }

  const session = {
    getState,
    subscribe: sessionState.subscribe,
    signIn,
    retryFirstDownload,
    cancelAccountSwitch,
    confirmAccountSwitch,
    signOut,
    requestDataDeletion,
  };
  return { session, restoreSession };
}
