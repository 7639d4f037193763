import {StyleSheet, View} from 'react-native';
import {Card, Divider, GroupHeading} from '~components/Common';
import {describeCostBreakdown} from '~domain/estimate';
import {spacing} from '~theme';
import CostBar from './CostBar';
import CostCategoryRow from './CostCategoryRow';
import OutdatedPricesNotice from './OutdatedPricesNotice';
import PriceActions from './PriceActions';
import PriceSummary from './PriceSummary';
import StartingValuesNotice from './StartingValuesNotice';

const CostBreakdown = ({bid, totals}) => {
  const categories = describeCostBreakdown(totals);
  const hasCosts = categories.length > 0;

  // A price override can outlast the last section, and must stay editable.
  if (!hasCosts && bid.priceOverrideCents === null) {
    return null;
  }
  return (
    <>
      <GroupHeading title="Cost breakdown" />
      <Card style={styles.card}>
        {hasCosts && (
          <>
            <View>
              <CostBar categories={categories} />
              {categories.map(entry => (
                <CostCategoryRow key={entry.category} {...entry} />
              ))}
            </View>
            <Divider />
          </>
        )}
        <PriceSummary bid={bid} totals={totals} />
        <PriceActions bid={bid} />
      </Card>
      <OutdatedPricesNotice bid={bid} />
      <StartingValuesNotice />
    </>
  );
};

const styles = StyleSheet.create({card: {gap: spacing.sm, paddingBottom: spacing.xs}});

export default CostBreakdown;
