import {
  hubTasteOf,
  MEDIA_TYPES,
  replayWins,
  type HubTaste,
  type MediaType,
  type TwinEntry,
  type Win,
} from '@twinpicks/core';
import type { CatalogTitle } from '../../catalog/catalog-title';
import type { ShelfChanges } from './shelf-changes';

export interface HubShelf {
  taste: HubTaste;
  /**
   * Never for a reply: matchups against hidden titles are kept too, since they count once those
   * titles show. Oldest first.
   */
  wins: readonly Win[];
  watchlist: readonly string[];
}

/**
 * One library, ready to compare with a friend's. No taste or watchlist on it depends on a private
 * mark. It is never changed once made.
 */
export type Shelf = Record<MediaType, HubShelf>;

export type TitleFacts = Pick<CatalogTitle, 'id' | 'mediaType' | 'popularity'>;
export type FindTitle = (id: string) => TitleFacts | undefined;

const perHub = <Value>(make: (mediaType: MediaType) => Value): Record<MediaType, Value> =>
  Object.fromEntries(MEDIA_TYPES.map(type => [type, make(type)])) as Record<MediaType, Value>;

/** The stored rank scores will not do: matchups against hidden titles have moved them. */
function rankAmongThemselves(watched: TwinEntry[], wins: readonly Win[]): void {
  const shown = new Set(watched.map(entry => entry.titleId));
  const standings = replayWins(wins.filter(win => win.every(id => shown.has(id))));
  for (const entry of watched) entry.rankScore = standings.get(entry.titleId)?.rankScore;
}

function hubShelfOf(watched: TwinEntry[], wins: readonly Win[], watchlist: string[]): HubShelf {
  if (wins.length) rankAmongThemselves(watched, wins);
  return { taste: hubTasteOf(watched), wins, watchlist };
}

export const EMPTY_SHELF: Shelf = perHub(() => hubShelfOf([], [], []));

/** The catalogue knows no title that a user added, so those drop out here. */
export function changeShelf(before: Shelf, changes: ShelfChanges, findTitle: FindTitle): Shelf {
  const watched = perHub((): TwinEntry[] => []);
  const wanted = perHub((): string[] => []);
  const wins = perHub(type => [...before[type].wins]);
  const watch = (id: string, rating: number): void => {
    const title = findTitle(id);
    if (!title) return;
    const { id: titleId, popularity, mediaType } = title;
    watched[mediaType].push({ titleId, rating: rating || null, popularity, rankScore: undefined });
  };
  const want = (id: string): void => {
    const title = findTitle(id);
    if (title) wanted[title.mediaType].push(title.id);
  };
  for (const { taste, watchlist } of Object.values(before)) {
    taste.titleIds.forEach((id, at) => {
      if (!changes.outdated.has(id)) watch(id, taste.ratings[at]!);
    });
    watchlist.filter(id => !changes.outdated.has(id)).forEach(want);
  }
  changes.watched.forEach((id, at) => watch(id, changes.ratings[at]!));
  changes.watchlist.forEach(want);
  for (const win of changes.wins) {
    const [winner, loser] = win.map(findTitle);
    if (winner && loser) wins[winner.mediaType].push([winner.id, loser.id]);
  }
  return perHub(type => hubShelfOf(watched[type], wins[type], wanted[type]));
}
