import {FORMAT_VERSION} from '~domain/migrations';
import {createBid} from '~redux/reducers/bidThunks';
import {
  flushStorage,
  loadStoredData,
  replaceStoredData,
  startWithEmptyData,
} from '~redux/reducers/storageThunks';
import {installFakeClock} from '~test/clock';
import {
  DRAFT_BID_ID,
  DRAFT_KEY,
  FORMAT_1_DATA,
  FORMAT_1_ROWS,
  SENT_BID_ID,
} from '~test/fixtures/format1';
import {
  createUnloadedStore,
  getDataAfterRelaunch,
  getUserData,
  launchStore,
} from '~test/store/launchStore';

const OVERSIZED_TEXT = 'x'.repeat(2_200_000);
const NEW_BID = {customer: {name: 'Priya Nair'}};

const replaceRow = (key, text) => ({...FORMAT_1_ROWS, [key]: text});
const omitRow = key =>
  Object.fromEntries(Object.entries(FORMAT_1_ROWS).filter(([other]) => other !== key));

const NEWER_ROWS = {
  'data/1/manifest': JSON.stringify({formatVersion: FORMAT_VERSION + 1}),
  'data/1/projects': '[]',
};

beforeEach(installFakeClock);

describe('a successful load', () => {
  test('starts without a profile or bids on a first launch', async () => {
    const {store} = createUnloadedStore();

    expect(await store.dispatch(loadStoredData())).toBe(true);
    expect(getUserData(store)).toMatchObject({profile: null, bids: []});
  });

  test('writes nothing when data is stored', async () => {
    const {store, storage} = createUnloadedStore(FORMAT_1_ROWS);

    await store.dispatch(loadStoredData());
    await jest.runAllTimersAsync();

    expect(storage.calls.filter(call => !call.method.startsWith('get'))).toEqual([]);
  });

  test('reads once for concurrent callers', async () => {
    const {store, storage} = createUnloadedStore(FORMAT_1_ROWS);

    await Promise.all([store.dispatch(loadStoredData()), store.dispatch(loadStoredData())]);

    expect(storage.calls.filter(call => call.method === 'getAllKeys')).toHaveLength(1);
  });

  test('keeps an unsaved edit when it is requested again', async () => {
    const {store} = await launchStore(FORMAT_1_ROWS);
    store.dispatch(createBid(NEW_BID));

    await store.dispatch(loadStoredData());

    expect(getUserData(store).bids).toHaveLength(3);
  });

  test("waits for reads slower than redux-persist's 5 s timeout", async () => {
    const {store, storage} = createUnloadedStore(FORMAT_1_ROWS);
    storage.fault = {type: 'delay', delayMs: 4000};

    store.dispatch(loadStoredData());
    await jest.runAllTimersAsync();

    expect(getUserData(store)).toEqual(FORMAT_1_DATA);
  });
});

describe.each([
  ...[0, 1, 2, 3].map(skipCount => ({type: 'fail', skipCount})),
  ...[0, 1, 2, 3].map(skipCount => ({type: 'hang', skipCount})),
  {type: 'delay', skipCount: 0, delayMs: 30_000},
])('reads that $type after $skipCount calls', fault => {
  const launchWithFault = async () => {
    const {store, storage} = createUnloadedStore(FORMAT_1_ROWS);
    storage.fault = {...fault};
    const load = store.dispatch(loadStoredData());
    await jest.runAllTimersAsync();
    storage.fault = null;
    return {store, storage, isLoaded: await load};
  };

  test('fail the load', async () => {
    const {store, isLoaded} = await launchWithFault();

    expect(isLoaded).toBe(false);
    expect(store.getState().storage).toMatchObject({isLoaded: false, loadError: 'unreadable'});
  });

  test('let no later edit overwrite a row', async () => {
    const {store, storage} = await launchWithFault();

    store.dispatch(createBid(NEW_BID));
    await store.dispatch(flushStorage());
    await jest.runAllTimersAsync();

    expect(storage.rows).toEqual(FORMAT_1_ROWS);
  });

  test('do not prevent the next attempt from loading everything', async () => {
    const {store} = await launchWithFault();

    await store.dispatch(loadStoredData());

    expect(getUserData(store)).toEqual(FORMAT_1_DATA);
  });
});

test('ignores a read that finishes after starting empty', async () => {
  const {store, storage} = createUnloadedStore(FORMAT_1_ROWS);
  storage.fault = {type: 'delay', delayMs: 60_000, skipCount: 3, count: 1};
  store.dispatch(loadStoredData());
  await jest.advanceTimersByTimeAsync(20_000);
  await store.dispatch(startWithEmptyData());

  await jest.runAllTimersAsync();
  store.dispatch(createBid(NEW_BID));
  await store.dispatch(flushStorage());

  expect(storage.rows).toMatchObject(FORMAT_1_ROWS);
});

