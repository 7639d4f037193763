import {NativeModules} from 'react-native';

const API_PORT = 3000;

/**
 * The local server runs on the same computer as Metro, so it has the host that the bundle came
 * from: localhost, 10.0.2.2 in the Android emulator, or the computer's network address.
 */
export const getLocalApiUrl = () => {
  const {scriptURL} = NativeModules.SourceCode.getConstants();
  // An iPhone that cannot reach Metro runs its embedded bundle, whose file: URL has no host.
  const host = new URL(scriptURL).hostname || 'localhost';
  return `http://${host}:${API_PORT}`;
};
