import {useNavigation} from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import {memo} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import BidStatusBadge from '~components/BidStatusBadge';
import {Badge, Card, Divider, ThemedText, Touchable} from '~components/Common';
import {describeBidAge, BID_STATUS_LABELS} from '~domain/bidList';
import {isOverdue} from '~domain/bids';
import {formatMoney} from '~domain/numbers';
import useBid from '~hooks/bids/useBid';
import useSettings from '~hooks/settings/useSettings';
import {spacing} from '~theme';

/** Selects its own totals, so that a draft is priced only while its row is rendered. */
const BidRow = ({bidId, now}) => {
  const navigation = useNavigation();
  const {bid, totals} = useBid(bidId);
  const {settings} = useSettings();
  // A covered list keeps a deleted bid's id until it is shown again.
  if (!bid) {
    return null;
  }

  const {customer, jobName, number, status} = bid;
  const description = jobName || customer.siteAddress;
  const total = formatMoney(totals.totalCents);
  const isBidOverdue = isOverdue(bid, settings.followUpDays, now);
  const caption = `#${number} · ${describeBidAge(bid, now)}`;
  const statusLabel = isBidOverdue
    ? `${BID_STATUS_LABELS[status]}, Overdue`
    : BID_STATUS_LABELS[status];

  const openBid = () => {
    Keyboard.dismiss();
    navigation.navigate('BidDetail', {bidId});
  };

  return (
    <Touchable
      label={[customer.name, description, total, statusLabel, caption].filter(Boolean).join(', ')}
      onPress={openBid}
      style={styles.row}>
      <Card style={styles.card}>
        <View>
          <View style={styles.titleLine}>
            <ThemedText variant="heading" numberOfLines={2} style={styles.customerName}>
              {customer.name}
            </ThemedText>
            <ThemedText variant="heading">{total}</ThemedText>
          </View>
          {description !== '' && (
            <ThemedText variant="caption" color="textSecondary" numberOfLines={1}>
              {description}
            </ThemedText>
          )}
        </View>
        <Divider />
        <View style={styles.statusLine}>
          <View style={styles.badges}>
            <BidStatusBadge status={status} />
            {isBidOverdue && <Badge label="Overdue" icon={BellRing} tone="warning" />}
          </View>
          <ThemedText variant="caption" color="textSecondary">
            {caption}
          </ThemedText>
        </View>
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {marginTop: spacing.md},
  card: {gap: 10, paddingVertical: spacing.panel},
  titleLine: {flexDirection: 'row', gap: spacing.md, marginBottom: 2},
  customerName: {flex: 1},
  statusLine: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    justifyContent: 'space-between',
  },
  badges: {flexDirection: 'row', gap: spacing.sm},
});

export default memo(BidRow);
