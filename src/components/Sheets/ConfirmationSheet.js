import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Button, ToneIcon} from '~components/Common';
import useIsRecentlyChanged from '~hooks/ui/useIsRecentlyChanged';
import SheetHeading from './SheetHeading';

const ConfirmationSheet = ({
  icon = TriangleAlert,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onClose,
}) => {
  // These buttons appear where Save or a menu's Delete was, so a double tap would answer unread.
  const isOpening = useIsRecentlyChanged(title);

  return (
    <>
      <ToneIcon icon={icon} tone={isDestructive ? 'warning' : 'info'} />
      <SheetHeading title={title} message={message} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isPressIgnored={isOpening}
        onPress={() => onClose(true)}
      />
      <Button
        label={cancelLabel}
        variant="outline"
        isPressIgnored={isOpening}
        onPress={() => onClose(false)}
      />
    </>
  );
};

export default ConfirmationSheet;
