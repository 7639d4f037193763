import {mapKeysToObject, sumBy} from '../collections';
import {roundUp} from '../numbers';
import {ADD_ON_KINDS, BAR_SIZES} from '../schemas/values';
import {measureFlatwork} from './kinds/flatwork';
import {measureFooting} from './kinds/footing';
import {measureSteps} from './kinds/steps';
import {measureWall} from './kinds/wall';
import {addLaps} from './rebar';

export const STICK_LENGTH_FT = 20;
const ORDER_STEP_YD = 0.25;
// A 5 × 10 ft sheet less a 6 in lap each way.
const MESH_SHEET_NET_SQFT = 42.75;

const MEASURE_BY_KIND = {
  flatwork: measureFlatwork,
  wall: measureWall,
  footing: measureFooting,
  steps: measureSteps,
};

// Each kind returns only the quantities that it has.
const ZERO_QUANTITIES = {
  areaSqft: 0,
  slabSqft: 0, // The area of flatwork.
  volumeYd: 0, // Before waste.
  concreteYd: 0, // With waste.
  fiberYd: 0,
  wallPourYd: 0, // The volume of walls and footings, before waste.
  barFt: 0, // Before laps.
  rebarFt: 0, // With laps.
  meshSqft: 0,
  jointFt: 0,
  formsFt: 0,
  faceFormsSqft: 0,
  wallFormsSqft: 0, // The face forms of walls.
  riserFt: 0,
  baseSqft: 0,
  baseYd: 0,
  soilYd: 0,
  tearOutSqft: 0, // Scaled to TEAR_OUT_RATE_THICKNESS_IN.
};

/** Returns every field of ZERO_QUANTITIES, unrounded. */
export const calculateSectionQuantities = section => {
  const measured = {...ZERO_QUANTITIES, ...MEASURE_BY_KIND[section.kind](section)};
  const concreteYd = (measured.volumeYd * (100 + section.wastePct)) / 100;
  return {
    ...measured,
    concreteYd,
    fiberYd: section.kind === 'flatwork' && section.hasFiber ? concreteYd : 0,
    rebarFt: addLaps(measured.barFt),
  };
};

const hasAddOn = (section, addOn) =>
  (section.kind === 'flatwork' || section.kind === 'steps') && section.addOns.includes(addOn);

/** Sums the sections first, then rounds each purchase up once. */
export const calculateBidQuantities = (sections, {baseTonsPerYd}) => {
  const rows = sections.map(section => ({section, values: calculateSectionQuantities(section)}));
  const sumQuantity = (key, isIncluded = () => true) =>
    sumBy(rows, ({section, values}) => (isIncluded(section) ? values[key] : 0));
  const sumAddOnQuantity = (key, addOn) => sumQuantity(key, section => hasAddOn(section, addOn));
  const countSticks = barSize =>
    roundUp(sumQuantity('rebarFt', ({rebar}) => rebar.barSize === barSize) / STICK_LENGTH_FT);

  const sums = mapKeysToObject(Object.keys(ZERO_QUANTITIES), sumQuantity);
  return {
    ...sums,
    concreteOrderYd: roundUp(sums.concreteYd, ORDER_STEP_YD),
    coloredYd: sumAddOnQuantity('concreteYd', 'colored'),
    stickCountByBarSize: mapKeysToObject(BAR_SIZES, countSticks),
    meshSheetCount: roundUp(sums.meshSqft / MESH_SHEET_NET_SQFT),
    baseTons: sums.baseYd * baseTonsPerYd,
    areaSqftByAddOn: mapKeysToObject(ADD_ON_KINDS, addOn => sumAddOnQuantity('areaSqft', addOn)),
  };
};
