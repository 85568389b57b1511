import { foldText } from '@twinpicks/core';
import { NUMERALS } from '../../catalog/numerals';

/** A name, reduced to what different spellings of it share. */
export interface Name {
  text: string;
  /** Without case, accents, punctuation or spaces. */
  exact: string;
  /** Also without articles or "and", and with one spelling for numbers and common short forms. */
  words: string[];
  /** The words, run together. */
  key: string;
  hasArticle: boolean;
  /** It starts with a sign that sets it apart: "#Alive". */
  hasSign: boolean;
}

/** A name without its subtitle, or a subtitle alone. */
export interface NamePart {
  side: 'head' | 'tail';
  name: Name;
  /** The number of the sequel or volume that was cut off, as in "Dune: Part Two". */
  lostNumber: string | undefined;
}

const MAX_NAME_LENGTH = 300;
const MAX_CUTS = 4;

const ARTICLES = new Set(['the', 'a', 'an']);
const SEQUEL_WORDS = new Set('part pt vol volume episode ep chapter book no'.split(' '));
const ORDINALS = 'first second third fourth fifth sixth seventh eighth ninth tenth'.split(' ');
const SPELLINGS = new Map<string, string>([
  ...[...NUMERALS].map(([form, [digits]]) => [form, digits!] as const),
  ...ORDINALS.map((word, at) => [word, `${at + 1}${['st', 'nd', 'rd'][at] ?? 'th'}`] as const),
  ...Object.entries({
    doctor: 'dr',
    mister: 'mr',
    saint: 'st',
    versus: 'vs',
    brothers: 'bros',
    n: 'and',
    plus: 'and',
    grey: 'gray',
    twenty: '20',
    twentieth: '20th',
    forty: '40',
    fifty: '50',
    hundred: '100',
  }),
]);

const TRAILING_ARTICLE = /^(.+?), (the|an?|l[aeo]s?|el|il|der|die|das)\s*(:.*)?$/i;
const SUBTITLE_MARK =
  /:\s|\s[-–—]\s|[–—]|\s\(|[,;]? or(?::|,?(?= (?:the|an?|how) )) |, (?=part |vol)/gi;
/** The maker's name before the title's own: "Bram Stoker's Dracula". */
const MAKER_MARK = /(?<=^(?:\S+ ){1,3}\S+(?:s['’]|['’]s)) /g;
const SERIES_SUFFIX = /\s\((?=[^()]*(?:#|\b(?:book|series|trilogy|saga|classics)\b))[^()]*\)\s*$/i;

export const isNumber = (word: string): boolean => /^\d+$/.test(word);

function spell(word: string): string {
  const known = SPELLINGS.get(word);
  if (known) return known;
  // British and American spellings: colour, theatre.
  return word.length < 6 ? word : word.replace(/(?<=..)our/, 'or').replace(/tre$/, 'ter');
}

function readName(source: string): Name {
  const cut = source.slice(0, MAX_NAME_LENGTH);
  const text = cut.includes(',') ? cut.replace(TRAILING_ARTICLE, '$2 $1$3') : cut;
  const folded = foldText(text).split(' ');
  const spelled = folded.map(spell);
  const kept = spelled.filter(
    (word, at) =>
      !ARTICLES.has(word) &&
      word !== 'and' &&
      !(at && SEQUEL_WORDS.has(word) && isNumber(spelled[at + 1] ?? '')),
  );
  const words = kept.length ? kept : spelled;
  // A name of signs alone, such as "$", has nothing left once folded.
  const hasSign = /^[#@$]/.test(text);
  const exact = `${hasSign ? text[0] : ''}${folded.join('')}` || text.trim();
  return {
    text,
    exact,
    words,
    key: words.join('') || exact,
    hasArticle: ARTICLES.has(folded[0]!),
    hasSign,
  };
}

function sequelNumberIn({ text, words }: Name): string | undefined {
  if (words.length === 1) return words.find(isNumber);
  const spelled = foldText(text).split(' ').map(spell);
  return spelled.find((word, at) => isNumber(word) && SEQUEL_WORDS.has(spelled[at - 1] ?? ''));
}

function partsOf({ text }: Name): NamePart[] {
  if (!/[-–—:(,'’]| or /i.test(text)) return [];
  const marks = [...text.matchAll(SUBTITLE_MARK), ...text.matchAll(MAKER_MARK)];
  return marks.slice(0, MAX_CUTS).flatMap((mark): NamePart[] => {
    const head = readName(text.slice(0, mark.index));
    const tail = readName(text.slice(mark.index + mark[0].length));
    if (!head.words[0] || !tail.words[0]) return [];
    const subtitle: NamePart = { side: 'tail', name: tail, lostNumber: undefined };
    if (mark[0] === ' ') return [subtitle];
    return [{ side: 'head', name: head, lostNumber: sequelNumberIn(tail) }, subtitle];
  });
}

/** Book sites add the series to a name: "Catching Fire (The Hunger Games, #2)". */
function withoutSeries(text: string): string {
  return text.includes('(') ? text.slice(0, MAX_NAME_LENGTH).replace(SERIES_SUFFIX, '') : text;
}

export interface WholeName extends Name {
  parts: NamePart[];
}

/** The distinct names among a title's or a query's spellings. */
export function readNames(texts: string[], isBook: boolean): WholeName[] {
  const distinct = new Set(isBook ? texts.map(withoutSeries) : texts);
  return [...distinct]
    .map(readName)
    .filter(name => name.key)
    .map(name => Object.assign(name, { parts: partsOf(name) }));
}
