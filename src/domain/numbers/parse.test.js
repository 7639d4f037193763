import fc from 'fast-check';
import {formatLength, formatMoney} from './format';
import {formatLengthInput, formatMoneyInput} from './inputText';
import {
  parseArea,
  parseDegrees,
  parseFeet,
  parseInches,
  parseLength,
  parseMoney,
  parseNumber,
  parsePercent,
} from './parse';

test.each([
  '12.5',
  '12,5',
  ' 12.5 ft ',
  '12 1/2',
  `12'6"`,
  '12’ 6”',
  '12 ft 6 in',
  `12'-6"`,
  `12'6`,
  `12' 6''`,
  '12.5 FEET',
  '150"',
  '１２.５',
])('parses %p as 12.5 ft', text => {
  expect(parseFeet(text)).toEqual({value: 12.5});
});

test.each(['4.5', '4 1/2', '4-1/2"', '4½', '4 ½ in.', '4\u00a01/2', '\u200e4,5'])(
  'parses %p as 4.5 in',
  text => {
    expect(parseInches(text)).toEqual({value: 4.5});
  },
);

test.each(['1,200', '1200 sq ft', '1200 ft²', '1200sf', '1200.'])('parses %p as 1200 ft²', text => {
  expect(parseArea(text)).toEqual({value: 1200});
});

test.each([
  ['$1,250.50', 125050],
  ['1,250', 125000],
  ['180,50', 18050],
  ['.75', 75],
  ['19.99', 1999],
])('parses %p as %d cents', (text, expectedCents) => {
  expect(parseMoney(text)).toEqual({value: expectedCents});
});

test.each(['8.875%', '8,875', '8 7/8 %'])('parses %p as 8.875 percent', text => {
  expect(parsePercent(text)).toEqual({value: 8.875});
});

test('parses an angle with its degree sign', () => {
  expect(parseDegrees('90°')).toEqual({value: 90});
});

test('reads a comma after a lone 0 as a decimal separator', () => {
  expect(parseNumber('0,125')).toEqual({value: 0.125});
});

describe.each(Object.entries({parseArea, parseFeet, parseInches, parseMoney, parsePercent}))(
  '%s',
  (name, parse) => {
    test.each([
      '12abc',
      '1e3',
      '1.2.3',
      '-4',
      '1/0',
      '41/2',
      '12-6',
      '20x30',
      '12 6',
      '1,2,3',
      '.',
    ])('refuses %p', text => {
      expect(parse(text)).toEqual({error: expect.any(String)});
    });
  },
);

test.each(['4,9000', '01,250', '1234,567'])('refuses the misplaced comma of %p', text => {
  expect(parseMoney(text)).toEqual({error: 'Check the comma, or use a point for decimals'});
});

test('refuses feet in a field for inches', () => {
  expect(parseInches('4 ft')).toEqual({error: 'Enter inches here, not feet'});
});

test.each(['1.005', '1.250'])('refuses the three decimals of %p as money', text => {
  expect(parseMoney(text)).toEqual({error: 'Use whole cents, like 12.50'});
});

describe('the two boxes of a length', () => {
  test('adds inches beyond a foot', () => {
    expect(parseLength({feet: '10', inches: '18'})).toEqual({value: 11.5});
  });

  test('allows a blank feet box', () => {
    expect(parseLength({feet: ' ', inches: '6'})).toEqual({value: 0.5});
  });

  test('refuses inches in both boxes', () => {
    expect(parseLength({feet: `12'6"`, inches: '6'})).toEqual({
      error: 'Inches are in both boxes. Keep one',
    });
  });
});

test.each([formatMoney, formatMoneyInput])('parses back any amount that %p formats', format => {
  fc.assert(
    fc.property(fc.integer({min: 0, max: 1e11}), cents => {
      expect(parseMoney(format(cents))).toEqual({value: cents});
    }),
  );
});

test('parses back any displayed length in eighths of an inch', () => {
  fc.assert(
    fc.property(fc.integer({min: 1, max: 960_000}), eighthCount => {
      expect(parseFeet(formatLength(eighthCount / 96))).toEqual({value: eighthCount / 96});
    }),
  );
});

test('parses back the boxes of any length in sixteenths of an inch', () => {
  fc.assert(
    fc.property(fc.integer({min: 1, max: 1_920_000}), sixteenthCount => {
      const lengthFt = sixteenthCount / 192;
      expect(parseLength(formatLengthInput(lengthFt))).toEqual({value: lengthFt});
    }),
  );
});
