import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {fetchBackups} from '~redux/reducers/backupThunks';
import {selectIsTransferRunning} from '~redux/reducers/backupTransferSlice';

/** Loads the account's backups, and again after each transfer. `backups` is null when unknown. */
const useBackupList = () => {
  const dispatch = useDispatch();
  const isTransferRunning = useSelector(selectIsTransferRunning);
  const [list, setList] = useState({backups: null, error: null});
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    if (isTransferRunning) {
      return;
    }
    let isCurrent = true;
    dispatch(fetchBackups()).then(
      backups => isCurrent && setList({backups, error: null}),
      error => isCurrent && setList({backups: null, error}),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, isTransferRunning, reloadCount]);

  const reloadBackups = () => {
    setList({backups: null, error: null});
    setReloadCount(reloadCount + 1);
  };

  return {...list, reloadBackups};
};

export default useBackupList;
