import {useDispatch, useSelector} from 'react-redux';
import {selectStorageStatus, unreadableBidsDismissed} from '~redux/reducers/storageSlice';
import {loadStoredData, startWithEmptyData} from '~redux/reducers/storageThunks';

const useStorageStatus = () => {
  const dispatch = useDispatch();

  return {
    ...useSelector(selectStorageStatus),
    retryLoad: () => dispatch(loadStoredData()),
    startEmpty: () => dispatch(startWithEmptyData()),
    dismissUnreadableBids: () => dispatch(unreadableBidsDismissed()),
  };
};

export default useStorageStatus;