describe.each([
  ['a corrupt manifest', replaceRow('data/1/manifest', '{"format'), 'unreadable'],
  ['a manifest without a version', replaceRow('data/1/manifest', '{}'), 'unreadable'],
  ['no manifest', omitRow('data/1/manifest'), 'unreadable'],
  ['corrupt settings', replaceRow('data/1/settings', '{"rates'), 'unreadable'],
  ['settings of another shape', replaceRow('data/1/settings', '[]'), 'unreadable'],
  ['no profile row', omitRow('data/1/profile'), 'unreadable'],
  ['a newer format', NEWER_ROWS, 'newer_format'],
])('data with %s', (_, rows, expectedError) => {
  test(`fails to load as ${expectedError}`, async () => {
    const {store} = await launchStore(rows);

    expect(store.getState().storage).toMatchObject({isLoaded: false, loadError: expectedError});
  });

  test('is not overwritten by an edit', async () => {
    const {store, storage} = await launchStore(rows);

    store.dispatch(createBid(NEW_BID));
    await jest.runAllTimersAsync();

    expect(storage.rows).toEqual(rows);
  });

  test('is superseded by the bids created after starting empty', async () => {
    const {store, storage} = await launchStore(rows);

    await store.dispatch(startWithEmptyData());
    store.dispatch(createBid(NEW_BID));
    await store.dispatch(flushStorage());

    expect((await getDataAfterRelaunch(storage)).bids).toMatchObject([NEW_BID]);
  });

  test('stays in storage after starting empty, a relaunch and two restores', async () => {
    const firstLaunch = await launchStore(rows);
    await firstLaunch.store.dispatch(startWithEmptyData());
    const {store, storage} = await launchStore(firstLaunch.storage.rows);

    await store.dispatch(replaceStoredData(FORMAT_1_DATA));
    await store.dispatch(replaceStoredData(FORMAT_1_DATA));

    expect(storage.rows).toMatchObject(rows);
  });
});

test('stays unloaded when starting empty cannot be written', async () => {
  const {store, storage} = await launchStore(NEWER_ROWS);
  storage.fault = {type: 'fail', methods: ['setMany']};

  await expect(store.dispatch(startWithEmptyData())).rejects.toThrow('Simulated failure');
  expect(store.getState().storage.isLoaded).toBe(false);
});

test('does not start empty once the data has loaded', async () => {
  const {store, storage} = await launchStore(FORMAT_1_ROWS);

  await store.dispatch(startWithEmptyData());

  expect(await getDataAfterRelaunch(storage)).toEqual(FORMAT_1_DATA);
});

describe.each([
  ['is truncated', FORMAT_1_ROWS[DRAFT_KEY].slice(0, 100)],
  ['holds null', 'null'],
  ['holds only an id', JSON.stringify({id: DRAFT_BID_ID})],
  ['has no sections', JSON.stringify({...FORMAT_1_DATA.bids[0], sections: null})],
  ['is active without totals', JSON.stringify({...FORMAT_1_DATA.bids[0], status: 'active'})],
  ['holds another bid', FORMAT_1_ROWS[`data/1/bid/${SENT_BID_ID}`]],
  ['is too large to read', OVERSIZED_TEXT],
])('a bid row that %s', (_, text) => {
  test('is reported while the other bid opens', async () => {
    const {store} = await launchStore(replaceRow(DRAFT_KEY, text));

    expect(store.getState()).toMatchObject({
      bids: {ids: [SENT_BID_ID]},
      storage: {isLoaded: true, unreadableBidCount: 1},
    });
  });

  test('stays in storage after an edit and a restore', async () => {
    const {store, storage} = await launchStore(replaceRow(DRAFT_KEY, text));

    store.dispatch(createBid(NEW_BID));
    await store.dispatch(flushStorage());
    await store.dispatch(replaceStoredData(FORMAT_1_DATA));

    expect(storage.rows[DRAFT_KEY]).toBe(text);
  });
});

test.each([
  ['entitlement', '{"active'],
  ['backup', '{"email'],
  ['logo', OVERSIZED_TEXT],
])('opens the bids when the %s row is unreadable', async (rowName, text) => {
  const {store} = await launchStore(replaceRow(`data/1/${rowName}`, text));

  expect(getUserData(store).bids).toEqual(FORMAT_1_DATA.bids);
});
