import { useCallback, useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { selectSession } from '../store/session.js';
import { selectSync, syncNow } from '../store/sync.js';
import { showToast } from '../store/toast.js';

export const SYNC_FAILURE_MESSAGES = {
  unreachable: 'The server could not be reached.',
  timeout: 'The server took too long to answer.',
  server: 'The server has a problem.',
  serverFull: 'The server has no space left for photos. Tell the office.',
  storage: 'This phone could not store the changes.',
};

function getFailureMessage(state) {
  const { isOnline, failure } = selectSync(state);
  const { isErased, isExpired } = selectSession(state);
  if (!isOnline) return 'You are offline. Sync starts when you reconnect.';
  if (isErased) return 'Your account was deleted. Nothing more can sync.';
  if (isExpired) return 'Sign in again to sync.';
  return SYNC_FAILURE_MESSAGES[failure];
}

/** Returns `[startSync, isRunning]` for a sync that the inspector asks for. A failure is shown. */
export function useSyncNow() {
  const dispatch = useDispatch();
  const store = useStore();
  const [isRunning, setIsRunning] = useState(false);

  const startSync = useCallback(async () => {
    setIsRunning(true);
    await dispatch(syncNow());
    setIsRunning(false);
    const message = getFailureMessage(store.getState());
    if (message) dispatch(showToast(message, 'warning'));
  }, [dispatch, store]);

  return [startSync, isRunning];
}
