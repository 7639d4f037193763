import CloudDownload from 'lucide-react-native/icons/cloud-download';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Power from 'lucide-react-native/icons/power';
import {Card, Divider, GroupHeading, RowContent} from '~components/Common';
import {BrandHeader, Screen} from '~components/Layout';
import LoadFailureActions from './LoadFailureActions';

const LoadFailureScreen = () => (
  <Screen
    header={<BrandHeader title="Your bids didn't open" subtitle="Nothing has been erased." />}
    footer={<LoadFailureActions retryFailureMessage="Your bids still didn't open." />}>
    <GroupHeading title="If it keeps happening" />
    <Card>
      <RowContent icon={Power} title="Restart your phone" subtitle="Then open Bullfloat again." />
      <Divider />
      <RowContent
        icon={HardDrive}
        title="Free up some space"
        subtitle="Remove videos or other apps. Deleting Bullfloat deletes your bids."
      />
      <Divider />
      <RowContent
        icon={CloudDownload}
        title="Use a backup"
        subtitle="Start empty, then choose Restore from a backup."
      />
    </Card>
  </Screen>
);

export default LoadFailureScreen;
