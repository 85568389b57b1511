import { MEDIA_TYPES, type MediaType } from '@twinpicks/core';
import type { Catalog } from '../../catalog/catalog';
import type { CatalogTitle } from '../../catalog/catalog-title';
import { type Asked, type Candidate, prepare, weigh } from './candidate';
import { fitCreators } from './creators';
import { decide, isSound, isWellKnown, shortlist, unmatched } from './decide';
import {
  DOUBT,
  type Hints,
  type Match,
  type MatchQuery,
  type Reading,
  type ReadingMatch,
} from './match';
import { fitNames } from './name-fit';
import { idKeys } from './outside-ids';
import { reasonForEpisode } from './reasons';
import { TitleIndex } from './title-index';

/** Near names cost ten times what exact ones do, so only a line's likeliest readings get them. */
const MAX_NEAR_READINGS = 4;

/** A film log holds series but no books; a person's notes hold anything. */
function otherTypes({ mediaType, isTypeCertain, origin }: MatchQuery): MediaType[] {
  if (isTypeCertain) return [];
  const isLog = origin === 'exported' && mediaType !== 'book';
  return MEDIA_TYPES.filter(type => type !== mediaType && !(isLog && type === 'book'));
}

/** The one matcher behind both imports. It reads memory only, so a match never waits. */
export class Matcher {
  constructor(private readonly indexes: Record<MediaType, TitleIndex>) {}

  match(query: MatchQuery): Match {
    return this.matchReadings([{ query, doubt: 0 }]).match;
  }

  /** Chooses among one or more readings of the same words, given likeliest first. */
  matchReadings<Kind extends Reading>(readings: Kind[], hints: Hints = {}): ReadingMatch<Kind> {
    const asked = readings.map(prepare);
    for (const one of asked) {
      const title = this.byId(one);
      if (!title) continue;
      const match: Match = { status: 'matched', title, candidates: [title], reason: null };
      return { match, reading: one.reading, isNamed: true, isWellKnown: true };
    }
    const pool = this.gather(asked, hints);
    const result = decide(readings[0]!.query, pool);
    const show = result.match.status !== 'matched' && this.showOfEpisode(asked[0]!, pool);
    return show ? unmatched(reasonForEpisode(show)) : result;
  }

  private byId({ reading: { query }, names, people }: Asked): CatalogTitle | undefined {
    for (const key of query.ids ? idKeys(query.ids) : []) {
      // TMDB counts films and shows apart, so its ids mean nothing without the type.
      const types = key.startsWith('tmdb') ? [query.mediaType] : MEDIA_TYPES;
      for (const index of types.map(type => this.indexes[type])) {
        const title = index.withId(key);
        if (!title) continue;
        if (key.startsWith('imdb') || !names.length) return title;
        // Other ids are bare numbers, which get mistyped, reused and rounded by spreadsheets.
        if (fitCreators(people, title.creators) === 'agrees') return title;
        if (fitNames(names, index.namesOf(title)).doubt <= DOUBT.offer) return title;
      }
    }
    return undefined;
  }

  /** Looks no further than it must: exact names, then other media types, then near names. */
  private gather<Kind extends Reading>(asked: Asked<Kind>[], hints: Hints): Candidate<Kind>[] {
    const pool: Candidate<Kind>[] = [];
    const look = (one: Asked<Kind>, type: MediaType, how: 'named' | 'near'): void => {
      const index = this.indexes[type];
      for (const title of new Set(one.names.flatMap(name => index[how](name, one.year)))) {
        const candidate = weigh(one, title, index, hints);
        if (candidate) pool.push(candidate);
      }
    };

    for (const one of asked) look(one, one.reading.query.mediaType, 'named');
    const [own] = shortlist(pool);
    const isNamed = own !== undefined && isSound(own) && own.name.kind === 'same';

    for (const one of asked) {
      for (const type of otherTypes(one.reading.query)) {
        // Film lists hold shows too, and most shows share their name with some film.
        const isRival =
          type === 'tv' && one.reading.query.mediaType === 'movie' && !hints.isTypeNamed;
        if (isRival || !isNamed || !isWellKnown(own)) look(one, type, 'named');
      }
    }
    const [best] = shortlist(pool);
    const isConfirmed =
      best?.name.kind === 'same' &&
      isSound(best) &&
      (best.gap !== null || best.creator === 'agrees');
    if (isConfirmed || (best && isWellKnown(best))) return pool;

    const likeliest = asked
      .filter(({ reading }) => reading.doubt <= DOUBT.ask)
      .slice(0, MAX_NEAR_READINGS);
    for (const one of likeliest) look(one, one.reading.query.mediaType, 'near');
    if (pool.some(({ doubt }) => doubt <= DOUBT.ask)) return pool;
    for (const one of likeliest.slice(0, 1)) {
      for (const type of otherTypes(one.reading.query)) look(one, type, 'near');
    }
    return pool;
  }

  /** Film logs list "Black Mirror: San Junipero". It is neither the show nor a film of a near name. */
  private showOfEpisode(
    { reading: { query }, names, year }: Asked,
    pool: Candidate[],
  ): CatalogTitle | undefined {
    if (query.origin !== 'exported' || !otherTypes(query).includes('tv')) return undefined;
    const isClose = ({ title, doubt, name }: Candidate): boolean => {
      // An undated film that has only the show's name is no better a guess than the show.
      const mayBeShow = title.year === null && name.kind === 'part' && !name.isShortened;
      return title.mediaType === 'tv' || mayBeShow ? name.kind === 'same' : doubt <= DOUBT.ask + 1;
    };
    if (pool.some(isClose)) return undefined;
    const { tv } = this.indexes;
    return names
      .flatMap(name => name.parts.filter(part => part.side === 'head'))
      .flatMap(({ name }) =>
        tv
          .named({ ...name, parts: [] }, null)
          .filter(show => tv.namesOf(show)[0]?.key === name.key),
      )
      .find(show => year === null || (show.year !== null && show.year < year));
  }
}

const indexes = new WeakMap<readonly CatalogTitle[], Promise<TitleIndex>>();

function indexOf(titles: readonly CatalogTitle[]): Promise<TitleIndex> {
  let index = indexes.get(titles);
  if (!index) indexes.set(titles, (index = TitleIndex.build(titles)));
  return index;
}

/** A matcher over the catalogue as it stands. The first call after a change builds its index. */
export async function openMatcher(catalog: Pick<Catalog, 'ofType'>): Promise<Matcher> {
  return new Matcher({
    movie: await indexOf(catalog.ofType('movie')),
    tv: await indexOf(catalog.ofType('tv')),
    book: await indexOf(catalog.ofType('book')),
  });
}
