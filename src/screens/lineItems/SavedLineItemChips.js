import {Chip, ChipRow, ThemedText} from '~components/Common';
import useSavedLineItems from '~hooks/useSavedLineItems';
import {getSavedLineItemInputs} from './lineItemForm';

const SavedLineItemChips = ({form}) => {
  const {savedLineItems} = useSavedLineItems();

  if (savedLineItems.length === 0) {
    return null;
  }
  return (
    <>
      <ThemedText variant="label">Start from a saved extra</ThemedText>
      <ChipRow role="radiogroup" aria-label="Saved extras">
        {savedLineItems.map(savedLineItem => (
          <Chip
            key={savedLineItem.id}
            role="radio"
            label={savedLineItem.name}
            isSelected={savedLineItem.name === form.inputs.name}
            onPress={() =>
              form.setInputs({...form.inputs, ...getSavedLineItemInputs(savedLineItem)})
            }
          />
        ))}
      </ChipRow>
    </>
  );
};

export default SavedLineItemChips;
