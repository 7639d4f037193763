import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectIsPermissionDenied} from '~redux/reducers/remindersSlice';
import {refreshReminderPermission, requestReminderPermission} from '~redux/reducers/reminderThunks';
import {subscribeToForeground} from '~utils/subscribeToForeground';
import useServices from './useServices';
import useToast from './useToast';

/** `requestPermission` shows the system's dialog only the first time, and never rejects. */
const useReminderPermission = () => {
  const dispatch = useDispatch();
  const {notifications} = useServices();
  const showToast = useToast();

  useEffect(() => {
    dispatch(refreshReminderPermission());
    return subscribeToForeground(() => dispatch(refreshReminderPermission()));
  }, [dispatch]);

  return {
    isDenied: useSelector(selectIsPermissionDenied),
    requestPermission: () => dispatch(requestReminderPermission()),
    openSettings: () =>
      notifications
        .openSettings()
        .catch(() => showToast("Couldn't open this phone's settings.", 'error')),
  };
};

export default useReminderPermission;
