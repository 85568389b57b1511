import { ratingOutOfTen, type ImportFact, type ImportTime } from '@twinpicks/core';
import { tidyText, type Draft } from '../draft';
import type { MatchQuery, OutsideIds } from '../matching';
import * as cells from './cells';
import type { Field } from './columns';
import type { DateReader } from './dates';
import { GENERIC_FORMAT, OWN_FORMAT, type Layout, type StateGroup } from './layouts';
import type { TableRecord } from './table';

const MOST_CREATORS = 5;
const LONGEST_SHELF = 40;

/** The cells that a row quotes as its source, in this order. */
const QUOTED: Field[] = ['name', 'year', 'creator', 'rating', 'state', 'isWatched', 'list'];

const SET_ASIDE = {
  episode: 'This is a single episode, and only whole shows are marked.',
  other: 'This is not a film, a show or a book.',
};

const isSum = ({ names, year, creators, ids }: MatchQuery): boolean =>
  /^(grand )?totals?:?$/i.test(names[0]!) && !year && !creators && !ids;

export interface ReadRecord {
  draft: Draft;
  group?: StateGroup;
  listName?: string;
  place?: number;
}

/** Turns the records below one header into drafts. */
export class RecordReader {
  private record: string[] = [];
  private warning?: string;

  constructor(
    readonly layout: Layout,
    private readonly file: string | null,
    private readonly dates: DateReader,
  ) {}

  read({ line, cells: record, hasBrokenQuote }: TableRecord): ReadRecord {
    const { width, format } = this.layout;
    // In a file of one column, a comma belongs to the name.
    this.record = width === 1 ? [record.join(',')] : record;
    this.warning = undefined;
    const kind = cells.readKind(this.cell('type'));
    const query = this.query(kind);
    const isShifted = hasBrokenQuote || this.record.slice(width).some(cell => cell.trim());
    const { fact, group } = isShifted ? this.unstated({}) : this.fact();
    // A shifted record may have a review where its other cells should be.
    const text = isShifted ? this.cell('name') : this.quote();
    const draft: Draft = {
      query,
      lines: [line],
      sources: [{ file: this.file, line, text }],
      facts: [fact],
    };
    if (this.warning) draft.warning = this.warning;
    if (isShifted) {
      draft.query = { ...query, names: [text], year: null, creators: undefined, ids: undefined };
      const reason = 'A stray quote mark or separator has shifted the cells of this line.';
      draft.verdict = { status: 'unmatched', reason };
    } else if (kind === 'episode' || kind === 'other') {
      draft.verdict = { status: 'ignored', reason: SET_ASIDE[kind] };
    } else if (format === OWN_FORMAT && this.cell('titleId')) {
      draft.exported = { titleId: this.cell('titleId'), isOwn: cells.isYes(this.cell('isOwn')) };
    } else if (!query.names[0] && !query.ids) {
      draft.verdict = { status: 'ignored', reason: 'This line has no title.' };
    } else if (isSum(query)) {
      draft.verdict = { status: 'ignored', reason: 'This line is a total, not a title.' };
    }
    draft.link = /boxd\.it\/(\w+)/.exec(this.cell('link'))?.[1];
    return { draft, group, listName: this.cell('list'), place: Number(this.cell('place')) };
  }

  private cell(field: Field): string {
    const cell = this.record[this.layout.columns[field] ?? -1];
    if (!cell) return '';
    const text = tidyText(this.layout.format === OWN_FORMAT ? cells.unguardCell(cell) : cell);
    if (field === 'name' || field === 'list') return text;
    return cells.isBlank(text) ? '' : field === 'creator' ? text : cells.withNarrowSigns(text);
  }

  private quote(): string {
    const date = this.cell('watchedOn') || this.cell('ratedOn') || this.cell('markedOn');
    return tidyText([...QUOTED.map(field => this.cell(field)), date].filter(Boolean).join(', '));
  }

