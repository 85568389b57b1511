import { foldText, type MediaType } from '@twinpicks/core';

/** `current` becomes watching or reading once the title's type is known. */
export type NotedState = 'watched' | 'watchlist' | 'current' | 'dropped';

/** What a heading, a tag or a table cell can say of the titles that it covers. */
export interface Label {
  state?: NotedState;
  mediaType?: MediaType;
  /** Set by verbs: "to read" is about books, and "to watch" is not. */
  verb?: 'watch' | 'read';
}

const wordSet = (text: string): Set<string> => new Set(text.trim().split(/\s+/));

const TYPE_WORDS: [MediaType, Set<string>][] = [
  ['movie', wordSet('film films movie movies cinema flicks')],
  ['tv', wordSet('tv television telly show shows series miniseries sitcoms kdramas boxsets')],
  ['book', wordSet('book books novel novels audiobook audiobooks fiction nonfiction')],
];

/** The first that fits decides, so "not seen" comes before "seen". */
const STATE_PHRASES: [NotedState, RegExp][] = [
  ['dropped', /\b(dnf|dropped|abandoned|gave up|(did not|didnt|couldnt|never) finish(ed)?)\b/],
  [
    'watchlist',
    /\b(to (watch|see|read|do|be)|(not|havent|never|must|should)( yet)? (watch|see|read|start)\w*|(watch|reading|wish) ?list|un(watched|seen|read)|tbr|tbw|to(do|watch|read)|backlog|queued?|up next|next up|later|planned|wanna|want|someday|upcoming|rec(s|ommendations|ommended))\b/,
  ],
  ['current', /\b(watching|reading|currently|current|in progress|ongoing|started|halfway)\b/],
  [
    'watched',
    /\b((re)?watched|seen|(re)?read|finished|done|completed?|favou?rites?|favs|faves|loved|(dis)?liked|hated|(didnt|did not) (like|enjoy)|enjoyed|diary|log)\b/,
  ],
];

export const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
const DATE_WORD = new RegExp(`^(?:${MONTH}|(?:19|20)\\d\\ds?|\\d0s)$`);

const HEADING_WORDS = wordSet(`
  my our i ive im we weve have had am are is the a of in on for from with and or that this these
  so far all time ever already still yet now right need needs plan watch see list lists stuff things
  best top great good new old other others more misc last next year month week weekend recently
  recent again up be notes ideas spring summer autumn fall winter night title titles what rewatch
  action adventure animation animated anime classic classics comedy comedies crime documentary
  documentaries docs drama dramas family fantasy foreign history horror kids musicals mystery non
  romance romcoms sci fi scifi science thriller thrillers war western westerns
  netflix prime disney hulu hbo iplayer kindle audible library`);

/** Words that mark a remark, as against a subtitle or a person's name. */
const REMARK_WORDS = wordSet(`
  i ive im id my we our it its was wasnt is isnt were too very really pretty quite so not didnt dont
  but just still again maybe probably definitely apparently says said told thanks via per with
  great good bad amazing awesome brilliant excellent fantastic fun funny boring slow long overrated
  underrated masterpiece classic best worst meh ok okay fine decent solid weird sad scary beautiful
  terrible awful wow lol love loved liked hated enjoyed cried fav fave favourite favorite must
  recommended recommendation rec suggested rewatch rewatched reread watch watched seen saw read
  twice finally ending soundtrack cinema theater theatre imax plane dvd bluray netflix prime amazon
  disney hulu hbo bbc itv iplayer youtube mubi kindle audible paperback hardcover library borrowed owned club
  directors extended uncut remastered dubbed subbed subtitles original remake trailer starring`);

const wordsOf = (text: string): string[] => foldText(text).split(' ').filter(Boolean);

const typeOf = (word: string): MediaType | undefined =>
  TYPE_WORDS.find(([, words]) => words.has(word))?.[0];

/** The state and media type that a few words name, whatever else they say. */
export function labelIn(text: string): Label {
  const folded = foldText(text);
  const types = new Set(
    folded
      .replace('science fiction', '')
      .split(' ')
      .flatMap(word => typeOf(word) ?? []),
  );
  // "Book series" are books, whereas "films and series" may be either.
  if (/\b(book|film|movie) series\b/.test(folded)) types.delete('tv');
  const reads = /\b((to|re|un)?read(ing)?|tbr)\b/.test(folded);
  const watches = /watch|\bseen?\b/.test(folded);
  return {
    state: STATE_PHRASES.find(([, phrase]) => phrase.test(folded))?.[0],
    mediaType: types.size === 1 ? [...types][0] : undefined,
    verb: reads === watches ? undefined : reads ? 'read' : 'watch',
  };
}

/** Whether every word is one that headings are made of: "Films to watch in 2024", "Horror". */
export function isHeadingWording(text: string): boolean {
  const folded = foldText(text.replace(/\(\d+\)|(?<=\btop) \d+/gi, ''));
  const rest = STATE_PHRASES.reduce(
    (left, [, phrase]) => left.replace(new RegExp(phrase, 'g'), ' '),
    folded,
  );
  return (
    /\p{L}/u.test(folded) &&
    wordsOf(rest).every(word => HEADING_WORDS.has(word) || typeOf(word) || DATE_WORD.test(word))
  );
}

/** Whether a remark tells namesakes apart in a way that the catalogue cannot check. */
export function namesVersion(text: string): boolean {
  return /\b(?:remake|reboot|sequel|prequel|live.action|(?:new|old|other|second|third) one|version)\b/i.test(
    text,
  );
}

export function soundsLikeRemark(text: string): boolean {
  return wordsOf(text).some(word => REMARK_WORDS.has(word));
}

/** The type that a label gives to titles which would otherwise be taken as `current`. */
export function typeUnder({ mediaType, verb }: Label, current: MediaType): MediaType {
  if (mediaType) return mediaType;
  if (verb === 'read') return 'book';
  return verb === 'watch' && current === 'book' ? 'movie' : current;
}
