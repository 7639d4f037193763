import {createAsyncThunk, createSlice, isFulfilled} from '@reduxjs/toolkit';
import {NO_ENTITLEMENT} from '~domain/subscription/entitlement';

export const refreshEntitlement = createAsyncThunk('entitlement/refresh', (_, {extra}) =>
  extra.billing.getEntitlement(),
);

export const purchasePlan = createAsyncThunk('entitlement/purchase', (planId, {extra}) =>
  extra.billing.purchase(planId),
);

export const restorePurchases = createAsyncThunk('entitlement/restore', (_, {extra}) =>
  extra.billing.restore(),
);

// The cache that keeps the app working offline. A call that fails leaves it as it was.
const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: NO_ENTITLEMENT,
  extraReducers: builder =>
    builder.addMatcher(
      isFulfilled(refreshEntitlement, purchasePlan, restorePurchases),
      (state, action) => Object.assign(state, action.payload),
    ),
});

export const selectEntitlement = state => state.entitlement;

export default entitlementSlice.reducer;
