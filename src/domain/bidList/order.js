import {createOverduePredicate} from '../bids/overdue';

// Bid numbers are issued in the order of creation, and never reused.
export const sortNewestFirst = bids => [...bids].sort((left, right) => right.number - left.number);

export const moveOverdueFirst = (bids, followUpDays, now) => {
  const isBidOverdue = createOverduePredicate(followUpDays, now);
  const overdueBids = [];
  const otherBids = [];
  bids.forEach(bid => (isBidOverdue(bid) ? overdueBids : otherBids).push(bid));
  return overdueBids.concat(otherBids);
};
