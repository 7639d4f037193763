import {formatMoney, roundDown} from '../numbers';

const PERIODS_PER_YEAR = {month: 12, year: 1};

const calculateYearlyCents = plan => plan.priceCents * (PERIODS_PER_YEAR[plan.period] ?? 0);

/** The saving over a year against the most expensive of `plans`, rounded down. */
export const calculateSavingPct = (plan, plans) => {
  if (plan.period === null) {
    return 0;
  }
  const highestCents = Math.max(...plans.map(calculateYearlyCents));
  return roundDown((100 * (highestCents - calculateYearlyCents(plan))) / highestCents);
};

export const describePlanTerms = ({priceCents, period, trialDays}) => {
  if (period === null) {
    return `Free for ${trialDays} days. Nothing is charged, and it doesn't renew.`;
  }
  const price = `${formatMoney(priceCents)} per ${period}`;
  const offer =
    trialDays > 0 ? `Free for ${trialDays} days, then ${price}` : `${price}, from today`;
  return `${offer}.\nRenews until you cancel.`;
};
