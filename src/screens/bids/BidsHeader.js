import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import {IconButton} from '~components/Common';
import {TabHeader} from '~components/Layout';
import {formatWholeDollars} from '~domain/numbers';
import useSubscription from '~hooks/useSubscription';
import WinRatePanel from './WinRatePanel';

const getSubtitle = ({countByStatus, activeTotalCents}, subscription) => {
  if (countByStatus.active > 0) {
    return `${formatWholeDollars(activeTotalCents)} waiting on an answer`;
  }
  return subscription.status === 'trial' ? subscription.summary : 'Nothing waiting on an answer';
};

const BidsHeader = ({summary, onSearch, onCreateBid}) => {
  const subscription = useSubscription();

  const actions = (
    <>
      {summary.bidCount > 0 && (
        <IconButton label="Search" icon={Search} variant="header" onPress={onSearch} />
      )}
      <IconButton label="New Bid" icon={Plus} variant="accent" onPress={onCreateBid} />
    </>
  );

  return (
    <TabHeader title="Bids" subtitle={getSubtitle(summary, subscription)} actions={actions}>
      <WinRatePanel summary={summary} />
    </TabHeader>
  );
};

export default BidsHeader;
