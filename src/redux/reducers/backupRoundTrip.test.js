import {randomBytes} from 'node:crypto';
import fc from 'fast-check';
import {v4 as createId} from 'uuid';
import {buildData, buildProfile, buildSentBid} from '~dev/builders';
import {createSignedInStore, setUpFakeServer} from '~test/fakeServer';
import {applyEdit, editSequenceArbitrary} from '~test/store/editSequences';
import {getDataAfterRelaunch, getUserData, launchStore} from '~test/store/launchStore';
import {selectBackupChanges} from './backupSlice';
import {createBackup, fetchBackups, restoreBackup} from './backupThunks';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');

const server = setUpFakeServer();

// Only a restored profile knows the path of its logo on the server.
const omitLogoUrl = data => ({...data, profile: {...data.profile, logoRemoteUrl: null}});

/** Restores the newest backup on a fresh install, and returns its storage. */
const restoreToEmptyStorage = async () => {
  const {store, storage} = await createSignedInStore(server);
  const [newestBackup] = await store.dispatch(fetchBackups());
  await store.dispatch(restoreBackup(newestBackup));
  return storage;
};

test('any sequence of edits gives the same data after a backup and restore', async () => {
  const property = fc.asyncProperty(editSequenceArbitrary, async edits => {
    const {store} = await createSignedInStore(server);
    edits.forEach(edit => applyEdit(store, edit));
    const data = getUserData(store);

    await store.dispatch(createBackup());
    const restoredStorage = await restoreToEmptyStorage();

    expect(omitLogoUrl(await getDataAfterRelaunch(restoredStorage))).toEqual(data);
  });

  await fc.assert(property, {numRuns: 100});
});

test('5,000 bids and a 1 MB logo are saved, reloaded, backed up and restored', async () => {
  const logoBytes = Buffer.concat([PNG_SIGNATURE, randomBytes(1024 * 1024)]);
  const sentBid = buildSentBid();
  const data = buildData({
    profile: buildProfile({logoLocalUri: `data:image/png;base64,${logoBytes.toString('base64')}`}),
    bids: Array.from({length: 5000}, (_, index) => ({
      ...sentBid,
      id: createId(),
      number: index + 1,
    })),
  });
  const {storage} = await createSignedInStore(server, data);
  const {store: reloadedStore} = await createSignedInStore(
    server,
    await getDataAfterRelaunch(storage),
  );

  await reloadedStore.dispatch(createBackup());
  const restoredStorage = await restoreToEmptyStorage();

  const {store} = await launchStore(restoredStorage.rows);
  expect(omitLogoUrl(getUserData(store))).toEqual(data);
  expect(selectBackupChanges(store.getState()).hasChanges).toBe(false);
});
