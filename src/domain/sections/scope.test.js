import {buildSection} from '~dev/builders';
import {CURVED_WALK, DRIVEWAY, ROUND_PATIO} from '~dev/sampleJob';
import {FOOTING, STEPS, WALL} from '~test/estimate/sampleSections';
import {describeSectionScope} from '.';

test.each([
  {
    section: DRIVEWAY,
    dimensions: `40' 6" × 20' (810 ft²), 4 in thick`,
    details:
      'Remove and haul away the existing 4 in concrete. 4 in compacted base. #4 rebar at 18 in each way. Broom finish.',
  },
  {
    section: CURVED_WALK,
    dimensions: "Curved, 4' wide (101 ft²), 4 in thick",
    details: '4 in compacted base. Broom finish.',
  },
  {
    section: ROUND_PATIO,
    dimensions: "16' circle (201 ft²), 4 in thick",
    details: '4 in compacted base. #3 rebar at 18 in each way. Stamped, colored and sealed.',
  },
  {
    section: buildSection({lengthFt: 1.5, widthFt: 1.5}),
    dimensions: `1' 6" × 1' 6" (2.25 ft²), 4 in thick`,
    details: '',
  },
  {
    section: WALL,
    dimensions: "40' long × 4' high, 8 in thick",
    details: '#4 rebar, horizontal at 16 in and vertical at 24 in.',
  },
  {
    section: FOOTING,
    dimensions: "44' long, 30 in wide × 12 in deep",
    details: 'Dig the trench and haul away the soil. 3 continuous #5 bars.',
  },
  {
    section: {...STEPS, landingDepthFt: 3, addOns: ['sealer']},
    dimensions: "3 steps, 4' wide, 7 in rise, 11 in run",
    details: "Top landing 3' deep. Sealed.",
  },
])('describes $dimensions', ({section, dimensions, details}) => {
  expect(describeSectionScope(section)).toEqual({dimensions, details});
});

test.each([
  [
    'Remove and haul away 250 ft² of existing 6 in concrete.',
    {tearOut: {enabled: true, thicknessIn: 6, areaSqft: 250}},
  ],
  ['Dig out and haul away 7 in of soil.', {excavationDepthIn: 7}],
  [
    'Thickened edge, 12 in wide × 16 in deep, with 2 continuous #4 bars.',
    {thickenedEdge: {widthIn: 12, depthIn: 16, barCount: 2}},
  ],
  ['Wire mesh reinforcement.', {hasMesh: true}],
  ['Fiber-reinforced concrete.', {hasFiber: true}],
])('describes a slab option as "%s"', (expectedDetails, options) => {
  expect(describeSectionScope(buildSection(options)).details).toBe(expectedDetails);
});

test('gives only the area as the dimensions of an unmeasured slab', () => {
  const sideFt = Math.sqrt(450);
  const section = buildSection({lengthFt: sideFt, widthFt: sideFt, isMeasured: false});

  expect(describeSectionScope(section)).toEqual({dimensions: '450 ft²', details: '4 in thick.'});
});
