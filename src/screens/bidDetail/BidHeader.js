import {StyleSheet, View} from 'react-native';
import BidStatusBadge from '~components/BidStatusBadge';
import {ThemedText} from '~components/Common';
import {HeaderPanel, StackHeader} from '~components/Layout';
import {formatMoney} from '~domain/numbers';
import {spacing} from '~theme';
import BidMetrics from './BidMetrics';
import useBidMenuItems from './useBidMenuItems';

const BidHeader = ({bid, totals, hasMetrics}) => {
  const menuItems = useBidMenuItems(bid);
  const subtitle = [`#${bid.number}`, bid.jobName].filter(Boolean).join(' · ');

  return (
    <StackHeader title={bid.customer.name} subtitle={subtitle} menuItems={menuItems}>
      <View style={styles.totalRow}>
        <ThemedText
          role="heading"
          variant="display"
          color="onHeader"
          numberOfLines={1}
          adjustsFontSizeToFit>
          {formatMoney(totals.totalCents)}
        </ThemedText>
        <BidStatusBadge status={bid.status} />
      </View>
      {hasMetrics && (
        <HeaderPanel>
          <BidMetrics totals={totals} isOnHeader />
        </HeaderPanel>
      )}
    </StackHeader>
  );
};

const styles = StyleSheet.create({
  totalRow: {
    alignItems: 'center',
    gap: spacing.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});

export default BidHeader;
