import {useEffect} from 'react';
import useStorageLifecycle from '~hooks/storage/useStorageLifecycle';
import useStorageStatus from '~hooks/storage/useStorageStatus';
import useServices from '~hooks/useServices';
import LoadFailureScreen from './LoadFailureScreen';
import LoadingScreen from './LoadingScreen';
import NewerVersionScreen from './NewerVersionScreen';
import StorageNotices from './StorageNotices';

// After this long a static splash looks like a frozen app, so the loading screen replaces it.
const MAX_SPLASH_DURATION_MS = 3000;

/** Renders `children` once the stored data has loaded. */
const StorageGate = ({children}) => {
  const {splash} = useServices();
  const {isLoaded, loadError} = useStorageStatus();
  const isLoading = !isLoaded && loadError === null;
  useStorageLifecycle();

  useEffect(() => {
    if (isLoading) {
      const timer = setTimeout(() => splash.hide(), MAX_SPLASH_DURATION_MS);
      return () => clearTimeout(timer);
    }
    splash.hide();
  }, [isLoading, splash]);

  if (isLoading) {
    return <LoadingScreen />;
  }
  if (isLoaded) {
    return <StorageNotices>{children}</StorageNotices>;
  }
  return loadError === 'newer_format' ? <NewerVersionScreen /> : <LoadFailureScreen />;
};

export default StorageGate;
