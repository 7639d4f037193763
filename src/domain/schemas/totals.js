import * as v from 'valibot';
import {COST_CATEGORIES} from '../estimate';
import {centsSchema} from './values';

const QUANTITY_KEYS = [
  'areaSqft',
  'concreteYd',
  'concreteOrderYd',
  'rebarFt',
  'rebarSticks',
  'meshSheetCount',
  'jointFt',
  'formsFt',
  'faceFormsSqft',
  'baseTons',
  'laborHours',
];

const MONEY_KEYS = [
  'subtotalCents',
  'markupCents',
  'adjustmentCents',
  'priceCents',
  'taxCents',
  'totalCents',
];

const costLineSchema = v.object({
  category: v.picklist(COST_CATEGORIES),
  key: v.string(),
  quantity: v.number(),
  unitPriceCents: centsSchema,
  totalCents: centsSchema,
  name: v.exactOptional(v.string()),
  unit: v.exactOptional(v.string()),
});

export const totalsSchema = v.object({
  ...v.entriesFromList(QUANTITY_KEYS, v.number()),
  laborHoursByTask: v.record(v.string(), v.number()),
  costLines: v.array(costLineSchema),
  costsCents: v.object(v.entriesFromList(COST_CATEGORIES, centsSchema)),
  ...v.entriesFromList(MONEY_KEYS, centsSchema),
});
