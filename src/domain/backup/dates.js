import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {isSameYear} from 'date-fns/isSameYear';

const DAY_NAME_BY_AGE = ['today', 'yesterday'];

/** Formats a day for the middle of a sentence: "yesterday", "Mar 2" or "Mar 2, 2025". */
export const formatBackupDay = (createdAt, now) =>
  DAY_NAME_BY_AGE[differenceInCalendarDays(now, createdAt)] ??
  format(createdAt, isSameYear(createdAt, now) ? 'MMM d' : 'MMM d, yyyy');

/** Formats a day with its time: "yesterday, 5:42 PM". */
export const formatBackupTime = (createdAt, now) =>
  `${formatBackupDay(createdAt, now)}, ${format(createdAt, 'h:mm a')}`;
