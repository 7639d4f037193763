import {createSlice} from '@reduxjs/toolkit';

const storageSlice = createSlice({
  name: 'storage',
  initialState: {
    isLoaded: false,
    loadError: null, // or 'newer_format' or 'unreadable'
    hasWriteError: false,
    unreadableBidCount: 0,
  },
  reducers: {
    loadSucceeded: (state, {payload: {unreadableBidCount}}) => {
      state.isLoaded = true;
      state.loadError = null;
      state.unreadableBidCount = unreadableBidCount;
    },
    loadFailed: (state, {payload: loadError}) => {
      state.loadError = loadError;
    },
    writeSucceeded: state => {
      state.hasWriteError = false;
    },
    writeFailed: state => {
      state.hasWriteError = true;
    },
    unreadableBidsDismissed: state => {
      state.unreadableBidCount = 0;
    },
    // The root reducer applies the payload: {profile, settings, bids: Bid[], backup?}.
    dataReplaced: state => {
      state.unreadableBidCount = 0;
    },
  },
});

export const {
  dataReplaced,
  loadFailed,
  loadSucceeded,
  unreadableBidsDismissed,
  writeFailed,
  writeSucceeded,
} = storageSlice.actions;

export const selectStorageStatus = state => state.storage;

export default storageSlice.reducer;
