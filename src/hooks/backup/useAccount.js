import {useDispatch, useSelector} from 'react-redux';
import {deleteAccount, signOut} from '~redux/reducers/accountThunks';
import {selectAccountEmail, selectSessionStatus} from '~redux/reducers/backupSlice';

const useAccount = () => {
  const dispatch = useDispatch();

  return {
    email: useSelector(selectAccountEmail),
    sessionStatus: useSelector(selectSessionStatus),
    signOut: () => dispatch(signOut()),
    deleteAccount: () => dispatch(deleteAccount()),
  };
};

export default useAccount;
