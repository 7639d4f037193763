import * as v from 'valibot';
import {
  ADD_ON_KINDS,
  BAR_SIZES,
  createPositiveSchema,
  createRangeSchema,
  unitPriceCentsSchema,
} from './values';

export const TASK_KEYS = [
  'form',
  'pour_finish',
  'tearout',
  'rebar',
  'prep',
  'wall',
  'wall_form',
  'steps',
  'excavation',
];

/** Units of a task per crew hour. */
export const productionRateSchema = createPositiveSchema(100_000);
export const shortLoadThresholdYdSchema = createRangeSchema(0, 100, 'yd³');
export const baseTonsPerYdSchema = createPositiveSchema(5, 'tons');

export const ratesSchema = v.object({
  concretePerYdCents: unitPriceCentsSchema,
  shortLoadFeeCents: unitPriceCentsSchema,
  shortLoadThresholdYd: shortLoadThresholdYdSchema,
  fiberPerYdCents: unitPriceCentsSchema,
  rebarPerStickCents: v.object(v.entriesFromList(BAR_SIZES, unitPriceCentsSchema)),
  meshPerSheetCents: unitPriceCentsSchema,
  formsPerFtCents: unitPriceCentsSchema,
  faceFormsPerSqftCents: unitPriceCentsSchema,
  laborPerHourCents: unitPriceCentsSchema,
  tearOutPerSqftCents: unitPriceCentsSchema,
  basePerTonCents: unitPriceCentsSchema,
  baseTonsPerYd: baseTonsPerYdSchema,
  soilHaulPerYdCents: unitPriceCentsSchema,
  addOnPerSqftCents: v.object(v.entriesFromList(ADD_ON_KINDS, unitPriceCentsSchema)),
  minimumJobCents: unitPriceCentsSchema,
  productionRates: v.object(v.entriesFromList(TASK_KEYS, productionRateSchema)),
});
