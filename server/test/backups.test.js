import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {isDeepStrictEqual} from 'node:util';
import {gzipSync} from 'node:zlib';
import {assertError} from './support/assertions.js';
import {buildBackup, buildPayload} from './support/builders.js';
import {startEnvironment} from './support/environment.js';
import {runInParallel, runInSequence} from './support/repeat.js';

const SPECIAL_TEXT = 'emoji 🏗️, NUL \u0000, surrogate \ud83d, quotes \'" and backslash \\';

const {api, database} = await startEnvironment();

const buildLargePayload = () => {
  const notes = SPECIAL_TEXT.padEnd(3 * 1024, ' broom finish');
  return buildPayload({bids: Array.from({length: 10 * 1024}, (_value, id) => ({id, notes}))});
};

// assert.deepEqual would print both 30 MB values on a failure.
const assertStoredPayload = async (user, backupId, expectedPayload) => {
  const {body} = await user.request.get(`/backups/${backupId}`).expect(200);
  assert.ok(isDeepStrictEqual(body, expectedPayload), 'Download differs from expectedPayload');
};

test("returns a backup to the user's second device", async () => {
  const firstDevice = await api.signIn();
  const {body} = await firstDevice.postBackup().expect(201);

  const secondDevice = await api.signIn(firstDevice.email);

  await secondDevice.request.get(`/backups/${body.id}`).expect(200, {
    formatVersion: 1,
    profile: {name: 'Alvarez Concrete'},
    settings: {concretePerYdCents: 18500},
    bids: [{id: 'bid-1', jobName: 'Driveway'}],
  });
});

test('returns a 30 MB backup with emoji, NUL and an unpaired surrogate unchanged', async () => {
  const user = await api.signIn();
  const payload = buildLargePayload();

  const {body} = await user.postBackup(buildBackup(payload)).expect(201);

  await assertStoredPayload(user, body.id, payload);
});

test('returns the same 30 MB backup unchanged after a gzipped upload', async () => {
  const user = await api.signIn();
  const payload = buildLargePayload();
  const bytes = gzipSync(JSON.stringify(buildBackup(payload)));

  const {body} = await user.postGzippedBackup(bytes).expect(201);

  await assertStoredPayload(user, body.id, payload);
});

test('stores unknown fields of a newer formatVersion', async () => {
  const user = await api.signIn();
  const payload = buildPayload({formatVersion: 99, settings: {[SPECIAL_TEXT]: [null, 0.1, {}]}});

  const {body} = await user.postBackup(buildBackup(payload)).expect(201);

  await assertStoredPayload(user, body.id, payload);
});

for (const logoRemoteUrl of [null, 7, {toString: 1}, '/media/logo/\u0000']) {
  test(`stores a profile whose logoRemoteUrl is ${JSON.stringify(logoRemoteUrl)}`, async () => {
    const user = await api.signIn();
    const payload = buildPayload({profile: {logoRemoteUrl}});

    const {body} = await user.postBackup(buildBackup(payload)).expect(201);

    await assertStoredPayload(user, body.id, payload);
  });
}

test('compresses a download for a client that accepts gzip', async () => {
  const user = await api.signIn();
  const {body} = await user.postBackup(buildBackup({profile: {name: 'a'.repeat(5000)}}));

  const response = await user.request.get(`/backups/${body.id}`).set('Accept-Encoding', 'gzip');

  assert.equal(response.headers['content-encoding'], 'gzip');
});

test('lists backups newest first, with appVersion and bidCount', async () => {
  const user = await api.signIn();
  const older = await user.postBackup(buildBackup({appVersion: '1.0.0', bids: []}));
  const newer = await user.postBackup(buildBackup({appVersion: '1.1.0', bids: [{}, {}]}));

  await user.request.get('/backups').expect(200, [
    {...newer.body, appVersion: '1.1.0', bidCount: 2},
    {...older.body, appVersion: '1.0.0', bidCount: 0},
  ]);
});

test('lists backups without reading the payload column', async t => {
  const user = await api.signIn();
  const {body} = await user.postBackup().expect(201);

  await database.query('alter table backups rename payload to renamed_payload');
  t.after(() => database.query('alter table backups rename renamed_payload to payload'));

  await user.request.get('/backups').expect(200, [{...body, appVersion: '1.0.0', bidCount: 1}]);
});

test('keeps the latest 30 backups', async () => {
  const user = await api.signIn();

  const uploads = await runInSequence(32, () => user.postBackup().expect(201));

  const {body} = await user.request.get('/backups');
  const expectedIds = uploads.slice(2).map(upload => upload.body.id);
  assert.deepEqual(body.map(({id}) => id).reverse(), expectedIds);
  await user.request.get(`/backups/${uploads[1].body.id}`).expect(404);
});

test('stores the content of an upload that replaces the oldest backup', async () => {
  const user = await api.signIn();
  await runInParallel(30, () => user.postBackup().expect(201));

  const upload = await user.postBackup(buildBackup({appVersion: '2.0.0', bids: []}));

  const {body} = await user.request.get('/backups');
  assert.deepEqual(body[0], {...upload.body, appVersion: '2.0.0', bidCount: 0});
  await assertStoredPayload(user, upload.body.id, buildPayload({bids: []}));
});

test('keeps 30 backups after parallel uploads', async () => {
  const user = await api.signIn();

  await runInParallel(45, () => user.postBackup().expect(201));

  const {body} = await user.request.get('/backups');
  assert.equal(body.length, 30);
});

test("prunes none of another user's backups", async () => {
  const [user, otherUser] = await runInParallel(2, () => api.signIn());
  const {body} = await otherUser.postBackup();

  await runInParallel(31, () => user.postBackup().expect(201));

  await otherUser.request.get(`/backups/${body.id}`).expect(200);
});

test("hides another user's backup", async () => {
  const [owner, otherUser] = await runInParallel(2, () => api.signIn());

  const {body} = await owner.postBackup().expect(201);

  await otherUser.request.get('/backups').expect(200, []);
  assertError(await otherUser.request.get(`/backups/${body.id}`), 404, 'not_found');
});

test('answers 404 for an unknown id', async () => {
  const user = await api.signIn();

  assertError(await user.request.get(`/backups/${randomUUID()}`), 404, 'not_found');
});

test('forbids caching and content sniffing of a download', async () => {
  const user = await api.signIn();
  const {body} = await user.postBackup();

  const {headers} = await user.request.get(`/backups/${body.id}`).expect(200);

  assert.equal(headers['cache-control'], 'no-store');
  assert.equal(headers['x-content-type-options'], 'nosniff');
});
