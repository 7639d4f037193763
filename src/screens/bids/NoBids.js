import Plus from 'lucide-react-native/icons/plus';
import {Button, StateMessage} from '~components/Common';
import SlabIllustration from './SlabIllustration';

const NoBids = ({onCreateBid}) => (
  <StateMessage
    illustration={<SlabIllustration />}
    title="No bids yet"
    message="Measure the job, and Bullfloat works out the concrete, steel, labor and price.">
    <Button label="New Bid" icon={Plus} variant="accent" onPress={onCreateBid} />
  </StateMessage>
);

export default NoBids;
