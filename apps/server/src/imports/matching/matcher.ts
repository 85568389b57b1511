import { foldText, MEDIA_TYPES } from '@twinpicks/core';
import groupBy from 'lodash/groupBy.js';
import type { Catalog } from '../../catalog/catalog';
import type { Match, MatchQuery } from './match';

export interface Matcher {
  match(query: MatchQuery): Match;
}

/** A matcher over the catalogue as it stands now. */
export async function openMatcher(catalog: Pick<Catalog, 'ofType'>): Promise<Matcher> {
  const titles = MEDIA_TYPES.flatMap(type => catalog.ofType(type));
  const byName = new Map(
    Object.entries(groupBy(titles, title => `${title.mediaType} ${foldText(title.name)}`)),
  );
  return {
    match({ names, year, mediaType }) {
      const candidates = names
        .flatMap(name => byName.get(`${mediaType} ${foldText(name)}`) ?? [])
        .filter(title => !year || !title.year || Math.abs(title.year - year) <= 1)
        .slice(0, 5);
      const [title, rival] = candidates;
      if (!title) {
        const reason = 'No title with this name is in the catalogue.';
        return { status: 'unmatched', title: null, candidates, reason };
      }
      return rival
        ? { status: 'ambiguous', title: null, candidates, reason: 'Several titles have this name.' }
        : { status: 'matched', title, candidates, reason: null };
    },
  };
}
