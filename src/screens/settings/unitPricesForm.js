import * as v from 'valibot';
import {mapKeysToObject} from '~domain/collections';
import {formatMoneyInput, formatNumberInput} from '~domain/numbers';
import {createMoneyInputSchema, createNumberInputSchema} from '~domain/schemas/inputs';
import {baseTonsPerYdSchema, shortLoadThresholdYdSchema} from '~domain/schemas/rates';
import {ADD_ON_KINDS, BAR_SIZES} from '~domain/schemas/values';

const PRICE_KEYS = [
  'concretePerYdCents',
  'shortLoadFeeCents',
  'fiberPerYdCents',
  'meshPerSheetCents',
  'formsPerFtCents',
  'faceFormsPerSqftCents',
  'laborPerHourCents',
  'tearOutPerSqftCents',
  'basePerTonCents',
  'soilHaulPerYdCents',
  'minimumJobCents',
];

const createPriceEntries = keys => v.entriesFromList(keys, createMoneyInputSchema());

export const unitPricesFormSchema = v.object({
  ...createPriceEntries(PRICE_KEYS),
  rebarPerStickCents: v.object(createPriceEntries(BAR_SIZES)),
  addOnPerSqftCents: v.object(createPriceEntries(ADD_ON_KINDS)),
  shortLoadThresholdYd: createNumberInputSchema(shortLoadThresholdYdSchema),
  baseTonsPerYd: createNumberInputSchema(baseTonsPerYdSchema),
});

const formatPrices = (prices, keys) => mapKeysToObject(keys, key => formatMoneyInput(prices[key]));

export const getUnitPriceInputs = rates => ({
  ...formatPrices(rates, PRICE_KEYS),
  rebarPerStickCents: formatPrices(rates.rebarPerStickCents, BAR_SIZES),
  addOnPerSqftCents: formatPrices(rates.addOnPerSqftCents, ADD_ON_KINDS),
  shortLoadThresholdYd: formatNumberInput(rates.shortLoadThresholdYd),
  baseTonsPerYd: formatNumberInput(rates.baseTonsPerYd),
});
