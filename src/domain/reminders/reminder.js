import {getFollowUpDueAt} from '../bids';
import {formatMoney} from '../numbers';

/** Returns the notification for an active bid, and null for any other or a missing bid. */
export const buildReminder = (bid, followUpDays) => {
  if (bid?.status !== 'active') {
    return null;
  }
  const bidName = bid.jobName ? `${bid.jobName} (#${bid.number})` : `Bid #${bid.number}`;
  return {
    id: bid.id,
    fireAt: getFollowUpDueAt(bid, followUpDays).getTime(),
    title: `Follow up with ${bid.customer.name}`,
    body: `${bidName}: ${formatMoney(bid.totals.totalCents)} is waiting on an answer.`,
  };
};

/** Either argument can be null or undefined. */
export const isSameReminder = (left, right) =>
  left?.fireAt === right?.fireAt && left?.title === right?.title && left?.body === right?.body;
