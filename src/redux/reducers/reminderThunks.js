import {planReminders} from '~domain/reminders';
import {createSerialQueue} from '~utils/createSerialQueue';
import {selectBids} from './bidsSlice';
import {snoozeBid} from './bidThunks';
import {setPermission} from './remindersSlice';
import {selectFollowUpDays} from './settingsSlice';
import {flushStorage, loadStoredData} from './storageThunks';

// A call that fails stops no other call, and the next run repeats it.
const updateNotifications = async (notifications, getState) => {
  const scheduled = await notifications.getScheduled().catch(() => []);
  const displayedIds = await notifications.getDisplayedIds().catch(() => []);
  const state = getState();
  const {idsToCancel, remindersToSchedule} = planReminders(
    {bids: selectBids(state), followUpDays: selectFollowUpDays(state), scheduled, displayedIds},
    new Date(),
  );
  await Promise.allSettled(idsToCancel.map(id => notifications.cancel(id)));
  await Promise.allSettled(remindersToSchedule.map(reminder => notifications.schedule(reminder)));
};

const enqueue = createSerialQueue();

/**
 * Makes the phone's notifications match the bids, which must be loaded. Runs are queued, because
 * an earlier run could otherwise schedule what a later one has cancelled.
 */
export const reconcileReminders =
  () =>
  (dispatch, getState, {notifications}) =>
    enqueue(() => updateNotifications(notifications, getState));

/** Needs no mounted component. The phone may end the process as soon as this resolves. */
export const snoozeInBackground = bidId => async dispatch => {
  const isLoaded = await dispatch(loadStoredData());
  if (!isLoaded) {
    return;
  }
  dispatch(snoozeBid(bidId));
  await Promise.allSettled([dispatch(reconcileReminders()), dispatch(flushStorage())]);
};

/** Resolves to the permission, or to null when the phone does not report it. */
export const refreshReminderPermission =
  () =>
  async (dispatch, getState, {notifications}) => {
    const permission = await notifications.getPermission().catch(() => null);
    dispatch(setPermission(permission));
    return permission;
  };

/** Shows the system's dialog unless the user has answered it before. Never rejects. */
export const requestReminderPermission =
  () =>
  async (dispatch, getState, {notifications}) => {
    if ((await dispatch(refreshReminderPermission())) !== 'undetermined') {
      return;
    }
    const permission = await notifications.requestPermission().catch(() => null);
    dispatch(setPermission(permission));
    if (permission === 'granted') {
      await dispatch(reconcileReminders());
    }
  };
