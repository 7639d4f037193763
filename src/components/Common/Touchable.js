import {Pressable, StyleSheet} from 'react-native';
import useSinglePress from '~hooks/ui/useSinglePress';
import {sizes} from '~theme';

/** The base of every control: a role, a label, a thumb-sized target and pressed feedback. */
const Touchable = ({label, role = 'button', isDisabled = false, onPress, style, ...props}) => {
  const handleSinglePress = useSinglePress(onPress);
  if (!label) {
    throw new Error(`Touchable with role "${role}" requires a label`);
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      // Two quick taps on a checkbox or a switch mean on and off again.
      onPress={role === 'button' ? handleSinglePress : () => onPress()}
      style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  target: {minHeight: sizes.touchTarget, minWidth: sizes.touchTarget},
  pressed: {opacity: 0.65},
});

export default Touchable;
