import fc from 'fast-check';
import { expect, it } from 'vitest';
import { makeTitle } from '../../testing/titles';
import { matcherOf, TRICKY_TITLES } from '../matching/testing';
import { readPaste } from './read-paste';

const matcher = await matcherOf(TRICKY_TITLES);
const read = (text, mediaType = 'movie') => [...readPaste(text, matcher, { mediaType })];

/** Each result as its id, state and rating; `?` asks, `!` found nothing and `-` was ignored. */
const gist = (text, mediaType = 'movie') =>
  read(text, mediaType).map(({ kind, match, state, rating }) => {
    if (kind === 'ignored') return '-';
    const found = match.title?.id.split(':')[1] ?? (match.status === 'ambiguous' ? '?' : '!');
    return [found, state, rating].filter(Boolean).join(' ');
  });

it.each([
  ['Blade Runner 2049', '2049'],
  ['Blade Runner 1982', 'runner'],
  ['1917', '1917'],
  ['Fargo 12 Jan 2021', 'fargo'],
  ['Alien seen 2019', 'alien watched'],
  ['Alien finished Jan 2020', 'alien watched'],
  ['Enchanted April 1992', 'april'],
  ['Burn After Reading 2008', 'burn'],
  ['The Favourite (2018)', 'favourite'],
  ['Planes, Trains and Automobiles - 1987 - ★★★★ - loved it', 'trains watched 8'],
  ['Fargo - watched 3 March 2021', 'fargo watched'],
  ['1917 - 2019', '1917'],
  ['50/50', 'fifty'],
  ['50/50 8/10', 'fifty watched 8'],
  ['12 Monkeys', 'monkeys'],
  ['3. 12 Monkeys', 'monkeys'],
  ['Stand by Me', 'stand'],
  ['Dune by Lynch', 'dune-1984'],
  ['Dune', '?'],
  ['- [x] Aliens', 'aliens watched'],
  ['☐ Alien', 'alien watchlist'],
  ['Fargo ★★★½', 'fargo watched 7'],
  ['Fargo (1996) 4,5/5', 'fargo watched 9'],
  ['Fargo - nine out of ten', 'fargo watched 9'],
  ['Fargo, Three and a half stars - slow', 'fargo watched 7'],
  ['Fargo (4 out of five)', 'fargo watched 8'],
  ['Heat (1995) - A-', 'heat watched 9'],
  ['Heat B+ (long)', 'heat watched 8'],
  ['Heat, grade: C', 'heat watched 5'],
  ['Heat - B', 'heat'],
  ['Heat (8.3)', 'heat'],
  ['Heat (Mann, 1995) 8', 'heat watched 8'],
  ['❌ Alien', 'alien watchlist'],
  ['Heat - recommended at work', 'heat'],
  ['**the shawshank redemtion**', 'shawshank'],
  ['[that one](https://www.imdb.com/title/tt0113277/)', 'heat'],
  ['The.Godfather.1972.1080p.mkv', 'godfather'],
  ['https://example.org/page', '-'],
  ['Zzyzx Marmalade (2011)', '!'],
])('reads the film line %s', (line, wanted) => expect(gist(line)).toEqual([wanted]));

it.each([
  ['The Wire S1-3', 'tv', 'wire'],
  ['black mirror season 2', 'tv', 'mirror'],
  ['The Wire - BBC', 'tv', 'wire'],
  ['Emma p. 120', 'book', 'emma reading'],
  ['Emma (ch. 3/24)', 'book', 'emma reading'],
  ['Emma - 75% done', 'book', 'emma reading'],
  ['Jane Austen - Emma', 'book', 'emma'],
  ['"The Road" (Cormac McCarthy)', 'book', 'road'],
  ['The Road by Jack London', 'book', '!'],
])('reads %s as a %s line', (line, mediaType, wanted) =>
  expect(gist(line, mediaType)).toEqual([wanted]),
);

