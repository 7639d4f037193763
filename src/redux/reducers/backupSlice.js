import {createSelector, createSlice} from '@reduxjs/toolkit';
import {findChanges} from '~domain/backup/changes';
import {isBackupPromptDue} from '~domain/backup/prompt';
import {selectBids} from './bidsSlice';

const initialState = {
  // 'signedOut', 'signedIn', or 'expired' after the server refused the token.
  sessionStatus: 'signedOut',
  // The account that signed in last. It outlives the session.
  email: null,
  // {id, createdAt, email, isRestored, manifest} of the backup that this phone last made or restored.
  lastBackup: null,
  promptDismissedAt: null,
};

const backupSlice = createSlice({
  name: 'backup',
  initialState,
  reducers: {
    startSession: (state, {payload: email}) => {
      state.sessionStatus = 'signedIn';
      state.email = email;
    },
    expireSession: state => {
      // A request that was in flight during a sign-out is refused too.
      if (state.sessionStatus === 'signedIn') {
        state.sessionStatus = 'expired';
      }
    },
    endSession: state => {
      state.sessionStatus = 'signedOut';
    },
    clearAccount: state => ({...initialState, promptDismissedAt: state.promptDismissedAt}),
    setLastBackup: (state, {payload: lastBackup}) => {
      state.lastBackup = lastBackup;
    },
    dismissBackupPrompt: {
      prepare: () => ({payload: new Date().toISOString()}),
      reducer: (state, {payload: dismissedAt}) => {
        state.promptDismissedAt = dismissedAt;
      },
    },
  },
});

export const {
  startSession,
  expireSession,
  endSession,
  clearAccount,
  setLastBackup,
  dismissBackupPrompt,
} = backupSlice.actions;

export const selectSessionStatus = state => state.backup.sessionStatus;

export const selectAccountEmail = state => state.backup.email;

/** A backup in another account does not count, because this account cannot restore it. */
export const selectLastBackup = ({backup}) =>
  backup.lastBackup?.email === backup.email ? backup.lastBackup : null;

export const selectBackupData = createSelector(
  [state => state.profile, state => state.settings, selectBids],
  (profile, settings, bids) => ({profile, settings, bids}),
);

export const selectLocalBidCount = state => state.bids.ids.length;

export const selectBackupChanges = createSelector(
  [selectBackupData, selectLastBackup],
  (data, lastBackup) => findChanges(data, lastBackup?.manifest),
);

/** A phone without bids is not backed up: an empty backup would become the account's newest. */
export const selectNeedsSafetyBackup = state =>
  selectLocalBidCount(state) > 0 && selectBackupChanges(state).hasChanges;

export const selectIsBackupPromptDue = (state, now) =>
  isBackupPromptDue(
    {
      bidCount: selectLocalBidCount(state),
      oldestChangeAt: selectBackupChanges(state).oldestChangeAt,
      promptDismissedAt: state.backup.promptDismissedAt,
    },
    now,
  );

export default backupSlice.reducer;
