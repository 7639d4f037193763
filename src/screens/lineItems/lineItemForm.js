import * as v from 'valibot';
import {findByName} from '~domain/collections';
import {calculateLineCents} from '~domain/estimate';
import {formatMoneyInput, formatNumberInput} from '~domain/numbers';
import {
  createMoneyInputSchema,
  createNumberInputSchema,
  createTextInputSchema,
} from '~domain/schemas/inputs';
import {lineItemSchema} from '~domain/schemas/lineItem';

const {entries} = lineItemSchema;

const amountSchema = v.object({
  quantity: createNumberInputSchema(entries.quantity),
  unitCostCents: createMoneyInputSchema(entries.unitCostCents),
});

export const lineItemFormSchema = v.object({
  name: createTextInputSchema(entries.name),
  unit: createTextInputSchema(entries.unit),
  ...amountSchema.entries,
  isReusable: v.boolean(),
});

/** `otherSavedLineItems` hold the names that are taken. */
export const createSavedLineItemFormSchema = otherSavedLineItems => {
  const {name, unit, unitCostCents} = lineItemFormSchema.entries;
  const isNameUnique = text => !findByName(otherSavedLineItems, text);
  return v.object({
    name: v.pipe(name, v.check(isNameUnique, 'You already have an extra with this name')),
    unit,
    unitCostCents,
  });
};

export const getSavedLineItemInputs = savedLineItem => ({
  name: savedLineItem?.name ?? '',
  unit: savedLineItem?.unit ?? 'each',
  unitCostCents: formatMoneyInput(savedLineItem?.unitCostCents ?? null),
});

export const getLineItemInputs = lineItem => ({
  ...getSavedLineItemInputs(lineItem),
  quantity: formatNumberInput(lineItem?.quantity ?? 1),
  isReusable: false,
});

/** Needs no name, and is null while the quantity or the unit cost is invalid. */
export const calculateAmountCents = inputs => {
  const {success, output} = v.safeParse(amountSchema, inputs);
  return success ? calculateLineCents(output.quantity, output.unitCostCents) : null;
};
