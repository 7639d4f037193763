import {StyleSheet, View} from 'react-native';
import {ThemedText} from '~components/Common';
import {formatMoney} from '~domain/numbers';
import {spacing} from '~theme';

const VARIANTS = {
  regular: {labelVariant: 'body', amountVariant: 'strong', defaultColor: 'text'},
  total: {labelVariant: 'heading', amountVariant: 'heading', defaultColor: 'text'},
  detail: {labelVariant: 'caption', amountVariant: 'caption', defaultColor: 'textSecondary'},
};

/** A label and its amount, read as one phrase: "Total, $3,420.78". */
const MoneyRow = ({label, cents, variant = 'regular', color, style}) => {
  const {labelVariant, amountVariant, defaultColor} = VARIANTS[variant];
  const amount = formatMoney(cents);

  return (
    <View accessible role="group" aria-label={`${label}, ${amount}`} style={[styles.row, style]}>
      <ThemedText variant={labelVariant} color={color ?? defaultColor} style={styles.label}>
        {label}
      </ThemedText>
      <ThemedText variant={amountVariant} color={color ?? defaultColor}>
        {amount}
      </ThemedText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', gap: spacing.md},
  label: {flex: 1},
});

export default MoneyRow;
