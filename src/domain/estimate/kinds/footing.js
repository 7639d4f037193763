import {calculateVolumeYd, convertInchesToFeet} from '../../numbers/units';

export const measureFooting = ({lengthFt, widthIn, depthIn, rebar, formsFt}) => {
  const volumeYd = calculateVolumeYd(lengthFt * convertInchesToFeet(widthIn), depthIn);
  return {
    volumeYd,
    wallPourYd: volumeYd,
    soilYd: volumeYd,
    barFt: rebar.enabled ? lengthFt * rebar.barCount : 0,
    // A footing is poured against earth unless the user enters forms.
    formsFt: formsFt ?? 0,
  };
};
