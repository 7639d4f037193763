import {useEffect} from 'react';
import {useDispatch} from 'react-redux';
import {addReminderListeners} from '~redux/reducers/reminderListeners';
import {reconcileReminders} from '~redux/reducers/reminderThunks';
import {subscribeToForeground} from '~utils/subscribeToForeground';

/** Keeps the phone's notifications current. Mount it only once the stored data is loaded. */
const useReminderSync = () => {
  const dispatch = useDispatch();

  useEffect(() => dispatch(addReminderListeners()), [dispatch]);

  useEffect(() => {
    dispatch(reconcileReminders());
    return subscribeToForeground(() => dispatch(reconcileReminders()));
  }, [dispatch]);
};

export default useReminderSync;
