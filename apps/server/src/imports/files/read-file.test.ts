import fc from 'fast-check';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { RATINGS_HEADER, zipOf } from '../testing';
import { guardCell, readIsbn, readRating, unguardCell } from './cells';
import { DateReader } from './dates';
import { readFile } from './read-file';

const read = (content, path = 'films.csv') =>
  readFile(Buffer.from(content), { path, mediaType: 'movie' });

const PLAIN = `${RATINGS_HEADER}\n2023-12-20,Amélie,2001,,4.5\n2023-01-02,"I, Tonya",2017,,3\n`;

test.each([
  ['CRLF', PLAIN.replaceAll('\n', '\r\n')],
  ['CR', PLAIN.replaceAll('\n', '\r')],
  ['UTF-16', iconv.encode(PLAIN, 'utf16')],
  ['Windows-1252', iconv.encode(PLAIN, 'win1252')],
  ['a code fence', `\`\`\`csv\n${PLAIN}\`\`\`\n`],
  ['wide digits', PLAIN.replace('2001,,4.5', '２００１,,４．５')],
  ['title rows', `Films\n\nsep=,\n${PLAIN},,,,\n`],
  [
    'tabs',
    'Rating\tNAME\tyear\tletterboxd_uri\tDate\n4.5\tAmélie\t2001.0\t\t20-Dec-23\n3\tI, Tonya\t2017\t\t44928',
  ],
  [
    'semicolons',
    'Date;Name;Year;Letterboxd URI;Rating\n20.12.2023;Amélie;2001;;4,5\n02.01.2023;I, Tonya;2017;;3',
  ],
  [
    'padding',
    `Date, Name, Year, Letterboxd URI, Rating\n2023-12-20, Amélie, 2001, , 4.5\n2023-01-02, "I, Tonya", 2017, , 3`,
  ],
])('a file saved again with %s reads the same', (_, content) => {
  const { drafts, dateOrder } = read(content);
  const day = time => (typeof time === 'string' ? time : time[dateOrder]);
  expect(
    drafts.map(({ query, facts: [fact] }) => [
      query.names[0],
      query.year,
      fact.rating,
      day(fact.ratedOn),
    ]),
  ).toEqual([
    ['Amélie', 2001, 9, '2023-12-20'],
    ['I, Tonya', 2017, 6, '2023-01-02'],
  ]);
});

test.each([
  [
    'Letterboxd',
    'watchlist (1).csv',
    'Date,Name,Year,Letterboxd URI\n2024-01-02,Heat,1995,',
    { state: 'watchlist' },
  ],
  ['IMDb', 'a.csv', 'Const,Your Rating,Title,IMDb Rating\ntt0113277,4,Heat,8.3', { rating: 4 }],
  [
    'Criticker',
    'a.csv',
    'Score, Film Name, Date Rated\n4,Heat,"Jan 16 2013, 21:54"',
    { rating: 1, ratedOn: '2013-01-16' },
  ],
  [
    'Goodreads',
    'a.csv',
    'Title,My Rating,Exclusive Shelf\nDune,0,did-not-finish',
    { group: 'shelf:did-not-finish' },
  ],
  [
    'StoryGraph',
    'a.csv',
    'Title,Read Status,Star Rating,Last Date Read\nDune,read,4.5,2020/01/02',
    { rating: 9, watchedOn: '2020-01-02' },
  ],
  ['CSV file', 'a.csv', 'Film,Seen,Score\nHeat,yes,4', { state: 'watched', bareRating: 4 }],
])('reads %s', (format, path, content, fact) => {
  expect(read(content, path)).toMatchObject({ format, drafts: [{ facts: [fact] }] });
});

test.each([
  ['Title,My Rating /10\nHeat,4', { rating: 4 }],
  ['Title (English),Rating (0-10)\nHeat,4', { rating: 4 }],
  ['Title,Rating (out of 5 stars)\nHeat,4', { rating: 8 }],
  ['Title,Stars (1 to 10)\nHeat,4', { rating: 4 }],
  ['Title,Rating,Rating10\nHeat,2,4', { rating: 4 }],
  ['series_title,Personal Rating\nHeat,4', { bareRating: 4 }],
  ['Title,Rating (IMDb),Score\nHeat,8.3,4', { bareRating: 4 }],
  ['Title,Rating5\nHeat,3 1/2', { rating: 7 }],
  ['Title,Rating\nHeat,***1/2', { rating: 7 }],
  ['Title,Watched\nHeat,March 2020', { state: 'watched' }],
  ['Title,Exclusive Shelf,Date Read\nDune,owned,2019/03/03', { state: 'watched' }],
  ['Title,Status,My Rating\nHeat,To watch,8', { bareRating: 8 }],
])('reads %j', (content, fact) => expect(read(content).drafts[0].facts).toMatchObject([fact]));

