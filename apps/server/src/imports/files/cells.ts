import { foldText, ratingOutOfTen, type MarkState, type MediaType } from '@twinpicks/core';

/** What people and programs write for "no value". */
export const isBlank = (cell: string): boolean =>
  /^([-–—?]*|#?n\/?a|null|none|nan|unrated|unknown|\\N)$/i.test(cell);

/** As an East Asian keyboard types them. NFKC on the whole cell would also take "½" apart. */
export const withNarrowSigns = (cell: string): string =>
  cell.replace(/[！-～]/g, sign => sign.normalize('NFKC'));

export const isYes = (cell: string): boolean => /^(yes|y|true|1|x|[✓✔✅☑]\ufe0f?)$/iu.test(cell);
export const isNo = (cell: string): boolean => /^(no|n|false|0|[✗✘❌☐])$/iu.test(cell);

/** "1995", "1995.0", "1,995", "2008–2013", a whole date, or a year before the common era. */
export function readYear(cell: string): number | null {
  const plain = cell.replace(/^(-?\d)[,.' \u00a0\u202f](\d{3})(?!\d)/, '$1$2').replace('−', '-');
  const year = /^-?\d{1,4}(?=([.,]0+)?$)/.exec(plain) ?? /(?<!\d)[12]\d{3}(?!\d)/.exec(plain);
  return (year && Number(year[0])) || null;
}

export interface WrittenRating {
  value: number;
  /** Where the cell itself gives one, as "8/10" and "★★★★" do. */
  scale?: number;
}

export function readRating(cell: string): WrittenRating | null {
  const text = cell
    .replace(/(?<=[*★⭐]\s?|\d\s)1\/2$/u, '½')
    .replace(/[\s\ufe0f]/g, '')
    .replace(',', '.')
    .toLowerCase();
  if (/^(?=.)[★⭐*]*½?☆*$/u.test(text)) {
    const value = text.replace(/[½☆]/g, '').length + (text.includes('½') ? 0.5 : 0);
    return { value, scale: [...text].length > 5 ? 10 : 5 };
  }
  const [, number, half, outOf, unit] =
    /^\+?(\d*\.?\d+(?:e[+-]?\d\d?)?)(½)?(?:(?:\/|outof|of)(\d+)(?:stars?)?|(%|stars?|[★⭐]))?$/u.exec(
      text,
    ) ?? [];
  if (!number) return null;
  const value = Number(number) + (half ? 0.5 : 0);
  const scale = outOf ? Number(outOf) : unit ? (unit === '%' ? 100 : 5) : undefined;
  return scale === undefined || (scale && ratingOutOfTen(value, scale)) ? { value, scale } : null;
}

const STATE_WORDS: [RegExp, MarkState][] = [
  [/^(watched|seen|read|finished|completed?|done)$/, 'watched'],
  [/^(watch ?list|wish ?list|planned|planning|tbr|un(watched|read|seen))$/, 'watchlist'],
  [/^((want|plan) )?to (watch|read|see)$|^not (watched|read|seen|started)$/, 'watchlist'],
  [/^((currently )?(watching|reading)|in progress|started)$/, 'watching'],
  [/^skipped$/, 'skipped'],
];

export function readState(cell: string): MarkState | undefined {
  const text = foldText(cell);
  return STATE_WORDS.find(([pattern]) => pattern.test(text))?.[1];
}

const SHELF_WORDS: [RegExp, MarkState][] = [
  [/(not|didnt|never) finish|unfinished|dnf|abandon|drop|gave up|quit/, 'skipped'],
  [/\b(not|never|havent|want|wanna|need|should|must|plan|to (be|read|watch|see))\b/, 'watchlist'],
  [/\b(on hold|paused|ongoing|caught up|re ?(watching|reading))\b/, 'watching'],
  [
    /\b(seen|saw|viewed|read|watched|finished|re ?(watch(ed)?|read)|loved|(dis)?liked|hated|favou?rites?|once|twice)\b/,
    'watched',
  ],
];

/** What a shelf of the user's own most likely means. */
export function likelyStateOfShelf(shelf: string): MarkState {
  const text = foldText(shelf);
  return SHELF_WORDS.find(([pattern]) => pattern.test(text))?.[1] ?? 'watchlist';
}

export type TitleKind = MediaType | 'episode' | 'other';

/** IMDb translates its types, so the commoner languages' words stand here too. */
const KIND_WORDS: [RegExp, TitleKind][] = [
  [/game|podcast|spiel|jeu|juego|gioco/, 'other'],
  [/episod|folge|aflevering|odcinek|avsnitt/, 'episode'],
  [/movie|film|pelicula/, 'movie'],
  [/seri|show|^tv$/, 'tv'],
  [/book|novel/, 'book'],
];

export function readKind(cell: string): TitleKind | undefined {
  const text = foldText(cell);
  return KIND_WORDS.find(([pattern]) => pattern.test(text))?.[1];
}

export const readNumericId = (cell: string): string | undefined =>
  /^\d+(?=([.,]0+)?$)/.exec(cell)?.[0];

/** Goodreads wraps it as ="0440238145", and a spreadsheet writes it as any other number. */
export function readIsbn(cell: string): string | undefined {
  const digits = cell.replace(/[.,]0{1,2}$|[="'\s,.-]/g, '');
  return /^(\d{13}|\d{7,9}[\dx])$/i.test(digits) ? digits.padStart(10, '0') : undefined;
}

/** A leading apostrophe keeps a cell from being run as a formula, or turned into a date. */
export const guardCell = (text: string): string =>
  /^['=+\-@\s]|^0\d|^\d[\d\s]*[/:.,e-][\d\s/:.,-]*\d$/i.test(text) ? `'${text}` : text;

/** A spreadsheet may have dropped the guard, so one that guards nothing is part of the name. */
export function unguardCell(cell: string): string {
  const text = cell.slice(1);
  return cell.startsWith("'") && guardCell(text) === cell ? text : cell;
}
