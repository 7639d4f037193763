import CircleAlert from 'lucide-react-native/icons/circle-alert';
import History from 'lucide-react-native/icons/history';
import {Button, ListCard, ListRow, Spinner, ThemedText} from '~components/Common';
import {formatBackupTime} from '~domain/backup/dates';
import {MAX_BACKUP_COUNT} from '~domain/backup/payload';
import {formatCount} from '~domain/numbers';
import {capitalizeText} from '~domain/text';
import useAccount from '~hooks/backup/useAccount';
import useNow from '~hooks/ui/useNow';
import {describeError} from './describeError';
import StatusCard from './StatusCard';

const BackupList = ({list: {backups, error, reloadBackups}, isDisabled, onRestore}) => {
  const now = useNow();
  const {signOut} = useAccount();

  if (error) {
    const {title, message} = describeError(error);
    return (
      <StatusCard
        icon={CircleAlert}
        tone="neutral"
        title="Can't show your backups"
        message={`${title}. ${message}`}>
        <Button label="Reload" variant="outline" isDisabled={isDisabled} onPress={reloadBackups} />
      </StatusCard>
    );
  }
  if (!backups) {
    return <Spinner label="Loading your backups" />;
  }
  if (backups.length === 0) {
    return (
      <StatusCard
        icon={History}
        tone="neutral"
        title="No backups yet"
        message="If you backed up another phone, sign in with the email you used there.">
        <Button
          label="Use a different email"
          variant="link"
          isDisabled={isDisabled}
          onPress={signOut}
        />
      </StatusCard>
    );
  }

  return (
    <>
      <ListCard>
        {backups.map(backup => (
          <ListRow
            key={backup.id}
            icon={History}
            title={capitalizeText(formatBackupTime(backup.createdAt, now))}
            subtitle={formatCount(backup.bidCount, 'bid')}
            isDisabled={isDisabled}
            onPress={() => onRestore(backup)}
          />
        ))}
      </ListCard>
      <ThemedText variant="caption" color="textSecondary" align="center">
        Your latest {MAX_BACKUP_COUNT} backups are kept.
      </ThemedText>
    </>
  );
};

export default BackupList;
