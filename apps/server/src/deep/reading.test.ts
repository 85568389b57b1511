import { describeWish, keepsWishes, readQuestion } from '@twinpicks/core';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { makeTitle } from '../testing/titles';
import { openNameLookup } from './name-lookup';

const titles = [
  makeTitle('movie:1917', { name: '1917', year: 2019, genres: ['War'] }),
  makeTitle('movie:casino', { name: 'Casino', year: 1995, genres: ['Crime'] }),
  makeTitle('movie:dune', { name: 'Dune', year: 1984, genres: ['Science Fiction'] }),
  makeTitle('movie:crowne', { name: 'Larry Crowne', creators: ['Tom Hanks'] }),
  makeTitle('book:dune', { name: 'Dune', year: 1965, genres: ['Science Fiction'] }),
  makeTitle('book:lathe', { name: 'The Lathe of Heaven', creators: ['Ursula K. Le Guin'] }),
];
let lookup;
beforeAll(async () => {
  lookup = await openNameLookup({ ofType: type => titles.filter(one => one.mediaType === type) });
});

const read = question => readQuestion(question, lookup, { mediaType: 'movie', thisYear: 2027 });
const understood = question => read(question).wishes.map(describeWish).join('; ');

test.each([
  ['a horror-free evening', 'Not Horror'],
  ['without any gore or horror', 'Not Horror'],
  ['she hates violence and war films', 'Not mentioning “violence”; Not War'],
  ["I'd rather have a comedy than a drama", 'Comedy; Not Drama'],
  ['comedy over drama', 'Comedy; Not Drama'],
  ['I hated Casino', 'Not Casino (1995) or its series'],
  ["I wouldn't mind a western", 'Western'],
  ["I can't get enough of horror", 'Horror'],
  ['a comedy free on Netflix', 'Comedy; Streaming on Netflix'],
  ['nothing heavy and under 90 minutes', 'Up to 89 minutes'],
  ["it can't be more than 100 minutes", 'Up to 100 minutes'],
  ["a film that doesn't exceed two hours", 'Up to 120 minutes'],
  ['no more than a hundred and twenty minutes', 'Up to 120 minutes'],
  ['a book under 1,000 pages', 'Up to 999 pages'],
  ['a 500+ page fantasy', 'At least 500 pages; Fantasy'],
  ['80s-90s action', 'From 1980 to 1999; Action'],
  ['2015+ sci-fi', 'From 2015 on; Science Fiction'],
  ['nothing older than ten years', 'Not from before 2017'],
  ['at least 20 years old', 'From before 2008'],
  ['a comedy for my 8 year old', 'Comedy'],
  ['movies like 1917', 'Like 1917 (2019)'],
  ['I liked the book Dune, what film should I watch?', 'Like Dune (1965)'],
  ['a comedy by Tom Hanks', 'Comedy; By Tom Hanks'],
  ['a comedy with Tom Hanks', 'Comedy; Mentioning “tom hanks”'],
  ['a book by Le Guin', 'By Ursula K. Le Guin'],
])('%s', (question, wishes) => expect(understood(question)).toBe(wishes));

const REFUSALS = [
  "I can't do X",
  "I don't really fancy X",
  "I don't care for X",
  "I'm not a big fan of X",
  "I didn't enjoy X",
  "it shouldn't be X",
  "I've had enough of X",
  'fed up with X',
  'too much X lately',
  'steer clear of X',
  'X is out',
  "X isn't my thing",
  'X is not for me',
];

test('a refusal rules out its own genre and no other, wherever it stands', () => {
  const genres = fc.shuffledSubarray(['Horror', 'Comedy', 'Romance', 'Fantasy'], { minLength: 2 });
  fc.assert(
    fc.property(
      fc.constantFrom(...REFUSALS),
      genres,
      fc.boolean(),
      (refusal, [no, yes], isFirst) => {
        const parts = [refusal.replace('X', no.toLowerCase()), `I want a ${yes.toLowerCase()}`];
        const { wishes } = read((isFirst ? parts : parts.toReversed()).join('. '));
        const fits = (...genres) => keepsWishes(makeTitle('movie:x', { genres }), wishes);
        expect([fits(yes), fits(yes, no), fits('Drama')]).toEqual([true, false, false]);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

test('any words can be read, and give no wish without a meaning', () => {
  const word = fc.oneof(
    fc.constantFrom(
      ...`not no like by about than over under between and or to the a book film , ( 90 1,000 2.5
        500+ 1917 90s hundred twenty couple of half hour hours minutes pages year years old older
        last plus horror Dune Casino Guin set in is out`.split(/\s+/),
    ),
    fc.string({ unit: 'grapheme', maxLength: 4 }),
  );
  fc.assert(
    fc.property(fc.array(word, { maxLength: 12 }), words => {
      expect(understood(words.join(' '))).not.toMatch(/NaN|undefined|Infinity/);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
