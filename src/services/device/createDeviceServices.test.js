import {clearAllMockStorages} from '@react-native-async-storage/async-storage/jest';
import BootSplash from 'react-native-bootsplash';
import {createFakeServices} from '~dev/fakes/createFakeServices';
import {createDeviceServices} from './createDeviceServices';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () => ({configure: jest.fn()}));
jest.mock('react-native-bootsplash', () => ({hide: jest.fn()}));
jest.mock('react-native-config', () => ({
  API_URL: 'https://api.example.com',
  TERMS_URL: 'https://example.com/terms',
  PRIVACY_URL: 'https://example.com/privacy',
}));
jest.mock('react-native-device-info', () => ({getVersion: () => '1.2.3'}));
jest.mock('react-native-html-to-pdf', () => ({}));
jest.mock('react-native-keychain', () => ({ACCESSIBLE: {}, setGenericPassword: jest.fn()}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-view-shot', () => ({}));

const listMemberNames = services =>
  Object.entries(services).flatMap(([serviceName, service]) =>
    Object.keys(service).map(memberName => `${serviceName}.${memberName}`),
  );

beforeEach(() => clearAllMockStorages());

test('has a fake for every method and value', () => {
  const fakeNames = listMemberNames(createFakeServices());
  const deviceNames = listMemberNames(createDeviceServices());

  expect(deviceNames.filter(name => !fakeNames.includes(name))).toEqual([]);
});

test("reads the build's configuration", () => {
  expect(createDeviceServices().config).toEqual({
    apiUrl: 'https://api.example.com',
    termsUrl: 'https://example.com/terms',
    privacyUrl: 'https://example.com/privacy',
  });
});

test('lets the entry point override the API address', () => {
  const {config} = createDeviceServices({apiUrl: 'http://10.0.2.2:3000'});

  expect(config.apiUrl).toBe('http://10.0.2.2:3000');
});

test('reads the version of the installed app', () => {
  expect(createDeviceServices().appInfo).toEqual({version: '1.2.3'});
});

test('fades out the splash screen', async () => {
  await createDeviceServices().splash.hide();

  expect(BootSplash.hide).toHaveBeenCalledWith({fade: true});
});

test('keeps storage writes and removals across a relaunch', async () => {
  const {storage} = createDeviceServices();
  await storage.setMany({first: '1', second: '2'});
  await storage.removeMany(['second']);

  const rows = await createDeviceServices().storage.getMany(['first', 'second']);

  expect(rows).toEqual({first: '1', second: null});
});

test("keeps the adapters' flags out of the user's storage", async () => {
  const {credentials, notifications, storage} = createDeviceServices();

  await credentials.setToken('token-1');
  await notifications.requestPermission();

  expect(await storage.getAllKeys()).toEqual([]);
});
