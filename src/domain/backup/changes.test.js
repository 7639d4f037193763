import {buildBid, buildData, buildProfile} from '~dev/builders';
import {buildManifest, findChanges} from './changes';

const EARLIER = '2027-02-01T15:00:00.000Z';
const LATER = '2027-04-01T15:00:00.000Z';
const FIRST_BID = buildBid({number: 1});
const SECOND_BID = buildBid({number: 2});
const BIDS = [FIRST_BID, SECOND_BID];
const MANIFEST = buildManifest(buildData({bids: BIDS}));

const findChangesSinceBackup = data => findChanges(buildData({bids: BIDS, ...data}), MANIFEST);

test('finds no change in the data that was backed up', () => {
  expect(findChangesSinceBackup({})).toMatchObject({hasChanges: false, oldestChangeAt: null});
});

test('counts every bid when there is no backup', () => {
  expect(findChanges(buildData({bids: BIDS})).changedBidCount).toBe(2);
});

test.each([
  ['a later', LATER],
  ['an earlier', EARLIER],
])('counts a bid that was edited at %s clock time', (_name, updatedAt) => {
  expect(
    findChangesSinceBackup({bids: [FIRST_BID, {...SECOND_BID, updatedAt}]}).changedBidCount,
  ).toBe(1);
});

test('counts a deleted bid as a change', () => {
  expect(findChangesSinceBackup({bids: [FIRST_BID]})).toMatchObject({
    hasChanges: true,
    deletedBidCount: 1,
  });
});

test('counts a deleted bid and a new bid separately', () => {
  expect(findChangesSinceBackup({bids: [FIRST_BID, buildBid({number: 3})]})).toMatchObject({
    changedBidCount: 1,
    deletedBidCount: 1,
  });
});

test('finds changed settings', () => {
  expect(findChangesSinceBackup({settings: {updatedAt: LATER}})).toMatchObject({
    hasChanges: true,
    areSettingsChanged: true,
  });
});

test('finds a changed profile', () => {
  expect(findChangesSinceBackup({profile: buildProfile({updatedAt: LATER})})).toMatchObject({
    hasChanges: true,
    isProfileChanged: true,
  });
});

test('dates a bid that is in no backup from its creation', () => {
  const newBid = buildBid({number: 3, createdAt: EARLIER, updatedAt: LATER});

  expect(findChangesSinceBackup({bids: [...BIDS, newBid]}).oldestChangeAt).toBe(EARLIER);
});

test('dates a backed-up bid from its edit', () => {
  const editedBid = {...SECOND_BID, updatedAt: LATER};

  expect(findChangesSinceBackup({bids: [FIRST_BID, editedBid]}).oldestChangeAt).toBe(LATER);
});