test.each([
  ['Book,Rating', 'book'],
  ['Title,Primary Author', 'book'],
  ['Show,Rating', 'tv'],
  ['Film,Author', 'movie'],
])('the header %s says that a file holds the type %s', (header, mediaType) => {
  expect(read(`${header}\nEmma,`).mediaType).toBe(mediaType);
});

test.each([
  ['Already seen', 'watched'],
  ['Rewatch', 'watched'],
  ['favorites', 'watched'],
  ['Never seen', 'watchlist'],
  ['to-read-next', 'watchlist'],
  ['On hold', 'watching'],
  ['Dropped', 'skipped'],
])('the shelf “%s” is assumed to mean %s', (shelf, state) => {
  expect(read(`Title,Status\nHeat,${shelf}`).assumptions.states).toMatchObject([{ state }]);
});

test.each([
  ['films.csv', 'Title,Status,Rating\nHeat,To watch,8.3'],
  ['films.csv', 'Title,Seen,Score\nHeat,no,8.3'],
  ['watchlist.csv', 'Title,Rating\nHeat,8.3'],
])('a rating beside an unseen title is not taken as the user’s: %s %j', (path, content) => {
  const [{ facts, warning }] = read(content, path).drafts;
  expect(facts[0].rating ?? facts[0].bareRating).toBeUndefined();
  expect(warning).toContain('8.3');
});

test('a bad row costs only that row', () => {
  const { drafts } = read(
    'Title,Year,Rating10\n"Heat,1995,8\nI, Tonya,2017,6\n"Fargo",1996,11\nAlien,1979,9',
  );
  expect(drafts.map(({ lines, verdict, warning }) => [lines, verdict?.status, !!warning])).toEqual([
    [[2], 'unmatched', false],
    [[3], 'unmatched', false],
    [[4], undefined, true],
    [[5], undefined, false],
  ]);
});

test('a ZIP merges by film, parts namesakes, and keeps no review or deleted entry', () => {
  const head = 'Date,Name,Year,Letterboxd URI';
  const reviews = `${head},Rating,Review,Watched Date\n2024-01-02,Heat,1995,https://boxd.it/e,4,"secret\n\nwords",2024-01-01`;
  const films = [
    'Heat,1995,https://boxd.it/a',
    'Maya,2018,https://boxd.it/b',
    'Maya,2018,https://boxd.it/c',
  ];
  const contents = read(
    zipOf({
      'me/watched.csv': [head, ...films.map(film => `2024-01-02,${film}`)].join('\n'),
      'me/reviews.csv': reviews,
      'me/deleted/reviews.csv': reviews.replace('Heat', 'Jaws'),
      'me/profile.csv': 'Name\nsecret',
    }),
  );
  expect(
    contents.drafts.map(draft => [draft.query.names[0], draft.lines, draft.hasNamesake]),
  ).toEqual([
    ['Heat', [2, 2], undefined],
    ['Maya', [3], true],
    ['Maya', [4], true],
  ]);
  expect(JSON.stringify(contents)).not.toContain('secret');
});

test.each([
  '2014/11/07',
  'Fri Nov  7 09:07:24 2014',
  '7th November 2014',
  '20141107',
  '2014-11-07T00:00:00Z',
])('reads the date %s', text => expect(new DateReader().read(text)).toBe('2014-11-07'));

test('a rating can carry its own scale', () => {
  expect(['8/10', '★★★½', '85%', '7/5', 'great'].map(readRating)).toEqual([
    { value: 8, scale: 10 },
    { value: 3.5, scale: 5 },
    { value: 85, scale: 100 },
    null,
    null,
  ]);
});

test('a guarded cell starts no formula, and reads back', () => {
  fc.assert(
    fc.property(fc.string(), text => {
      expect(guardCell(text)).not.toMatch(/^[=+\-@]/);
      expect(unguardCell(guardCell(text))).toBe(text);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each(['9788490698000.0', '9,788,490,698,000', '9.788.490.698.000'])(
  'reads the ISBN %s',
  cell => expect(readIsbn(cell)).toBe('9788490698000'),
);

test("a spreadsheet's total is no title", () => {
  const { drafts } = read('Title,Year,Rating\nTotal,1985,4\nTotal,,4');
  expect(drafts.map(draft => draft.verdict?.status)).toEqual([undefined, 'ignored']);
});
