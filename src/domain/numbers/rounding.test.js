import {isEqual, roundDown, roundHalfUp, roundUp, subtractLengths} from './rounding';

test('rounds 200 × 1.1 ÷ 20 up to 11, although floating point puts it above 11', () => {
  expect(roundUp((200 * 1.1) / 20)).toBe(11);
});

test('rounds a real excess up to the next step', () => {
  expect(roundUp(7.250001, 0.25)).toBe(7.5);
});

test('rounds 0.3 ÷ 0.1 down to 3, although floating point puts it below 3', () => {
  expect(roundDown(0.3 / 0.1)).toBe(3);
});

test('rounds 1.005 half up to 1.01', () => {
  expect(roundHalfUp(1.005, 2)).toBe(1.01);
});

test('caps the tolerance, so that a fraction of a cent counts in a large amount', () => {
  expect(isEqual(1e12, 1e12 + 0.01)).toBe(false);
});

test('subtracts two close lengths exactly', () => {
  expect(subtractLengths(1000.1, 1000)).toBe(0.1);
});
