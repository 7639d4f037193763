import {sumValues} from '../collections';
import {calculateTotals} from './totals';

const calculateWeightCents = (section, bid, rates) =>
  calculateTotals({...bid, sections: [section], lineItems: []}, {...rates, shortLoadFeeCents: 0})
    .subtotalCents;

/** Splits by largest remainder. A tie goes to the earlier index. */
const splitByWeight = (totalCents, weights) => {
  // The product of two amounts near $1,000,000 is beyond the exact integers of a Number.
  const weightSum = BigInt(sumValues(weights));
  const shares = weights.map((weight, index) => {
    const product = BigInt(totalCents) * BigInt(weight);
    return {index, cents: Number(product / weightSum), remainder: Number(product % weightSum)};
  });
  const unassignedCents = totalCents - sumValues(shares.map(share => share.cents));
  const roundedUpShares = [...shares]
    .sort((left, right) => right.remainder - left.remainder || left.index - right.index)
    .slice(0, unassignedCents);
  return shares.map(share => share.cents + (roundedUpShares.includes(share) ? 1 : 0));
};

/** Returns the cents of each section, in order. They add up to `priceCents` exactly. */
export const splitPrice = (bid, rates, priceCents) => {
  const weights = bid.sections.map(section => calculateWeightCents(section, bid, rates));
  return splitByWeight(priceCents, sumValues(weights) > 0 ? weights : weights.map(() => 1));
};
