import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { makeTitle } from '../../testing/titles';
import { matcherOf, TRICKY_TITLES } from './testing';

const matcher = await matcherOf(TRICKY_TITLES);
const match = (name, year = null, more = {}) =>
  matcher.match({
    names: [name],
    year,
    mediaType: 'movie',
    isTypeCertain: false,
    origin: 'exported',
    ...more,
  });
const book = (creator, more = {}) => ({
  mediaType: 'book',
  isTypeCertain: true,
  creators: [creator],
  ...more,
});

it.each([
  [
    'an outside id before the name',
    'movie:heat',
    'Fuego contra fuego',
    null,
    { ids: { imdb: 'tt0113277' } },
  ],
  [
    'an ISBN-10 against an ISBN-13',
    'book:dune',
    'Dune (40th edition)',
    null,
    book('Frank Herbert', { ids: { isbn: '0441013597' } }),
  ],
  ['an exact name before a better-known longer one', 'movie:columbus', 'Columbus', 2017],
  ['a namesake by its year', 'movie:heat-1972', 'Heat', 1972],
  ['a namesake by its creator', 'movie:dune-1984', 'Dune', null, { creators: ['David Lynch'] }],
  ['a far better-known namesake with no year', 'movie:heat', 'Heat'],
  ['a year of drift', 'movie:fargo', 'Fargo', 1995],
  ['another name', 'movie:amelie', 'Le fabuleux destin d’Amelie Poulain', 2001],
  ['a trailing article', 'movie:godfather', 'Godfather, The', 1972],
  ['a numeral in figures', 'movie:rocky-4', 'Rocky 4', 1985],
  ['a series in a film log', 'tv:chernobyl', 'Chernobyl', 2019],
  [
    'a book with its series',
    'book:fire',
    'Catching Fire (The Hunger Games, #2)',
    2009,
    book('Suzanne  Collins'),
  ],
])('matches %s', (_, id, name, year = null, more = {}) => {
  expect(match(name, year, more).title?.id).toBe(id);
});

describe('a loosely like name', async () => {
  const names = ['The Other Son', 'Son of Saul', 'Bad Son', 'Good Son', 'Rose', 'La tía Alejandra'];
  const loose = await matcherOf([
    ...names.map(name => makeTitle(`movie:${name}`, { name, year: 2012 })),
    makeTitle('movie:mirror', { name: 'Black Mirror', year: null }),
    makeTitle('tv:mirror', { name: 'Black Mirror', year: 2011 }),
  ]);

  it.each([
    ["A Mother's Son", 2012, 'exported', 'unmatched'],
    ["A Mother's Son", 2012, 'typed', 'ambiguous'],
    ['Bosé', 2013, 'exported', 'unmatched'],
    ['Bosé', 2012, 'exported', 'ambiguous'],
    ['Aunt Alejandra', 2013, 'exported', 'ambiguous'],
    ['Black Mirror: Nosedive', 2016, 'exported', 'unmatched'],
  ])('%s of %i, %s, is %s', (name, year, origin, status) => {
    const query = { names: [name], year, mediaType: 'movie', isTypeCertain: false, origin };
    expect(loose.match(query).status).toBe(status);
  });
});

it('asks between close namesakes, and says why', () => {
  expect(match('Dune')).toMatchObject({
    status: 'ambiguous',
    title: null,
    candidates: [{ id: 'movie:dune-2021' }, { id: 'movie:dune-1984' }],
    reason: 'More than one film has this name.',
  });
});

it.each([
  ['a remake that the catalogue lacks', /from 1922/, 'Nosferatu', 2024],
  ['a sequel that the catalogue lacks', /./, 'Rocky II', 1979],
  ["another author's book", /by Cormac McCarthy/, 'The Road', null, book('Jack London')],
  ['an episode', /episode/, 'Black Mirror: San Junipero', 2016],
])('does not match %s', (_, reason, name, year = null, more = {}) => {
  expect(match(name, year, more)).toMatchObject({
    title: null,
    reason: expect.stringMatching(reason),
  });
});

describe('for any input', () => {
  const check = property => fc.assert(property, { seed: 11, numRuns: 400 });

  it('finds a title by its name and year, in any case, spacing and Unicode form', () => {
    const spellings = [
      name => name.toUpperCase(),
      name => name.normalize('NFD'),
      name => ` ${name.replaceAll(' ', '\u00a0 ')} `,
    ];
    check(
      fc.property(
        fc.constantFrom(...TRICKY_TITLES),
        fc.subarray(spellings),
        ({ id, name, year, mediaType }, changes) => {
          const written = changes.reduce((text, change) => change(text), name);
          expect(match(written, year, { mediaType }).title?.id).toBe(id);
        },
      ),
    );
  });

  it('gives a title or a reason, and at most five distinct candidates', () => {
    const word = fc.oneof(
      fc.constantFrom(...TRICKY_TITLES.map(title => title.name)),
      fc.string({ unit: 'grapheme' }),
    );
    const name = fc.array(word, { maxLength: 3 }).map(words => words.join(' '));
    check(
      fc.property(
        name,
        fc.option(fc.integer({ min: 1900, max: 2030 })),
        fc.constantFrom('typed', 'exported'),
        (text, year, origin) => {
          const { status, title, reason, candidates } = match(text, year, { origin });
          expect([Boolean(title), Boolean(reason)]).toEqual([
            status === 'matched',
            status !== 'matched',
          ]);
          expect(candidates.length > 0).toBe(status !== 'unmatched');
          expect(candidates).toEqual([...new Set(candidates)].slice(0, 5));
        },
      ),
    );
  });
});
