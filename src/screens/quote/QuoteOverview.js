import {StyleSheet, View} from 'react-native';
import {ThemedText} from '~components/Common';
import {fonts, lightColors, radii, spacing} from '~theme';
import QuoteLine from './QuoteLine';

const QuoteOverview = ({quote}) => (
  <View style={styles.panel}>
    <QuoteLine label={quote.title} value={quote.date} variant="strong" valueVariant="caption" />
    {quote.parties.map(({heading, name, details}) => (
      <View key={heading}>
        <ThemedText variant="label" style={styles.name}>
          {name}
        </ThemedText>
        {details.length > 0 && <ThemedText variant="caption">{details.join(' · ')}</ThemedText>}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  panel: {
    backgroundColor: lightColors.surfaceMuted,
    borderRadius: radii.input,
    gap: spacing.sm,
    padding: spacing.md,
  },
  name: {fontFamily: fonts.semiBold},
});

export default QuoteOverview;
