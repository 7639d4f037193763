import {formatLength} from '../../numbers';
import {buildRectangle} from '../geometry';
import {layOutGridJoints} from '../joints';
import {countBars} from '../rebar';

export const formatSides = (lengthFt, widthFt) =>
  `${formatLength(lengthFt)} × ${formatLength(widthFt)}`;

export const rect = {
  measureShape: ({lengthFt, widthFt}) => ({
    areaSqft: lengthFt * widthFt,
    perimeterFt: 2 * (lengthFt + widthFt),
    narrowestFt: Math.min(lengthFt, widthFt),
  }),

  calculateGridBarFt: ({lengthFt, widthFt, rebar: {spacingIn}}) =>
    countBars(widthFt, spacingIn) * lengthFt + countBars(lengthFt, spacingIn) * widthFt,

  getPanelSpans: ({lengthFt, widthFt}) => ({lengthFt, widthFt}),

  layOutJoints: layOutGridJoints,

  buildOutline: (section, insetFt) => [buildRectangle(section, insetFt)],

  listDimensions: ({lengthFt, widthFt}) => [
    {side: 'top', text: formatLength(lengthFt), span: [0, lengthFt]},
    {side: 'right', text: formatLength(widthFt), span: [0, widthFt]},
  ],

  describeSize: ({lengthFt, widthFt}) => formatSides(lengthFt, widthFt),
};
