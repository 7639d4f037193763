import fc from 'fast-check';
import {startSession} from '~redux/reducers/backupSlice';
import {deleteBid} from '~redux/reducers/bidsSlice';
import {createBid, editBid} from '~redux/reducers/bidThunks';
import {saveProfile} from '~redux/reducers/companyProfileSlice';
import {flushStorage} from '~redux/reducers/storageThunks';
import {installFakeClock} from '~test/clock';
import {DRAFT_BID_ID, DRAFT_KEY, FORMAT_1_DATA, FORMAT_1_ROWS} from '~test/fixtures/format1';
import {applyEdit, editSequenceArbitrary} from '~test/store/editSequences';
import {getDataAfterRelaunch, getUserData, launchStore} from '~test/store/launchStore';

const NEW_BID = {customer: {name: 'Priya Nair'}};

let store;
let storage;

const dispatchAndSave = async action => {
  const result = store.dispatch(action);
  await jest.advanceTimersByTimeAsync(100);
  return result;
};

const getDraftAfterRelaunch = async () => (await getDataAfterRelaunch(storage)).bids[0];

beforeEach(async () => {
  installFakeClock();
  ({store, storage} = await launchStore(FORMAT_1_ROWS));
});

describe('an edit', () => {
  test('is stored without a flush', async () => {
    await dispatchAndSave(editBid(DRAFT_BID_ID, {notes: 'Gate code 4417'}));

    expect((await getDraftAfterRelaunch()).notes).toBe('Gate code 4417');
  });

  test('is stored by a flush while timers are suspended', async () => {
    store.dispatch(editBid(DRAFT_BID_ID, {notes: 'Gate code 4417'}));

    await store.dispatch(flushStorage());

    expect((await getDraftAfterRelaunch()).notes).toBe('Gate code 4417');
  });

  test('of a bid writes only its row', async () => {
    await dispatchAndSave(editBid(DRAFT_BID_ID, {notes: 'Gate code 4417'}));

    expect(storage.calls).toEqual([{method: 'setMany', keys: [DRAFT_KEY]}]);
  });

  test('that adds a bid writes it and nextBidNumber in one transaction', async () => {
    const bidId = await dispatchAndSave(createBid(NEW_BID));

    expect(storage.calls).toEqual([
      {method: 'setMany', keys: ['data/1/settings', `data/1/bid/${bidId}`]},
    ]);
  });

  test('that deletes a bid removes only its row', async () => {
    await dispatchAndSave(deleteBid(DRAFT_BID_ID));

    expect(storage.calls).toEqual([{method: 'removeMany', keys: [DRAFT_KEY]}]);
  });

  test('of the company name does not rewrite the logo', async () => {
    await dispatchAndSave(saveProfile({...FORMAT_1_DATA.profile, name: 'Ortega & Sons'}));

    expect(storage.calls).toEqual([{method: 'setMany', keys: ['data/1/profile']}]);
    expect(storage.rows['data/1/profile']).not.toContain('data:image');
  });

  test('of the backup slice survives a relaunch', async () => {
    await dispatchAndSave(startSession('maria@example.com'));

    const relaunch = await launchStore(storage.rows);
    expect(relaunch.store.getState().backup.email).toBe('maria@example.com');
  });
});

describe('a failed write', () => {
  beforeEach(async () => {
    storage.fault = {type: 'fail'};
    await dispatchAndSave(editBid(DRAFT_BID_ID, {notes: 'Gate code 4417'}));
  });

  test('is reported', () => {
    expect(store.getState().storage.hasWriteError).toBe(true);
  });

  test('makes a flush reject', async () => {
    await expect(store.dispatch(flushStorage())).rejects.toThrow('Simulated failure');
  });

  test('is repeated by a flush', async () => {
    storage.fault = null;

    await store.dispatch(flushStorage());

    expect((await getDraftAfterRelaunch()).notes).toBe('Gate code 4417');
  });

  test('is repeated by the next edit, with the edits made in between', async () => {
    await dispatchAndSave(createBid(NEW_BID));
    storage.fault = null;

    await dispatchAndSave(createBid(NEW_BID));

    expect(await getDataAfterRelaunch(storage)).toEqual(getUserData(store));
  });

  test('is no longer reported once it succeeds', async () => {
    storage.fault = null;

    await store.dispatch(flushStorage());

    expect(store.getState().storage.hasWriteError).toBe(false);
  });
});

test('reports a write that hangs for 20 s', async () => {
  storage.fault = {type: 'hang'};
  await dispatchAndSave(createBid(NEW_BID));

  await jest.advanceTimersByTimeAsync(20_000);

  expect(store.getState().storage.hasWriteError).toBe(true);
});

test('does not let a slow write overwrite a later one', async () => {
  storage.fault = {type: 'delay', delayMs: 30_000, count: 1};
  await dispatchAndSave(editBid(DRAFT_BID_ID, {notes: 'First'}));
  await dispatchAndSave(editBid(DRAFT_BID_ID, {notes: 'Second'}));

  await jest.runAllTimersAsync();

  expect((await getDraftAfterRelaunch()).notes).toBe('Second');
});

test('removes a deleted bid that a partly failed save had stored', async () => {
  storage.fault = {type: 'fail', methods: ['removeMany'], count: 1};
  const bidId = store.dispatch(createBid(NEW_BID));
  await dispatchAndSave(deleteBid(DRAFT_BID_ID));

  await dispatchAndSave(deleteBid(bidId));

  expect((await getDataAfterRelaunch(storage)).bids.map(bid => bid.number)).toEqual([2]);
});

test('gives the same data after any edits, slow or failed writes, and a relaunch', async () => {
  const conditionArbitrary = fc.record({
    elapsedMs: fc.constantFrom(0, 1, 10, 100),
    fault: fc.constantFrom(
      null,
      {type: 'delay', delayMs: 50},
      {type: 'fail', methods: ['setMany']},
      {type: 'fail', methods: ['removeMany']},
    ),
  });
  const conditionsArbitrary = fc.array(conditionArbitrary, {minLength: 1});

  await fc.assert(
    fc.asyncProperty(editSequenceArbitrary, conditionsArbitrary, async (edits, conditions) => {
      ({store, storage} = await launchStore());
      for (const [index, edit] of edits.entries()) {
        const {elapsedMs, fault} = conditions[index % conditions.length];
        storage.fault = fault;
        applyEdit(store, edit);
        await jest.advanceTimersByTimeAsync(elapsedMs);
      }
      storage.fault = null;
      await jest.runAllTimersAsync();
      await store.dispatch(flushStorage());

      expect(await getDataAfterRelaunch(storage)).toEqual(getUserData(store));
    }),
    {numRuns: 100},
  );
});
