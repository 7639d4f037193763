import {TEST_NOW} from '~dev/builders';

// Sockets need the real nextTick and setImmediate, so that a test can call the fake server.
export const installFakeClock = () => {
  jest.useFakeTimers({now: TEST_NOW, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']});
};

/** Moves the clock past the end of a trial that started at TEST_NOW. */
export const expireTrial = () => jest.setSystemTime(new Date('2027-03-20T15:00:00.000Z'));
