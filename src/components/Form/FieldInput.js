import {useEffect, useRef} from 'react';
import {Platform, Pressable, StyleSheet, TextInput} from 'react-native';
import {KeyboardController} from 'react-native-keyboard-controller';
import {ThemedText} from '~components/Common';
import useTheme from '~hooks/ui/useTheme';
import {ANIMATION_DURATION_MS, fonts, MAX_FONT_SCALE, sizes, spacing, typography} from '~theme';

export const DECIMAL_INPUT_PROPS = {
  keyboardType: 'decimal-pad',
  autoComplete: 'off',
  selectTextOnFocus: true,
};

const getReturnKeyProps = ({keyboardType, multiline}) => {
  // For a keypad, iOS would add its own Next bar beneath the keyboard toolbar.
  if (multiline || (Platform.OS === 'ios' && keyboardType?.endsWith('-pad'))) {
    return {};
  }
  return {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => KeyboardController.setFocusTo('next'),
  };
};

/** A text input inside a FieldFrame. A tap on its `prefix` or `unit` focuses it too. */
const FieldInput = ({
  label,
  prefix,
  unit,
  autoFocus,
  selectTextOnFocus,
  onFocusChange,
  style,
  ...inputProps
}) => {
  const {colors, scheme} = useTheme();
  const inputRef = useRef(null);

  // Android opens no keyboard for a field that is focused before its sheet's window is.
  useEffect(() => {
    if (autoFocus) {
      const timer = setTimeout(() => inputRef.current.focus(), ANIMATION_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [autoFocus]);

  // TextInput's own selectTextOnFocus selects on Android when the box is next resized, in the
  // middle of typing, and on iOS ignores a focus from the keyboard toolbar.
  const handleFocus = () => {
    onFocusChange?.(true);
    if (selectTextOnFocus) {
      inputRef.current.setSelection(0, inputProps.value.length);
    }
  };

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current.focus()}
      style={[styles.row, style]}>
      {prefix && <ThemedText variant="input">{prefix}</ThemedText>}
      <TextInput
        ref={inputRef}
        aria-label={label}
        accessibilityHint={unit}
        autoCorrect={false}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        onFocus={handleFocus}
        onBlur={() => onFocusChange?.(false)}
        style={[
          styles.input,
          inputProps.value === '' && styles.placeholder,
          inputProps.multiline && styles.multilineInput,
          {color: colors.text},
        ]}
        {...getReturnKeyProps(inputProps)}
        {...inputProps}
      />
      {Boolean(unit) && (
        <ThemedText aria-hidden variant="caption" color="textSecondary">
          {unit}
        </ThemedText>
      )}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  row: {alignItems: 'center', flex: 1, flexDirection: 'row', paddingHorizontal: spacing.md},
  input: {...typography.input, flex: 1, minHeight: sizes.compactControl, minWidth: 0, padding: 0},
  placeholder: {fontFamily: fonts.regular},
  multilineInput: {minHeight: 112, paddingVertical: spacing.md, textAlignVertical: 'top'},
});

export default FieldInput;
