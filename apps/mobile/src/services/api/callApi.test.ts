import { accountsApi, catalogApi, defineEndpoint, okSchema } from '@twinpicks/core';
import { currentSession, startSession } from '@/store/session';
import { fakeServer, refusal } from '@/testing/fakeServer';
import { aUser } from '@/testing/fixtures';
import { ApiError, callApi } from '.';

const neverAnswer = () => {
  globalThis.fetch = (_, { signal }) =>
    new Promise((_, reject) => signal.addEventListener('abort', () => reject(new Error('ended'))));
};

beforeEach(() => startSession({ sessionToken: 'current', user: aUser() }));

test('sends the query and the bearer token, and no token to a public route', async () => {
  const seen = fakeServer({
    'GET /catalog/search': () => ({ items: [] }),
    'POST /auth/magic': () => ({}),
  });
  await callApi(catalogApi.search, { query: { q: 'a&b #1' } });
  await callApi(accountsApi.sendLink, { body: { email: 'a@example.com' } });
  expect(seen[0].url.searchParams.get('q')).toBe('a&b #1');
  expect(seen.map(request => request.token)).toEqual(['current', undefined]);
});

test('sends an upload as its bytes', async () => {
  const seen = fakeServer({ 'POST /up': () => ({ ok: true }) });
  const upload = { method: 'POST', path: '/up', upload: { maxBytes: 9 }, response: okSchema };
  await callApi(defineEndpoint(upload), { bytes: new Uint8Array([255, 0]) });
  expect(seen[0].body).toEqual(new Uint8Array([255, 0]));
});

test('a refusal carries its status, code, message and wait', async () => {
  fakeServer({ 'GET /me': () => refusal(429, 'Slow down.', { 'Retry-After': '7' }) });
  await expect(callApi(accountsApi.me, {})).rejects.toMatchObject({
    kind: 'http',
    status: 429,
    code: 'refused',
    message: 'Slow down.',
    retryAfterMs: 7000,
    isTransient: true,
  });
});

test("a lost connection and a portal's page both count as offline", async () => {
  fakeServer();
  await expect(callApi(accountsApi.me, {})).rejects.toMatchObject({ kind: 'offline' });
  fakeServer({ 'GET /me': () => new Response('<html>Log in to Wi-Fi</html>') });
  await expect(callApi(accountsApi.me, {})).rejects.toMatchObject({ kind: 'offline' });
});

test("a slow server times out, and the caller's own abort is no ApiError", async () => {
  neverAnswer();
  await expect(callApi(accountsApi.me, {}, { timeoutMs: 1 })).rejects.toMatchObject({
    kind: 'timeout',
  });
  const controller = new AbortController();
  const call = callApi(accountsApi.me, {}, { signal: controller.signal });
  controller.abort();
  await expect(call).rejects.not.toBeInstanceOf(ApiError);
});

test('a 401 ends only the session whose token was used', async () => {
  fakeServer({ 'GET /me': () => refusal(401), 'POST /auth/verify': () => refusal(401) });
  await expect(callApi(accountsApi.me, {}, { token: 'earlier' })).rejects.toThrow();
  await expect(callApi(accountsApi.verifyLink, { body: { token: 'spent' } })).rejects.toThrow();
  expect(currentSession()?.token).toBe('current');
  await expect(callApi(accountsApi.me, {})).rejects.toThrow();
  expect(currentSession()).toBeNull();
});
