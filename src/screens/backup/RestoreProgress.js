import {usePreventRemove} from '@react-navigation/native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import {Spinner, StateMessage} from '~components/Common';
import {Screen} from '~components/Layout';
import useAccount from '~hooks/backup/useAccount';
import useToast from '~hooks/ui/useToast';
import BackupHeader from './BackupHeader';
import UploadProgress from './UploadProgress';

const TITLE_BY_STEP = {
  download: 'Getting your backup',
  upload: 'Backing up this phone first',
  save: 'Restoring your bids',
};

const RestoreProgress = ({transfer: {step, uploadedFraction}}) => {
  const {email} = useAccount();
  const showToast = useToast();

  // The restore would replace a bid that the user opened meanwhile.
  usePreventRemove(true, () => showToast('Wait for the restore to finish', 'error'));

  return (
    <Screen header={<BackupHeader subtitle={email} />}>
      <StateMessage
        icon={CloudDownload}
        tone="info"
        title={TITLE_BY_STEP[step]}
        message="Keep the app open until it's done. If it closes early, nothing is lost.">
        {step === 'upload' ? (
          <UploadProgress fraction={uploadedFraction} />
        ) : (
          <Spinner label="Restoring" />
        )}
      </StateMessage>
    </Screen>
  );
};

export default RestoreProgress;
