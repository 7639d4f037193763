// A pool deck: a rectangle with a centered rectangular hole.
import {formatLength, subtractLengths} from '../../numbers';
import {buildHorizontalLine, buildRectangle, buildVerticalLine} from '../geometry';
import {layOutGridJoints, layOutSingleJoint} from '../joints';
import {formatSides} from './rect';

/** `left` and `top` are also the widths of the deck at the pool's ends and sides. */
const getCutoutBounds = ({lengthFt, widthFt, cutoutLengthFt, cutoutWidthFt}) => {
  const left = subtractLengths(lengthFt, cutoutLengthFt) / 2;
  const top = subtractLengths(widthFt, cutoutWidthFt) / 2;
  return {left, top, right: left + cutoutLengthFt, bottom: top + cutoutWidthFt};
};

// A slab cracks first at an inside corner, so two joints run from each and leave eight rectangles.
const layOutJoints = (section, spacingFt) => {
  const {lengthFt, widthFt, cutoutLengthFt, cutoutWidthFt} = section;
  const {left, top, right, bottom} = getCutoutBounds(section);
  const cornerLines = [
    ...[top, bottom].map(y => buildHorizontalLine(y, left, 0)),
    ...[top, bottom].map(y => buildHorizontalLine(y, right, lengthFt)),
    ...[left, right].map(x => buildVerticalLine(x, top, 0)),
    ...[left, right].map(x => buildVerticalLine(x, bottom, widthFt)),
  ];
  const corners = [0, right].flatMap(x =>
    [0, bottom].map(y => ({x, y, lengthFt: left, widthFt: top})),
  );
  const sides = [0, bottom].map(y => ({x: left, y, lengthFt: cutoutLengthFt, widthFt: top}));
  const ends = [0, right].map(x => ({x, y: top, lengthFt: left, widthFt: cutoutWidthFt}));
  return [
    ...cornerLines.map(layOutSingleJoint),
    ...[...corners, ...sides, ...ends].flatMap(rectangle => layOutGridJoints(rectangle, spacingFt)),
  ];
};

export const rectWithCutout = {
  defaultTitle: 'Pool deck',

  measureShape: section => {
    const {lengthFt, widthFt, cutoutLengthFt, cutoutWidthFt} = section;
    const {left, top} = getCutoutBounds(section);
    return {
      areaSqft: 2 * (left * widthFt + cutoutLengthFt * top),
      perimeterFt: 2 * (lengthFt + widthFt + cutoutLengthFt + cutoutWidthFt),
      narrowestFt: Math.min(left, top),
    };
  },

  layOutJoints,

  buildOutline: (section, insetFt) => {
    const {left: x, top: y} = getCutoutBounds(section);
    const cutout = {x, y, lengthFt: section.cutoutLengthFt, widthFt: section.cutoutWidthFt};
    return [buildRectangle(section, insetFt), buildRectangle(cutout, -insetFt)];
  },

  listDimensions: section => {
    const {left, top, right, bottom} = getCutoutBounds(section);
    const caption = 'pool';
    return [
      {side: 'top', text: formatLength(section.lengthFt), span: [0, section.lengthFt]},
      {side: 'left', text: formatLength(section.widthFt), span: [0, section.widthFt]},
      {side: 'bottom', text: formatLength(section.cutoutLengthFt), caption, span: [left, right]},
      {side: 'right', text: formatLength(section.cutoutWidthFt), caption, span: [top, bottom]},
    ];
  },

  describeSize: ({lengthFt, widthFt, cutoutLengthFt, cutoutWidthFt}) =>
    `${formatSides(lengthFt, widthFt)} with ${formatSides(cutoutLengthFt, cutoutWidthFt)} opening`,
};
