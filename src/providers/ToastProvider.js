import {useCallback, useEffect, useState} from 'react';
import Toast from '~components/Common/Toast';
import useStorageStatus from '~hooks/storage/useStorageStatus';
import useAnnouncement from '~hooks/ui/useAnnouncement';
import {ToastContext} from './contexts';

const DURATIONS_MS = {success: 2500, error: 5000};

const ToastProvider = ({children}) => {
  const [toast, setToast] = useState(null);

  const {hasWriteError} = useStorageStatus();
  // "Saved" would cover and contradict the notice that changes are not saved yet.
  const isVisible = toast !== null && !(hasWriteError && toast.tone === 'success');
  useAnnouncement(isVisible && toast.message);

  const showToast = useCallback((message, tone = 'success') => setToast({message, tone}), []);

  useEffect(() => {
    if (toast) {
      const timer = setTimeout(() => setToast(null), DURATIONS_MS[toast.tone]);
      return () => clearTimeout(timer);
    }
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {isVisible && <Toast message={toast.message} tone={toast.tone} />}
    </ToastContext>
  );
};

export default ToastProvider;
