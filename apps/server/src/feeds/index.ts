import { buildTasteProfile, feedsApi, scoreTitle } from '@twinpicks/core';
import { notFound } from '../http/errors';
import type { TitleScore } from '../recs/ranking';
import { shelvesOf } from '../recs/shelves';
import type { Feature } from '../services';
import { dealCards } from './deal-cards';
import { findFeed, listFeeds } from './feed-list';

const byPopularity: TitleScore = title => title.popularity;

export const feeds: Feature = {
  routes(router, { catalog, libraries }) {
    router.add(feedsApi.list, ({ query }) => ({
      items: listFeeds(shelvesOf(catalog, query.type)),
    }));

    router.add(feedsApi.cards, async ({ user, params: { key }, query }) => {
      const source = findFeed(shelvesOf(catalog, query.type), key);
      if (!source) throw notFound('That feed');
      const library = await libraries.of(user);
      if (key !== 'for-you') return dealCards(source, library, byPopularity, query);
      const profile = buildTasteProfile(library.entries.values(), query.type);
      return dealCards(source, library, title => scoreTitle(profile, title), query);
    });
  },
};
