import {
  foldText,
  MEDIA_TYPES,
  seriesKeyOf,
  type MediaType,
  type NameLookup,
} from '@twinpicks/core';
import sortBy from 'lodash/sortBy.js';
import type { Catalog } from '../catalog/catalog';
import type { CatalogTitle } from '../catalog/catalog-title';
import { HashIndex } from '../catalog/hash-index';
import { forEachPaced } from '../catalog/pace';

/** Among a media type's most popular titles, a series' name and a creator's surname are enough. */
const WELL_KNOWN = 2000;

const unspaced = (folded: string): string => folded.replaceAll(' ', '');
const keyOf = (folded: string): string => unspaced(folded.replace(/^(the|an?) /, ''));

function titleKeys(title: CatalogTitle, at: number): string[] {
  const names = [title.name, ...title.altNames];
  if (at < WELL_KNOWN) names.push(title.name.split(':')[0]!, seriesKeyOf(title));
  return [...new Set(names.map(name => keyOf(foldText(name))))];
}

function creatorKeys(creator: string): string[] {
  const folded = foldText(creator);
  const words = folded.split(' ');
  // A surname may be two words, as Le Guin is.
  return [...new Set([unspaced(folded), words.at(-1)!, words.slice(-2).join('')])];
}

/** Both give positions in `titles`, the most popular first. */
interface NameIndex {
  titles: readonly CatalogTitle[];
  byName: HashIndex;
  byCreator: HashIndex;
  genres: Map<string, string>;
}

async function buildIndex(titles: readonly CatalogTitle[]): Promise<NameIndex> {
  const [byName, byCreator] = [new HashIndex(), new HashIndex()];
  const seen = { creators: new Set<string>(), genres: new Set<string>() };
  await forEachPaced(titles, (title, at) => {
    for (const key of titleKeys(title, at)) byName.add(key, at);
    for (const genre of title.genres) seen.genres.add(genre);
    for (const creator of title.creators.filter(name => !seen.creators.has(name))) {
      seen.creators.add(creator);
      for (const key of creatorKeys(creator)) byCreator.add(key, at);
    }
  });
  const genres = new Map([...seen.genres].map(genre => [foldText(genre), genre]));
  return { titles, byName, byCreator, genres };
}

const indexes = new WeakMap<readonly CatalogTitle[], Promise<NameIndex>>();

/** Exact names only: in a sentence, a near match would find a title in any few words. */
export async function openNameLookup(catalog: Pick<Catalog, 'ofType'>): Promise<NameLookup> {
  const byType = new Map<MediaType, NameIndex>();
  for (const type of MEDIA_TYPES) {
    const titles = catalog.ofType(type);
    if (!indexes.has(titles)) indexes.set(titles, buildIndex(titles));
    byType.set(type, await indexes.get(titles)!);
  }
  return {
    titles(name, preferred) {
      const key = keyOf(name);
      const found = [...byType].flatMap(([type, { titles, byName }]) =>
        byName
          .get(key)
          .filter(at => titleKeys(titles[at]!, at).includes(key))
          .map(at => {
            const title = titles[at]!;
            const isWholeName = titleKeys(title, Infinity).includes(key);
            // An obscure film does not win over the famous show of its name.
            const place = type === preferred ? at : 10 * at + WELL_KNOWN;
            return { title, place: isWholeName ? place : place + WELL_KNOWN / 2 };
          }),
      );
      return sortBy(found, 'place').map(({ title }) => title);
    },

    creators(name, mediaType) {
      const key = unspaced(name);
      const { titles, byCreator } = byType.get(mediaType)!;
      for (const at of byCreator.get(key)) {
        const names = titles[at]!.creators.filter(creator => creatorKeys(creator).includes(key));
        if (names.length) return { names, isWellKnown: at < WELL_KNOWN };
      }
      return undefined;
    },

    genre: (name, mediaType) => byType.get(mediaType)!.genres.get(name),
  };
}
