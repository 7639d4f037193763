import * as v from 'valibot';
import {formatLengthInput, formatMoneyInput, parseArea} from '../numbers';
import {
  createInputSchema,
  createLengthInputSchema,
  createMoneyInputSchema,
} from '../schemas/inputs';
import {areaSqftSchema, jobPriceCentsSchema} from '../schemas/values';
import {priceQuickBid} from './price';

// The total becomes a bid's priceOverrideCents, so it must be within that field's range.
const totalCheck = v.forward(
  v.check(
    job => v.is(jobPriceCentsSchema, priceQuickBid(job).totalCents),
    'Too high for a job this size',
  ),
  ['pricePerSqftCents'],
);

const jobSchema = v.variant('mode', [
  v.object({
    mode: v.literal('sides'),
    lengthFt: createLengthInputSchema(),
    widthFt: createLengthInputSchema(),
    pricePerSqftCents: createMoneyInputSchema(),
  }),
  v.object({
    mode: v.literal('area'),
    areaSqft: createInputSchema(parseArea, areaSqftSchema),
    pricePerSqftCents: createMoneyInputSchema(),
  }),
]);

// abortPipeEarly keeps an out-of-range side from also marking the price.
export const quickBidFormSchema = v.config(v.pipe(jobSchema, totalCheck), {abortPipeEarly: true});

export const getQuickBidInputs = (rate, mode = 'sides') => ({
  mode,
  lengthFt: formatLengthInput(null),
  widthFt: formatLengthInput(null),
  areaSqft: '',
  rateId: rate?.id ?? '',
  pricePerSqftCents: formatMoneyInput(rate?.pricePerSqftCents ?? null),
});
