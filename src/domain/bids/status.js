// Status transitions. Each takes a bid and {settings, now}, and returns the same bid when the
// transition does not apply to it.
import {isSameDay} from 'date-fns/isSameDay';
import {isQuoteExpired} from './deadlines';
import {DRAFT_STATE} from './draft';
import {hasChangedSinceSent, snapshotSettings} from './pricing';

const NEXT_STATUSES = {
  draft: ['active'],
  active: ['awarded', 'lost'],
  awarded: ['active'],
  lost: ['active'],
};

const issueQuote = (bid, now) => ({
  ...bid,
  status: 'active',
  sentAt: now.toISOString(),
  sentTotalCents: bid.totals.totalCents,
  lastFollowUpAt: null,
});

export const applyStatus = (bid, status, {settings, now}) => {
  if (!NEXT_STATUSES[bid.status].includes(status)) {
    return bid;
  }
  if (bid.status === 'draft') {
    return issueQuote(snapshotSettings(bid, {settings, now}), now);
  }
  if (status === 'active') {
    return {
      ...bid,
      status,
      decidedAt: null,
      lastFollowUpAt: now.toISOString(),
      stateBeforeSend: null,
    };
  }
  return {...bid, status, decidedAt: now.toISOString(), stateBeforeSend: null};
};

const recordSend = (bid, {settings, now}) => {
  if (bid.status === 'draft') {
    return applyStatus(bid, 'active', {settings, now});
  }
  if (bid.status === 'active' && (hasChangedSinceSent(bid) || isQuoteExpired(bid, now))) {
    return issueQuote(bid, now);
  }
  return hasChangedSinceSent(bid) ? {...bid, sentTotalCents: bid.totals.totalCents} : bid;
};

/** A phone cannot tell whether a message left, so `stateBeforeSend` lets the user undo the send. */
export const applySend = (bid, {settings, now}) => {
  const sentBid = recordSend(bid, {settings, now});
  if (sentBid !== bid) {
    const {status, sentAt, sentTotalCents, lastFollowUpAt} = bid;
    return {...sentBid, stateBeforeSend: {status, sentAt, sentTotalCents, lastFollowUpAt}};
  }
  // On the same day this may be a second attempt. Later, undoing the first send would be a mistake.
  return isSameDay(bid.sentAt, now) ? bid : {...bid, stateBeforeSend: null};
};

export const applyUndoSend = bid => {
  const {stateBeforeSend} = bid;
  if (stateBeforeSend === null) {
    return bid;
  }
  const restoredState = stateBeforeSend.status === 'draft' ? DRAFT_STATE : stateBeforeSend;
  return {...bid, ...restoredState, stateBeforeSend: null};
};

export const applySnooze = (bid, {now}) =>
  bid.status === 'active' ? {...bid, lastFollowUpAt: now.toISOString()} : bid;
