// Each parser takes text that is not blank and returns {value}, or {error} with a message for the
// user. Text that could mean two numbers is an error.
import {removeInvisibleMarks} from '../text';
import {isEqual, roundHalfUp} from './rounding';
import {INCHES_PER_FOOT} from './units';

const NOT_A_NUMBER = 'Enter one number, like 12 or 12.5';

const FEET_UNIT = String.raw`(?:'|(?:ft|feet|foot)\.?)`;
const INCH_UNIT = String.raw`(?:"|(?:inches|inch|in)\.?)`;
const FEET_THEN_INCHES = new RegExp(String.raw`^(.+?) ?${FEET_UNIT}(?: ?[-,]? ?(.+))?$`);
const FEET_SUFFIX = new RegExp(String.raw`\d ?${FEET_UNIT}`);
const INCH_SUFFIX = new RegExp(` ?${INCH_UNIT}$`);
const AREA_SUFFIX = / ?(?:(?:sq\.?|square) ?(?:ft\.?|feet|foot)|ft[²2]|sf)$/;

/** Reduces the typography of phone keyboards and pasted text to ASCII. */
const normalizeText = text =>
  removeInvisibleMarks(text)
    .replace(/[¼-¾⅐-⅞]/g, fraction => ` ${fraction.normalize('NFKD')}`)
    .replace(/[！-～]/g, fullWidth => fullWidth.normalize('NFKC'))
    .replace(/⁄/g, '/')
    .replace(/[‘’′´`]/g, "'")
    .replace(/[“”″]|''/g, '"')
    .replace(/[‐-―−]/g, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();

const parseDecimal = text => {
  if (/^-.*\d/.test(text)) {
    return {error: 'Leave out the minus sign'};
  }
  if (!/^(\d+[.,]?\d*|[.,]\d+)$/.test(text)) {
    return {error: NOT_A_NUMBER};
  }
  return {value: Number(text.replace(',', '.'))};
};

/** A comma before exactly three digits groups thousands, except after a lone 0. */
const parseGroupedDecimal = text => {
  const hasThousands = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/.test(text);
  // 4,9000 and 01,250 are more likely mistyped thousands than decimals.
  if (!hasThousands && /^(?!0,)\d+,\d{3,}$/.test(text)) {
    return {error: 'Check the comma, or use a point for decimals'};
  }
  return parseDecimal(hasThousands ? text.replace(/,/g, '') : text);
};

const parseMixedNumber = text => {
  const match = /^(?:(\d+)(?: ?- ?| ))?(\d+) ?\/ ?(\d+)$/.exec(text);
  if (!match) {
    return parseGroupedDecimal(text);
  }
  const [integer, numerator, denominator] = match.slice(1).map(digits => Number(digits ?? 0));
  if (denominator === 0) {
    return {error: "A fraction can't have 0 on the bottom"};
  }
  // "41/2" is more likely 4 1/2 without its space than 20.5.
  if (numerator >= denominator) {
    return {error: 'Put a space before the fraction, like 4 1/2'};
  }
  return {value: integer + numerator / denominator};
};

export const parseNumber = text => parseMixedNumber(normalizeText(text));

export const parseArea = text => parseMixedNumber(normalizeText(text).replace(AREA_SUFFIX, ''));

export const parseDegrees = text =>
  parseMixedNumber(normalizeText(text).replace(/ ?(?:[°º]|degrees?|deg)$/, ''));

/** A comma in a percent is always a decimal separator: 8,875 is 8.875. */
export const parsePercent = text =>
  parseMixedNumber(normalizeText(text).replace(/ ?%$/, '').replace(',', '.'));

/** Returns cents. Three decimals are refused, because 1.250 means 1,250 in some regions. */
export const parseMoney = text => {
  const digits = normalizeText(text).replace(/^\$ ?| ?\$$/, '');
  const dollars = parseGroupedDecimal(digits);
  if (dollars.error) {
    return dollars;
  }
  const cents = roundHalfUp(dollars.value * 100);
  const isWholeCents = isEqual(cents, dollars.value * 100) && !/(\.|^0?,)\d{3}/.test(digits);
  return isWholeCents ? {value: cents} : {error: 'Use whole cents, like 12.50'};
};

export const parseInches = text => {
  const normalized = normalizeText(text);
  if (FEET_SUFFIX.test(normalized)) {
    return {error: 'Enter inches here, not feet'};
  }
  return parseMixedNumber(normalized.replace(INCH_SUFFIX, ''));
};

const addInches = (feet, inchesText) => {
  const inches = parseInches(inchesText);
  return inches.error ? inches : {value: (feet * INCHES_PER_FOOT + inches.value) / INCHES_PER_FOOT};
};

/** Splits 12'-6" into its two numbers. `inchesText` is undefined when the text has no inches. */
const splitFeetText = text => {
  const normalized = normalizeText(text);
  const match = FEET_THEN_INCHES.exec(normalized);
  if (match) {
    return {feetText: match[1], inchesText: match[2]};
  }
  return INCH_SUFFIX.test(normalized)
    ? {feetText: '0', inchesText: normalized}
    : {feetText: normalized};
};

/** Returns feet: the sum of a feet box and an inches box, either of which may be blank. */
export const parseLength = ({feet: feetBox, inches: inchesBox}) => {
  const {feetText, inchesText} = splitFeetText(feetBox.trim() || '0');
  const feet = parseMixedNumber(feetText);
  if (feet.error) {
    return feet;
  }
  if (inchesText && inchesBox.trim()) {
    return {error: 'Inches are in both boxes. Keep one'};
  }
  const givenInches = inchesText ?? inchesBox.trim();
  return givenInches ? addInches(feet.value, givenInches) : feet;
};

export const parseFeet = text => parseLength({feet: text, inches: ''});
