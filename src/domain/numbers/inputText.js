// The text that a field shows for a stored value. Parsing it gives the value back; null is blank.
import {splitLength} from './format';
import {roundHalfUp} from './rounding';

// Enough for any fraction of an inch on a tape, and few enough to hide floating-point noise.
const INPUT_DECIMAL_COUNT = 6;

export const INPUT_PRECISION = 10 ** -INPUT_DECIMAL_COUNT;

export const formatNumberInput = value =>
  value === null ? '' : String(roundHalfUp(value, INPUT_DECIMAL_COUNT));

export const formatMoneyInput = cents => (cents === null ? '' : (cents / 100).toFixed(2));

export const formatLengthInput = lengthFt => {
  if (lengthFt === null) {
    return {feet: '', inches: ''};
  }
  const {feet, inches} = splitLength(lengthFt, INPUT_DECIMAL_COUNT);
  return {feet: String(feet), inches: inches === 0 ? '' : String(inches)};
};
