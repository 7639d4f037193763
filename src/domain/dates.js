// Each function takes a Date or an ISO timestamp, and works in the phone's time zone.
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {isSameYear} from 'date-fns/isSameYear';

/** "March 2, 2027" */
export const formatFullDate = date => format(date, 'MMMM d, yyyy');

/** "Mar 2", or "Mar 2, 2026" in another year. */
export const formatShortDate = (date, now) =>
  format(date, isSameYear(date, now) ? 'MMM d' : 'MMM d, yyyy');

/** "today", "yesterday" or "8 days ago" */
export const formatAge = (date, now) => {
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount <= 0) {
    return 'today';
  }
  return dayCount === 1 ? 'yesterday' : `${dayCount} days ago`;
};
