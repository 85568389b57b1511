import { friendsApi, invitesApi, peopleApi, type Endpoint } from '@twinpicks/core';
import { describe, expect, test } from 'vitest';
import type { RawReply } from '../testing/api-client';
import type { TestUser } from '../testing/test-server';
import { useTestServer } from '../testing/use-test-server';
import { makeFriends } from './testing';

const server = useTestServer();

type Step = (me: TestUser, them: TestUser) => Promise<unknown>;
const ask: Step = (from, { username }) => from.call(friendsApi.request, { body: { username } });
const afterFriendship =
  (step: Step): Step =>
  async (me, them) => {
    await makeFriends(me, them);
    await step(me, them);
  };

const RELATIONS = {
  stranger: async () => undefined,
  'asked by me': ask,
  'asked by them': (me, them) => ask(them, me),
  declined: (me, them) => ask(me, them).then(() => them.call(friendsApi.decline, { params: me })),
  friend: makeFriends,
  'former friend': afterFriendship((me, them) => them.call(friendsApi.unfriend, { params: me })),
  'blocked by me': afterFriendship((me, them) => me.call(peopleApi.block, { params: them })),
  'blocked by them': afterFriendship((me, them) => them.call(peopleApi.block, { params: me })),
} satisfies Record<string, Step>;

// Columns follow RELATIONS. A cell is the status of a refusal, else the relation in the reply,
// else "shown" or "-" for whether the reply holds the other person or their titles.
const { request, accept, decline, cancel, unfriend } = friendsApi;
// prettier-ignore
const TABLE: [Endpoint, string][] = [
  [friendsApi.profile,        '404      404      404      404      shown  404      404   404'],
  [friendsApi.comparison,     '404      404      404      404      shown  404      404   404'],
  [friendsApi.comparedTitles, '404      404      404      404      shown  404      404   404'],
  [friendsApi.unseenFeed,     '404      404      404      404      shown  404      404   404'],
  [friendsApi.marksOfTitle,   '-        -        -        -        shown  -        -     -'],
  [friendsApi.list,           '-        shown    shown    shown    shown  -        -     -'],
  [friendsApi.requestCount,   '-        -        shown    -        -      -        -     -'],
  [request,                   'outgoing outgoing friend   outgoing friend outgoing 404   404'],
  [accept,                    '404      404      friend   404      friend 404      404   404'],
  [decline,                   'none     outgoing none     outgoing friend none     404   404'],
  [cancel,                    'none     none     incoming none     friend none     404   404'],
  [unfriend,                  'none     outgoing incoming outgoing none   none     404   404'],
  [peopleApi.search,          'none     outgoing incoming outgoing friend none     -     -'],
  [peopleApi.blocked,         '-        -        -        -        -      -        shown -'],
  [peopleApi.block,           '-        -        -        -        -      -        -     -'],
  [peopleApi.unblock,         '-        -        -        -        -      -        -     -'],
  [peopleApi.report,          '-        -        -        -        -      -        -     -'],
  [invitesApi.preview,        'none     outgoing incoming outgoing friend none     404   404'],
  [invitesApi.accept,         'friend   friend   friend   outgoing friend outgoing 404   404'],
];
const OWN_ACCOUNT_ONLY = [invitesApi.mine, invitesApi.create, invitesApi.revoke];

function cellOf({ status, body }: RawReply, them: TestUser): string {
  if (status >= 300) return String(status);
  const text = JSON.stringify(body);
  const isShown = text.includes(them.username) || /movie:|"count":1/.test(text);
  return /"relation":"(\w+)"/.exec(text)?.[1] ?? (isShown ? 'shown' : '-');
}

function inputFor(endpoint: Endpoint, { username }: { username: string }, code: string) {
  const given = {
    params: { username, code, titleId: 'movie:1' },
    query: { type: 'movie', q: username },
    body: endpoint.body && { username, reason: 'spam' },
  };
  return [given] as never as [];
}

describe.each(TABLE.map(([endpoint, row]) => ({ ...endpoint, endpoint, row })))(
  '$method $path',
  ({ endpoint, row }) => {
    test('answers each relation as the table says, and never with an address or id', async () => {
      const cells = [];
      for (const relate of Object.values(RELATIONS)) {
        const [me, them] = [await server.signUp(), await server.signUp()];
        await Promise.all([me.mark('movie:1'), them.mark('movie:1'), them.mark('movie:2')]);
        const { code } = await them.call(invitesApi.create);
        await relate(me, them);
        const reply = await me.attempt(endpoint, ...inputFor(endpoint, them, code));
        expect(JSON.stringify(reply.body)).not.toMatch(new RegExp(`@|${them.id}`));
        cells.push(cellOf(reply, them));
      }
      expect(cells).toEqual(row.split(/ +/));
    });

    test('needs a session', async () => {
      const input = inputFor(endpoint, { username: 'someone' }, 'code');
      expect((await server.anonymous.attempt(endpoint, ...input)).status).toBe(401);
    });
  },
);

test('the table covers every route', () => {
  const all = [friendsApi, peopleApi, invitesApi].flatMap(api => Object.values(api));
  expect(new Set([...TABLE.map(([endpoint]) => endpoint), ...OWN_ACCOUNT_ONLY])).toEqual(
    new Set(all),
  );
});
