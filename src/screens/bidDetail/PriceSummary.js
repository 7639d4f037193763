import {StyleSheet, View} from 'react-native';
import {Divider} from '~components/Common';
import MoneyRow from '~components/MoneyRow';
import {calculateDepositCents} from '~domain/bids';
import useBidActions from '~hooks/bids/useBidActions';
import {spacing} from '~theme';
import MarkupPreview from './MarkupPreview';
import PercentRow from './PercentRow';
import ProfitRow from './ProfitRow';

/** The steps from the cost to the total, then the deposit and the profit. */
const PriceSummary = ({bid, totals}) => {
  const {editBid, setMarkup} = useBidActions(bid.id);
  const hasOverride = bid.priceOverrideCents !== null;

  return (
    <View style={styles.rows}>
      <MoneyRow label="Your cost" cents={totals.subtotalCents} style={styles.moneyRow} />
      <PercentRow
        label="Markup"
        message={
          hasOverride
            ? 'A new markup replaces the price that you set.'
            : "Added to your cost. It's not on the quote."
        }
        pct={bid.markupPct}
        cents={totals.markupCents}
        renderPreview={markupPct => <MarkupPreview bidId={bid.id} markupPct={markupPct} />}
        onChange={setMarkup}
      />
      {totals.adjustmentCents !== 0 && (
        <>
          <MoneyRow
            label={hasOverride ? 'Your price adjustment' : 'Minimum job charge'}
            cents={totals.adjustmentCents}
            style={styles.moneyRow}
          />
          <Divider />
          <MoneyRow label="Price before tax" cents={totals.priceCents} style={styles.moneyRow} />
        </>
      )}
      <PercentRow
        label="Tax"
        message="Charged on the whole price."
        pct={bid.taxPct}
        cents={totals.taxCents}
        onChange={taxPct => editBid({taxPct})}
      />
      <Divider />
      <MoneyRow variant="total" label="Total" cents={totals.totalCents} style={styles.moneyRow} />
      <PercentRow
        label="Deposit"
        message="The part of the total that is paid up front. At 0, the quote leaves it out."
        pct={bid.depositPct}
        cents={calculateDepositCents(totals, bid.depositPct)}
        onChange={depositPct => editBid({depositPct})}
      />
      <ProfitRow totals={totals} />
    </View>
  );
};

const styles = StyleSheet.create({
  rows: {gap: spacing.sm},
  moneyRow: {paddingVertical: spacing.xs},
});

export default PriceSummary;
