import axios from 'axios';
import {sendRequest} from './sendRequest';

// Starts a request on an axios adapter whose progress and response the test controls.
const startRequest = async () => {
  const connection = {};
  const adapter = config =>
    new Promise((resolve, reject) => {
      Object.assign(connection, {config, sendResponse: () => resolve({status: 204})});
      config.signal.addEventListener('abort', () => reject(new Error('Aborted')));
    });
  const result = sendRequest(axios.create({adapter}), {method: 'POST', url: '/backups'}).catch(
    error => error,
  );
  await jest.advanceTimersByTimeAsync(0);
  return {...connection, result};
};

beforeEach(() => jest.useFakeTimers());

test('accepts a response just before 15 s', async () => {
  const {sendResponse, result} = await startRequest();

  await jest.advanceTimersByTimeAsync(14_999);
  sendResponse();

  expect(await result).toMatchObject({status: 204});
});

test('rejects as offline after 15 s without a response', async () => {
  const {result} = await startRequest();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toMatchObject({code: 'offline'});
});

test.each(['onUploadProgress', 'onDownloadProgress'])(
  'keeps a request open for 140 s while %s fires',
  async listenerName => {
    const {config, sendResponse, result} = await startRequest();

    for (let chunkNumber = 1; chunkNumber <= 10; chunkNumber += 1) {
      await jest.advanceTimersByTimeAsync(14_000);
      config[listenerName]({progress: chunkNumber / 10});
    }
    sendResponse();

    expect(await result).toMatchObject({status: 204});
  },
);

test('rejects as offline 15 s after an upload stalls', async () => {
  const {config, result} = await startRequest();
  await jest.advanceTimersByTimeAsync(10_000);
  config.onUploadProgress({progress: 0.5});

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toMatchObject({code: 'offline'});
});
