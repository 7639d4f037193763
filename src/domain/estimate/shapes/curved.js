// A band around the origin, given by its centerline and width when `sweepDeg` is null, and by its
// radii otherwise.
import {formatLength, formatNumber, subtractLengths} from '../../numbers';
import {buildArc, FULL_TURN, getPolarPoint} from '../geometry';
import {countPanels, layOutRadialJoints, layOutRingJoints} from '../joints';

// A centerline gives no curvature, and no quantity depends on it, so this only shapes the drawing.
const CENTERLINE_SWEEP_ANGLE = FULL_TURN / 4;

// Below this sweep, a drawing that included the center would leave little room for the band.
const MIN_CENTER_SWEEP_DEG = 45;

const isCenterDrawn = ({sweepDeg}) => sweepDeg !== null && sweepDeg >= MIN_CENTER_SWEEP_DEG;

const measureByCenterline = ({lengthFt, widthFt}) => {
  // A short, wide band bends less, so that its inner radius stays positive.
  const sweepAngle = Math.min(CENTERLINE_SWEEP_ANGLE, lengthFt / widthFt);
  return {lengthFt, widthFt, sweepAngle, innerRadiusFt: lengthFt / sweepAngle - widthFt / 2};
};

const measureByRadii = ({innerRadiusFt, outerRadiusFt, sweepDeg}) => {
  const sweepAngle = (sweepDeg / 360) * FULL_TURN;
  return {
    lengthFt: (sweepAngle * (innerRadiusFt + outerRadiusFt)) / 2,
    widthFt: subtractLengths(outerRadiusFt, innerRadiusFt),
    sweepAngle,
    innerRadiusFt,
  };
};

/** The band starts to the left of a center that is drawn. Otherwise it is an upright arch. */
const measureBand = section => {
  const band = section.sweepDeg === null ? measureByCenterline(section) : measureByRadii(section);
  const startAngle = isCenterDrawn(section) ? Math.PI : -(Math.PI + band.sweepAngle) / 2;
  return {...band, startAngle};
};

const buildOutline = (section, insetFt) => {
  const {innerRadiusFt, widthFt, startAngle, sweepAngle} = measureBand(section);
  const innerFt = innerRadiusFt + insetFt;
  const outerFt = innerRadiusFt + widthFt - insetFt;
  if (sweepAngle === FULL_TURN) {
    const radiiFt = innerRadiusFt === 0 ? [outerFt] : [outerFt, innerFt];
    return radiiFt.map(radiusFt => buildArc(radiusFt, 0, FULL_TURN));
  }
  const buildSide = radiusFt => {
    const insetAngle = insetFt === 0 ? 0 : Math.min(Math.asin(insetFt / radiusFt), sweepAngle / 2);
    return buildArc(radiusFt, startAngle + insetAngle, sweepAngle - 2 * insetAngle);
  };
  // The two inset ends of a wedge meet at this radius.
  const apexFt = insetFt / Math.sin(Math.min(sweepAngle, Math.PI) / 2);
  return [[...buildSide(outerFt), ...buildSide(Math.max(innerFt, apexFt)).reverse()]];
};

const buildGuides = section => {
  const {innerRadiusFt, widthFt, startAngle, sweepAngle} = measureBand(section);
  if (section.sweepDeg === null) {
    return [buildArc(innerRadiusFt + widthFt / 2, startAngle, sweepAngle)];
  }
  if (!isCenterDrawn(section)) {
    return [];
  }
  const getInnerPoint = angle => getPolarPoint(innerRadiusFt, angle);
  return [[getInnerPoint(startAngle), [0, 0], getInnerPoint(startAngle + sweepAngle)]];
};

const listDimensions = section => {
  if (section.sweepDeg === null) {
    return [
      {side: 'top', text: formatLength(section.lengthFt), caption: 'centerline'},
      {side: 'bottom', text: formatLength(section.widthFt), caption: 'wide'},
    ];
  }
  const createRadiusDimension = (side, radiusFt, caption) => ({
    side,
    text: formatLength(radiusFt),
    caption,
    span: isCenterDrawn(section) && radiusFt > 0 ? [-radiusFt, 0] : null,
  });
  return [
    createRadiusDimension('top', section.outerRadiusFt, 'outer'),
    createRadiusDimension('bottom', section.innerRadiusFt, 'inner'),
    {side: 'right', text: `${formatNumber(section.sweepDeg)}°`},
  ];
};

export const curved = {
  needsFlexibleForms: true,

  measureShape: section => {
    const {lengthFt, widthFt} = measureBand(section);
    const endsFt = section.sweepDeg === 360 ? 0 : 2 * widthFt;
    return {
      areaSqft: lengthFt * widthFt,
      perimeterFt: 2 * lengthFt + endsFt,
      narrowestFt: Math.min(lengthFt, widthFt),
    };
  },

  layOutJoints: (section, spacingFt) => {
    const band = measureBand(section);
    return [
      layOutRadialJoints(band, countPanels(band.lengthFt, spacingFt)),
      layOutRingJoints(band, countPanels(band.widthFt, spacingFt)),
    ];
  },

  describeSize: section => {
    const {innerRadiusFt, widthFt} = measureBand(section);
    return `Curved, ${formatLength(widthFt)} ${innerRadiusFt === 0 ? 'radius' : 'wide'}`;
  },

  getPanelSpans: measureBand,
  buildOutline,
  buildGuides,
  listDimensions,
};
