import { z } from 'zod';
import type { MediaType, Title } from '../catalog';
import type { TasteProfile } from './taste/profile';
import { creatorFit } from './taste/scorer';

/** A question that is left out states no preference. */
export const moodSchema = z
  .object({
    energy: z.enum(['low', 'high']),
    length: z.enum(['short', 'medium', 'long']),
    novelty: z.enum(['familiar', 'new']),
    company: z.enum(['alone', 'together']),
  })
  .partial();
export type Mood = z.infer<typeof moodSchema>;

/** Minutes for a film or an episode, pages for a book. */
export const LENGTH_LIMITS: Record<MediaType, { shortUpTo: number; longFrom: number }> = {
  movie: { shortUpTo: 100, longFrom: 130 },
  tv: { shortUpTo: 30, longFrom: 55 },
  book: { shortUpTo: 250, longFrom: 450 },
};

export const lengthOf = (title: Title): number | null =>
  title.mediaType === 'book' ? title.pages : title.runtimeMinutes;

export function lengthClassOf(title: Title): Mood['length'] {
  const length = lengthOf(title);
  if (!length) return undefined;
  const { shortUpTo, longFrom } = LENGTH_LIMITS[title.mediaType];
  return length <= shortUpTo ? 'short' : length >= longFrom ? 'long' : 'medium';
}

/** From -1 to 1: calm to intense, and best alone to best shared. */
const GENRE_FEEL = new Map<string, [energy: number, company: number]>([
  ['Action', [1, 0.6]],
  ['Adventure', [0.4, 0.8]],
  ['Animation', [-0.5, 0.8]],
  ['Art', [-0.8, -0.6]],
  ['Biography', [-0.3, -0.6]],
  ['Business', [-0.2, -1]],
  ['Classics', [-0.4, -0.3]],
  ['Comedy', [-0.8, 1]],
  ['Comics', [0.2, 0]],
  ['Contemporary', [-0.5, 0.6]],
  ['Cooking', [-1, 0.5]],
  ['Crime', [0.7, -0.2]],
  ['Documentary', [-0.6, -0.7]],
  ['Drama', [-0.1, -0.9]],
  ['Family', [-0.9, 1]],
  ['Fantasy', [0.1, 0.4]],
  ['Film Noir', [0.4, -0.8]],
  ['History', [-0.1, -0.5]],
  ['Horror', [1, 0.2]],
  ['Music', [-0.6, 0.7]],
  ['Mystery', [0.4, 0]],
  ['Nonfiction', [-0.4, -0.6]],
  ['Philosophy', [-0.5, -1]],
  ['Poetry', [-1, -1]],
  ['Psychology', [-0.3, -0.8]],
  ['Religion', [-0.7, -0.8]],
  ['Romance', [-0.8, -0.2]],
  ['Science', [-0.4, -0.7]],
  ['Science Fiction', [0.5, 0]],
  ['Self-Help', [-0.6, -1]],
  ['Sport', [0.4, 0.7]],
  ['Thriller', [1, -0.2]],
  ['Travel', [-0.8, 0]],
  ['War', [0.8, -0.6]],
  ['Western', [0.4, -0.2]],
  ['Young Adult', [0.1, 0.4]],
]);

function feelOf({ genres }: Title, scale: 0 | 1): number {
  const sum = genres.reduce((total, genre) => total + (GENRE_FEEL.get(genre)?.[scale] ?? 0), 0);
  // A clear fit is enough: beyond it, taste decides.
  return Math.max(-1, Math.min(1, (2 * sum) / (genres.length || 1)));
}

/** On the scorer's scale, where 1 is about the step from a title to one twice as well known. */
const WEIGHTS = { energy: 3, company: 2.2, novelty: 3, length: 12 };

/** What a mood adds to a title's score. */
export function moodBonus(mood: Mood, profile: TasteProfile): (title: Title) => number {
  const favourite = Math.max(0.01, ...profile.genres.values());
  const familiarityOf = (title: Title): number => {
    const shares = title.genres.map(genre => Math.max(0, profile.genres.get(genre) ?? 0));
    const genre = shares.reduce((sum, share) => sum + share, 0) / (shares.length || 1) / favourite;
    return 2 * genre + Math.tanh(2 * Math.max(0, creatorFit(profile, title)));
  };
  const direction = (answer: string | undefined, rising: string): number =>
    answer ? (answer === rising ? 1 : -1) : 0;
  const energy = WEIGHTS.energy * direction(mood.energy, 'high');
  const company = WEIGHTS.company * direction(mood.company, 'together');
  const novelty = WEIGHTS.novelty * direction(mood.novelty, 'familiar');
  return title =>
    energy * feelOf(title, 0) +
    company * feelOf(title, 1) +
    // The scorer already leans to the familiar.
    (novelty && (novelty > 0 ? novelty / 2 : novelty) * familiarityOf(title)) +
    (mood.length && lengthClassOf(title) === mood.length ? WEIGHTS.length : 0);
}
