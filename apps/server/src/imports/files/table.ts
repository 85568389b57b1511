import Papa from 'papaparse';
import { UnreadableUpload } from './refusal';

const LINES_SEARCHED_FOR_HEADER = 30;
const LONGEST_HEADER = 10_000;
const MOST_BROKEN_QUOTES = 200;
/** Closes a table that was copied from a chat. */
const CODE_FENCE = '```';

export interface TableRecord {
  /** 1-based, where the record starts. */
  line: number;
  cells: string[];
  hasBrokenQuote: boolean;
}

export interface Table {
  header: string[];
  /** Visits the records below the header that hold anything. */
  forEach(visit: (record: TableRecord) => void): void;
}

function countLines(text: string, from: number, to: number): number {
  let count = 0;
  for (let at = text.indexOf('\n', from); at >= 0 && at < to; at = text.indexOf('\n', at + 1)) {
    count++;
  }
  return count;
}

/** Papa takes a quote after a space for text, which would split `Heat, "I, Tonya"` in three. */
function readPadded(record: string, delimiter: string): string[] | null {
  const tight = record.replaceAll(`${delimiter} "`, `${delimiter}"`);
  const { data, errors } = Papa.parse<string[]>(tight, { delimiter, newline: '\n' });
  return errors.length ? null : data[0]!;
}

/** A quote that is never closed would swallow the lines after it, so reading resumes there. */
function forEachRecord(
  body: string,
  firstLine: number,
  delimiter: string,
  visit: (record: TableRecord) => void,
): void {
  let [rest, line] = [body, firstLine];
  for (let breaks = 0; rest; breaks++) {
    if (breaks > MOST_BROKEN_QUOTES) {
      throw new UnreadableUpload(
        `Over ${MOST_BROKEN_QUOTES} lines have a stray quote mark, up to line ${line - 1}. Save the file as CSV again.`,
      );
    }
    const text = rest;
    let start = 0;
    rest = '';
    // Papa would drop a byte-order mark, which shifts its cursor.
    Papa.parse<string[]>(text.replace(/^\ufeff/, ' '), {
      delimiter,
      newline: '\n',
      step({ data: cells, errors, meta }, parser) {
        if (errors.length) {
          const end = text.indexOf('\n', start) + 1 || text.length;
          visit({
            line: line++,
            cells: text.slice(start, end).split(delimiter),
            hasBrokenQuote: true,
          });
          rest = text.slice(end);
          return parser.abort();
        }
        if (cells.some(cell => cell.trim() && cell !== CODE_FENCE)) {
          const isPadded = cells.some(cell => cell.startsWith(' "'));
          const read = isPadded ? readPadded(text.slice(start, meta.cursor), delimiter) : null;
          visit({ line, cells: read ?? cells, hasBrokenQuote: false });
        }
        line += countLines(text, start, meta.cursor);
        start = meta.cursor;
      },
    });
  }
}

/**
 * Finds the header below any title rows. `fitOf` is 0 for cells that cannot be one, 1 for a lone
 * title column, which a caption could also be, and more where other columns bear it out.
 */
export function openTable(source: string, fitOf: (cells: string[]) => number): Table | null {
  const text = source.replace(/\r+\n?/g, breaks =>
    breaks.endsWith('\n') ? '\n' : '\n'.repeat(breaks.length),
  );
  let best: Table | null = null;
  let end = 0;
  for (const [at, line] of text.split('\n', LINES_SEARCHED_FOR_HEADER).entries()) {
    end += line.length + 1;
    const { data, meta } = Papa.parse<string[]>(line.slice(0, LONGEST_HEADER));
    const header = data[0] ?? [];
    const fit = fitOf(header);
    if (!fit || (best && fit < 2)) continue;
    const body = text.slice(end);
    best = { header, forEach: visit => forEachRecord(body, at + 2, meta.delimiter, visit) };
    if (fit >= 2) break;
  }
  return best;
}
