import {buildManifest} from '~domain/backup/changes';
import {
  buildPayload,
  MAX_BACKUP_COUNT,
  mergeBidCounter,
  parsePayload,
} from '~domain/backup/payload';
import {createServiceError} from '~services/createServiceError';
import {callApi} from './accountThunks';
import {
  selectAccountEmail,
  selectBackupData,
  selectLastBackup,
  selectNeedsSafetyBackup,
  setLastBackup,
} from './backupSlice';
import {
  clearTransfer,
  failTransfer,
  selectIsTransferRunning,
  startTransfer,
  updateTransfer,
} from './backupTransferSlice';
import {selectSettings} from './settingsSlice';
import {replaceStoredData} from './storageThunks';

// The part of the progress bar that the logo's upload fills.
const LOGO_PROGRESS_SHARE = 0.3;

/** Resolves to the account's backups, newest first. */
export const fetchBackups = () => async (dispatch, getState) => {
  const lastBackup = selectLastBackup(getState());
  const backups = await dispatch(callApi(api => api.listBackups()));

  // Another phone can prune this phone's last backup, or delete the whole account.
  const isLastBackupDeleted = lastBackup && !backups.some(({id}) => id === lastBackup.id);
  if (isLastBackupDeleted && selectLastBackup(getState()) === lastBackup) {
    dispatch(setLastBackup(null));
  }
  return backups;
};

const uploadData =
  data =>
  (dispatch, getState, {appInfo}) => {
    const {logoLocalUri} = data.profile;
    const logoShare = logoLocalUri ? LOGO_PROGRESS_SHARE : 0;
    const createProgressListener = (start, end) => fraction =>
      dispatch(updateTransfer({uploadedFraction: start + (end - start) * fraction}));

    dispatch(updateTransfer({step: 'upload', uploadedFraction: 0}));
    return dispatch(
      callApi(async api => {
        // Uploaded each time, because this account may never have had it, or no longer.
        const logo =
          logoLocalUri &&
          (await api.uploadLogo(logoLocalUri, createProgressListener(0, logoShare)));
        const payload = buildPayload(data, logo ? logo.logoRemoteUrl : null);
        return api.createBackup(
          {appVersion: appInfo.version, ...payload},
          createProgressListener(logoShare, 1),
        );
      }),
    );
  };

const attachLogo = async (api, profile) => {
  if (!profile.logoRemoteUrl) {
    return profile;
  }
  try {
    return {...profile, logoLocalUri: await api.getLogo(profile.logoRemoteUrl)};
  } catch (error) {
    if (error.code !== 'not_found') {
      throw error;
    }
    return {...profile, logoRemoteUrl: null};
  }
};

const downloadData = backupId =>
  callApi(async api => {
    const data = parsePayload(await api.getBackup(backupId));
    return {...data, profile: await attachLogo(api, data.profile)};
  });

const buildLastBackup = ({id, createdAt}, data, state) => ({
  id,
  createdAt,
  email: selectAccountEmail(state),
  isRestored: false,
  manifest: buildManifest(data),
});

const backUpLocalData = () => async (dispatch, getState) => {
  const data = selectBackupData(getState());
  const backup = await dispatch(uploadData(data));
  dispatch(setLastBackup(buildLastBackup(backup, data, getState())));
};

/**
 * Resolves to a backup of `data` that the safety backup will not prune: `source`, or a new copy of
 * it. Otherwise a restore that failed after the safety backup would have destroyed its own source.
 */
const protectSource = (source, data, backups) => async (dispatch, getState) => {
  const isNextToBePruned = backups[MAX_BACKUP_COUNT - 1]?.id === source.id;
  if (!isNextToBePruned || !selectNeedsSafetyBackup(getState())) {
    return source;
  }
  const copy = {...source, ...(await dispatch(uploadData(data)))};
  dispatch(updateTransfer({source: copy}));
  return copy;
};

const replaceLocalData = (source, data) => async (dispatch, getState) => {
  const state = getState();
  const settings = mergeBidCounter(data.settings, selectSettings(state));
  const lastBackup = {...buildLastBackup(source, data, state), isRestored: true};

  dispatch(updateTransfer({step: 'save'}));
  try {
    await dispatch(replaceStoredData({...data, settings, backup: {...state.backup, lastBackup}}));
  } catch (error) {
    throw createServiceError('storage_failed', error.message);
  }
};

const restoreFromSource = source => async (dispatch, getState) => {
  const data = await dispatch(downloadData(source.id));
  // The list also shows whether this phone's last backup still exists.
  const backups = await dispatch(fetchBackups());
  const keptSource = await dispatch(protectSource(source, data, backups));
  // Repeats when a bid is edited during the upload, as a notification's Snooze can do.
  while (selectNeedsSafetyBackup(getState())) {
    await dispatch(backUpLocalData());
  }
  await dispatch(replaceLocalData(keptSource, data));
};

const runTransfer = (transfer, thunk) => async (dispatch, getState) => {
  if (selectIsTransferRunning(getState())) {
    return false;
  }
  dispatch(startTransfer(transfer));
  try {
    await dispatch(thunk);
    dispatch(clearTransfer());
    return true;
  } catch ({code, retryAfterSeconds}) {
    dispatch(failTransfer({code, retryAfterSeconds}));
    return false;
  }
};

/** Resolves to whether the backup succeeded. A failure is in `selectTransfer(state).error`. */
export const createBackup = () => runTransfer({kind: 'backup', step: 'upload'}, backUpLocalData());

/** Resolves like `createBackup`. After a failure the phone's data is unchanged. */
export const restoreBackup = source =>
  runTransfer({kind: 'restore', step: 'download', source}, restoreFromSource(source));
