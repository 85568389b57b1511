import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { accountsApi } from '@twinpicks/core';
import { exportJWK, exportPKCS8, generateKeyPair, jwtVerify, SignJWT } from 'jose';
import { afterAll, expect, it } from 'vitest';
import { systemClock } from '../clock';
import { readConfig } from '../config';
import { ApiClient } from '../testing/api-client';
import { useTestServer } from '../testing/use-test-server';
import { AppleAccounts } from './apple';
import { hashSecret } from './secrets';

const [apples, strangers] = [await generateKeyPair('RS256'), await generateKeyPair('RS256')];
const ours = await generateKeyPair('ES256', { extractable: true });
const keys = [{ ...(await exportJWK(apples.publicKey)), kid: 'one', alg: 'RS256' }];

const posts = [];
const standIn = createServer(async (request, response) => {
  if (request.url === '/auth/keys') return response.end(JSON.stringify({ keys }));
  posts.push({
    path: request.url,
    ...Object.fromEntries(new URLSearchParams(await text(request))),
  });
  response.end(JSON.stringify({ refresh_token: 'refresh-1' }));
});
await once(standIn.listen(0, '127.0.0.1'), 'listening');
afterAll(() => void standIn.close());

const config = readConfig({
  APPLE_CLIENT_ID: 'org.example.picks',
  APPLE_TEAM_ID: 'TEAM',
  APPLE_KEY_ID: 'KEY',
  APPLE_PRIVATE_KEY: await exportPKCS8(ours.privateKey),
});
const server = useTestServer({
  apple: new AppleAccounts(config, systemClock, `http://127.0.0.1:${standIn.address().port}`),
});

async function credential(claims = {}, key = apples.privateKey) {
  const nonce = randomUUID();
  const identityToken = await new SignJWT({
    iss: 'https://appleid.apple.com',
    aud: 'org.example.picks',
    sub: randomUUID(),
    exp: Date.now() / 1000 + 600,
    nonce: hashSecret(nonce),
    ...claims,
  })
    .setProtectedHeader({ alg: 'RS256', kid: 'one' })
    .sign(key);
  return { identityToken, nonce };
}
const signIn = body => server.anonymous.attempt(accountsApi.signInWithApple, { body });

it('signs one Apple user in to one account', async () => {
  const first = await signIn(await credential({ sub: 'same' }));
  const second = await signIn(await credential({ sub: 'same' }));
  expect(first.status).toBe(200);
  expect(second.body.user.id).toBe(first.body.user.id);
});

it.each([
  ['issuer', { iss: 'https://other.example' }],
  ['audience', { aud: 'another.app' }],
  ['expiry', { exp: Date.now() / 1000 - 5 }],
  ['missing expiry', { exp: undefined }],
  ['nonce', { nonce: hashSecret('another') }],
  ['missing nonce', { nonce: undefined }],
  ['signature', {}, strangers.privateKey],
])('refuses a wrong %s', async (_, claims, key = undefined) => {
  expect((await signIn(await credential(claims, key))).status).toBe(401);
});

it('refuses a token that is played again, and one that is no token', async () => {
  const body = await credential();
  expect([(await signIn(body)).status, (await signIn(body)).status]).toEqual([200, 401]);
  expect((await signIn({ ...body, identityToken: 'not.a.token' })).status).toBe(401);
});

it('joins an existing account only by a verified address', async () => {
  const ann = await server.signUp('ann');
  const as = async email_verified =>
    (await signIn(await credential({ email: 'Ann@example.org', email_verified }))).body.user.id;
  expect(await as('false')).not.toBe(ann.id);
  expect(await as('true')).toBe(ann.id);
});

it("revokes Apple's token when the account is deleted", async () => {
  const { body } = await signIn({ ...(await credential()), authorizationCode: 'code-1' });
  await new ApiClient(server.origin, body.sessionToken).call(accountsApi.deleteMe);
  expect(posts).toMatchObject([
    { path: '/auth/token', code: 'code-1', grant_type: 'authorization_code' },
    { path: '/auth/revoke', token: 'refresh-1', client_id: 'org.example.picks' },
  ]);
  const { payload } = await jwtVerify(posts[1].client_secret, ours.publicKey);
  expect(payload).toMatchObject({
    iss: 'TEAM',
    sub: 'org.example.picks',
    aud: 'https://appleid.apple.com',
  });
});
