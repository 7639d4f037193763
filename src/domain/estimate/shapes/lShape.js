// A rectangle without its bottom right corner.
import {formatLength, subtractLengths} from '../../numbers';
import {buildHorizontalLine, buildVerticalLine} from '../geometry';
import {layOutGridJoints, layOutSingleJoint} from '../joints';
import {formatSides} from './rect';

const getInsideCorner = ({lengthFt, widthFt, cutoutLengthFt, cutoutWidthFt}) => [
  subtractLengths(lengthFt, cutoutLengthFt),
  subtractLengths(widthFt, cutoutWidthFt),
];

export const lShape = {
  measureShape: section => {
    const [cornerX, cornerY] = getInsideCorner(section);
    return {
      areaSqft: cornerX * section.widthFt + section.cutoutLengthFt * cornerY,
      perimeterFt: 2 * (section.lengthFt + section.widthFt),
      narrowestFt: Math.min(cornerX, cornerY),
    };
  },

  // A slab cracks first at an inside corner, so two joints run from it and leave three rectangles.
  layOutJoints: (section, spacingFt) => {
    const [cornerX, cornerY] = getInsideCorner(section);
    const rectangles = [
      {lengthFt: cornerX, widthFt: cornerY},
      {x: cornerX, lengthFt: section.cutoutLengthFt, widthFt: cornerY},
      {y: cornerY, lengthFt: cornerX, widthFt: section.cutoutWidthFt},
    ];
    return [
      layOutSingleJoint(buildHorizontalLine(cornerY, cornerX, 0)),
      layOutSingleJoint(buildVerticalLine(cornerX, cornerY, 0)),
      ...rectangles.flatMap(rectangle => layOutGridJoints(rectangle, spacingFt)),
    ];
  },

  buildOutline: (section, insetFt) => {
    const [cornerX, cornerY] = getInsideCorner(section).map(coordinate => coordinate - insetFt);
    const right = section.lengthFt - insetFt;
    const bottom = section.widthFt - insetFt;
    const polygon = [
      [insetFt, insetFt],
      [right, insetFt],
      [right, cornerY],
      [cornerX, cornerY],
      [cornerX, bottom],
      [insetFt, bottom],
    ];
    return [polygon];
  },

  buildGuides: section => {
    const {lengthFt, widthFt} = section;
    const [cornerX, cornerY] = getInsideCorner(section);
    return [
      buildHorizontalLine(widthFt, cornerX, lengthFt),
      buildVerticalLine(lengthFt, cornerY, widthFt),
    ];
  },

  listDimensions: section => {
    const {lengthFt, widthFt, cutoutLengthFt, cutoutWidthFt} = section;
    const [cornerX, cornerY] = getInsideCorner(section);
    const caption = 'cutout';
    return [
      {side: 'top', text: formatLength(lengthFt), span: [0, lengthFt]},
      {side: 'left', text: formatLength(widthFt), span: [0, widthFt]},
      {side: 'bottom', text: formatLength(cutoutLengthFt), caption, span: [cornerX, lengthFt]},
      {side: 'right', text: formatLength(cutoutWidthFt), caption, span: [cornerY, widthFt]},
    ];
  },

  describeSize: ({lengthFt, widthFt, cutoutLengthFt, cutoutWidthFt}) =>
    `L-shape, ${formatSides(lengthFt, widthFt)} less ${formatSides(cutoutLengthFt, cutoutWidthFt)}`,
};
