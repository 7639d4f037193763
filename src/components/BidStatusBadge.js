import {Badge} from '~components/Common';
import {BID_STATUS_LABELS} from '~domain/bidList';

const STATUS_TONES = {draft: 'neutral', active: 'info', awarded: 'success', lost: 'error'};

const BidStatusBadge = ({status}) => (
  <Badge label={BID_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />
);

export default BidStatusBadge;
