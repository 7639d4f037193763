// A label, an extension or a second number: "cell 555-0142 x12", "555-0142 / 555-0199".
const SEPARATOR_PATTERN = /[a-z#*,;]|\s\//i;

// A whole US number that another follows after only a slash or a space.
const FIRST_OF_TWO_PATTERN = /^(?:\+?1)?[2-9]\d{9}(?=\+?\d{7})/;

/** Returns the first number in `text` as digits with an optional plus sign, or ''. */
export const extractPhoneNumber = text => {
  const parts = text.split(SEPARATOR_PATTERN).map(part => part.replace(/[^\d+]/g, ''));
  const digits = parts.find(Boolean) ?? '';
  return FIRST_OF_TWO_PATTERN.exec(digits)?.[0] ?? digits;
};
