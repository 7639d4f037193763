import {replaceBid, selectBid} from './bidsSlice';
import {markBidSent} from './bidThunks';
import {flushStorage} from './storageThunks';

/**
 * Saves the bid as sent, then calls `openComposer`, because the phone may kill the app behind the
 * composer. Reverts the bid on a reported cancel, and on a failure, with which it also rejects.
 */
export const sendBid =
  (bidId, {sentAt, openComposer}) =>
  async (dispatch, getState) => {
    const previousBid = selectBid(getState(), bidId);
    dispatch(markBidSent(bidId, sentAt));
    const sentBid = selectBid(getState(), bidId);

    const revertSend = () => {
      // A bid that was edited or deleted in the meantime keeps that newer change.
      if (selectBid(getState(), bidId) === sentBid) {
        dispatch(replaceBid(previousBid));
      }
    };

    try {
      await dispatch(flushStorage());
      const {isCancelled} = await openComposer();
      if (isCancelled) {
        revertSend();
      }
    } catch (error) {
      revertSend();
      throw error;
    }
  };
