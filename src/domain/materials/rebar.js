import {STICK_LENGTH_FT} from '../estimate/quantities';
import {DESCENDING_BAR_SIZES} from '../estimate/rebar';
import {formatNumber, formatSheets, formatSticks} from '../numbers';
import {createMaterialLine} from './line';

const WEIGHT_LB_PER_FT = {'#3': 0.376, '#4': 0.668, '#5': 1.043};

const createStickLine = (barSize, stickCount) =>
  createMaterialLine({
    name: `${barSize} × ${STICK_LENGTH_FT} ft`,
    detail: `${formatNumber(stickCount * STICK_LENGTH_FT * WEIGHT_LB_PER_FT[barSize], 0)} lb`,
    amount: stickCount,
    formatAmount: formatSticks,
  });

export const listRebarLines = ({stickCountByBarSize, meshSheetCount}) => [
  ...DESCENDING_BAR_SIZES.map(barSize => createStickLine(barSize, stickCountByBarSize[barSize])),
  createMaterialLine({
    name: 'Wire mesh',
    detail: '5 × 10 ft, with a 6 in lap',
    amount: meshSheetCount,
    formatAmount: formatSheets,
  }),
];
