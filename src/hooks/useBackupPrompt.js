import {useDispatch, useSelector} from 'react-redux';
import {dismissBackupPrompt, selectIsBackupPromptDue} from '~redux/reducers/backupSlice';
import useNow from './useNow';

const useBackupPrompt = () => {
  const dispatch = useDispatch();
  const now = useNow();

  return {
    isDue: useSelector(state => selectIsBackupPromptDue(state, now)),
    dismissPrompt: () => dispatch(dismissBackupPrompt()),
  };
};

export default useBackupPrompt;
