/** Replaces the element that has the id of `item`, or appends `item`. */
export const upsertById = (items, item) =>
  items.some(({id}) => id === item.id)
    ? items.map(other => (other.id === item.id ? item : other))
    : [...items, item];

export const removeById = (items, itemId) => items.filter(({id}) => id !== itemId);

export const findByName = (items, name) =>
  items.find(item => item.name.toLowerCase() === name.toLowerCase());

export const sumBy = (items, getValue) => items.reduce((sum, item) => sum + getValue(item), 0);

/** Sums the values of an array or an object. */
export const sumValues = collection => sumBy(Object.values(collection), value => value);

export const mapKeysToObject = (keys, getValue) =>
  Object.fromEntries(keys.map(key => [key, getValue(key)]));
