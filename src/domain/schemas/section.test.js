import fc from 'fast-check';
import * as v from 'valibot';
import {buildSection} from '~dev/builders';
import {createSectionArbitrary} from '~test/estimate/arbitraries';
import {FOOTING, L_SHAPED_PATIO, POOL_DECK, STEPS} from '~test/estimate/sampleSections';
import {sectionSchema} from './section';

const SLAB = buildSection();
const RING = buildSection({shape: 'curved', innerRadiusFt: 8, outerRadiusFt: 12, sweepDeg: 360});

const getErrors = section => v.flatten(v.safeParse(sectionSchema, section).issues ?? []);

test('accepts every kind and shape within its ranges', () => {
  const property = fc.property(createSectionArbitrary(10_000), section => {
    expect(getErrors({id: 'section-1', name: '', isMeasured: true, ...section})).toEqual({});
  });

  fc.assert(property);
});

test.each([
  ['thicknessIn', 'Enter 2 to 24 in', {...SLAB, thicknessIn: 1}],
  ['lengthFt', 'Enter more than 0', {...SLAB, lengthFt: 0}],
  ['widthFt', 'Enter up to 10,000 ft', {...SLAB, widthFt: 10_001}],
  ['jointSpacingFt', 'Enter 1 to 60 ft', {...SLAB, jointSpacingFt: 0.5}],
  ['baseDepthIn', 'Enter 0 to 48 in', {...SLAB, baseDepthIn: 49}],
  ['rebar.spacingIn', 'Enter 4 to 36 in', {...SLAB, rebar: {...SLAB.rebar, spacingIn: 3}}],
  ['sweepDeg', 'Enter 1 to 360 degrees', {...RING, sweepDeg: 361}],
  ['depthIn', 'Enter 4 to 96 in', {...FOOTING, depthIn: 3}],
  ['riserCount', 'Enter a whole number', {...STEPS, riserCount: 2.5}],
  ['innerRadiusFt', 'Enter less than the outer radius', {...RING, innerRadiusFt: 12}],
  ['cutoutLengthFt', 'Enter less than the overall length', {...L_SHAPED_PATIO, cutoutLengthFt: 24}],
  ['cutoutWidthFt', 'Enter less than the overall width', {...POOL_DECK, cutoutWidthFt: 30}],
  [
    'thickenedEdge.depthIn',
    'Enter more than the slab thickness',
    {...SLAB, thickenedEdge: {widthIn: 12, depthIn: 4, barCount: 2}},
  ],
])('reports on %s: %s', (path, expectedMessage, section) => {
  expect(getErrors(section)).toEqual({nested: {[path]: [expectedMessage]}});
});

test('runs a cross-field check while another field is invalid', () => {
  const {nested} = getErrors({...RING, innerRadiusFt: 13, thicknessIn: 1});

  expect(Object.keys(nested)).toEqual(['thicknessIn', 'innerRadiusFt']);
});

test('drops an invalid field of another shape', () => {
  expect(v.parse(sectionSchema, {...SLAB, diameterFt: -1})).toEqual(SLAB);
});
