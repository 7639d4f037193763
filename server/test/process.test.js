import assert from 'node:assert/strict';
import {test} from 'node:test';
import {applyMigrations} from '../src/db/migrations.js';
import {createApiClient} from './support/apiClient.js';
import {PNG_IMAGE} from './support/builders.js';
import {createScratchDatabase, findBlockedBackend, holdLock} from './support/database.js';
import {startEnvironment} from './support/environment.js';
import {spawnScript} from './support/processes.js';
import {runInParallel} from './support/repeat.js';
import {waitUntil} from './support/time.js';

const {api, database, smtpServer, variables} = await startEnvironment();

const spawnServer = (t, variableOverrides) => {
  const server = spawnScript('src/index.js', {...variables, PORT: '0', ...variableOverrides});
  t.after(server.terminate);
  return server;
};

test('exits with a message that names an invalid variable but not its value', async t => {
  const server = spawnServer(t, {AUTH_CODE_SECRET: 'short-secret'});

  assert.equal(await server.exitCode, 1);
  assert.match(server.getOutput(), /AUTH_CODE_SECRET must have at least 32 characters/);
  assert.doesNotMatch(server.getOutput(), /short-secret/);
});

test('finishes a request in flight and exits with 0 on SIGTERM', async t => {
  const server = spawnServer(t);
  const user = await createApiClient(await server.waitForUrl(), smtpServer).signIn();
  const releaseLock = await holdLock(t, database, 'select from users for update');
  const uploadStatus = user.postBackup().then(response => response.status);
  await waitUntil(() => findBlockedBackend(database));

  server.terminate();
  await waitUntil(() => server.getOutput().includes('Server draining requests'));
  await releaseLock();

  assert.equal(await uploadStatus, 201);
  assert.equal(await server.exitCode, 0);
});

test('runs the cleanup at startup', async t => {
  const user = await api.signIn();
  const {body} = await user.putLogo(PNG_IMAGE).expect(200);
  await database.query("update logos set uploaded_at = now() - interval '2 days'");
  const server = spawnServer(t);

  await server.waitForUrl();
  await server.terminate();

  await user.request.get(body.logoRemoteUrl).expect(404);
});

test('migrates an empty database with only DATABASE_URL set', async t => {
  const emptyDatabase = await createScratchDatabase();
  t.after(emptyDatabase.drop);

  const migration = spawnScript('src/db/migrate.js', {DATABASE_URL: emptyDatabase.url});

  assert.equal(await migration.exitCode, 0);
  assert.deepEqual(await emptyDatabase.query('select * from backups'), []);
});

test('migrates safely from several instances at once', async t => {
  const emptyDatabase = await createScratchDatabase();
  t.after(emptyDatabase.drop);

  await runInParallel(3, () => applyMigrations(emptyDatabase.url));

  assert.deepEqual(await emptyDatabase.query('select * from backups'), []);
});
