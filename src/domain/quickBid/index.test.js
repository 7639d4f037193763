import fc from 'fast-check';
import * as v from 'valibot';
import {buildBid, buildSettings} from '~dev/builders';
import {calculateTotals} from '../estimate';
import {formatArea} from '../numbers';
import {bidSchema} from '../schemas/bid';
import {buildQuickBidDraft, getQuickBidInputs, priceQuickBid, quickBidFormSchema} from '.';

const settings = buildSettings();

const parseInputs = inputs =>
  v.safeParse(quickBidFormSchema, {...getQuickBidInputs(settings.quickRates[0]), ...inputs});

test('rounds half a cent up', () => {
  expect(priceQuickBid({mode: 'area', areaSqft: 100.1, pricePerSqftCents: 1005}).totalCents).toBe(
    100601,
  );
});

test('does not call a total that equals the minimum a minimum charge', () => {
  expect(
    priceQuickBid({mode: 'area', areaSqft: 150, pricePerSqftCents: 1000}, 150000),
  ).toMatchObject({totalCents: 150000, isMinimumCharge: false});
});

test('ignores the fields of the other mode', () => {
  const {output} = parseInputs({
    mode: 'area',
    areaSqft: '1,200 sq ft',
    lengthFt: {feet: '12abc', inches: ''},
  });

  expect(output).toEqual({mode: 'area', areaSqft: 1200, pricePerSqftCents: 1000});
});

test('refuses a total that a bid cannot store', () => {
  const {issues} = parseInputs({mode: 'area', areaSqft: '100,000,000', pricePerSqftCents: '11'});

  expect(v.flatten(issues).nested).toEqual({pricePerSqftCents: ['Too high for a job this size']});
});

test('marks only the area when the area is out of range', () => {
  const {issues} = parseInputs({mode: 'area', areaSqft: '900,000,000'});

  expect(v.flatten(issues).nested).toEqual({areaSqft: ['Enter up to 100,000,000 ft²']});
});

test('converts any area to a valid bid of the same area and price', () => {
  const property = fc.property(fc.integer({min: 1, max: 1_000_000_00}), hundredths => {
    const job = {mode: 'area', areaSqft: hundredths / 100, pricePerSqftCents: 800};
    const fields = buildQuickBidDraft(job, {
      customerName: 'Alvarez',
      sectionId: 'section-1',
      settings,
    });

    const totals = calculateTotals(v.parse(bidSchema, buildBid(fields)), settings.rates);

    expect([formatArea(totals.areaSqft), totals.priceCents]).toEqual([
      formatArea(job.areaSqft),
      hundredths * 8,
    ]);
  });

  fc.assert(property);
});
