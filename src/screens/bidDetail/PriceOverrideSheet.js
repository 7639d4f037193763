import * as v from 'valibot';
import {Button} from '~components/Common';
import {FormSheet, MoneyField} from '~components/Form';
import {calculateTotalsWithoutOverride} from '~domain/bids';
import {calculateTotals} from '~domain/estimate';
import {formatMoney, formatMoneyInput} from '~domain/numbers';
import {createMoneyInputSchema} from '~domain/schemas/inputs';
import {jobPriceCentsSchema} from '~domain/schemas/values';
import useValidatedForm from '~hooks/forms/useValidatedForm';
import ProfitRow from './ProfitRow';

const overrideFormSchema = v.object({
  priceOverrideCents: createMoneyInputSchema(jobPriceCentsSchema),
});

/** Closes with {priceOverrideCents}, which is null for the calculated price. */
const PriceOverrideSheet = ({title, bid, rates, onClose}) => {
  const calculatedPriceCents = calculateTotalsWithoutOverride(bid, rates).priceCents;
  const form = useValidatedForm(overrideFormSchema, {
    priceOverrideCents: formatMoneyInput(bid.priceOverrideCents ?? calculatedPriceCents),
  });
  const totals = form.output && calculateTotals({...bid, ...form.output}, rates);
  const taxHint = totals?.taxCents > 0 ? `${formatMoney(totals.totalCents)} with tax` : undefined;

  return (
    <FormSheet form={form} title={title} onClose={onClose}>
      <MoneyField
        form={form}
        name="priceOverrideCents"
        label="Price before tax"
        hint={taxHint}
        autoFocus
      />
      {totals && <ProfitRow totals={totals} />}
      {bid.priceOverrideCents !== null && (
        <Button
          label={`Use calculated price, ${formatMoney(calculatedPriceCents)}`}
          variant="link"
          onPress={() => onClose({priceOverrideCents: null})}
        />
      )}
    </FormSheet>
  );
};

export default PriceOverrideSheet;
