// Steps are solid down to the foot of the lowest riser.
import {calculateVolumeYd, convertInchesToFeet, INCHES_PER_FOOT} from '../../numbers/units';
import {estimateGridBarFt} from '../rebar';

export const measureStepsProfile = ({riserCount, riseIn, runIn, landingDepthFt}) => {
  const riseFt = convertInchesToFeet(riseIn);
  const runFt = convertInchesToFeet(runIn);
  const topTreadFt = landingDepthFt ?? runFt;
  return {
    riseFt,
    runFt,
    topTreadFt,
    totalRiseFt: riseFt * riserCount,
    totalRunFt: runFt * (riserCount - 1) + topTreadFt,
  };
};

export const measureSteps = section => {
  const {riserCount, widthFt, rebar} = section;
  const {topTreadFt, totalRiseFt, totalRunFt} = measureStepsProfile(section);
  // The layers lengthen evenly from the top tread to the total run.
  const sideSqft = (totalRiseFt * (topTreadFt + totalRunFt)) / 2;
  const areaSqft = widthFt * totalRunFt;
  return {
    areaSqft,
    volumeYd: calculateVolumeYd(sideSqft, widthFt * INCHES_PER_FOOT),
    barFt: rebar.enabled ? estimateGridBarFt(areaSqft, rebar.spacingIn) : 0,
    faceFormsSqft: widthFt * totalRiseFt + 2 * sideSqft,
    riserFt: riserCount * widthFt,
  };
};
