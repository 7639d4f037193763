import {useDispatch} from 'react-redux';
import {dismissBackupPrompt, selectIsBackupPromptDue} from '~redux/reducers/backupSlice';
import useFocusedSelector from './useFocusedSelector';
import useNow from './useNow';

const useBackupPrompt = () => {
  const dispatch = useDispatch();
  const now = useNow();

  return {
    isDue: useFocusedSelector(state => selectIsBackupPromptDue(state, now)),
    dismissPrompt: () => dispatch(dismissBackupPrompt()),
  };
};

export default useBackupPrompt;
