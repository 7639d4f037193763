import assert from 'node:assert/strict';
import crypto from 'node:crypto';
import {syncBuiltinESMExports} from 'node:module';
import {test} from 'node:test';
import {MINUTE_MS, SECOND_MS} from '../src/durations.js';
import {assertError, assertStatusCounts} from './support/assertions.js';
import {buildEmail, buildWrongCode} from './support/builders.js';
import {dumpDatabase} from './support/database.js';
import {startEnvironment} from './support/environment.js';
import {runInParallel} from './support/repeat.js';
import {freezeClock} from './support/time.js';

const {api, database, smtpServer, startInstance} = await startEnvironment();

test('sends a six-digit code by SMTP from MAIL_FROM', async () => {
  const email = buildEmail();

  await api.postCode(email).expect(204);

  const [message] = smtpServer.getMessages(email);
  assert.equal(message.sender, 'codes@example.com');
  assert.deepEqual(message.recipients, [email]);
  assert.match(message.code, /^\d{6}$/);
});

test('keeps the leading zeros of a code', async t => {
  const randomInt = t.mock.method(crypto, 'randomInt', () => 42);
  syncBuiltinESMExports();
  t.after(() => {
    randomInt.mock.restore();
    syncBuiltinESMExports();
  });
  const email = buildEmail();

  assert.equal(await api.receiveCode(email), '000042');
  await api.postVerify(email, '000042').expect(200);
});

test('answers a code request alike for known and unknown addresses', async () => {
  const user = await api.signIn();

  await api.postCode(user.email).expect(204, '');
  await api.postCode(buildEmail()).expect(204, '');
});

test('accepts a code once', async () => {
  const email = buildEmail();
  const code = await api.receiveCode(email);

  await api.postVerify(email, code).expect(200);

  assertError(await api.postVerify(email, code), 401, 'invalid_code');
});

test('issues one token when two instances verify one code in parallel', async t => {
  const instances = [api, await startInstance(t)];
  const email = buildEmail();
  const code = await api.receiveCode(email);

  const responses = await runInParallel(6, index => instances[index % 2].postVerify(email, code));

  assertStatusCounts(responses, {200: 1, 401: 5});
});

test('accepts a code just before 10 minutes have passed', async t => {
  const clock = freezeClock(t);
  const email = buildEmail();
  const code = await api.receiveCode(email);

  clock.tick(10 * MINUTE_MS - 1);

  await api.postVerify(email, code).expect(200);
});

test('rejects a code after 10 minutes', async t => {
  const clock = freezeClock(t);
  const email = buildEmail();
  const code = await api.receiveCode(email);

  clock.tick(10 * MINUTE_MS);

  assertError(await api.postVerify(email, code), 401, 'invalid_code');
});

test('answers a wrong code and an absent code alike', async () => {
  const email = buildEmail();
  const code = await api.receiveCode(email);

  const response = await api.postVerify(email, buildWrongCode(code));

  assertError(response, 401, 'invalid_code');
  await api.postVerify(buildEmail(), code).expect(401, response.body);
});

test('replaces the live code with a new one', async t => {
  const clock = freezeClock(t);
  const email = buildEmail();
  const oldCode = await api.receiveCode(email);
  clock.tick(30 * SECOND_MS);

  const newCode = await api.receiveCode(email);

  await api.postVerify(email, oldCode).expect(401);
  await api.postVerify(email, newCode).expect(200);
});

test('stores neither the address nor the code before verification', async () => {
  const email = buildEmail();
  const code = await api.receiveCode(email);
  await api.postVerify(email, buildWrongCode(code)).expect(401);

  const dump = await dumpDatabase(database);

  assert.match(dump, /<code_hash>/);
  assert.doesNotMatch(dump, new RegExp(`${email}|\\b${code}\\b`));
});

test('keys the stored code hash with AUTH_CODE_SECRET', async t => {
  const otherInstance = await startInstance(t, {AUTH_CODE_SECRET: 'x'.repeat(32)});
  const email = buildEmail();
  const code = await otherInstance.receiveCode(email);

  const hmac = crypto.createHmac('sha256', 'x'.repeat(32)).update(`${email}:${code}`);

  assert.match(await dumpDatabase(database), new RegExp(`<code_hash>${hmac.digest('hex')}<`));
});

test('trims and lower-cases the address on both routes', async () => {
  await api.postCode('  Dana@Example.COM\n').expect(204);

  const [{code}] = smtpServer.getMessages('dana@example.com');

  await api.postVerify(' DANA@example.com ', code).expect(200);
});

test('delivers to an address with an apostrophe and a plus sign', async () => {
  assert.match(await api.receiveCode("o'brien+bids@example.com"), /^\d{6}$/);
});

for (const [description, email] of Object.entries({
  'no at sign': 'example.com',
  'no top-level domain': 'dana@example',
  'a second address after a comma': 'a@example.com,b@example.com',
  'a second address after a space': 'a@example.com b@example.com',
  'a display name': 'Dana <a@example.com>',
  'a header line': 'a@example.com\r\nBcc: b@example.com',
  'a NUL character': 'a\u0000@example.com',
  'more than 254 characters': `${'a'.repeat(243)}@example.com`,
})) {
  test(`rejects an address with ${description}`, async () => {
    assertError(await api.postCode(email), 400, 'invalid_email');
    assertError(await api.postVerify(email, '123456'), 400, 'invalid_email');
  });
}

test('rejects an array of addresses', async () => {
  assertError(await api.postCode([buildEmail()]), 400, 'invalid_request');
});

for (const code of [123456, '12345', '1234567', '12345a', null]) {
  test(`rejects the malformed code ${JSON.stringify(code)}`, async () => {
    assertError(await api.postVerify(buildEmail(), code), 400, 'invalid_request');
  });
}
