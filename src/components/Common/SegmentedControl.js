import {StyleSheet, View} from 'react-native';
import useThemedStyles from '~hooks/ui/useThemedStyles';
import {fonts, radii, spacing} from '~theme';
import ThemedText from './ThemedText';
import Touchable from './Touchable';

/** A choice of one among a few `options`, each {value, label}. */
const SegmentedControl = ({label, options, value, onChange}) => {
  const styles = useThemedStyles(createStyles);

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}>
            <ThemedText
              variant="control"
              color={isSelected ? 'text' : 'textSecondary'}
              align="center"
              style={isSelected && styles.selectedLabel}>
              {option.label}
            </ThemedText>
          </Touchable>
        );
      })}
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    track: {
      backgroundColor: colors.surfaceMuted,
      borderRadius: radii.button,
      flexDirection: 'row',
      padding: 3,
    },
    segment: {
      borderRadius: radii.input,
      flexGrow: 1,
      flexShrink: 1,
      justifyContent: 'center',
      paddingHorizontal: spacing.xs,
    },
    selectedSegment: {
      backgroundColor: colors.surface,
      boxShadow: `0 0 0 1px ${colors.border}, 0 1px 4px ${colors.shadow}`,
    },
    selectedLabel: {fontFamily: fonts.semiBold},
  });

export default SegmentedControl;
