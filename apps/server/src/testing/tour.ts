import { randomUUID } from 'node:crypto';
import * as core from '@twinpicks/core';
import { stamp, type ApiClient } from './api-client';
import { until } from './process';

// One walk through every feature, for the tests of deletion and of stored releases and for the
// benchmark of all routes.

type Person = ApiClient & { username: string };

export interface Party {
  user: Person;
  friend: Person;
  stranger: Person;
}

/** What `useEverything` made. */
export interface Keepsakes {
  titleIds: string[];
  listId: string;
  importId: string;
  questionId: string;
  circleId: string;
  shareId: string;
  friendName: string;
}

const FILMS = { type: 'movie' } as const;

async function useLibrary({
  user,
  friend,
}: Party): Promise<Pick<Keepsakes, 'titleIds' | 'listId'>> {
  const { items } = await user.call(core.feedsApi.cards, {
    params: { key: 'popular' },
    query: { ...FILMS, limit: 8 },
  });
  const titleIds = items.map(title => title.id);
  const [winnerId, loserId] = titleIds as [string, string];
  for (const [at, titleId] of titleIds.entries()) {
    await user.mark(titleId, { rating: 10 - at, isPrivate: at === 7 });
    await friend.mark(titleId, { rating: 10 - at });
  }
  await user.call(core.rankApi.record, { body: { ...stamp(), winnerId, loserId } });
  const listId = randomUUID();
  await user.call(core.listsApi.create, {
    body: { ...stamp(), id: listId, name: `List ${listId.slice(0, 8)}` },
  });
  const params = { listId, titleId: winnerId };
  await user.call(core.listsApi.addItem, { params, body: stamp() });
  await user.call(core.listsApi.reorderItem, { params, body: { ...stamp(), afterId: null } });
  await user.call(core.listsApi.reorder, { params, body: { ...stamp(), afterId: null } });
  await user.call(core.listsApi.rename, {
    params,
    body: { ...stamp(), name: `Best ${listId.slice(0, 8)}` },
  });
  return { titleIds, listId };
}

async function useImports({ user }: Party): Promise<string> {
  const { items } = await user.call(core.feedsApi.cards, {
    params: { key: 'for-you' },
    query: { ...FILMS, limit: 20 },
  });
  const lines = ['Qzvx Home Video', ...items.map(title => `${title.name} (${title.year})`)];
  const bytes = Buffer.from(lines.join('\n'));
  const { id } = await user.call(core.importsApi.create, { query: { kind: 'paste' }, bytes });
  const params = { id };
  const reviewed = (): Promise<unknown> =>
    until(
      'review',
      async () => (await user.call(core.importsApi.one, { params })).status === 'review',
    );
  await reviewed();
  await user.call(core.importsApi.matchAgain, { params });
  await reviewed();
  await user.call(core.importsApi.configure, { params, body: { chosenListIds: [] } });
  const [row] = (await user.call(core.importsApi.rows, { params, query: {} })).items;
  const rowParams = { id, rowId: row!.id };
  await user.call(core.importsApi.addOwnTitle, {
    params: rowParams,
    body: { mediaType: 'movie', name: lines[0]! },
  });
  await user.call(core.importsApi.editRow, { params: rowParams, body: { rating: 6 } });
  await user.call(core.importsApi.save, { params });
  return id;
}

async function useFriends({ user, friend, stranger }: Party, titleId: string): Promise<string> {
  await friend.call(core.friendsApi.request, { body: { username: user.username } });
  await user.call(core.friendsApi.accept, { params: { username: friend.username } });
  await user.call(core.invitesApi.create);
  const params = { username: stranger.username };
  await user.call(core.peopleApi.report, { params, body: { reason: 'spam' } });
  await user.call(core.peopleApi.block, { params });
  await user.call(core.sharesApi.send, {
    body: { username: friend.username, titleId, note: 'For you' },
  });
  const { id } = await friend.call(core.sharesApi.send, {
    body: { username: user.username, titleId, note: 'And back' },
  });
  await user.call(core.sharesApi.markRead, { body: { ids: [id] } });
  await user.call(core.sharesApi.report, { params: { id }, body: { reason: 'other' } });
  return id;
}

async function usePicks({ user, friend }: Party): Promise<string> {
  await user.call(core.recsApi.quick, {
    body: { mediaType: 'movie', answers: { energy: 'high' } },
  });
  await user.call(core.recsApi.group, {
    body: { mediaType: 'movie', usernames: [friend.username] },
  });
  await user.call(core.membershipApi.purchase, { body: { tierId: 'matinee' } });
  await user.call(core.membershipApi.restore);
  await user.call(core.weeklyApi.read);
  const { id } = await user.call(core.deepApi.ask, {
    body: { question: 'A drama, please', mediaType: 'movie' },
  });
  await until(
    'answer',
    async () => (await user.call(core.deepApi.answer, { params: { id } })).status !== 'pending',
  );
  return id;
}

/** Gives the user rows in every table. */
export async function useEverything(party: Party): Promise<Keepsakes> {
  const { user, friend } = party;
  await user.call(core.accountsApi.editMe, {
    body: { services: ['Netflix'], timeZone: 'Europe/London' },
  });
  const { titleIds, listId } = await useLibrary(party);
  const circleId = (await user.call(core.circlesApi.list, { query: {} })).circles[0]!.id;
  await user.call(core.circlesApi.join, { params: { circleId } });
  return {
    titleIds,
    listId,
    circleId,
    friendName: friend.username,
    importId: await useImports(party),
    shareId: await useFriends(party, titleIds[0]!),
    questionId: await usePicks(party),
  };
}

/** The replies that hold what the user stored, and nothing that is worked out from it. */
export async function readStored(
  user: ApiClient,
  made: Keepsakes,
): Promise<Record<string, unknown>> {
  const query = {};
  return {
    me: await user.call(core.accountsApi.me),
    marks: await user.call(core.libraryApi.marks, { query: { limit: 100 } }),
    matchups: await user.call(core.rankApi.matchups, { query }),
    lists: await user.call(core.listsApi.all),
    listItems: await user.call(core.listsApi.items, { params: { listId: made.listId }, query }),
    imports: await user.call(core.importsApi.all, { query }),
    importRows: await user.call(core.importsApi.rows, { params: { id: made.importId }, query }),
    friends: (await user.call(core.friendsApi.list)).friends.map(friend => friend.username),
    blocked: await user.call(core.peopleApi.blocked),
    invite: (await user.call(core.invitesApi.mine)).invite?.code,
    inbox: await user.call(core.sharesApi.inbox, { query }),
    circle: await user.call(core.circlesApi.members, {
      params: { circleId: made.circleId },
      query,
    }),
    answer: await user.call(core.deepApi.answer, { params: { id: made.questionId } }),
    membership: await user.call(core.membershipApi.read),
  };
}
