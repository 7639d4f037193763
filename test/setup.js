import {format} from 'node:util';
import fc from 'fast-check';

fc.configureGlobal({seed: 20270302});

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// A warning fails the test that caused it. A test that expects one spies on the console itself.
let consoleMessages;

beforeEach(() => {
  consoleMessages = [];
  const recordMessage = (...args) => consoleMessages.push(format(...args));
  jest.spyOn(console, 'error').mockImplementation(recordMessage);
  jest.spyOn(console, 'warn').mockImplementation(recordMessage);
});

afterEach(() => {
  if (consoleMessages.length > 0) {
    throw new Error(`Unexpected console output:\n${consoleMessages.join('\n')}`);
  }
});
