import {sumBy} from '../../collections';
import {calculateVolumeYd, convertInchesToFeet} from '../../numbers/units';
import {getJointSpacingFt} from '../joints';
import {estimateGridBarFt} from '../rebar';
import {SHAPES} from '../shapes';

/** The price and the production rate of tear-out are for concrete of this thickness. */
export const TEAR_OUT_RATE_THICKNESS_IN = 4;

export const layOutSlabJoints = section =>
  SHAPES[section.shape].layOutJoints(section, getJointSpacingFt(section));

const measureGridBarFt = (section, areaSqft) => {
  if (!section.rebar.enabled) {
    return 0;
  }
  const {calculateGridBarFt} = SHAPES[section.shape];
  return calculateGridBarFt?.(section) ?? estimateGridBarFt(areaSqft, section.rebar.spacingIn);
};

// Using the full perimeter counts the corners twice, as an allowance for the trench's slope.
const measureThickenedEdge = ({thickenedEdge, thicknessIn}, perimeterFt) => {
  if (!thickenedEdge) {
    return {volumeYd: 0, barFt: 0};
  }
  const trenchSqft = perimeterFt * convertInchesToFeet(thickenedEdge.widthIn);
  return {
    volumeYd: calculateVolumeYd(trenchSqft, thickenedEdge.depthIn - thicknessIn),
    barFt: perimeterFt * thickenedEdge.barCount,
  };
};

const measureTearOutSqft = ({enabled, areaSqft, thicknessIn}, slabSqft) =>
  enabled ? ((areaSqft ?? slabSqft) * thicknessIn) / TEAR_OUT_RATE_THICKNESS_IN : 0;

export const measureFlatwork = section => {
  const {areaSqft, perimeterFt} = SHAPES[section.shape].measureShape(section);
  const edge = measureThickenedEdge(section, perimeterFt);
  return {
    areaSqft,
    slabSqft: areaSqft,
    volumeYd: calculateVolumeYd(areaSqft, section.thicknessIn) + edge.volumeYd,
    barFt: measureGridBarFt(section, areaSqft) + edge.barFt,
    meshSqft: section.hasMesh ? areaSqft : 0,
    jointFt: sumBy(layOutSlabJoints(section), jointSet => jointSet.totalFt),
    formsFt: section.formsFt ?? perimeterFt,
    baseSqft: section.baseDepthIn > 0 ? areaSqft : 0,
    baseYd: calculateVolumeYd(areaSqft, section.baseDepthIn),
    soilYd: calculateVolumeYd(areaSqft, section.excavationDepthIn),
    tearOutSqft: measureTearOutSqft(section.tearOut, areaSqft),
  };
};
