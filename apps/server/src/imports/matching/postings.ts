import { NumberList } from '../../catalog/hash-index';
import { forEachPaced } from '../../catalog/pace';

const RUN_LENGTH = 256;

async function forEachIndexPaced(count: number, visit: (at: number) => void): Promise<void> {
  await forEachPaced(new Array(Math.ceil(count / RUN_LENGTH)).keys(), run => {
    const end = Math.min(count, (run + 1) * RUN_LENGTH);
    for (let at = run * RUN_LENGTH; at < end; at++) visit(at);
  });
}

/**
 * From hashes to numbers, in six bytes a pair. A hash's numbers lie side by side in the order in
 * which they were added, so reading the first few costs the same however many there are.
 */
export class Postings {
  constructor(
    private readonly starts: Uint32Array,
    private readonly tags: Uint16Array,
    private readonly values: Uint32Array,
  ) {}

  /** Callers check what comes back, since two keys may share a hash. */
  first(limit: number, hash: number): number[] {
    const bucket = hash % (this.starts.length - 1);
    const end = this.starts[bucket + 1]!;
    const found: number[] = [];
    for (let at = this.starts[bucket]!; at < end && found.length < limit; at++) {
      if (this.tags[at] === hash >>> 16) found.push(this.values[at]!);
    }
    return found;
  }
}

export class PostingsBuilder {
  private readonly hashes = new NumberList();
  private readonly values = new NumberList();

  add(hash: number, value: number): void {
    this.hashes.push(hash);
    this.values.push(value);
  }

  /** A counting sort, in slices that yield to requests. */
  async build(): Promise<Postings> {
    const { items: hashes, length: count } = this.hashes;
    const buckets = (count >> 2) | 1;
    const starts = new Uint32Array(buckets + 1);
    await forEachIndexPaced(count, at => starts[(hashes[at]! % buckets) + 1]!++);
    await forEachIndexPaced(buckets, at => (starts[at + 1]! += starts[at]!));
    const next = starts.slice();
    const tags = new Uint16Array(count);
    const values = new Uint32Array(count);
    await forEachIndexPaced(count, at => {
      const place = next[hashes[at]! % buckets]!++;
      tags[place] = hashes[at]! >>> 16;
      values[place] = this.values.items[at]!;
    });
    return new Postings(starts, tags, values);
  }
}
