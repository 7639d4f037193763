// The sign-in rules, as pure functions of a sign_in_states row and the current time.
import {addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS} from '../durations.js';
import {createRetryError} from '../errors.js';
import {areHashesEqual} from '../hashes.js';

export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const RESEND_INTERVAL_MS = 30 * SECOND_MS;
const LOCK_DURATION_MS = 15 * MINUTE_MS;
const MAX_SENDS_PER_HOUR = 10;
const MAX_CONSECUTIVE_FAILURES = 5;
const MAX_FAILURES_PER_DAY = 20;

const NO_CODE = {codeHash: null, codeIssuedAt: null};

const isFuture = (date, now) => date !== null && date > now;

export const getLockError = (state, now) => {
  if (!isFuture(state.lockedUntil, now)) {
    return null;
  }
  return createRetryError('email_locked', 'Too many failed verifications', state.lockedUntil - now);
};

export const getSendLimitError = (state, now) => {
  if (isFuture(state.sendWindowEndsAt, now) && state.sendCount >= MAX_SENDS_PER_HOUR) {
    const message = `Limit of ${MAX_SENDS_PER_HOUR} codes per hour reached`;
    return createRetryError('rate_limited', message, state.sendWindowEndsAt - now);
  }
  const resendAt = state.codeIssuedAt && addMilliseconds(state.codeIssuedAt, RESEND_INTERVAL_MS);
  if (isFuture(resendAt, now)) {
    return createRetryError('rate_limited', 'Resend interval has not elapsed', resendAt - now);
  }
  return null;
};

export const isCodeValid = (state, codeHash, now) =>
  state.codeHash !== null &&
  now - state.codeIssuedAt < CODE_LIFETIME_MS &&
  areHashesEqual(state.codeHash, codeHash);

export const recordSend = (state, codeHash, now) => {
  const isWindowOpen = isFuture(state.sendWindowEndsAt, now);
  return {
    ...state,
    codeHash,
    codeIssuedAt: now,
    sendCount: isWindowOpen ? state.sendCount + 1 : 1,
    sendWindowEndsAt: isWindowOpen ? state.sendWindowEndsAt : addMilliseconds(now, HOUR_MS),
  };
};

/** Undoes recordSend. The previous code is restored unless `codeHash` was discarded meanwhile. */
export const revertSend = (state, codeHash, previousState) => {
  const codeSource = state.codeHash === codeHash ? previousState : state;
  return {
    ...state,
    codeHash: codeSource.codeHash,
    codeIssuedAt: codeSource.codeIssuedAt,
    sendCount: Math.max(0, state.sendCount - 1),
  };
};

// dailyFailureCount is kept, so that the owner's sign-ins give an attacker no further guesses.
export const recordSuccess = state => ({...state, ...NO_CODE, failureCount: 0});

const lockEmail = (state, lockedUntil) => ({...state, ...NO_CODE, failureCount: 0, lockedUntil});

const incrementFailureCounts = (state, now) => {
  const isWindowOpen = isFuture(state.dailyWindowEndsAt, now);
  return {
    ...state,
    failureCount: state.failureCount + 1,
    dailyFailureCount: isWindowOpen ? state.dailyFailureCount + 1 : 1,
    dailyWindowEndsAt: isWindowOpen ? state.dailyWindowEndsAt : addMilliseconds(now, DAY_MS),
  };
};

export const recordFailure = (previousState, now) => {
  const state = incrementFailureCounts(previousState, now);
  const lockDurationMs = Math.max(
    state.failureCount >= MAX_CONSECUTIVE_FAILURES ? LOCK_DURATION_MS : 0,
    state.dailyFailureCount >= MAX_FAILURES_PER_DAY ? state.dailyWindowEndsAt - now : 0,
  );
  return lockDurationMs > 0 ? lockEmail(state, addMilliseconds(now, lockDurationMs)) : state;
};
