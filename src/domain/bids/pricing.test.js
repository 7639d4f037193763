import {buildBid, buildLineItem, buildSection, buildSentBid, buildSettings} from '~dev/builders';
import {
  applyBidChanges,
  calculatePricePerSqftCents,
  calculateProfit,
  hasChangedSinceSent,
  isSnapshotOutdated,
} from './pricing';

describe('applyBidChanges', () => {
  // Its stored total stands for the result of an earlier version's formulas.
  const buildLegacyBid = () => {
    const bid = buildSentBid({lineItems: [buildLineItem()]});
    return {...bid, totals: {...bid.totals, totalCents: 360000}};
  };

  test.each([
    ['a note', {notes: 'Gate code 4412'}],
    ['the deposit', {depositPct: 50}],
    ["a section's name", {sections: [buildSection({name: 'Patio'})]}],
    ["a line item's name", {lineItems: [buildLineItem({name: 'County permit'})]}],
  ])('keeps the stored total when %s changes', (description, changes) => {
    expect(applyBidChanges(buildLegacyBid(), changes).totals.totalCents).toBe(360000);
  });

  test('relabels the stored cost line of a renamed line item', () => {
    const lineItems = [buildLineItem({name: 'County permit', unit: 'lot'})];

    expect(applyBidChanges(buildLegacyBid(), {lineItems}).totals.costLines.at(-1)).toMatchObject({
      name: 'County permit',
      unit: 'lot',
      totalCents: 15000,
    });
  });

  test('recalculates the stored total when a priced input changes', () => {
    expect(applyBidChanges(buildLegacyBid(), {lineItems: []}).totals.totalCents).toBe(342078);
  });

  test('stores no totals in a draft', () => {
    expect(applyBidChanges(buildBid(), {taxPct: 5}).totals).toBeNull();
  });
});

describe('hasChangedSinceSent', () => {
  test('is true while the total differs from the sent one', () => {
    expect(hasChangedSinceSent(applyBidChanges(buildSentBid(), {taxPct: 5}))).toBe(true);
  });

  test('is false once the change is reverted', () => {
    const changedBid = applyBidChanges(buildSentBid(), {taxPct: 5});

    expect(hasChangedSinceSent(applyBidChanges(changedBid, {taxPct: 0}))).toBe(false);
  });
});

describe('isSnapshotOutdated', () => {
  test.each([
    ['a price that the bid uses', true, {rates: {concretePerYdCents: 19500}}],
    ['the terms', true, {quoteTerms: 'Net 10'}],
    ['a price that the bid does not use', false, {rates: {meshPerSheetCents: 9900}}],
    ['the default markup', false, {markupPct: 50}],
  ])('after a change of %s is %s', (description, expected, changes) => {
    expect(isSnapshotOutdated(buildSentBid(), buildSettings(changes))).toBe(expected);
  });

  test('is true when the cost changes under a price override', () => {
    const settings = buildSettings({rates: {concretePerYdCents: 19500}});

    expect(isSnapshotOutdated(buildSentBid({priceOverrideCents: 400000}), settings)).toBe(true);
  });
});

describe('calculateProfit', () => {
  test.each([
    [1568367, 1161753, {profitCents: 406614, marginPct: 26}],
    [100000, 100000, {profitCents: 0, marginPct: null}],
    [0, 100000, {profitCents: -100000, marginPct: null}],
  ])('of price %i and cost %i is %j', (priceCents, subtotalCents, expected) => {
    expect(calculateProfit({priceCents, subtotalCents})).toEqual(expected);
  });
});

test('a bid without area has no price per square foot', () => {
  expect(calculatePricePerSqftCents({priceCents: 20250, areaSqft: 0})).toBeNull();
});
