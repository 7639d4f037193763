import {StyleSheet, View} from 'react-native';
import {ThemedText} from '~components/Common';
import {fonts, lightPalette, radii, spacing} from '~theme';

const QuoteOverview = ({quote: {title, total, date, parties}}) => (
  <View style={styles.panel}>
    <View style={styles.row}>
      <View>
        <ThemedText variant="strong">{title}</ThemedText>
        <ThemedText variant="caption">{date}</ThemedText>
      </View>
      <ThemedText variant="strong">{`${total.label} ${total.amount}`}</ThemedText>
    </View>
    <View style={styles.row}>
      {parties.map(({heading, name, detail}) => (
        <View key={heading} style={styles.party}>
          <ThemedText variant="label" style={styles.name}>
            {name}
          </ThemedText>
          {Boolean(detail) && <ThemedText variant="caption">{detail}</ThemedText>}
        </View>
      ))}
    </View>
  </View>
);

const styles = StyleSheet.create({
  panel: {
    backgroundColor: lightPalette.surfaceMuted,
    borderRadius: radii.input,
    gap: spacing.sm,
    padding: spacing.md,
  },
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, justifyContent: 'space-between'},
  party: {maxWidth: '100%'},
  name: {fontFamily: fonts.semiBold},
});

export default QuoteOverview;
