import Tag from 'lucide-react-native/icons/tag';
import {useDispatch} from 'react-redux';
import {calculateTotalsWithoutOverride} from '~domain/bids';
import {formatMoney} from '~domain/numbers';
import useConfirmation from '~hooks/ui/useConfirmation';
import {deleteBid} from '~redux/reducers/bidsSlice';
import {
  duplicateBid,
  editBid,
  undoBidSend,
  setBidStatus,
  snoozeBid,
  updateBidPrices,
} from '~redux/reducers/bidThunks';
import useBid from './useBid';

/** The actions that change one bid. The caller wraps each tap in `withEntitlement`. */
const useBidActions = bidId => {
  const dispatch = useDispatch();
  const askConfirmation = useConfirmation();
  const {bid, bidSettings} = useBid(bidId);

  /** Resolves to undefined when the user dismisses the question. */
  const shouldKeepOverride = async changes => {
    if (bid.priceOverrideCents === null) {
      return false;
    }
    const oldTotals = calculateTotalsWithoutOverride(bid, bidSettings.rates);
    const newTotals = calculateTotalsWithoutOverride({...bid, ...changes}, bidSettings.rates);
    // Costs are compared, because the minimum job charge can hide a change from the price.
    if (newTotals.subtotalCents === oldTotals.subtotalCents) {
      return true;
    }
    const ownPrice = formatMoney(bid.priceOverrideCents);
    const newPrice = formatMoney(newTotals.priceCents);
    return askConfirmation({
      icon: Tag,
      title: 'Keep your own price?',
      message: `You set ${ownPrice} before tax. With this change, the calculated price is ${newPrice}.`,
      confirmLabel: `Keep my price, ${ownPrice}`,
      cancelLabel: `Use calculated price, ${newPrice}`,
    });
  };

  /** Saves `changes` to `sections` or `lineItems`. Resolves to whether it saved them. */
  const saveScope = async changes => {
    const isOverrideKept = await shouldKeepOverride(changes);
    if (isOverrideKept === undefined) {
      return false;
    }
    dispatch(editBid(bidId, isOverrideKept ? changes : {...changes, priceOverrideCents: null}));
    return true;
  };

  return {
    saveScope,
    editBid: changes => dispatch(editBid(bidId, changes)),
    setMarkup: markupPct => dispatch(editBid(bidId, {markupPct, priceOverrideCents: null})),
    setStatus: status => dispatch(setBidStatus(bidId, status)),
    updatePrices: () => dispatch(updateBidPrices(bidId)),
    snoozeFollowUp: () => dispatch(snoozeBid(bidId)),
    confirmSend: () => dispatch(editBid(bidId, {stateBeforeSend: null})),
    undoSend: () => dispatch(undoBidSend(bidId)),
    duplicateBid: () => dispatch(duplicateBid(bidId)),
    deleteBid: () => dispatch(deleteBid(bidId)),
  };
};

export default useBidActions;
