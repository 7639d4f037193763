import {v4 as createId} from 'uuid';
import {
  applyBidChanges,
  applyUndoSend,
  applySend,
  applySnooze,
  applyStatus,
  createDraft,
  snapshotSettings,
} from '~domain/bids';
import {addBid, replaceBid, selectBid} from './bidsSlice';
import {selectSettings} from './settingsSlice';

/** Returns the id of the new draft. */
export const createBid = fields => (dispatch, getState) => {
  const settings = selectSettings(getState());
  const bid = createDraft(fields, {id: createId(), settings, now: new Date()});
  dispatch(addBid(bid));
  return bid.id;
};

/** Returns the id of the new draft. */
export const duplicateBid = bidId => (dispatch, getState) =>
  dispatch(createBid({...selectBid(getState(), bidId), priceOverrideCents: null}));

const transformBid = (bidId, transform) => (dispatch, getState) => {
  const bid = selectBid(getState(), bidId);
  // A notification can outlive its bid.
  if (!bid) {
    return;
  }
  const now = new Date();
  const changedBid = transform(bid, {settings: selectSettings(getState()), now});
  if (changedBid !== bid) {
    dispatch(replaceBid({...changedBid, updatedAt: now.toISOString()}));
  }
};

export const editBid = (bidId, changes) =>
  transformBid(bidId, bid => applyBidChanges(bid, changes));

export const setBidStatus = (bidId, status) =>
  transformBid(bidId, (bid, context) => applyStatus(bid, status, context));

export const updateBidPrices = bidId =>
  transformBid(bidId, (bid, context) =>
    bid.status === 'draft' ? bid : snapshotSettings(bid, context),
  );

export const markBidSent = (bidId, sentAt = new Date()) =>
  transformBid(bidId, (bid, {settings}) => applySend(bid, {settings, now: sentAt}));

export const undoBidSend = bidId => transformBid(bidId, applyUndoSend);

export const snoozeBid = bidId => transformBid(bidId, applySnooze);
