import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { availabilityApi } from '@twinpicks/core';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { catalogState, titleAliases } from '../catalog/tables';
import { FIXED_TITLES, makeTitle } from '../testing/titles';
import { useTestServer } from '../testing/use-test-server';
import { offersFor, streamingTitleIds } from './read-offers';
import { refreshOffers } from './refresh-offers';
import { offers } from './tables';

const folder = mkdtempSync(join(tmpdir(), 'offers-'));
const file = join(folder, 'offers.csv');
const server = useTestServer({
  settings: { AVAILABILITY_FILE: file },
  titles: [...FIXED_TITLES, makeTitle('movie:550', { externalIds: { imdb: 'tt0137523' } })],
});
afterAll(() => rmSync(folder, { recursive: true }));

const HEADER = 'title,region,service,type,checked_at\n';
const CHECKED = '2027-01-05T22:00:00.000Z';
const rows = (...lines) => HEADER + lines.map(line => `${line},${CHECKED}\n`).join('');
const GOOD = rows(
  'movie:1,UK,Sky Store,rent',
  'movie:1,UK,disney plus,stream',
  'movie:1,UK,NETFLIX,stream',
  'movie:1,US,Hulu,stream',
  'movie:2,UK,Disney+,buy',
  'tv:1,US,Disney+,stream',
  'tt0137523,GB,Disney,stream',
  'book:1,UK,Disney+,buy',
  'movie:404404,UK,Netflix,stream',
);

function load(content) {
  writeFileSync(file, content);
  return server.services.nightly.runNow('availability');
}

let user;
const read = (titleId, region?) =>
  user.call(availabilityApi.ofTitle, { params: { titleId }, query: { region } });
const listed = async (titleId, region?) =>
  (await read(titleId, region)).offers.map(offer => [offer.service, offer.type, offer.isMine]);

beforeEach(async () => {
  server.clock.set('2027-01-06T12:00:00Z');
  user = await server.signUp(undefined, { services: ['disney +'] });
  await load(GOOD);
});

describe("a title's offers", () => {
  it("are those of the user's region, with their services first", async () => {
    expect(await listed('movie:1')).toEqual([
      ['Disney+', 'stream', true],
      ['Netflix', 'stream', false],
      ['Sky Store', 'rent', false],
    ]);
    expect(await listed('movie:1', 'US')).toEqual([['Hulu', 'stream', false]]);
  });

  it('are found by IMDb id, and never for a book', async () => {
    expect(await listed('movie:550')).toEqual([['Disney+', 'stream', true]]);
    expect(await listed('book:1')).toEqual([]);
  });

  it('are stored and read under an alias too', async () => {
    await server.services.db
      .insert(titleAliases)
      .values({ alias: 'movie:old', titleId: 'movie:3', revision: 2 });
    await server.services.db.update(catalogState).set({ revision: 2 });
    await server.catalog.refresh();
    await load(rows('movie:old,UK,NOW,rent'));
    expect(await listed('movie:3')).toEqual([['NOW', 'rent', false]]);
    expect(await read('movie:old')).toEqual(await read('movie:3'));
  });

  it('age from the check, however often the file is read again', async () => {
    server.clock.set('2027-01-07T22:00:00Z');
    expect((await read('movie:1')).mayBeOutOfDate).toBe(false);
    server.clock.advance(1);
    await load(GOOD);
    expect(await read('movie:2')).toMatchObject({
      mayBeOutOfDate: true,
      offers: [{ checkedAt: CHECKED, isSample: false }],
    });
  });

  it('need a known title and a region', async () => {
    await expect(read('movie:404404')).rejects.toThrow('404');
    await expect(read('movie:1', 'FR')).rejects.toThrow('400 region');
    user = await server.signUp(undefined, { region: null });
    await expect(read('movie:1')).rejects.toThrow('400 region');
  });

  it('can be read for several titles, and tell what streams', async () => {
    const viewer = { region: 'UK' as const, services: ['Disney+'] };
    const { db } = server.services;
    const found = await offersFor(db, viewer, ['movie:1', 'movie:2', 'tv:1']);
    expect([...found.values()].map(list => list.length)).toEqual([3, 1, 0]);
    expect(await streamingTitleIds(db, viewer)).toEqual(new Set(['movie:1', 'movie:550']));
    expect(await streamingTitleIds(db, { region: null, services: [] })).toEqual(new Set());
  });
});

describe('the nightly refresh', () => {
  it('replaces all offers, and keeps the latest check of a repeat', async () => {
    const older = 'movie:3,UK,mubi,stream,2027-01-01\n';
    await load(rows('movie:3,UK,MUBI,stream') + older.repeat(1500));
    expect(await listed('movie:1')).toEqual([]);
    expect((await read('movie:3')).offers).toMatchObject([{ service: 'MUBI', checkedAt: CHECKED }]);
    expect(await server.services.db.$count(offers)).toBe(1);
  });

  it.each([
    ['is empty', '', 'no header names the columns'],
    ['has only a header', HEADER, 'holds no UK or US offers'],
    ['names no known title', rows('Fight Club,UK,NOW,stream'), 'no offer names a film'],
    ['lacks a column', 'title,region,service,type\n', 'line 1: the header lacks checked_at'],
    ['ends in a quote', `${HEADER}movie:3,UK,"NOW`, 'Quote Not Closed'],
    [
      'is cut off after many good rows',
      `${rows(...Array(2500).fill('movie:3,UK,NOW,stream'))}movie:4,UK,NOW,str`,
      'line 2502: type is "str"',
    ],
  ])('keeps the last good data when the file %s', async (_, content, reason) => {
    const before = [await read('movie:1'), await server.services.db.$count(offers)];
    await expect(load(content)).rejects.toThrow(reason);
    expect([await read('movie:1'), await server.services.db.$count(offers)]).toEqual(before);
  });

  it('says when the file is missing, and stays due until it is back', async () => {
    server.clock.set('2027-01-20T12:00:00Z');
    rmSync(file);
    await expect(server.services.nightly.runIfDue('availability')).rejects.toThrow('no such file');
    writeFileSync(file, rows('movie:3,UK,NOW,stream'));
    await server.services.nightly.runIfDue('availability');
    expect(await listed('movie:3')).toEqual([['NOW', 'stream', false]]);
  });

  it('serves the old offers while another source is read, and flags invented ones', async () => {
    let meanwhile;
    const offer = { title: 'movie:1', region: 'UK', service: 'NOW', type: 'buy' } as const;
    await refreshOffers(server.services, {
      isSample: true,
      async *read() {
        yield* Array(1200).fill({ ...offer, checkedAt: new Date(CHECKED) });
        meanwhile = await listed('movie:1');
      },
    });
    expect(meanwhile).toHaveLength(3);
    expect((await read('movie:1')).offers).toMatchObject([{ service: 'NOW', isSample: true }]);
  });
});
