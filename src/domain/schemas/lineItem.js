import * as v from 'valibot';
import {
  createPositiveSchema,
  idSchema,
  nameSchema,
  shortTextSchema,
  unitPriceCentsSchema,
} from './values';

export const lineItemSchema = v.object({
  id: idSchema,
  name: nameSchema,
  quantity: createPositiveSchema(100_000),
  unit: shortTextSchema,
  unitCostCents: unitPriceCentsSchema,
});

export const savedLineItemSchema = v.omit(lineItemSchema, ['quantity']);
