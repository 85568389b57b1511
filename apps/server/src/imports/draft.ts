import {
  MAX_IMPORT_NAME_LENGTH,
  MAX_ROW_SOURCES,
  type ImportFact,
  type ImportSource,
} from '@twinpicks/core';
import type { MatchQuery } from './matching';

/** A row of the review before it is matched: one title's records. */
export interface Draft {
  query: MatchQuery;
  lines: number[];
  sources: ImportSource[];
  facts: ImportFact[];
  /** Set where no matching is to be tried. */
  verdict?: { status: 'ignored' | 'unmatched'; reason: string };
  warning?: string;
  /** From this app's export: the title's id there, and whether the user had added it. */
  exported?: { titleId: string; isOwn: boolean };
  /** Letterboxd's link to the film. Two links are two films. */
  link?: string;
  /** The input holds another film that could be taken for this one, so the user is asked. */
  hasNamesake?: true;
}

/** The group of the records that name no state. */
export const PLAIN_GROUP = { group: 'plain', label: 'Titles with no state' };

export function absorbDraft(draft: Draft, repeat: Draft): void {
  for (const line of repeat.lines) draft.lines.push(line);
  for (const fact of repeat.facts) draft.facts.push(fact);
  draft.sources.push(...repeat.sources.slice(0, MAX_ROW_SOURCES - draft.sources.length));
  draft.warning ??= repeat.warning;
  draft.link ??= repeat.link;
}

/** One line of bounded length that the database can store. */
export function tidyText(text: string): string {
  return text
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .slice(0, MAX_IMPORT_NAME_LENGTH)
    .toWellFormed();
}

/** Equal for two records that name a title in the same words. */
export function queryKey({ ids, mediaType, names, year, creators }: MatchQuery): string {
  const spelling = `${names[0]}\n${year ?? ''}\n${creators?.[0] ?? ''}`.normalize().toLowerCase();
  return `${mediaType} ${ids?.imdb ?? ids?.tmdb ?? ids?.goodreads ?? ids?.isbn ?? spelling}`;
}
