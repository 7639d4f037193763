import fc from 'fast-check';
import {buildBid, buildSection} from '~dev/builders';
import {SAMPLE_BID} from '~dev/sampleJob';
import {createBidArbitrary} from '~test/estimate/arbitraries';
import {DEFAULT_RATES, splitPrice} from '.';

const SLAB = buildSection();
const PAD = buildSection({lengthFt: 3, widthFt: 3});
const FREE_SLAB_RATES = {
  ...DEFAULT_RATES,
  concretePerYdCents: 0,
  formsPerFtCents: 0,
  laborPerHourCents: 0,
};

test('weights each section by the subtotal that it would have alone', () => {
  expect(splitPrice(SAMPLE_BID, DEFAULT_RATES, 1568367)).toEqual([1107795, 110277, 350295]);
});

test('gives a tied remainder to the earlier section', () => {
  expect(splitPrice(buildBid({sections: [SLAB, SLAB, SLAB]}), DEFAULT_RATES, 101)).toEqual([
    34, 34, 33,
  ]);
});

test('splits equally when the only cost is a short-load fee', () => {
  expect(splitPrice(buildBid({sections: [SLAB, PAD]}), FREE_SLAB_RATES, 1000)).toEqual([500, 500]);
});

test('returns no lines for a bid without sections', () => {
  expect(splitPrice(buildBid({sections: []}), DEFAULT_RATES, 15000)).toEqual([]);
});

test('returns lines that add up to the price', () => {
  const bids = createBidArbitrary(10_000, {minLength: 1, maxLength: 8});
  const property = fc.property(bids, fc.integer({min: 0, max: 1e11}), (bid, priceCents) => {
    const lineCents = splitPrice(bid, DEFAULT_RATES, priceCents);

    expect(lineCents.reduce((sum, cents) => sum + cents)).toBe(priceCents);
  });

  fc.assert(property);
});
