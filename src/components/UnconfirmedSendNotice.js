import Send from 'lucide-react-native/icons/send';
import {Button, Notice} from '~components/Common';
import useBidActions from '~hooks/bids/useBidActions';
import useEntitlementGate from '~hooks/subscription/useEntitlementGate';

/** A phone cannot tell whether a message left, so the user can undo the send. */
const UnconfirmedSendNotice = ({bid}) => {
  const {confirmSend, undoSend} = useBidActions(bid.id);
  const withEntitlement = useEntitlementGate();

  if (bid.stateBeforeSend === null) {
    return null;
  }
  return (
    <Notice tone="info" icon={Send} title="Marked as sent" onDismiss={confirmSend}>
      <Button
        label={
          bid.stateBeforeSend.status === 'draft' ? 'Not sent? Keep as draft' : 'Not sent? Undo'
        }
        variant="surface"
        onPress={withEntitlement(undoSend)}
      />
    </Notice>
  );
};

export default UnconfirmedSendNotice;
