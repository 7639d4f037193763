import {StyleSheet} from 'react-native';
import useThemedStyles from '~hooks/ui/useThemedStyles';
import {radii, spacing} from '~theme';
import Icon from './Icon';
import ThemedText from './ThemedText';
import Touchable from './Touchable';

/** With `role` 'radio' or 'checkbox', pass `isSelected`. Without either, it is a small button. */
const Chip = ({label, icon, isSelected, style, ...props}) => {
  const styles = useThemedStyles(createStyles);
  const unselectedColor = props.role ? 'textSecondary' : 'text';
  const color = isSelected ? 'onPrimary' : unselectedColor;

  return (
    <Touchable
      label={label}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...props}>
      {icon && <Icon icon={icon} color={color} />}
      <ThemedText variant="control" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </ThemedText>
    </Touchable>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    chip: {
      alignItems: 'center',
      backgroundColor: colors.surfaceMuted,
      borderRadius: radii.button,
      flexDirection: 'row',
      gap: spacing.inline,
      justifyContent: 'center',
      paddingHorizontal: spacing.md,
    },
    selected: {backgroundColor: colors.primary},
    label: {flexShrink: 1},
  });

export default Chip;
