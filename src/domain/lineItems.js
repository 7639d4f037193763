import {findByName, upsertById} from './collections';

/** Adds a bid's line item to `savedLineItems` as `newId`, or replaces the one that has its name. */
export const addSavedLineItem = (savedLineItems, {name, unit, unitCostCents}, newId) => {
  const id = findByName(savedLineItems, name)?.id ?? newId;
  return upsertById(savedLineItems, {id, name, unit, unitCostCents});
};
