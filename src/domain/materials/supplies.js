import {formatArea, formatCount, formatNumber, formatVolume, roundUp} from '../numbers';
import {createMaterialLine} from './line';

const RELEASE_SQFT_PER_PAIL = 1000;
const PIGMENT_LB_PER_YD = 12;
const SEALER_COAT_COUNT = 2;
const SEALER_SQFT_PER_GAL = 250;
const FIBER_LB_PER_YD = 1;

const formatPounds = weightLb => `${formatNumber(weightLb)} lb`;

export const listSupplyLines = ({areaSqftByAddOn, coloredYd, fiberYd}) => [
  createMaterialLine({
    name: 'Stamp release, 30 lb',
    detail: `For ${formatArea(areaSqftByAddOn.stamped)}`,
    amount: roundUp(areaSqftByAddOn.stamped / RELEASE_SQFT_PER_PAIL),
    formatAmount: count => formatCount(count, 'pail'),
  }),
  createMaterialLine({
    name: 'Color pigment',
    detail: `For ${formatVolume(coloredYd)}`,
    amount: roundUp(coloredYd * PIGMENT_LB_PER_YD),
    formatAmount: formatPounds,
  }),
  createMaterialLine({
    name: 'Sealer',
    detail: `${SEALER_COAT_COUNT} coats on ${formatArea(areaSqftByAddOn.sealer)}`,
    amount: roundUp((areaSqftByAddOn.sealer * SEALER_COAT_COUNT) / SEALER_SQFT_PER_GAL),
    formatAmount: volumeGal => `${formatNumber(volumeGal)} gal`,
  }),
  createMaterialLine({
    name: 'Fiber',
    detail: `For ${formatVolume(fiberYd)}`,
    amount: roundUp(fiberYd * FIBER_LB_PER_YD),
    formatAmount: formatPounds,
  }),
];
