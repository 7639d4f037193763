import {subDays} from 'date-fns/subDays';
import {getFollowUpStart, isOverdue} from './deadlines';

/**
 * Returns a predicate equal to `isOverdue`, for use on thousands of bids. ISO timestamps compare as
 * strings, so only a bid within a day of its due time needs its date parsed.
 */
export const createOverduePredicate = (followUpDays, now) => {
  const lowerBound = subDays(now, followUpDays + 1).toISOString();
  const upperBound = subDays(now, followUpDays - 1).toISOString();

  return bid => {
    if (bid.status !== 'active') {
      return false;
    }
    const start = getFollowUpStart(bid);
    return start < lowerBound || (start < upperBound && isOverdue(bid, followUpDays, now));
  };
};
