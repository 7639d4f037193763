import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Divider, ThemedText} from '~components/Common';
import {ThemeContext} from '~providers/contexts';
import {lightPalette, spacing, themes} from '~theme';
import Letterhead from './Letterhead';
import QuoteHeading from './QuoteHeading';
import QuoteOverview from './QuoteOverview';
import QuoteRow from './QuoteRow';
import QuoteTotals from './QuoteTotals';
import SignatureLine from './SignatureLine';

/** Lays out the result of `buildQuote`. It is light in both themes, because Text sends its image. */
const QuoteDocument = ({ref, quote, onLogoLoadEnd}) => (
  <ThemeContext value={themes.light}>
    <View style={styles.frame}>
      <View ref={ref} collapsable={false} style={styles.page}>
        <Letterhead company={quote.company} onLogoLoadEnd={onLogoLoadEnd} />
        <QuoteOverview quote={quote} />
        <QuoteHeading title={quote.scopeHeading} />
        {quote.rows.map(row => (
          <QuoteRow key={row.id} row={row} />
        ))}
        <Divider />
        <QuoteTotals quote={quote} />
        {quote.notes.map(({heading, text}) => (
          <View key={heading}>
            <QuoteHeading title={heading} />
            <ThemedText variant="caption" color="textSecondary">
              {text}
            </ThemedText>
          </View>
        ))}
        <SignatureLine labels={quote.signatureLabels} />
      </View>
    </View>
  </ThemeContext>
);

// The frame rounds the corners, so that the captured page is opaque to its edges.
const styles = StyleSheet.create({
  frame: {borderRadius: 6, boxShadow: `0 0 0 1px ${lightPalette.border}`, overflow: 'hidden'},
  page: {
    backgroundColor: lightPalette.surface,
    borderTopColor: lightPalette.primary,
    borderTopWidth: 5,
    gap: spacing.md,
    padding: spacing.lg,
  },
});

export default memo(QuoteDocument);
