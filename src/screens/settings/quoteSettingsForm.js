import * as v from 'valibot';
import {formatNumberInput} from '~domain/numbers';
import {
  createNumberInputSchema,
  createTextInputSchema,
  percentInputSchema,
} from '~domain/schemas/inputs';
import {settingsSchema} from '~domain/schemas/settings';

const {followUpDays, mixPsi, quoteTerms, quoteValidDays} = settingsSchema.entries;

export const quoteSettingsFormSchema = v.object({
  markupPct: percentInputSchema,
  taxPct: percentInputSchema,
  depositPct: percentInputSchema,
  wastePctDefault: percentInputSchema,
  followUpDays: createNumberInputSchema(followUpDays),
  quoteValidDays: createNumberInputSchema(quoteValidDays),
  mixPsi: createNumberInputSchema(mixPsi),
  quoteTerms: createTextInputSchema(quoteTerms),
});

export const getQuoteSettingsInputs = settings => ({
  markupPct: formatNumberInput(settings.markupPct),
  taxPct: formatNumberInput(settings.taxPct),
  depositPct: formatNumberInput(settings.depositPct),
  wastePctDefault: formatNumberInput(settings.wastePctDefault),
  followUpDays: formatNumberInput(settings.followUpDays),
  quoteValidDays: formatNumberInput(settings.quoteValidDays),
  mixPsi: formatNumberInput(settings.mixPsi),
  quoteTerms: settings.quoteTerms,
});
