import {buildBid, buildSection} from '~dev/builders';
import {SAMPLE_BID} from '~dev/sampleJob';
import {FOOTING, WALL} from '~test/estimate/sampleSections';
import {DEFAULT_RATES} from '../estimate';
import {buildMaterialList, formatMaterialListText} from '.';

const buildGroups = sections => buildMaterialList({sections}, {rates: DEFAULT_RATES, mixPsi: 4000});

const getRows = (sections, groupKey) =>
  buildGroups(sections)
    .find(({key}) => key === groupKey)
    .lines.map(({name, detail, quantity}) => [name, quantity, detail].filter(Boolean));

test.each(
  Object.entries({
    concrete: [
      ['Ready-mix, 4,000 psi', '15.25 yd³', '15.1 yd³ with waste · 2 trucks'],
      ['Of that, colored', '2.73 yd³', 'Included above'],
    ],
    rebar: [
      ['#4 × 20 ft', '62 sticks', '828 lb'],
      ['#3 × 20 ft', '15 sticks', '113 lb'],
    ],
    forms: [
      ['2×4 lumber', '121 ft'],
      ['4 in flexible form', '109 ft'],
      ['Stakes', '114'],
    ],
    base: [['Crushed stone', '25 tons', '13.72 yd³ compacted']],
    supplies: [
      ['Stamp release, 30 lb', '1 pail', 'For 201.06 ft²'],
      ['Color pigment', '33 lb', 'For 2.73 yd³'],
      ['Sealer', '2 gal', '2 coats on 201.06 ft²'],
    ],
    haulAway: [['Broken concrete', '20 tons', '10 yd³ in place']],
  }),
)('lists the %s group of a driveway, walk and patio', (groupKey, expectedRows) => {
  expect(getRows(SAMPLE_BID.sections, groupKey)).toEqual(expectedRows);
});

test('has no groups for a bid without sections', () => {
  expect(buildGroups([])).toEqual([]);
});

test('offers bags for a need of exactly 1 yd³', () => {
  expect(getRows([buildSection({lengthFt: 9, widthFt: 9})], 'concrete').slice(1)).toEqual([
    ['Or 80 lb bags', '45 bags', 'In place of ready-mix'],
    ['Or 60 lb bags', '60 bags', 'In place of ready-mix'],
  ]);
});

test('forms a 5 in slab with the next wider board', () => {
  expect(getRows([buildSection({thicknessIn: 5})], 'forms')[0]).toEqual(['2×6 lumber', '100 ft']);
});

test('stacks boards on one row of stakes for an 18 in thickened edge', () => {
  const section = buildSection({thickenedEdge: {widthIn: 12, depthIn: 18, barCount: 0}});

  expect(getRows([section], 'forms')).toEqual([
    ['2×6 lumber', '100 ft'],
    ['2×12 lumber', '100 ft'],
    ['Stakes', '34'],
  ]);
});

test('counts both boards of a 24 in edge', () => {
  expect(getRows([buildSection({thicknessIn: 24})], 'forms')[0]).toEqual(['2×12 lumber', '200 ft']);
});

test('forms a footing to its depth', () => {
  expect(getRows([{...FOOTING, formsFt: 88}], 'forms')[0]).toEqual(['2×12 lumber', '88 ft']);
});

test('lists only face forms for a wall on a footing', () => {
  expect(getRows([WALL, FOOTING], 'forms')).toEqual([['Face forms', '320 ft²']]);
});

test('lists mesh in whole sheets', () => {
  expect(getRows([buildSection({hasMesh: true})], 'rebar')).toEqual([
    ['Wire mesh', '15 sheets', '5 × 10 ft, with a 6 in lap'],
  ]);
});

test('lists fiber in whole pounds', () => {
  expect(getRows([buildSection({hasFiber: true})], 'supplies')).toEqual([
    ['Fiber', '8 lb', 'For 7.41 yd³'],
  ]);
});

test("lists the soil of a footing's trench", () => {
  expect(getRows([FOOTING], 'haulAway')).toEqual([['Soil', '4.07 yd³', 'Measured in place']]);
});

test('formats the list as text under the job and its address', () => {
  const bid = buildBid({number: 42, customer: {siteAddress: '118 Birch Lane'}});

  expect(formatMaterialListText(bid, buildGroups(bid.sections)).split('\n')).toEqual([
    'Material list for bid #42',
    'Driveway',
    '118 Birch Lane',
    '',
    'Concrete',
    '- Ready-mix, 4,000 psi: 7.5 yd³ (7.41 yd³ with waste · 1 truck)',
    '',
    'Forms',
    '- 2×4 lumber: 100 ft',
    '- Stakes: 34',
  ]);
});

test('marks the lumber of a slab that is not measured as an estimate', () => {
  expect(getRows([buildSection({isMeasured: false})], 'forms')[0]).toEqual([
    '2×4 lumber',
    '100 ft',
    'Estimate: a slab is not measured yet',
  ]);
});
