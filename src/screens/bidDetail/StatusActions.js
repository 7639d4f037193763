import CirclePlay from 'lucide-react-native/icons/circle-play';
import CircleX from 'lucide-react-native/icons/circle-x';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trophy from 'lucide-react-native/icons/trophy';
import {Button, ButtonRow, Notice} from '~components/Common';
import {hasScope} from '~domain/bids';
import {formatShortDate} from '~domain/dates';
import useBidActions from '~hooks/bids/useBidActions';
import useEntitlementGate from '~hooks/subscription/useEntitlementGate';
import useIsRecentlyChanged from '~hooks/ui/useIsRecentlyChanged';
import useNow from '~hooks/ui/useNow';

const OUTCOMES = {
  awarded: {label: 'Awarded', tone: 'success', icon: Trophy},
  lost: {label: 'Lost', tone: 'neutral', icon: CircleX},
};

const StatusActions = ({bid}) => {
  const {setStatus} = useBidActions(bid.id);
  const withEntitlement = useEntitlementGate();
  const now = useNow();
  // A change replaces these buttons, or closes a notice above them and moves them under the finger.
  const isRecentlyChanged = useIsRecentlyChanged(bid);

  const getButtonProps = status => ({
    isPressIgnored: isRecentlyChanged,
    onPress: withEntitlement(() => setStatus(status)),
  });

  if (bid.status === 'draft') {
    return (
      hasScope(bid) && (
        <Button
          label="Mark Active"
          icon={CirclePlay}
          variant="outline"
          {...getButtonProps('active')}
        />
      )
    );
  }
  if (bid.status === 'active') {
    return (
      <ButtonRow>
        <Button
          label="Mark Awarded"
          icon={Trophy}
          variant="outline"
          {...getButtonProps('awarded')}
        />
        <Button label="Mark Lost" icon={CircleX} variant="outline" {...getButtonProps('lost')} />
      </ButtonRow>
    );
  }
  const {label, tone, icon} = OUTCOMES[bid.status];
  return (
    <Notice tone={tone} icon={icon} title={`${label} on ${formatShortDate(bid.decidedAt, now)}`}>
      <Button label="Reopen" icon={RotateCcw} variant="surface" {...getButtonProps('active')} />
    </Notice>
  );
};

export default StatusActions;
