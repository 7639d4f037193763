import {buildBid, buildData, TEST_NOW} from '~dev/builders';
import {buildQuote} from './content';
import {buildQuoteMessage} from './message';

const buildMessage = fields => {
  const bid = buildBid({number: 42, ...fields});
  return buildQuoteMessage(buildQuote(bid, {...buildData(), now: TEST_NOW}), bid);
};

test('states the total and the validity in the message', () => {
  expect(buildMessage().message).toContain(
    'Quote #42: Driveway\nTotal: $3,420.78\nValid through April 1, 2027',
  );
});

test.each([
  ['A & B <patio>', 'Quote #42 from Keystone Flatwork: A & B <patio>'],
  ['Patio\r\nand steps', 'Quote #42 from Keystone Flatwork: Patio and steps'],
  ['', 'Quote #42 from Keystone Flatwork'],
])('gives the job %j a one-line subject', (jobName, expectedSubject) => {
  expect(buildMessage({jobName}).subject).toBe(expectedSubject);
});

test.each([
  ["Muñoz & O'Neil", 'Quote-42-Munoz-ONeil'],
  ['../Lot 5/B #2?', 'Quote-42-Lot-5-B-2'],
  ['王伟', 'Quote-42'],
  ['a'.repeat(200), `Quote-42-${'a'.repeat(51)}`],
])('gives the customer %j a safe file name', (name, expectedFileName) => {
  expect(buildMessage({customer: {name}}).fileName).toBe(expectedFileName);
});
