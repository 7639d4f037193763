import {buildEntitlement, TEST_NOW} from '~dev/builders';
import {describeBidAge, getListSubtitle} from './labels';
import {summarizeBids} from './summary';

const DATES = {
  createdAt: '2027-02-20T15:00:00.000Z',
  sentAt: '2027-02-22T15:00:00.000Z',
  decidedAt: '2027-03-01T15:00:00.000Z',
};

test.each([
  ['draft', 'Started 10 days ago'],
  ['active', 'Sent 8 days ago'],
  ['awarded', 'Awarded yesterday'],
])('the age of a bid with status %s is "%s"', (status, expectedAge) => {
  expect(describeBidAge({...DATES, status}, TEST_NOW)).toBe(expectedAge);
});

test.each([
  [{expiresAt: '2027-03-03T15:00:00.000Z'}, '1 day left in your free trial'],
  [{expiresAt: '2027-03-02T20:00:00.000Z'}, 'Your free trial ends today'],
  [{expiresAt: '2027-04-02T15:00:00.000Z', inTrial: false}, 'No quotes waiting'],
])('without active bids, the subtitle for %j is "%s"', (fields, expectedSubtitle) => {
  expect(getListSubtitle(summarizeBids([]), buildEntitlement(fields, TEST_NOW), TEST_NOW)).toBe(
    expectedSubtitle,
  );
});
