import type { MediaType } from '../catalog';
import { creatorWish, titleWish, topicWish, type NameLookup } from './names';
import { CARRIES_NEGATION, LATE_NEGATION, NEGATION } from './negation';
import type { Found } from './phrases';
import { genreWish } from './phrases/genres';
import { NUMBER } from './phrases/numbers';
import { eitherWish, type Wish } from './wish';
import { readMediaNoun, WishFinder } from './wish-finder';
import { BREAK, isFiller, opening, splitWords, textOf, wordCount, type Word } from './words';

export interface QuestionReading {
  mediaType: MediaType;
  wishes: Wish[];
  /** Words that had no effect. */
  unread: string[];
}

/** Turns of phrase whose words would otherwise be taken for a negation, a "like" or a media type. */
const IDIOM = opening(
  '(?:id|wed|would|feel|feeling) (?:like|love)|show (?:me|us)|why not|(?:no|much|little|some) time(?! travel)|(?:dont|wouldnt) (?:mind|know|say no to)|dont care(?! for)|not sure|' +
    `cant (?:go wrong|decide|choose|wait|beat|sleep|get enough)|(?:${NUMBER}) (?:year|yr)s? olds?|` +
    '(?:not|never|havent|hasnt) (?:yet |already )?(?:seen|watched|read)|watch(?:ed|ing)?',
);
const LIKE = opening(
  '(?:similar|close|akin) to|(?:vein|style|spirit|lines|fans?|reminiscent|reminds? me) of|' +
    'liked?|loved?|enjoyed|adored?|such as',
);
const UNLIKE = opening('unlike|different (?:from|to)');
const BY = opening('(?:by|director|author|filmmaker)(?: the)?');
const ABOUT = opening('(?:about|involving|featuring|starring|set (?:in|on|during))(?: an?| the)?');
const WITH = opening('with');
/** What may stand between two wishes of a list. */
const JOINER = /^(?:, )?(or|and|nor|,)(?: (?:an?|the|anything|maybe|from|by|on))*$/;
const ENDS_NEGATION = [BREAK, 'but', 'just', 'only', 'maybe', 'give'];

class Reader {
  readonly wishes: Wish[] = [];
  readonly unread: string[] = [];
  namedType?: MediaType;
  private at = 0;
  private isNegating = false;
  /** Where the last wish ended. */
  private lastEnd = 0;

  constructor(
    private readonly words: Word[],
    private readonly finder: WishFinder,
  ) {
    while (this.at < words.length) this.at += this.step(words.slice(this.at));
  }

  /** Reads what `rest` opens with, and gives how many words that took. */
  private step(rest: Word[]): number {
    const lengthOf = (pattern: RegExp): number => {
      const match = pattern.exec(textOf(rest));
      return match ? wordCount(match[0]) : 0;
    };
    const idiom = lengthOf(IDIOM);
    if (idiom) return idiom;
    const isPreference = this.isPreference(rest);
    const found = isPreference ? undefined : this.findWish(rest, lengthOf);
    if (found) return this.take(found);

    const negation = isPreference ? 1 : lengthOf(NEGATION);
    if (negation) {
      this.isNegating = true;
      return negation;
    }
    const noun = readMediaNoun(rest);
    if (noun) {
      if (!this.isNegating) this.namedType ??= noun.type;
      return noun.length;
    }
    const { text, typed } = rest[0]!;
    if (!isFiller(text)) this.unread.push(typed);
    const endsNegation = isFiller(text)
      ? ENDS_NEGATION.includes(text)
      : !lengthOf(CARRIES_NEGATION);
    if (endsNegation) this.isNegating = false;
    return 1;
  }

  /** "Comedy over drama". */
  private isPreference(rest: Word[]): boolean {
    return (
      rest[0]!.text === 'over' &&
      this.lastEnd === this.at &&
      this.wishes.at(-1)?.kind === 'genre' &&
      this.finder.phrase(rest.slice(1))?.wish.kind === 'genre'
    );
  }

  private findWish(rest: Word[], lengthOf: (pattern: RegExp) => number): Found | undefined {
    const { finder } = this;
    const after = (cue: RegExp, find: (words: Word[]) => Found | undefined): Found | undefined => {
      const length = lengthOf(cue);
      const found = length ? find(rest.slice(length)) : undefined;
      return found && { ...found, length: length + found.length };
    };
    const likeOrBy = (words: Word[]): Found | undefined =>
      longer(finder.title(words, 'like'), finder.creator(words, false)) ??
      finder.titleOfType(words);
    const unlike = after(UNLIKE, likeOrBy);
    if (unlike) this.isNegating = true;
    return (
      unlike ??
      longer(finder.phrase(rest), this.listedName(rest)) ??
      after(LIKE, likeOrBy) ??
      after(BY, words => finder.creator(words, true) ?? this.unknownCreator(words)) ??
      after(ABOUT, words => this.topic(words, rest[0]!.text === 'set')) ??
      // Someone whom a film is "with" acts in it, even if they have also directed.
      after(WITH, words => finder.creator(words, false) && this.topic(words, false)) ??
      finder.catalogueGenre(rest) ??
      this.bareName(rest) ??
      (this.isNegating && lengthOf(CARRIES_NEGATION) ? undefined : finder.qualifier(rest))
    );
  }

