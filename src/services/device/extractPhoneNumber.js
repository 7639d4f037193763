// A label, an extension or a second number: "cell 555-0142 x12", "555-0142 / 555-0199".
const SEPARATOR_PATTERN = /[a-z#,;]|\s\//i;

/** Returns the first number in `text` as digits with an optional plus sign, or ''. */
export const extractPhoneNumber = text =>
  text
    .split(SEPARATOR_PATTERN)
    .map(part => part.replace(/[^\d+]/g, ''))
    .find(Boolean) ?? '';
