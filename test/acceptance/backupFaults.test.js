import {SAMPLE_IMAGE_URI} from '~dev/fakes/sampleImage';
import {selectLastBackup} from '~redux/reducers/backupSlice';
import {createBackup, restoreBackup} from '~redux/reducers/backupThunks';
import {selectTransfer} from '~redux/reducers/backupTransferSlice';
import {flushStorage} from '~redux/reducers/storageThunks';
import {launchPhone, setUpFakeServer, uploadBackup} from '../backupPhones';
import {buildBid, buildData, buildProfile} from '../builders';
import {getDataAfterRelaunch, getUserData} from '../launchStore';

const buildPhoneData = (name, bidCount) =>
  buildData({
    profile: buildProfile({name, logoLocalUri: SAMPLE_IMAGE_URI}),
    settings: {quoteTerms: name},
    bids: Array.from({length: bidCount}, (_, index) =>
      buildBid({number: index + 1, jobName: name}),
    ),
  });

const OLD_DATA = buildPhoneData('Old', 2);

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

// The fake server runs in this process, and Express schedules with the timers that stay real.
beforeEach(() => jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']}));

describe.each(['uploadLogo', 'createBackup'])('a backup whose %s request is', operationId => {
  test.each(REQUEST_FAULTS)(
    '%s fails as %s and changes nothing',
    async (_name, code, injectFault) => {
      const {store, storage} = await launchPhone(server, OLD_DATA);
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
      source = await uploadBackup(server, buildPhoneData('New', 3));
    });

    test.each(REQUEST_FAULTS)(
      '%s fails as %s and changes nothing',
      async (_name, code, injectFault) => {
        const {store, storage} = await launchPhone(server, OLD_DATA);
        injectFault(operationId);

        await store.dispatch(restoreBackup(source));
        await store.dispatch(flushStorage());

        expect(getErrorCode(store)).toBe(code);
        expect(await getDataAfterRelaunch(storage)).toEqual(OLD_DATA);
      },
    );

    test('delayed for 14 s succeeds', async () => {
      const {store} = await launchPhone(server, OLD_DATA);
      server.delayRequest(operationId).then(resumeRequest => {
        jest.advanceTimersByTime(14_000);
        resumeRequest();
      });

      expect(await store.dispatch(restoreBackup(source))).toBe(true);
    });
  },
);

describe('a restore of more bids than one storage write holds', () => {
  const NEW_DATA = buildPhoneData('New', 1200);
  const RESTORED_DATA = {
    ...NEW_DATA,
    profile: {...NEW_DATA.profile, logoRemoteUrl: expect.any(String)},
  };
  const WRITE_METHODS = ['setMany', 'removeMany'];
  let source;

  const launchOldPhone = async () => {
    const phone = await launchPhone(server, OLD_DATA);
    await phone.store.dispatch(flushStorage());
    phone.storage.calls = [];
    return phone;
  };

  const countWrites = storage =>
    storage.calls.filter(call => WRITE_METHODS.includes(call.method)).length;

  const listWriteIndexes = async () => {
    const {store, storage} = await launchOldPhone();
    await store.dispatch(restoreBackup(source));
    return Array.from({length: countWrites(storage)}, (_, index) => index);
  };

  const waitForWriteCount = async (storage, writeCount) => {
    while (countWrites(storage) < writeCount) {
      await new Promise(setImmediate);
    }
  };

  beforeEach(async () => {
    source = await uploadBackup(server, NEW_DATA);
  });

  test('has wholly the data that it reports, whichever write fails', async () => {
    const errorCodes = new Set();
    for (const writeIndex of await listWriteIndexes()) {
      const {store, storage} = await launchOldPhone();
      storage.fault = {type: 'fail', methods: WRITE_METHODS, skipCount: writeIndex, count: 1};

      const isRestored = await store.dispatch(restoreBackup(source));

      const expectedData = isRestored ? RESTORED_DATA : OLD_DATA;
      expect(getUserData(store)).toEqual(expectedData);
      expect(await getDataAfterRelaunch(storage)).toEqual(expectedData);
      errorCodes.add(getErrorCode(store));
    }
    expect(errorCodes).toEqual(new Set(['storage_failed', undefined]));
  });

  test('leaves wholly the old or the new data, at whichever write the app is killed', async () => {
    const companyNames = new Set();
    for (const writeIndex of await listWriteIndexes()) {
      const {store, storage} = await launchOldPhone();
      storage.fault = {type: 'hang', methods: WRITE_METHODS, skipCount: writeIndex};

      store.dispatch(restoreBackup(source));
      await waitForWriteCount(storage, writeIndex + 1);

      const data = await getDataAfterRelaunch(storage);
      expect(data).toEqual(data.profile.name === 'New' ? RESTORED_DATA : OLD_DATA);
      companyNames.add(data.profile.name);
    }
    expect(companyNames).toEqual(new Set(['Old', 'New']));
  });
});