  /** A name that a negation, or a list of names, leads one to expect. */
  private listedName(rest: Word[]): Found | undefined {
    const { finder } = this;
    const last = this.wishes.at(-1);
    const isListed = ['or', 'and', 'nor'].includes(this.joiner() ?? '') || rest[0]!.isProper;
    if (!this.isNegating && this.joiner() && isListed && last?.kind === 'like') {
      const title = finder.title(rest, 'like');
      return title && title.length > (finder.phrase(rest)?.length ?? 0) ? title : undefined;
    }
    const goesOn = last?.isNegated && this.joiner() && isListed;
    if (!this.isNegating && !goesOn) return undefined;
    const title = finder.title(rest, 'title');
    // "No zombies" rules out a subject, not the film of that name.
    const isName =
      title && (title.length > 1 || rest[0]!.isProper || this.words[this.at - 1]?.text === 'not');
    const run = finder.freeRun(rest);
    const isSubject =
      run.length &&
      /^(no|without|avoid|hates?|dislikes?|or|nor)$/.test(this.words[this.at - 1]!.text);
    return (
      longer(finder.creator(rest, false), isName ? title : undefined) ??
      finder.catalogueGenre(rest) ??
      (isSubject ? topicWish(run, false) : undefined)
    );
  }

  private bareName(rest: Word[]): Found | undefined {
    const found = this.finder.creator(rest, false);
    const isCued = rest[0]!.isProper || this.at === 0 || this.wishes.at(-1)?.kind === 'creator';
    return found && (found.length > 1 || isCued || this.finder.qualifier(rest)) ? found : undefined;
  }

  /** Nothing will fit, which is the true answer. */
  private unknownCreator(words: Word[]): Found | undefined {
    const run = this.finder.freeRun(words);
    if (!run[0]?.isProper) return undefined;
    return { wish: creatorWish([run.map(word => word.typed).join(' ')]), length: run.length };
  }

  private topic(words: Word[], isSetting: boolean): Found | undefined {
    // "Set in the 1980s" says nothing of when it was made.
    const phrase = isSetting ? this.finder.phrase(words) : undefined;
    const run = phrase ? words.slice(0, phrase.length) : this.finder.freeRun(words);
    return run.length && !this.finder.catalogueGenre(run) ? topicWish(run, false) : undefined;
  }

  private joiner(): string | undefined {
    if (!this.wishes.length) return undefined;
    return JOINER.exec(textOf(this.words.slice(this.lastEnd, this.at)))?.[1];
  }

  private take({ wish, length }: Found): number {
    const last = this.wishes.at(-1);
    const ahead = textOf(this.words.slice(this.at + length));
    // In "a, b or c", the commas mean what the last joiner does.
    const joiner =
      this.joiner() === BREAK ? /^(?:, \S+ )*(?:, )?(or|nor|and) /.exec(ahead)?.[1] : this.joiner();
    const isSameKind = last?.kind === wish.kind;
    // "I hate gore and horror".
    const isNextSubject = joiner === 'and' && last?.kind === 'topic' && wish.kind === 'genre';
    const late = LATE_NEGATION.exec(ahead)?.[0];
    const isNegated =
      this.isNegating ||
      !!late ||
      (last?.isNegated && (joiner === 'or' || (!!joiner && (isSameKind || isNextSubject))));
    const isChoice = joiner === 'or' || ['creator', 'like', 'services'].includes(wish.kind);
    if (isNegated) this.wishes.push({ ...wish, isNegated, guess: undefined });
    else if (isSameKind && isChoice && !last.isNegated)
      this.wishes.push(eitherWish(this.wishes.pop()!, wish));
    else this.wishes.push(wish);
    if (!isNegated) this.finder.context.model ??= wish.models?.[0];
    this.isNegating = false;
    this.lastEnd = this.at + length + (late ? wordCount(late) : 0);
    return this.lastEnd - this.at;
  }
}

function longer(a: Found | undefined, b: Found | undefined): Found | undefined {
  return b && b.length > (a?.length ?? 0) ? b : a;
}

/** "Nothing like X" rules out X's genres, but for those that the question asks for. */
function spellOutUnlike(wish: Wish, wishes: Wish[]): Wish[] {
  if (wish.kind !== 'like' || !wish.isNegated) return [wish];
  const model = wish.models![0]!;
  const asked = wishes.filter(other => other.kind === 'genre' && !other.isNegated);
  const genres = model.genres.filter(genre => !asked.some(({ label }) => label.includes(genre)));
  const ruledOut = [titleWish(model), ...(genres.length ? [genreWish(genres)] : [])];
  return ruledOut.map(one => ({ ...one, isNegated: true }));
}

function impliedType(question: string, { wishes }: Reader, fallback: MediaType): MediaType {
  if (/\b(pages?|poe(try|ms)|memoirs?|cookbooks?|non-? ?fiction|author)\b/i.test(question))
    return 'book';
  if (/\b(sitcoms?|docuseries)\b/i.test(question)) return 'tv';
  const type =
    wishes.find(wish => wish.models && !wish.isNegated)?.models![0]!.mediaType ?? fallback;
  const isForScreen =
    /\b(watch|minutes?|hours?|directed)\b/i.test(question) ||
    wishes.some(wish => wish.kind === 'services');
  return type === 'book' && isForScreen ? 'movie' : type;
}

/** What a question asks for. `mediaType` is the one to take where it names none. */
export function readQuestion(
  question: string,
  lookup: NameLookup,
  { mediaType, thisYear }: { mediaType: MediaType; thisYear: number },
): QuestionReading {
  const words = splitWords(question);
  const readAs = (type: MediaType): Reader =>
    new Reader(words, new WishFinder(lookup, { mediaType: type, thisYear }));
  // Names and lengths depend on the media type, which may be named after them.
  const first = readAs(mediaType);
  const type = first.namedType ?? impliedType(question, first, mediaType);
  const { wishes, unread } = type === mediaType ? first : readAs(type);
  return { mediaType: type, wishes: wishes.flatMap(wish => spellOutUnlike(wish, wishes)), unread };
}
