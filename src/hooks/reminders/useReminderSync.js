import {useEffect} from 'react';
import {useDispatch} from 'react-redux';
import useForegroundDispatch from '~hooks/useForegroundDispatch';
import {addReminderListeners} from '~redux/reducers/reminderListeners';
import {reconcileReminders} from '~redux/reducers/reminderThunks';

/** Keeps the phone's notifications current. Mount it only once the stored data is loaded. */
const useReminderSync = () => {
  const dispatch = useDispatch();

  useEffect(() => dispatch(addReminderListeners()), [dispatch]);

  useForegroundDispatch(reconcileReminders);
};

export default useReminderSync;
