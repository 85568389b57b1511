import type { TasteCircle } from '@twinpicks/core';
import { notFound } from '../http/errors';

export type Circle = Pick<TasteCircle, 'id' | 'name' | 'description' | 'seedGenres'>;

/** Members' rows hold these ids, so an id never changes. */
export const CIRCLES: readonly Circle[] = [
  {
    id: 'other-worlds',
    name: 'Other Worlds',
    description: 'Far futures, old magic and maps at the front of the book.',
    seedGenres: ['Science Fiction', 'Fantasy'],
  },
  {
    id: 'usual-suspects',
    name: 'The Usual Suspects',
    description: 'Detectives, heists and endings you should have seen coming.',
    seedGenres: ['Crime', 'Mystery'],
  },
  {
    id: 'good-laugh',
    name: 'A Good Laugh',
    description: 'Dry wit, broad farce and lines worth quoting.',
    seedGenres: ['Comedy'],
  },
  {
    id: 'lights-off',
    name: 'Lights Off',
    description: 'Slow dread, sudden shocks and no sleep afterwards.',
    seedGenres: ['Horror', 'Thriller'],
  },
  {
    id: 'hopeless-romantics',
    name: 'Hopeless Romantics',
    description: 'First looks, bad timing and last-minute dashes.',
    seedGenres: ['Romance'],
  },
  {
    id: 'full-throttle',
    name: 'Full Throttle',
    description: 'Chases, quests and narrow escapes.',
    seedGenres: ['Action', 'Adventure'],
  },
  {
    id: 'character-studies',
    name: 'Character Studies',
    description: 'Ordinary lives, hard choices and stories that stay with you.',
    seedGenres: ['Drama', 'Classics', 'Contemporary'],
  },
  {
    id: 'true-stories',
    name: 'True Stories',
    description: 'Real lives and real events, well told.',
    seedGenres: ['Documentary', 'Biography', 'History', 'Nonfiction'],
  },
  {
    id: 'young-at-heart',
    name: 'Young at Heart',
    description: 'Animation, growing up and something for the whole sofa.',
    seedGenres: ['Animation', 'Family', 'Young Adult'],
  },
];

export function requireCircle(id: string): Circle {
  const circle = CIRCLES.find(known => known.id === id);
  if (!circle) throw notFound('That circle');
  return circle;
}
