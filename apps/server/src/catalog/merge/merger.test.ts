import fc from 'fast-check';
import { expect, it } from 'vitest';
import { makeTitle } from '../../testing/titles';
import { Merger } from './merger';

let made = 0;
const titleOf =
  type =>
  (name, year, creator, more = {}) =>
    makeTitle(`${type}:${++made}`, {
      name,
      year,
      creators: creator ? [creator] : [],
      genres: ['Drama'],
      ...more,
    });
const [film, show, book] = ['movie', 'tv', 'book'].map(titleOf);
const minutes = runtimeMinutes => ({ runtimeMinutes });
const votes = popularity => ({ popularity });
const genres = (...list) => ({ genres: list });
const imdb = id => ({ externalIds: { imdb: id } });

function catalogOf(first) {
  const byId = new Map(first.map(title => [title.id, title]));
  const aliases = new Map();
  const get = id => byId.get(aliases.get(id) ?? id);
  async function load(titles) {
    const options = { findsSameWorks: true, updatesOwnIds: false };
    const merger = new Merger({ titles: [...byId.values()], get }, options);
    await merger.indexStored();
    const apply = changes => {
      for (const title of changes.titles) byId.set(title.id, title);
      for (const { alias, titleId } of changes.aliases) aliases.set(alias, titleId);
    };
    apply(merger.plan(titles, false));
    apply(merger.plan(merger.takeHeld(), true));
    return merger;
  }
  return { byId, get, load };
}

// prettier-ignore
it.each([
  ['an outside id', film('Seven', 1995, '', imdb('tt1')), film('Se7en', null, '', imdb('tt1'))],
  ['a series listed as a film', show('Cosmos', 1980, '', imdb('tt2')), film('Cosmos', null, '', imdb('tt2'))],
  ['a subtitle', film('Star Wars', 1977, 'George Lucas', minutes(121)), film('Star Wars: Episode IV - A New Hope', 1977, 'George Lucas', minutes(121))],
  ['name order', film('Oldboy', 2003, 'Park Chan-wook'), film('Old Boy', 2003, 'Chan-wook Park')],
  ['a short first name', show('The Americans', 2013, 'Joe Weisberg'), show('Americans', 2013, 'Joseph Weisberg')],
  ['a year of drift', film('Split', 2016, 'M. Night Shyamalan'), film('Split', 2017, 'M Night Shyamalan')],
  ['a missing year', film('Paterson', 2016, 'Jim Jarmusch'), film('Paterson', null, '', genres())],
  ['numerals', film('Rocky II', 1979, 'Sylvester Stallone'), film('Rocky 2', 1979, '')],
  ['an ancient book', book('The Iliad', -750, 'Homer'), book('Iliad', 1990, 'Homer')],
  ['a number in a subtitle', book('Wild Swans', 1991, 'Jung Chang'), book('Wild Swans: Three Daughters of China', 1991, 'Jung Chang')],
  ['a series listed as a film, with no shared id', show('Roots', 1977, 'Alex Haley', minutes(90)), film('Roots', 1977, '', imdb('tt5'))],
  ['an undated series listed as a film', show('Babylon 5', 1994, 'J. M. Straczynski'), film('Babylon 5', null, '')],
  ['a late release', film('Andrei Rublev', 1966, 'Andrei Tarkovsky', votes(3000)), film('Andrei Rublev', 1969, '')],
])('merges across %s', async (_, stored, loaded) => {
  const catalog = catalogOf([stored]);
  await catalog.load([loaded]);
  expect([...catalog.byId.keys()]).toEqual([stored.id]);
  const { id, name, mediaType } = stored;
  expect(catalog.get(loaded.id)).toMatchObject({ id, name, mediaType });
  expect((await catalog.load([loaded])).added).toBe(0);
});

