import * as v from 'valibot';
import {DEFAULT_RATES} from '../estimate';
import {ratesSchema} from './rates';

test('keeps every field of the default rates', () => {
  expect(v.parse(ratesSchema, DEFAULT_RATES)).toEqual(DEFAULT_RATES);
});

test('rejects a production rate of 0', () => {
  const rates = {...DEFAULT_RATES, productionRates: {...DEFAULT_RATES.productionRates, form: 0}};

  expect(() => v.parse(ratesSchema, rates)).toThrow('Enter more than 0');
});

test('rejects a unit price above $100,000', () => {
  const rates = {...DEFAULT_RATES, concretePerYdCents: 10_000_001};

  expect(() => v.parse(ratesSchema, rates)).toThrow('Enter $0 to $100,000');
});
