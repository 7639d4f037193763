import {test} from 'node:test';
import {assertError} from './support/assertions.js';
import {buildEmail} from './support/builders.js';
import {findBlockedBackend, holdLock} from './support/database.js';
import {startEnvironment} from './support/environment.js';
import {runInSequence} from './support/repeat.js';
import {startDatabaseProxy, startTcpServer} from './support/tcpServer.js';
import {waitUntil} from './support/time.js';

const {api, database, startInstance} = await startEnvironment();

const startProxiedInstance = async (t, shouldDisconnect) => {
  const proxy = await startDatabaseProxy(t, database.url, shouldDisconnect);
  const instance = await startInstance(t, {DATABASE_URL: proxy.url});
  return {proxy, instance, user: await instance.signIn()};
};

const terminateBlockedBackend = async () => {
  const {pid} = await waitUntil(() => findBlockedBackend(database));
  await database.query('select pg_terminate_backend($1)', [pid]);
};

test('reports health while PostgreSQL is reachable', async () => {
  await api.request.get('/health').expect(200, {status: 'ok'});
});

test('reports 503 on /health while PostgreSQL refuses connections', async t => {
  const {proxy, instance} = await startProxiedInstance(t);

  proxy.stop();

  assertError(await instance.request.get('/health'), 503, 'database_unavailable');
});

test('reports 503 on /health while PostgreSQL does not answer', async t => {
  const {host} = await startTcpServer(t);
  const instance = await startInstance(t, {DATABASE_URL: `postgres://user@${host}/bullfloat`});

  const response = await instance.request.get('/health').timeout(20_000);

  assertError(response, 503, 'database_unavailable');
});

test('answers a valid token with 503, not 401, during an outage', async t => {
  const {proxy, user} = await startProxiedInstance(t);

  proxy.stop();

  assertError(await user.request.get('/backups'), 503, 'database_unavailable');
  assertError(await user.postBackup(), 503, 'database_unavailable');
});

test('answers a code request with 503, not 429, during an outage', async t => {
  const {proxy, instance} = await startProxiedInstance(t);

  proxy.stop();

  assertError(await instance.postCode(buildEmail()), 503, 'database_unavailable');
});

test('serves requests again after an outage', async t => {
  const {proxy, instance, user} = await startProxiedInstance(t);
  proxy.stop();
  await instance.request.get('/health').expect(503);

  await proxy.restart();

  await user.postBackup().expect(201);
});

test('replaces idle connections that PostgreSQL terminates', async () => {
  const user = await api.signIn();

  await database.query(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and pid <> pg_backend_pid()`,
  );
  await waitUntil(() => api.db.$client.totalCount === 0);

  await user.postBackup().expect(201);
});

test('stores nothing when the connection is terminated during an upload', async t => {
  const user = await api.signIn();
  const releaseLock = await holdLock(t, database, 'lock table backups');

  const [response] = await Promise.all([user.postBackup(), terminateBlockedBackend()]);
  await releaseLock();

  assertError(response, 503, 'database_unavailable');
  await user.request.get('/backups').expect(200, []);
});

test('keeps a code valid when the connection is terminated inside its transaction', async t => {
  const email = buildEmail();
  const code = await api.receiveCode(email);
  const releaseLock = await holdLock(t, database, 'lock table tokens');

  await Promise.all([api.postVerify(email, code).expect(503), terminateBlockedBackend()]);
  await releaseLock();

  await api.postVerify(email, code).expect(200);
});

test('leaks no pool slot when connections are lost at BEGIN', async t => {
  let isBeginFailing = false;
  const {user} = await startProxiedInstance(t, bytes => isBeginFailing && bytes.includes('begin'));

  isBeginFailing = true;
  // The pool has 10 connections.
  await runInSequence(10, () => user.request.delete('/account').expect(503));
  isBeginFailing = false;

  await user.request.delete('/account').timeout(10_000).expect(204);
});
