import {useNavigation} from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import {Button, Notice} from '~components/Common';
import useBackupPrompt from '~hooks/backup/useBackupPrompt';

const BackupPrompt = () => {
  const navigation = useNavigation();
  const {isDue, dismissPrompt} = useBackupPrompt();
  if (!isDue) {
    return null;
  }

  return (
    <Notice
      tone="neutral"
      icon={CloudUpload}
      message="Some of your work has gone two weeks or more without a backup."
      onDismiss={dismissPrompt}>
      <Button label="Back up" variant="surface" onPress={() => navigation.navigate('Backup')} />
    </Notice>
  );
};

export default BackupPrompt;
