import {useNavigation} from '@react-navigation/native';
import {useStore} from 'react-redux';
import {isEntitled} from '~domain/subscription/entitlement';
import {selectEntitlement} from '~redux/reducers/entitlementSlice';

/**
 * The one gate of every action that creates, edits or sends a bid. Returns withEntitlement(action),
 * whose result runs `action` for a subscriber and opens the Paywall for anyone else.
 */
const useEntitlementGate = () => {
  const store = useStore();
  const navigation = useNavigation();

  return action =>
    (...args) =>
      isEntitled(selectEntitlement(store.getState()), new Date())
        ? action(...args)
        : navigation.navigate('Paywall');
};

export default useEntitlementGate;
