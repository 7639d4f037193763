import {ChipGroup, ThemedText} from '~components/Common';
import {findByName} from '~domain/collections';
import useSavedLineItems from '~hooks/settings/useSavedLineItems';
import {getSavedLineItemInputs} from './lineItemForm';

const SavedLineItemChips = ({form}) => {
  const {savedLineItems} = useSavedLineItems();

  const selectSavedLineItem = name =>
    form.setInputs({...form.inputs, ...getSavedLineItemInputs(findByName(savedLineItems, name))});

  if (savedLineItems.length === 0) {
    return null;
  }
  return (
    <>
      <ThemedText variant="label">Start from a saved extra</ThemedText>
      <ChipGroup
        label="Saved extras"
        options={savedLineItems.map(({name}) => ({value: name, label: name}))}
        value={form.inputs.name}
        onChange={selectSavedLineItem}
      />
    </>
  );
};

export default SavedLineItemChips;
