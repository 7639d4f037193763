import {StyleSheet} from 'react-native';
import useThemedStyles from '~hooks/ui/useThemedStyles';
import {radii, sizes} from '~theme';
import Icon from './Icon';
import Touchable from './Touchable';

const ICON_COLORS = {plain: 'textSecondary', header: 'onHeader', accent: 'onAccent'};

const IconButton = ({icon, variant = 'plain', color = ICON_COLORS[variant], ...props}) => {
  const styles = useThemedStyles(createStyles);

  return (
    <Touchable style={[styles.button, styles[variant]]} {...props}>
      <Icon icon={icon} color={color} size={variant === 'accent' ? sizes.largeIcon : sizes.icon} />
    </Touchable>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    button: {alignItems: 'center', justifyContent: 'center'},
    header: {borderColor: colors.headerLine, borderRadius: radii.round, borderWidth: 1},
    accent: {
      backgroundColor: colors.accent,
      borderRadius: radii.button,
      height: sizes.compactControl,
      width: sizes.compactControl,
    },
  });

export default IconButton;
