import { failWith, installFakeApi, NETWORK_FAILURE } from '../../test/fakeApi';
import { httpClient, publicHttpClient } from './httpClient';
import { getSessionToken, startSession } from './local/sessionStore';

beforeEach(() => startSession('token'));

test('only the private client sends the token', async () => {
  const api = installFakeApi({ 'GET /search': {} });

  await httpClient.get('/search');
  await publicHttpClient.get('/search');

  const authorizations = api.requests.map(({ headers }) => headers.Authorization);
  expect(authorizations).toEqual(['Bearer token', undefined]);
});

test('rejects with the code of the server', async () => {
  installFakeApi({ 'GET /me': failWith(403, 'FORBIDDEN') });

  await expect(httpClient.get('/me')).rejects.toMatchObject({ code: 'FORBIDDEN', status: 403 });
});

test('rejects with NETWORK_ERROR when the server does not answer', async () => {
  installFakeApi({ 'GET /me': NETWORK_FAILURE });

  await expect(httpClient.get('/me')).rejects.toMatchObject({ code: 'NETWORK_ERROR' });
});

test('ends the session when the token is rejected', async () => {
  installFakeApi({ 'GET /me': failWith(401, 'UNAUTHORIZED') });

  await expect(httpClient.get('/me')).rejects.toThrow();

  expect(getSessionToken()).toBeNull();
});

test('keeps a new session when the previous token is rejected late', async () => {
  installFakeApi({
    'GET /me': () => startSession('new-token').then(() => failWith(401, 'UNAUTHORIZED')),
  });

  await expect(httpClient.get('/me')).rejects.toThrow();

  expect(getSessionToken()).toBe('new-token');
});
