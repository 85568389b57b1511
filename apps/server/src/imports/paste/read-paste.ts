import { inProgressState } from '@twinpicks/core';
import type { Matcher } from '../matching';
import {
  frontMatterLength,
  headingSigns,
  type HeadingSigns,
  dateHeadings,
  isCounted,
  isRule,
  isSentence,
  MAX_READ_LENGTH,
} from './layout';
import { judgeHeading } from './judge-heading';
import { type PlainLine, toPlainLine } from './markup';
import { type Facts, mergeFacts } from './notes';
import { Outline } from './outline';
import type { IgnoredLine, PastedLine, PasteOptions, TitleLine } from './pasted-line';
import { type RatingHabits, ratingHabitsOf } from './ratings';
import { type LineSetting, readingsOf } from './readings';
import { hasWords } from './remarks';
import { isOneTitle, type Piece, severalTitles } from './several-titles';
import { Table } from './table';
import { isHeadingWording, labelIn } from './vocabulary';

type Result = Omit<IgnoredLine, 'line' | 'source'> | Omit<TitleLine, 'line' | 'source'>;

/** Room for two hundred titles on a line. */
const MAX_LINE_LENGTH = 6000;

const ignored = (reason: string): Result => ({ kind: 'ignored', reason });

/** Reads the lines of one paste in order, since headings and table headers govern those below. */
class PasteReader {
  private readonly outline: Outline;
  private readonly habits: RatingHabits;
  private readonly dates: Set<string>;
  private table: Table | null = null;

  constructor(
    text: string,
    private readonly lines: string[],
    private readonly matcher: Matcher,
    { mediaType }: PasteOptions,
  ) {
    this.outline = new Outline(mediaType);
    this.habits = ratingHabitsOf(text);
    this.dates = dateHeadings(lines);
  }

  *read(at: number): Generator<Result> {
    const source = this.lines[at]!;
    if (isRule(source) || source.startsWith('```')) return yield ignored('A divider.');
    if (source.length > MAX_LINE_LENGTH) return yield this.tooLong(source);
    const headed = source.length <= MAX_READ_LENGTH && Table.headedAt(this.lines, at);
    if (!this.lines[at - 1]?.trim()) this.table = null;
    if (headed) {
      this.table = headed;
      return yield ignored('A table’s header.');
    }
    if (this.table?.holds(source)) return yield* this.readRow(this.table, source);
    this.table = null;
    const parts = source.split(/<br ?\/?>|<\/li>/i).filter(part => part.trim());
    if (!parts.length) yield ignored('No title on this line.');
    for (const part of parts) yield* this.readText(part, at);
  }

  private tooLong(source: string): Result {
    const reason = 'This line is too long to read. Put each title on a line of its own.';
    return {
      kind: 'title',
      match: { status: 'unmatched', title: null, candidates: [], reason },
      query: {
        names: [source.slice(0, MAX_READ_LENGTH)],
        mediaType: this.outline.mediaType,
        isTypeCertain: false,
        origin: 'typed',
      },
      state: null,
      rating: null,
    };
  }

  private *readRow(table: Table, source: string): Generator<Result> {
    const { title, facts, creators } = table.read(source, this.habits);
    const plain = toPlainLine(title);
    const { ids } = toPlainLine(source);
    const setting = { ...this.settingOf(mergeFacts([facts, plain.facts])), ids, creators };
    const piece = this.lookUp(plain.text, setting);
    yield piece ? this.resultOf(piece) : ignored('No title in this row.');
  }

  private *readText(source: string, at: number): Generator<Result> {
    const plain = toPlainLine(source);
    if (!plain.ids && !hasWords(plain.text)) {
      return yield ignored(
        plain.hasLink ? 'A link that names no title.' : 'No title on this line.',
      );
    }
    const setting = {
      ...this.settingOf(plain.facts),
      ids: plain.ids,
      isNumbered: isCounted(this.lines, at),
    };
    const whole = this.lookUp(plain.text, setting);
    if (!whole) return yield ignored('No title on this line.');

    if (plain.text.length <= MAX_READ_LENGTH && !plain.ids) {
      const [previous = '', next = ''] = [at - 1, at + 1].map(near =>
        this.lines[near]?.slice(0, MAX_READ_LENGTH),
      );
      const signs = headingSigns(source.slice(0, MAX_READ_LENGTH), plain, { previous, next });
      const heading = this.readHeading(signs, plain, whole);
      if (heading) return yield heading;
    }
    yield* this.readTitles(plain.text, setting, whole);
  }

