import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { splitLines } from '../load/lines';
import { Reading } from '../load/reading';
import { readTitleLine } from '../load/title-line';
import { scratchFolder } from '../testing';
import { mapGenres } from './genres';
import { readMovieLens } from './movielens';
import { readMovieLensName } from './movielens-name';
import { readOpenLibrary } from './open-library';
import { readWikidata } from './wikidata';

async function read(format, files, maxTitles = 100) {
  const reading = new Reading();
  const lines = [];
  for await (const batch of format([scratchFolder(files)], reading, maxTitles))
    lines.push(...batch);
  const titles = lines.map(readTitleLine).filter(Boolean);
  return { titles, bad: reading.bad + lines.length - titles.length, skipped: reading.skipped };
}

it('splits the same lines wherever the chunks break, and marks overlong ones', async () => {
  const line = fc.string({ unit: fc.constantFrom(...'aé語😀'), minLength: 1, maxLength: 12 });
  await fc.assert(
    fc.asyncProperty(fc.array(line), fc.integer({ min: 1, max: 30 }), async (lines, size) => {
      const bytes = Buffer.from(lines.join('\n'));
      async function* chunks() {
        for (let at = 0; at < bytes.length; at += size) yield bytes.subarray(at, at + size);
      }
      const found = [];
      for await (const batch of splitLines(chunks(), 10)) found.push(...batch);
      expect(found).toEqual(lines.map(text => (text.length > 10 ? '\0' : text)));
    }),
    { seed: 4 },
  );
});

it.each([
  [['Sci-Fi', 'Children', 'IMAX', 'Film-Noir'], 'Science Fiction,Family,Film Noir'],
  [['romantic comedy film'], 'Comedy,Romance'],
  [['Time travel', 'Cold War', 'History and criticism', 'Western Australia'], ''],
])('maps the genres %j', (labels, genres) => expect(mapGenres(labels).join()).toBe(genres));

it('reads the numbers of a title line from text too', () => {
  const line = { id: 'a', mediaType: 'movie', name: 'A', year: '1999', averageRating: '8.5' };
  expect(readTitleLine(line)).toMatchObject({ year: 1999, averageRating: 8.5 });
  expect(['', 'n/a', '11'].map(text => readTitleLine({ ...line, averageRating: text }))).toEqual([
    null,
    null,
    null,
  ]);
});

describe('MovieLens', () => {
  it.each([
    ['Postman, The (Postino, Il) (1994) ', 'The Postman', ['Il Postino'], 1994],
    ['Seven (a.k.a. Se7en) (1995)', 'Seven', ['Se7en'], 1995],
    ["Avventura, L' (1960)", "L'Avventura", [], 1960],
    ['(500) Days of Summer (2009)', '(500) Days of Summer', [], 2009],
    ['I, Robot (2004)', 'I, Robot', [], 2004],
    ['Blade Runner 2049', 'Blade Runner 2049', [], null],
  ])('reads the name %s', (text, name, altNames, year) => {
    expect(readMovieLensName(text)).toMatchObject({ name, altNames, year });
  });

  const tables = {
    'tags.csv': ['userId,movieId,tag,timestamp', '1,1,cool,1'],
    'ratings.csv': ['userId,movieId,rating,timestamp', '1,1,5.0,1', '2,1,3.5,1', '3,1,9.0,1'],
    'links.csv': ['movieId,imdbId,tmdbId\r', '1,0133093,603\r', '2,0877057,\r'],
    'movies.csv': [
      'movieId,title,genres\r',
      '1,"Matrix, The (1999)",Action|Sci-Fi\r',
      '3,"Broken (2000),Drama',
      '2,Death Note (2006–2007),(no genres listed)\r',
    ],
  };
  const entries = Object.entries(tables).map(([name, lines]) => [name, strToU8(lines.join('\n'))]);

  it.each([
    ['a folder', tables],
    ['the ZIP', { 'ml-latest.zip': zipSync({ 'ml-latest': Object.fromEntries(entries) }) }],
  ])('reads %s', async (_, files) => {
    const { titles, bad } = await read(readMovieLens, files);
    expect(bad).toBe(2);
    expect(titles).toMatchObject([
      {
        id: 'movie:603',
        name: 'The Matrix',
        genres: ['Action', 'Science Fiction'],
        externalIds: { imdb: 'tt0133093', tmdb: '603' },
        averageRating: 8.5,
      },
      { id: 'tv:ml2', year: 2006, genres: [], popularity: 0 },
    ]);
  });
});

