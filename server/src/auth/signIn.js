// The transactions return their errors: throwing would roll back the failure count.
import {randomInt} from 'node:crypto';
import {runTransaction} from '../db/client.js';
import {ApiError} from '../errors.js';
import {computeHmac} from '../hashes.js';
import {
  getLockError,
  getSendLimitError,
  isCodeValid,
  recordFailure,
  recordSend,
  recordSuccess,
  revertSend,
} from './policy.js';
import {lockSignInState, saveSignInState, upsertUser} from './queries.js';
import {issueToken} from './tokens.js';

const CODE_DIGIT_COUNT = 6;

const generateCode = () =>
  String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');

// An unkeyed hash of a million candidate codes could be reversed from a database dump.
const hashCredentials = (secret, email, code) => ({
  emailHash: computeHmac(secret, email),
  codeHash: computeHmac(secret, `${email}:${code}`),
});

const storeCode = (db, {emailHash, codeHash}) =>
  runTransaction(db, async tx => {
    const now = new Date();
    const state = await lockSignInState(tx, emailHash, now);
    const error = getLockError(state, now) ?? getSendLimitError(state, now);
    if (error) {
      return {error};
    }
    await saveSignInState(tx, recordSend(state, codeHash, now));
    return {previousState: state};
  });

const discardUnsentCode = (db, {emailHash, codeHash}, previousState) =>
  runTransaction(db, async tx => {
    const state = await lockSignInState(tx, emailHash, new Date());
    await saveSignInState(tx, revertSend(state, codeHash, previousState));
  });

const consumeCode = (db, {emailHash, codeHash}, email) =>
  runTransaction(db, async tx => {
    const now = new Date();
    const state = await lockSignInState(tx, emailHash, now);
    const error = getLockError(state, now);
    if (error) {
      return {error};
    }
    if (!isCodeValid(state, codeHash, now)) {
      await saveSignInState(tx, recordFailure(state, now));
      return {error: new ApiError('invalid_code', 'code is wrong, expired or already used')};
    }
    await saveSignInState(tx, recordSuccess(state));
    const user = await upsertUser(tx, email, now);
    return {token: await issueToken(tx, user.id, now)};
  });

export const requestCode = async ({db, mailer, config}, email) => {
  const code = generateCode();
  const hashes = hashCredentials(config.authCodeSecret, email, code);
  const {error, previousState} = await storeCode(db, hashes);
  if (error) {
    throw error;
  }
  // Sent outside the transaction, so that a slow SMTP server holds no database connection.
  try {
    await mailer.sendCode(email, code);
  } catch (cause) {
    await discardUnsentCode(db, hashes, previousState);
    throw new ApiError('mail_unavailable', 'SMTP server did not accept the message', {cause});
  }
};

/** Returns a new bearer token. */
export const verifyCode = async ({db, config}, email, code) => {
  const hashes = hashCredentials(config.authCodeSecret, email, code);
  const {error, token} = await consumeCode(db, hashes, email);
  if (error) {
    throw error;
  }
  return token;
};
