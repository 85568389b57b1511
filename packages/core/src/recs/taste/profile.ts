import type { MediaType, Title } from '../../catalog';
import { likingOf, type TasteEntry } from './liking';
import { blurYears, noYearWeights, yearSlot, type YearWeights } from './years';

export interface TasteProfile {
  /** From -1 to 1: the share of the person's liking that falls on each genre. */
  genres: ReadonlyMap<string, number>;
  /** The summed liking of each creator's titles. */
  creators: ReadonlyMap<string, number>;
  /** The share of the liking that falls near each year. */
  years: YearWeights;
  /** How well known, and how well rated by others, the liked titles are on average. */
  fame: number | null;
  acclaim: number | null;
  /** How much the profile rests on: about one for every two plain marks. */
  evidence: number;
}

/** A taste in films says something about a taste in books, but much less. */
const OTHER_MEDIA_WEIGHT = 0.25;
/** All other media together never count for more than this much evidence. */
const MOST_OTHER_EVIDENCE = 3;

export const fameOf = (title: Title): number => Math.log1p(title.popularity);

function addTo<Key>(sums: Map<Key, number>, key: Key, amount: number): void {
  sums.set(key, (sums.get(key) ?? 0) + amount);
}

class Mean {
  private sum = 0;
  private weight = 0;

  add(value: number, weight: number): void {
    this.sum += value * weight;
    this.weight += weight;
  }

  get value(): number | null {
    return this.weight ? this.sum / this.weight : null;
  }
}

function profileOf<Item extends { title: Title }>(
  items: readonly Item[],
  weightOf: (item: Item) => number,
  mediaType?: MediaType,
): TasteProfile {
  const genres = new Map<string, number>();
  const creators = new Map<string, number>();
  const years = noYearWeights();
  const [fame, acclaim] = [new Mean(), new Mean()];
  let evidence = 0;
  let dated = 0;
  for (const item of items) {
    const { title } = item;
    const weight = weightOf(item);
    if (!weight) continue;
    evidence += Math.abs(weight);
    for (const genre of title.genres) addTo(genres, genre, weight);
    for (const creator of title.creators) addTo(creators, creator, weight);
    if (weight < 0) continue;
    if (title.year !== null) {
      years[yearSlot(title.year)]! += weight;
      dated += weight;
    }
    // These two are comparable only within one media type.
    if (mediaType && title.mediaType !== mediaType) continue;
    if (title.popularity > 0) fame.add(fameOf(title), weight);
    if (title.averageRating !== null) acclaim.add(title.averageRating, weight);
  }
  for (const [genre, sum] of genres) genres.set(genre, sum / evidence);
  return {
    genres,
    creators,
    years: blurYears(years).map(weight => weight / (dated || 1)),
    fame: fame.value,
    acclaim: acclaim.value,
    evidence,
  };
}

/** One person's taste, from ratings, rank scores and plain marks, with an eye to one media type. */
export function buildTasteProfile(
  entries: Iterable<TasteEntry>,
  mediaType?: MediaType,
): TasteProfile {
  const all = [...entries];
  const isOther = ({ title }: TasteEntry): boolean => !!mediaType && title.mediaType !== mediaType;
  const other = all.filter(isOther).reduce((sum, { mark }) => sum + Math.abs(likingOf(mark)), 0);
  const otherWeight = Math.min(OTHER_MEDIA_WEIGHT, MOST_OTHER_EVIDENCE / other);
  const weightOf = (entry: TasteEntry): number =>
    likingOf(entry.mark) * (isOther(entry) ? otherWeight : 1);
  return profileOf(all, weightOf, mediaType);
}

/** The taste of the public at large, which a person's is measured against. */
export function buildPublicTaste(popularTitles: readonly Title[]): TasteProfile {
  return profileOf(
    popularTitles.map(title => ({ title })),
    ({ title }) => title.popularity + 1,
  );
}
