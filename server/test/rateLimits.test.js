import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../src/durations.js';
import {assertRetryError, assertStatusCounts} from './support/assertions.js';
import {buildEmail, PNG_IMAGE} from './support/builders.js';
import {startEnvironment} from './support/environment.js';
import {runInParallel, runInSequence} from './support/repeat.js';
import {freezeClock} from './support/time.js';

const {api, database, smtpServer, startInstance} = await startEnvironment();

const postCodeFromIp = (instance, forwardedFor) =>
  instance.postCode(buildEmail()).set('X-Forwarded-For', forwardedFor);

beforeEach(() => database.query('delete from rate_limits'));

test('sends one code in 30 s while an unused one is live', async t => {
  const clock = freezeClock(t);
  const email = buildEmail();
  await api.postCode(email).expect(204);

  clock.tick(29 * SECOND_MS);
  assertRetryError(await api.postCode(email), 'rate_limited', 1);
  clock.tick(SECOND_MS);

  await api.postCode(email).expect(204);
});

test('sends one message for parallel code requests', async () => {
  const email = buildEmail();

  const responses = await runInParallel(8, () => api.postCode(email));

  assertStatusCounts(responses, {204: 1, 429: 7});
  assert.equal(smtpServer.getMessages(email).length, 1);
});

test('sends a new code at once when the last one was used', async () => {
  const user = await api.signIn();

  await api.postCode(user.email).expect(204);
});

test('sends 10 codes an hour to one address', async t => {
  const clock = freezeClock(t);
  const email = buildEmail();

  await runInSequence(10, async () => {
    await api.postCode(email).expect(204);
    clock.tick(MINUTE_MS);
  });

  assertRetryError(await api.postCode(email), 'rate_limited', 3000);
  clock.tick(50 * MINUTE_MS);
  await api.postCode(email).expect(204);
});

test('shares the per-IP limit between both sign-in routes and all instances', async t => {
  freezeClock(t);
  const first = await startInstance(t, {AUTH_REQUESTS_PER_IP_PER_HOUR: '2'});
  const second = await startInstance(t, {AUTH_REQUESTS_PER_IP_PER_HOUR: '2'});

  await first.postCode(buildEmail()).expect(204);
  await second.postVerify(buildEmail(), '123456').expect(401);

  assertRetryError(await first.postCode(buildEmail()), 'rate_limited', 3600);
});

test('ignores X-Forwarded-For by default', async t => {
  const instance = await startInstance(t, {AUTH_REQUESTS_PER_IP_PER_HOUR: '1'});

  await postCodeFromIp(instance, '192.0.2.1').expect(204);

  await postCodeFromIp(instance, '192.0.2.2').expect(429);
});

test('takes the client IP from the last TRUST_PROXY_HOPS entries of X-Forwarded-For', async t => {
  const variables = {AUTH_REQUESTS_PER_IP_PER_HOUR: '1', TRUST_PROXY_HOPS: '1'};
  const instance = await startInstance(t, variables);

  await postCodeFromIp(instance, '192.0.2.1').expect(204);

  await postCodeFromIp(instance, '192.0.2.2').expect(204);
  await postCodeFromIp(instance, '192.0.2.3, 192.0.2.1').expect(429);
});

test('allows a user 60 backup uploads an hour', async t => {
  const clock = freezeClock(t);
  const user = await api.signIn();

  await runInParallel(60, () => user.postBackup().expect(201));

  assertRetryError(await user.postBackup(), 'rate_limited', 3600);
  clock.tick(HOUR_MS);
  await user.postBackup().expect(201);
});

test('counts the uploads of each user separately', async () => {
  const [user, otherUser] = await runInParallel(2, () => api.signIn());

  await runInParallel(60, () => user.postBackup().expect(201));

  await otherUser.postBackup().expect(201);
});

test('allows a user 60 logo uploads an hour', async t => {
  freezeClock(t);
  const user = await api.signIn();

  await runInParallel(60, () => user.putLogo(PNG_IMAGE).expect(200));

  assertRetryError(await user.putLogo(PNG_IMAGE), 'rate_limited', 3600);
});

test('counts logo uploads separately from backups', async t => {
  freezeClock(t);
  const user = await api.signIn();

  await runInParallel(60, () => user.putLogo(PNG_IMAGE).expect(200));

  await user.postBackup().expect(201);
});
