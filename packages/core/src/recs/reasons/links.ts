import type { Title } from '../../catalog';
import type { TitleAffinities } from '../taste/affinities';
import { likingOf, type TasteEntry } from '../taste/liking';

/** A true tie between a picked title and one of a person's marks. */
export interface Link {
  kind: 'wanted' | 'creator' | 'audience' | 'genre' | 'era' | 'change' | 'unlike';
  entry: TasteEntry;
  /** The creator or the genres that the two have in common. */
  shared: string[];
  strength: number;
}

/** A rating of 6 is no ground for a recommendation. */
const LIKED_FROM = 0.35;

export const decadeOf = (year: number): number => Math.floor(year / 10) * 10;

function link(
  entry: TasteEntry,
  kind: Link['kind'],
  strength: number,
  shared: string[] = [],
): Link {
  return { kind, entry, shared, strength };
}

function linksTo(title: Title, entry: TasteEntry, affinities: TitleAffinities): Link[] {
  const { mark, title: known } = entry;
  const liking = likingOf(mark);
  if (known.id === title.id) return mark.state === 'watchlist' ? [link(entry, 'wanted', 10)] : [];
  const genres = title.genres.filter(genre => known.genres.includes(genre));
  const creator = title.creators.find(name => known.creators.includes(name));
  const isApart = !genres.length && !creator && title.genres.length > 0 && known.genres.length > 0;
  // A high rank does not turn a low rating into a liking.
  if (liking < LIKED_FROM || (mark.state === 'watched' && (mark.rating ?? 10) < 6)) {
    return isApart && liking < 0 ? [link(entry, 'unlike', -4 - liking)] : [];
  }
  const overlap = genres.length / (title.genres.length + known.genres.length - genres.length || 1);
  const yearsApart = Math.abs((title.year ?? Infinity) - (known.year ?? 0));
  const base = liking + overlap + 0.3 / (1 + yearsApart / 10);
  const closeness = affinities.closeness(known.id, title.id);
  const links: Link[] = [];
  if (creator) links.push(link(entry, 'creator', base + 2, [creator]));
  if (closeness) links.push(link(entry, 'audience', base + 3 * closeness));
  if (genres.length) {
    const isSameMedia = known.mediaType === title.mediaType;
    links.push(link(entry, 'genre', base + overlap - (isSameMedia ? 0.5 : 1), genres.slice(0, 2)));
  }
  if (links.length) return links;
  if (title.year && known.year && decadeOf(title.year) === decadeOf(known.year)) {
    links.push(link(entry, 'era', liking - 1.5));
  }
  if (isApart) links.push(link(entry, 'change', liking - 1.8));
  return links;
}

const REPEATED_TITLE_COST = 1.5;
const REPEATED_KIND_COST = 0.25;

/** The strongest link from a person's marks, turning away from what `earlier` reasons rest on. */
export function strongestLink(
  title: Title,
  entries: readonly TasteEntry[],
  affinities: TitleAffinities,
  earlier: readonly Link[],
): Link | undefined {
  let best: Link | undefined;
  for (const entry of entries) {
    for (const found of linksTo(title, entry, affinities)) {
      for (const used of earlier) {
        if (used.entry === entry) found.strength -= REPEATED_TITLE_COST;
        if (used.kind === found.kind) found.strength -= REPEATED_KIND_COST;
      }
      if (!best || found.strength > best.strength) best = found;
    }
  }
  return best;
}
