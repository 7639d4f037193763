import useFocusedSelector from '~hooks/useFocusedSelector';
import {selectBidSummary, selectListedBids} from '~redux/reducers/bidListSelectors';

/** Returns the bids that match `filter` and `query`, in display order, and a summary of all bids. */
const useBidList = ({filter, query, now}) => ({
  bids: useFocusedSelector(state => selectListedBids(state, {filter, query, now})),
  summary: useFocusedSelector(selectBidSummary),
});

export default useBidList;
