import { createSlice } from '@reduxjs/toolkit';

/** Mirrors the state of the sync engine in src/sync. */
export const syncSlice = createSlice({
  name: 'sync',
  initialState: {},
  reducers: { setSyncState: (state, { payload }) => payload },
});

export const selectSync = syncSlice.selectSlice;
export const selectIsOnline = (state) => selectSync(state).isOnline;

const createSyncThunk =
  (methodName) =>
  (argument) =>
  (dispatch, getState, { sync }) =>
    sync[methodName](argument);

export const syncNow = createSyncThunk('syncNow');
export const downloadFloorPlan = createSyncThunk('downloadFloorPlan');
export const downloadPhoto = createSyncThunk('downloadPhoto');

function waitUntilSyncIdle(sync) {
  return new Promise((resolve) => {
    const unsubscribe = sync.subscribe(resolveIfIdle);
    resolveIfIdle(sync.getState());

    function resolveIfIdle({ isSyncing }) {
      if (isSyncing) return;
      unsubscribe();
      resolve();
    }
  });
}

export function syncAndFreeStorage() {
  return async (dispatch, getState, { sync }) => {
    await sync.syncNow();
    // syncNow resolves before the uploads end, and only an uploaded photo can be removed.
    await waitUntilSyncIdle(sync);
    await sync.freeStorage();
  };
}
