// Deadlines count calendar days in the phone's time zone, not multiples of 24 hours.
import {addDays} from 'date-fns/addDays';
import {endOfDay} from 'date-fns/endOfDay';

export const getFollowUpStart = bid => bid.lastFollowUpAt ?? bid.sentAt;

export const getFollowUpDueAt = (bid, followUpDays) => addDays(getFollowUpStart(bid), followUpDays);

export const isOverdue = (bid, followUpDays, now) =>
  bid.status === 'active' && getFollowUpDueAt(bid, followUpDays) <= now;

export const getQuoteExpiresAt = (quotedAt, quoteValidDays) =>
  endOfDay(addDays(quotedAt, quoteValidDays));

export const isQuoteExpired = (bid, now) =>
  bid.sentAt !== null && getQuoteExpiresAt(bid.sentAt, bid.settingsSnapshot.quoteValidDays) < now;
