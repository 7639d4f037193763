import FileText from 'lucide-react-native/icons/file-text';
import {Button} from '~components/Common';
import {FormScreen, SubmitButton} from '~components/Form';
import {formatMoney} from '~domain/numbers';
import useQuickBid from '~hooks/bids/useQuickBid';
import useSettings from '~hooks/settings/useSettings';
import useEntitlementGate from '~hooks/subscription/useEntitlementGate';
import useSheet from '~hooks/ui/useSheet';
import CustomerNameSheet from './CustomerNameSheet';
import OrderCard from './OrderCard';
import PriceFields from './PriceFields';
import QuickBidHeader from './QuickBidHeader';
import SizeFields from './SizeFields';

const QuickBidScreen = ({navigation}) => {
  const {settings} = useSettings();
  const {form, price, order, convertToBid, clearInputs} = useQuickBid();
  const showSheet = useSheet();
  const withEntitlement = useEntitlementGate();

  const openNewBid = withEntitlement(customerName => {
    navigation.navigate('BidDetail', {bidId: convertToBid(customerName)});
    clearInputs();
  });

  const askCustomerName = withEntitlement(async () => {
    const customer = await showSheet(CustomerNameSheet, {
      title: 'Who is this bid for?',
      message: `It starts as a draft at ${formatMoney(price.totalCents)} before tax.`,
    });
    if (customer) {
      openNewBid(customer.name);
    }
  });

  return (
    <FormScreen header={<QuickBidHeader price={price} isTaxed={settings.taxPct > 0} />}>
      <SizeFields form={form} />
      <PriceFields form={form} quickRates={settings.quickRates} />
      {order && <OrderCard order={order} />}
      <SubmitButton
        form={form}
        label="Convert to Bid"
        icon={FileText}
        variant="accent"
        onSubmit={askCustomerName}
      />
      <Button label="Clear" variant="link" onPress={clearInputs} />
    </FormScreen>
  );
};

export default QuickBidScreen;
