import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {FadeInView, Icon, ThemedText, Touchable} from '~components/Common';
import MoneyRow from '~components/MoneyRow';
import {formatMoney} from '~domain/numbers';
import useTheme from '~hooks/ui/useTheme';
import {sizes, spacing} from '~theme';

const SWATCH_SIZE = 10;

/** Takes one entry of `describeCostBreakdown`, and expands to its lines. */
const CostCategoryRow = ({category, label, summary, totalCents, lines}) => {
  const {colors} = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const amount = formatMoney(totalCents);

  return (
    <View>
      <Touchable
        label={`${label}, ${summary}, ${amount}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}>
        <View style={[styles.swatch, {backgroundColor: colors.costCategories[category]}]} />
        <View style={styles.texts}>
          <ThemedText>{label}</ThemedText>
          <ThemedText variant="caption" color="textSecondary">
            {summary}
          </ThemedText>
        </View>
        <ThemedText variant="strong">{amount}</ThemedText>
        <Icon
          icon={isExpanded ? ChevronUp : ChevronDown}
          color="textSecondary"
          size={sizes.smallIcon}
        />
      </Touchable>
      {isExpanded && (
        <FadeInView style={styles.lines}>
          {lines.map((line, index) => (
            <MoneyRow key={index} variant="detail" label={line.label} cents={line.totalCents} />
          ))}
        </FadeInView>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.xs},
  swatch: {borderRadius: 3, height: SWATCH_SIZE, width: SWATCH_SIZE},
  texts: {
    alignItems: 'baseline',
    columnGap: spacing.sm,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  lines: {
    gap: spacing.sm,
    paddingBottom: spacing.xs,
    paddingLeft: SWATCH_SIZE + spacing.sm,
    paddingRight: sizes.smallIcon + spacing.sm,
  },
});

export default CostCategoryRow;
