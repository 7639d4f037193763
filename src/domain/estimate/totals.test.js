import {buildBid} from '~dev/builders';
import {SAMPLE_BID} from '~dev/sampleJob';
import {WALL} from '~test/estimate/sampleSections';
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

test('applies no minimum job charge to an empty bid', () => {
  const rates = {...DEFAULT_RATES, minimumJobCents: 75000};

  expect(calculateTotals(buildBid({sections: []}), rates).totalCents).toBe(0);
});

test('accepts a price override of 0', () => {
  expect(calculateTotals(buildBid({priceOverrideCents: 0}), DEFAULT_RATES).totalCents).toBe(0);
});

test('ignores flatwork fields on a wall', () => {
  const wall = {...WALL, hasFiber: true, hasMesh: true, addOns: ['stamped'], baseDepthIn: 4};

  expect(calculateTotals(buildBid({sections: [wall]}), DEFAULT_RATES)).toEqual(
    calculateTotals(buildBid({sections: [WALL]}), DEFAULT_RATES),
  );
});

test('returns totals that are unchanged by JSON serialization', () => {
  const totals = calculateTotals(SAMPLE_BID, DEFAULT_RATES);

  expect(JSON.parse(JSON.stringify(totals))).toStrictEqual(totals);
});
