import {useSelector} from 'react-redux';
import {formatAge} from '~domain/dates';
import useNow from '~hooks/ui/useNow';
import {selectLastBackup} from '~redux/reducers/backupSlice';
import {selectTransfer} from '~redux/reducers/backupTransferSlice';

/** Returns the subtitle of the Backup & Restore row in Settings. */
const useBackupSummary = () => {
  const now = useNow();
  const lastBackup = useSelector(selectLastBackup);
  const transfer = useSelector(selectTransfer);

  if (transfer.kind === 'backup') {
    return transfer.error ? "Last backup didn't finish" : 'Backing up…';
  }
  return lastBackup ? `Backed up ${formatAge(lastBackup.createdAt, now)}` : 'Not backed up yet';
};

export default useBackupSummary;
