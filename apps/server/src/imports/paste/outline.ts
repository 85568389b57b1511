import type { MediaType } from '@twinpicks/core';
import type { Hints } from '../matching';
import { type Label, labelIn, type NotedState, typeUnder } from './vocabulary';

interface Heading {
  /** The number of # signs, where it has any. */
  level: number | undefined;
  label: Label;
  hints: Hints;
}

const MAX_DEPTH = 8;

function isSameKind(a: Heading, b: Heading): boolean {
  const saysNothing = ({ label }: Heading): boolean => !label.state && !label.mediaType;
  if (saysNothing(a)) return saysNothing(b);
  return Boolean((a.label.state && b.label.state) || (a.label.mediaType && b.label.mediaType));
}

/** The headings that cover the current line, outermost first. */
export class Outline {
  private headings: Heading[] = [];
  /** A media type holds until another is named, whatever headings come between. */
  mediaType: MediaType;
  private isTypeNamed = false;

  constructor(private readonly chosenType: MediaType) {
    this.mediaType = chosenType;
  }

  /** A heading closes those of its level or deeper; without levels, the last one of its kind. */
  open(text: string, level?: number): void {
    const label = labelIn(text);
    const year = /\b(?:19|20)\d\d\b/.exec(text)?.[0];
    const creator = text.replace(
      /\b(?:films?|movies?|books?|novels?|directed|by)\b|['’]s\b|[\d:()]/gi,
      ' ',
    );
    const heading = { level, label, hints: { year: year ? Number(year) : undefined, creator } };
    const closed = this.headings.findIndex(open =>
      level && open.level ? open.level >= level : isSameKind(open, heading),
    );
    this.headings = [...this.headings.slice(0, closed < 0 ? MAX_DEPTH : closed), heading];

    // "Films and TV" leaves the choice to the catalogue, which looks among films first.
    const isMixed = !label.mediaType && /\b(?:film|movie)s?\b/i.test(text);
    const isLeavingBooks = this.mediaType === 'book' && label.verb === 'watch';
    const type = isMixed
      ? 'movie'
      : typeUnder(label, isLeavingBooks ? this.chosenType : this.mediaType);
    this.isTypeNamed =
      Boolean(label.mediaType) || (this.isTypeNamed && !isMixed && type === this.mediaType);
    this.mediaType = type;
  }

  get state(): NotedState | undefined {
    return this.headings.findLast(({ label }) => label.state)?.label.state;
  }

  get hints(): Hints {
    return { ...this.headings.at(-1)?.hints, isTypeNamed: this.isTypeNamed };
  }
}
