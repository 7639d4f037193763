import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {Button, Notice} from '~components/Common';
import {isSnapshotOutdated} from '~domain/bids';
import {calculateTotals} from '~domain/estimate';
import {formatMoney} from '~domain/numbers';
import useBidActions from '~hooks/bids/useBidActions';
import useSettings from '~hooks/settings/useSettings';
import useEntitlementGate from '~hooks/subscription/useEntitlementGate';
import useConfirmation from '~hooks/ui/useConfirmation';

const describeTotalChange = (oldTotalCents, newTotalCents) =>
  oldTotalCents === newTotalCents
    ? `The total stays at ${formatMoney(oldTotalCents)}.`
    : `The total goes from ${formatMoney(oldTotalCents)} to ${formatMoney(newTotalCents)}.`;

const OutdatedPricesNotice = ({bid}) => {
  const {settings} = useSettings();
  const {updatePrices} = useBidActions(bid.id);
  const withEntitlement = useEntitlementGate();
  const askConfirmation = useConfirmation();

  if (!isSnapshotOutdated(bid, settings)) {
    return null;
  }

  const confirmUpdate = async () => {
    const {totalCents} = calculateTotals(bid, settings.rates);
    const totalChange = describeTotalChange(bid.totals.totalCents, totalCents);
    const isConfirmed = await askConfirmation({
      icon: RefreshCw,
      title: 'Update to current prices?',
      message: `${totalChange} The quote also takes your current terms, mix and validity.`,
      confirmLabel: 'Update prices',
    });
    if (isConfirmed) {
      updatePrices();
    }
  };

  return (
    <Notice
      tone="neutral"
      icon={RefreshCw}
      message="Your prices or quote settings have changed. This bid keeps the old ones.">
      <Button
        label="Update to current prices"
        variant="surface"
        onPress={withEntitlement(confirmUpdate)}
      />
    </Notice>
  );
};

export default OutdatedPricesNotice;
