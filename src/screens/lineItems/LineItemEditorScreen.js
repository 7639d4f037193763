import Bookmark from 'lucide-react-native/icons/bookmark';
import {v4 as createId} from 'uuid';
import {FormScreen, SubmitButton, ToggleCard} from '~components/Form';
import {StackHeader} from '~components/Layout';
import MoneyRow from '~components/MoneyRow';
import {formatBidSubtitle} from '~domain/bidList';
import {findByName, removeById, upsertById} from '~domain/collections';
import useBid from '~hooks/bids/useBid';
import useBidActions from '~hooks/bids/useBidActions';
import useScreenForm from '~hooks/forms/useScreenForm';
import useSavedLineItems from '~hooks/settings/useSavedLineItems';
import useEntitlementGate from '~hooks/subscription/useEntitlementGate';
import useDeleteMenuItem from '~hooks/ui/useDeleteMenuItem';
import LineItemFields from './LineItemFields';
import {calculateAmountCents, getLineItemInputs, lineItemFormSchema} from './lineItemForm';
import SavedLineItemChips from './SavedLineItemChips';

const LineItemEditorScreen = ({route}) => {
  const {bidId, lineItemId} = route.params;
  const {bid} = useBid(bidId);
  const {saveScope} = useBidActions(bidId);
  const {savedLineItems, addSavedLineItem} = useSavedLineItems();
  const createDeleteMenuItem = useDeleteMenuItem();
  const withEntitlement = useEntitlementGate();
  const lineItem = bid.lineItems.find(({id}) => id === lineItemId);
  const form = useScreenForm(lineItemFormSchema, getLineItemInputs(lineItem));
  const amountCents = calculateAmountCents(form.inputs);
  const isNameSaved = Boolean(findByName(savedLineItems, form.inputs.name.trim()));

  const saveLineItem = async ({isReusable, ...fields}) => {
    const lineItems = upsertById(bid.lineItems, {id: lineItemId ?? createId(), ...fields});
    if (!(await saveScope({lineItems}))) {
      return;
    }
    if (isReusable) {
      addSavedLineItem(fields);
    }
    form.closeScreen();
  };

  const deleteLineItem = async () => {
    if (await saveScope({lineItems: removeById(bid.lineItems, lineItemId)})) {
      form.closeScreen();
    }
  };

  const deleteMenuItem = createDeleteMenuItem({
    noun: 'extra',
    message: 'Its cost comes off this bid.',
    onDelete: withEntitlement(deleteLineItem),
  });

  const header = (
    <StackHeader
      title={lineItemId ? 'Edit Extra' : 'New Extra'}
      subtitle={formatBidSubtitle(bid)}
      menuItems={lineItemId && [deleteMenuItem]}
    />
  );

  const footer = (
    <>
      {amountCents !== null && <MoneyRow variant="total" label="Amount" cents={amountCents} />}
      <SubmitButton form={form} onSubmit={withEntitlement(saveLineItem)} />
    </>
  );

  return (
    <FormScreen header={header} footer={footer}>
      {!lineItemId && <SavedLineItemChips form={form} />}
      <LineItemFields form={form} hasQuantity />
      <ToggleCard
        form={form}
        name="isReusable"
        icon={Bookmark}
        title="Save for other bids"
        subtitle={isNameSaved ? 'Updates your saved extra' : 'Add it in one tap next time'}
      />
    </FormScreen>
  );
};

export default LineItemEditorScreen;
