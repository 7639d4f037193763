import {buildSection} from '~dev/builders';
import {CURVED_WALK, DRIVEWAY, ROUND_PATIO} from '~dev/sampleJob';
import {
  FLARED_APRON,
  FOOTING,
  L_SHAPED_PATIO,
  POOL_DECK,
  STEPS,
  WALL,
} from '~test/estimate/sampleSections';
import {getSectionTitle, summarizeSection} from '.';

test('uses the name of a section as its title', () => {
  expect(getSectionTitle(DRIVEWAY)).toBe('Driveway');
});

test('titles an unnamed section by its kind or shape', () => {
  expect([POOL_DECK, WALL, FOOTING, STEPS].map(getSectionTitle)).toEqual([
    'Pool deck',
    'Wall',
    'Footing',
    'Steps',
  ]);
});

test.each([
  [`40' 6" × 20' · 4 in · 810 ft²`, DRIVEWAY],
  ["Curved, 4' wide · 4 in · 100.53 ft²", CURVED_WALK],
  ["Curved, 18' radius · 4 in · 254.47 ft²", {...CURVED_WALK, innerRadiusFt: 0}],
  ["16' circle · 4 in · 201.06 ft²", ROUND_PATIO],
  ["Flared, 12' long, 20' to 30' wide · 4 in · 300 ft²", FLARED_APRON],
  ["L-shape, 24' × 18' less 10' × 4' · 4 in · 392 ft²", L_SHAPED_PATIO],
  ["44' × 28' with 32' × 16' opening · 4 in · 720 ft²", POOL_DECK],
  ['Not measured yet · 4 in · 600 ft²', buildSection({isMeasured: false})],
  ["40' × 4' high · 8 in · 160 ft²", WALL],
  ["44' long · 30 in wide · 12 in deep", FOOTING],
  ["3 steps · 4' wide · 11 ft²", STEPS],
])('summarizes a section as %s', (expectedSummary, section) => {
  expect(summarizeSection(section)).toBe(expectedSummary);
});
