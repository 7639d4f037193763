import fc from 'fast-check';
import {buildBid, buildLineItem, buildSection} from '~dev/builders';
import {
  createBidArbitrary,
  createFlatworkArbitrary,
  ratesArbitrary,
} from '~test/estimate/arbitraries';
import {measureReferenceShape} from '~test/estimate/referenceShapes';
import {calculateReferenceTotals} from '~test/estimate/referenceTotals';
import {calculateSectionQuantities, calculateTotals, DEFAULT_RATES} from '.';

const PROPERTY_OPTIONS = {numRuns: 200};

test.each([12, 100, 10_000])('matches exact fractions on bids with lengths up to %d ft', maxFt => {
  const property = fc.property(createBidArbitrary(maxFt), ratesArbitrary, (bid, rates) => {
    expect(calculateTotals(bid, rates)).toMatchObject(calculateReferenceTotals(bid, rates));
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([60, 10_000])('matches the reference joint length on slabs up to %d ft', maxFt => {
  const property = fc.property(createFlatworkArbitrary(maxFt), section => {
    const expectedJointFt = measureReferenceShape(section).jointFt;

    expect(calculateSectionQuantities(section).jointFt).toBeCloseTo(expectedJointFt, 4);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('matches exact fractions on the largest slab', () => {
  const slab = buildSection({
    lengthFt: 10_000,
    widthFt: 10_000,
    thicknessIn: 24,
    wastePct: 100,
    baseDepthIn: 48,
    excavationDepthIn: 48,
    rebar: {enabled: true, barSize: '#5', spacingIn: 4},
  });
  const bid = buildBid({sections: [slab], markupPct: 100, taxPct: 100});

  expect(calculateTotals(bid, DEFAULT_RATES)).toMatchObject(
    calculateReferenceTotals(bid, DEFAULT_RATES),
  );
});

test('orders exactly 50 yd³ for 200 sections whose volumes add up to it', () => {
  const sections = Array(200).fill(buildSection({lengthFt: 8.1, widthFt: 2.5}));

  expect(calculateTotals(buildBid({sections}), DEFAULT_RATES).concreteOrderYd).toBe(50);
});

test('rounds a cost line that ends on half a cent up', () => {
  const property = fc.property(fc.nat(100_000), fc.nat(50_000), (quantityIndex, costIndex) => {
    const [hundredths, halfDollars] = [2 * quantityIndex + 1, 2 * costIndex + 1];
    const lineItem = buildLineItem({quantity: hundredths / 100, unitCostCents: 50 * halfDollars});

    const totals = calculateTotals(buildBid({lineItems: [lineItem]}), DEFAULT_RATES);

    expect(totals.costsCents.lineItems).toBe((hundredths * halfDollars + 1) / 2);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('rounds a large tax that is just below half a cent down', () => {
  // The exact tax is 20,008,000.49999 cents.
  const bid = buildBid({priceOverrideCents: 200_059_999, taxPct: 10.001});

  expect(calculateTotals(bid, DEFAULT_RATES).taxCents).toBe(20_008_000);
});

test('adds no ring joint to a band of large radius that is one joint spacing wide', () => {
  const band = buildSection({
    shape: 'curved',
    innerRadiusFt: 9000.3,
    outerRadiusFt: 9001.7,
    sweepDeg: 1,
    jointSpacingFt: 1.4,
  });

  // 112 radial joints of 1.4 ft.
  expect(calculateSectionQuantities(band).jointFt).toBeCloseTo(156.8, 9);
});
