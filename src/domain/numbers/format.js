import {roundHalfUp} from './rounding';
import {INCHES_PER_FOOT} from './units';

const groupThousands = digits => digits.replace(/\B(?=(\d{3})+$)/g, ',');

/** Formats a non-negative value with exactly `decimalCount` decimals: 1,234.50. */
const formatFixed = (value, decimalCount) => {
  const [integer, decimals] = roundHalfUp(value, decimalCount).toFixed(decimalCount).split('.');
  return decimals ? `${groupThousands(integer)}.${decimals}` : groupThousands(integer);
};

/** Formats a non-negative value without trailing zeros: 1,234.5. */
export const formatNumber = (value, maxDecimalCount = 2) =>
  formatFixed(value, maxDecimalCount).replace(/\.0+$|(\.\d*[1-9])0+$/, '$1');

export const formatMoney = cents =>
  `${cents < 0 ? '-' : ''}$${formatFixed(Math.abs(cents) / 100, 2)}`;

export const formatWholeDollars = cents => `$${formatFixed(cents / 100, 0)}`;

export const formatPercent = pct => `${formatNumber(pct, 4)}%`;

export const formatArea = areaSqft => `${formatNumber(areaSqft)} ft²`;

export const formatVolume = volumeYd => `${formatNumber(volumeYd)} yd³`;

export const formatHours = hours => formatFixed(hours, 1);

// Three decimals show every eighth of an inch exactly.
export const formatInches = lengthIn => `${formatNumber(lengthIn, 3)} in`;

export const splitLength = (lengthFt, inchDecimalCount) => {
  const totalIn = roundHalfUp(lengthFt * INCHES_PER_FOOT, inchDecimalCount);
  const feet = Math.floor(totalIn / INCHES_PER_FOOT);
  return {feet, inches: roundHalfUp(totalIn - feet * INCHES_PER_FOOT, inchDecimalCount)};
};

/** Formats feet as feet and inches: 40' 6", 20' or 8". */
export const formatLength = lengthFt => {
  const {feet, inches} = splitLength(lengthFt, 3);
  if (inches === 0) {
    return `${formatNumber(feet)}'`;
  }
  return feet === 0 ? `${inches}"` : `${formatNumber(feet)}' ${inches}"`;
};

/** Formats a count with its noun: "1 stick", "77 sticks". */
export const formatCount = (count, singular, plural = `${singular}s`) => {
  const countText = formatNumber(count);
  return `${countText} ${countText === '1' ? singular : plural}`;
};

export const formatSticks = count => formatCount(count, 'stick');

export const formatSheets = count => formatCount(count, 'sheet');

export const formatTons = tons => formatCount(tons, 'ton');

export const formatQuantity = quantity => formatNumber(quantity, 4);
