import {buildBid, buildSentBid} from '~dev/builders';
import {getFollowUpDueAt, isOverdue, isQuoteExpired} from './deadlines';

const SENT_AT = '2027-03-02T15:00:00.000Z';
const NEXT_YEAR = new Date('2028-03-02T15:00:00.000Z');

describe('getFollowUpDueAt', () => {
  test('keeps the time of day across the start of daylight saving time', () => {
    const bid = buildSentBid({sentAt: '2027-03-10T15:00:00.000Z'});

    expect(getFollowUpDueAt(bid, 7).toISOString()).toBe('2027-03-17T14:00:00.000Z');
  });

  test('counts from the last follow-up when there is one', () => {
    const bid = buildSentBid({sentAt: SENT_AT, lastFollowUpAt: '2027-03-05T15:00:00.000Z'});

    expect(getFollowUpDueAt(bid, 7).toISOString()).toBe('2027-03-12T15:00:00.000Z');
  });
});

describe('isOverdue', () => {
  test.each([
    ['2027-03-09T14:59:59.000Z', false],
    ['2027-03-09T15:00:00.000Z', true],
  ])('at %s is %s', (timestamp, expected) => {
    expect(isOverdue(buildSentBid({sentAt: SENT_AT}), 7, new Date(timestamp))).toBe(expected);
  });

  test.each([buildBid(), buildSentBid({status: 'awarded'}), buildSentBid({status: 'lost'})])(
    'is false for status $status',
    bid => {
      expect(isOverdue(bid, 7, NEXT_YEAR)).toBe(false);
    },
  );
});

describe('isQuoteExpired', () => {
  test.each([
    ['2027-04-01T23:59:00-04:00', false],
    ['2027-04-02T00:00:00-04:00', true],
  ])('at %s is %s', (timestamp, expected) => {
    expect(isQuoteExpired(buildSentBid({sentAt: SENT_AT}), new Date(timestamp))).toBe(expected);
  });

  test('is false for a draft', () => {
    expect(isQuoteExpired(buildBid(), NEXT_YEAR)).toBe(false);
  });
});
