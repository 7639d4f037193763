import {calculateVolumeYd} from '../../numbers/units';
import {countBars} from '../rebar';

const measureBarFt = ({lengthFt, heightFt, rebar}) => {
  const horizontalFt = countBars(heightFt, rebar.spacingIn) * lengthFt;
  const verticalFt = countBars(lengthFt, rebar.verticalSpacingIn) * heightFt;
  return horizontalFt + verticalFt;
};

export const measureWall = section => {
  const areaSqft = section.lengthFt * section.heightFt;
  const volumeYd = calculateVolumeYd(areaSqft, section.thicknessIn);
  return {
    areaSqft,
    volumeYd,
    wallPourYd: volumeYd,
    barFt: section.rebar.enabled ? measureBarFt(section) : 0,
    faceFormsSqft: 2 * areaSqft,
    wallFormsSqft: 2 * areaSqft,
  };
};
