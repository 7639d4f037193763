import {roundDown} from '../numbers';
import {INCHES_PER_FOOT} from '../numbers/units';
import {BAR_SIZES} from '../schemas/values';

export const DESCENDING_BAR_SIZES = [...BAR_SIZES].reverse();

const LAP_FACTOR = 1.1;

export const addLaps = barFt => barFt * LAP_FACTOR;

export const countBars = (spanFt, spacingIn) =>
  roundDown((spanFt * INCHES_PER_FOOT) / spacingIn) + 1;

/** Estimates the bar length of a two-way grid over an area of any outline. */
export const estimateGridBarFt = (areaSqft, spacingIn) =>
  (areaSqft * 2 * INCHES_PER_FOOT) / spacingIn;
