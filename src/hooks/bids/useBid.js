import {useSelector} from 'react-redux';
import {getBidSettings} from '~domain/bids';
import {selectBid, selectBidTotals} from '~redux/reducers/bidsSlice';
import {selectSettings} from '~redux/reducers/settingsSlice';

/** Returns the bid, its totals, and the rates and quote settings that apply to it. */
const useBid = bidId => {
  const bid = useSelector(state => selectBid(state, bidId));
  const totals = useSelector(state => selectBidTotals(state, bidId));
  const bidSettings = useSelector(state => bid && getBidSettings(bid, selectSettings(state)));

  return {bid, totals, bidSettings};
};

export default useBid;
