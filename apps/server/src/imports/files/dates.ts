import type { DateOrder, ImportTime } from '@twinpicks/core';
import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat.js';
import { DAY } from '../../clock';

dayjs.extend(customParseFormat);

const NAMED_MONTH = ['D MMM YYYY', 'MMM D YYYY', 'D MMM YY', 'MMM D YY', 'YYYY MMM D'];
const INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)$/;
const CLOCK = /T?\d\d?:\d\d(:\d\d(\.\d+)?)?\s*([ap]\.?m\.?)?\s*(Z|UTC|GMT)?([+-]\d\d:?\d\d)?/i;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);
const EARLIEST_YEAR = 1900;

function parseDay(text: string, formats: string[]): string | undefined {
  const day = dayjs(text, formats, true);
  return day.isValid() && day.year() >= EARLIEST_YEAR ? day.format('YYYY-MM-DD') : undefined;
}

/** The date alone, in the one spelling that the formats expect: "7 Nov 2014". */
function respell(text: string): string {
  const parts = text.replace(WEEKDAY, '').match(/\d+(?:st|nd|rd|th)?|\p{L}+/giu) ?? [];
  return parts
    .map((part, at) => {
      if (!/^\d/.test(part)) return part[0]!.toUpperCase() + part.slice(1, 3).toLowerCase();
      const digits = part.replace(/\D/g, '');
      const isShortYear = at === 2 && parts[0]!.length < 4 && digits.length === 2;
      return isShortYear ? digits : String(Number(digits));
    })
    .join(' ');
}

/** Reads the dates of one upload, and learns from them whether it puts the day first. */
export class DateReader {
  private readonly known = new Map<string, ImportTime | undefined>();
  private readonly provenOrders = new Set<DateOrder>();
  /** A date that can be read both ways. */
  twoWayExample?: string;

  /** Null where no date proves an order, or where some prove each. */
  get order(): DateOrder | null {
    return this.provenOrders.size === 1 ? [...this.provenOrders][0]! : null;
  }

  /** Many programs write a plain date as midnight, so that is an instant only where `isExact`. */
  read(cell: string, isExact = false): ImportTime | undefined {
    if (INSTANT.test(cell) && (isExact || !cell.includes('T00:00:00'))) {
      const instant = dayjs(cell);
      return instant.year() >= EARLIEST_YEAR ? instant.toISOString() : undefined;
    }
    const text = cell.replace(CLOCK, ' ').trim();
    if (!this.known.has(text)) this.known.set(text, this.parse(text));
    return this.known.get(text);
  }

  private parse(text: string): ImportTime | undefined {
    if (/^\d{5}([.,]\d+)?$/.test(text)) {
      return new Date(SPREADSHEET_EPOCH + parseInt(text) * DAY).toISOString().slice(0, 10);
    }
    const date = respell(text);
    if (/[a-z]/i.test(date)) return parseDay(date, NAMED_MONTH);
    if (/^\d{4}/.test(date)) return parseDay(date, [date.includes(' ') ? 'YYYY M D' : 'YYYYMMDD']);
    const dayFirst = parseDay(date, ['D M YYYY', 'D M YY']);
    const monthFirst = parseDay(date, ['M D YYYY', 'M D YY']);
    if (dayFirst === monthFirst) return dayFirst;
    if (dayFirst && monthFirst) {
      this.twoWayExample ??= text;
      return { dayFirst, monthFirst };
    }
    this.provenOrders.add(dayFirst ? 'dayFirst' : 'monthFirst');
    return dayFirst ?? monthFirst;
  }
}
