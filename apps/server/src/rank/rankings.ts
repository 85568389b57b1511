import { compareRanks, drawPair, rankApi, RECENT_MATCHUPS, type MediaType } from '@twinpicks/core';
import { decodeOffset, sortedPage } from '../http/paging';
import type { Router } from '../http/router';
import type { BriefMark, Library } from '../library/libraries';
import type { Services } from '../services';
import { lastMatchups } from './matchups';

const watchedByLibrary = new WeakMap<Library, Partial<Record<MediaType, BriefMark[]>>>();

function watchedMarks(library: Library, mediaType: MediaType): readonly BriefMark[] {
  const byType = watchedByLibrary.get(library) ?? {};
  watchedByLibrary.set(library, byType);
  return (byType[mediaType] ??= [...library.entries.values()]
    .filter(({ mark, title }) => mark.state === 'watched' && title.mediaType === mediaType)
    .map(entry => entry.mark));
}

export function rankingRoutes(router: Router, { db, libraries }: Services): void {
  router.add(rankApi.pair, async ({ user, query }) => {
    const library = await libraries.of(user);
    const recent = await lastMatchups(db, user.id, RECENT_MATCHUPS);
    const pair = drawPair(
      watchedMarks(library, query.type),
      recent.map(({ winnerId, loserId }) => [winnerId, loserId]),
    );
    return { pair: pair?.map(mark => library.entries.get(mark.titleId)!.title) ?? null };
  });

  router.add(rankApi.rankings, async ({ user, query }) => {
    const library = await libraries.of(user);
    const page = sortedPage(watchedMarks(library, query.type), compareRanks, query);
    const offset = decodeOffset(query.cursor);
    return {
      ...page,
      items: page.items.map(({ titleId, rankScore, comparisons }, index) => ({
        position: offset + index + 1,
        title: library.entries.get(titleId)!.title,
        score: rankScore,
        comparisons,
      })),
    };
  });
}
