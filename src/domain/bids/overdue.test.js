import {buildSentBid} from '~dev/builders';
import {createOverduePredicate} from './overdue';

const BID = buildSentBid();

test.each([
  ['a month after', true, '2027-03-02T10:00-05:00', '2027-04-09T10:00-04:00'],
  ['exactly at', true, '2027-03-02T10:00-05:00', '2027-03-09T10:00-05:00'],
  ['a minute before', false, '2027-03-02T10:00-05:00', '2027-03-09T09:59-05:00'],
  ['days before', false, '2027-03-02T10:00-05:00', '2027-03-03T10:00-05:00'],
  ['after a 23-hour day, at', true, '2027-03-10T10:00-05:00', '2027-03-17T10:00-04:00'],
  ['after a 25-hour day, just before', false, '2027-11-03T10:00-04:00', '2027-11-10T09:30-05:00'],
  ['in a skipped hour, just before', false, '2027-03-07T02:30-05:00', '2027-03-14T03:15-04:00'],
])('%s the due time, isOverdue is %s', (_description, isExpectedOverdue, sentAt, now) => {
  const bid = {...BID, sentAt: new Date(sentAt).toISOString()};

  expect(createOverduePredicate(7, new Date(now))(bid)).toBe(isExpectedOverdue);
});

test('counts from the last follow-up', () => {
  const bid = {...BID, lastFollowUpAt: '2027-03-30T15:00:00.000Z'};

  expect(createOverduePredicate(7, new Date('2027-04-01'))(bid)).toBe(false);
});

test('is false for a decided bid', () => {
  expect(createOverduePredicate(7, new Date('2027-04-01'))({...BID, status: 'lost'})).toBe(false);
});
