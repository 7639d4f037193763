/** Returns a line of display text, or null when there is nothing to order. */
export const createMaterialLine = ({name, detail = '', amount, formatAmount}) =>
  amount > 0 ? {name, detail, quantity: formatAmount(amount)} : null;
