import { feedsApi } from '@twinpicks/core';
import { notFound } from '../http/errors';
import { shelvesOf } from '../recs/audience/shelves';
import type { TitleScore } from '../recs/ranking';
import type { Feature } from '../services';
import { dealCards } from './deal-cards';
import { findFeed, listFeeds } from './feed-list';
import { forYouScore } from './for-you';

const byPopularity: TitleScore = title => title.popularity;

export const feeds: Feature = {
  routes(router, services) {
    const { catalog, libraries } = services;

    router.add(feedsApi.list, async ({ query }) => ({
      items: listFeeds(await shelvesOf(catalog, query.type)),
    }));

    router.add(feedsApi.cards, async ({ user, params: { key }, query }) => {
      const source = findFeed(await shelvesOf(catalog, query.type), key);
      if (!source) throw notFound('That feed');
      const library = await libraries.of(user);
      const scoreOf =
        key === 'for-you' ? await forYouScore(services, library, query.type) : byPopularity;
      return dealCards(source, library, scoreOf, query);
    });
  },
};
