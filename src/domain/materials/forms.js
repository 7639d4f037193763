import {sumBy} from '../collections';
import {calculateSectionQuantities} from '../estimate';
import {SHAPES} from '../estimate/shapes';
import {formatArea, formatNumber, isAtMost, roundUp} from '../numbers';
import {createMaterialLine} from './line';

const NOMINAL_WIDTHS_IN = [4, 6, 8, 10, 12];
const MAX_WIDTH_IN = NOMINAL_WIDTHS_IN.at(-1);

const LUMBER = {stakeSpacingFt: 3, formatName: widthIn => `2×${widthIn} lumber`};
const FLEXIBLE = {stakeSpacingFt: 1.5, formatName: widthIn => `${widthIn} in flexible form`};
const FORM_TYPES = [LUMBER, FLEXIBLE];

/** Returns the nominal widths of the stacked boards that cover `depthIn`. */
const selectBoardWidths = depthIn => {
  const widthIn = NOMINAL_WIDTHS_IN.find(nominalIn => isAtMost(depthIn, nominalIn));
  return widthIn ? [widthIn] : [MAX_WIDTH_IN, ...selectBoardWidths(depthIn - MAX_WIDTH_IN)];
};

const measureEdge = section => {
  const {formsFt} = calculateSectionQuantities(section);
  if (section.kind === 'footing') {
    return {formsFt, type: LUMBER, widthsIn: selectBoardWidths(section.depthIn)};
  }
  return {
    formsFt,
    type: SHAPES[section.shape].needsFlexibleForms ? FLEXIBLE : LUMBER,
    widthsIn: selectBoardWidths(section.thickenedEdge?.depthIn ?? section.thicknessIn),
  };
};

const sumBoardFt = (edges, type, widthIn) =>
  sumBy(
    edges.filter(edge => edge.type === type),
    edge => edge.formsFt * edge.widthsIn.filter(boardIn => boardIn === widthIn).length,
  );

const countStakes = (edges, type) =>
  roundUp(sumBy(edges, edge => (edge.type === type ? edge.formsFt : 0)) / type.stakeSpacingFt);

export const listFormLines = ({faceFormsSqft}, sections) => {
  const edges = sections
    .filter(({kind}) => kind === 'flatwork' || kind === 'footing')
    .map(measureEdge);
  const isEstimated = sections.some(({isMeasured}) => isMeasured === false);
  const createBoardLine = (type, widthIn) =>
    createMaterialLine({
      name: type.formatName(widthIn),
      detail: isEstimated && type === LUMBER ? 'Estimate: a slab is not measured yet' : '',
      amount: roundUp(sumBoardFt(edges, type, widthIn)),
      formatAmount: lengthFt => `${formatNumber(lengthFt)} ft`,
    });
  return [
    ...FORM_TYPES.flatMap(type => NOMINAL_WIDTHS_IN.map(widthIn => createBoardLine(type, widthIn))),
    createMaterialLine({
      name: 'Stakes',
      amount: sumBy(FORM_TYPES, type => countStakes(edges, type)),
      formatAmount: formatNumber,
    }),
    createMaterialLine({
      name: 'Face forms',
      amount: roundUp(faceFormsSqft),
      formatAmount: formatArea,
    }),
  ];
};
