import {upsertById} from './lists';

export const findSavedLineItem = (savedLineItems, name) =>
  savedLineItems.find(other => other.name.toLowerCase() === name.toLowerCase());

/** Adds a bid's line item to `savedLineItems` as `newId`, or replaces the one that has its name. */
export const addSavedLineItem = (savedLineItems, {name, unit, unitCostCents}, newId) => {
  const id = findSavedLineItem(savedLineItems, name)?.id ?? newId;
  return upsertById(savedLineItems, {id, name, unit, unitCostCents});
};
