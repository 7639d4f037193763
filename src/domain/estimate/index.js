export {ADD_ONS, describeCostBreakdown} from './breakdown';
export {calculateLineCents, COST_CATEGORIES} from './costLines';
export {DEFAULT_RATES} from './defaultRates';
export {getJointSpacingFt} from './joints';
export {TASKS} from './labor';
export {calculateSectionQuantities} from './quantities';
export {splitPrice} from './splitPrice';
export {calculateTotals} from './totals';
