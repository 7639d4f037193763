import {useDispatch, useSelector} from 'react-redux';
import {selectStorageStatus, dismissUnreadableBids} from '~redux/reducers/storageSlice';
import {loadStoredData, startWithEmptyData} from '~redux/reducers/storageThunks';

const useStorageStatus = () => {
  const dispatch = useDispatch();

  return {
    ...useSelector(selectStorageStatus),
    retryLoad: () => dispatch(loadStoredData()),
    startEmpty: () => dispatch(startWithEmptyData()),
    dismissUnreadableBids: () => dispatch(dismissUnreadableBids()),
  };
};

export default useStorageStatus;
