import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import {ToggleCard} from '~components/Form';

const RebarCard = ({kind, ...props}) => (
  <ToggleCard name={`${kind}.rebar.enabled`} icon={Grid3x3} title="Rebar" {...props} />
);

export default RebarCard;
