// Status transitions. Each takes a bid and {settings, now}, and returns the same bid when the
// transition does not apply to it.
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
    return {...bid, status, decidedAt: null, lastFollowUpAt: now.toISOString()};
  }
  return {...bid, status, decidedAt: now.toISOString(), isSendUnconfirmed: false};
};

export const applySend = (bid, {settings, now}) => {
  if (bid.status === 'draft') {
    // A phone cannot tell whether the message left, so the user may still keep it as a draft.
    return {...applyStatus(bid, 'active', {settings, now}), isSendUnconfirmed: true};
  }
  if (bid.status === 'active' && (hasChangedSinceSent(bid) || isQuoteExpired(bid, now))) {
    return issueQuote(bid, now);
  }
  return {...bid, sentTotalCents: bid.totals.totalCents};
};

export const applyRevertToDraft = bid => (bid.isSendUnconfirmed ? {...bid, ...DRAFT_STATE} : bid);

export const applySnooze = (bid, {now}) =>
  bid.status === 'active' ? {...bid, lastFollowUpAt: now.toISOString()} : bid;
