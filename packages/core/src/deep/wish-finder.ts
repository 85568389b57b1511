import type { MediaType, Title } from '../catalog';
import {
  creatorWish,
  likeWish,
  longestOpening,
  titleWish,
  topicWish,
  type NameLookup,
} from './names';
import { NEGATION } from './negation';
import { readPhrase, type Found } from './phrases';
import { genreWish } from './phrases/genres';
import type { PhraseContext } from './phrases/phrase';
import { BREAK, isFiller, opening, textOf, wordCount, type Word } from './words';

const MEDIA_NOUNS: [MediaType, RegExp][] = [
  ['movie', opening('films?|movies?|flicks?')],
  [
    'tv',
    opening(
      'tv(?: shows?| series)?|television|shows?(?! me| us)|(?:mini ?)?series|box ?sets?|episodes?|binge',
    ),
  ],
  ['book', opening('books?|novels?|novellas?|reads?|reading')],
];

export function readMediaNoun(
  words: readonly Word[],
): { type: MediaType; length: number } | undefined {
  for (const [type, pattern] of MEDIA_NOUNS) {
    const match = pattern.exec(textOf(words));
    if (match) return { type, length: wordCount(match[0]) };
  }
  return undefined;
}

/** Some are also surnames. */
const NATIONALITY = opening('french|english|irish|scottish|welsh|german|dutch|british');

/** No record says whether a title is these, and a synopsis that uses the word proves nothing. */
const TONE = opening(
  'dark|gritty|light|heavy|slow|fast|paced|clever|smart|cosy|cozy|uplifting|sad|happy|gripping|cheesy|' +
    'weird|quirky|epic|easy|gentle|serious|silly|proper|solid|big|cool|beautiful|underrated|popular|date',
);

/** Finds the wish that some words open with, in one way or another. */
export class WishFinder {
  constructor(
    private readonly lookup: NameLookup,
    readonly context: PhraseContext,
  ) {}

  phrase(words: readonly Word[]): Found | undefined {
    return readPhrase(words, this.context);
  }

  catalogueGenre(words: readonly Word[]): Found | undefined {
    const found = longestOpening(words, name => this.lookup.genre(name, this.context.mediaType));
    return found && { wish: genreWish([found.result]), length: found.length };
  }

  /** A word that means nothing here, and so may be part of a name or a topic. */
  isFree(words: readonly Word[]): boolean {
    const text = textOf(words);
    if (!words[0] || isFiller(words[0].text) || /^watch(ed|ing)?\b/.test(text)) return false;
    return !NEGATION.test(text) && !readMediaNoun(words) && !this.phrase(words);
  }

  freeRun(words: readonly Word[]): Word[] {
    let length = 0;
    while (this.isFree(words.slice(length))) length++;
    return words.slice(0, length);
  }

  title(
    words: readonly Word[],
    as: 'like' | 'title',
    type = this.context.mediaType,
  ): Found | undefined {
    const found = longestOpening(words, (name, length): Title[] | undefined => {
      const taken = words.slice(0, length);
      const hasCapital = taken.some(word => word.isProper);
      // "Not scary" and "like it" name no title, though there are films of those names.
      const isOrdinary = !taken.some((_, at) => this.isFree(words.slice(at)));
      const isOnePhrase = this.phrase(words)?.length === length;
      if (as === 'title' && isOnePhrase) return undefined;
      const isYear = isOnePhrase && /^\d{4}$/.test(name);
      if (isOrdinary && !hasCapital && !isYear && (isOnePhrase || !this.isFullName(taken)))
        return undefined;
      if (words[length]?.isProper && this.isFree(words.slice(length))) return undefined;
      const titles = this.lookup.titles(name, type);
      return titles.length ? titles : undefined;
    });
    if (!found) return undefined;
    const [said = '', year] =
      /^(?:, )?(\d{4})(?: ,)?(?= |$)/.exec(textOf(words.slice(found.length))) ?? [];
    const ofYear = found.result.find(title => title.year === Number(year));
    const title = ofYear ?? found.result[0]!;
    return {
      wish: as === 'like' ? likeWish(title) : titleWish(title),
      length: found.length + (ofYear ? wordCount(said) : 0),
    };
  }

  /** "The book Dune", which says nothing of the media type that is wanted. */
  titleOfType(words: readonly Word[]): Found | undefined {
    const noun = words[0]?.text === 'the' ? readMediaNoun(words.slice(1)) : undefined;
    const found = noun && this.title(words.slice(1 + noun.length), 'like', noun.type);
    return found && { ...found, length: 1 + noun.length + found.length };
  }

  /** `isSure` says that a name must follow. Otherwise a lone word has to look like one. */
  creator(words: readonly Word[], isSure: boolean): Found | undefined {
    const found = longestOpening(words, (name, length) => {
      const find = (text: string): ReturnType<NameLookup['creators']> =>
        this.lookup.creators(text, this.context.mediaType);
      if (!words.slice(0, length).some((_, at) => this.isFree(words.slice(at)))) return undefined;
      const creator = find(name) ?? find(name.replace(/s$/, ''));
      if (!creator || length > 1) return creator?.names;
      if (words[1]?.isProper && this.isFree(words.slice(1))) return undefined;
      return isSure || (creator.isWellKnown && !NATIONALITY.test(name)) ? creator.names : undefined;
    });
    return found && { wish: creatorWish(found.result), length: found.length };
  }

  /** A free word that qualifies what follows, as in "a heist thriller". */
  qualifier(words: readonly Word[]): Found | undefined {
    if (TONE.test(textOf(words))) return undefined;
    const run = this.freeRun(words);
    const next = words.slice(run.length);
    const isBeforeNoun = readMediaNoun(next) ?? this.phrase(next)?.wish.kind === 'genre';
    return run.length && isBeforeNoun ? topicWish(run, true) : undefined;
  }

  private isFullName(words: readonly Word[]): boolean {
    return words.filter(({ text }) => text !== BREAK && !isFiller(text)).length > 1;
  }
}
