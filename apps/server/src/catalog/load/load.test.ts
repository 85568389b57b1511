import { utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { catalogApi, libraryApi } from '@twinpicks/core';
import { expect, it, onTestFinished } from 'vitest';
import { loadCatalog, loadConfiguredCatalog } from '..';
import { until } from '../../testing/process';
import { startTestServer } from '../../testing/test-server';
import { Catalog } from '../catalog';
import { titles } from '../tables';
import { scratchFolder } from '../testing';

const line = (id, name, more = {}) => ({ id, mediaType: 'movie', name, year: 1999, ...more });
const many = count => Array.from({ length: count }, (_, at) => line(`movie:${at}`, `Film ${at}`));
const FIGHT_CLUB = 'movie:fight-club-1999';

async function start(options) {
  const server = await startTestServer(options);
  onTestFinished(() => server.close());
  return server;
}

/** Another server's view of the same database. */
const otherServer = ({ services }, CATALOG) => ({
  ...services,
  config: { ...services.config, CATALOG },
  catalog: new Catalog(services.db),
});

it('keeps marks on the starter through a MovieLens load, with Fight Club once', async () => {
  const server = await start({ loadCatalog: loadConfiguredCatalog });
  const user = await server.signUp();
  await user.mark(FIGHT_CLUB, { state: 'watched', rating: 9 });
  const before = server.catalog.get(FIGHT_CLUB);
  const shows = server.catalog.ofType('tv');
  const folder = scratchFolder({
    'movies.csv': [
      'movieId,title,genres',
      '2959,Fight Club (1999),Action|Crime|Drama',
      '260,Star Wars: Episode IV - A New Hope (1977),Action|Sci-Fi',
      '9,"Made-Up Film, A (1999)",Drama',
    ],
    'links.csv': ['movieId,imdbId,tmdbId', '2959,0137523,550', '260,0076759,11'],
  });
  const progress = [];
  const request = { format: 'movielens', paths: [folder] };
  const counts = await loadCatalog(server.services, request, step => progress.push(step));

  expect(counts).toEqual({ read: 3, added: 1, merged: 2, skipped: 0, bad: 0 });
  expect(progress.at(-1).done).toBe(progress.at(-1).total);
  const found = await user.call(catalogApi.search, { query: { q: 'Fight Club' } });
  expect(
    found.items.filter(title => title.name === 'Fight Club' && title.mediaType === 'movie'),
  ).toMatchObject([{ id: FIGHT_CLUB, externalIds: { imdb: 'tt0137523' } }]);
  expect(server.catalog.get('movie:550')).toBe(before);
  expect(server.catalog.ofType('tv')).toBe(shows);
  await user.mark('movie:550', { state: 'watched' });
  const marks = await user.call(libraryApi.marks, { query: {} });
  expect(marks.items).toMatchObject([{ titleId: FIGHT_CLUB, state: 'watched', rating: 9 }]);
  expect(await loadCatalog(server.services, request)).toMatchObject({ added: 0, merged: 3 });
});

it('loads CATALOG as it is into an empty database, and again only once it changes', async () => {
  const twins = [
    line('movie:a', 'Twin', { creators: ['A B'] }),
    line('movie:b', 'Twin', { creators: ['A B'] }),
  ];
  const file = join(scratchFolder({ 'films.jsonl': twins }), 'films.jsonl');
  utimesSync(file, 1, 1);
  const server = await start({ loadCatalog: loadConfiguredCatalog, settings: { CATALOG: file } });
  const names = async () => {
    await loadConfiguredCatalog(otherServer(server, file));
    await server.catalog.refresh();
    return server.catalog.ofType('movie').map(title => `${title.id} ${title.name}`);
  };
  expect(await names()).toEqual(['movie:a Twin', 'movie:b Twin']);
  writeFileSync(file, twins.map(twin => JSON.stringify({ ...twin, name: 'Twix' })).join('\n'));
  utimesSync(file, 1, 1);
  expect(await names()).toEqual(['movie:a Twin', 'movie:b Twin']);
  utimesSync(file, 2, 2);
  expect(await names()).toEqual(['movie:a Twix', 'movie:b Twix']);
});

it('counts and skips bad lines, and names a source that it cannot use', async () => {
  const { services } = await start({ titles: [] });
  const bad = [
    '{"id":',
    '7',
    line('movie:x', ''),
    line('movie:y', 'A\0B'),
    line('movie:z', 'Z', { year: 1e12 }),
  ];
  const load = files => loadCatalog(services, { format: 'jsonl', paths: [scratchFolder(files)] });
  const good = [`\uFEFF${JSON.stringify(line('movie:1', 'One'))}\r`, '', line('movie:2', "'); --")];
  expect(await load({ 'a.jsonl.gz': [...good, ...bad] })).toMatchObject({ added: 2, bad: 5 });
  await expect(load({ 'a.jsonl': bad })).rejects.toThrow('Found no title');
  await expect(load({ 'a.txt': good })).rejects.toThrow('Found no .jsonl');
  const cutShort = gzipSync(JSON.stringify(many(50))).subarray(0, 100);
  await expect(load({ 'a.jsonl.gz': cutShort })).rejects.toThrow(/Cannot read .*a\.jsonl\.gz/);
});

it('carries on a first load that was cut off, still merging nothing', async () => {
  const server = await start({ titles: [] });
  const twin = id => line(id, 'Twin', { creators: ['A B'] });
  const folder = scratchFolder({ 'a.jsonl': [twin('movie:a'), ...many(1500), twin('movie:b')] });
  const cutOff = loadCatalog(otherServer(server), { format: 'jsonl', paths: [folder] }, step => {
    if (step.done === step.total) throw new Error('cut off');
  });
  await expect(cutOff).rejects.toThrow('cut off');
  expect(await server.services.db.$count(titles)).toBe(1000);
  await loadConfiguredCatalog(otherServer(server, folder));
  expect(await server.services.db.$count(titles)).toBe(1502);
});

it('stores a work once when two servers load it at once, and a third picks it up', async () => {
  const server = await start();
  const user = await server.signUp();
  const source = prefix =>
    scratchFolder({
      'a.jsonl': many(2500).map((title, at) => ({
        ...title,
        id: `movie:${prefix}${at}`,
        name: `Reel ${at}`,
        externalIds: { imdb: `tt${at}` },
      })),
    });
  const before = await server.services.db.$count(titles);
  await Promise.all(
    ['a', 'b'].map(prefix => loadConfiguredCatalog(otherServer(server, source(prefix)))),
  );
  expect(await server.services.db.$count(titles)).toBe(before + 2500);
  const found = await server.catalog.find(['movie:a7', 'movie:b7'], user.id);
  expect(found.get('movie:a7').id).toBe(found.get('movie:b7').id);
  await until('new title in search', async () => {
    const { items } = await user.call(catalogApi.search, { query: { q: 'reel 2499' } });
    return items[0]?.name === 'Reel 2499';
  });
});

it('stores a work once when one server runs two loads at once', async () => {
  const { services } = await start();
  const load = id => {
    const folder = scratchFolder({ 'a.jsonl': [line(id, 'Reel', { creators: ['A B'] })] });
    return loadCatalog(services, { format: 'jsonl', paths: [folder] });
  };
  await Promise.all([load('movie:a'), load('movie:b')]);
  expect(services.catalog.get('movie:a')).toBe(services.catalog.get('movie:b'));
});

it('loads every line of the starter, once, when two servers start together', async () => {
  const server = await start({ titles: [] });
  const both = [otherServer(server), otherServer(server)];
  await Promise.all(both.map(loadConfiguredCatalog));
  await server.catalog.refresh();
  const counts = ['movie', 'tv', 'book'].map(type => server.catalog.ofType(type).length);
  expect(counts).toEqual([1704, 445, 528]);
});
