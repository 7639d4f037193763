import {Text} from 'react-native';
import useTheme from '~hooks/ui/useTheme';
import {MAX_FONT_SCALE, typography} from '~theme';

/** `variant` names an entry of the theme's typography, and `color` one of its colors. */
const ThemedText = ({variant = 'body', color = 'text', align, style, ...textProps}) => {
  const {colors} = useTheme();

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], {color: colors[color], textAlign: align}, style]}
      {...textProps}
    />
  );
};

export default ThemedText;
