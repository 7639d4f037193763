import useForegroundDispatch from '~hooks/useForegroundDispatch';
import {refreshEntitlement} from '~redux/reducers/entitlementSlice';

const useEntitlementRefresh = () => useForegroundDispatch(refreshEntitlement);

export default useEntitlementRefresh;
