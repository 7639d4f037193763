import {add, ceil, divide, multiply, round} from './fractions';
import {measureReferenceSection} from './referenceSections';

const toYards = volume => divide(volume, 27);

/** Each line is [quantity, unitPriceCents]. */
const priceLines = (...lines) => lines.reduce((sum, line) => sum + round(multiply(...line)), 0);

const createQuantitySum = sections => {
  const measured = sections.map(measureReferenceSection);
  return (key, isIncluded = () => true) =>
    add(
      ...measured.filter((_, index) => isIncluded(sections[index])).map(values => values[key] ?? 0),
    );
};

const measureTasks = sumQuantity => ({
  form: sumQuantity('forms'),
  pour_finish: sumQuantity('area', ({kind}) => kind === 'flatwork'),
  tearout: sumQuantity('tearOut'),
  rebar: multiply(sumQuantity('bars'), 1.1),
  prep: sumQuantity('area', ({baseDepthIn}) => baseDepthIn > 0),
  wall: toYards(sumQuantity('volume', ({kind}) => kind === 'wall' || kind === 'footing')),
  wall_form: sumQuantity('faceForms', ({kind}) => kind === 'wall'),
  steps: sumQuantity('risers'),
  excavation: toYards(sumQuantity('soil')),
});

const calculateCosts = ({sections, lineItems}, rates) => {
  const sumQuantity = createQuantitySum(sections);
  const orderYd = ceil(multiply(toYards(sumQuantity('concrete')), 4)) / 4;
  const countSticks = size =>
    ceil(
      divide(
        multiply(
          sumQuantity('bars', ({rebar}) => rebar.barSize === size),
          1.1,
        ),
        20,
      ),
    );
  const meshArea = sumQuantity('area', ({hasMesh}) => hasMesh);
  return {
    concrete: priceLines(
      [orderYd, rates.concretePerYdCents],
      [Number(orderYd > 0 && orderYd < rates.shortLoadThresholdYd), rates.shortLoadFeeCents],
      [toYards(sumQuantity('concrete', ({hasFiber}) => hasFiber)), rates.fiberPerYdCents],
    ),
    rebar: priceLines(
      ...Object.entries(rates.rebarPerStickCents).map(([size, cents]) => [
        countSticks(size),
        cents,
      ]),
      [ceil(divide(meshArea, 42.75)), rates.meshPerSheetCents],
    ),
    forms: priceLines(
      [sumQuantity('forms'), rates.formsPerFtCents],
      [sumQuantity('faceForms'), rates.faceFormsPerSqftCents],
    ),
    labor: priceLines(
      ...Object.entries(measureTasks(sumQuantity)).map(([task, quantity]) => [
        divide(quantity, rates.productionRates[task]),
        rates.laborPerHourCents,
      ]),
    ),
    tearOut: priceLines([sumQuantity('tearOut'), rates.tearOutPerSqftCents]),
    sitePrep: priceLines(
      [multiply(toYards(sumQuantity('base')), rates.baseTonsPerYd), rates.basePerTonCents],
      [toYards(sumQuantity('soil')), rates.soilHaulPerYdCents],
    ),
    addOns: priceLines(
      ...Object.entries(rates.addOnPerSqftCents).map(([addOn, cents]) => [
        sumQuantity('area', ({addOns}) => addOns?.includes(addOn)),
        cents,
      ]),
    ),
    lineItems: priceLines(...lineItems.map(item => [item.quantity, item.unitCostCents])),
  };
};

/** Returns the cents of a bid's totals from exact fractions. */
export const calculateReferenceTotals = (bid, rates) => {
  const costsCents = calculateCosts(bid, rates);
  const subtotalCents = round(add(...Object.values(costsCents)));
  const markupCents = round(multiply(subtotalCents, bid.markupPct, 0.01));
  const calculatedCents =
    subtotalCents && Math.max(subtotalCents + markupCents, rates.minimumJobCents);
  const priceCents = bid.priceOverrideCents ?? calculatedCents;
  const taxCents = round(multiply(priceCents, bid.taxPct, 0.01));
  return {
    costsCents,
    subtotalCents,
    markupCents,
    priceCents,
    taxCents,
    totalCents: priceCents + taxCents,
  };
};
