import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import useFormInput from '~hooks/forms/useFormInput';
import useThemedStyles from '~hooks/ui/useThemedStyles';
import {spacing} from '~theme';
import FieldFrame from './FieldFrame';
import FieldInput, {DECIMAL_INPUT_PROPS} from './FieldInput';

// A box with a long number takes more of the width, so that it still fits on a small phone.
// The unit and the padding are about three characters wide.
const getBoxFlex = text => Math.max(text.length, 2) + 3;

/** A feet box and an inches box, because the decimal keypad has no ' or " key. */
const LengthField = ({form, name, label, hint}) => {
  const styles = useThemedStyles(createStyles);
  const {input, setInput, error} = useFormInput({form, name, label});
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame label={label} isFocused={isFocused} error={error} hint={hint}>
      <FieldInput
        {...DECIMAL_INPUT_PROPS}
        label={`${label}, feet`}
        unit="ft"
        value={input.feet}
        onChangeText={feet => setInput({...input, feet})}
        onFocusChange={setIsFocused}
        style={[styles.feetBox, {flex: getBoxFlex(input.feet)}]}
      />
      <View style={styles.separator} />
      <FieldInput
        {...DECIMAL_INPUT_PROPS}
        label={`${label}, inches`}
        unit="in"
        value={input.inches}
        onChangeText={inches => setInput({...input, inches})}
        onFocusChange={setIsFocused}
        style={[styles.inchesBox, {flex: getBoxFlex(input.inches)}]}
      />
    </FieldFrame>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    feetBox: {paddingRight: spacing.sm},
    inchesBox: {paddingHorizontal: spacing.sm},
    separator: {backgroundColor: colors.border, height: spacing.xxl, width: 1},
  });

export default LengthField;
