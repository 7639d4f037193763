import {refreshEntitlement} from '~redux/reducers/entitlementSlice';
import {loadStoredData, replaceStoredData} from '~redux/reducers/storageThunks';

/** A thunk that stores `data` ({profile, settings, bids}) and gives the fake billing a purchase. */
export const seedStore =
  (data, entitlement) =>
  async (dispatch, getState, {billing}) => {
    await dispatch(loadStoredData());
    await billing.setPurchase(entitlement);
    await dispatch(refreshEntitlement());
    await dispatch(replaceStoredData(data));
  };
