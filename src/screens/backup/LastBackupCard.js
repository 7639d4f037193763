import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import {Button} from '~components/Common';
import {formatBackupTime} from '~domain/backup/dates';
import {formatCount} from '~domain/numbers';
import useBackups from '~hooks/backup/useBackups';
import useNow from '~hooks/ui/useNow';
import {describeChanges} from './describeChanges';
import StatusCard from './StatusCard';
import UploadProgress from './UploadProgress';

const LastBackupCard = ({onBackUp}) => {
  const now = useNow();
  const {lastBackup, changes, localBidCount, transfer, isTransferRunning} = useBackups();

  if (isTransferRunning) {
    return (
      <StatusCard
        icon={CloudUpload}
        tone="info"
        title="Backing up…"
        message="Keep the app open until it's done">
        <UploadProgress fraction={transfer.uploadedFraction} />
      </StatusCard>
    );
  }

  const backUpButton = <Button label="Back up now" icon={CloudUpload} onPress={onBackUp} />;

  if (!lastBackup) {
    const localBids = localBidCount > 0 ? `${formatCount(localBidCount, 'bid')} and your ` : '';
    return (
      <StatusCard
        icon={CloudOff}
        tone="warning"
        title="This phone isn't backed up"
        message={`Back up your ${localBids}settings`}>
        {backUpButton}
      </StatusCard>
    );
  }

  const time = formatBackupTime(lastBackup.createdAt, now);
  return (
    <StatusCard
      icon={CloudCheck}
      tone="success"
      title={lastBackup.isRestored ? `Restored from ${time}` : `Last backup ${time}`}
      message={describeChanges(changes)}>
      {backUpButton}
    </StatusCard>
  );
};

export default LastBackupCard;
