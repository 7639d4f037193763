import {calculateTotals} from '../estimate';
import {calculatePercentCents, roundHalfUp} from '../numbers';

/** Returns {rates, quoteTerms, quoteValidDays, mixPsi}: live for a draft, fixed for other bids. */
export const getBidSettings = (bid, settings) => bid.settingsSnapshot ?? settings;

/** Copies `settings` and the totals into the bid, so that later changes do not alter a sent bid. */
export const snapshotSettings = (bid, {settings, now}) => {
  const {rates, quoteTerms, quoteValidDays, mixPsi} = settings;
  return {
    ...bid,
    settingsSnapshot: {rates, quoteTerms, quoteValidDays, mixPsi, createdAt: now.toISOString()},
    totals: calculateTotals(bid, rates),
  };
};

// The name and unit in a line item's cost line are labels, which no amount depends on.
const serializeAmounts = totals =>
  JSON.stringify({...totals, costLines: totals.costLines.map(({name, unit, ...line}) => line)});

const replaceLineItemLines = (storedTotals, {costLines}) => ({
  ...storedTotals,
  costLines: [
    ...storedTotals.costLines.filter(({category}) => category !== 'lineItems'),
    ...costLines.filter(({category}) => category === 'lineItems'),
  ],
});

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
  const isRepriced = serializeAmounts(totals) !== serializeAmounts(calculateTotals(bid, rates));
  return {...changedBid, totals: isRepriced ? totals : replaceLineItemLines(bid.totals, totals)};
};

export const hasChangedSinceSent = bid =>
  bid.sentTotalCents !== null && bid.totals.totalCents !== bid.sentTotalCents;

/** Whether a new `snapshotSettings` would change the bid's cost, its total or its quote's wording. */
export const isSnapshotOutdated = (bid, settings) => {
  if (bid.status === 'draft') {
    return false;
  }
  const {rates, createdAt, ...quoteSettings} = bid.settingsSnapshot;
  const {subtotalCents, totalCents} = calculateTotals(bid, settings.rates);
  return (
    Object.entries(quoteSettings).some(([key, value]) => value !== settings[key]) ||
    subtotalCents !== bid.totals.subtotalCents ||
    totalCents !== bid.totals.totalCents
  );
};

export const calculateTotalsWithoutOverride = (bid, rates) =>
  calculateTotals({...bid, priceOverrideCents: null}, rates);

/** Before tax, as in Quick Bid. It is null for a bid without area. */
export const calculatePricePerSqftCents = ({priceCents, areaSqft}) =>
  areaSqft > 0 ? roundHalfUp(priceCents / areaSqft) : null;

export const calculateDepositCents = ({totalCents}, depositPct) =>
  calculatePercentCents(totalCents, depositPct);

/** `marginPct` is the profit's share of the price before tax, or null when there is no profit. */
export const calculateProfit = ({priceCents, subtotalCents}) => {
  const profitCents = priceCents - subtotalCents;
  return {
    profitCents,
    marginPct: profitCents > 0 ? roundHalfUp((profitCents * 100) / priceCents) : null,
  };
};
