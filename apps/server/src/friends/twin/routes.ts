import {
  COMPARISONS,
  firstSorted,
  friendsApi,
  type HubComparison,
  type MediaType,
  type Relation,
  type SharedState,
} from '@twinpicks/core';
import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { users, type UserRow } from '../../accounts/tables';
import { decodeCursor, keysetPage } from '../../http/paging';
import type { Router } from '../../http/router';
import { marks } from '../../library/tables';
import type { Services } from '../../services';
import { readContacts, type Contact } from '../lifecycle/contacts';
import { PERSON, toPerson } from '../people';
import { IS_SHARED_MARK, isFriendOf, requireFriend } from '../privacy';
import { byFame, HubPair } from './compare';
import { Shelves } from './shelves';
import { twinOf } from './twin-of';

const TITLES_IN_A_PREVIEW = 12;

const feedCursor = z.object({ popularity: z.number(), id: z.string() });

export function twinRoutes(router: Router, { db, catalog, libraries }: Services): void {
  const shelves = new Shelves(db, catalog);

  async function compare(user: UserRow, username: string, type: MediaType): Promise<HubPair> {
    const friend = await requireFriend(db, user.id, username);
    const [mine, theirs] = await shelves.of([user, friend]);
    return new HubPair(catalog, await libraries.of(user), mine![type], theirs![type]);
  }

  router.add(friendsApi.list, async ({ user }) => {
    const contacts = await readContacts(db, user.id);
    const those = (relation: Relation): Contact[] => contacts.filter(c => c.relation === relation);
    const friends = those('friend');
    const [mine, ...theirs] = await shelves.of([user, ...friends]);
    return {
      friends: friends
        .map((friend, at) => ({ ...friend, ...twinOf(mine!, theirs[at]!) }))
        .sort((a, b) => (b.overall ?? -1) - (a.overall ?? -1) || b.shared - a.shared),
      incoming: those('incoming'),
      outgoing: those('outgoing'),
    };
  });

  router.add(friendsApi.profile, async ({ user, params }) => {
    const friend = await requireFriend(db, user.id, params.username);
    const [mine, theirs] = await shelves.of([user, friend]);
    return { ...toPerson(friend), twin: twinOf(mine!, theirs!) };
  });

  router.add(friendsApi.comparison, async ({ user, params, query }) => {
    const pair = await compare(user, params.username, query.type);
    const lists = COMPARISONS.map(name => [name, pair.list(name, { limit: TITLES_IN_A_PREVIEW })]);
    return {
      mediaType: query.type,
      lists: Object.fromEntries(lists) as HubComparison['lists'],
      genres: pair.likings('genres'),
      creators: pair.likings('creators'),
      feedSize: pair.unmarked().length,
    };
  });

  router.add(friendsApi.comparedTitles, async ({ user, params, query }) => {
    const pair = await compare(user, params.username, query.type);
    return pair.list(query.list, query);
  });

  // The cursor is a title and not an offset, since swiping shortens the feed between pages.
  router.add(friendsApi.unseenFeed, async ({ user, params, query }) => {
    const after = decodeCursor(feedCursor, query.cursor);
    const pair = await compare(user, params.username, query.type);
    const rest = pair.unmarked().filter(title => !after || byFame(after, title) < 0);
    const rows = firstSorted(rest, query.limit + 1, byFame);
    return keysetPage(rows, query.limit, ({ popularity, id }) => ({ popularity, id }));
  });

  router.add(friendsApi.marksOfTitle, async ({ user, params }) => {
    const title = await catalog.require(params.titleId, user.id);
    // A title taken out of watched keeps its rating, which is then nobody else's business.
    const rating = sql<
      number | null
    >`case when ${marks.state} = 'watched' then ${marks.rating} end`;
    const items = await db
      .select({ ...PERSON, state: sql<SharedState>`${marks.state}`, rating })
      .from(marks)
      .innerJoin(users, eq(users.id, marks.userId))
      .where(and(isFriendOf(user.id, marks.userId), eq(marks.titleId, title.id), IS_SHARED_MARK))
      .orderBy(sql`${rating} desc nulls last`, marks.state, sql`lower(${users.username})`);
    return { items };
  });
}
