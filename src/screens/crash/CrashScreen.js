import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useEffect} from 'react';
import {Button, StateMessage} from '~components/Common';
import {BrandHeader, Screen} from '~components/Layout';
import useServices from '~hooks/useServices';

const CrashScreen = ({onRetry}) => {
  const {splash} = useServices();

  // After an error in the first render, the splash would still cover this screen.
  useEffect(() => {
    splash.hide();
  }, [splash]);

  return (
    <Screen header={<BrandHeader />}>
      <StateMessage
        icon={TriangleAlert}
        tone="warning"
        title="Something went wrong"
        message="Everything you saved is still on this phone.">
        <Button label="Try again" onPress={onRetry} />
      </StateMessage>
    </Screen>
  );
};

export default CrashScreen;