  /** Null for a line that is to be read as titles. */
  private readHeading(signs: HeadingSigns, plain: PlainLine, whole: Piece): Result | null {
    const isDate = !plain.isItem && this.dates.has(signs.text);
    const verdict = isDate ? 'heading' : judgeHeading(signs, plain, whole);
    if (verdict === 'title') return null;
    this.outline.open(signs.text, signs.level);
    if (verdict === 'heading') return ignored('A heading.');
    const reason = 'This line may be a heading rather than a title.';
    const match = { ...whole.match, status: 'ambiguous' as const, title: null, reason };
    return this.resultOf({ ...whole, match });
  }

  private *readTitles(text: string, setting: LineSetting, whole: Piece): Generator<Result> {
    if (isOneTitle(whole) && text.length <= MAX_READ_LENGTH) return yield this.resultOf(whole);

    // A heading may share its line with its titles: "To watch: Heat, Fargo".
    const [, label, rest] = /^([^:]{1,40}): (.+)$/.exec(text) ?? [];
    if (label && rest && isHeadingWording(label)) {
      const facts = mergeFacts([setting.facts, labelIn(label)]);
      const labelled = this.lookUp(rest, { ...setting, facts });
      const isLabel = facts.state || facts.mediaType || rest.includes(',') || labelled?.isWellKnown;
      if (labelled && isLabel) return yield* this.readTitles(rest, { ...setting, facts }, labelled);
    }

    const pieces = severalTitles(text, part => this.lookUp(part, { ...setting, ids: undefined }));
    if (pieces) {
      for (const piece of pieces) yield this.resultOf(piece);
    } else if (whole.match.status === 'unmatched' && isSentence(text)) {
      yield ignored('A sentence, not a title.');
    } else {
      yield this.resultOf(whole);
    }
  }

  private settingOf(facts: Facts): LineSetting {
    return { mediaType: this.outline.mediaType, habits: this.habits, facts };
  }

  private lookUp(text: string, setting: LineSetting): Piece | null {
    const readings = readingsOf(text.slice(0, MAX_READ_LENGTH), setting);
    const [fallback] = readings;
    return fallback
      ? { fallback, ...this.matcher.matchReadings(readings, this.outline.hints) }
      : null;
  }

  private resultOf({ match, reading, fallback }: Piece): Result {
    const { query, facts } = reading ?? fallback;
    // Stars are the person's own, so a "reading list" that holds them is a log.
    const isLogged = this.outline.state === 'watchlist' && facts.rating && facts.isStarred;
    const above = isLogged ? 'watched' : this.outline.state;
    // An empty check box under "Watching" means not finished, rather than not started.
    const noted =
      facts.state === 'watchlist' && above === 'current' ? above : (facts.state ?? above);
    if (noted === 'dropped') return ignored('Marked as not finished.');
    const type = (match.title ?? match.candidates[0] ?? query).mediaType;
    // A rating beside a title that is yet to be seen is somebody else's.
    const rating = noted === 'watchlist' ? null : (facts.rating ?? null);
    const state =
      noted === 'current' ? inProgressState(type) : (noted ?? (rating ? 'watched' : null));
    return { kind: 'title', match, query, state, rating };
  }
}

/** Reads one line each time it is asked, so the caller can yield between lines. */
export function* readPaste(
  text: string,
  matcher: Matcher,
  options: PasteOptions,
): Generator<PastedLine> {
  const lines = text.split(/\r\n|[\n\r\u2028\u2029]/);
  const reader = new PasteReader(text, lines, matcher, options);
  const frontMatter = frontMatterLength(lines);
  for (const [at, source] of lines.entries()) {
    if (!source.trim()) continue;
    const results = at < frontMatter ? [ignored('The note’s settings.')] : reader.read(at);
    for (const result of results) yield { ...result, line: at + 1, source };
  }
}
