import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {formatAge} from '../dates';
import {formatCount, formatWholeDollars} from '../numbers';
import {getSubscriptionStatus} from '../subscription/entitlement';

export const STATUS_LABELS = {draft: 'Draft', active: 'Active', awarded: 'Awarded', lost: 'Lost'};

/** "Started today", "Sent 8 days ago" or "Decided yesterday" */
export const describeBidAge = (bid, now) => {
  if (bid.status === 'draft') {
    return `Started ${formatAge(bid.createdAt, now)}`;
  }
  if (bid.status === 'active') {
    return `Sent ${formatAge(bid.sentAt, now)}`;
  }
  return `Decided ${formatAge(bid.decidedAt, now)}`;
};

export const getListSubtitle = ({countByStatus, activeTotalCents}, entitlement, now) => {
  if (countByStatus.active > 0) {
    return `${formatWholeDollars(activeTotalCents)} waiting on an answer`;
  }
  if (getSubscriptionStatus(entitlement, now) !== 'trial') {
    return 'No quotes waiting';
  }
  const dayCount = differenceInCalendarDays(entitlement.expiresAt, now);
  return dayCount < 1
    ? 'Your free trial ends today'
    : `${formatCount(dayCount, 'day')} left in your free trial`;
};