  private query(kind: cells.TitleKind | undefined): MatchQuery {
    const { format } = this.layout;
    const isKindKnown = kind === 'movie' || kind === 'tv' || kind === 'book';
    const mediaType = isKindKnown ? kind : this.layout.mediaType;
    const query: MatchQuery = {
      names: [this.cell('name')],
      year: cells.readYear(this.cell('year')),
      mediaType,
      isTypeCertain: isKindKnown || mediaType === 'book',
      origin: format === GENERIC_FORMAT ? 'typed' : 'exported',
    };
    const withYear =
      format === GENERIC_FORMAT && /^(.+?) ?[([]([12]\d{3})[)\]]$/.exec(query.names[0]!);
    if (withYear)
      Object.assign(query, { names: [withYear[1]], year: query.year ?? Number(withYear[2]) });
    const originalName = this.cell('originalName');
    if (originalName && originalName !== query.names[0]) query.names.push(originalName);
    const creators = this.cell('creator');
    const separator = format === OWN_FORMAT ? '; ' : /\s*[,;]\s*/;
    // A title of the user's own has one creator, whatever its text holds.
    if (creators && this.cell('isOwn')) query.creators = [creators];
    else if (creators) query.creators = creators.split(separator, MOST_CREATORS);
    const ids: OutsideIds = {
      imdb: /\btt\d{7,10}\b/i.exec(this.cell('imdb'))?.[0].toLowerCase(),
      tmdb: cells.readNumericId(this.cell('tmdb')),
      goodreads: cells.readNumericId(this.cell('goodreads')),
      isbn: cells.readIsbn(this.cell('isbn')) ?? cells.readIsbn(this.cell('isbn10')),
    };
    if (Object.values(ids).some(Boolean)) query.ids = ids;
    return query;
  }

  private time(field: Field): ImportTime | undefined {
    const cell = this.cell(field);
    const time = cell ? this.dates.read(cell, this.layout.format === OWN_FORMAT) : undefined;
    if (cell && !time) this.warning ??= `“${cell}” is not a date, so the date is left unknown.`;
    return time;
  }

  private rating(): Pick<ImportFact, 'rating' | 'bareRating'> {
    const cell = this.cell('rating');
    if (!cell) return {};
    const written = cells.readRating(cell);
    const scale = written?.scale ?? this.layout.scale;
    // Nought means unrated, except to those who score out of 100.
    if (written?.value === 0 && scale !== 100) return {};
    if (written && !scale) return { bareRating: written.value };
    const rating = written && ratingOutOfTen(written.value, scale!);
    if (rating) return { rating };
    this.warning = `“${cell}” is not a rating${scale ? ` out of ${scale}` : ''}, so it is left out.`;
    return {};
  }

  private fact(): { fact: ImportFact; group?: StateGroup } {
    const tick = this.cell('isWatched');
    const watchedOn =
      this.time('watchedOn') ?? (tick.length > 4 ? this.dates.read(tick) : undefined);
    const markedOn = this.time('markedOn');
    const fact: ImportFact = { ...this.rating(), watchedOn, markedOn };
    const ratedOn = this.time('ratedOn');
    if (cells.isYes(this.cell('isPrivate'))) fact.isPrivate = true;
    const word = this.cell('state') || tick;
    const state = word ? cells.readState(word) : undefined;
    if (this.layout.format === OWN_FORMAT)
      return { fact: { ...fact, ratedOn, state, isExact: true } };

    const saysYes = cells.isYes(word) || (word === tick && /\b(19|20)\d\d\b/.test(tick));
    fact.state = state ?? (saysYes ? 'watched' : cells.isNo(word) ? 'watchlist' : undefined);
    const shelf = word.toLowerCase().slice(0, LONGEST_SHELF).toWellFormed();
    const likelyState = shelf ? cells.likelyStateOfShelf(shelf) : 'watchlist';
    // A date proves the viewing, unless the shelf says that it was given up or is under way.
    if (watchedOn && likelyState !== 'skipped' && likelyState !== 'watching')
      fact.state ??= 'watched';
    const isUnstated = !fact.state && !word && this.layout.columns.isWatched === undefined;
    const { unstated } = this.layout;
    const presumed = isUnstated && typeof unstated === 'object' ? unstated?.state : fact.state;
    if (presumed === 'watchlist' && !watchedOn) this.dropCrowdRating(fact);

    // A log's rating is as old as the viewing, however late it was typed in.
    if (fact.rating ?? fact.bareRating) fact.ratedOn = ratedOn ?? watchedOn ?? markedOn;
    if (fact.state === 'watched' || fact.rating) fact.markedOn = watchedOn ?? ratedOn ?? markedOn;
    if (fact.state) return { fact };
    if (isUnstated) return this.unstated(fact);
    const label = shelf ? `Marked “${shelf}”` : 'Not ticked as watched';
    return { fact, group: { group: `shelf:${shelf}`, label, state: likelyState } };
  }

  /** Beside a title that is still to be seen, a rating is most likely a site's average. */
  private dropCrowdRating(fact: ImportFact): void {
    if (!this.layout.mayHoldCrowdRatings || !(fact.rating ?? fact.bareRating)) return;
    delete fact.rating;
    delete fact.bareRating;
    this.warning = `It is on your watchlist, so the rating “${this.cell('rating')}” is not taken as yours.`;
  }

  private unstated(fact: ImportFact): { fact: ImportFact; group?: StateGroup } {
    const { unstated } = this.layout;
    if (typeof unstated === 'string') return { fact: { ...fact, state: unstated } };
    return { fact, group: unstated ?? undefined };
  }
}
