import {buildBid, buildSentBid} from '~dev/builders';
import {summarizeBids} from './summary';

const LOST_BID = buildSentBid({status: 'lost'});
const BIDS = [buildBid(), buildSentBid(), buildSentBid({status: 'awarded'}), LOST_BID, LOST_BID];

test('counts the bids of each status', () => {
  expect(summarizeBids(BIDS).countByStatus).toEqual({draft: 1, active: 1, awarded: 1, lost: 2});
});

test('leaves undecided bids out of the win rate', () => {
  expect(summarizeBids(BIDS).winRatePct).toBe(33);
});

test('has a win rate of 0 when every decided bid is lost', () => {
  expect(summarizeBids([LOST_BID]).winRatePct).toBe(0);
});
