import {randomBytes} from 'node:crypto';
import fc from 'fast-check';
import {v4 as createId} from 'uuid';
import {selectBackupChanges} from '~redux/reducers/backupSlice';
import {createBackup, fetchBackups, restoreBackup} from '~redux/reducers/backupThunks';
import {flushStorage} from '~redux/reducers/storageThunks';
import {launchPhone, setUpFakeServer} from '../backupPhones';
import {buildData, buildProfile, buildSentBid} from '../builders';
import {applyEdit, editSequenceArbitrary} from '../editSequences';
import {getDataAfterRelaunch, getUserData, launchStore} from '../launchStore';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');

const server = setUpFakeServer();

// Only a restored profile knows the path of its logo on the server.
const omitLogoUrl = data => ({...data, profile: {...data.profile, logoRemoteUrl: null}});

const restoreOnNewPhone = async () => {
  const phone = await launchPhone(server);
  const [newestBackup] = await phone.store.dispatch(fetchBackups());
  await phone.store.dispatch(restoreBackup(newestBackup));
  return phone;
};

test('any sequence of edits gives the same data after a relaunch, and after a backup and restore', async () => {
  const property = fc.asyncProperty(editSequenceArbitrary, async edits => {
    const {store, storage} = await launchPhone(server);
    edits.forEach(edit => applyEdit(store, edit));
    const data = getUserData(store);

    await store.dispatch(createBackup());
    await store.dispatch(flushStorage());
    const newPhone = await restoreOnNewPhone();

    expect(await getDataAfterRelaunch(storage)).toEqual(data);
    expect(omitLogoUrl(await getDataAfterRelaunch(newPhone.storage))).toEqual(data);
  });

  await fc.assert(property, {seed: 20270302, numRuns: 100});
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
  const oldPhone = await launchPhone(server, data);
  const reloadedPhone = await launchPhone(server, await getDataAfterRelaunch(oldPhone.storage));

  await reloadedPhone.store.dispatch(createBackup());
  const newPhone = await restoreOnNewPhone();

  const {store} = await launchStore(newPhone.storage.rows);
  expect(omitLogoUrl(getUserData(store))).toEqual(data);
  expect(selectBackupChanges(store.getState()).hasChanges).toBe(false);
});
