import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState} from 'react';
import {Button, ToneIcon} from '~components/Common';
import SheetHeading from '~components/Sheets/SheetHeading';
import {formatCount} from '~domain/numbers';
import useAccount from '~hooks/backup/useAccount';
import ErrorNotice from './ErrorNotice';

const describeDeletedBackups = backups => {
  if (!backups) {
    return ' and all of its backups';
  }
  return backups.length > 0 ? ` and its ${formatCount(backups.length, 'backup')}` : '';
};

/** Closes with true once the account is deleted. `backups` is null while the list is unknown. */
const DeleteAccountSheet = ({title, email, backups, onClose}) => {
  const {deleteAccount} = useAccount();
  const [{isDeleting, error}, setRequest] = useState({isDeleting: false, error: null});

  const submitDeletion = async () => {
    setRequest({isDeleting: true, error: null});
    try {
      await deleteAccount();
      onClose(true);
    } catch (deletionError) {
      // After a 401 the code screen is already behind this sheet.
      if (deletionError.code === 'unauthorized') {
        onClose(false);
        return;
      }
      setRequest({isDeleting: false, error: deletionError});
    }
  };

  return (
    <>
      <ToneIcon icon={TriangleAlert} tone="warning" />
      <SheetHeading
        title={title}
        message={`The account for ${email}${describeDeletedBackups(backups)} will be deleted for good. The bids on this phone stay here.`}
      />
      {error && <ErrorNotice error={error} />}
      <Button
        label="Delete for good"
        variant="destructive"
        isBusy={isDeleting}
        onPress={submitDeletion}
      />
      <Button label="Cancel" variant="outline" isDisabled={isDeleting} onPress={onClose} />
    </>
  );
};

export default DeleteAccountSheet;
