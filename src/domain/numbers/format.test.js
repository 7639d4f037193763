import {
  formatArea,
  formatCount,
  formatHours,
  formatLength,
  formatMoney,
  formatVolume,
} from './format';

test.each([
  [0, '$0.00'],
  [320000, '$3,200.00'],
  [123456789, '$1,234,567.89'],
  [-5, '-$0.05'],
])('formats %d cents as %s', (cents, expectedText) => {
  expect(formatMoney(cents)).toBe(expectedText);
});

test.each([
  [600, '600 ft²'],
  [1000, '1,000 ft²'],
  [78.5398, '78.54 ft²'],
])('formats an area of %d as %s', (areaSqft, expectedText) => {
  expect(formatArea(areaSqft)).toBe(expectedText);
});

test('rounds up a half that floating point stores just below the half', () => {
  expect(formatVolume(1.005)).toBe('1.01 yd³');
});

test('keeps one decimal in whole hours', () => {
  expect(formatHours(6)).toBe('6.0');
});

test.each([
  [40.5, `40' 6"`],
  [10.375, `10' 4.5"`],
  [196 / 12, `16' 4"`],
  [0.5, '6"'],
  [9.99999, `10'`],
])('formats %d ft as %s', (lengthFt, expectedText) => {
  expect(formatLength(lengthFt)).toBe(expectedText);
});

test.each([
  [1, '1 stick'],
  [77, '77 sticks'],
])('formats a count of %d as %s', (count, expectedText) => {
  expect(formatCount(count, 'stick')).toBe(expectedText);
});
