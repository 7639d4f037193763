import {buildBid, buildData, buildProfile} from '~dev/builders';
import {WRITE_METHODS} from '~dev/fakes/createFakeStorage';
import {SAMPLE_IMAGE_URI} from '~dev/fakes/sampleImage';
import {installFakeClock} from '~test/clock';
import {createSignedInStore, setUpFakeServer, uploadBackup} from '~test/fakeServer';
import {getDataAfterRelaunch, getUserData} from '~test/store/launchStore';
import {selectLastBackup} from './backupSlice';
import {createBackup, restoreBackup} from './backupThunks';
import {selectTransfer} from './backupTransferSlice';
import {flushStorage} from './storageThunks';

const buildNamedData = (name, bidCount) =>
  buildData({
    profile: buildProfile({name, logoLocalUri: SAMPLE_IMAGE_URI}),
    settings: {quoteTerms: name},
    bids: Array.from({length: bidCount}, (_, index) =>
      buildBid({number: index + 1, jobName: name}),
    ),
  });

const OLD_DATA = buildNamedData('Old', 2);

const server = setUpFakeServer();

const REQUEST_FAULTS = [
  [
    'delayed for 15 s',
    'offline',
    id => server.delayRequest(id).then(() => jest.advanceTimersByTime(15_000)),
  ],
  ['dropped', 'offline', id => server.dropRequest(id)],
  ['handled but not answered', 'offline', id => server.dropResponse(id)],
  ['refused with 401', 'unauthorized', id => server.refuseRequest(id, 'unauthorized')],
  ['refused with 413', 'payload_too_large', id => server.refuseRequest(id, 'payload_too_large')],
  ['refused with 429', 'rate_limited', id => server.refuseRequest(id, 'rate_limited')],
  ['refused with 500', 'server_error', id => server.refuseRequest(id, 'internal_error')],
];

const getErrorCode = store => selectTransfer(store.getState()).error?.code;

beforeEach(installFakeClock);

describe.each(['uploadLogo', 'createBackup'])('a backup whose %s request is', operationId => {
  test.each(REQUEST_FAULTS)(
    '%s fails as %s and changes nothing',
    async (_name, code, injectFault) => {
      const {store, storage} = await createSignedInStore(server, OLD_DATA);
      injectFault(operationId);

      await store.dispatch(createBackup());
      await store.dispatch(flushStorage());

      expect(getErrorCode(store)).toBe(code);
      expect(selectLastBackup(store.getState())).toBeNull();
      expect(await getDataAfterRelaunch(storage)).toEqual(OLD_DATA);
    },
  );
});

describe.each(['getBackup', 'getLogo', 'listBackups', 'uploadLogo', 'createBackup'])(
  'a restore whose %s request is',
  operationId => {
    let source;

    beforeEach(async () => {
      source = await uploadBackup(server, buildNamedData('New', 3));
    });

    test.each(REQUEST_FAULTS)(
      '%s fails as %s and changes nothing',
      async (_name, code, injectFault) => {
        const {store, storage} = await createSignedInStore(server, OLD_DATA);
        injectFault(operationId);

        await store.dispatch(restoreBackup(source));
        await store.dispatch(flushStorage());

        expect(getErrorCode(store)).toBe(code);
        expect(await getDataAfterRelaunch(storage)).toEqual(OLD_DATA);
      },
    );

    test('delayed for 14 s succeeds', async () => {
      const {store} = await createSignedInStore(server, OLD_DATA);
      server.delayRequest(operationId).then(resumeRequest => {
        jest.advanceTimersByTime(14_000);
        resumeRequest();
      });

      expect(await store.dispatch(restoreBackup(source))).toBe(true);
    });
  },
);

describe('a restore of more bids than one storage write holds', () => {
  const NEW_DATA = buildNamedData('New', 1200);
  const RESTORED_DATA = {
    ...NEW_DATA,
    profile: {...NEW_DATA.profile, logoRemoteUrl: expect.any(String)},
  };
  const DATA_BY_NAME = {old: OLD_DATA, new: RESTORED_DATA};
  let source;
  let store;
  let storage;

  const listWriteMethods = () =>
    storage.calls.map(call => call.method).filter(method => WRITE_METHODS.includes(method));

  // A restore whose write hangs never settles, so it cannot be awaited.
  const waitForWrite = async writeIndex => {
    while (listWriteMethods().length <= writeIndex) {
      await new Promise(setImmediate);
    }
  };

  beforeEach(async () => {
    source = await uploadBackup(server, NEW_DATA);
    ({store, storage} = await createSignedInStore(server, OLD_DATA));
    await store.dispatch(flushStorage());
    storage.calls = [];
  });

  test('writes two batches, and then removes the old rows', async () => {
    await store.dispatch(restoreBackup(source));

    expect(listWriteMethods()).toEqual(['setMany', 'setMany', 'removeMany']);
  });

  test.each([0, 1])('fails with wholly the old data when write %i fails', async writeIndex => {
    storage.fault = {type: 'fail', methods: WRITE_METHODS, skipCount: writeIndex, count: 1};

    expect(await store.dispatch(restoreBackup(source))).toBe(false);

    expect(getErrorCode(store)).toBe('storage_failed');
    expect(getUserData(store)).toEqual(OLD_DATA);
    expect(await getDataAfterRelaunch(storage)).toEqual(OLD_DATA);
  });

  test('succeeds with wholly the new data when removing the old rows fails', async () => {
    storage.fault = {type: 'fail', methods: ['removeMany'], count: 1};

    expect(await store.dispatch(restoreBackup(source))).toBe(true);

    expect(getUserData(store)).toEqual(RESTORED_DATA);
    expect(await getDataAfterRelaunch(storage)).toEqual(RESTORED_DATA);
  });

  test.each([
    ['old', 0],
    ['old', 1],
    ['new', 2],
  ])(
    'leaves wholly the %s data when the app is killed at write %i',
    async (dataName, writeIndex) => {
      storage.fault = {type: 'hang', methods: WRITE_METHODS, skipCount: writeIndex};

      store.dispatch(restoreBackup(source));
      await waitForWrite(writeIndex);

      expect(await getDataAfterRelaunch(storage)).toEqual(DATA_BY_NAME[dataName]);
    },
  );
});
