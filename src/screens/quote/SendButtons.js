import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Printer from 'lucide-react-native/icons/printer';
import {Button, ButtonRow} from '~components/Common';

const BUTTONS = [
  {channel: 'email', label: 'Email', icon: Mail, variant: 'accent'},
  {channel: 'text', label: 'Text', icon: MessageSquare, variant: 'outline'},
  {channel: 'print', label: 'Print', icon: Printer, variant: 'outline'},
];

const SendButtons = ({pendingChannel, onSend}) => (
  <ButtonRow>
    {BUTTONS.map(({channel, ...buttonProps}) => (
      <Button
        key={channel}
        {...buttonProps}
        isBusy={pendingChannel === channel}
        isDisabled={pendingChannel !== null}
        onPress={() => onSend(channel)}
      />
    ))}
  </ButtonRow>
);

export default SendButtons;
