import {useDispatch, useSelector} from 'react-redux';
import {
  selectBackupChanges,
  selectLastBackup,
  selectLocalBidCount,
  selectNeedsSafetyBackup,
} from '~redux/reducers/backupSlice';
import {createBackup, restoreBackup} from '~redux/reducers/backupThunks';
import {
  clearTransfer,
  selectIsTransferRunning,
  selectTransfer,
} from '~redux/reducers/backupTransferSlice';

const useBackups = () => {
  const dispatch = useDispatch();

  return {
    lastBackup: useSelector(selectLastBackup),
    changes: useSelector(selectBackupChanges),
    localBidCount: useSelector(selectLocalBidCount),
    needsSafetyBackup: useSelector(selectNeedsSafetyBackup),
    transfer: useSelector(selectTransfer),
    isTransferRunning: useSelector(selectIsTransferRunning),
    createBackup: () => dispatch(createBackup()),
    restoreBackup: backup => dispatch(restoreBackup(backup)),
    dismissTransferError: () => dispatch(clearTransfer()),
  };
};

export default useBackups;
