import FileX from 'lucide-react-native/icons/file-x';
import {Button, StateMessage} from '~components/Common';
import {Screen, StackHeader} from '~components/Layout';
import useBid from '~hooks/bids/useBid';

/** Replaces a screen whose `bidId` names a deleted bid, so that the screen can rely on its bid. */
const BidRouteGuard = ({navigation, route, children}) => {
  const bidId = route.params?.bidId;
  const {bid} = useBid(bidId);

  if (bid || !bidId) {
    return children;
  }
  return (
    <Screen header={<StackHeader title="Bid" />}>
      <StateMessage
        icon={FileX}
        title="This bid was deleted"
        message="It's no longer on this phone.">
        <Button label="Go back" onPress={navigation.goBack} />
      </StateMessage>
    </Screen>
  );
};

export default BidRouteGuard;
