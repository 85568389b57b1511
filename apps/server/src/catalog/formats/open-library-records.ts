import truncate from 'lodash/truncate.js';
import { z } from 'zod';
import type { TitleLine } from '../load/title-line';
import { mapGenres } from './genres';

const MOST_AUTHORS = 10;
const MOST_SUBJECTS = 40;
const MOST_SAMPLES = 7;
const SYNOPSIS_LENGTH = 600;
/** Earlier dates on an edition are slips. */
const FIRST_YEAR_OF_PRINT = 1450;

/** Records are edited by the public, so a field of the wrong shape is dropped, and the rest kept. */
const loose = <Shape extends z.ZodType>(shape: Shape): z.ZodCatch<z.ZodOptional<Shape>> =>
  shape.optional().catch(undefined);

const text = z.string();
const reference = z.union([text, z.object({ key: text }).transform(({ key }) => key)]);

export const workSchema = z.object({
  title: loose(text),
  subtitle: loose(text),
  authors: loose(z.array(z.object({ author: loose(reference) }))),
  subjects: loose(z.array(text)),
  description: loose(z.union([text, z.object({ value: text }).transform(({ value }) => value)])),
  first_publish_date: loose(text),
});

export const editionSchema = z.object({
  works: loose(z.array(reference)),
  title: loose(text),
  languages: loose(z.array(reference)),
  publish_date: loose(text),
  number_of_pages: loose(z.int().min(1).max(50_000)),
  isbn_13: loose(z.array(text)),
});

export const authorSchema = z.object({ name: loose(text) });

/** The number in "/works/OL45883W". NaN where there is none. */
export const keyNumber = (key = ''): number => Number(/OL(\d+)[AWM]/.exec(key)?.[1]);

function yearIn(date = ''): number | undefined {
  const year = Number(/\b\d{4}\b/.exec(date)?.[0]);
  return year >= FIRST_YEAR_OF_PRINT && year <= new Date().getFullYear() + 1 ? year : undefined;
}

/** A work whose authors are still numbers. */
export interface WorkDraft {
  number: number;
  authors: number[];
  line: TitleLine;
}

export function draftWork(number: number, work: z.output<typeof workSchema>): WorkDraft {
  const name = work.title?.trim() ?? '';
  // Sources and lists of contents follow the first paragraph.
  const [paragraph] = work.description?.trim().split(/\r?\n\s*\n/) ?? [];
  return {
    number,
    authors: (work.authors ?? [])
      .map(role => keyNumber(role.author))
      .filter(Boolean)
      .slice(0, MOST_AUTHORS),
    line: {
      id: `book:OL${number}W`,
      mediaType: 'book',
      name,
      altNames: work.subtitle ? [`${name}: ${work.subtitle}`] : [],
      year: yearIn(work.first_publish_date),
      genres: mapGenres(work.subjects?.slice(0, MOST_SUBJECTS) ?? []),
      synopsis: truncate(paragraph, { length: SYNOPSIS_LENGTH, separator: ' ', omission: '…' }),
      externalIds: { openlibrary: `OL${number}W` },
    },
  };
}

/** What a work's editions say of it. Only the first few are sampled for length and name. */
export class Editions {
  private count = 0;
  private year?: number;
  private isbn13?: string;
  private pageCounts: number[] = [];
  private englishNames: string[] = [];

  add(edition: z.output<typeof editionSchema>): void {
    const { title, languages, number_of_pages: pages } = edition;
    const year = yearIn(edition.publish_date);
    this.count++;
    if (year) this.year = Math.min(year, this.year ?? year);
    this.isbn13 ??= edition.isbn_13
      ?.map(isbn => isbn.replaceAll('-', ''))
      .find(isbn => /^97[89]\d{10}$/.test(isbn));
    if (pages && this.pageCounts.length < MOST_SAMPLES)
      this.pageCounts = this.pageCounts.concat(pages);
    if (title && languages?.includes('/languages/eng') && this.englishNames.length < MOST_SAMPLES) {
      this.englishNames = this.englishNames.concat(title);
    }
  }

  /** A work is named in its first language, so the usual name of its English editions is added. */
  complete(line: TitleLine): TitleLine {
    const timesUsed = (name: string): number =>
      this.englishNames.filter(other => other === name).length;
    const [english] = this.englishNames.toSorted((a, b) => timesUsed(b) - timesUsed(a));
    const years = [line.year, this.year].filter(year => typeof year === 'number');
    return {
      ...line,
      altNames: [...(line.altNames ?? []), ...(english && english !== line.name ? [english] : [])],
      year: years.length ? Math.min(...years) : null,
      pages: this.pageCounts.toSorted((a, b) => a - b)[this.pageCounts.length >> 1],
      externalIds: { ...line.externalIds, isbn13: this.isbn13 },
      popularity: line.popularity ?? this.count,
    };
  }
}
