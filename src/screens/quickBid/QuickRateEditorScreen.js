import Trash2 from 'lucide-react-native/icons/trash-2';
import {useState} from 'react';
import {ThemedText} from '~components/Common';
import {AddOnsField, FormScreen, MoneyField, SubmitButton, TextField} from '~components/Form';
import {StackHeader} from '~components/Layout';
import {removeById} from '~domain/lists';
import {createQuickRateFormSchema, getQuickRateInputs} from '~domain/quickBid';
import useConfirmation from '~hooks/useConfirmation';
import useQuickRates from '~hooks/useQuickRates';
import useScreenForm from '~hooks/useScreenForm';

const QuickRateEditorScreen = ({route}) => {
  const rateId = route.params?.rateId;
  const {quickRates, saveRate, deleteRate} = useQuickRates();
  const askConfirmation = useConfirmation();
  const rate = quickRates.find(({id}) => id === rateId);
  // Created once: after Save, a new rate would be a duplicate of itself while the screen closes.
  const [schema] = useState(() => createQuickRateFormSchema(removeById(quickRates, rateId)));
  const form = useScreenForm(schema, getQuickRateInputs(rate));

  const submitRate = fields => {
    saveRate({...rate, ...fields});
    form.closeScreen();
  };

  const confirmDelete = async () => {
    const isConfirmed = await askConfirmation({
      title: `Delete ${rate.jobType}?`,
      message: 'It leaves Quick Bid. Bids you made with it stay as they are.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      form.closeScreen();
      deleteRate(rateId);
    }
  };

  const menuItems = rate && [
    {label: 'Delete job type', icon: Trash2, isDestructive: true, onSelect: confirmDelete},
  ];

  return (
    <FormScreen
      header={
        <StackHeader
          title={rateId ? 'Edit job type' : 'New job type'}
          subtitle="Quick Bid rates"
          menuItems={menuItems}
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
