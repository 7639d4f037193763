import {blobTransport} from '~dev/fakes/blobTransport';
import {createFakeCredentials} from '~dev/fakes/createFakeCredentials';
import {SAMPLE_IMAGE_URI} from '~dev/fakes/sampleImage';
import {setUpFakeServer} from '~test/fakeServer';
import {createApiClient} from './createApiClient';

const EMAIL = 'owner@example.com';
const PAYLOAD = {formatVersion: 1, profile: {name: 'Peña 🚧'}, settings: {}, bids: [{id: 'bid-1'}]};
const BACKUP_REQUEST = {appVersion: '1.0.0', ...PAYLOAD};
const LOGO_PATH = `/media/logo/${'a'.repeat(64)}`;

const server = setUpFakeServer();
let credentials;
let api;

beforeEach(async () => {
  credentials = createFakeCredentials();
  api = createApiClient({baseUrl: server.url, credentials, transport: blobTransport});
  await api.requestCode({email: EMAIL});
  const {token} = await api.verifyCode({email: EMAIL, code: server.codes.get(EMAIL)});
  credentials.token = token;
});

const answerWithHtml = (operationId, status) =>
  server.interceptRequest(operationId, (_req, res) => res.status(status).send('<h1>Wi-Fi</h1>'));

test('downloads the payload that it uploaded', async () => {
  const {id} = await api.createBackup(BACKUP_REQUEST);

  expect(await api.getBackup(id)).toEqual(PAYLOAD);
});

test('downloads the logo that it uploaded as the same data URI', async () => {
  const {logoRemoteUrl} = await api.uploadLogo(SAMPLE_IMAGE_URI);

  expect(await api.getLogo(logoRemoteUrl)).toBe(SAMPLE_IMAGE_URI);
});

test('reports the uploaded fraction of a backup', async () => {
  const onProgress = jest.fn();

  await api.createBackup(BACKUP_REQUEST, onProgress);

  expect(onProgress).toHaveBeenLastCalledWith(1);
});

test('declares gzip when the transport compresses the body', async () => {
  const transport = {...blobTransport, isGzipAutomatic: true};
  const phoneApi = createApiClient({baseUrl: server.url, credentials, transport});
  const fetchSpy = jest.spyOn(global, 'fetch').mockResolvedValueOnce(Response.json({}));

  await phoneApi.createBackup(BACKUP_REQUEST);

  expect(fetchSpy.mock.lastCall[0].headers.get('Content-Encoding')).toBe('gzip');
});

test.each([
  ['an absolute URL', () => `${server.url}${LOGO_PATH}`],
  ['a URL without a scheme', () => `${server.url.replace('http:', '')}${LOGO_PATH}`],
  ['another route', () => '/backups'],
])('sends no request for a logoRemoteUrl that is %s', async (_name, getUrl) => {
  await expect(api.getLogo(getUrl())).rejects.toMatchObject({code: 'not_found'});

  expect(server.operationIds).toEqual(['requestCode', 'verifyCode']);
});

test.each([
  ['unauthorized', 'unauthorized'],
  ['payload_too_large', 'payload_too_large'],
  ['rate_limited', 'rate_limited'],
  ['internal_error', 'server_error'],
  ['database_unavailable', 'server_error'],
])('rejects the server error %s as %s', async (serverCode, code) => {
  server.refuseRequest('createBackup', serverCode);

  await expect(api.createBackup(BACKUP_REQUEST)).rejects.toMatchObject({code});
});

test.each(['unauthorized', 'not_found'])('recognizes %s in a logo download', async code => {
  server.refuseRequest('getLogo', code);

  await expect(api.getLogo(LOGO_PATH)).rejects.toMatchObject({code});
});

test('returns retryAfterSeconds of a 429', async () => {
  server.refuseRequest('requestCode', 'email_locked', {retryAfterSeconds: 840});

  await expect(api.requestCode({email: EMAIL})).rejects.toMatchObject({retryAfterSeconds: 840});
});

test.each([
  [413, 'payload_too_large'],
  [429, 'rate_limited'],
  [502, 'server_error'],
])("rejects a proxy's HTML page with status %i as %s", async (status, code) => {
  answerWithHtml('createBackup', status);

  await expect(api.createBackup(BACKUP_REQUEST)).rejects.toMatchObject({code});
});

describe.each([200, 401, 404, 511])("a captive portal's page with status %i", status => {
  test.each([
    ['requestCode', {email: EMAIL}],
    ['verifyCode', {email: EMAIL, code: '012345'}],
    ['createBackup', BACKUP_REQUEST],
    ['listBackups', undefined],
    ['getLogo', LOGO_PATH],
    ['deleteAccount', undefined],
  ])('makes %s reject as offline', async (operationId, argument) => {
    answerWithHtml(operationId, status);

    await expect(api[operationId](argument)).rejects.toMatchObject({code: 'offline'});
  });
});

test('rejects truncated JSON as offline', async () => {
  server.interceptRequest('listBackups', (_req, res) => res.type('json').end('[{"id":'));

  await expect(api.listBackups()).rejects.toMatchObject({code: 'offline'});
});
