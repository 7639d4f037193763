export const sumBy = (items, getValue) => items.reduce((sum, item) => sum + getValue(item), 0);

/** Sums the values of an array or an object. */
export const sumValues = collection => sumBy(Object.values(collection), value => value);

export const mapKeysToObject = (keys, getValue) =>
  Object.fromEntries(keys.map(key => [key, getValue(key)]));
