import assert from 'node:assert/strict';
import {test} from 'node:test';
import {assertError} from './support/assertions.js';
import {buildBackup, PNG_IMAGE} from './support/builders.js';
import {dumpDatabase, findBlockedBackend, holdLock} from './support/database.js';
import {startEnvironment} from './support/environment.js';
import {waitUntil} from './support/time.js';

const {api, database} = await startEnvironment();

const createUserWithData = async () => {
  const user = await api.signIn();
  const logo = await user.putLogo(PNG_IMAGE).expect(200);
  const backup = await user.postBackup(buildBackup({profile: logo.body})).expect(201);
  return {...user, logoRemoteUrl: logo.body.logoRemoteUrl, backupId: backup.body.id};
};

// The per-IP counter belongs to no account.
const dumpAccountRows = async () => {
  await database.query("delete from rate_limits where key like 'auth:%'");
  return dumpDatabase(database);
};

test('leaves no row of a deleted account in any table', async () => {
  const expectedDump = await dumpAccountRows();
  const user = await createUserWithData();
  await api.signIn(user.email);
  await api.receiveCode(user.email);
  assert.notEqual(await dumpAccountRows(), expectedDump);

  await user.request.delete('/account').expect(204);

  assert.equal(await dumpAccountRows(), expectedDump);
});

test('signs out every device of a deleted account', async () => {
  const firstDevice = await api.signIn();
  const secondDevice = await api.signIn(firstDevice.email);

  await firstDevice.request.delete('/account').expect(204);

  assertError(await secondDevice.request.get('/backups'), 401, 'unauthorized');
});

test('starts empty when a deleted address signs in again', async () => {
  const user = await createUserWithData();
  await user.request.delete('/account').expect(204);

  const newUser = await api.signIn(user.email);

  await newUser.request.get('/backups').expect(200, []);
});

test("keeps another user's backup and identical logo", async () => {
  const user = await createUserWithData();
  const otherUser = await createUserWithData();

  await user.request.delete('/account').expect(204);

  await otherUser.request.get(`/backups/${otherUser.backupId}`).expect(200);
  await otherUser.request.get(otherUser.logoRemoteUrl).expect(200, PNG_IMAGE);
});

for (const [resource, sendUpload] of Object.entries({
  backup: user => user.postBackup(),
  logo: user => user.putLogo(PNG_IMAGE),
})) {
  test(`answers 401 when the account is deleted during a ${resource} upload`, async t => {
    const user = await api.signIn();
    const commitDeletion = await holdLock(t, database, 'delete from users');

    const [response] = await Promise.all([
      sendUpload(user),
      waitUntil(() => findBlockedBackend(database)).then(commitDeletion),
    ]);

    assertError(response, 401, 'unauthorized');
  });
}
