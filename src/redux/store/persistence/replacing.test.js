import {WRITE_METHODS} from '~dev/fakes/createFakeStorage';
import {createBid, editBid} from '~redux/reducers/bidThunks';
import {refreshEntitlement} from '~redux/reducers/entitlementSlice';
import {flushStorage, replaceStoredData} from '~redux/reducers/storageThunks';
import {installFakeClock} from '~test/clock';
import {DRAFT_BID_ID, FORMAT_1_DATA, FORMAT_1_ROWS} from '~test/fixtures/format1';
import {
  createUnloadedStore,
  getDataAfterRelaunch,
  getUserData,
  launchStore,
} from '~test/store/launchStore';

const buildReplacementData = ({bidCount}) => ({
  profile: {...FORMAT_1_DATA.profile, name: 'Restored Concrete', logoLocalUri: null},
  settings: {...FORMAT_1_DATA.settings, nextBidNumber: bidCount + 1},
  bids: Array.from({length: bidCount}, (_, index) => ({
    ...FORMAT_1_DATA.bids[1],
    id: `bid-${index + 1}`,
    number: index + 1,
  })),
});

const NEW_DATA = buildReplacementData({bidCount: 3});
const TWO_BATCH_DATA = buildReplacementData({bidCount: 1000});

let store;
let storage;

const getStateAfterRelaunch = async () => (await launchStore(storage.rows)).store.getState();

beforeEach(async () => {
  installFakeClock();
  ({store, storage} = await launchStore(FORMAT_1_ROWS));
});

describe('a replacement', () => {
  test('replaces the state', async () => {
    await store.dispatch(replaceStoredData(NEW_DATA));

    expect(getUserData(store)).toEqual(NEW_DATA);
  });

  test('keeps the entitlement', async () => {
    await store.dispatch(replaceStoredData(NEW_DATA));

    expect((await getStateAfterRelaunch()).entitlement.active).toBe(true);
  });

  test('keeps the backup slice by default', async () => {
    await store.dispatch(replaceStoredData(NEW_DATA));

    expect((await getStateAfterRelaunch()).backup.email).toBe('luis@example.com');
  });

  test('stores a given backup slice in the same transaction', async () => {
    const backup = {...store.getState().backup, email: 'maria@example.com'};
    storage.fault = {type: 'fail', methods: WRITE_METHODS, skipCount: 1};

    await store.dispatch(replaceStoredData({...NEW_DATA, backup}));

    expect((await getStateAfterRelaunch()).backup.email).toBe('maria@example.com');
  });

  test('writes each row once, and then removes the old rows', async () => {
    await store.dispatch(replaceStoredData(TWO_BATCH_DATA));
    await jest.runAllTimersAsync();

    const writes = storage.calls.filter(call => WRITE_METHODS.includes(call.method));
    expect(writes.map(call => [call.method, call.keys.length])).toEqual([
      ['setMany', 999],
      ['setMany', 7],
      ['removeMany', 8],
    ]);
  });

  test("leaves another module's row in place", async () => {
    await storage.setMany({otherModuleKey: 'value'});

    await store.dispatch(replaceStoredData(NEW_DATA));

    expect(storage.rows.otherModuleKey).toBe('value');
  });

  test('stores the edits that follow it', async () => {
    await store.dispatch(replaceStoredData(NEW_DATA));

    store.dispatch(editBid('bid-1', {notes: 'Gate code 4417'}));
    await jest.runAllTimersAsync();

    expect((await getDataAfterRelaunch(storage)).bids[0].notes).toBe('Gate code 4417');
  });

  test('is refused before the data has loaded', async () => {
    ({store, storage} = createUnloadedStore(FORMAT_1_ROWS));

    await expect(store.dispatch(replaceStoredData(NEW_DATA))).rejects.toThrow(
      'before it is loaded',
    );
    expect(storage.rows).toEqual(FORMAT_1_ROWS);
  });
});

describe('an interrupted replacement', () => {
  // A write that hangs stands for the app being killed at that write.
  const interruptReplacement = async (type, skipCount) => {
    storage.fault = {type, methods: WRITE_METHODS, skipCount};
    store.dispatch(replaceStoredData(TWO_BATCH_DATA)).catch(() => {});
    await jest.runAllTimersAsync();
  };

  describe.each(['fail', 'hang'])('whose writes %s', type => {
    test.each([0, 1])('from write %i leaves wholly the old data', async skipCount => {
      await interruptReplacement(type, skipCount);

      expect(await getDataAfterRelaunch(storage)).toEqual(FORMAT_1_DATA);
    });

    test('from the removal of the old rows leaves wholly the new data', async () => {
      await interruptReplacement(type, 2);

      expect(await getDataAfterRelaunch(storage)).toEqual(TWO_BATCH_DATA);
    });
  });

  test.each([0, 1])(
    'rejects with state and rows unchanged when write %i fails',
    async skipCount => {
      storage.fault = {type: 'fail', methods: ['setMany'], skipCount};

      await expect(store.dispatch(replaceStoredData(TWO_BATCH_DATA))).rejects.toThrow('Simulated');
      expect(getUserData(store)).toEqual(FORMAT_1_DATA);
      expect(storage.rows).toEqual(FORMAT_1_ROWS);
    },
  );

  test('leaves no rows behind after the next replacement', async () => {
    await interruptReplacement('hang', 1);
    ({store, storage} = await launchStore(storage.rows));

    await store.dispatch(replaceStoredData(NEW_DATA));

    expect(Object.keys(storage.rows).filter(key => key.includes('/bid/'))).toEqual([
      'data/3/bid/bid-1',
      'data/3/bid/bid-2',
      'data/3/bid/bid-3',
    ]);
  });
});

describe('during a replacement', () => {
  const dispatchDuringReplacement = async (action, fault) => {
    storage.fault = {type: 'delay', delayMs: 1000, count: 1};
    const replacement = store.dispatch(replaceStoredData(NEW_DATA));
    await jest.advanceTimersByTimeAsync(500);

    storage.fault = fault;
    store.dispatch(action);
    await Promise.allSettled([
      replacement,
      store.dispatch(flushStorage()),
      jest.runAllTimersAsync(),
    ]);
  };

  test('an edit of the old data does not reach the new data', async () => {
    await dispatchDuringReplacement(editBid(DRAFT_BID_ID, {notes: 'Gate code 4417'}), null);

    expect(await getDataAfterRelaunch(storage)).toEqual(NEW_DATA);
  });

  test('a new bid is stored if the replacement fails', async () => {
    const fault = {type: 'fail', methods: ['setMany'], count: 1};

    await dispatchDuringReplacement(createBid({customer: {name: 'Priya Nair'}}), fault);

    expect((await getDataAfterRelaunch(storage)).bids[2].customer.name).toBe('Priya Nair');
  });

  test('a change of the entitlement is stored', async () => {
    await dispatchDuringReplacement(refreshEntitlement.fulfilled({active: false}), null);

    expect((await getStateAfterRelaunch()).entitlement.active).toBe(false);
  });
});
