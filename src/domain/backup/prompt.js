import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';

const PROMPT_INTERVAL_DAYS = 14;

const hasIntervalElapsed = (timestamp, now) =>
  differenceInCalendarDays(now, timestamp) >= PROMPT_INTERVAL_DAYS;

export const isBackupPromptDue = ({bidCount, oldestChangeAt, promptDismissedAt}, now) =>
  bidCount > 0 &&
  oldestChangeAt !== null &&
  hasIntervalElapsed(oldestChangeAt, now) &&
  (promptDismissedAt === null || hasIntervalElapsed(promptDismissedAt, now));
