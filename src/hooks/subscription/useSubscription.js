import {useSelector} from 'react-redux';
import {
  getSubscriptionStatus,
  isEntitled,
  summarizeSubscription,
} from '~domain/subscription/entitlement';
import useNow from '~hooks/ui/useNow';
import {selectEntitlement} from '~redux/reducers/entitlementSlice';

const useSubscription = () => {
  const entitlement = useSelector(selectEntitlement);
  const now = useNow();

  return {
    entitlement,
    isEntitled: isEntitled(entitlement, now),
    status: getSubscriptionStatus(entitlement, now),
    summary: summarizeSubscription(entitlement, now),
  };
};

export default useSubscription;
