import * as v from 'valibot';
import {savedLineItemSchema} from './lineItem';
import {ratesSchema} from './rates';
import {sectionTemplateSchema} from './section';
import {
  addOnsSchema,
  createIntegerSchema,
  idSchema,
  longTextSchema,
  nameSchema,
  percentSchema,
  timestampSchema,
  unitPriceCentsSchema,
} from './values';

export const bidNumberSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(1));

const quickRateSchema = v.object({
  id: idSchema,
  jobType: nameSchema,
  pricePerSqftCents: unitPriceCentsSchema,
  addOns: addOnsSchema,
});

export const settingsSchema = v.object({
  rates: ratesSchema,
  quoteTerms: longTextSchema,
  quoteValidDays: createIntegerSchema(1, 365, 'days'),
  mixPsi: createIntegerSchema(2000, 10_000, 'psi'),
  markupPct: percentSchema,
  taxPct: percentSchema,
  depositPct: percentSchema,
  wastePctDefault: percentSchema,
  followUpDays: createIntegerSchema(1, 365, 'days'),
  quickRates: v.array(quickRateSchema),
  sectionTemplates: v.array(sectionTemplateSchema),
  savedLineItems: v.array(savedLineItemSchema),
  nextBidNumber: bidNumberSchema,
  appearance: v.picklist(['system', 'light', 'dark']),
  hasReviewedPrices: v.boolean(),
  hasReviewedProductionRates: v.boolean(),
  updatedAt: v.nullable(timestampSchema),
});
