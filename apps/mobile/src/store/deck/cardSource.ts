import { feedsApi, friendsApi, type MediaType, type Page, type Title } from '@twinpicks/core';
import { callApi } from '@/services/api';
import { readReply, storeReply } from '@/services/replyCache';
import { currentLibrary } from '@/store/library';
import { currentSession } from '@/store/session';

export const DEFAULT_FEED = 'for-you';
const PAGE_SIZE = 100;
export const REFILL_BELOW = 50;

export interface CardSource {
  fetchPage(cursor?: string): Promise<Page<Title>>;
  readKept(): Promise<Title[]>;
  keep(cards: Title[]): void;
}

export function feedSource(userId: string, type: MediaType, key: string): CardSource {
  const name = `deck:${type}:${key}`;
  return {
    fetchPage: cursor =>
      callApi(feedsApi.cards, { params: { key }, query: { type, cursor, limit: PAGE_SIZE } }),
    readKept: async () => (await readReply<Title[]>(userId, name))?.data ?? [],
    keep: cards => {
      if (currentSession()?.user.id === userId) storeReply(userId, name, cards);
    },
  };
}

/** Not kept on the phone, where it would outlast the friendship. */
export function friendSource(username: string, type: MediaType): CardSource {
  return {
    fetchPage: cursor =>
      callApi(friendsApi.unseenFeed, {
        params: { username },
        query: { type, cursor, limit: PAGE_SIZE },
      }),
    readKept: async () => [],
    keep: () => undefined,
  };
}

/** So that Swipe opens at once, and offline, the first time too. */
export async function fetchAhead(source: CardSource): Promise<void> {
  const kept = await source.readKept();
  const unmarked = kept.filter(({ id }) => !currentLibrary().marks.get(id)?.state);
  if (unmarked.length < REFILL_BELOW) source.keep((await source.fetchPage()).items);
}
