import {StyleSheet, View} from 'react-native';
import {spacing} from '~theme';
import ThemedText from './ThemedText';

/** The heading above a card or a group of fields, with an optional link button as `action`. */
const GroupHeading = ({title, caption, action}) => (
  <View style={styles.row}>
    <View style={styles.texts}>
      <ThemedText role="heading" variant="heading">
        {title}
      </ThemedText>
      {Boolean(caption) && (
        <ThemedText variant="caption" color="textSecondary">
          {caption}
        </ThemedText>
      )}
    </View>
    {action}
  </View>
);

// The row is as tall as a touch target, and overlaps the gaps around it to stay near its group.
const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    marginBottom: -spacing.md,
    marginTop: -spacing.xs,
  },
  texts: {flex: 1, paddingVertical: 10},
});

export default GroupHeading;
