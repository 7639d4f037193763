import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import {StyleSheet, View} from 'react-native';
import {Card, Chip, ThemedText} from '~components/Common';
import {ADD_ONS} from '~domain/estimate';
import {ADD_ON_KINDS} from '~domain/schemas/values';
import useFormInput from '~hooks/forms/useFormInput';
import {sizes, spacing} from '~theme';

const AddOnsField = ({form, name}) => {
  const {input: addOns, setInput} = useFormInput({form, name, label: 'Add-ons'});

  const toggleAddOn = toggledKind =>
    setInput(
      ADD_ON_KINDS.filter(kind =>
        kind === toggledKind ? !addOns.includes(kind) : addOns.includes(kind),
      ),
    );

  return (
    <Card>
      <ThemedText variant="strong">Add-ons</ThemedText>
      <View style={styles.grid}>
        {ADD_ON_KINDS.map(kind => (
          <Chip
            key={kind}
            role="checkbox"
            label={ADD_ONS[kind].label}
            icon={addOns.includes(kind) ? SquareCheck : Square}
            isSelected={addOns.includes(kind)}
            onPress={() => toggleAddOn(kind)}
            style={styles.checkbox}
          />
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  checkbox: {
    flexBasis: '45%',
    flexGrow: 1,
    justifyContent: 'flex-start',
    minHeight: sizes.compactControl,
  },
});

export default AddOnsField;
