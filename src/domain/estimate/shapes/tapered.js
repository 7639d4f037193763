// A symmetric trapezoid along the x axis: `widthFt` wide at x = 0, `endWidthFt` wide at its end.
import {formatLength} from '../../numbers';
import {buildVerticalLine} from '../geometry';
import {countPanels, layOutPanelJoints} from '../joints';

/** Measures the line that joins the points at `fraction` of both ends. 0 and 1 are the sides. */
const measureLengthwiseFt = ({lengthFt, widthFt, endWidthFt}, fraction) => {
  const offsetFt = (endWidthFt - widthFt) * (fraction - 0.5);
  return Math.sqrt(lengthFt * lengthFt + offsetFt * offsetFt);
};

const buildCrossLine = ({lengthFt, widthFt, endWidthFt}, x, endInsetFt = 0) => {
  const halfWidthFt = (widthFt + ((endWidthFt - widthFt) * x) / lengthFt) / 2 - endInsetFt;
  return buildVerticalLine(x, -halfWidthFt, halfWidthFt);
};

const layOutCrossJoints = (section, spacingFt) => {
  const {lengthFt, widthFt, endWidthFt} = section;
  return layOutPanelJoints(countPanels(lengthFt, spacingFt), (widthFt + endWidthFt) / 2, fraction =>
    buildCrossLine(section, lengthFt * fraction),
  );
};

const layOutLengthwiseJoints = (section, spacingFt) => {
  const {lengthFt, widthFt, endWidthFt} = section;
  const panelCount = countPanels(Math.max(widthFt, endWidthFt), spacingFt);
  // The sum has no closed form. It has fewer than 10,000 terms.
  let totalFt = 0;
  for (let index = 1; index < panelCount; index++) {
    totalFt += measureLengthwiseFt(section, index / panelCount);
  }
  const getPoints = index => {
    const fractionFromAxis = (index + 1) / panelCount - 0.5;
    return [
      [0, widthFt * fractionFromAxis],
      [lengthFt, endWidthFt * fractionFromAxis],
    ];
  };
  return {count: panelCount - 1, totalFt, getPoints};
};

export const tapered = {
  measureShape: section => {
    const {lengthFt, widthFt, endWidthFt} = section;
    return {
      areaSqft: (lengthFt * (widthFt + endWidthFt)) / 2,
      perimeterFt: widthFt + endWidthFt + 2 * measureLengthwiseFt(section, 0),
      narrowestFt: Math.min(lengthFt, widthFt, endWidthFt),
    };
  },

  layOutJoints: (section, spacingFt) => [
    layOutCrossJoints(section, spacingFt),
    layOutLengthwiseJoints(section, spacingFt),
  ],

  buildOutline: (section, insetFt) => {
    // Along y, a slanted side moves further than `insetFt`.
    const sideInsetFt = (insetFt * measureLengthwiseFt(section, 0)) / section.lengthFt;
    const start = buildCrossLine(section, insetFt, sideInsetFt);
    const end = buildCrossLine(section, section.lengthFt - insetFt, sideInsetFt);
    return [[...start, ...end.reverse()]];
  },

  listDimensions: ({lengthFt, widthFt, endWidthFt}) => [
    {side: 'top', text: formatLength(lengthFt), span: [0, lengthFt]},
    {
      side: 'left',
      text: formatLength(widthFt),
      caption: 'start',
      span: [-widthFt / 2, widthFt / 2],
    },
    {
      side: 'right',
      text: formatLength(endWidthFt),
      caption: 'end',
      span: [-endWidthFt / 2, endWidthFt / 2],
    },
  ],

  describeSize: ({lengthFt, widthFt, endWidthFt}) =>
    `Flared, ${formatLength(lengthFt)} long, ${formatLength(widthFt)} to ${formatLength(endWidthFt)} wide`,
};
