import {hasScope} from '~domain/bids';
import useBid from '~hooks/bids/useBid';
import EmptyQuote from './EmptyQuote';
import SendableQuote from './SendableQuote';

const QuotePreviewScreen = ({route}) => {
  const {bid} = useBid(route.params.bidId);

  return hasScope(bid) ? <SendableQuote bid={bid} /> : <EmptyQuote bid={bid} />;
};

export default QuotePreviewScreen;
