import {isEntitled, summarizeSubscription} from './entitlement';

const TRIAL = {active: true, productId: 'yearly', expiresAt: '2027-01-09T15:00:00Z', inTrial: true};
const PAID_PLAN = {...TRIAL, inTrial: false};

test.each([
  ['2027-01-09T14:59:59Z', true],
  ['2027-01-09T15:00:00Z', false],
])('ends a trial at expiresAt: at %s isEntitled is %p', (now, expected) => {
  expect(isEntitled(TRIAL, new Date(now))).toBe(expected);
});

test.each([
  ['2027-01-23T14:59:59Z', true],
  ['2027-01-23T15:00:00Z', false],
])('keeps a paid plan for 14 more days: at %s isEntitled is %p', (now, expected) => {
  expect(isEntitled(PAID_PLAN, new Date(now))).toBe(expected);
});

test('gives no grace period to a plan that the store reports as ended', () => {
  expect(isEntitled({...PAID_PLAN, active: false}, new Date('2027-01-10T15:00:00Z'))).toBe(false);
});

test.each([
  ['2027-01-04T15:00:00Z', 'Free trial, 5 days left'],
  ['2027-01-09T12:00:00Z', 'Free trial, ends today'],
  ['2027-01-10T12:00:00Z', 'Free trial ended'],
])('summarizes the trial at %s as %p', (now, expectedSummary) => {
  expect(summarizeSubscription(TRIAL, new Date(now))).toBe(expectedSummary);
});
