// Generators of valid inputs, in the steps in which people measure and price.
import fc from 'fast-check';
import {DEFAULT_RATES} from '~domain/estimate';
import {ADD_ON_KINDS, BAR_SIZES} from '~domain/schemas/values';

const createDecimalArbitrary = (min, max, denominators = [1, 2, 8]) =>
  fc.oneof(
    ...denominators.map(denominator =>
      fc
        .noBias(fc.integer({min: Math.ceil(min * denominator), max: max * denominator}))
        .map(numerator => numerator / denominator),
    ),
  );

const createLengthArbitrary = (maxFt, minFt = 0.1) =>
  createDecimalArbitrary(minFt, maxFt, [1, 12, 100, 192]);

const mergeRecords = (...records) => fc.tuple(...records).map(parts => Object.assign({}, ...parts));

const percentArbitrary = createDecimalArbitrary(0, 100, [1, 4, 1000]);
const thicknessInArbitrary = createDecimalArbitrary(2, 24);
const spacingInArbitrary = createDecimalArbitrary(4, 36);
const layerDepthInArbitrary = fc.oneof(fc.constant(0), createDecimalArbitrary(0, 48));
const barCountArbitrary = fc.integer({min: 0, max: 12});
const addOnsArbitrary = fc.subarray(ADD_ON_KINDS);
const rebarFields = {enabled: fc.boolean(), barSize: fc.constantFrom(...BAR_SIZES)};

/** Generates two lengths, the first smaller. Half of the pairs are within 12 ft of each other. */
const createLengthPairArbitrary = (smallerKey, largerKey, maxFt) =>
  fc
    .tuple(
      createLengthArbitrary(maxFt),
      fc.oneof(createLengthArbitrary(12), createLengthArbitrary(maxFt)),
    )
    .map(([largerFt, differenceFt]) => ({
      [smallerKey]: Math.round((largerFt - differenceFt) * 4800) / 4800,
      [largerKey]: largerFt,
    }))
    .filter(pair => pair[smallerKey] > 0);

const createShapeArbitrary = maxFt => {
  const length = createLengthArbitrary(maxFt);
  const sides = {lengthFt: length, widthFt: length};
  const sweepDeg = fc.oneof(fc.constant(360), createDecimalArbitrary(1, 360));
  return fc.oneof(
    fc.record({shape: fc.constant('rect'), ...sides}),
    fc.record({shape: fc.constant('circle'), diameterFt: length}),
    fc.record({shape: fc.constant('curved'), ...sides, sweepDeg: fc.constant(null)}),
    mergeRecords(
      fc.record({shape: fc.constant('curved'), sweepDeg}),
      fc.oneof(
        createLengthPairArbitrary('innerRadiusFt', 'outerRadiusFt', maxFt),
        fc.record({innerRadiusFt: fc.constant(0), outerRadiusFt: length}),
      ),
    ),
    fc.record({shape: fc.constant('tapered'), ...sides, endWidthFt: length}),
    mergeRecords(
      fc.record({shape: fc.constantFrom('l_shape', 'rect_with_cutout')}),
      createLengthPairArbitrary('cutoutLengthFt', 'lengthFt', maxFt),
      createLengthPairArbitrary('cutoutWidthFt', 'widthFt', maxFt),
    ),
  );
};

export const createFlatworkArbitrary = maxFt =>
  mergeRecords(
    createShapeArbitrary(maxFt),
    fc.record({
      kind: fc.constant('flatwork'),
      thicknessIn: thicknessInArbitrary,
      wastePct: percentArbitrary,
      rebar: fc.record({...rebarFields, spacingIn: spacingInArbitrary}),
      jointSpacingFt: fc.option(fc.oneof(fc.constant(1), createLengthArbitrary(60, 1))),
      tearOut: fc.record({
        enabled: fc.boolean(),
        thicknessIn: thicknessInArbitrary,
        areaSqft: fc.option(createDecimalArbitrary(1, 5000)),
      }),
      baseDepthIn: layerDepthInArbitrary,
      excavationDepthIn: layerDepthInArbitrary,
      formsFt: fc.option(createLengthArbitrary(maxFt, 0), {freq: 2}),
      hasMesh: fc.boolean(),
      hasFiber: fc.boolean(),
      thickenedEdge: fc.option(
        fc.record({
          widthIn: createDecimalArbitrary(4, 48),
          depthIn: createDecimalArbitrary(25, 96),
          barCount: barCountArbitrary,
        }),
        {freq: 2},
      ),
      addOns: addOnsArbitrary,
    }),
  );

export const createSectionArbitrary = maxFt => {
  const length = createLengthArbitrary(maxFt);
  return fc.oneof(
    {arbitrary: createFlatworkArbitrary(maxFt), weight: 5},
    fc.record({
      kind: fc.constant('wall'),
      lengthFt: length,
      heightFt: length,
      thicknessIn: thicknessInArbitrary,
      wastePct: percentArbitrary,
      rebar: fc.record({
        ...rebarFields,
        spacingIn: spacingInArbitrary,
        verticalSpacingIn: spacingInArbitrary,
      }),
    }),
    fc.record({
      kind: fc.constant('footing'),
      lengthFt: length,
      widthIn: createDecimalArbitrary(4, 96),
      depthIn: createDecimalArbitrary(4, 96),
      wastePct: percentArbitrary,
      formsFt: fc.option(length),
      rebar: fc.record({...rebarFields, barCount: barCountArbitrary}),
    }),
    fc.record({
      kind: fc.constant('steps'),
      riserCount: fc.integer({min: 1, max: 20}),
      widthFt: length,
      riseIn: createDecimalArbitrary(3, 12),
      runIn: createDecimalArbitrary(8, 48),
      landingDepthFt: fc.option(length, {freq: 2}),
      wastePct: percentArbitrary,
      rebar: fc.record({...rebarFields, spacingIn: spacingInArbitrary}),
      addOns: addOnsArbitrary,
    }),
  );
};

export const createBidArbitrary = (maxFt, sectionCounts = {maxLength: 4}) =>
  fc.record({
    sections: fc.array(createSectionArbitrary(maxFt), sectionCounts),
    lineItems: fc.array(
      fc.record({
        name: fc.constant('Permit'),
        unit: fc.constant('each'),
        quantity: createDecimalArbitrary(0.1, 50, [1, 2, 100]),
        unitCostCents: fc.nat(100_000),
      }),
      {maxLength: 2},
    ),
    markupPct: percentArbitrary,
    taxPct: percentArbitrary,
    priceOverrideCents: fc.option(fc.nat(10_000_000), {freq: 2}),
  });

export const ratesArbitrary = mergeRecords(
  fc.constant(DEFAULT_RATES),
  fc.record(
    {
      concretePerYdCents: fc.nat(30_000),
      formsPerFtCents: fc.nat(500),
      laborPerHourCents: fc.nat(30_000),
      tearOutPerSqftCents: fc.nat(500),
      baseTonsPerYd: createDecimalArbitrary(1, 2, [100]),
      shortLoadThresholdYd: createDecimalArbitrary(0, 10),
      minimumJobCents: fc.nat(500_000),
    },
    {requiredKeys: []},
  ),
);
