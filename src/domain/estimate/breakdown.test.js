import {buildBid, buildSection} from '~dev/builders';
import {SAMPLE_BID} from '~dev/sampleJob';
import {FOOTING, WALL} from '~test/estimate/sampleSections';
import {calculateTotals, DEFAULT_RATES, describeCostBreakdown} from '.';

const describeBid = (bid, rates = DEFAULT_RATES) =>
  describeCostBreakdown(calculateTotals(bid, rates));

const findCategory = (breakdown, key) => breakdown.find(({category}) => category === key);

test('summarizes each category', () => {
  const rows = describeBid(SAMPLE_BID).map(row => [row.label, row.summary, row.totalCents]);

  expect(rows).toEqual([
    ['Concrete', '15.25 yd³', 274500],
    ['Rebar', '77 sticks', 100300],
    ['Forms', '230 ft', 28691],
    ['Labor', '27.7 crew hours', 442586],
    ['Tear-out', '810 ft²', 101250],
    ['Site prep', '24.7 tons', 93868],
    ['Add-ons', '4 finishes', 105558],
    ['Extras', '1 item', 15000],
  ]);
});

test('omits categories that have no quantity', () => {
  expect(describeBid(buildBid()).map(({category}) => category)).toEqual([
    'concrete',
    'forms',
    'labor',
  ]);
});

test('lists one rebar line for each bar size', () => {
  expect(findCategory(describeBid(SAMPLE_BID), 'rebar').lines).toEqual([
    {label: '#4 · 62 sticks × $14.00', totalCents: 86800},
    {label: '#3 · 15 sticks × $9.00', totalCents: 13500},
  ]);
});

test('lists the hours of each task', () => {
  const productionRates = {...DEFAULT_RATES.productionRates, pour_finish: 100};

  const breakdown = describeBid(buildBid(), {...DEFAULT_RATES, productionRates});

  expect(findCategory(breakdown, 'labor').lines).toEqual([
    {label: 'Set forms · 1.8 h × $160.00', totalCents: 29091},
    {label: 'Pour and finish · 6.0 h × $160.00', totalCents: 96000},
  ]);
});

test('lists the short-load fee and fiber under Concrete', () => {
  const bid = buildBid({sections: [buildSection({lengthFt: 9, widthFt: 9, hasFiber: true})]});

  expect(findCategory(describeBid(bid), 'concrete').lines).toEqual([
    {label: 'Ready-mix · 1 yd³ × $180.00', totalCents: 18000},
    {label: 'Short-load fee', totalCents: 15000},
    {label: 'Fiber · 1 yd³ × $10.00', totalCents: 1000},
  ]);
});

test('names a line item with its quantity and unit', () => {
  expect(findCategory(describeBid(SAMPLE_BID), 'lineItems').lines).toEqual([
    {label: 'City permit · 1 each × $150.00', totalCents: 15000},
  ]);
});

test.each([
  ['rebar', '15 sheets', buildSection({hasMesh: true})],
  ['forms', '320 ft²', WALL],
  ['sitePrep', '4.07 yd³', FOOTING],
])('summarizes %s as %s when it has only its second quantity', (category, expected, section) => {
  expect(findCategory(describeBid(buildBid({sections: [section]})), category).summary).toBe(
    expected,
  );
});
