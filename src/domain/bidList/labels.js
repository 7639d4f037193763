import {formatAge} from '../dates';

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
