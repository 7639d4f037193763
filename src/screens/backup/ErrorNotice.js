import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {Button, Notice} from '~components/Common';
import {describeError} from './describeError';

/** `outcome` is a sentence that says what the failure means for the user's data. */
const ErrorNotice = ({error, outcome, onRetry, onDismiss}) => {
  const {title, message, canRetry} = describeError(error);
  const isOffline = error.code === 'offline';

  return (
    <Notice
      tone={isOffline ? 'warning' : 'error'}
      icon={isOffline ? WifiOff : CircleAlert}
      title={title}
      message={outcome ? `${message} ${outcome}` : message}
      onDismiss={onDismiss}>
      {canRetry && onRetry && <Button label="Try again" variant="surface" onPress={onRetry} />}
    </Notice>
  );
};

export default ErrorNotice;
