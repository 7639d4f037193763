import Pencil from 'lucide-react-native/icons/pencil';
import {StyleSheet, View} from 'react-native';
import {Icon, ThemedText, Touchable} from '~components/Common';
import {formatMoney, formatPercent} from '~domain/numbers';
import useEntitlementGate from '~hooks/subscription/useEntitlementGate';
import useSheet from '~hooks/ui/useSheet';
import useThemedStyles from '~hooks/ui/useThemedStyles';
import {radii, sizes, spacing} from '~theme';
import PercentSheet from './PercentSheet';

/** A percentage of the bid and its amount. A tap edits it in a sheet that shows `message`. */
const PercentRow = ({label, message, pct, cents, renderPreview, onChange}) => {
  const styles = useThemedStyles(createStyles);
  const showSheet = useSheet();
  const withEntitlement = useEntitlementGate();
  const savePercent = withEntitlement(onChange);

  const editPercent = async () => {
    const output = await showSheet(PercentSheet, {
      title: `${label} on this bid`,
      message,
      label,
      pct,
      renderPreview,
    });
    if (output && output.pct !== pct) {
      savePercent(output.pct);
    }
  };

  return (
    <Touchable
      label={`${label}, ${formatPercent(pct)}, ${formatMoney(cents)}`}
      onPress={withEntitlement(editPercent)}
      style={styles.row}>
      <ThemedText style={styles.label}>{label}</ThemedText>
      <View style={styles.chip}>
        <ThemedText variant="control">{formatPercent(pct)}</ThemedText>
        <Icon icon={Pencil} size={sizes.smallIcon} />
      </View>
      <ThemedText variant="strong" align="right" style={styles.amount}>
        {formatMoney(cents)}
      </ThemedText>
    </Touchable>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    row: {alignItems: 'center', columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap'},
    label: {minWidth: 60},
    chip: {
      alignItems: 'center',
      backgroundColor: colors.surfaceMuted,
      borderRadius: radii.button,
      flexDirection: 'row',
      gap: spacing.xs,
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.md,
    },
    amount: {flexGrow: 1},
  });

export default PercentRow;
