// A shape lays out its joints as a few joint sets, {count, totalFt, getPoints(index)}, each a run
// of evenly spaced joints. The estimate sums `totalFt` and the drawing calls `getPoints` only for
// the joints that it has room for, so neither builds the 20,000 joints of the largest slab.
import {roundUp} from '../numbers';
import {
  buildArc,
  buildHorizontalLine,
  buildVerticalLine,
  FULL_TURN,
  getPolarPoint,
  measureDistance,
} from './geometry';

const DEFAULT_SPACING_FT_PER_THICKNESS_IN = 2.5;

export const getJointSpacingFt = ({jointSpacingFt, thicknessIn}) =>
  jointSpacingFt ?? DEFAULT_SPACING_FT_PER_THICKNESS_IN * thicknessIn;

/** Returns the fewest equal panels, each at most `spacingFt` long, that fill `spanFt`. */
export const countPanels = (spanFt, spacingFt) => roundUp(spanFt / spacingFt);

export const layOutSingleJoint = points => ({
  count: 1,
  totalFt: measureDistance(...points),
  getPoints: () => points,
});

/** Lays out the joints between equal panels. `getPointsAt` takes a fraction of their span. */
export const layOutPanelJoints = (panelCount, meanJointFt, getPointsAt) => ({
  count: panelCount - 1,
  totalFt: (panelCount - 1) * meanJointFt,
  getPoints: index => getPointsAt((index + 1) / panelCount),
});

export const layOutGridJoints = ({x = 0, y = 0, lengthFt, widthFt}, spacingFt) => [
  layOutPanelJoints(countPanels(lengthFt, spacingFt), widthFt, fraction =>
    buildVerticalLine(x + lengthFt * fraction, y, y + widthFt),
  ),
  layOutPanelJoints(countPanels(widthFt, spacingFt), lengthFt, fraction =>
    buildHorizontalLine(y + widthFt * fraction, x, x + lengthFt),
  ),
];

/** Lays out the arcs that divide the width of a band around the origin. */
export const layOutRingJoints = ({innerRadiusFt, widthFt, startAngle, sweepAngle}, panelCount) =>
  layOutPanelJoints(panelCount, (innerRadiusFt + widthFt / 2) * sweepAngle, fraction =>
    buildArc(innerRadiusFt + widthFt * fraction, startAngle, sweepAngle),
  );

/** Lays out the joints across a band. A closed ring has one more, where its ends meet. */
export const layOutRadialJoints = (band, panelCount) => {
  const {innerRadiusFt, widthFt, startAngle, sweepAngle} = band;
  const count = sweepAngle === FULL_TURN ? panelCount : panelCount - 1;
  const getPoints = index => {
    const angle = startAngle + (sweepAngle * (index + 1)) / panelCount;
    return [getPolarPoint(innerRadiusFt, angle), getPolarPoint(innerRadiusFt + widthFt, angle)];
  };
  return {count, totalFt: count * widthFt, getPoints};
};
