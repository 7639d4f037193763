import {getGenericPassword, resetGenericPassword, setGenericPassword} from 'react-native-keychain';
import {credentials} from './credentials';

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

test('returns the stored token', async () => {
  await credentials.setToken('token-1');

  expect(await credentials.getToken()).toBe('token-1');
});

test('returns null after the token is cleared', async () => {
  await credentials.setToken('token-1');

  await credentials.clearToken();

  expect(await credentials.getToken()).toBeNull();
});

test('keeps the token on this phone only', async () => {
  await credentials.setToken('token-1');

  expect(keychainItem.accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
});

test('rejects when the keychain cannot be written', async () => {
  setGenericPassword.mockRejectedValue(new Error('Could not encrypt data'));

  await expect(credentials.setToken('token-1')).rejects.toMatchObject({code: 'failed'});
});
