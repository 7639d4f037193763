import {useDispatch} from 'react-redux';
import useNow from '~hooks/ui/useNow';
import useFocusedSelector from '~hooks/useFocusedSelector';
import {dismissBackupPrompt, selectIsBackupPromptDue} from '~redux/reducers/backupSlice';

const useBackupPrompt = () => {
  const dispatch = useDispatch();
  const now = useNow();

  return {
    isDue: useFocusedSelector(state => selectIsBackupPromptDue(state, now)),
    dismissPrompt: () => dispatch(dismissBackupPrompt()),
  };
};

export default useBackupPrompt;
