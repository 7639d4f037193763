import {TEAR_OUT_RATE_THICKNESS_IN} from '../estimate/kinds/flatwork';
import {formatTons, formatVolume, roundUp} from '../numbers';
import {calculateVolumeYd} from '../numbers/units';
import {createMaterialLine} from './line';

const BASE_ORDER_STEP_TONS = 0.5;
const BROKEN_CONCRETE_TONS_PER_YD = 2;

export const listBaseLines = ({baseYd, baseTons}) => [
  createMaterialLine({
    name: 'Crushed stone',
    detail: `${formatVolume(baseYd)} compacted`,
    amount: roundUp(baseTons, BASE_ORDER_STEP_TONS),
    formatAmount: formatTons,
  }),
];

export const listHaulLines = ({tearOutSqft, soilYd}) => {
  const tearOutYd = calculateVolumeYd(tearOutSqft, TEAR_OUT_RATE_THICKNESS_IN);
  return [
    createMaterialLine({
      name: 'Broken concrete',
      detail: `${formatVolume(tearOutYd)} in place`,
      amount: tearOutYd * BROKEN_CONCRETE_TONS_PER_YD,
      formatAmount: formatTons,
    }),
    createMaterialLine({
      name: 'Soil',
      detail: 'Measured in place',
      amount: soilYd,
      formatAmount: formatVolume,
    }),
  ];
};
