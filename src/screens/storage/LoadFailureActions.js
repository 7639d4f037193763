import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useState} from 'react';
import {Button, Notice} from '~components/Common';
import {Footer} from '~components/Layout';
import useStorageStatus from '~hooks/storage/useStorageStatus';
import useConfirmation from '~hooks/ui/useConfirmation';

const START_EMPTY_CONFIRMATION = {
  title: 'Start empty, with no bids?',
  message:
    "Your bids and settings won't be erased from this phone, but Bullfloat will no longer show them. You can restore a backup on the next screen.",
  confirmLabel: 'Start with no bids',
  isDestructive: true,
};

const LoadFailureActions = ({retryFailureMessage}) => {
  const {retryLoad, startEmpty} = useStorageStatus();
  const askConfirmation = useConfirmation();
  const [errorMessage, setErrorMessage] = useState(null);
  const [isLoading, setIsLoading] = useState(false);

  const loadAgain = async () => {
    setIsLoading(true);
    const isLoaded = await retryLoad();
    setErrorMessage(isLoaded ? null : retryFailureMessage);
    setIsLoading(false);
  };

  const confirmStartEmpty = async () => {
    if (await askConfirmation(START_EMPTY_CONFIRMATION)) {
      await startEmpty().catch(() =>
        setErrorMessage("Couldn't start empty. Your phone may be full."),
      );
    }
  };

  return (
    <Footer>
      {errorMessage !== null && <Notice tone="error" icon={CircleAlert} message={errorMessage} />}
      <Button label="Try again" isBusy={isLoading} onPress={loadAgain} />
      <Button
        label="Start empty"
        variant="link"
        isDisabled={isLoading}
        onPress={confirmStartEmpty}
      />
    </Footer>
  );
};

export default LoadFailureActions;
