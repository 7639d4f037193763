import {StyleSheet, View} from 'react-native';
import {ThemedText} from '~components/Common';
import useAnnouncement from '~hooks/ui/useAnnouncement';
import useThemedStyles from '~hooks/ui/useThemedStyles';
import {radii, sizes, spacing} from '~theme';

/** A field's label, its box, and below it the error or the hint. */
const FieldFrame = ({label, isRequired, isFocused, error, hint, children}) => {
  const styles = useThemedStyles(createStyles);
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <ThemedText variant="label">
        {label}
        {isRequired && (
          <ThemedText variant="label" color="error">
            {' *'}
          </ThemedText>
        )}
      </ThemedText>
      <View style={[styles.box, isFocused && styles.focusedBox, error && styles.invalidBox]}>
        {children}
      </View>
      {Boolean(error ?? hint) && (
        <ThemedText variant="caption" color={error ? 'error' : 'textSecondary'}>
          {error ?? hint}
        </ThemedText>
      )}
    </View>
  );
};

// A thicker border replaces the padding, so that the content stays still.
const createStyles = colors =>
  StyleSheet.create({
    field: {gap: spacing.xs},
    box: {
      alignItems: 'center',
      backgroundColor: colors.surface,
      borderColor: colors.inputBorder,
      borderRadius: radii.input,
      borderWidth: 1,
      flexDirection: 'row',
      marginTop: 2,
      minHeight: sizes.control,
      padding: 1,
    },
    focusedBox: {borderColor: colors.primary, borderWidth: 2, padding: 0},
    invalidBox: {borderColor: colors.error, borderWidth: 2, padding: 0},
  });

export default FieldFrame;
