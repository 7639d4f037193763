import {useCallback, useEffect} from 'react';
import {AppState} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {selectStorageStatus} from '~redux/reducers/storageSlice';
import {flushStorage, loadStoredData} from '~redux/reducers/storageThunks';

const WRITE_RETRY_INTERVAL_MS = 5000;

/** Loads the stored data, flushes edits before the system can suspend the app, and retries. */
const useStorageLifecycle = () => {
  const dispatch = useDispatch();
  const {hasWriteError} = useSelector(selectStorageStatus);

  // hasWriteError reports a failure.
  const flushEdits = useCallback(() => dispatch(flushStorage()).catch(() => {}), [dispatch]);

  useEffect(() => {
    dispatch(loadStoredData());
  }, [dispatch]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState !== 'active') {
        flushEdits();
      }
    });
    return () => subscription.remove();
  }, [flushEdits]);

  useEffect(() => {
    if (!hasWriteError) {
      return undefined;
    }
    const timer = setInterval(flushEdits, WRITE_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [flushEdits, hasWriteError]);
};

export default useStorageLifecycle;
