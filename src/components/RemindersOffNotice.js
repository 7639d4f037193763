import BellOff from 'lucide-react-native/icons/bell-off';
import {Button, Notice} from '~components/Common';
import useReminderPermission from '~hooks/reminders/useReminderPermission';

const RemindersOffNotice = () => {
  const {isDenied, openSettings} = useReminderPermission();
  if (!isDenied) {
    return null;
  }

  return (
    <Notice
      tone="neutral"
      icon={BellOff}
      title="Reminders are off"
      message="Allow notifications to hear when it's time to follow up. Overdue bids still show in your list.">
      <Button label="Open phone settings" variant="surface" onPress={openSettings} />
    </Notice>
  );
};

export default RemindersOffNotice;