describe('Wikidata', () => {
  const claim = (value, rank = 'normal') => ({
    rank,
    mainsnak: { snaktype: 'value', datavalue: { value } },
  });
  const item = (number, rank) => claim({ 'numeric-id': number, id: `Q${number}` }, rank);
  const date = (year, rank, precision = 9) =>
    claim({ time: `${year}-00-00T00:00:00Z`, precision }, rank);
  const entity = (number, labels, claims = [], sitelinks = []) =>
    `${JSON.stringify({ type: 'item', id: `Q${number}`, labels, aliases: [], claims, sitelinks })},`;
  const en = value => ({ en: { value } });
  const dump = [
    '[',
    entity(1, { mul: { value: 'Ann Director' } }),
    entity(
      2,
      en('Night Train'),
      {
        P31: [item(202866)],
        P57: [
          { rank: 'normal', mainsnak: { snaktype: 'somevalue' } },
          item(1),
          item(3, 'deprecated'),
        ],
        P136: [item(3)],
        P577: [
          date('+1961'),
          date('+1959'),
          date('+1940', 'deprecated'),
          date('+1950', 'normal', 8),
        ],
        P2047: [claim({ amount: '+1.5', unit: 'http://www.wikidata.org/entity/Q25235' })],
        P345: [claim('tt0000002')],
      },
      { enwiki: {}, dewiki: {} },
    ),
    entity(3, en('crime film'), { P279: [item(11424)] }),
    '{"type":"item","id":"Q9","labels":',
    entity(4, en('Old Epic'), { P31: [item(7725634)], P577: [date('-0700')] }).slice(0, -1),
    ']',
  ];

  it('reads titles, with people and genres from anywhere in the dump', async () => {
    const { titles, bad } = await read(readWikidata, { 'latest-all.json.gz': dump });
    expect(bad).toBe(1);
    expect(titles).toMatchObject([
      {
        id: 'movie:Q2',
        year: 1959,
        creators: ['Ann Director'],
        genres: ['Crime', 'Animation'],
        runtimeMinutes: 90,
        externalIds: { wikidata: 'Q2', imdb: 'tt0000002' },
      },
      { id: 'book:Q4', year: -700 },
    ]);
  });

  it('reads every form that the JSON format allows, from a file of several gzip members', async () => {
    const claims = {
      P31: [claim({ id: 'Q7725634' })],
      P50: [claim({ 'numeric-id': '6' })],
      P577: [claim({ time: '+1952', precision: '9' })],
      P7937: [item(7)],
    };
    const lines = [
      entity(5, en('Odes'), claims),
      JSON.stringify({ claims: { P31: [item(5)] }, labels: en('Ann Poet'), id: 'Q6' }),
      entity(7, en('poetry collection')),
      JSON.stringify({ id: 'P7', labels: en('a property') }),
    ];
    const packed = Buffer.concat(lines.map(line => gzipSync(`${line}\n`)));
    expect(await read(readWikidata, { 'dump.json.gz': packed })).toMatchObject({
      bad: 0,
      titles: [{ id: 'book:Q5', year: 1952, creators: ['Ann Poet'], genres: ['Poetry'] }],
    });
  });

  it('refuses the bzip2 dump at once', async () => {
    const file = join(scratchFolder({ 'latest-all.json.bz2': ['BZh9'] }), 'latest-all.json.bz2');
    await expect(readWikidata([file], new Reading(), 1).next()).rejects.toThrow('.gz');
  });

  it('keeps the best known', async () => {
    const result = await read(readWikidata, { 'dump.json': dump }, 1);
    expect(result).toMatchObject({ titles: [{ name: 'Night Train' }], skipped: 1 });
  });
});

describe('Open Library', () => {
  const record = (type, key, json) =>
    `/type/${type}\t/${type}s/${key}\t1\t2020-01-01\t${JSON.stringify(json)}`;
  const edition = (key, json) =>
    record('edition', key, { works: [{ key: '/works/OL2W' }], ...json });
  const works = [
    record('work', 'OL1W', { title: 'Unread', description: 'Plain.' }),
    record('work', 'OL2W', {
      title: 'La casa',
      authors: [{ author: { key: '/authors/OL5A' } }],
      subjects: ['Fantasy fiction'],
      description: { type: '/type/text', value: 'A "house".\r\n\r\nSource: somewhere' },
    }),
    'not a record',
  ];
  const editions = [
    edition('OL7M', { publish_date: 'May 1982', number_of_pages: 'many' }),
    edition('OL8M', {
      title: 'The House',
      languages: [{ key: '/languages/eng' }],
      publish_date: '1985',
      number_of_pages: 368,
      isbn_13: ['978-0-00-000000-2'],
    }),
  ];
  const authors = [record('author', 'OL5A', { name: 'Ana Autora' })];
  const votes = {
    'ol_dump_ratings_latest.txt': ['/works/OL2W\t\\N\t4\t2020-01-01'],
    'ol_dump_reading-log_latest.txt': ['/works/OL2W\t/books/OL8M\tAlready Read\t2020-01-01'],
  };

  it.each([
    [
      'separate dumps',
      {
        'ol_dump_works.txt.gz': works,
        'ol_dump_editions.txt': editions,
        'ol_dump_authors.txt': authors,
      },
    ],
    ['the dump of all types', { 'ol_dump_latest.txt.gz': [...authors, ...editions, ...works] }],
  ])('joins %s and keeps the most read', async (_, files) => {
    expect(await read(readOpenLibrary, { ...files, ...votes }, 1)).toMatchObject({
      bad: 1,
      skipped: 1,
      titles: [
        {
          id: 'book:OL2W',
          altNames: ['The House'],
          year: 1982,
          creators: ['Ana Autora'],
          genres: ['Fantasy'],
          synopsis: 'A "house".',
          pages: 368,
          averageRating: 8,
          externalIds: { openlibrary: 'OL2W', isbn13: '9780000000002' },
        },
      ],
    });
  });
});
