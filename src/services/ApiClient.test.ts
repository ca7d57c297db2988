import { ApiClient } from './ApiClient';
import { toApiError } from './apiError';
import { buildErrorResponse, FakeBackend } from '../../dev/jest/FakeBackend';
import { createDeferred } from '../../dev/jest/createDeferred';
import { createTestPlatform } from '../../dev/jest/createTestPlatform';
import { TEST_TOKENS } from '../../dev/jest/factories/users';

const REFRESHED_TOKENS = { ...TEST_TOKENS, accessToken: 'refreshed-token' };

async function createClient(adapter) {
  const { tokenStorage } = createTestPlatform();
  await tokenStorage.writeTokens(JSON.stringify(TEST_TOKENS));
  const onUnauthorized = jest.fn();
  const client = new ApiClient({ baseUrl: 'https://api.example.com', adapter, tokenStorage, onUnauthorized });
  await client.restoreTokens();
  return { client, onUnauthorized, tokenStorage };
}

function createBackendWithExpiredToken() {
  return new FakeBackend()
    .setResponse('POST /auth/refresh', REFRESHED_TOKENS)
    .setHandler('GET /users', ({ authorization }) =>
      authorization === 'Bearer refreshed-token'
        ? { status: 200, body: [] }
        : buildErrorResponse(401, { code: 'unauthorized' }),
    );
}

function requestUsers(client) {
  return client.sendRequest({ url: '/users' }).catch(toApiError);
}

test('refreshes once for five concurrent requests with an expired token', async () => {
  const backend = createBackendWithExpiredToken();
  const { client } = await createClient(backend.adapter);

  const results = await Promise.all(Array.from({ length: 5 }, () => requestUsers(client)));

  expect(results).toEqual([[], [], [], [], []]);
  expect(backend.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test.each([
  ['no response', null, 'unreachable'],
  ['a server error', buildErrorResponse(500, { code: 'internal_error' }), 'internal_error'],
  ['a proxy’s 401', { status: 401, body: '<html></html>' }, 'invalid_response'],
  ['HTML with status 200', { status: 200, body: '<html></html>' }, 'invalid_response'],
])('keeps the session when the refresh gets %s', async (_description, response, expectedCode) => {
  const backend = createBackendWithExpiredToken().setHandler('POST /auth/refresh', () => response);
  const { client, onUnauthorized } = await createClient(backend.adapter);

  expect(await requestUsers(client)).toMatchObject({ code: expectedCode });

  backend.setResponse('POST /auth/refresh', REFRESHED_TOKENS);
  expect(await requestUsers(client)).toEqual([]);
  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('calls onUnauthorized when the server rejects the refresh token', async () => {
  const backend = createBackendWithExpiredToken().setError('POST /auth/refresh', 401, {
    code: 'unauthorized',
  });
  const { client, onUnauthorized } = await createClient(backend.adapter);

  await requestUsers(client);

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test('discards tokens that arrive after sign-out', async () => {
  const backend = createBackendWithExpiredToken();
  const { client, tokenStorage } = await createClient(backend.adapter);
  backend.setHandler('POST /auth/refresh', async () => {
    await client.logOut();
    return { status: 200, body: REFRESHED_TOKENS };
  });

  await requestUsers(client);

  expect(await tokenStorage.readTokens()).toBeNull();
});

test.each([
  { delayMs: 14_999, expectedResult: [] },
  { delayMs: 15_000, expectedResult: { code: 'timeout' } },
])('a response after $delayMs ms gives $expectedResult', async ({ delayMs, expectedResult }) => {
  const response = createDeferred();
  const { client } = await createClient(
    new FakeBackend().setHandler('GET /users', () => response.promise).adapter,
  );

  const result = requestUsers(client);
  await jest.advanceTimersByTimeAsync(delayMs);
  response.resolve({ status: 200, body: [] });

  expect(await result).toMatchObject(expectedResult);
});

test('rejects HTML with status 200', async () => {
  const { client } = await createClient(new FakeBackend().setResponse('GET /users', '<html></html>').adapter);

  expect(await requestUsers(client)).toMatchObject({ code: 'invalid_response' });
});

async function restartAfter(elapsedMs: number) {
  const backend = createBackendWithExpiredToken().setResponse('POST /auth/login', {
    ...TEST_TOKENS,
    expiresInSeconds: 900,
  });
  const { client } = await createClient(backend.adapter);
  await client.logIn({ email: 'priya@example.com', password: 'password', deviceId: 'device' });
  jest.advanceTimersByTime(elapsedMs);
  await client.restoreTokens();
  return { backend, client };
}

test('sends no request with a token whose lifetime has passed', async () => {
  const { backend, client } = await restartAfter(900_000);

  await requestUsers(client);

  expect(backend.getRequests('GET /users')).toMatchObject([{ authorization: 'Bearer refreshed-token' }]);
});

test('does not refresh a token within its lifetime', async () => {
  const { backend, client } = await restartAfter(899_000);
  backend.setResponse('GET /users', []);

  await requestUsers(client);

  expect(backend.getRequests('POST /auth/refresh')).toEqual([]);
});
