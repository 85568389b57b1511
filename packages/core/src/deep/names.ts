import type { MediaType, Title } from '../catalog';
import { listInWords, seriesKeyOf } from '../recs';
import type { Found } from './phrases';
import type { Wish } from './wish';
import { BREAK, textOf, type Word } from './words';

/** The catalogue's names. Each takes folded text. */
export interface NameLookup {
  /** The likeliest first. */
  titles(name: string, preferred: MediaType): Title[];
  /** The likeliest creator of a full name or a surname, with any who share their credits and name. */
  creators(
    name: string,
    mediaType: MediaType,
  ): { names: string[]; isWellKnown: boolean } | undefined;
  genre(name: string, mediaType: MediaType): string | undefined;
}

const LONGEST_NAME_WORDS = 14;

/** What `find` makes of the longest opening of `words` that it knows. Punctuation is passed over. */
export function longestOpening<Result>(
  words: readonly Word[],
  find: (name: string, length: number) => Result | undefined,
): { result: Result; length: number } | undefined {
  if (words[0]?.text === BREAK) return undefined;
  for (let length = Math.min(words.length, LONGEST_NAME_WORDS); length > 0; length--) {
    if (words[length - 1]!.text === BREAK) continue;
    const name = textOf(words.slice(0, length).filter(word => word.text !== BREAK));
    const result = find(name, length);
    if (result !== undefined) return { result, length };
  }
  return undefined;
}

const nameOf = ({ name, year }: Title): string => (year ? `${name} (${year})` : name);

export function likeWish(model: Title): Wish {
  const sharesWith = (title: Title): boolean =>
    title.genres.some(genre => model.genres.includes(genre)) ||
    title.creators.some(creator => model.creators.includes(creator));
  return {
    kind: 'like',
    label: `like ${nameOf(model)}`,
    models: [model],
    test: title => !model.genres.length || sharesWith(title),
  };
}

/** For "not X", which rules out its sequels too. */
export function titleWish(named: Title): Wish {
  const series = seriesKeyOf(named);
  return {
    kind: 'title',
    label: `${nameOf(named)} or its series`,
    test: title => seriesKeyOf(title) === series,
  };
}

export function creatorWish(names: string[]): Wish {
  return {
    kind: 'creator',
    label: `by ${listInWords(names, 'or')}`,
    test: ({ creators }) =>
      creators.length ? creators.some(one => names.includes(one)) : undefined,
  };
}

/** Holds for a title whose name or synopsis has each of the words, in the singular or plural. */
export function topicWish(words: readonly Word[], isGuess: boolean): Found {
  const patterns = words.map(({ text }) => {
    const stem =
      text.length > 3
        ? text.replace(/ies$|(?<=[sxz]|[cs]h)es$|(?<!s)s$|(?<=[^aeiou])y$|ie$/, '')
        : text;
    return new RegExp(`\\b${stem}(?:s|es|y|ie|ies)?\\b`, 'i');
  });
  return {
    length: words.length,
    wish: {
      kind: 'topic',
      label: `mentioning “${textOf(words)}”`,
      guess: isGuess ? textOf(words) : undefined,
      test: ({ name, synopsis }) =>
        patterns.every(pattern => pattern.test(name) || pattern.test(synopsis ?? '')),
    },
  };
}
