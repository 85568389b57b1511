import type { MediaType } from '@twinpicks/core';
import upperFirst from 'lodash/upperFirst.js';
import type { TitleLine } from '../load/title-line';
import { TOP_POPULARITY } from './votes';
import * as wikidata from './wikidata-entity';

const PROPERTY = {
  instanceOf: 'P31',
  author: 'P50',
  director: 'P57',
  genre: 'P136',
  creator: 'P170',
  imdb: 'P345',
  inception: 'P571',
  published: 'P577',
  started: 'P580',
  openLibrary: 'P648',
  pages: 'P1104',
  title: 'P1476',
  duration: 'P2047',
  authorName: 'P2093',
  tmdbFilm: 'P4947',
  tmdbShow: 'P4983',
  form: 'P7937',
};

/** The classes that make an item a title, by item number. Their names also count as genres. */
export const CLASSES = new Map<number, [MediaType, string]>([
  [11424, ['movie', 'film']],
  [24869, ['movie', 'feature film']],
  [24862, ['movie', 'short film']],
  [93204, ['movie', 'documentary film']],
  [202866, ['movie', 'animated film']],
  [226730, ['movie', 'silent film']],
  [506240, ['movie', 'television film']],
  [17517379, ['movie', 'animated short film']],
  [20650540, ['movie', 'anime film']],
  [29168811, ['movie', 'animated feature film']],
  [5398426, ['tv', 'television series']],
  [15416, ['tv', 'television program']],
  [526877, ['tv', 'web series']],
  [581714, ['tv', 'animated series']],
  [1259759, ['tv', 'miniseries']],
  [63952888, ['tv', 'anime television series']],
  [117467246, ['tv', 'animated television series']],
  [571, ['book', 'book']],
  [8261, ['book', 'novel']],
  [25379, ['book', 'play']],
  [149537, ['book', 'novella']],
  [1279564, ['book', 'short story collection']],
  [7725634, ['book', 'literary work']],
  [47461344, ['book', 'written work']],
]);

/** By the unit's item: minute, hour and second. */
const MINUTES_IN: Record<string, number> = { Q7727: 1, Q25235: 60, Q11574: 1 / 60 };
/** About as many Wikimedia sites as have a page on the best-known titles. */
const TOP_SITELINKS = 100;
const MOST_CREATORS = 10;
const MOST_ALT_NAMES = 8;

/** A title whose people and genres are still item numbers. */
export interface WikidataDraft {
  line: TitleLine;
  sitelinks: number;
  people: number[];
  genres: number[];
}

/** Wikidata has no votes. The cube of the number of pages has about their spread. */
const popularityOf = (mediaType: MediaType, sitelinks: number): number =>
  Math.ceil(TOP_POPULARITY[mediaType] * Math.min(1, sitelinks / TOP_SITELINKS) ** 3);

function outsideIds(entity: wikidata.Entity, mediaType: MediaType): TitleLine['externalIds'] {
  const first = (property: string, shape: RegExp): string | undefined =>
    wikidata.valuesOf(entity, property, wikidata.text).find(id => shape.test(id));
  if (mediaType === 'book') {
    return { wikidata: entity.id, openlibrary: first(PROPERTY.openLibrary, /^OL\d+W$/) };
  }
  return {
    wikidata: entity.id,
    imdb: first(PROPERTY.imdb, /^tt\d+$/),
    tmdb: first(mediaType === 'tv' ? PROPERTY.tmdbShow : PROPERTY.tmdbFilm, /^\d+$/),
  };
}

function firstYear(entity: wikidata.Entity, mediaType: MediaType): number | null {
  const { started, published, inception } = PROPERTY;
  for (const property of mediaType === 'tv' ? [started, published] : [published, inception]) {
    const years = wikidata.valuesOf(entity, property, wikidata.year);
    if (years.length) return Math.min(...years);
  }
  return null;
}

function minutesOf(entity: wikidata.Entity): number | undefined {
  return wikidata
    .valuesOf(entity, PROPERTY.duration, wikidata.quantity)
    .map(({ amount, unit }) => amount * (MINUTES_IN[unit.split('/').at(-1)!] ?? 0))
    .find(Boolean);
}

/** Null for an item that is no film, show or book. Its name is empty where it has none. */
export function draftTitle(entity: wikidata.Entity): WikidataDraft | null {
  const items = (property: string): number[] =>
    wikidata.valuesOf(entity, property, wikidata.itemNumber);
  const classes = items(PROPERTY.instanceOf).filter(item => CLASSES.has(item));
  if (!classes.length) return null;
  const [mediaType] = CLASSES.get(classes[0]!)!;
  const isBook = mediaType === 'book';
  const titles = wikidata.valuesOf(entity, PROPERTY.title, wikidata.monolingualText);
  const name = wikidata.englishLabel(entity) ?? titles[0] ?? wikidata.anyLabel(entity) ?? '';
  const aliases = [entity.aliases.en, entity.aliases.mul].flatMap(terms => terms ?? []);
  const sitelinks = Object.keys(entity.sitelinks).length;
  const role = { movie: PROPERTY.director, tv: PROPERTY.creator, book: PROPERTY.author }[mediaType];
  return {
    sitelinks,
    people: items(role).slice(0, MOST_CREATORS),
    genres: [...items(PROPERTY.genre), ...items(PROPERTY.form), ...classes],
    line: {
      id: `${mediaType}:${entity.id}`,
      mediaType,
      name,
      altNames: [...titles, ...aliases.map(alias => alias.value)]
        .filter(other => other !== name)
        .slice(0, MOST_ALT_NAMES),
      year: firstYear(entity, mediaType),
      creators: wikidata
        .valuesOf(entity, PROPERTY.authorName, wikidata.text)
        .slice(0, MOST_CREATORS),
      synopsis: upperFirst(entity.descriptions.en?.value),
      externalIds: outsideIds(entity, mediaType),
      runtimeMinutes: isBook ? null : minutesOf(entity),
      pages: isBook
        ? wikidata.valuesOf(entity, PROPERTY.pages, wikidata.quantity)[0]?.amount
        : null,
      popularity: popularityOf(mediaType, sitelinks),
    },
  };
}
