import {hasScope} from '~domain/bids';
import useBid from '~hooks/useBid';
import EmptyQuote from './EmptyQuote';
import SendableQuote from './SendableQuote';

const QuotePreviewScreen = ({route}) => {
  const {bid} = useBid(route.params.bidId);

  // A reminder can open the bid on top of this screen, where it can be deleted.
  if (!bid) {
    return null;
  }
  return hasScope(bid) ? <SendableQuote bid={bid} /> : <EmptyQuote bid={bid} />;
};

export default QuotePreviewScreen;
