import escapeHtml from 'escape-html';

const renderValue = value => {
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  return value?.html ?? escapeHtml(value ?? '');
};

/**
 * A template tag that returns {html}. It escapes every value except its own results, joins arrays,
 * and renders null as nothing.
 */
export const safeHtml = (strings, ...values) => ({
  html: strings.map((string, index) => string + renderValue(values[index])).join(''),
});
