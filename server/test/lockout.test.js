import assert from 'node:assert/strict';
import {test} from 'node:test';
import {deleteExpiredRows} from '../src/cleanup.js';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../src/durations.js';
import {assertRetryError, assertStatusCounts} from './support/assertions.js';
import {buildEmail, buildWrongCode} from './support/builders.js';
import {startEnvironment} from './support/environment.js';
import {runInParallel, runInSequence} from './support/repeat.js';
import {freezeClock} from './support/time.js';

const {api, database, smtpServer, startInstance} = await startEnvironment();

const failVerifications = (email, count) => {
  const wrongCode = buildWrongCode(smtpServer.getMessages(email).at(-1)?.code);
  return runInSequence(count, () => api.postVerify(email, wrongCode).expect(401));
};

const failTwentyTimesInOneHour = (email, clock) =>
  runInSequence(4, async () => {
    await failVerifications(email, 5);
    clock.tick(15 * MINUTE_MS);
  });

test('locks both routes for 15 minutes after five failures', async t => {
  freezeClock(t);
  const email = buildEmail();
  const code = await api.receiveCode(email);

  await failVerifications(email, 5);

  assertRetryError(await api.postVerify(email, code), 'email_locked', 900);
  assertRetryError(await api.postCode(email), 'email_locked', 900);
});

test('accepts the correct code after four failures', async () => {
  const email = buildEmail();
  const code = await api.receiveCode(email);

  await failVerifications(email, 4);

  await api.postVerify(email, code).expect(200);
});

test('compares five of 40 parallel wrong codes spread over two instances', async t => {
  const instances = [api, await startInstance(t)];
  const email = buildEmail();
  const wrongCode = buildWrongCode(await api.receiveCode(email));

  const responses = await runInParallel(40, index =>
    instances[index % 2].postVerify(email, wrongCode),
  );

  assertStatusCounts(responses, {401: 5, 429: 35});
});

test('keeps the failure count when a new code is sent', async t => {
  const clock = freezeClock(t);
  const email = buildEmail();
  await api.receiveCode(email);
  await failVerifications(email, 4);
  clock.tick(MINUTE_MS);

  const code = await api.receiveCode(email);
  await failVerifications(email, 1);

  assertRetryError(await api.postVerify(email, code), 'email_locked', 900);
});

test('discards the code on the fifth failure', async () => {
  const email = buildEmail();
  const code = await api.receiveCode(email);
  await failVerifications(email, 5);

  // Advancing the clock past the lock would also expire the code.
  await database.query('update sign_in_states set locked_until = null');

  await api.postVerify(email, code).expect(401);
});

test('ends the lock after 15 minutes', async t => {
  const clock = freezeClock(t);
  const email = buildEmail();
  await failVerifications(email, 5);

  clock.tick(15 * MINUTE_MS - 1);
  assertRetryError(await api.postVerify(email, '123456'), 'email_locked', 1);
  clock.tick(1);

  await api.postVerify(email, await api.receiveCode(email)).expect(200);
});

test('resets the failure count when the lock expires', async t => {
  const clock = freezeClock(t);
  const email = buildEmail();
  await failVerifications(email, 5);
  clock.tick(15 * MINUTE_MS);

  await failVerifications(email, 4);

  await api.postCode(email).expect(204);
});

test('resets the failure count on a success', async () => {
  const email = buildEmail();
  await failVerifications(email, 4);
  await api.signIn(email);

  await failVerifications(email, 4);

  await api.postCode(email).expect(204);
});

test('locks the address until the day has passed after 20 failures', async t => {
  const clock = freezeClock(t);
  const email = buildEmail();

  await failTwentyTimesInOneHour(email, clock);

  assertRetryError(await api.postCode(email), 'email_locked', 82_800);
  clock.tick(23 * HOUR_MS);
  await api.postCode(email).expect(204);
});

test('keeps the daily failure count on a success', async t => {
  freezeClock(t);
  const email = buildEmail();

  await runInSequence(5, async () => {
    await api.signIn(email);
    await failVerifications(email, 4);
  });

  assertRetryError(await api.postCode(email), 'email_locked', 86_400);
});

test('resets the daily failure count when the day has passed', async t => {
  const clock = freezeClock(t);
  const email = buildEmail();
  await failTwentyTimesInOneHour(email, clock);
  clock.tick(23 * HOUR_MS);

  await failVerifications(email, 4);

  await api.postCode(email).expect(204);
});

test('leaves issued tokens valid during a lock', async () => {
  const user = await api.signIn();

  await failVerifications(user.email, 5);

  await user.request.get('/backups').expect(200);
});

test('leaves other addresses unlocked', async () => {
  await failVerifications(buildEmail(), 5);

  await api.postCode(buildEmail()).expect(204);
});

test('keeps an active lock during cleanup', async t => {
  const clock = freezeClock(t);
  const email = buildEmail();
  await failTwentyTimesInOneHour(email, clock);
  clock.tick(22 * HOUR_MS);

  await deleteExpiredRows(api.db);

  assertRetryError(await api.postCode(email), 'email_locked', 3600);
});

test('deletes sign-in states that have expired during cleanup', async t => {
  const clock = freezeClock(t);
  await failVerifications(buildEmail(), 1);
  clock.tick(3 * DAY_MS);

  await deleteExpiredRows(api.db);

  assert.deepEqual(await database.query('select * from sign_in_states'), []);
});
