import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import {StateMessage} from '~components/Common';
import {BrandHeader, Screen} from '~components/Layout';
import LoadFailureActions from './LoadFailureActions';

const NewerVersionScreen = () => (
  <Screen
    header={<BrandHeader />}
    footer={<LoadFailureActions retryFailureMessage="Bullfloat still needs the update." />}>
    <StateMessage
      icon={CircleArrowUp}
      tone="info"
      title="Update Bullfloat"
      message="Your bids were saved by a newer version. Update the app from your app store, and they will all be here."
    />
  </Screen>
);

export default NewerVersionScreen;
