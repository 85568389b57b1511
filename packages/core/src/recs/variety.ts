import { foldText, type TitleSummary } from '../catalog';

/** Titles between two of one series or creator. */
const APART = 3;
const LONGEST_GENRE_RUN = 3;
/** How far down the list a title is looked for that breaks a run. */
const LOOKAHEAD = 1000;

/** How many of the titles already shown bear on the next one. */
export const VARIETY_MEMORY = Math.max(APART, LONGEST_GENRE_RUN);

const seriesKeys = new WeakMap<TitleSummary, string>();

/** A guess at a title's series, from the first words of its name: "Rocky II" gives "rocky". */
export function seriesKeyOf(title: TitleSummary): string {
  let key = seriesKeys.get(title);
  if (key === undefined) {
    const [first, ...rest] = foldText(title.name.split(/[:(]/)[0] || title.name)
      .split(' ')
      .filter(word => !/^(the|an?|of|and)$/.test(word));
    const second = rest.find(word => !/^(\d+|[ivx]+|part|vol|chapter)$/.test(word));
    key = second ? `${first} ${second}` : (first ?? title.name);
    seriesKeys.set(title, key);
  }
  return key;
}

const areKin = (a: TitleSummary, b: TitleSummary): boolean =>
  seriesKeyOf(a) === seriesKeyOf(b) || a.creators.some(creator => b.creators.includes(creator));

function runningGenres(shown: readonly TitleSummary[], exempt: readonly string[]): string[] {
  const run = shown.slice(-LONGEST_GENRE_RUN);
  if (run.length < LONGEST_GENRE_RUN) return [];
  return run[0]!.genres.filter(
    genre => !exempt.includes(genre) && run.every(title => title.genres.includes(genre)),
  );
}

export interface VarietyOptions {
  /** The titles that were shown last. */
  after?: readonly TitleSummary[];
  /** Genres that were asked for, and so may run. */
  askedGenres?: readonly string[];
}

/**
 * The first `count` of `ranked`, passing over a title while it would be more of the same. It reads
 * no further into `ranked` than it must.
 */
export function takeVaried<T extends TitleSummary>(
  ranked: Iterable<T>,
  count: number,
  { after = [], askedGenres = [] }: VarietyOptions = {},
): T[] {
  const unread = ranked[Symbol.iterator]();
  const waiting: T[] = [];
  const shown = [...after];
  const taken: T[] = [];
  const readNext = (): boolean => {
    if (taken.length + waiting.length >= count + LOOKAHEAD) return false;
    const next = unread.next();
    if (!next.done) waiting.push(next.value);
    return !next.done;
  };
  const findWaiting = (fits: (title: T) => boolean): number => {
    for (let at = 0; at < waiting.length || readNext(); at++) if (fits(waiting[at]!)) return at;
    return -1;
  };
  while (taken.length < count && (waiting.length || readNext())) {
    const recent = shown.slice(-APART);
    const running = runningGenres(shown, askedGenres);
    const isNoKin = (title: T): boolean => !recent.some(other => areKin(title, other));
    const breaksRun = (title: T): boolean => !running.some(genre => title.genres.includes(genre));
    let at = findWaiting(title => breaksRun(title) && isNoKin(title));
    if (at < 0) at = waiting.findIndex(isNoKin);
    if (at < 0) at = Math.max(0, waiting.findIndex(breaksRun));
    const [next] = waiting.splice(at, 1);
    taken.push(next!);
    shown.push(next!);
  }
  return taken;
}

const MOST_KIN_AMONG_PICKS = 2;

/** The first `count` of `ranked`, with no more than two of a series or creator while others remain. */
export function takePicks<T extends TitleSummary>(ranked: readonly T[], count: number): T[] {
  const picks: T[] = [];
  for (const title of ranked) {
    if (picks.length === count) return picks;
    if (picks.filter(pick => areKin(pick, title)).length < MOST_KIN_AMONG_PICKS) picks.push(title);
  }
  const spare = ranked.filter(title => !picks.includes(title)).slice(0, count - picks.length);
  return ranked.filter(title => picks.includes(title) || spare.includes(title));
}
