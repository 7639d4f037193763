import {combineReducers} from '@reduxjs/toolkit';
import backup from '~redux/reducers/backupSlice';
import backupTransfer from '~redux/reducers/backupTransferSlice';
import bids from '~redux/reducers/bidsSlice';
import profile from '~redux/reducers/companyProfileSlice';
import entitlement from '~redux/reducers/entitlementSlice';
import reminders from '~redux/reducers/remindersSlice';
import settings from '~redux/reducers/settingsSlice';
import storage, {replaceData} from '~redux/reducers/storageSlice';
import {createSlices} from './createSlices';

const slicesReducer = combineReducers({
  profile,
  settings,
  bids,
  entitlement,
  backup,
  backupTransfer,
  reminders,
  storage,
});

const rootReducer = (state, action) => {
  if (replaceData.match(action)) {
    return slicesReducer({...state, ...createSlices(action.payload)}, action);
  }
  return slicesReducer(state, action);
};

export default rootReducer;
