import {createHash} from 'node:crypto';
import {test} from 'node:test';
import {deleteExpiredRows} from '../src/cleanup.js';
import {DAY_MS} from '../src/durations.js';
import {assertError} from './support/assertions.js';
import {buildBackup, JPEG_IMAGE, PNG_IMAGE} from './support/builders.js';
import {startEnvironment} from './support/environment.js';
import {runInParallel} from './support/repeat.js';
import {freezeClock} from './support/time.js';

const MAX_LOGO_BYTES = 2 * 1024 * 1024;
const MULTIPART_TYPE = 'multipart/form-data; boundary=boundary';
const PART_HEADER = '--boundary\r\nContent-Disposition: form-data; name="logo"; filename="a.png"';

const {api} = await startEnvironment();

const uploadLogo = async (user, content) => {
  const {body} = await user.putLogo(content).expect(200);
  return body.logoRemoteUrl;
};

const uploadBackupWithLogo = async (user, content) => {
  const logoRemoteUrl = await uploadLogo(user, content);
  await user.postBackup(buildBackup({profile: {logoRemoteUrl}})).expect(201);
  return logoRemoteUrl;
};

test('names a logo by a path with the SHA-256 of its content', async () => {
  const user = await api.signIn();
  const expectedHash = createHash('sha256').update(PNG_IMAGE).digest('hex');

  await user.putLogo(PNG_IMAGE).expect(200, {logoRemoteUrl: `/media/logo/${expectedHash}`});
});

for (const [contentType, content] of [
  ['image/png', PNG_IMAGE],
  ['image/jpeg', JPEG_IMAGE],
]) {
  test(`serves a logo as ${contentType} according to its bytes`, async () => {
    const user = await api.signIn();

    const logoRemoteUrl = await uploadLogo(user, content);

    await user.request.get(logoRemoteUrl).expect('Content-Type', contentType).expect(200, content);
  });
}

test("hides another user's logo", async () => {
  const [owner, otherUser] = await runInParallel(2, () => api.signIn());
  const logoRemoteUrl = await uploadLogo(owner, PNG_IMAGE);

  await otherUser.postBackup(buildBackup({profile: {logoRemoteUrl}})).expect(201);

  assertError(await otherUser.request.get(logoRemoteUrl), 404, 'not_found');
});

test("keeps an old backup's logo after a new upload", async t => {
  const clock = freezeClock(t);
  const user = await api.signIn();
  const oldLogoUrl = await uploadBackupWithLogo(user, PNG_IMAGE);

  await uploadBackupWithLogo(user, JPEG_IMAGE);
  clock.tick(2 * DAY_MS);
  await deleteExpiredRows(api.db);

  await user.request.get(oldLogoUrl).expect(200, PNG_IMAGE);
});

test('removes a logo that no backup names once it is a day old', async t => {
  const clock = freezeClock(t);
  const user = await api.signIn();
  const logoRemoteUrl = await uploadLogo(user, PNG_IMAGE);

  clock.tick(DAY_MS - 1);
  await deleteExpiredRows(api.db);
  await user.request.get(logoRemoteUrl).expect(200);
  clock.tick(1);
  await deleteExpiredRows(api.db);

  await user.request.get(logoRemoteUrl).expect(404);
});

test('removes a logo after the last backup that names it is pruned', async t => {
  const clock = freezeClock(t);
  const user = await api.signIn();
  const logoRemoteUrl = await uploadBackupWithLogo(user, PNG_IMAGE);
  clock.tick(DAY_MS);

  await runInParallel(30, () => user.postBackup().expect(201));
  await deleteExpiredRows(api.db);

  await user.request.get(logoRemoteUrl).expect(404);
});

test("counts a logo's age from its latest upload", async t => {
  const clock = freezeClock(t);
  const user = await api.signIn();
  await uploadLogo(user, PNG_IMAGE);
  clock.tick(DAY_MS);

  const logoRemoteUrl = await uploadLogo(user, PNG_IMAGE);
  await deleteExpiredRows(api.db);

  await user.request.get(logoRemoteUrl).expect(200);
});

test('accepts a logo of exactly 2 MB', async () => {
  const user = await api.signIn();

  await user.putLogo(Buffer.concat([PNG_IMAGE], MAX_LOGO_BYTES)).expect(200);
});

test('rejects a logo over 2 MB', async () => {
  const user = await api.signIn();

  const response = await user.putLogo(Buffer.concat([PNG_IMAGE], MAX_LOGO_BYTES + 1));

  assertError(response, 413, 'payload_too_large');
});

test('rejects a second file', async () => {
  const user = await api.signIn();

  const response = await user.putLogo(PNG_IMAGE).attach('logo', JPEG_IMAGE, 'second.jpg');

  assertError(response, 413, 'payload_too_large');
});

for (const [description, content] of Object.entries({
  'an SVG file': Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'),
  'a partial PNG signature': PNG_IMAGE.subarray(0, 4),
  'an empty file': Buffer.alloc(0),
})) {
  test(`rejects ${description} named logo.png`, async () => {
    const user = await api.signIn();

    assertError(await user.putLogo(content), 415, 'unsupported_media_type');
  });
}

test('rejects a JSON body', async () => {
  const user = await api.signIn();

  const response = await user.request.put('/media/logo').send({logo: 'text'});

  assertError(response, 415, 'unsupported_media_type');
});

for (const [description, sendBody] of Object.entries({
  'a file under another field name': request => request.attach('image', PNG_IMAGE, 'logo.png'),
  'text in place of the file': request => request.field('logo', 'text'),
  'no part': request => request.type(MULTIPART_TYPE).send('--boundary--\r\n'),
  'no content': request => request.type(MULTIPART_TYPE),
  'no boundary': request => request.type('multipart/form-data').send('content'),
  'a truncated file': request => request.type(MULTIPART_TYPE).send(`${PART_HEADER}\r\n\r\nPNG`),
  'a malformed part header': request =>
    request.type(MULTIPART_TYPE).send('--boundary\r\nno colon\r\n\r\n\r\n--boundary--\r\n'),
})) {
  test(`rejects a multipart body with ${description}`, async () => {
    const user = await api.signIn();

    assertError(await sendBody(user.request.put('/media/logo')), 400, 'invalid_request');
  });
}
