import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MINUTE_MS} from '../src/durations.js';
import {assertError} from './support/assertions.js';
import {buildEmail} from './support/builders.js';
import {startEnvironment} from './support/environment.js';
import {runInParallel, runInSequence} from './support/repeat.js';
import {startTcpServer} from './support/tcpServer.js';
import {freezeClock, waitUntil} from './support/time.js';

const APP_TIMEOUT_MS = 15_000;

const {api, smtpServer, startInstance} = await startEnvironment();

test('answers 503 when the SMTP server rejects the message', async () => {
  const email = buildEmail();
  smtpServer.rejectedEmails.add(email);

  assertError(await api.postCode(email), 503, 'mail_unavailable');
});

test('answers 503 when the SMTP server closes the connection', async t => {
  const {host} = await startTcpServer(t, socket => socket.destroy());
  const instance = await startInstance(t, {SMTP_URL: `smtp://${host}`});

  assertError(await instance.postCode(buildEmail()), 503, 'mail_unavailable');
});

test("answers 503 within the app's timeout when an SMTP reply never completes", async t => {
  const {host} = await startTcpServer(t, socket => {
    socket.write('220 ready\r\n');
    const timer = setInterval(() => socket.write('250-continued\r\n'), 500);
    socket.on('close', () => clearInterval(timer));
  });
  const instance = await startInstance(t, {SMTP_URL: `smtp://${host}`});
  // The first request loads openapi.yaml, which is not part of the SMTP timeout.
  await instance.request.get('/health');

  const response = await instance.postCode(buildEmail()).timeout(APP_TIMEOUT_MS);

  assertError(response, 503, 'mail_unavailable');
});

test('holds no database connection while the SMTP server is silent', async t => {
  const sockets = [];
  const silentServer = await startTcpServer(t, socket => sockets.push(socket.resume()));
  const instance = await startInstance(t, {SMTP_URL: `smtp://${silentServer.host}`});

  // The pool has 10 connections.
  const codeRequests = runInParallel(12, () => instance.postCode(buildEmail()).expect(503));
  await waitUntil(() => sockets.length === 12);

  const pool = instance.db.$client;
  assert.equal(pool.idleCount, pool.totalCount);
  await instance.request.get('/health').expect(200);
  silentServer.stop();
  await codeRequests;
});

test('counts a failed send against neither send limit', async () => {
  const email = buildEmail();
  smtpServer.rejectedEmails.add(email);
  await runInSequence(10, () => api.postCode(email).expect(503));

  smtpServer.rejectedEmails.delete(email);

  await api.postCode(email).expect(204);
});

test('keeps the previous code valid when a resend fails', async t => {
  const clock = freezeClock(t);
  const email = buildEmail();
  const code = await api.receiveCode(email);
  clock.tick(MINUTE_MS);
  smtpServer.rejectedEmails.add(email);

  await api.postCode(email).expect(503);

  await api.postVerify(email, code).expect(200);
});
