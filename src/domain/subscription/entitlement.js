import {addDays} from 'date-fns/addDays';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {formatCount} from '../numbers';

export const TRIAL_DAYS = 7;

// A paid plan may have renewed while the phone was offline.
const RENEWAL_GRACE_DAYS = 14;

export const NO_ENTITLEMENT = {active: false, productId: null, expiresAt: null, inTrial: false};

export const isEntitled = ({active, expiresAt, inTrial}, now) =>
  active && (expiresAt === null || now < addDays(expiresAt, inTrial ? 0 : RENEWAL_GRACE_DAYS));

/** Returns 'none', 'trial', 'paid', 'trialEnded' or 'expired'. */
export const getSubscriptionStatus = (entitlement, now) => {
  if (isEntitled(entitlement, now)) {
    return entitlement.inTrial ? 'trial' : 'paid';
  }
  if (entitlement.productId === null) {
    return 'none';
  }
  return entitlement.inTrial ? 'trialEnded' : 'expired';
};

export const countTrialDaysLeft = ({expiresAt}, now) => differenceInCalendarDays(expiresAt, now);

const STATUS_SUMMARIES = {
  none: 'No subscription',
  paid: 'Subscribed',
  trialEnded: 'Free trial ended',
  expired: 'Subscription ended',
};

export const summarizeSubscription = (entitlement, now) => {
  const status = getSubscriptionStatus(entitlement, now);
  if (status !== 'trial') {
    return STATUS_SUMMARIES[status];
  }
  const dayCount = countTrialDaysLeft(entitlement, now);
  return dayCount < 1
    ? 'Free trial, ends today'
    : `Free trial, ${formatCount(dayCount, 'day')} left`;
};
