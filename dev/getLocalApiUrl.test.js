import {NativeModules} from 'react-native';
import {getLocalApiUrl} from './getLocalApiUrl';

test.each([
  ['the iOS simulator', 'http://localhost:8081/dev/index.bundle', 'http://localhost:3000'],
  ['the Android emulator', 'http://10.0.2.2:8081/dev/index.bundle', 'http://10.0.2.2:3000'],
  ['a phone on Wi-Fi', 'http://192.168.1.20:8081/dev/index.bundle', 'http://192.168.1.20:3000'],
  ['an embedded bundle', 'file:///Bullfloat.app/main.jsbundle', 'http://localhost:3000'],
])("finds the server's address from %s", (_, scriptURL, expected) => {
  jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({scriptURL});

  expect(getLocalApiUrl()).toBe(expected);
});
