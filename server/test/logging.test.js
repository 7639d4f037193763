import assert from 'node:assert/strict';
import {test} from 'node:test';
import {buildBackup, buildEmail} from './support/builders.js';
import {startEnvironment} from './support/environment.js';
import {waitUntil} from './support/time.js';

const CUSTOMER_NAME = 'Okonkwo';
const BACKUP = buildBackup({bids: [{customer: {name: CUSTOMER_NAME}}]});

const {database, smtpServer, startInstance} = await startEnvironment();

/** Waits for `lineCount` log lines, and drops the pid, which could equal a six-digit code. */
const readLog = async (instance, lineCount) => {
  await waitUntil(() => instance.logLines.length >= lineCount);
  return instance.logLines.join('').replaceAll(/"pid":\d+,/g, '');
};

test('logs the method, route and status of a request', async t => {
  const instance = await startInstance(t);

  await instance.request.get('/backups/42').expect(401);

  const {req, res} = JSON.parse(await readLog(instance, 1));
  assert.deepEqual(req, {id: 1, method: 'GET'});
  assert.deepEqual(res, {route: '/backups/:id', statusCode: 401});
});

test('logs no code, token, address or payload during sign-in, backup and restore', async t => {
  const instance = await startInstance(t);
  const user = await instance.signIn();
  const [{code}] = smtpServer.getMessages(user.email);

  const {body} = await user.postBackup(BACKUP).expect(201);
  await user.request.get(`/backups/${body.id}`).expect(200);

  const privateValues = [`\\b${code}\\b`, user.token, user.email, CUSTOMER_NAME];
  assert.doesNotMatch(await readLog(instance, 4), new RegExp(privateValues.join('|')));
});

test('logs no text from a URL', async t => {
  const instance = await startInstance(t);

  await instance.request.get('/dana@example.com?email=dana@example.com').expect(404);

  assert.doesNotMatch(await readLog(instance, 1), /dana/);
});

test('logs no part of a malformed body', async t => {
  const instance = await startInstance(t);
  const user = await instance.signIn();

  await user.postBackup(`{"name": ${CUSTOMER_NAME}}`).expect(400);

  assert.doesNotMatch(await readLog(instance, 3), new RegExp(CUSTOMER_NAME));
});

test('logs the reply code of an SMTP failure without the address', async t => {
  const instance = await startInstance(t);
  const email = buildEmail();
  smtpServer.rejectedEmails.add(email);

  await instance.postCode(email).expect(503);

  const log = await readLog(instance, 1);
  assert.match(log, /"responseCode":550/);
  assert.doesNotMatch(log, new RegExp(email));
});

test('logs the SQLSTATE of a failed query without its parameters', async t => {
  const instance = await startInstance(t);
  const user = await instance.signIn();
  await database.query('alter table backups add constraint reject_all check (false) not valid');
  t.after(() => database.query('alter table backups drop constraint reject_all'));

  await user.postBackup(BACKUP).expect(503);

  const log = await readLog(instance, 3);
  assert.match(log, /"code":"23514"/);
  assert.doesNotMatch(log, new RegExp(CUSTOMER_NAME));
});
