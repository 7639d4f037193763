import {ActivityIndicator, StyleSheet} from 'react-native';
import useTheme from '~hooks/ui/useTheme';
import useThemedStyles from '~hooks/ui/useThemedStyles';
import {radii, sizes, spacing} from '~theme';
import Icon from './Icon';
import ThemedText from './ThemedText';
import Touchable from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  accent: 'onAccent',
  destructive: 'onPrimary',
  outline: 'text',
  surface: 'text',
  link: 'info',
};

/** `surface` is the compact variant inside a Notice. `isPressIgnored` disables without dimming. */
const Button = ({
  label,
  icon,
  variant = 'primary',
  isBusy,
  isDisabled,
  isPressIgnored,
  style,
  ...props
}) => {
  const {colors} = useTheme();
  const styles = useThemedStyles(createStyles);
  const isDimmed = isDisabled && !isBusy;
  const color = isDimmed ? 'textSecondary' : LABEL_COLORS[variant];

  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      isDisabled={Boolean(isDisabled || isBusy || isPressIgnored)}
      style={[
        styles.button,
        styles[variant],
        isDimmed && variant !== 'link' && styles.disabled,
        style,
      ]}
      {...props}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && icon && <Icon icon={icon} color={color} />}
      <ThemedText
        variant={variant === 'surface' ? 'control' : 'strong'}
        color={color}
        align="center"
        style={styles.label}>
        {label}
      </ThemedText>
    </Touchable>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    button: {
      alignItems: 'center',
      borderRadius: radii.button,
      flexDirection: 'row',
      gap: spacing.inline,
      justifyContent: 'center',
      minHeight: sizes.control,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xs,
    },
    primary: {backgroundColor: colors.primary},
    accent: {backgroundColor: colors.accent},
    destructive: {backgroundColor: colors.error},
    outline: {backgroundColor: colors.surface, borderColor: colors.inputBorder, borderWidth: 1},
    surface: {backgroundColor: colors.surface, minHeight: sizes.touchTarget},
    link: {minHeight: sizes.touchTarget, paddingHorizontal: 0},
    disabled: {backgroundColor: colors.border, borderColor: colors.border},
    label: {flexShrink: 1},
  });

export default Button;
