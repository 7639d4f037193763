import {createSelector} from '@reduxjs/toolkit';
import {
  filterByStatus,
  moveOverdueFirst,
  searchBids,
  sortNewestFirst,
  summarizeBids,
} from '~domain/bidList';
import {selectBids} from './bidsSlice';
import {selectFollowUpDays} from './settingsSlice';

export const selectBidSummary = createSelector([selectBids], summarizeBids);

const selectFilteredBids = createSelector(
  [selectBids, (state, {filter}) => filter],
  (bids, filter) => sortNewestFirst(filterByStatus(bids, filter)),
);

const selectOrderedBids = createSelector(
  [selectFilteredBids, selectFollowUpDays, (state, {now}) => now],
  moveOverdueFirst,
);

/** Takes (state, {filter, query, now}). A new `query` reuses the order. */
export const selectListedBids = createSelector(
  [selectOrderedBids, (state, {query}) => query],
  searchBids,
);
