import {setInterval} from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;
const POLL_TIMEOUT_MS = 60_000;

/** Freezes `Date` for one test, and returns the timers whose `tick(durationMs)` advances it. */
export const freezeClock = t => {
  t.mock.timers.enable({apis: ['Date'], now: Date.now()});
  return t.mock.timers;
};

/** Polls `getValue` and returns its first truthy result. */
export const waitUntil = async getValue => {
  const signal = AbortSignal.timeout(POLL_TIMEOUT_MS);
  for await (const poll of setInterval(POLL_INTERVAL_MS, getValue, {signal})) {
    const value = await poll();
    if (value) {
      return value;
    }
  }
};
