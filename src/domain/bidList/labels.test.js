import {TEST_NOW} from '~test/builders';
import {describeBidAge} from './labels';

const DATES = {
  createdAt: '2027-02-20T15:00:00.000Z',
  sentAt: '2027-02-22T15:00:00.000Z',
  decidedAt: '2027-03-01T15:00:00.000Z',
};

test.each([
  ['draft', 'Started 10 days ago'],
  ['active', 'Sent 8 days ago'],
  ['awarded', 'Decided yesterday'],
])('the age of a bid with status %s is "%s"', (status, expectedAge) => {
  expect(describeBidAge({...DATES, status}, TEST_NOW)).toBe(expectedAge);
});
