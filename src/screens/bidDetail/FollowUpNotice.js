import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import {Button, Notice} from '~components/Common';
import {getFollowUpDueAt, isOverdue} from '~domain/bids';
import {formatAge, formatShortDate} from '~domain/dates';
import {formatCount} from '~domain/numbers';
import useBidActions from '~hooks/bids/useBidActions';
import useSettings from '~hooks/settings/useSettings';
import useEntitlementGate from '~hooks/subscription/useEntitlementGate';
import useLinks from '~hooks/ui/useLinks';
import useNow from '~hooks/ui/useNow';
import useToast from '~hooks/ui/useToast';
import IconCaption from './IconCaption';

/** The follow-up of an active bid: its date, or once that has passed, the ways to act on it. */
const FollowUpNotice = ({bid}) => {
  const {followUpDays} = useSettings().settings;
  const {snoozeFollowUp} = useBidActions(bid.id);
  const {openDialer, openSms} = useLinks();
  const withEntitlement = useEntitlementGate();
  const showToast = useToast();
  const now = useNow();
  const {phone} = bid.customer;
  const sentText = `Sent ${formatAge(bid.sentAt, now)}.`;

  if (!isOverdue(bid, followUpDays, now)) {
    const dueDate = formatShortDate(getFollowUpDueAt(bid, followUpDays), now);
    return <IconCaption icon={CalendarClock} text={`${sentText} Follow up on ${dueDate}.`} />;
  }

  const snoozeReminder = () => {
    snoozeFollowUp();
    showToast(`Snoozed for ${formatCount(followUpDays, 'day')}`);
  };

  return (
    <Notice tone="warning" icon={BellRing} title={`${sentText} Time to follow up.`}>
      {phone !== '' && (
        <Button label="Call" icon={Phone} variant="surface" onPress={() => openDialer(phone)} />
      )}
      {phone !== '' && (
        <Button
          label="Text"
          icon={MessageSquare}
          variant="surface"
          onPress={() => openSms(phone)}
        />
      )}
      <Button
        label="Snooze"
        icon={CalendarClock}
        variant="surface"
        onPress={withEntitlement(snoozeReminder)}
      />
    </Notice>
  );
};

export default FollowUpNotice;
