import {countPanels, getJointSpacingFt} from '../estimate/joints';
import {SHAPES} from '../estimate/shapes';
import {isAtMost, isLess, roundUp} from '../numbers';

// Larger or more elongated panels tend to crack between their joints.
const MAX_JOINT_SPACING_FT = 15;
const MAX_PANEL_ASPECT_RATIO = 1.5;

const MAX_UNENGINEERED_WALL_HEIGHT_FT = 4;

const meetsPanelLimits = ({lengthFt, widthFt}, spacingFt) => {
  const sidesFt = [lengthFt, widthFt].map(spanFt => spanFt / countPanels(spanFt, spacingFt));
  return (
    isAtMost(spacingFt, MAX_JOINT_SPACING_FT) &&
    isAtMost(Math.max(...sidesFt), MAX_PANEL_ASPECT_RATIO * Math.min(...sidesFt))
  );
};

/**
 * Returns the largest whole-foot spacing below the current one that meets the panel limits. It is
 * null when the current spacing meets them, when none does, or when the joints are not one grid.
 */
export const suggestJointSpacing = section => {
  const spans = section.kind === 'flatwork' && SHAPES[section.shape].getPanelSpans?.(section);
  if (!spans || meetsPanelLimits(spans, getJointSpacingFt(section))) {
    return null;
  }
  const largestFt = Math.min(MAX_JOINT_SPACING_FT, roundUp(getJointSpacingFt(section)) - 1);
  const candidatesFt = Array.from({length: largestFt}, (_, index) => largestFt - index);
  return candidatesFt.find(spacingFt => meetsPanelLimits(spans, spacingFt)) ?? null;
};

/** Returns a sentence for the user, or null. */
export const getTallWallAdvice = section =>
  section.kind === 'wall' && isLess(MAX_UNENGINEERED_WALL_HEIGHT_FT, section.heightFt)
    ? `A wall over ${MAX_UNENGINEERED_WALL_HEIGHT_FT} ft usually needs a permit and an engineer.`
    : null;
