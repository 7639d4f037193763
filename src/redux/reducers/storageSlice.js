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
    finishLoad: (state, {payload: {unreadableBidCount}}) => {
      state.isLoaded = true;
      state.loadError = null;
      state.unreadableBidCount = unreadableBidCount;
    },
    failLoad: (state, {payload: loadError}) => {
      state.loadError = loadError;
    },
    finishWrite: state => {
      state.hasWriteError = false;
    },
    failWrite: state => {
      state.hasWriteError = true;
    },
    dismissUnreadableBids: state => {
      state.unreadableBidCount = 0;
    },
    // The root reducer applies the payload: {profile, settings, bids: Bid[], backup?}.
    replaceData: state => {
      state.unreadableBidCount = 0;
    },
  },
});

export const {replaceData, failLoad, finishLoad, dismissUnreadableBids, failWrite, finishWrite} =
  storageSlice.actions;

export const selectStorageStatus = state => state.storage;

export default storageSlice.reducer;
