import {
  blankMark,
  builtInPosition,
  comparePlacements,
  isBuiltInList,
  type Mark,
  type Matchup,
  type Placement,
  type TitleList,
  type TitleSummary,
} from '@twinpicks/core';
import { enableMapSet } from 'immer';

// A Map of 20,000 entries copies many times faster than an object of them.
enableMapSet();

/** Matches no revision of the server's, so that the next pull reads the list's items. */
export const STALE_REVISION = -1;

export interface CustomList extends Omit<TitleList, 'kind'> {
  /** Positions by title id. */
  items: Map<string, number>;
}

/** One person's titles, held once by id, and what they hold on each. */
export interface Library {
  titles: Map<string, TitleSummary>;
  marks: Map<string, Mark>;
  lists: Map<string, CustomList>;
  /** The last few, newest first. */
  matchups: Omit<Matchup, 'createdAt'>[];
}

export interface MarkedTitle {
  title: TitleSummary;
  mark: Mark;
}

export function emptyLibrary(): Library {
  return { titles: new Map(), marks: new Map(), lists: new Map(), matchups: [] };
}

export function markOf(library: Library, titleId: string): Mark {
  return library.marks.get(titleId) ?? blankMark(titleId);
}

/** Drops what a full title has beyond its summary. */
export function summaryOf(title: TitleSummary): TitleSummary {
  const { id, mediaType, name, year, creators, genres, posterUrl } = title;
  return { id, mediaType, name, year, creators, genres, posterUrl };
}

export function markedTitles(
  { titles, marks }: Library,
  isWanted: (mark: Mark, title: TitleSummary) => boolean,
): MarkedTitle[] {
  const found: MarkedTitle[] = [];
  marks.forEach((mark, titleId) => {
    const title = titles.get(titleId);
    if (title && isWanted(mark, title)) found.push({ title, mark });
  });
  return found;
}

/** The titles of a built-in or custom list, in order. */
export function placementsIn(library: Library, listId: string): Placement[] {
  const placements = isBuiltInList(listId)
    ? markedTitles(library, mark => mark.state === listId).map(({ mark }) => ({
        id: mark.titleId,
        position: builtInPosition(mark),
      }))
    : [...(library.lists.get(listId)?.items ?? [])].map(([id, position]) => ({ id, position }));
  return placements.sort(comparePlacements);
}
