import {useDispatch, useSelector} from 'react-redux';
import useToast from '~hooks/ui/useToast';
import useForegroundDispatch from '~hooks/useForegroundDispatch';
import useServices from '~hooks/useServices';
import {selectIsPermissionDenied} from '~redux/reducers/remindersSlice';
import {refreshReminderPermission, requestReminderPermission} from '~redux/reducers/reminderThunks';

/** `requestPermission` shows the system's dialog only the first time, and never rejects. */
const useReminderPermission = () => {
  const dispatch = useDispatch();
  const {notifications} = useServices();
  const showToast = useToast();

  useForegroundDispatch(refreshReminderPermission);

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
