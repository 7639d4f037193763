import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Button, ToneIcon} from '~components/Common';
import SheetHeading from './SheetHeading';

const ConfirmationSheet = ({
  icon = TriangleAlert,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onClose,
}) => (
  <>
    <ToneIcon icon={icon} tone={isDestructive ? 'warning' : 'info'} />
    <SheetHeading title={title} message={message} />
    <Button
      label={confirmLabel}
      variant={isDestructive ? 'destructive' : 'primary'}
      onPress={() => onClose(true)}
    />
    <Button label={cancelLabel} variant="outline" onPress={() => onClose(false)} />
  </>
);

export default ConfirmationSheet;
