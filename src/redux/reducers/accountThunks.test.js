import {buildBid, buildData} from '~dev/builders';
import {sendError} from '~dev/fakeServer/errors';
import {ACCOUNT_EMAIL, createSignedInStore, setUpFakeServer, signInStore} from '~test/fakeServer';
import {getDataAfterRelaunch} from '~test/store/launchStore';
import {clearStaleToken, deleteAccount, requestSignInCode, signOut} from './accountThunks';
import {selectLastBackup, selectSessionStatus} from './backupSlice';
import {createBackup} from './backupThunks';
import {selectTransfer} from './backupTransferSlice';
import {flushStorage} from './storageThunks';

const DATA = buildData({bids: [buildBid({number: 1}), buildBid({number: 2})]});

const server = setUpFakeServer();
let store;
let storage;
let credentials;

beforeEach(async () => {
  ({store, storage, credentials} = await createSignedInStore(server, DATA));
  await store.dispatch(createBackup());
});

const createBackupWithRevokedToken = () => {
  server.tokens.clear();
  return createBackup();
};

test('keeps the token out of the state and the storage', async () => {
  await store.dispatch(flushStorage());

  expect(JSON.stringify([store.getState(), storage.rows])).not.toContain(credentials.token);
});

test('keeps the token of a signed-in phone at launch', async () => {
  await store.dispatch(clearStaleToken());

  expect(server.tokens.has(credentials.token)).toBe(true);
});

test('treats a refused resend as a code that is already on its way', async () => {
  server.refuseRequest('requestCode', 'rate_limited', {retryAfterSeconds: 12});

  expect(await store.dispatch(requestSignInCode(ACCOUNT_EMAIL))).toBe(12);
});

describe.each([
  ['a sign-out', signOut],
  ['a 401', createBackupWithRevokedToken],
  ['deleting the account', deleteAccount],
])('%s', (_name, createThunk) => {
  beforeEach(() => store.dispatch(createThunk()));

  test('leaves no token on the phone or the server', () => {
    expect([credentials.token, server.tokens.size]).toEqual([null, 0]);
  });

  test('leaves every bid in place', async () => {
    await store.dispatch(flushStorage());

    expect(await getDataAfterRelaunch(storage)).toEqual(DATA);
  });
});

test('signs out without waiting for the server', async () => {
  const arrival = server.delayRequest('revokeToken');

  store.dispatch(signOut());
  await arrival;

  expect(selectSessionStatus(store.getState())).toBe('signedOut');
});

test('stays signed out when a 401 arrives after the sign-out', async () => {
  server.interceptRequest('createBackup', async (_req, res) => {
    await store.dispatch(signOut());
    sendError(res, 'unauthorized');
  });

  await store.dispatch(createBackup());

  expect(selectTransfer(store.getState()).error.code).toBe('unauthorized');
  expect(selectSessionStatus(store.getState())).toBe('signedOut');
});

test('stays signed in when the account deletion fails', async () => {
  server.dropRequest('deleteAccount');

  await expect(store.dispatch(deleteAccount())).rejects.toMatchObject({code: 'offline'});

  expect(selectSessionStatus(store.getState())).toBe('signedIn');
});

test('keeps the last backup after signing in to the same account again', async () => {
  await store.dispatch(signOut());
  await signInStore(server, store);

  expect(selectLastBackup(store.getState())).toMatchObject({email: ACCOUNT_EMAIL});
});

test('has no last backup after signing in to another account', async () => {
  await store.dispatch(signOut());
  await signInStore(server, store, 'other@keystone.example');

  expect(selectLastBackup(store.getState())).toBeNull();
});

test('has no last backup after deleting the account', async () => {
  await store.dispatch(deleteAccount());

  expect(selectLastBackup(store.getState())).toBeNull();
});
