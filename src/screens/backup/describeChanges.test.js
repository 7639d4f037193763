import {describeChanges} from './describeChanges';

const CHANGES = {hasChanges: true, changedBidCount: 0, deletedBidCount: 0};

test.each([
  ['Nothing has changed since then', {hasChanges: false}],
  ['1 bid has changed since then', {changedBidCount: 1}],
  ['2 bids have changed since then', {changedBidCount: 2}],
  ['Your settings have changed since then', {isProfileChanged: true}],
  [
    '1 bid and your settings have changed since then',
    {changedBidCount: 1, areSettingsChanged: true},
  ],
  ['3 bids were deleted since then', {deletedBidCount: 3}],
  [
    '2 bids have changed since then, and 1 bid was deleted',
    {changedBidCount: 2, deletedBidCount: 1},
  ],
])('says "%s"', (expectedText, changes) => {
  expect(describeChanges({...CHANGES, ...changes})).toBe(expectedText);
});
