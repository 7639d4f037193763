import notifee, {AuthorizationStatus} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import {createFakeStorage} from '~dev/fakes/createFakeStorage';
import {createPermissionMethods} from './createPermissionMethods';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const createMethods = (platform, status, storage = createFakeStorage()) => {
  jest.replaceProperty(Platform, 'OS', platform);
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[status],
  });
  return createPermissionMethods({storage});
};

test.each([
  ['ios', 'NOT_DETERMINED', 'undetermined'],
  ['ios', 'DENIED', 'denied'],
  ['ios', 'AUTHORIZED', 'granted'],
  ['ios', 'PROVISIONAL', 'granted'],
  ['android', 'DENIED', 'undetermined'],
  ['android', 'AUTHORIZED', 'granted'],
])('on %s, reports %s before any request as %s', async (platform, status, expected) => {
  expect(await createMethods(platform, status).getPermission()).toBe(expected);
});

test('on Android, reports a refused request as denied after a relaunch', async () => {
  const storage = createFakeStorage();
  await createMethods('android', 'DENIED', storage).requestPermission();

  expect(await createMethods('android', 'DENIED', storage).getPermission()).toBe('denied');
});

test('on Android, reports a blocked channel as denied', async () => {
  notifee.isChannelBlocked.mockResolvedValueOnce(true);

  expect(await createMethods('android', 'AUTHORIZED').getPermission()).toBe('denied');
});

test("resolves a request with the user's answer", async () => {
  const {requestPermission} = createMethods('ios', 'NOT_DETERMINED');
  notifee.requestPermission.mockImplementationOnce(async () => {
    notifee.getNotificationSettings.mockResolvedValue({
      authorizationStatus: AuthorizationStatus.AUTHORIZED,
    });
  });

  expect(await requestPermission()).toBe('granted');
});

test("on Android, opens the app's notification settings", async () => {
  await createMethods('android', 'DENIED').openSettings();

  expect(notifee.openNotificationSettings).toHaveBeenCalledTimes(1);
});

test("on iOS, opens the app's settings", async () => {
  await createMethods('ios', 'DENIED').openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
