import { absorbDraft, type Draft } from '../draft';
import type { MatchedDraft, RowMatch, RowMatcher } from './row-matcher';

/** A row waits as JSON, in a third of the memory, unless a repeat has changed it. */
type HeldRow = MatchedDraft | string;

const open = (row: HeldRow): MatchedDraft =>
  typeof row === 'string' ? (JSON.parse(row) as MatchedDraft) : row;

const areTwoFilms = (one: Draft, other: Draft): boolean =>
  !!one.link && !!other.link && one.link !== other.link && one.query.year !== other.query.year;

/** The review's rows as they are found, with the repeats of a title folded into its first. */
export class RowList {
  records = 0;
  private readonly rows: HeldRow[] = [];
  private readonly placeByKey = new Map<string, number>();

  constructor(private readonly matcher: RowMatcher) {}

  get length(): number {
    return this.rows.length;
  }

  /** Rows that are not matched are folded where their `spelling` is the same. */
  add(draft: Draft, match: RowMatch, spelling?: string): void {
    this.records += draft.lines.length;
    const key = match.titleId ?? spelling;
    const row = { draft, ...match };
    const place = key ? this.placeByKey.get(key) : undefined;
    if (place !== undefined) {
      const earlier = (this.rows[place] = open(this.rows[place]!));
      if (!areTwoFilms(earlier.draft, draft)) return absorbDraft(earlier.draft, draft);
      this.matcher.settleRivals(earlier, row);
    }
    if (key && !draft.hasNamesake) this.placeByKey.set(key, this.rows.length);
    this.rows.push(JSON.stringify(row));
  }

  slice(from: number, to: number): MatchedDraft[] {
    return this.rows.slice(from, to).map(open);
  }
}
