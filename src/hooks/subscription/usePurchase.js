import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {purchasePlan, restorePurchases} from '~redux/reducers/entitlementSlice';

/**
 * `pendingAction` is null, 'purchase' or 'restore'. `errorCode` is null, the code of the billing
 * error, or 'not_found' when a restore finds no active subscription.
 */
const usePurchase = () => {
  const dispatch = useDispatch();
  const [pendingAction, setPendingAction] = useState(null);
  const [errorCode, setErrorCode] = useState(null);

  /** Resolves to whether the call gave an active entitlement. */
  const runBillingAction = async (actionName, thunk, inactiveCode) => {
    setPendingAction(actionName);
    setErrorCode(null);
    const {payload: entitlement, error} = await dispatch(thunk);
    setPendingAction(null);
    if (entitlement?.active) {
      return true;
    }
    setErrorCode(error ? (error.code ?? 'failed') : inactiveCode);
    return false;
  };

  return {
    pendingAction,
    errorCode,
    buyPlan: planId => runBillingAction('purchase', purchasePlan(planId), 'failed'),
    restorePlan: () => runBillingAction('restore', restorePurchases(), 'not_found'),
  };
};

export default usePurchase;
