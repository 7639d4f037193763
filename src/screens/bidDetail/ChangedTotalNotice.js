import {useNavigation} from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Send from 'lucide-react-native/icons/send';
import {Button, Notice} from '~components/Common';
import {hasChangedSinceSent} from '~domain/bids';
import {formatMoney} from '~domain/numbers';
import useEntitlementGate from '~hooks/subscription/useEntitlementGate';

const ChangedTotalNotice = ({bid}) => {
  const {navigate} = useNavigation();
  const withEntitlement = useEntitlementGate();

  if (!hasChangedSinceSent(bid)) {
    return null;
  }
  return (
    <Notice
      tone="info"
      icon={RefreshCw}
      title={`Changed since you sent it at ${formatMoney(bid.sentTotalCents)}`}>
      <Button
        label="Send again"
        icon={Send}
        variant="surface"
        onPress={withEntitlement(() => navigate('QuotePreview', {bidId: bid.id}))}
      />
    </Notice>
  );
};

export default ChangedTotalNotice;
