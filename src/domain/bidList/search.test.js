import {buildBid} from '~dev/builders';
import {searchBids} from './search';

const BIDS = [
  buildBid({number: 42, customer: {name: 'José Muñoz', siteAddress: '118 Birch St'}}),
  buildBid({number: 420, customer: {name: 'Pat O’Brien'}, jobName: 'Patio (stamped)'}),
  buildBid({number: 7, customer: {name: "Søren D'Amico", siteAddress: 'Unit #9, Elm Court'}}),
];

const findNumbers = (query, bids = BIDS) => searchBids(bids, query).map(bid => bid.number);

test.each([
  ['part of a customer name', 'bri', [420]],
  ['a job name', 'driveway', [42, 7]],
  ['an address', '118 birch', [42]],
  ['part of a number', '42', [42, 420]],
  ['only the whole number after #', '#42', [42]],
  ['a unit number in an address', '#9', [7]],
  ['text in another case', 'PATIO', [420]],
  ['a name without its accents', 'jose munoz', [42]],
  ['a name with extra accents', 'Pát', [420]],
  ['a decomposed accent', 'Mun\u0303oz', [42]],
  ['a letter with a stroke', 'soren', [7]],
  ['words of several fields in any order', 'birch driveway munoz', [42]],
  ['a curly apostrophe with a straight one', "o'brien", [420]],
  ['a straight apostrophe with a curly one', 'd’amico', [7]],
  ['a name without its apostrophe', 'obrien', [420]],
  ['words with stray spaces and punctuation', '  Muñoz,  Birch St. ', [42]],
  ['the characters of a regular expression literally', '(stamp', [420]],
  ['every bid for a blank query', '  ', [42, 420, 7]],
  ['no bid that lacks one of the words', 'munoz patio', []],
])('matches %s', (description, query, expectedNumbers) => {
  expect(findNumbers(query)).toEqual(expectedNumbers);
});

test('matches the new text of a bid that was searched before its edit', () => {
  findNumbers('driveway');

  expect(findNumbers('steps', [{...BIDS[0], jobName: 'Steps'}])).toEqual([42]);
});
