import { likingOf, type TasteEntry } from './liking';

/** For each title, the titles that the same people liked. Plain data, so that it can be stored. */
export interface StoredAffinities {
  titleIds: string[];
  /** In the order of `titleIds`: positions in it, and how close each is, from 0 to 1. */
  related: { positions: number[]; closeness: number[] }[];
}

export class TitleAffinities {
  private readonly positions: Map<string, number>;

  constructor(private readonly stored: StoredAffinities = { titleIds: [], related: [] }) {
    this.positions = new Map(stored.titleIds.map((id, at) => [id, at]));
  }

  closeness(fromId: string, toId: string): number {
    const related = this.relatedTo(fromId);
    return related?.closeness[related.positions.indexOf(this.positions.get(toId) ?? -1)] ?? 0;
  }

  /** How strongly a person's marks point to each title that they do not have yet. */
  pullOf(entries: readonly TasteEntry[]): Map<string, number> {
    const sums = new Float64Array(this.stored.titleIds.length);
    const held: number[] = [];
    for (const { mark, title } of entries) {
      const from = this.positions.get(title.id);
      if (from === undefined || !mark.state) continue;
      held.push(from);
      const liking = likingOf(mark);
      const { positions, closeness } = this.stored.related[from]!;
      // Squared, so that one close title outweighs several distant ones.
      for (let at = 0; at < positions.length; at++) {
        sums[positions[at]!]! += liking * closeness[at]! * closeness[at]!;
      }
    }
    for (const at of held) sums[at] = 0;
    const pull = new Map<string, number>();
    sums.forEach((sum, at) => sum > 0 && pull.set(this.stored.titleIds[at]!, sum));
    return pull;
  }

  private relatedTo(titleId: string): StoredAffinities['related'][number] | undefined {
    return this.stored.related[this.positions.get(titleId) ?? -1];
  }
}
