import defaultRates from '~test/fixtures/default-rates.json';
import coreCases from '~test/fixtures/totals-core.json';
import extendedCases from '~test/fixtures/totals-extended.json';
import {calculateTotals, DEFAULT_RATES} from '.';

// Within 5e-10, so that cents and counts must still be equal.
const matchNumbers = expected =>
  typeof expected === 'number'
    ? expect.closeTo(expected, 9)
    : Object.fromEntries(
        Object.entries(expected).map(([key, value]) => [key, matchNumbers(value)]),
      );

test('starts from the rates that the cases assume', () => {
  expect(DEFAULT_RATES).toEqual(defaultRates);
});

test.each([...coreCases, ...extendedCases])(
  'calculates $name',
  ({bid, rateOverrides, expected}) => {
    const {costLines, ...totals} = calculateTotals(bid, {...DEFAULT_RATES, ...rateOverrides});

    expect(totals).toEqual(matchNumbers(expected));
  },
);
