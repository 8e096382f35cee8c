import { createSlice, nanoid } from '@reduxjs/toolkit';

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null,
  reducers: {
    showToast: {
      prepare: (message, tone = 'success') => ({ payload: { id: nanoid(), message, tone } }),
      reducer: (state, { payload }) => payload,
    },
    hideToast: () => null,
  },
});

export const { showToast, hideToast } = toastSlice.actions;
export const selectToast = toastSlice.selectSlice;
