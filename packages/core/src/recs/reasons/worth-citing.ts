import type { Title } from '../../catalog';
import { firstSorted } from '../../sorting';
import { likingOf, type TasteEntry } from '../taste/liking';

const MOST_LIKED = 300;
const LEAST_LIKED = 30;

/** In a large library, only the strongest marks and those closest to the picks are worth citing. */
export function worthCiting(
  entries: readonly TasteEntry[],
  picks: readonly Title[],
): readonly TasteEntry[] {
  if (entries.length <= MOST_LIKED + LEAST_LIKED) return entries;
  const ids = new Set(picks.map(title => title.id));
  const creators = new Set(picks.flatMap(title => title.creators));
  const close = entries.filter(
    ({ mark, title }) =>
      (mark.state === 'watchlist' && ids.has(title.id)) ||
      title.creators.some(name => creators.has(name)),
  );
  const merits = entries.map(
    ({ mark, title }) => likingOf(mark) * (title.mediaType === picks[0]?.mediaType ? 1 : 0.4),
  );
  const strongest = [
    ...firstSorted(entries.keys(), MOST_LIKED, (a, b) => merits[b]! - merits[a]!),
    ...firstSorted(entries.keys(), LEAST_LIKED, (a, b) => merits[a]! - merits[b]!),
  ];
  return [...close, ...strongest.map(at => entries[at]!)];
}
