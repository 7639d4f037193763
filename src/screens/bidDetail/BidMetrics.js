import {StyleSheet, View} from 'react-native';
import {Metric} from '~components/Common';
import {calculatePricePerSqftCents} from '~domain/bids';
import {formatHours, formatMoney, formatVolume} from '~domain/numbers';
import {spacing} from '~theme';

const BidMetrics = ({totals, isOnHeader}) => {
  const pricePerSqftCents = calculatePricePerSqftCents(totals);

  return (
    <View style={styles.row}>
      <Metric
        value={pricePerSqftCents === null ? '—' : formatMoney(pricePerSqftCents)}
        label="per ft²"
        isOnHeader={isOnHeader}
      />
      <Metric
        value={formatVolume(totals.concreteOrderYd)}
        label="to order"
        isOnHeader={isOnHeader}
      />
      <Metric value={formatHours(totals.laborHours)} label="crew hours" isOnHeader={isOnHeader} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, justifyContent: 'space-between'},
});

export default BidMetrics;