// prettier-ignore
it.each([
  ['a remake', film('Funny Games', 1997, 'Michael Haneke'), film('Funny Games', 2007, 'Michael Haneke')],
  ['a namesake', film('Mother', 2009, 'Bong Joon-ho'), film('Mother', 2009, 'Someone Else')],
  ['other outside ids', film('Emma', 1996, '', imdb('tt3')), film('Emma', 1996, '', imdb('tt4'))],
  ['a second volume', film('Kill Bill: Vol. 1', 2003, 'Quentin Tarantino', minutes(111)), film('Kill Bill: Vol. 2', 2004, 'Quentin Tarantino', minutes(112))],
  ['a short and its feature', film('Whiplash', 2014, 'Damien Chazelle', minutes(106)), film('Whiplash', 2013, 'Damien Chazelle', minutes(18))],
  ['an obscure forerunner', show('Battlestar Galactica', 2004, 'Ronald D. Moore'), show('Battlestar Galactica', 2003, '', { popularity: 1 })],
  ['a like initial', film('The Killer', 2023, 'David Fincher'), film('The Killer', 2023, 'David F. Sandberg')],
  ['a book and its film', book('Dune', 1984, ''), film('Dune', 1984, '')],
  ['the next book', book('Dune', 1965, 'Frank Herbert'), book('Dune Messiah', 1966, 'Frank Herbert')],
  ['two collections', book('Poems', 1920, 'T. S. Eliot'), book('Poems', 1935, 'T. S. Eliot')],
  ['a show and a directed film', show('Kingdom', 2019, 'Kim Eun-hee'), film('Kingdom', 2019, 'Shinsuke Sato')],
  ['a show and the film before it', show('Friday Night Lights', 2006, 'Peter Berg'), film('Friday Night Lights', 2004, '')],
  ['a show and an obscure film', show('Dark', 2017, 'Baran bo Odar'), film('Dark', 2017, '', votes(30))],
  ['a show and a documentary', show('Happy Valley', 2014, ''), film('Happy Valley', 2014, '', genres('Drama', 'Documentary'))],
  ['a cartoon and its film', show('The Clone Wars', 2008, '', genres('Animation')), film('The Clone Wars', 2008, '', genres('Animation'))],
  ['a show and a bare name', show('Black Mirror', 2011, ''), film('Black Mirror', null, '', genres())],
  ['a quick remake and its original', film('Speak No Evil', 2024, 'James Watkins', votes(3000)), film('Speak No Evil', 2022, '')],
  ['an obscure bare name', film('Polina', 2017, '', votes(4)), film('Polina', null, '', { genres: [], popularity: 4 })],
  ['little-known namesakes', film('True Crime', 1996, 'Pat Verducci'), film('True Crime', 1999, '')],
])('keeps apart %s', async (_, stored, loaded) => {
  const catalog = catalogOf([stored]);
  await catalog.load([loaded]);
  expect([...catalog.byId.values()]).toEqual([stored, loaded]);
});

it('lets no doubtful namesake take the place of the real title that comes later', async () => {
  const stored = film('Mother', 2009, 'Bong Joon-ho');
  const [namesake, real] = [film('Mother', 2009, ''), film('Mother', 2010, 'Joon-ho Bong')];
  const catalog = catalogOf([stored]);
  await catalog.load([namesake, real]);
  expect(catalog.get(real.id).id).toBe(stored.id);
  expect(catalog.get(namesake.id).id).toBe(namesake.id);
});

it('keeps a film from a show that its source lists too', async () => {
  const stored = show('Roots', 1977, 'Alex Haley');
  const [other, real] = [film('Roots', 1977, ''), show('Roots', 1977, '')];
  const catalog = catalogOf([stored]);
  await catalog.load([other, real]);
  expect([other, real].map(({ id }) => catalog.get(id).id)).toEqual([other.id, stored.id]);
});

it('gives another work that comes under a stored id an id of its own, once', async () => {
  const stored = film('Heat', 1995, 'Michael Mann');
  const catalog = catalogOf([stored]);
  const other = { ...film('Toy Story', 1995, 'John Lasseter'), id: stored.id };
  await catalog.load([other]);
  await catalog.load([other]);
  expect(catalog.get(stored.id)).toEqual(stored);
  expect([...catalog.byId.values()].map(title => title.name)).toEqual(['Heat', 'Toy Story']);
});

it('keeps every stored id, places every loaded one, and adds nothing the second time', async () => {
  const title = fc
    .tuple(
      fc.constantFrom(film, show, book),
      fc.constantFrom('Heat', 'The Heat', 'Heat 2', 'Heat: Origins'),
      fc.constantFrom(null, 1995, 1996, 2010),
      fc.constantFrom('', 'Ann Lee', 'Lee Ann', 'Bo Ek'),
      fc.constantFrom({}, imdb('tt1'), imdb('tt2')),
    )
    .map(([make, ...facts]) => make(...facts));
  await fc.assert(
    fc.asyncProperty(fc.array(title), fc.array(title), async (stored, loaded) => {
      const catalog = catalogOf(stored);
      await catalog.load(loaded);
      for (const { id, name } of stored) expect(catalog.get(id)).toMatchObject({ id, name });
      for (const { id } of loaded) expect(catalog.get(id)).toBeDefined();
      expect((await catalog.load(loaded)).added).toBe(0);
    }),
    { seed: 3, numRuns: 300 },
  );
});
