import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {Platform, StyleSheet, View} from 'react-native';
import {Icon, ThemedText, Touchable} from '~components/Common';
import useFormInput from '~hooks/forms/useFormInput';
import useSheet from '~hooks/ui/useSheet';
import {spacing} from '~theme';
import FieldFrame from './FieldFrame';
import OptionPicker from './OptionPicker';
import PickerWheelSheet from './PickerWheelSheet';

/** A choice of one among `options`, each {value, label} with a string value. */
const PickerField = ({form, name, label, options, onChange}) => {
  const {input, setInput} = useFormInput({form, name, label});
  const showSheet = useSheet();
  const selectedLabel = options.find(option => option.value === input)?.label;

  const selectValue = value => {
    setInput(value);
    onChange?.(value);
  };

  const showWheel = () =>
    showSheet(PickerWheelSheet, {
      title: label,
      options,
      initialValue: input,
      onChange: selectValue,
    });

  const selection = (
    <>
      <ThemedText variant="input" numberOfLines={1} style={styles.value}>
        {selectedLabel}
      </ThemedText>
      <Icon icon={ChevronDown} color="textSecondary" />
    </>
  );

  // The wheel of iOS is 216 pt tall, so it opens in a sheet.
  if (Platform.OS === 'ios') {
    return (
      <FieldFrame label={label}>
        <Touchable label={`${label}, ${selectedLabel}`} onPress={showWheel} style={styles.row}>
          {selection}
        </Touchable>
      </FieldFrame>
    );
  }

  // Android's picker opens its own dialog, so it lies unseen over the themed field.
  return (
    <FieldFrame label={label}>
      <View aria-hidden style={styles.row}>
        {selection}
      </View>
      <OptionPicker
        label={label}
        options={options}
        value={input}
        onChange={selectValue}
        style={styles.overlay}
      />
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  row: {alignItems: 'center', flex: 1, flexDirection: 'row', paddingHorizontal: spacing.md},
  value: {flex: 1},
  // TalkBack skips a view whose opacity is 0.
  overlay: {height: '100%', opacity: 0.01, position: 'absolute', width: '100%'},
});

export default PickerField;
