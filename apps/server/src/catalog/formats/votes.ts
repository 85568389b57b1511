import type { MediaType } from '@twinpicks/core';
import type { TitleLine } from '../load/title-line';

/** About the vote count of each type's best-known title, in the starter and in large catalogues. */
export const TOP_POPULARITY: Record<MediaType, number> = {
  movie: 100_000,
  tv: 10_000,
  book: 2_500_000,
};

/** A source whose best-known title has fewer votes is too small to say that any title is famous. */
const FEWEST_TO_SCALE_BY = 300;

/** Ratings and other signs of interest, by a dump's own number for a title. */
export class Votes {
  /** All votes, those with stars, and the sum of their stars. */
  private counts = new Uint32Array(1024);
  private rated = new Uint32Array(1024);
  private stars = new Float64Array(1024);
  private readonly slots = new Map<number, number>();
  private most = 0;

  constructor(private readonly mediaType: MediaType) {}

  /** `stars` is out of five. */
  add(title: number, stars?: number): void {
    let slot = this.slots.get(title);
    if (slot === undefined) this.slots.set(title, (slot = this.slots.size));
    if (slot === this.counts.length) this.grow();
    this.most = Math.max(this.most, ++this.counts[slot]!);
    if (!stars) return;
    this.rated[slot]!++;
    this.stars[slot]! += stars;
  }

  countOf(title: number): number {
    return this.counts[this.slots.get(title) ?? -1] ?? 0;
  }

  allCounts(): Uint32Array {
    return this.counts.slice(0, this.slots.size);
  }

  /** A small source's counts are scaled up, so that they compare with those already stored. */
  factsOf(title: number): Pick<TitleLine, 'popularity' | 'averageRating'> {
    const slot = this.slots.get(title);
    if (slot === undefined) return {};
    const scale = Math.max(
      1,
      TOP_POPULARITY[this.mediaType] / Math.max(this.most, FEWEST_TO_SCALE_BY),
    );
    const rated = this.rated[slot]!;
    return {
      popularity: Math.round(this.counts[slot]! * scale),
      averageRating: rated ? Math.round((200 * this.stars[slot]!) / rated) / 100 : null,
    };
  }

  private grow(): void {
    const size = this.counts.length * 2;
    const { counts, rated, stars } = this;
    (this.counts = new Uint32Array(size)).set(counts);
    (this.rated = new Uint32Array(size)).set(rated);
    (this.stars = new Float64Array(size)).set(stars);
  }
}

/** Says of each popularity in turn whether it is one of the `most` highest of `all`. */
export function bestKnown(all: Uint32Array, most: number): (popularity: number) => boolean {
  const sorted = all.toSorted();
  const floor = sorted[sorted.length - most] ?? 0;
  let roomAtFloor = most - all.reduce((above, popularity) => above + Number(popularity > floor), 0);
  return popularity => popularity > floor || (popularity === floor && roomAtFloor-- > 0);
}
