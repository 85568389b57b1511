import uniqBy from 'lodash/uniqBy.js';
import { type Candidate, WELL_KNOWN_FAME } from './candidate';
import { DOUBT, type MatchQuery, type Reading, type ReadingMatch } from './match';
import { reasonForNone, reasonToAsk } from './reasons';

const MAX_CANDIDATES = 5;

/** Between titles that fit equally well, it takes ten times the votes to settle the choice. */
const LEAD = Math.log(10);

/** With a year to go by, no amount of fame outweighs a namesake that fits better. */
function isRival(best: Candidate, other: Candidate): boolean {
  if (best.rank - other.rank < LEAD) return true;
  // "The Lord of the Rings" is one film's whole name, and the start of three far better known.
  if (best.gap === null && other.name.isShortened && other.doubt < 4.5)
    return other.fame > 10 * best.fame && other.title.mediaType === best.title.mediaType;
  return (
    Boolean(best.reading.query.year) && other.name.kind === 'same' && other.doubt < best.doubt - 0.5
  );
}

/** The candidates worth offering, each title once, best first. */
export function shortlist<Kind extends Reading>(pool: Candidate<Kind>[]): Candidate<Kind>[] {
  const offered = pool.filter(({ doubt }) => doubt <= DOUBT.offer).sort((a, b) => b.rank - a.rank);
  return offered.length > 1 ? uniqBy(offered, 'title') : offered;
}

export const isSound = ({ doubt, objection }: Candidate): boolean =>
  doubt <= DOUBT.sure && !objection;

export const isWellKnown = ({ name, fame, doubt }: Candidate): boolean =>
  name.kind === 'same' && doubt <= DOUBT.sure && fame >= WELL_KNOWN_FAME;

export function unmatched<Kind extends Reading>(reason: string): ReadingMatch<Kind> {
  const match = { status: 'unmatched' as const, title: null, candidates: [], reason };
  return { match, reading: null, isNamed: false, isWellKnown: false };
}

export function decide<Kind extends Reading>(
  query: MatchQuery,
  pool: Candidate<Kind>[],
): ReadingMatch<Kind> {
  const offered = shortlist(pool);
  const [best, ...others] = offered;
  if (!best) return unmatched(reasonForNone(query, pool));
  const rival = others.find(other => isRival(best, other));
  const candidates = offered.slice(0, MAX_CANDIDATES).map(({ title }) => title);
  return {
    match:
      isSound(best) && !rival
        ? { status: 'matched', title: best.title, candidates, reason: null }
        : { status: 'ambiguous', title: null, candidates, reason: reasonToAsk(best, rival) },
    reading: best.reading,
    isNamed: best.name.kind === 'same' && best.doubt <= DOUBT.sure,
    isWellKnown: isWellKnown(best),
  };
}
