import {createSlices} from '~redux/store/createSlices';
import {replaceData, failLoad, finishLoad, selectStorageStatus} from './storageSlice';

/** Loads once, or again after a failure. Resolves to whether the data is loaded. */
export const loadStoredData =
  () =>
  async (dispatch, getState, {persistence}) => {
    if (selectStorageStatus(getState()).isLoaded) {
      return true;
    }
    try {
      dispatch(finishLoad(await persistence.load()));
      return true;
    } catch (error) {
      dispatch(failLoad(error.code === 'newer_format' ? 'newer_format' : 'unreadable'));
      return false;
    }
  };

/** Continues without the data that failed to load, and leaves its rows in storage permanently. */
export const startWithEmptyData =
  () =>
  async (dispatch, getState, {persistence}) => {
    dispatch(finishLoad(await persistence.startEmpty()));
  };

/** Resolves once every edit so far is in storage, and rejects if the write fails. */
export const flushStorage =
  () =>
  (dispatch, getState, {persistence}) =>
    persistence.flush();

/**
 * Replaces {profile, settings, bids: Bid[]}, and the `backup` slice if given, in storage and then
 * in the state. All or nothing: when it rejects, both still hold the previous data.
 */
export const replaceStoredData =
  data =>
  (dispatch, getState, {persistence}) =>
    persistence.replace(createSlices(data), () => dispatch(replaceData(data)));
