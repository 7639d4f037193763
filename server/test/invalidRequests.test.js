import assert from 'node:assert/strict';
import {once} from 'node:events';
import {connect} from 'node:net';
import {test} from 'node:test';
import {gzipSync} from 'node:zlib';
import {assertError} from './support/assertions.js';
import {buildBackup} from './support/builders.js';
import {startEnvironment} from './support/environment.js';

const MAX_BACKUP_BYTES = 50 * 1024 * 1024;
const BACKUP_JSON = JSON.stringify(buildBackup());

const {api} = await startEnvironment();
const user = await api.signIn();

// The request object and `settings` are the first two levels.
const buildNestedBackup = depth =>
  buildBackup({settings: {value: JSON.parse('['.repeat(depth - 2) + ']'.repeat(depth - 2))}});

/** Sends only the headers of a request that announces a body of 1,000 bytes. */
const sendHeaders = (t, {requestLine, contentType = 'application/json', token}) => {
  const socket = connect(new URL(api.url).port, '127.0.0.1').setEncoding('utf8');
  t.after(() => socket.destroy());
  socket.write(
    `${requestLine} HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer ${token}\r\n` +
      `Content-Type: ${contentType}\r\nContent-Length: 1000\r\n\r\n`,
  );
  return socket;
};

const readStatusLine = async socket => {
  const [response] = await once(socket, 'data', {signal: AbortSignal.timeout(10_000)});
  return response.split('\r\n')[0];
};

for (const [description, body] of Object.entries({
  'malformed JSON': '{"appVersion": }',
  'truncated JSON': BACKUP_JSON.slice(0, -10),
  'an empty body': '',
  'an array as its body': '[]',
  'no bids': buildBackup({bids: undefined}),
  'bids that are not an array': buildBackup({bids: {}}),
  'a null profile': buildBackup({profile: null}),
  'a string formatVersion': buildBackup({formatVersion: '1'}),
  'a NUL character in appVersion': buildBackup({appVersion: '1.0\u0000'}),
  'an unknown top-level field': buildBackup({reminders: []}),
})) {
  test(`rejects a backup with ${description}`, async () => {
    assertError(await user.postBackup(body), 400, 'invalid_request');
  });
}

test('names only the first invalid field in the error message', async () => {
  const {body} = await user.postBackup(buildBackup({bids: Array(1000).fill(0)}));

  assert.equal(body.error.message, 'request/body/bids/0 must be object');
});

test('accepts nesting 32 deep', async () => {
  await user.postBackup(buildNestedBackup(32)).expect(201);
});

test('rejects nesting 33 deep', async () => {
  await user.postBackup(buildNestedBackup(33)).expect(400, {
    error: {code: 'invalid_request', message: 'JSON nesting depth exceeds 32'},
  });
});

test('rejects nesting a million deep', async () => {
  const body = BACKUP_JSON.replace('18500', '['.repeat(1e6) + ']'.repeat(1e6));

  assertError(await user.postBackup(body), 400, 'invalid_request');
});

test('does not count brackets inside strings as nesting', async () => {
  const profile = {path: 'C:\\', notes: `"${'[{'.repeat(40)}`};

  await user.postBackup(buildBackup({profile})).expect(201);
});

test('accepts a backup of exactly 50 MB', async () => {
  await user.postBackup(BACKUP_JSON.padEnd(MAX_BACKUP_BYTES)).expect(201);
});

test('rejects a backup over 50 MB', async () => {
  const response = await user.postBackup(BACKUP_JSON.padEnd(MAX_BACKUP_BYTES + 1));

  assertError(response, 413, 'payload_too_large');
});

test('rejects a backup that inflates to over 50 MB', async () => {
  const bytes = gzipSync(BACKUP_JSON.padEnd(MAX_BACKUP_BYTES + 1));

  assertError(await user.postGzippedBackup(bytes), 413, 'payload_too_large');
});

test('rejects a truncated gzip stream', async () => {
  const bytes = gzipSync(BACKUP_JSON).subarray(0, -4);

  assertError(await user.postGzippedBackup(bytes), 400, 'invalid_request');
});

test('rejects an uncompressed body that is labeled gzip', async () => {
  assertError(await user.postGzippedBackup(Buffer.from(BACKUP_JSON)), 400, 'invalid_request');
});

test('rejects a body that ends before its Content-Length', async t => {
  const {token, request} = await api.signIn();
  const socket = sendHeaders(t, {requestLine: 'POST /backups', token});

  socket.end(BACKUP_JSON);

  assert.equal(await readStatusLine(socket), 'HTTP/1.1 400 Bad Request');
  await request.get('/backups').expect(200, []);
});

for (const [requestLine, contentType] of [
  ['POST /backups', 'application/json'],
  ['PUT /media/logo', 'multipart/form-data; boundary=boundary'],
]) {
  test(`authenticates ${requestLine} before reading its body`, async t => {
    const socket = sendHeaders(t, {requestLine, contentType, token: 'unknown'});

    assert.equal(await readStatusLine(socket), 'HTTP/1.1 401 Unauthorized');
  });
}

for (const [header, value] of [
  ['Content-Type', 'text/plain'],
  ['Content-Type', ';;='],
  ['Content-Type', 'application/json; charset=utf-16'],
  ['Content-Encoding', 'compress'],
]) {
  test(`rejects a backup with ${header}: ${value}`, async () => {
    const response = await user.postBackup(BACKUP_JSON).set(header, value);

    assertError(response, 415, 'unsupported_media_type');
  });
}

for (const path of ['/backups/42', '/backups/%00', '/backups/%E0%A4%A', '/media/logo/logo.png']) {
  test(`rejects the malformed id in ${path}`, async () => {
    assertError(await user.request.get(path), 400, 'invalid_request');
  });
}

for (const path of ['/auth/code', '/auth/verify']) {
  test(`rejects malformed JSON on ${path}`, async () => {
    assertError(await api.request.post(path).type('json').send('{"email"'), 400, 'invalid_request');
  });

  test(`rejects a body over 10 kB on ${path}`, async () => {
    const response = await api.request.post(path).send({email: 'a'.repeat(10 * 1024)});

    assertError(response, 413, 'payload_too_large');
  });
}

for (const path of ['/', '/unknown', '//backups']) {
  test(`answers 404 for the unknown path ${path}`, async () => {
    assertError(await api.request.get(path), 404, 'not_found');
  });
}

test('answers 405 for an unsupported method', async () => {
  assertError(await user.request.patch('/backups'), 405, 'method_not_allowed');
});
