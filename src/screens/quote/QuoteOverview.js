import {StyleSheet, View} from 'react-native';
import {ThemedText} from '~components/Common';
import {fonts, lightPalette, radii, spacing} from '~theme';
import QuoteLine from './QuoteLine';

const QuoteOverview = ({quote: {title, total, date, parties}}) => (
  <View style={styles.panel}>
    <View>
      <QuoteLine label={title} value={`${total.label} ${total.amount}`} variant="strong" />
      <ThemedText variant="caption">{date}</ThemedText>
    </View>
    {parties.map(({heading, name, detail}) => (
      <View key={heading}>
        <ThemedText variant="label" style={styles.name}>
          {name}
        </ThemedText>
        {Boolean(detail) && <ThemedText variant="caption">{detail}</ThemedText>}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  panel: {
    backgroundColor: lightPalette.surfaceMuted,
    borderRadius: radii.input,
    gap: spacing.sm,
    padding: spacing.md,
  },
  name: {fontFamily: fonts.semiBold},
});

export default QuoteOverview;
