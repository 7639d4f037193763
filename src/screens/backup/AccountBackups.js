import {GroupHeading} from '~components/Common';
import {Screen} from '~components/Layout';
import useBackupList from '~hooks/backup/useBackupList';
import useBackups from '~hooks/backup/useBackups';
import useCompanyProfile from '~hooks/settings/useCompanyProfile';
import AccountHeader from './AccountHeader';
import BackupList from './BackupList';
import ErrorNotice from './ErrorNotice';
import LastBackupCard from './LastBackupCard';
import RestoreProgress from './RestoreProgress';
import useTransferActions from './useTransferActions';

const AccountBackups = () => {
  const {profile} = useCompanyProfile();
  const {transfer, isTransferRunning, dismissTransferError} = useBackups();
  const list = useBackupList();
  const {startBackup, startRestore, retryTransfer} = useTransferActions(list.backups);

  if (isTransferRunning && transfer.kind === 'restore') {
    return <RestoreProgress transfer={transfer} />;
  }

  return (
    <Screen header={<AccountHeader backups={list.backups} isMenuHidden={isTransferRunning} />}>
      {transfer.error && (
        <ErrorNotice
          error={transfer.error}
          outcome="Nothing on this phone has changed."
          onRetry={retryTransfer}
          onDismiss={dismissTransferError}
        />
      )}
      {profile && <LastBackupCard onBackUp={startBackup} />}
      <GroupHeading title="Restore" />
      <BackupList list={list} isDisabled={isTransferRunning} onRestore={startRestore} />
    </Screen>
  );
};

export default AccountBackups;
