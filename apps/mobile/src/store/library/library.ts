import { blankMark, type Mark, type TitleSummary } from '@twinpicks/core';
import { enableMapSet } from 'immer';

// A Map of 20,000 entries copies many times faster than an object of them.
enableMapSet();

/** One person's titles, held once by id, and what they hold on each. */
export interface Library {
  titles: Map<string, TitleSummary>;
  marks: Map<string, Mark>;
}

export interface MarkedTitle {
  title: TitleSummary;
  mark: Mark;
}

export function emptyLibrary(): Library {
  return { titles: new Map(), marks: new Map() };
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
