import {FormScreen, SubmitButton} from '~components/Form';
import {StackHeader} from '~components/Layout';
import {formatBidSubtitle} from '~domain/bidList';
import useBid from '~hooks/bids/useBid';
import useBidActions from '~hooks/bids/useBidActions';
import useCreateBid from '~hooks/bids/useCreateBid';
import useScreenForm from '~hooks/forms/useScreenForm';
import useEntitlementGate from '~hooks/subscription/useEntitlementGate';
import BidFields from './BidFields';
import {bidFormSchema, getBidInputs} from './bidForm';

const BidFormScreen = ({navigation, route}) => {
  const bidId = route.params?.bidId;
  const {bid} = useBid(bidId);
  const {editBid} = useBidActions(bidId);
  const createBid = useCreateBid();
  const withEntitlement = useEntitlementGate();
  const form = useScreenForm(bidFormSchema, getBidInputs(bid));

  const saveNewBid = fields => {
    const newBidId = createBid(fields);
    form.closeScreen(() => navigation.replace('BidDetail', {bidId: newBidId}));
  };

  const saveChanges = fields => {
    editBid(fields);
    form.closeScreen();
  };

  const header = bid ? (
    <StackHeader title="Edit Bid" subtitle={formatBidSubtitle(bid)} />
  ) : (
    <StackHeader title="New Bid" subtitle="A name is enough to start" />
  );

  return (
    <FormScreen
      header={header}
      footer={
        <SubmitButton form={form} onSubmit={withEntitlement(bid ? saveChanges : saveNewBid)} />
      }>
      <BidFields form={form} isNewBid={!bid} />
    </FormScreen>
  );
};

export default BidFormScreen;
