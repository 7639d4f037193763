import {formatList} from './text';

test('joins a list with commas and a final "and"', () => {
  expect(formatList(['stamped', 'colored', 'sealed'])).toBe('stamped, colored and sealed');
});
