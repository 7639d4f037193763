import {addListener, isAnyOf} from '@reduxjs/toolkit';
import {buildReminder, isSameReminder} from '~domain/reminders';
import {replaceBid, deleteBid, selectBid, selectBids} from './bidsSlice';
import {reconcileReminders, requestReminderPermission} from './reminderThunks';
import {selectFollowUpDays, updateSettings} from './settingsSlice';
import {replaceData} from './storageSlice';

// Compares only the bid that changed, so that most edits cost nothing over the other bids.
const handleBidChange = (action, {dispatch, getState, getOriginalState}) => {
  const bidId = deleteBid.match(action) ? action.payload : action.payload.id;
  const previousBid = selectBid(getOriginalState(), bidId);
  const bid = selectBid(getState(), bidId);
  const followUpDays = selectFollowUpDays(getState());
  if (isSameReminder(buildReminder(previousBid, followUpDays), buildReminder(bid, followUpDays))) {
    return;
  }
  dispatch(reconcileReminders());

  // A send asks for itself, so that the system's dialog does not collide with the composer.
  const isManuallyActivated = previousBid?.status === 'draft' && bid.stateBeforeSend === null;
  if (isManuallyActivated) {
    dispatch(requestReminderPermission());
  }
};

const handleSettingsChange = (action, {dispatch, getState, getOriginalState}) => {
  if (selectFollowUpDays(getState()) !== selectFollowUpDays(getOriginalState())) {
    dispatch(reconcileReminders());
  }
};

const handleRestore = (action, {dispatch, getState}) => {
  dispatch(reconcileReminders());
  // A new phone has sent nothing yet, so it would show none of the restored bids' reminders.
  if (selectBids(getState()).some(bid => bid.status === 'active')) {
    dispatch(requestReminderPermission());
  }
};

const LISTENERS = [
  {matcher: isAnyOf(replaceBid, deleteBid), effect: handleBidChange},
  {actionCreator: updateSettings, effect: handleSettingsChange},
  {actionCreator: replaceData, effect: handleRestore},
];

/** Reconciles after each action that affects a reminder. Returns a function to unsubscribe. */
export const addReminderListeners = () => dispatch => {
  const unsubscribers = LISTENERS.map(listener => dispatch(addListener(listener)));
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
};
