import assert from 'node:assert/strict';
import {createHash, randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {deleteExpiredRows} from '../src/cleanup.js';
import {DAY_MS} from '../src/durations.js';
import {assertError} from './support/assertions.js';
import {dumpDatabase} from './support/database.js';
import {startEnvironment} from './support/environment.js';
import {freezeClock} from './support/time.js';

const {api, database} = await startEnvironment();

const hashToken = token => createHash('sha256').update(token).digest('hex');

test('issues a token of 32 bytes', async () => {
  const {token} = await api.signIn();

  assert.equal(Buffer.from(token, 'base64url').length, 32);
});

test('stores only the SHA-256 of a token', async () => {
  const {token} = await api.signIn();

  const dump = await dumpDatabase(database);

  assert.equal(dump.includes(hashToken(token)), true);
  assert.equal(dump.includes(token), false);
});

test('expires a token 180 days after its last use', async t => {
  const clock = freezeClock(t);
  const user = await api.signIn();

  clock.tick(180 * DAY_MS);

  assertError(await user.request.get('/backups'), 401, 'unauthorized');
});

test('extends a token each time it is used', async t => {
  const clock = freezeClock(t);
  const user = await api.signIn();
  clock.tick(180 * DAY_MS - 1);
  await user.request.get('/backups').expect(200);

  clock.tick(180 * DAY_MS - 1);

  await user.request.get('/backups').expect(200);
});

test("revokes only the request's token on sign-out", async () => {
  const firstDevice = await api.signIn();
  const secondDevice = await api.signIn(firstDevice.email);

  await firstDevice.request.delete('/auth/token').expect(204);

  await firstDevice.request.get('/backups').expect(401);
  await secondDevice.request.get('/backups').expect(200);
});

test('deletes only expired tokens during cleanup', async t => {
  const clock = freezeClock(t);
  const expiredUser = await api.signIn();
  clock.tick(DAY_MS);
  const activeUser = await api.signIn();
  clock.tick(179 * DAY_MS);

  await deleteExpiredRows(api.db);

  const dump = await dumpDatabase(database);
  assert.equal(dump.includes(hashToken(expiredUser.token)), false);
  assert.equal(dump.includes(hashToken(activeUser.token)), true);
});

for (const [operationId, method, path] of [
  ['revokeToken', 'delete', '/auth/token'],
  ['createBackup', 'post', '/backups'],
  ['listBackups', 'get', '/backups'],
  ['getBackup', 'get', `/backups/${randomUUID()}`],
  ['uploadLogo', 'put', '/media/logo'],
  ['getLogo', 'get', `/media/logo/${'0'.repeat(64)}`],
  ['deleteAccount', 'delete', '/account'],
]) {
  test(`rejects ${operationId} without a token`, async () => {
    assertError(await api.request[method](path), 401, 'unauthorized');
  });

  test(`rejects ${operationId} with an unknown token`, async () => {
    const response = await api.request[method](path).auth('unknown', {type: 'bearer'});

    assertError(response, 401, 'unauthorized');
  });
}
