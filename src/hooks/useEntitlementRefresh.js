import {useEffect} from 'react';
import {useDispatch} from 'react-redux';
import {refreshEntitlement} from '~redux/reducers/entitlementSlice';
import {subscribeToForeground} from '~utils/subscribeToForeground';

const useEntitlementRefresh = () => {
  const dispatch = useDispatch();

  useEffect(() => {
    dispatch(refreshEntitlement());
    return subscribeToForeground(() => dispatch(refreshEntitlement()));
  }, [dispatch]);
};

export default useEntitlementRefresh;
