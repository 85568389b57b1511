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
