import {useNavigation} from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import {Button, Notice} from '~components/Common';
import {formatList} from '~domain/text';
import useSettings from '~hooks/settings/useSettings';

const StartingValuesNotice = () => {
  const {navigate} = useNavigation();
  const {hasReviewedPrices, hasReviewedProductionRates} = useSettings().settings;
  const unreviewedNames = [
    !hasReviewedPrices && 'prices',
    !hasReviewedProductionRates && 'production rates',
  ].filter(Boolean);

  if (unreviewedNames.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="neutral"
      icon={Info}
      message={`Your ${formatList(unreviewedNames)} are starting values for a four-person crew.`}>
      {!hasReviewedPrices && (
        <Button label="Review prices" variant="surface" onPress={() => navigate('UnitPrices')} />
      )}
      {!hasReviewedProductionRates && (
        <Button
          label="Review rates"
          variant="surface"
          onPress={() => navigate('ProductionRates')}
        />
      )}
    </Notice>
  );
};

export default StartingValuesNotice;
