import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { localQueries } from './localQueries.js';
import { sessionSlice } from './session.js';
import { syncSlice } from './sync.js';
import { toastSlice } from './toast.js';

/** Thunks and queries receive `runtime` as their extra argument. */
export function createStore(runtime) {
  const { database, session, sync } = runtime;
  const store = configureStore({
    reducer: combineSlices(localQueries, sessionSlice, syncSlice, toastSlice),
    preloadedState: { session: session.getState(), sync: sync.getState() },
    // The development checks traverse every cached row after each action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: runtime },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(localQueries.middleware),
  });

  database.subscribe((tables) => store.dispatch(localQueries.util.invalidateTags(tables)));
  session.subscribe((state) => store.dispatch(sessionSlice.actions.setSessionState(state)));
  sync.subscribe((state) => store.dispatch(syncSlice.actions.setSyncState(state)));
  return store;
}
