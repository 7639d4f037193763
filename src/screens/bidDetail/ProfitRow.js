import {StyleSheet} from 'react-native';
import MoneyRow from '~components/MoneyRow';
import {calculateProfit} from '~domain/bids';
import {formatPercent} from '~domain/numbers';
import useTheme from '~hooks/ui/useTheme';
import {radii, spacing} from '~theme';

const describeProfit = ({profitCents, marginPct}) => {
  if (profitCents > 0) {
    return {tone: 'success', label: `Your profit · ${formatPercent(marginPct)} margin`};
  }
  return profitCents < 0
    ? {tone: 'error', label: 'Your loss'}
    : {tone: 'neutral', label: 'No profit'};
};

const ProfitRow = ({totals}) => {
  const {colors} = useTheme();
  const profit = calculateProfit(totals);
  const {tone, label} = describeProfit(profit);

  return (
    <MoneyRow
      label={label}
      cents={profit.profitCents}
      color={tone}
      style={[styles.row, {backgroundColor: colors[`${tone}Tint`]}]}
    />
  );
};

const styles = StyleSheet.create({
  row: {borderRadius: radii.button, paddingHorizontal: spacing.panel, paddingVertical: spacing.md},
});

export default ProfitRow;
