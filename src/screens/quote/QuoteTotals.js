import {StyleSheet, View} from 'react-native';
import {ThemedText} from '~components/Common';
import {spacing} from '~theme';
import QuoteLine from './QuoteLine';

const QuoteTotals = ({quote: {taxLines, total, deposit, validity}}) => (
  <View style={styles.totals}>
    {taxLines.map(({label, amount}) => (
      <QuoteLine key={label} label={label} value={amount} valueVariant="label" />
    ))}
    <QuoteLine label={total.label} value={total.amount} variant="title" />
    {deposit && <QuoteLine label={deposit.label} value={deposit.amount} valueVariant="label" />}
    <ThemedText variant="caption" color="textSecondary">
      {validity}
    </ThemedText>
  </View>
);

const styles = StyleSheet.create({totals: {gap: spacing.xs}});

export default QuoteTotals;
