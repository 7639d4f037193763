import {useCallback, useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import Toast from '~components/Common/Toast';
import {ToastContext} from './contexts';

const DURATIONS_MS = {success: 2500, error: 5000};

const ToastProvider = ({children}) => {
  const [toast, setToast] = useState(null);

  const showToast = useCallback((message, tone = 'success') => {
    AccessibilityInfo.announceForAccessibility(message);
    setToast({message, tone});
  }, []);

  useEffect(() => {
    if (toast) {
      const timer = setTimeout(() => setToast(null), DURATIONS_MS[toast.tone]);
      return () => clearTimeout(timer);
    }
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast message={toast.message} tone={toast.tone} />}
    </ToastContext>
  );
};

export default ToastProvider;
