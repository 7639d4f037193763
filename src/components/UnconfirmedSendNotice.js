import Send from 'lucide-react-native/icons/send';
import {Button, Notice} from '~components/Common';
import useBidActions from '~hooks/useBidActions';
import useEntitlementGate from '~hooks/useEntitlementGate';

/** A phone cannot tell whether a message left, so the user can revert a draft's first send. */
const UnconfirmedSendNotice = ({bid}) => {
  const {confirmSend, keepAsDraft} = useBidActions(bid.id);
  const withEntitlement = useEntitlementGate();

  if (!bid.isSendUnconfirmed) {
    return null;
  }
  return (
    <Notice tone="info" icon={Send} title="Marked as sent" onDismiss={confirmSend}>
      <Button
        label="Not sent? Keep as draft"
        variant="surface"
        onPress={withEntitlement(keepAsDraft)}
      />
    </Notice>
  );
};

export default UnconfirmedSendNotice;
