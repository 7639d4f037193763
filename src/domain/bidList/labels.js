import {formatAge} from '../dates';
import {formatCount, formatWholeDollars} from '../numbers';
import {countTrialDaysLeft, getSubscriptionStatus} from '../subscription/entitlement';

export const BID_STATUS_LABELS = {
  draft: 'Draft',
  active: 'Active',
  awarded: 'Awarded',
  lost: 'Lost',
};

export const formatBidSubtitle = ({number, customer}) => `#${number} · ${customer.name}`;

/** "Started today", "Sent 8 days ago" or "Awarded yesterday" */
export const describeBidAge = (bid, now) => {
  if (bid.status === 'draft') {
    return `Started ${formatAge(bid.createdAt, now)}`;
  }
  if (bid.status === 'active') {
    return `Sent ${formatAge(bid.sentAt, now)}`;
  }
  return `${BID_STATUS_LABELS[bid.status]} ${formatAge(bid.decidedAt, now)}`;
};

export const getListSubtitle = ({countByStatus, activeTotalCents}, entitlement, now) => {
  if (countByStatus.active > 0) {
    return `${formatWholeDollars(activeTotalCents)} waiting on an answer`;
  }
  if (getSubscriptionStatus(entitlement, now) !== 'trial') {
    return 'No quotes waiting';
  }
  const dayCount = countTrialDaysLeft(entitlement, now);
  return dayCount < 1
    ? 'Your free trial ends today'
    : `${formatCount(dayCount, 'day')} left in your free trial`;
};
