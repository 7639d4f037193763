import {setUpFakeServer} from '~test/fakeServer';

const server = setUpFakeServer();

const postVerification = body =>
  fetch(`${server.url}/auth/verify`, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify(body),
  });

test('refuses a request that breaks the contract', async () => {
  const response = await postVerification({email: 'owner@example.com', code: '12345'});

  expect(response.status).toBe(400);
});

test('fails instead of sending a response that breaks the contract', async () => {
  server.interceptRequest('verifyCode', (_req, res) => res.json({accessToken: 'token'}));

  const response = await postVerification({email: 'owner@example.com', code: '123456'});

  expect(response.status).toBe(500);
});

test.each([
  ['no token', {}],
  ['an unknown token', {Authorization: 'Bearer unknown'}],
])('refuses a request with %s', async (_name, headers) => {
  const response = await fetch(`${server.url}/backups`, {headers});

  expect(await response.json()).toMatchObject({error: {code: 'unauthorized'}});
});
