import {mapKeysToObject, sumBy, sumValues} from '../collections';
import {calculatePercentCents} from '../numbers';
import {buildCostLines, COST_CATEGORIES, getCategoryLines} from './costLines';
import {calculateLaborHoursByTask} from './labor';
import {calculateBidQuantities} from './quantities';

const sumCostsByCategory = costLines =>
  mapKeysToObject(COST_CATEGORIES, category =>
    sumBy(getCategoryLines(costLines, category), line => line.totalCents),
  );

// Each step is in whole cents, so that the printed lines add up and a customer can check the tax.
const calculatePricing = (subtotalCents, bid, {minimumJobCents}) => {
  const markupCents = calculatePercentCents(subtotalCents, bid.markupPct);
  const markedUpCents = subtotalCents + markupCents;
  const minimumCents = subtotalCents === 0 ? 0 : minimumJobCents;
  const priceCents = bid.priceOverrideCents ?? Math.max(markedUpCents, minimumCents);
  const taxCents = calculatePercentCents(priceCents, bid.taxPct);
  return {
    subtotalCents,
    markupCents,
    adjustmentCents: priceCents - markedUpCents,
    priceCents,
    taxCents,
    totalCents: priceCents + taxCents,
  };
};

export const calculateTotals = (bid, rates) => {
  const quantities = calculateBidQuantities(bid.sections, rates);
  const laborHoursByTask = calculateLaborHoursByTask(quantities, rates.productionRates);
  const costLines = buildCostLines({quantities, laborHoursByTask, lineItems: bid.lineItems, rates});
  const costsCents = sumCostsByCategory(costLines);
  const pricing = calculatePricing(sumValues(costsCents), bid, rates);

  return {
    areaSqft: quantities.areaSqft,
    concreteYd: quantities.concreteYd,
    concreteOrderYd: quantities.concreteOrderYd,
    rebarFt: quantities.rebarFt,
    rebarSticks: sumValues(quantities.stickCountByBarSize),
    meshSheetCount: quantities.meshSheetCount,
    jointFt: quantities.jointFt,
    formsFt: quantities.formsFt,
    faceFormsSqft: quantities.faceFormsSqft,
    baseTons: quantities.baseTons,
    laborHours: sumValues(laborHoursByTask),
    laborHoursByTask,
    costLines,
    costsCents,
    ...pricing,
  };
};
