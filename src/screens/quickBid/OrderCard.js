import Truck from 'lucide-react-native/icons/truck';
import {Card, RowContent} from '~components/Common';
import {formatInches, formatPercent, formatVolume} from '~domain/numbers';

const OrderCard = ({order: {concreteOrderYd, thicknessIn, wastePct}}) => (
  <Card accessible>
    <RowContent
      icon={Truck}
      title={`About ${formatVolume(concreteOrderYd)} to order`}
      subtitle={`${formatInches(thicknessIn)} thick with ${formatPercent(wastePct)} waste`}
    />
  </Card>
);

export default OrderCard;
