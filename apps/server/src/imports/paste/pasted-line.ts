import type { MarkState, MediaType } from '@twinpicks/core';
import type { Match, MatchQuery } from '../matching';

export interface PasteOptions {
  /** For lines under no heading that names another. */
  mediaType: MediaType;
}

interface SourceLine {
  /** 1-based. A line that names several titles gives one result for each. */
  line: number;
  source: string;
}

export interface IgnoredLine extends SourceLine {
  kind: 'ignored';
  reason: string;
}

export interface TitleLine extends SourceLine {
  kind: 'title';
  match: Match;
  /** The reading that was chosen, with the line's media type. */
  query: MatchQuery;
  /** Null where the text names none, so the user's choice for plain lines applies. */
  state: Exclude<MarkState, 'skipped'> | null;
  /** 1 to 10. */
  rating: number | null;
}

export type PastedLine = IgnoredLine | TitleLine;
