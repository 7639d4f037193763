import {useState} from 'react';
import {FormScreen, SubmitButton} from '~components/Form';
import {StackHeader} from '~components/Layout';
import {removeById} from '~domain/collections';
import useScreenForm from '~hooks/forms/useScreenForm';
import useSavedLineItems from '~hooks/settings/useSavedLineItems';
import useDeleteMenuItem from '~hooks/ui/useDeleteMenuItem';
import LineItemFields from './LineItemFields';
import {createSavedLineItemFormSchema, getSavedLineItemInputs} from './lineItemForm';

const SavedLineItemEditorScreen = ({route}) => {
  const savedLineItemId = route.params?.savedLineItemId;
  const {savedLineItems, addSavedLineItem, updateSavedLineItem, deleteSavedLineItem} =
    useSavedLineItems();
  const createDeleteMenuItem = useDeleteMenuItem();
  const savedLineItem = savedLineItems.find(({id}) => id === savedLineItemId);
  // Created once, or a new name would count as taken while the screen closes after Save.
  const [schema] = useState(() =>
    createSavedLineItemFormSchema(removeById(savedLineItems, savedLineItemId)),
  );
  const form = useScreenForm(schema, getSavedLineItemInputs(savedLineItem));

  const submitFields = fields => {
    if (savedLineItemId) {
      updateSavedLineItem({id: savedLineItemId, ...fields});
    } else {
      addSavedLineItem(fields);
    }
    form.closeScreen();
  };

  const deleteMenuItem = createDeleteMenuItem({
    noun: 'extra',
    message: 'Bids that already have it keep it.',
    onDelete: () => {
      deleteSavedLineItem(savedLineItemId);
      form.closeScreen();
    },
  });

  const header = savedLineItemId ? (
    <StackHeader
      title="Edit saved extra"
      subtitle="Existing bids stay as they are"
      menuItems={[deleteMenuItem]}
    />
  ) : (
    <StackHeader title="New saved extra" />
  );

  return (
    <FormScreen header={header} footer={<SubmitButton form={form} onSubmit={submitFields} />}>
      <LineItemFields form={form} />
    </FormScreen>
  );
};

export default SavedLineItemEditorScreen;
