import { accountsApi } from '@twinpicks/core';
import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { DAY, MINUTE } from '../clock';
import { queryRows } from '../db/database';
import { createLogger } from '../log';
import { ApiClient } from '../testing/api-client';
import { useTestServer } from '../testing/use-test-server';

let logged = '';
const server = useTestServer({
  settings: { PUBLIC_URL: 'https://picks.example.org' },
  log: createLogger('debug', { write: line => (logged += line) }),
});
beforeEach(() => server.clock.advance(2 * DAY));

async function ask(email) {
  await server.anonymous.call(accountsApi.sendLink, { body: { email } });
  const mail = server.mails.at(-1);
  return { ...mail, token: mail.link.split('token=')[1] };
}
const verify = token => server.anonymous.attempt(accountsApi.verifyLink, { body: { token } });
const type = (email, code) =>
  server.anonymous.attempt(accountsApi.verifyCode, { body: { email, code } });
const wrong = code => String((Number(code) + 1) % 1e6).padStart(6, '0');
const signIn = async email =>
  new ApiClient(server.origin, (await verify((await ask(email)).token)).body.sessionToken);
const statusOf = async client => (await client.attempt(accountsApi.me)).status;

describe('the link', () => {
  it('signs in to one account however the address is typed', async () => {
    const first = await (await signIn('Ann@Example.org ')).call(accountsApi.me);
    const second = await (await signIn('ann@example.org')).call(accountsApi.me);
    expect(first).toMatchObject({
      id: second.id,
      email: 'ann@example.org',
      username: null,
      hasMarks: false,
    });
  });

  it('gets the same reply for a known and an unknown address', async () => {
    const known = await server.signUp();
    for (const name of [known.username, 'nobody']) {
      const reply = await server.anonymous.attempt(accountsApi.sendLink, {
        body: { email: `${name}@example.org` },
      });
      expect([reply.status, reply.body]).toEqual([202, { delivery: 'mail' }]);
    }
  });

  it('works once, also in a race, and takes its code with it', async () => {
    const { token, code } = await ask('once@example.org');
    const replies = await Promise.all([token, token, token].map(verify));
    expect(replies.map(reply => reply.status).sort()).toEqual([200, 401, 401]);
    expect((await type('once@example.org', code)).status).toBe(401);
  });

  it('lasts ten minutes', async () => {
    const [early, late] = [await ask('slow@example.org'), await ask('slow@example.org')];
    server.clock.advance(10 * MINUTE - 1);
    expect((await verify(early.token)).status).toBe(200);
    server.clock.advance(1);
    expect((await verify(late.token)).status).toBe(401);
  });

  it("is not spent by a mail scanner's GET", async () => {
    const { token } = await ask('scanned@example.org');
    for (const path of ['/app/sign-in', '/auth/verify'])
      await server.anonymous.send('GET', `${path}?token=${token}`);
    expect((await verify(token)).status).toBe(200);
    expect(logged).not.toContain(token);
  });

  it('takes its address from the configuration, not from a header', async () => {
    await server.app.inject({
      method: 'POST',
      url: '/auth/magic',
      headers: { host: 'other.example', 'x-forwarded-host': 'other.example' },
      body: { email: 'host@example.org' },
    });
    expect(server.mails.at(-1).link).toMatch(
      /^https:\/\/picks\.example\.org\/app\/sign-in#token=[\w-]{43}$/,
    );
  });

  it('is sent five times in ten minutes at most', async () => {
    for (let sent = 0; sent < 5; sent++) await ask('eager@example.org');
    const reply = await server.anonymous.attempt(accountsApi.sendLink, {
      body: { email: 'eager@example.org' },
    });
    expect([reply.status, reply.headers.get('retry-after')]).toEqual([429, '600']);
    server.clock.advance(10 * MINUTE);
    expect(await statusOf(await signIn('eager@example.org'))).toBe(200);
  });

  it('leaves no token in the database or the log', async () => {
    const { token } = await ask('secret@example.org');
    const session = await signIn('secret@example.org');
    await statusOf(session);
    const rows = await queryRows(
      server.services.db,
      sql`select s::text from sessions s union all select l::text from sign_in_links l`,
    );
    expect(logged).toContain('"route":"/me"');
    for (const secret of [token, session.token])
      expect(JSON.stringify(rows) + logged).not.toContain(secret);
  });
});

describe('the code', () => {
  it('signs in, typed with a space too', async () => {
    const { code } = await ask('code@example.org');
    expect((await type('code@example.org', `${code.slice(0, 3)} ${code.slice(3)}`)).status).toBe(
      200,
    );
  });

  it('allows five attempts, also at once, and leaves the link good', async () => {
    const { code, token } = await ask('guess@example.org');
    await Promise.all([1, 2, 3, 4, 5].map(() => type('guess@example.org', wrong(code))));
    expect((await type('guess@example.org', code)).body.message).toMatch(/no longer works/);
    expect((await verify(token)).status).toBe(200);
  });

  it('buys no endless guesses with new mails', async () => {
    for (let mail = 0; mail < 4; mail++) {
      const { code } = await ask('again@example.org');
      for (let guess = 0; guess < 5; guess++) await type('again@example.org', wrong(code));
    }
    expect((await type('again@example.org', (await ask('again@example.org')).code)).status).toBe(
      429,
    );
  });
});

describe('a session', () => {
  it('lives while it is used, and ends after 90 idle days', async () => {
    const user = await signIn('idle@example.org');
    for (const [days, status] of [
      [89, 200],
      [89, 200],
      [90, 401],
    ]) {
      server.clock.advance(days * DAY);
      expect(await statusOf(user)).toBe(status);
    }
  });

  it('gives each of many requests at once its own user, or a refusal', async () => {
    const people = [await server.signUp(), await server.signUp(), await server.signUp()];
    await people[1].call(accountsApi.signOut, { query: {} });
    const replies = await Promise.all(
      [...people, ...people].map(person => person.attempt(accountsApi.me)),
    );
    const expected = [people[0].id, 401, people[2].id];
    expect(replies.map(({ body, status }) => body.id ?? status)).toEqual([
      ...expected,
      ...expected,
    ]);
  });

  it('can be ended alone or with all the others', async () => {
    const devices = [];
    while (devices.length < 3) devices.push(await signIn('many@example.org'));
    const other = await server.signUp();
    await devices[0].call(accountsApi.signOut, { query: {} });
    expect(await Promise.all(devices.map(statusOf))).toEqual([401, 200, 200]);
    await devices[1].call(accountsApi.signOut, { query: { scope: 'all' } });
    expect(await Promise.all([...devices, other].map(statusOf))).toEqual([401, 401, 401, 200]);
  });
});

describe('the profile', () => {
  it('keeps usernames unique regardless of case', async () => {
    await server.signUp('Taken');
    const reply = await (
      await server.signUp()
    ).attempt(accountsApi.editMe, { body: { username: 'tAKEN' } });
    expect([reply.status, reply.body.code]).toEqual([409, 'username_taken']);
  });

  it('changes what it is sent, but never membership', async () => {
    const user = await server.signUp();
    const body = {
      region: 'US',
      services: ['Hulu', 'Hulu'],
      isMember: true,
      memberUntil: '2999-01-01',
    };
    expect((await user.send('PATCH', '/me', body)).body).toMatchObject({
      username: user.username,
      region: 'US',
      services: ['Hulu'],
      isMember: false,
    });
  });
});
