import CloudDownload from 'lucide-react-native/icons/cloud-download';
import {formatBackupTime} from '~domain/backup/dates';
import {formatCount} from '~domain/numbers';
import useBackups from '~hooks/backup/useBackups';
import useCompanyProfile from '~hooks/settings/useCompanyProfile';
import useConfirmation from '~hooks/ui/useConfirmation';
import useToast from '~hooks/ui/useToast';

const describeBackup = ({bidCount, createdAt}) =>
  `the ${formatCount(bidCount, 'bid')} from ${formatBackupTime(createdAt, new Date())}`;

/** Starts transfers after their confirmations. `backups` is null while the list is unknown. */
const useTransferActions = backups => {
  const {profile} = useCompanyProfile();
  const {localBidCount, needsSafetyBackup, transfer, createBackup, restoreBackup} = useBackups();
  const askConfirmation = useConfirmation();
  const showToast = useToast();

  const confirmEmptyBackup = () =>
    askConfirmation({
      title: 'Back up a phone with no bids?',
      message:
        'Your newest backup would have no bids in it. To get your bids onto this phone, restore a backup instead.',
      confirmLabel: 'Back up anyway',
      isDestructive: true,
    });

  const confirmFirstRestore = backup =>
    askConfirmation({
      icon: CloudDownload,
      title: 'Restore this backup?',
      message: `This phone will get ${describeBackup(backup)}, with your company profile and prices.`,
      confirmLabel: 'Restore',
    });

  const confirmReplacement = backup => {
    const localBids = localBidCount > 0 ? `${formatCount(localBidCount, 'bid')} and your ` : '';
    const safetyNote = needsSafetyBackup ? ' This phone will be backed up first.' : '';
    return askConfirmation({
      title: "Replace what's on this phone?",
      message: `Your ${localBids}settings will be replaced by ${describeBackup(backup)}.${safetyNote}`,
      confirmLabel: 'Replace and restore',
      isDestructive: true,
    });
  };

  const runBackup = async () => {
    if (await createBackup()) {
      showToast('Backup complete');
    }
  };

  const startRestore = async backup => {
    const isConfirmed = await (profile ? confirmReplacement(backup) : confirmFirstRestore(backup));
    if (isConfirmed && (await restoreBackup(backup))) {
      showToast('Backup restored');
    }
  };

  return {
    startBackup: async () => {
      if (localBidCount > 0 || backups?.length === 0 || (await confirmEmptyBackup())) {
        await runBackup();
      }
    },
    startRestore,
    // The failure outlives the screen, so the phone may hold new bids by now: a restore asks again.
    retryTransfer: () =>
      transfer.kind === 'restore' ? startRestore(transfer.source) : runBackup(),
  };
};

export default useTransferActions;
