import {createSlice} from '@reduxjs/toolkit';
import {startSession} from './backupSlice';

// The backup or restore that is running or has failed. It outlives the screen and is not stored.
const initialState = {
  kind: null, // or 'backup' or 'restore'
  // {id, createdAt, bidCount} of the backup that a restore reads.
  source: null,
  // 'download', 'upload' or 'save' while the transfer runs.
  step: null,
  uploadedFraction: 0,
  error: null, // or {code, retryAfterSeconds}
};

const backupTransferSlice = createSlice({
  name: 'backupTransfer',
  initialState,
  reducers: {
    startTransfer: (state, {payload}) => ({...initialState, ...payload}),
    updateTransfer: (state, {payload}) => ({...state, ...payload}),
    failTransfer: (state, {payload: error}) => ({...state, step: null, error}),
    clearTransfer: () => initialState,
  },
  extraReducers: builder => builder.addCase(startSession, () => initialState),
});

export const {startTransfer, updateTransfer, failTransfer, clearTransfer} =
  backupTransferSlice.actions;

export const selectTransfer = state => state.backupTransfer;

export const selectIsTransferRunning = state => state.backupTransfer.step !== null;

export default backupTransferSlice.reducer;
