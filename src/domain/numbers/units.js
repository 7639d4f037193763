export const INCHES_PER_FOOT = 12;
export const CUBIC_FEET_PER_YARD = 27;

export const convertInchesToFeet = lengthIn => lengthIn / INCHES_PER_FOOT;

export const calculateVolumeYd = (areaSqft, depthIn) =>
  (areaSqft * depthIn) / (INCHES_PER_FOOT * CUBIC_FEET_PER_YARD);
