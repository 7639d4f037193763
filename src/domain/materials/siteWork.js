import {TEAR_OUT_RATE_THICKNESS_IN} from '../estimate/kinds/flatwork';
import {calculateVolumeYd} from '../estimate/units';
import {formatCount, formatVolume, roundUp} from '../numbers';
import {createLine} from './line';

const BASE_ORDER_STEP_TONS = 0.5;
const BROKEN_CONCRETE_TONS_PER_YD = 2;

const formatTons = tons => formatCount(tons, 'ton');

export const listBaseLines = ({baseYd, baseTons}) => [
  createLine({
    name: 'Crushed stone',
    detail: `${formatVolume(baseYd)} compacted`,
    amount: roundUp(baseTons, BASE_ORDER_STEP_TONS),
    formatAmount: formatTons,
  }),
];

export const listHaulLines = ({tearOutSqft, soilYd}) => {
  const tearOutYd = calculateVolumeYd(tearOutSqft, TEAR_OUT_RATE_THICKNESS_IN);
  return [
    createLine({
      name: 'Broken concrete',
      detail: `${formatVolume(tearOutYd)} in place`,
      amount: tearOutYd * BROKEN_CONCRETE_TONS_PER_YD,
      formatAmount: formatTons,
    }),
    createLine({
      name: 'Soil',
      detail: 'Measured in place',
      amount: soilYd,
      formatAmount: formatVolume,
    }),
  ];
};
