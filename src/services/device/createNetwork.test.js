import NetInfo from '@react-native-community/netinfo';
import {createNetwork} from './createNetwork';

jest.mock('@react-native-community/netinfo', () => ({configure: jest.fn(), refresh: jest.fn()}));

test.each([
  ['a connection that iOS has not probed', {isConnected: true, isInternetReachable: false}, true],
  ['an unknown state', {isConnected: null, isInternetReachable: null}, true],
  ['airplane mode', {isConnected: false, isInternetReachable: false}, false],
])('reports %s (%j) as online: %s', async (_, state, expected) => {
  NetInfo.refresh.mockResolvedValue(state);

  expect(await createNetwork().isOnline()).toBe(expected);
});

test("turns off the library's requests to a third party", () => {
  createNetwork();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
