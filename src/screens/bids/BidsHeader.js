import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import {IconButton} from '~components/Common';
import {TabHeader} from '~components/Layout';
import {getListSubtitle} from '~domain/bidList';
import useSubscription from '~hooks/subscription/useSubscription';
import WinRatePanel from './WinRatePanel';

const BidsHeader = ({summary, now, onSearch, onCreateBid}) => {
  const {entitlement} = useSubscription();

  const actions = (
    <>
      {summary.bidCount > 0 && (
        <IconButton label="Search" icon={Search} variant="header" onPress={onSearch} />
      )}
      <IconButton label="New Bid" icon={Plus} variant="accent" onPress={onCreateBid} />
    </>
  );

  return (
    <TabHeader title="Bids" subtitle={getListSubtitle(summary, entitlement, now)} actions={actions}>
      <WinRatePanel summary={summary} />
    </TabHeader>
  );
};

export default BidsHeader;
