import { catalogApi } from '@twinpicks/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { makeTitle } from '../../testing/titles';
import { useTestServer } from '../../testing/use-test-server';
import { storeTitles } from '../store-titles';
import { findTitles } from './find-titles';
import { Vocabulary } from './vocabulary';
import { buildWordIndex } from './word-index';

const film = (name, year, popularity, more = {}) =>
  makeTitle(`movie:${name} ${year}`, { name, year, popularity, ...more });

const titles = [
  film('The Dark Knight', 2008, 90_000, { creators: ['Christopher Nolan'] }),
  film('The Godfather', 1972, 80_000),
  film('Amélie', 2001, 50_000, { altNames: ["Le Fabuleux Destin d'Amélie Poulain"] }),
  film('Spider-Man', 2002, 40_000),
  film('Dune', 2021, 30_000, { creators: ['Denis Villeneuve'] }),
  film('Dune', 1984, 9000, { creators: ['David Lynch'] }),
  film('1917', 2019, 8000),
  film('Rocky II', 1979, 7000),
  film('Брат', 1997, 900),
  film('$', 1971, 20),
  film('Godfather', 1991, 3),
  ...Array.from({ length: 700 }, (_, at) => film(`Love Story ${at}`, 1990, 5000 + at)),
  film('Love', 2011, 0),
  makeTitle('book:dune', { name: 'Dune', year: 1965, popularity: 900_000 }),
];

describe('search', () => {
  const server = useTestServer({ titles });
  const ids = async (user, query) =>
    (await user.call(catalogApi.search, { query })).items.map(title => title.id);

  it.each([
    ['AMELIE', 'Amélie 2001'],
    ['fabuleux destin', 'Amélie 2001'],
    ['godf', 'The Godfather 1972'],
    ['godfather', 'The Godfather 1972'],
    ['godfahter', 'The Godfather 1972'],
    ['god father', 'The Godfather 1972'],
    ['the dark night', 'The Dark Knight 2008'],
    ['dark knight film', 'The Dark Knight 2008'],
    ['nolan', 'The Dark Knight 2008'],
    ['spiderman', 'Spider-Man 2002'],
    ['dune', 'Dune 2021'],
    ['dune (1984)', 'Dune 1984'],
    ['dune by lynch', 'Dune 1984'],
    ['1917', '1917 2019'],
    ['rocky 2', 'Rocky II 1979'],
    ['брат', 'Брат 1997'],
    ['$', '$ 1971'],
  ])('puts first for "%s": %s', async (q, wanted) => {
    expect((await server.catalog.search.find(q, 'movie'))[0]?.id).toBe(`movie:${wanted}`);
  });

  it('finds an obscure exact name among hundreds of better-known titles', async () => {
    const found = await ids(await server.signUp(), { q: 'love', type: 'movie', limit: 5 });
    expect(found).toContain('movie:Love 2011');
  });

  it('keeps to one type, or searches all', async () => {
    const user = await server.signUp();
    expect(await ids(user, { q: 'dune', type: 'book' })).toEqual(['book:dune']);
    expect(await ids(user, { q: 'dune' })).toHaveLength(3);
    expect(await ids(user, { q: 'qqqqqq' })).toEqual([]);
  });

  it('pages without gaps or repeats', async () => {
    const user = await server.signUp();
    const first = await user.call(catalogApi.search, { query: { q: 'love', limit: 30 } });
    const second = await ids(user, { q: 'love', limit: 30, cursor: first.nextCursor });
    const both = [...first.items.map(title => title.id), ...second];
    expect(both).toEqual(await ids(user, { q: 'love', limit: 60 }));
  });

  it("finds a user's own title for that user alone", async () => {
    const [owner, other] = [await server.signUp(), await server.signUp()];
    const own = makeTitle('movie:own', { name: 'Wedding Video', ownerId: owner.id });
    await storeTitles(server.services.db, [own]);
    await owner.mark(own.id, { state: 'watched' });
    await server.catalog.refresh();
    expect(await ids(owner, { q: 'weding vid', type: 'movie' })).toEqual([own.id]);
    expect(await ids(owner, { q: 'wedding video', type: 'book' })).toEqual([]);
    expect(await ids(other, { q: 'wedding video' })).toEqual([]);
  });
});

it('finds any title by its whole name', async () => {
  const name = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 60 });
  await fc.assert(
    fc.asyncProperty(fc.array(name, { minLength: 1, maxLength: 20 }), async names => {
      const some = names.map((name, at) => makeTitle(`movie:${at}`, { name }));
      const index = await buildWordIndex(some);
      for (const title of some) expect(findTitles([index], title.name)).toContain(title);
    }),
    { seed: 1 },
  );
});

it('takes exactly the words one slip away for near', async () => {
  const word = fc.string({ unit: fc.constantFrom(...'abc'), minLength: 3, maxLength: 6 });
  const slipsOf = typed =>
    [...typed, ''].flatMap((letter, at) => {
      const [head, tail] = [typed.slice(0, at), typed.slice(at + 1)];
      const changed = [...'abc'].flatMap(other => [other, other + letter]);
      const swapped = head + tail.slice(0, 1) + letter + tail.slice(1);
      return [swapped, ...['', ...changed].map(middle => head + middle + tail)];
    });
  await fc.assert(
    fc.asyncProperty(fc.uniqueArray(word, { minLength: 40 }), word, async (words, typed) => {
      words.sort();
      const near = (await Vocabulary.of(words)).near(typed, 1, false);
      expect(near.map(range => words[range.from])).toEqual(
        words.filter(other => other !== typed && slipsOf(typed).includes(other)),
      );
    }),
    { seed: 2 },
  );
});
