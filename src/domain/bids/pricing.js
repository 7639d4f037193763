import {calculateTotals} from '../estimate';

/** Returns {rates, quoteTerms, quoteValidDays, mixPsi}: live for a draft, fixed for other bids. */
export const getBidSettings = (bid, settings) => bid.settingsSnapshot ?? settings;

/** Stores today's settings and totals in the bid, so that nothing moves a quote once it is out. */
export const snapshotSettings = (bid, {settings, now}) => {
  const {rates, quoteTerms, quoteValidDays, mixPsi} = settings;
  return {
    ...bid,
    settingsSnapshot: {rates, quoteTerms, quoteValidDays, mixPsi, createdAt: now.toISOString()},
    totals: calculateTotals(bid, rates),
  };
};

/**
 * Stored totals may come from an earlier version's formulas, so they are replaced only when
 * `changes` affects the calculation.
 */
export const applyBidChanges = (bid, changes) => {
  const changedBid = {...bid, ...changes};
  if (bid.status === 'draft') {
    return changedBid;
  }
  const {rates} = bid.settingsSnapshot;
  const totals = calculateTotals(changedBid, rates);
  const isRepriced = JSON.stringify(totals) !== JSON.stringify(calculateTotals(bid, rates));
  return isRepriced ? {...changedBid, totals} : changedBid;
};

export const hasChangedSinceSent = bid =>
  bid.sentTotalCents !== null && bid.totals.totalCents !== bid.sentTotalCents;
