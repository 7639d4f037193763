import {StyleSheet, View} from 'react-native';
import {DefaultKeyboardToolbarTheme, KeyboardToolbar} from 'react-native-keyboard-controller';
import useIsKeyboardVisible from '~hooks/ui/useIsKeyboardVisible';
import useTheme from '~hooks/ui/useTheme';

// The toolbar's 42 pt, and the 11 pt by which it floats above the keyboard of iOS 26.
export const KEYBOARD_TOOLBAR_HEIGHT = 53;

/** Previous, Next and Done above the keyboard, since the decimal keypad of iOS has no return key. */
const FormKeyboardToolbar = () => {
  const isKeyboardVisible = useIsKeyboardVisible();
  // On Android the toolbar would follow the phone's theme, not the app's.
  const palette = DefaultKeyboardToolbarTheme[useTheme().scheme];

  // It stays mounted to track the focus, and hides so that a screen reader skips it.
  return (
    <View style={isKeyboardVisible ? styles.overlay : styles.hidden}>
      <KeyboardToolbar theme={{light: palette, dark: palette}} />
    </View>
  );
};

const styles = StyleSheet.create({
  overlay: {inset: 0, pointerEvents: 'box-none', position: 'absolute'},
  hidden: {display: 'none'},
});

export default FormKeyboardToolbar;
