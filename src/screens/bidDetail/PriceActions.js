import Lock from 'lucide-react-native/icons/lock';
import {StyleSheet, View} from 'react-native';
import {Button} from '~components/Common';
import {formatShortDate} from '~domain/dates';
import useBid from '~hooks/bids/useBid';
import useBidActions from '~hooks/bids/useBidActions';
import useEntitlementGate from '~hooks/subscription/useEntitlementGate';
import useNow from '~hooks/ui/useNow';
import useSheet from '~hooks/ui/useSheet';
import {spacing} from '~theme';
import IconCaption from './IconCaption';
import PriceOverrideSheet from './PriceOverrideSheet';

const describeSnapshot = ({settingsSnapshot: {createdAt}, sentAt}, now) =>
  createdAt > sentAt
    ? `Prices updated on ${formatShortDate(createdAt, now)}`
    : `Prices as sent on ${formatShortDate(sentAt, now)}`;

const PriceActions = ({bid}) => {
  const {rates} = useBid(bid.id).bidSettings;
  const {editBid} = useBidActions(bid.id);
  const withEntitlement = useEntitlementGate();
  const showSheet = useSheet();
  const now = useNow();
  const title = bid.priceOverrideCents === null ? 'Set your own price' : 'Change your price';
  const saveOverride = withEntitlement(editBid);

  const editOverride = async () => {
    const changes = await showSheet(PriceOverrideSheet, {title, bid, rates});
    if (changes) {
      saveOverride(changes);
    }
  };

  return (
    <View style={styles.row}>
      {bid.status !== 'draft' && <IconCaption icon={Lock} text={describeSnapshot(bid, now)} />}
      <Button label={title} variant="link" onPress={withEntitlement(editOverride)} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: spacing.xs,
  },
});

export default PriceActions;
