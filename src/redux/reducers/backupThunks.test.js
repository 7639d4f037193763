import {buildBid, buildData, buildProfile} from '~dev/builders';
import {SAMPLE_IMAGE_URI} from '~dev/fakes/sampleImage';
import {
  ACCOUNT_EMAIL,
  createSignedInStore,
  getServerBackups,
  setUpFakeServer,
  signInStore,
  uploadBackup,
} from '~test/fakeServer';
import {getUserData} from '~test/store/launchStore';
import {deleteAccount} from './accountThunks';
import {selectBackupChanges} from './backupSlice';
import {createBackup, restoreBackup} from './backupThunks';
import {selectTransfer} from './backupTransferSlice';
import {editBid} from './bidThunks';
import {updateSettings} from './settingsSlice';

const LOCAL_DATA = buildData({bids: [buildBid({number: 1, jobName: 'Local patio'})]});
const REMOTE_DATA = buildData({
  profile: buildProfile({logoLocalUri: SAMPLE_IMAGE_URI}),
  bids: [buildBid({number: 7, jobName: 'Remote wall'})],
});

const server = setUpFakeServer();

const getNewestPayload = () => getServerBackups(server)[0].payload;

describe('a backup', () => {
  test('holds the format version, profile, settings and bids, and nothing else', async () => {
    await uploadBackup(server, LOCAL_DATA);

    expect(getNewestPayload()).toEqual({formatVersion: 1, ...LOCAL_DATA});
  });

  test('leaves no changes', async () => {
    const {store} = await createSignedInStore(server, REMOTE_DATA);

    await store.dispatch(createBackup());

    expect(selectBackupChanges(store.getState()).hasChanges).toBe(false);
  });

  test('still counts a bid that was edited during the upload as changed', async () => {
    const {store} = await createSignedInStore(server, LOCAL_DATA);
    server.delayRequest('createBackup').then(resumeRequest => {
      store.dispatch(editBid('bid-1', {jobName: 'Edited'}));
      resumeRequest();
    });

    expect(await store.dispatch(createBackup())).toBe(true);

    expect(selectBackupChanges(store.getState()).changedBidCount).toBe(1);
  });

  test('does not start while another runs', async () => {
    const {store} = await createSignedInStore(server, LOCAL_DATA);

    await Promise.all([store.dispatch(createBackup()), store.dispatch(createBackup())]);

    expect(getServerBackups(server)).toHaveLength(1);
  });
});

describe('a restore', () => {
  let source;

  beforeEach(async () => {
    source = await uploadBackup(server, REMOTE_DATA);
  });

  test('leaves no changes', async () => {
    const {store} = await createSignedInStore(server, LOCAL_DATA);

    await store.dispatch(restoreBackup(source));

    expect(selectBackupChanges(store.getState()).hasChanges).toBe(false);
  });

  test.each([
    [2, 8],
    [40, 40],
  ])('turns a local bid counter of %i into %i', async (nextBidNumber, expectedNumber) => {
    const {store} = await createSignedInStore(server, buildData({settings: {nextBidNumber}}));

    await store.dispatch(restoreBackup(source));

    expect(getUserData(store)).toMatchObject({
      settings: {nextBidNumber: expectedNumber},
      bids: [{number: 7}],
    });
  });

  test('continues without a logo that the server no longer has', async () => {
    const {store} = await createSignedInStore(server);
    server.accounts.get(ACCOUNT_EMAIL).logos.clear();

    await store.dispatch(restoreBackup(source));

    expect(getUserData(store)).toEqual({...REMOTE_DATA, profile: buildProfile()});
  });

  test('is reversed by restoring its safety backup', async () => {
    const {store} = await createSignedInStore(server, LOCAL_DATA);
    await store.dispatch(restoreBackup(source));
    const [{id, createdAt}] = getServerBackups(server);

    await store.dispatch(restoreBackup({id, createdAt}));

    expect(getUserData(store).bids).toEqual(LOCAL_DATA.bids);
  });

  test('makes no safety backup of a phone without bids', async () => {
    const {store} = await createSignedInStore(server, buildData());

    await store.dispatch(restoreBackup(source));

    expect(getServerBackups(server)).toHaveLength(1);
  });

  test('makes no safety backup when nothing has changed since the last backup', async () => {
    const {store} = await createSignedInStore(server, LOCAL_DATA);
    await store.dispatch(createBackup());

    await store.dispatch(restoreBackup(source));

    expect(getServerBackups(server)).toHaveLength(2);
  });

  test('makes a safety backup when only the settings have changed', async () => {
    const {store} = await createSignedInStore(server, LOCAL_DATA);
    await store.dispatch(createBackup());
    store.dispatch(updateSettings({markupPct: 41}));

    await store.dispatch(restoreBackup(source));

    expect(getNewestPayload().settings.markupPct).toBe(41);
  });

  test('makes a safety backup when another phone deleted the account and its backups', async () => {
    const {store} = await createSignedInStore(server, LOCAL_DATA);
    await store.dispatch(createBackup());
    const {store: otherStore} = await createSignedInStore(server);
    await otherStore.dispatch(deleteAccount());
    const newSource = await uploadBackup(server, REMOTE_DATA);
    await signInStore(server, store);

    await store.dispatch(restoreBackup(newSource));

    expect(getNewestPayload().bids).toEqual(LOCAL_DATA.bids);
  });

  test.each(['getBackup', 'createBackup'])('backs up an edit made during %s', async operationId => {
    const {store} = await createSignedInStore(server, LOCAL_DATA);
    server.delayRequest(operationId).then(resumeRequest => {
      store.dispatch(editBid('bid-1', {jobName: 'Edited'}));
      resumeRequest();
    });

    await store.dispatch(restoreBackup(source));

    expect(getNewestPayload().bids[0].jobName).toBe('Edited');
  });

  describe('of the oldest of 30 backups', () => {
    beforeEach(async () => {
      const {store} = await createSignedInStore(server, buildData());
      while (getServerBackups(server).length < 30) {
        await store.dispatch(createBackup());
      }
    });

    test('succeeds although an upload prunes that backup', async () => {
      const {store} = await createSignedInStore(server, LOCAL_DATA);

      await store.dispatch(restoreBackup(source));

      expect(getUserData(store).bids).toEqual(REMOTE_DATA.bids);
    });

    test('can be retried when it fails after the safety backup', async () => {
      const {store, storage} = await createSignedInStore(server, LOCAL_DATA);
      storage.fault = {type: 'fail'};
      expect(await store.dispatch(restoreBackup(source))).toBe(false);
      storage.fault = null;

      await store.dispatch(restoreBackup(selectTransfer(store.getState()).source));

      expect(getUserData(store).bids).toEqual(REMOTE_DATA.bids);
    });
  });
});
