import {formatCount, formatNumber, formatVolume, isAtMost, roundUp} from '../numbers';
import {CUBIC_FEET_PER_YARD} from '../numbers/units';
import {createMaterialLine} from './line';

const TRUCK_CAPACITY_YD = 10;
const MAX_BAGGED_YD = 1;
const BAGS = [
  {weightLb: 80, yieldCubicFt: 0.6},
  {weightLb: 60, yieldCubicFt: 0.45},
];

const listBagLines = concreteYd =>
  BAGS.map(({weightLb, yieldCubicFt}) =>
    createMaterialLine({
      name: `Or ${weightLb} lb bags`,
      detail: 'In place of ready-mix',
      amount: roundUp((concreteYd * CUBIC_FEET_PER_YARD) / yieldCubicFt),
      formatAmount: count => formatCount(count, 'bag'),
    }),
  );

export const listConcreteLines = ({concreteYd, concreteOrderYd, coloredYd}, mixPsi) => {
  const truckCount = roundUp(concreteOrderYd / TRUCK_CAPACITY_YD);
  return [
    createMaterialLine({
      name: `Ready-mix, ${formatNumber(mixPsi)} psi`,
      detail: `${formatVolume(concreteYd)} with waste · ${formatCount(truckCount, 'truck')}`,
      amount: concreteOrderYd,
      formatAmount: formatVolume,
    }),
    createMaterialLine({
      name: 'Of that, colored',
      detail: 'Included above',
      amount: coloredYd,
      formatAmount: formatVolume,
    }),
    ...(isAtMost(concreteYd, MAX_BAGGED_YD) ? listBagLines(concreteYd) : []),
  ];
};
