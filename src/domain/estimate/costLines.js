// A cost line is {category, key, quantity, unitPriceCents, totalCents}; that of a line item also
// has its `name` and `unit`. Sent bids store their lines, so a category or key is never renamed.
import {isLess, roundHalfUp} from '../numbers';
import {TASK_KEYS} from '../schemas/rates';
import {ADD_ON_KINDS} from '../schemas/values';
import {DESCENDING_BAR_SIZES} from './rebar';

/** In display order. */
export const COST_CATEGORIES = [
  'concrete',
  'rebar',
  'forms',
  'labor',
  'tearOut',
  'sitePrep',
  'addOns',
  'lineItems',
];

export const calculateLineCents = (quantity, unitPriceCents) =>
  roundHalfUp(quantity * unitPriceCents);

const createCostLine = (category, key, quantity, unitPriceCents) => ({
  category,
  key,
  quantity,
  unitPriceCents,
  totalCents: calculateLineCents(quantity, unitPriceCents),
});

const countShortLoads = ({concreteOrderYd}, {shortLoadThresholdYd}) =>
  concreteOrderYd > 0 && isLess(concreteOrderYd, shortLoadThresholdYd) ? 1 : 0;

export const buildCostLines = ({quantities, laborHoursByTask, lineItems, rates}) =>
  [
    createCostLine('concrete', 'readyMix', quantities.concreteOrderYd, rates.concretePerYdCents),
    createCostLine(
      'concrete',
      'shortLoad',
      countShortLoads(quantities, rates),
      rates.shortLoadFeeCents,
    ),
    createCostLine('concrete', 'fiber', quantities.fiberYd, rates.fiberPerYdCents),
    ...DESCENDING_BAR_SIZES.map(size =>
      createCostLine(
        'rebar',
        size,
        quantities.stickCountByBarSize[size],
        rates.rebarPerStickCents[size],
      ),
    ),
    createCostLine('rebar', 'mesh', quantities.meshSheetCount, rates.meshPerSheetCents),
    createCostLine('forms', 'edgeForms', quantities.formsFt, rates.formsPerFtCents),
    createCostLine('forms', 'faceForms', quantities.faceFormsSqft, rates.faceFormsPerSqftCents),
    ...TASK_KEYS.map(task =>
      createCostLine('labor', task, laborHoursByTask[task], rates.laborPerHourCents),
    ),
    createCostLine('tearOut', 'haulAndDump', quantities.tearOutSqft, rates.tearOutPerSqftCents),
    createCostLine('sitePrep', 'base', quantities.baseTons, rates.basePerTonCents),
    createCostLine('sitePrep', 'soilHaul', quantities.soilYd, rates.soilHaulPerYdCents),
    ...ADD_ON_KINDS.map(kind =>
      createCostLine(
        'addOns',
        kind,
        quantities.areaSqftByAddOn[kind],
        rates.addOnPerSqftCents[kind],
      ),
    ),
    ...lineItems.map(({name, unit, quantity, unitCostCents}) => ({
      ...createCostLine('lineItems', 'lineItem', quantity, unitCostCents),
      name,
      unit,
    })),
  ].filter(line => line.quantity > 0);

export const getCategoryLines = (costLines, category) =>
  costLines.filter(line => line.category === category);
