import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import {StateMessage} from '~components/Common';
import {BrandHeader, Screen} from '~components/Layout';
import UpdateButton from '~components/UpdateButton';
import LoadFailureActions from './LoadFailureActions';

const NewerVersionScreen = () => (
  <Screen
    header={<BrandHeader />}
    footer={<LoadFailureActions retryFailureMessage="Bullfloat still needs the update." />}>
    <StateMessage
      icon={CircleArrowUp}
      tone="info"
      title="Update Bullfloat"
      message="Your bids were saved by a newer version. Update the app from your app store, and they will all be here.">
      <UpdateButton variant="accent" />
    </StateMessage>
  </Screen>
);

export default NewerVersionScreen;
