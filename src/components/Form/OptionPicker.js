import {Picker} from '@react-native-picker/picker';
import useTheme from '~hooks/ui/useTheme';
import {fonts} from '~theme';

/** The system's picker: a wheel on iOS and a dialog on Android. */
const OptionPicker = ({label, options, value, onChange, style}) => {
  const {colors} = useTheme();

  // The dialog follows the phone's theme, not the app's, so each item has both of its colors.
  return (
    <Picker
      aria-label={label}
      accessibilityLabel={label}
      selectedValue={value}
      onValueChange={selectedValue => onChange(selectedValue)}
      itemStyle={{color: colors.text, fontFamily: fonts.medium}}
      style={style}>
      {options.map(option => (
        <Picker.Item
          key={option.value}
          label={option.label}
          value={option.value}
          style={{backgroundColor: colors.surface, color: colors.text}}
        />
      ))}
    </Picker>
  );
};

export default OptionPicker;
