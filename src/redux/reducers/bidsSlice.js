import {createEntityAdapter, createSelector, createSlice} from '@reduxjs/toolkit';
import {calculateTotals} from '~domain/estimate';

const bidsAdapter = createEntityAdapter();

const bidsSlice = createSlice({
  name: 'bids',
  initialState: bidsAdapter.getInitialState(),
  reducers: {
    addBid: bidsAdapter.addOne,
    replaceBid: bidsAdapter.setOne,
    deleteBid: bidsAdapter.removeOne,
  },
});

export const {addBid, replaceBid, deleteBid} = bidsSlice.actions;

export const {selectAll: selectBids, selectById: selectBid} = bidsAdapter.getSelectors(
  state => state.bids,
);

/** A draft follows the rates in Settings; any other bid keeps the totals stored with it. */
export const selectBidTotals = createSelector(
  [selectBid, state => state.settings.rates],
  (bid, rates) => bid && (bid.totals ?? calculateTotals(bid, rates)),
);

export default bidsSlice.reducer;
