import {formatLength, isLess, roundDown} from '../../numbers';
import {buildArc, FULL_TURN} from '../geometry';
import {countPanels, layOutRadialJoints, layOutRingJoints} from '../joints';

// The center is always a cross, so that no panel is a sharp wedge.
const MIN_RADIAL_COUNT = 4;

const createRing = (innerRadiusFt, widthFt) => ({
  innerRadiusFt,
  widthFt,
  startAngle: 0,
  sweepAngle: FULL_TURN,
});

/**
 * Each band has the first of 4, 8, 16… radial joints that are at most `spacingFt` apart at its mid
 * radius. Adjacent bands with the same count share a joint set.
 */
const layOutBandRadials = (bandCount, bandWidthFt, spacingFt) => {
  const jointSets = [];
  let startIndex = 0;
  for (let radialCount = MIN_RADIAL_COUNT; startIndex < bandCount; radialCount *= 2) {
    const maxMidRadiusFt = (radialCount * spacingFt) / FULL_TURN;
    const endIndex = Math.min(bandCount, roundDown(maxMidRadiusFt / bandWidthFt + 0.5));
    const ring = createRing(startIndex * bandWidthFt, (endIndex - startIndex) * bandWidthFt);
    jointSets.push(layOutRadialJoints(ring, radialCount));
    startIndex = endIndex;
  }
  return jointSets;
};

export const circle = {
  needsFlexibleForms: true,

  measureShape: ({diameterFt}) => ({
    areaSqft: (Math.PI * diameterFt * diameterFt) / 4,
    perimeterFt: Math.PI * diameterFt,
    narrowestFt: diameterFt,
  }),

  layOutJoints: ({diameterFt}, spacingFt) => {
    if (isLess(diameterFt, spacingFt)) {
      return [];
    }
    const radiusFt = diameterFt / 2;
    const bandCount = countPanels(radiusFt, spacingFt);
    return [
      layOutRingJoints(createRing(0, radiusFt), bandCount),
      ...layOutBandRadials(bandCount, radiusFt / bandCount, spacingFt),
    ];
  },

  buildOutline: ({diameterFt}, insetFt) => [buildArc(diameterFt / 2 - insetFt, 0, FULL_TURN)],

  listDimensions: ({diameterFt}) => [
    {side: 'right', text: formatLength(diameterFt), span: [-diameterFt / 2, diameterFt / 2]},
  ],

  describeSize: ({diameterFt}) => `${formatLength(diameterFt)} circle`,
};
