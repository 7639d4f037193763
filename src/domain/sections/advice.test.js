import {buildSection} from '~dev/builders';
import {CURVED_WALK, DRIVEWAY, ROUND_PATIO} from '~dev/sampleJob';
import {WALL} from '~test/estimate/sampleSections';
import {getTallWallAdvice, suggestJointSpacing} from '.';

test.each([
  [6, 'a 4 ft walk with joints at 10 ft', buildSection({lengthFt: 40, widthFt: 4})],
  [6, 'a curved 4 ft walk with joints at 10 ft', {...CURVED_WALK, jointSpacingFt: null}],
  [15, 'a slab with joints at 20 ft', buildSection({thicknessIn: 8})],
])('suggests %d ft for %s', (expectedSpacingFt, _description, section) => {
  expect(suggestJointSpacing(section)).toBe(expectedSpacingFt);
});

test.each([
  ['nearly square panels', DRIVEWAY],
  ['panels exactly 1.5 times their width', buildSection({widthFt: 40 / 12, jointSpacingFt: 5})],
  ['a strip too narrow for any whole-foot spacing', buildSection({widthFt: 0.5})],
  ['a circle', {...ROUND_PATIO, jointSpacingFt: 20}],
  ['a wall', WALL],
])('suggests no spacing for %s', (_description, section) => {
  expect(suggestJointSpacing(section)).toBeNull();
});

test('advises a permit for a wall above 4 ft', () => {
  expect(getTallWallAdvice({...WALL, heightFt: 49 / 12})).toBe(
    'A wall over 4 ft usually needs a permit and an engineer.',
  );
});

test('gives no advice for a wall of exactly 4 ft', () => {
  expect(getTallWallAdvice(WALL)).toBeNull();
});