it('lets headings set the state and the media type', () => {
  const text = '# Films\nWatched:\nHeat\n\nTo watch:\nAlien\n\n# Books\nCurrently reading:\nDune';
  expect(gist(text)).toEqual([
    '-',
    '-',
    'heat watched',
    '-',
    'alien watchlist',
    '-',
    '-',
    'dune reading',
  ]);
  expect(read(text).at(-1).match.title.mediaType).toBe('book');
});

it("takes stars under a wish list's heading for a viewing, and an average for nothing", () => {
  const text = "Watchlist:\nHeat ★★★★\nFargo 4.2/5\nAlien 8/10\n\nDidn't like:\nAliens";
  expect(gist(text)).toEqual([
    '-',
    'heat watched 8',
    'fargo watchlist',
    'alien watchlist',
    '-',
    'aliens watched',
  ]);
});

it('takes a plain letter for a grade among other grades, but never a part of a name', async () => {
  const names = ['Easy A', 'Plan', 'A Beautiful Mind', 'Five Stars', 'Plan B'];
  const named = await matcherOf(names.map(name => makeTitle(`movie:${name}`, { name })));
  const text = 'Plan B - C+\nEasy A\nEasy A: F\nBeautiful Mind, A\nFive Stars\nPlan five stars';
  const lines = [...readPaste(text, named, { mediaType: 'movie' })];
  expect(lines.map(({ match, rating }) => [match.title?.name, rating])).toEqual([
    ['Plan B', 6],
    ['Easy A', null],
    ['Easy A', 1],
    ['A Beautiful Mind', null],
    ['Five Stars', null],
    ['Plan', 10],
  ]);
});

it('reads a table by its header, and several titles on a line', () => {
  const table = '| Year | Title | Rating |\n|---|---|---|\n| 1984 | Dune | 6/10 |';
  expect(gist(table)).toEqual(['-', '-', 'dune-1984 watched 6']);
  expect(gist('Heat, Fargo, Stand by Me')).toEqual(['heat', 'fargo', 'stand']);
});

it('finds any title under any bullet, year and rating', () => {
  const line = fc.record({
    title: fc.constantFrom(...TRICKY_TITLES),
    bullet: fc.constantFrom('', '- ', '• ', '\t* ', '7. ', '2) '),
    year: fc.constantFrom(' (#)', ' [#]', ', #', ' - #', ' #'),
    rating: fc.constantFrom(
      '',
      ' 8/10',
      ' - ★★★★',
      ' 4/5',
      ': 4 stars',
      ' - B+',
      ' eight out of ten',
    ),
  });
  const property = fc.property(line, ({ title, bullet, year, rating }) => {
    const text = bullet + title.name + year.replace('#', title.year) + rating;
    expect(read(text, title.mediaType), text).toMatchObject([
      { match: { title: { id: title.id } }, rating: rating ? 8 : null },
    ]);
  });
  fc.assert(property, { seed: 5, numRuns: 1000 });
});

it('accounts for every line of any text', () => {
  const scraps = [
    'Heat',
    'Dune',
    ' by ',
    '|',
    '---',
    '# ',
    '- [x] ',
    ', ',
    ':',
    '★',
    '1995',
    '(',
    '<br>',
    '\t',
    '\n',
    '\n',
    '\r\n',
  ];
  const text = fc.string({
    unit: fc.oneof(fc.constantFrom(...scraps), fc.string({ unit: 'grapheme', maxLength: 2 })),
    maxLength: 40,
    size: 'max',
  });
  const property = fc.property(text, pasted => {
    const written = pasted
      .split(/\r\n|[\n\r\u2028\u2029]/)
      .flatMap((line, at) => (line.trim() ? [at + 1] : []));
    expect([...new Set(read(pasted).map(result => result.line))]).toEqual(written);
  });
  fc.assert(property, { seed: 9, numRuns: 500 });
});
