import {createSelector} from '@reduxjs/toolkit';
import {
  filterByStatus,
  moveOverdueFirst,
  searchBids,
  sortNewestFirst,
  summarizeBids,
} from '~domain/bidList';
import {selectBids} from './bidsSlice';

export const selectFollowUpDays = state => state.settings.followUpDays;

export const selectBidSummary = createSelector([selectBids], summarizeBids);

const selectBidsNewestFirst = createSelector([selectBids], sortNewestFirst);

const selectOrderedBids = createSelector(
  [selectBidsNewestFirst, selectFollowUpDays, (state, {now}) => now],
  moveOverdueFirst,
);

/** Takes (state, {filter, query, now}). A new `filter` or `query` reuses the order. */
export const selectListedBids = createSelector(
  [selectOrderedBids, (state, {filter}) => filter, (state, {query}) => query],
  (bids, filter, query) => searchBids(filterByStatus(bids, filter), query),
);
