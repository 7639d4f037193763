import {ACCOUNT_EMAIL, launchPhone, setUpFakeServer, signInStore} from '~test/backupPhones';
import {buildBid, buildData} from '~test/builders';
import {getDataAfterRelaunch} from '~test/launchStore';
import {clearStaleToken, deleteAccount, requestSignInCode, signOut} from './accountThunks';
import {selectLastBackup, selectSessionStatus} from './backupSlice';
import {createBackup} from './backupThunks';
import {flushStorage} from './storageThunks';

const DATA = buildData({bids: [buildBid({number: 1}), buildBid({number: 2})]});

const server = setUpFakeServer();
let phone;

beforeEach(async () => {
  phone = await launchPhone(server, DATA);
  await phone.store.dispatch(createBackup());
});

const backUpWithRevokedToken = () => {
  server.tokens.clear();
  return createBackup();
};

test('keeps the token out of the state and the storage', async () => {
  await phone.store.dispatch(flushStorage());

  expect(JSON.stringify([phone.store.getState(), phone.storage.rows])).not.toContain(
    phone.credentials.token,
  );
});

test('keeps the token of a signed-in phone at launch', async () => {
  await phone.store.dispatch(clearStaleToken());

  expect(server.tokens.has(phone.credentials.token)).toBe(true);
});

test('treats a refused resend as a code that is already on its way', async () => {
  server.refuseRequest('requestCode', 'rate_limited', {retryAfterSeconds: 12});

  expect(await phone.store.dispatch(requestSignInCode(ACCOUNT_EMAIL))).toBe(12);
});

describe.each([
  ['a sign-out', signOut],
  ['a 401', backUpWithRevokedToken],
  ['deleting the account', deleteAccount],
])('%s', (_name, createThunk) => {
  beforeEach(() => phone.store.dispatch(createThunk()));

  test('leaves no token on the phone or the server', () => {
    expect([phone.credentials.token, server.tokens.size]).toEqual([null, 0]);
  });

  test('leaves every bid in place', async () => {
    await phone.store.dispatch(flushStorage());

    expect(await getDataAfterRelaunch(phone.storage)).toEqual(DATA);
  });
});

test('signs out without waiting for the server', async () => {
  const arrival = server.delayRequest('revokeToken');

  phone.store.dispatch(signOut());
  await arrival;

  expect(selectSessionStatus(phone.store.getState())).toBe('signedOut');
});

test('stays signed out when a 401 arrives after the sign-out', async () => {
  await phone.store.dispatch(signOut());

  await phone.store.dispatch(createBackup());

  expect(selectSessionStatus(phone.store.getState())).toBe('signedOut');
});

test('stays signed in when the account deletion fails', async () => {
  server.dropRequest('deleteAccount');

  await expect(phone.store.dispatch(deleteAccount())).rejects.toMatchObject({code: 'offline'});

  expect(selectSessionStatus(phone.store.getState())).toBe('signedIn');
});

test('keeps the last backup after signing in to the same account again', async () => {
  await phone.store.dispatch(signOut());
  await signInStore(server, phone.store);

  expect(selectLastBackup(phone.store.getState())).toMatchObject({email: ACCOUNT_EMAIL});
});

test('has no last backup after signing in to another account', async () => {
  await phone.store.dispatch(signOut());
  await signInStore(server, phone.store, 'other@keystone.example');

  expect(selectLastBackup(phone.store.getState())).toBeNull();
});

test('has no last backup after deleting the account', async () => {
  await phone.store.dispatch(deleteAccount());

  expect(selectLastBackup(phone.store.getState())).toBeNull();
});
