import {useState} from 'react';
import {ThemedText} from '~components/Common';
import {AddOnsField, FormScreen, MoneyField, SubmitButton, TextField} from '~components/Form';
import {StackHeader} from '~components/Layout';
import {removeById} from '~domain/collections';
import useScreenForm from '~hooks/forms/useScreenForm';
import useQuickRates from '~hooks/settings/useQuickRates';
import useDeleteMenuItem from '~hooks/ui/useDeleteMenuItem';
import {createQuickRateFormSchema, getQuickRateInputs} from './quickRateForm';

const QuickRateEditorScreen = ({route}) => {
  const rateId = route.params?.rateId;
  const {quickRates, saveRate, deleteRate} = useQuickRates();
  const createDeleteMenuItem = useDeleteMenuItem();
  const rate = quickRates.find(({id}) => id === rateId);
  // Created once: after Save, a new rate would be a duplicate of itself while the screen closes.
  const [schema] = useState(() => createQuickRateFormSchema(removeById(quickRates, rateId)));
  const form = useScreenForm(schema, getQuickRateInputs(rate));

  const submitRate = fields => {
    saveRate({...rate, ...fields});
    form.closeScreen();
  };

  const deleteMenuItem = createDeleteMenuItem({
    noun: 'job type',
    message: 'It leaves Quick Bid. Bids you made with it stay as they are.',
    onDelete: () => {
      form.closeScreen();
      deleteRate(rateId);
    },
  });

  return (
    <FormScreen
      header={
        <StackHeader
          title={rateId ? 'Edit job type' : 'New job type'}
          subtitle="Quick Bid rates"
          menuItems={rate && [deleteMenuItem]}
        />
      }
      footer={<SubmitButton form={form} onSubmit={submitRate} />}>
      <TextField
        form={form}
        name="jobType"
        label="Name"
        placeholder="Pool deck"
        autoFocus={!rateId}
        isRequired
      />
      <MoneyField
        form={form}
        name="pricePerSqftCents"
        label="Price"
        unit="per ft²"
        hint="What the customer pays before tax, add-ons included."
        isRequired
      />
      <AddOnsField form={form} name="addOns" />
      <ThemedText variant="caption" color="textSecondary">
        Add-ons go on the bid when you convert a Quick Bid.
      </ThemedText>
    </FormScreen>
  );
};

export default QuickRateEditorScreen;
