import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { ALL_ENDPOINTS } from '../testing/all-endpoints';
import { ApiClient, stamp } from '../testing/api-client';
import { useTestServer } from '../testing/use-test-server';

const server = useTestServer();
const nameOf = ({ method, url, path }) => `${method} ${url ?? path}`;

describe('every route', () => {
  const routes = () => server.routes.filter(route => route.method !== 'HEAD');

  it('is public only where listed here', () => {
    expect(
      routes()
        .filter(route => route.isPublic)
        .map(nameOf)
        .sort(),
    ).toEqual([
      'GET /',
      'GET /_expo/*',
      'GET /app',
      'GET /app/*',
      'GET /assets/*',
      'GET /favicon.ico',
      'GET /health',
      'GET /openapi.json',
      'POST /auth/apple',
      'POST /auth/code',
      'POST /auth/magic',
      'POST /auth/verify',
    ]);
  });

  it('otherwise refuses a caller with no session or a made-up one', async () => {
    const guarded = server.routes.filter(route => !route.isPublic);
    expect(guarded.length).toBeGreaterThan(10);
    for (const caller of [server.anonymous, new ApiClient(server.origin, 'made-up')]) {
      for (const route of guarded) {
        const { status } = await caller.send(
          route.method,
          route.url.replace(/:\w+/g, randomUUID()),
        );
        expect([nameOf(route), status]).toEqual([nameOf(route), 401]);
      }
    }
  });

  it('that core declares is served, and stands in the OpenAPI document', async () => {
    const { body } = await server.anonymous.send('GET', '/openapi.json');
    for (const { method, path, summary } of ALL_ENDPOINTS) {
      expect(body.paths[path.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()]?.summary).toBe(
        summary,
      );
    }
  });
});

describe('a bad request', () => {
  const edit = { ...stamp(), state: 'watched', source: 'swipe' };

  it.each([
    ['rating', 'PUT', '/marks/movie:1', { ...edit, rating: 11 }],
    ['rating', 'PUT', '/marks/movie:1', { ...edit, rating: 7.5 }],
    ['opId', 'PUT', '/marks/movie:1', { ...edit, opId: 'one' }],
    ['opId', 'PUT', '/marks/movie:1', undefined],
    ['at', 'PUT', '/marks/movie:1', { ...edit, at: '2026-02-30T00:00:00Z' }],
    ['state', 'PUT', '/marks/movie:1', { ...edit, state: undefined }],
    ['titleId', 'PUT', '/marks/a%00b', edit],
    ['body', 'PUT', '/marks/movie:1', []],
    ['limit', 'GET', '/marks?limit=501'],
    ['cursor', 'GET', '/marks?cursor=nonsense'],
    ['cursor', 'GET', `/marks?cursor=${Buffer.from('"\\u0000"').toString('base64url')}`],
    ['username', 'PATCH', '/me', { username: 'ab' }],
    ['services.0', 'PATCH', '/me', { services: ['a\ud800'] }],
    ['email', 'POST', '/auth/magic', { email: 'a@example.org\r\nBcc: b@example.org' }],
  ])('names %s in %s %s', async (field, method, path, body = undefined) => {
    const reply = await (await server.signUp()).send(method, path, body);
    expect([reply.status, reply.body.code]).toEqual([400, 'invalid_request']);
    expect(reply.body.message).toMatch(new RegExp(`^${field}: `));
  });

  it.each([
    [400, '/auth/magic', 'application/json', '{"email":'],
    [400, '/auth/magic', 'application/json', '['.repeat(200_000) + ']'.repeat(200_000)],
    [413, '/auth/magic', 'application/json', `"${'a'.repeat(2 ** 20)}"`],
    [415, '/auth/magic', 'text/xml', '<email/>'],
    [400, '/marks/%E0%A4%A/undo', 'application/json', '{}'],
    [404, '/nowhere', 'application/json', '{}'],
  ])('gets %i with a code and a message at %s', async (status, url, type, body) => {
    const reply = await server.app.inject({
      method: 'POST',
      url,
      body,
      headers: { 'content-type': type },
    });
    expect([reply.statusCode, Object.keys(reply.json())]).toEqual([status, ['code', 'message']]);
  });
});
