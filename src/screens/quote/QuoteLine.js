import {StyleSheet, View} from 'react-native';
import {ThemedText} from '~components/Common';
import {spacing} from '~theme';

/** A label and a value at the ends of a line. The value wraps whole, so no amount is broken. */
const QuoteLine = ({label, value, variant = 'caption', valueVariant = variant}) => (
  <View accessible style={styles.line}>
    <ThemedText variant={variant} style={styles.label}>
      {label}
    </ThemedText>
    <ThemedText variant={valueVariant}>{value}</ThemedText>
  </View>
);

const styles = StyleSheet.create({
  line: {
    alignItems: 'center',
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
  // With flexShrink, Yoga would squeeze the label instead of wrapping the value.
  label: {flexGrow: 1, maxWidth: '100%'},
});

export default QuoteLine;
