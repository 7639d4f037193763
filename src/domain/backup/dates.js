import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {formatAge, formatShortDate} from '../dates';

/** "today", "yesterday" or "Mar 2" */
const formatBackupDay = (createdAt, now) =>
  differenceInCalendarDays(now, createdAt) > 1
    ? formatShortDate(createdAt, now)
    : formatAge(createdAt, now);

/** "yesterday, 5:42 PM", with a no-break space inside the time. */
export const formatBackupTime = (createdAt, now) =>
  `${formatBackupDay(createdAt, now)}, ${format(createdAt, 'h:mm\u00a0a')}`;
