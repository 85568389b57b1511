import type { MediaType } from '@twinpicks/core';
import type { CatalogTitle } from '../../catalog/catalog-title';

export interface OutsideIds {
  imdb?: string;
  tmdb?: string;
  goodreads?: string;
  /** ISBN-10 or ISBN-13, with any punctuation around it. */
  isbn?: string;
}

/** What an import knows of one title. Plain JSON, so it can be stored and matched again. */
export interface MatchQuery {
  /** As the source spells them, the main one first. */
  names: string[];
  /** The first release or publication, not an edition's year. */
  year?: number | null;
  creators?: string[];
  mediaType: MediaType;
  /** False where the source mixes kinds, as a film log holds series. */
  isTypeCertain: boolean;
  ids?: OutsideIds;
  /** People shorten and mistype names; services spell them whole. */
  origin: 'typed' | 'exported';
}

export interface Match {
  status: 'matched' | 'ambiguous' | 'unmatched';
  /** Set only when matched. */
  title: CatalogTitle | null;
  /** Up to five, best first. Empty when unmatched. */
  candidates: CatalogTitle[];
  /** A sentence that says why it asks or found nothing. Null when matched. */
  reason: string | null;
}

/** One way to read a line of text. The catalogue chooses among a line's readings. */
export interface Reading {
  query: MatchQuery;
  /** How far-fetched the reading is, on the scale of `DOUBT`. */
  doubt: number;
  /** The words taken for creators may be anything, so the reading holds only where they agree. */
  isCreatorGuessed?: boolean;
  /** The words taken for a remark may be a subtitle, which matters where the name has sequels. */
  mayLackSubtitle?: boolean;
}

/** What the heading above a line suggests. It chooses among namesakes and rules nothing out. */
export interface Hints {
  year?: number;
  creator?: string;
  isTypeNamed?: boolean;
}

export interface ReadingMatch<Kind extends Reading> {
  match: Match;
  /** The reading behind the best candidate. Null when unmatched. */
  reading: Kind | null;
  /** The best candidate has the very name of its reading, whether or not others have it too. */
  isNamed: boolean;
  /** It is also a well-known title. */
  isWellKnown: boolean;
}

/** A candidate's doubts about name, year and creator add up, and agreement takes some away. */
export const DOUBT = {
  /** The most with which a title is matched without a question. */
  sure: 3,
  /** What a single finding adds when it should lead to a question. */
  ask: 3.5,
  /** The most with which a title is offered at all. */
  offer: 7,
} as const;
