import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {Button, Notice} from '~components/Common';
import UpdateButton from '~components/UpdateButton';
import {describeError} from './describeError';

/** `outcome` is a sentence that says what the failure means for the user's data. */
const ErrorNotice = ({error, outcome, onRetry, onDismiss}) => {
  const {title, message, canRetry} = describeError(error);
  const isOffline = error.code === 'offline';
  const retryButton = canRetry && onRetry && (
    <Button label="Try again" variant="surface" onPress={onRetry} />
  );

  return (
    <Notice
      tone={isOffline ? 'warning' : 'error'}
      icon={isOffline ? WifiOff : CircleAlert}
      title={title}
      message={outcome ? `${message} ${outcome}` : message}
      onDismiss={onDismiss}>
      {error.code === 'newer_format' ? <UpdateButton variant="surface" /> : retryButton}
    </Notice>
  );
};

export default ErrorNotice;
