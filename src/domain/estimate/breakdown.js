// The cost breakdown in the user's words. It reads only stored totals, never the current rates.
import {
  formatArea,
  formatCount,
  formatHours,
  formatMoney,
  formatNumber,
  formatQuantity,
  formatSheets,
  formatSticks,
  formatTons,
  formatVolume,
} from '../numbers';
import {COST_CATEGORIES, getCategoryLines} from './costLines';
import {TEAR_OUT_RATE_THICKNESS_IN} from './kinds/flatwork';
import {TASKS} from './labor';

/** An add-on is priced per `unit`. */
export const ADD_ONS = {
  stamped: {label: 'Stamped', unit: 'ft²'},
  colored: {label: 'Colored', unit: 'ft²'},
  broom: {label: 'Broom', unit: 'ft²'},
  sealer: {label: 'Sealer', unit: 'ft²'},
};

const getQuantity = (lines, key) => lines.find(line => line.key === key)?.quantity ?? 0;

/** Formats each [quantity, formatAmount] pair whose quantity is above 0. */
const joinQuantities = (...pairs) =>
  pairs
    .filter(([quantity]) => quantity > 0)
    .map(([quantity, formatAmount]) => formatAmount(quantity))
    .join(', ');

// `describeQuantity` gives the text of a line up to its unit price.
const CATEGORIES = {
  concrete: {
    label: 'Concrete',
    summarizeLines: (lines, totals) => formatVolume(totals.concreteOrderYd),
    describeQuantity: ({key, quantity}) =>
      `${key === 'fiber' ? 'Fiber' : 'Ready-mix'} · ${formatVolume(quantity)}`,
  },
  rebar: {
    label: 'Rebar',
    summarizeLines: (lines, totals) =>
      joinQuantities([totals.rebarSticks, formatSticks], [totals.meshSheetCount, formatSheets]),
    describeQuantity: ({key, quantity}) =>
      key === 'mesh'
        ? `Wire mesh · ${formatSheets(quantity)}`
        : `${key} · ${formatSticks(quantity)}`,
  },
  forms: {
    label: 'Forms',
    summarizeLines: (lines, totals) =>
      joinQuantities(
        [totals.formsFt, formsFt => `${formatNumber(formsFt, 0)} ft`],
        [totals.faceFormsSqft, formatArea],
      ),
    describeQuantity: ({key, quantity}) =>
      key === 'faceForms'
        ? `Face forms · ${formatArea(quantity)}`
        : `Edge forms · ${formatNumber(quantity)} ft`,
  },
  labor: {
    label: 'Labor',
    summarizeLines: (lines, totals) => `${formatHours(totals.laborHours)} crew hours`,
    describeQuantity: ({key, quantity}) => `${TASKS[key].label} · ${formatHours(quantity)} h`,
  },
  tearOut: {
    label: 'Tear-out',
    summarizeLines: lines => formatArea(getQuantity(lines, 'haulAndDump')),
    describeQuantity: ({quantity}) =>
      `Haul and dump · ${formatArea(quantity)} at ${TEAR_OUT_RATE_THICKNESS_IN} in`,
  },
  sitePrep: {
    label: 'Site prep',
    summarizeLines: (lines, totals) =>
      joinQuantities([totals.baseTons, formatTons], [getQuantity(lines, 'soilHaul'), formatVolume]),
    describeQuantity: ({key, quantity}) =>
      key === 'base' ? `Base · ${formatTons(quantity)}` : `Soil haul · ${formatVolume(quantity)}`,
  },
  addOns: {
    label: 'Add-ons',
    summarizeLines: lines => formatCount(lines.length, 'finish', 'finishes'),
    describeQuantity: ({key, quantity}) => `${ADD_ONS[key].label} · ${formatArea(quantity)}`,
  },
  lineItems: {
    label: 'Extras',
    summarizeLines: lines => formatCount(lines.length, 'item'),
    describeQuantity: ({name, quantity, unit}) =>
      `${name} · ${formatQuantity(quantity)} ${unit}`.trim(),
  },
};

const describeLine = line =>
  line.key === 'shortLoad'
    ? 'Short-load fee'
    : `${CATEGORIES[line.category].describeQuantity(line)} × ${formatMoney(line.unitPriceCents)}`;

const describeCategory = (category, totals) => {
  const lines = getCategoryLines(totals.costLines, category);
  return {
    category,
    label: CATEGORIES[category].label,
    summary: CATEGORIES[category].summarizeLines(lines, totals),
    totalCents: totals.costsCents[category],
    lines: lines.map(line => ({label: describeLine(line), totalCents: line.totalCents})),
  };
};

/** Describes each category that has cost lines, in display order. */
export const describeCostBreakdown = totals =>
  COST_CATEGORIES.map(category => describeCategory(category, totals)).filter(
    ({lines}) => lines.length > 0,
  );
