import {getGenericPassword, resetGenericPassword, setGenericPassword} from 'react-native-keychain';
import {createFakeStorage} from '~dev/fakes/createFakeStorage';
import {createCredentials} from './createCredentials';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly'},
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

let keychainItem;

beforeEach(() => {
  keychainItem = false;
  getGenericPassword.mockImplementation(async () => keychainItem);
  setGenericPassword.mockImplementation(async (username, password, options) => {
    keychainItem = {username, password, ...options};
  });
  resetGenericPassword.mockImplementation(async () => {
    keychainItem = false;
  });
});

const installApp = () => createCredentials({storage: createFakeStorage()});

test('returns the token after a relaunch', async () => {
  const storage = createFakeStorage();
  await createCredentials({storage}).setToken('token-1');

  expect(await createCredentials({storage}).getToken()).toBe('token-1');
});

test('returns null after the token is cleared', async () => {
  const credentials = installApp();
  await credentials.setToken('token-1');

  await credentials.clearToken();

  expect(await credentials.getToken()).toBeNull();
});

test('discards the token that an earlier installation left in the iOS keychain', async () => {
  await installApp().setToken('token-1');

  expect(await installApp().getToken()).toBeNull();
  expect(keychainItem).toBe(false);
});

test('keeps the token on this phone only', async () => {
  await installApp().setToken('token-1');

  expect(keychainItem.accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
});

test('rejects when the keychain cannot be written', async () => {
  setGenericPassword.mockRejectedValue(new Error('Could not encrypt data'));

  await expect(installApp().setToken('token-1')).rejects.toMatchObject({code: 'failed'});
});
