import { createSlice } from '@reduxjs/toolkit';

/** Mirrors the state of the session manager in src/session. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: {},
  reducers: { setSessionState: (state, { payload }) => payload },
});

export const selectSession = sessionSlice.selectSlice;

const createSessionThunk =
  (methodName) =>
  () =>
  (dispatch, getState, { session }) =>
    session[methodName]();

export const signIn = createSessionThunk('signIn');
export const retryFirstDownload = createSessionThunk('retryFirstDownload');
export const cancelAccountSwitch = createSessionThunk('cancelAccountSwitch');
export const confirmAccountSwitch = createSessionThunk('confirmAccountSwitch');
export const signOut = createSessionThunk('signOut');
export const requestDataDeletion = createSessionThunk('requestDataDeletion');
