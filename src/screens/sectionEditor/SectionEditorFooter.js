import {StyleSheet, View} from 'react-native';
import {Metric} from '~components/Common';
import {SubmitButton} from '~components/Form';
import SectionThumbnail from '~components/SectionThumbnail';
import {calculateTotals} from '~domain/estimate';
import {formatHours, formatNumber} from '~domain/numbers';
import useBid from '~hooks/bids/useBid';
import useIsCompactScreen from '~hooks/ui/useIsCompactScreen';
import useIsKeyboardVisible from '~hooks/ui/useIsKeyboardVisible';
import {sizes, spacing} from '~theme';

const NO_VALUE = '—';
const THUMBNAIL_WIDTH = 96;

/** The section's own quantities over Save. The keyboard covers the drawing, so it repeats here. */
const SectionEditorFooter = ({bidId, form, onSave}) => {
  const {bid, bidSettings} = useBid(bidId);
  const isKeyboardVisible = useIsKeyboardVisible();
  const isCompact = useIsCompactScreen();
  const section = form.output;
  const totals = section && calculateTotals({...bid, sections: [section]}, bidSettings.rates);

  return (
    <>
      {(section || !isCompact) && (
        <View style={styles.metrics}>
          {form.inputs.kind === 'footing' ? (
            <Metric value={section ? formatNumber(section.lengthFt) : NO_VALUE} label="ft long" />
          ) : (
            <Metric value={totals ? formatNumber(totals.areaSqft) : NO_VALUE} label="ft²" />
          )}
          <Metric value={totals ? formatNumber(totals.concreteYd) : NO_VALUE} label="yd³" />
          <Metric
            value={totals ? formatNumber(totals.rebarSticks) : NO_VALUE}
            label={totals?.rebarSticks === 1 ? 'stick' : 'sticks'}
          />
          <Metric value={totals ? formatHours(totals.laborHours) : NO_VALUE} label="crew hours" />
        </View>
      )}
      <View style={styles.actionRow}>
        {isKeyboardVisible && section && (
          <SectionThumbnail section={section} width={THUMBNAIL_WIDTH} height={sizes.control} />
        )}
        <View style={styles.action}>
          <SubmitButton form={form} onSubmit={onSave} />
        </View>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  metrics: {
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
    rowGap: spacing.sm,
  },
  actionRow: {flexDirection: 'row', gap: spacing.md},
  action: {flex: 1, gap: spacing.xs},
});

export default SectionEditorFooter;
