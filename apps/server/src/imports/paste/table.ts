import { foldText } from '@twinpicks/core';
import Papa from 'papaparse';
import type { Facts } from './notes';
import { numberIn, type RatingHabits, readRating, scaleOf } from './ratings';
import { labelIn } from './vocabulary';

const COLUMN_NAMES = {
  title:
    /^(?:(?:film|movie|show|book) )?(?:title|name)$|^(?:film|movie|show|series|book|tv show)s?$/,
  year: /^(?:release )?year$|^released$/,
  rating: /^(?:my |your )?(?:rating|score|stars|grade)(?: (?:out of )?\d+)?$/,
  creator: /^(?:director|author|creator|writer)s?$|^(?:directed )?by$/,
  state: /^(?:status|state|shelf|watched|seen|read|done|finished)$/,
  type: /^(?:type|kind|format|medium|category)$/,
  other: /^(?:notes?|comments?|date.*|genres?|review|rank|no|link|url|tags|where|platform|imdb.*)$/,
};
type Column = keyof typeof COLUMN_NAMES;

const MAX_ROWS_FOR_SCALE = 500;

export interface TableRow {
  title: string;
  facts: Facts;
  creators?: string[];
}

function cellsOf(line: string, delimiter: string): string[] {
  const cells = /[,;]/.test(delimiter)
    ? (Papa.parse<string[]>(line, { delimiter }).data[0] ?? [])
    : (delimiter === '|' ? line.replace(/^\s*\|/, '') : line).split(delimiter);
  return cells.map(cell => cell.trim());
}

/** A table with a header row: Markdown, cells copied from a spreadsheet, or a few lines of CSV. */
export class Table {
  private bareScale: number | null = null;

  private constructor(
    private readonly delimiter: string,
    private readonly header: string[],
    private readonly columns: (Column | undefined)[],
  ) {}

  /** The table that `lines[at]` heads, if it names a title column and one more that is known. */
  static headedAt(lines: string[], at: number): Table | null {
    const line = lines[at]!;
    const delimiter = ['|', '\t', ';', ','].find(mark => line.includes(mark));
    if (!delimiter || !/title|name|film|movie|show|series|book/i.test(line)) return null;
    const header = cellsOf(line, delimiter);
    const columns = header.map(cell =>
      (Object.keys(COLUMN_NAMES) as Column[]).find(name => COLUMN_NAMES[name].test(foldText(cell))),
    );
    const isRuled = /^[\s|:]*-{2,}/.test(lines[at + 1] ?? '');
    if (!columns.includes('title') || (new Set(columns.filter(Boolean)).size < 2 && !isRuled))
      return null;
    const table = new Table(delimiter, header, columns);
    table.findScale(lines, at + 1);
    return table;
  }

  holds(line: string): boolean {
    return line.includes(this.delimiter);
  }

  read(line: string, habits: RatingHabits): TableRow {
    const cells = cellsOf(line, this.delimiter);
    const cell = (column: Column): string => cells[this.columns.indexOf(column)] ?? '';
    const year = /\b\d{4}\b/.exec(cell('year'))?.[0];
    const titleHeader = this.header[this.columns.indexOf('title')]!;
    return {
      title: cell('title'),
      creators: /\p{L}{2}/u.test(cell('creator')) ? [cell('creator')] : undefined,
      facts: {
        year: year ? Number(year) : undefined,
        rating: readRating(cell('rating'), {
          ...habits,
          bareScale: this.bareScale,
          countsStars: true,
          givesGrades: true,
        }),
        state: this.stateOf(cell('state')),
        mediaType: labelIn(cell('type')).mediaType,
        verb:
          labelIn(titleHeader).mediaType === 'book' ||
          this.header.some(name => /^authors?$/i.test(name))
            ? 'read'
            : undefined,
      },
    };
  }

  /** A column such as "Seen" holds ticks, and one such as "Status" holds words. */
  private stateOf(cell: string): Facts['state'] {
    if (/^(?:y|yes|true|x|\[x\])$|[☑✅✓✔]/i.test(cell)) return 'watched';
    if (/^(?:n|no|false|\[ \])$|[☐⬜❌]/i.test(cell)) return 'watchlist';
    const isTickColumn =
      labelIn(this.header[this.columns.indexOf('state')] ?? '').state === 'watched';
    if (isTickColumn && !/\p{L}/u.test(cell)) return /\d/.test(cell) ? 'watched' : 'watchlist';
    return labelIn(cell).state;
  }

  private findScale(lines: string[], from: number): void {
    const column = this.columns.indexOf('rating');
    if (column < 0) return;
    const values: number[] = [];
    for (const line of lines.slice(from, from + MAX_ROWS_FOR_SCALE)) {
      if (!this.holds(line)) break;
      const cell = cellsOf(line, this.delimiter)[column] ?? '';
      if (cell === this.header[column]) break;
      if (/^[\d.,]+$/.test(cell)) values.push(numberIn(cell) ?? 0);
    }
    const name = this.header[column]!;
    const stated = /\b(100|10|5)\b/.exec(name)?.[1];
    this.bareScale = stated
      ? Number(stated)
      : (scaleOf(values) ?? (/stars/i.test(name) ? 5 : null));
  }
}
