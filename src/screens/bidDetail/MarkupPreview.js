import MoneyRow from '~components/MoneyRow';
import {calculateTotalsWithoutOverride} from '~domain/bids';
import useBid from '~hooks/bids/useBid';
import ProfitRow from './ProfitRow';

/** The total and the profit that saving `markupPct` gives. An unchanged markup keeps the override. */
const MarkupPreview = ({bidId, markupPct}) => {
  const {bid, totals, bidSettings} = useBid(bidId);
  const newTotals =
    markupPct === bid.markupPct
      ? totals
      : calculateTotalsWithoutOverride({...bid, markupPct}, bidSettings.rates);

  return (
    <>
      <MoneyRow variant="total" label="Total" cents={newTotals.totalCents} />
      <ProfitRow totals={newTotals} />
    </>
  );
};

export default MarkupPreview;
