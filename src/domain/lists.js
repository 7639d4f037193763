/** Replaces the element that has the id of `item`, or appends `item`. */
export const upsertById = (items, item) =>
  items.some(({id}) => id === item.id)
    ? items.map(other => (other.id === item.id ? item : other))
    : [...items, item];

export const removeById = (items, itemId) => items.filter(({id}) => id !== itemId);
