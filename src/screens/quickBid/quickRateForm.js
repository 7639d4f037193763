import * as v from 'valibot';
import {formatMoneyInput} from '~domain/numbers';
import {createMoneyInputSchema, createTextInputSchema} from '~domain/schemas/inputs';
import {addOnsSchema, nameSchema} from '~domain/schemas/values';

export const createQuickRateFormSchema = otherRates =>
  v.object({
    jobType: v.pipe(
      createTextInputSchema(nameSchema),
      v.check(
        name => otherRates.every(({jobType}) => jobType.toLowerCase() !== name.toLowerCase()),
        'You already have a job type with this name',
      ),
    ),
    pricePerSqftCents: createMoneyInputSchema(),
    addOns: addOnsSchema,
  });

export const getQuickRateInputs = ({jobType = '', pricePerSqftCents = null, addOns = []} = {}) => ({
  jobType,
  pricePerSqftCents: formatMoneyInput(pricePerSqftCents),
  addOns,
});
