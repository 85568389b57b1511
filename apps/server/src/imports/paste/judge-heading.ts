import type { HeadingSigns } from './layout';
import type { PlainLine } from './markup';
import type { Piece } from './several-titles';
import { labelIn } from './vocabulary';

/** Weighs how a line looks against what the catalogue makes of it. `either` becomes a question. */
export function judgeHeading(
  { text, isMarked, isWorded, isAboveList, opensBlock }: HeadingSigns,
  plain: PlainLine,
  { match: { status }, reading, fallback, isWellKnown }: Piece,
): 'heading' | 'title' | 'either' {
  const { rating, year } = (reading ?? fallback).facts;
  const hasNotes =
    rating != null ||
    (year !== undefined && (!isWorded || status === 'matched')) ||
    plain.facts.state;
  // Reviews are often written under their title: "## Heat (1995)".
  if (hasNotes && !(isMarked && status === 'unmatched')) return 'title';

  const isTitle = isWellKnown && reading?.doubt === 0;
  const isYear = /^(?:19|20)\d\d$/.test(text);
  if (isMarked) return isTitle && !isWorded && !isYear ? 'either' : 'heading';

  const { state, mediaType } = labelIn(text);
  const isLabel = isWorded && Boolean(state ?? mediaType);
  if (plain.isItem) return isLabel && status !== 'matched' && !isTitle ? 'heading' : 'title';
  if (isLabel) return isTitle && !isAboveList ? 'title' : 'heading';
  if (status === 'matched' || isTitle) return isYear && isAboveList ? 'heading' : 'title';
  if (isYear || (isWorded && (opensBlock || status === 'unmatched'))) return 'heading';
  if (!isAboveList) return 'title';
  return status === 'unmatched' ? 'heading' : 'either';
}
