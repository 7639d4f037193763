import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {StyleSheet, View} from 'react-native';
import {Badge, Icon, ThemedText, Touchable} from '~components/Common';
import {formatMoney} from '~domain/numbers';
import useThemedStyles from '~hooks/ui/useThemedStyles';
import {radii, spacing} from '~theme';

const PlanOption = ({plan, savingPct, isSelected, onSelect}) => {
  const styles = useThemedStyles(createStyles);
  const price = plan.period ? formatMoney(plan.priceCents) : 'Free';
  const period = plan.period ? `per ${plan.period}` : `for ${plan.trialDays} days`;

  return (
    <Touchable
      role="radio"
      label={`${plan.name}, ${price} ${period}`}
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selectedOption]}>
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        color={isSelected ? 'primary' : 'textSecondary'}
      />
      <View style={styles.name}>
        <ThemedText variant="heading">{plan.name}</ThemedText>
        {savingPct > 0 && <Badge label={`Save ${savingPct}%`} tone="success" />}
      </View>
      <View>
        <ThemedText variant="title" align="right">
          {price}
        </ThemedText>
        <ThemedText variant="caption" color="textSecondary" align="right">
          {period}
        </ThemedText>
      </View>
    </Touchable>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    option: {
      alignItems: 'center',
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderRadius: radii.card,
      borderWidth: 1,
      flexDirection: 'row',
      gap: spacing.md,
      marginBottom: spacing.xs,
      padding: spacing.lg,
    },
    selectedOption: {
      borderColor: colors.primary,
      borderWidth: 2,
      boxShadow: `0 5px 0 ${colors.accent}`,
      padding: spacing.lg - 1,
    },
    name: {alignItems: 'flex-start', flex: 1},
  });

export default PlanOption;
