import {ListRow} from '~components/Common';
import {ADD_ONS} from '~domain/estimate';
import {formatMoney} from '~domain/numbers';

const describeRate = ({pricePerSqftCents, addOns}) =>
  [`${formatMoney(pricePerSqftCents)} per ft²`, ...addOns.map(kind => ADD_ONS[kind].label)].join(
    ' · ',
  );

const QuickRateRow = ({rate, onPress}) => (
  <ListRow title={rate.jobType} subtitle={describeRate(rate)} onPress={onPress} />
);

export default QuickRateRow;
