import {combineReducers} from '@reduxjs/toolkit';
import backup from '~redux/reducers/backupSlice';
import backupTransfer from '~redux/reducers/backupTransferSlice';
import bids from '~redux/reducers/bidsSlice';
import profile from '~redux/reducers/companySlice';
import entitlement from '~redux/reducers/entitlementSlice';
import reminders from '~redux/reducers/remindersSlice';
import settings from '~redux/reducers/settingsSlice';
import storage, {dataReplaced} from '~redux/reducers/storageSlice';
import {createSlices} from './createSlices';

const combinedReducer = combineReducers({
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
  if (dataReplaced.match(action)) {
    return combinedReducer({...state, ...createSlices(action.payload)}, action);
  }
  return combinedReducer(state, action);
};

export default rootReducer;
