/** FNV-1a, passing over spaces, so that "spider man" and "spiderman" hash alike. */
export function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) {
    const code = text.charCodeAt(at);
    if (code !== 32) hash = Math.imul(hash ^ code, 0x01000193);
  }
  return hash >>> 0;
}

/** A Uint32Array that grows. */
export class NumberList {
  items = new Uint32Array(256);
  length = 0;

  push(value: number): void {
    if (this.length === this.items.length) {
      const grown = new Uint32Array(this.length * 2);
      grown.set(this.items);
      this.items = grown;
    }
    this.items[this.length++] = value;
  }

  toArray(): Uint32Array {
    return this.items.slice(0, this.length);
  }
}

/**
 * From texts to numbers, several for each text, in a tenth of a Map's memory. Only hashes are kept,
 * so callers check what comes back.
 */
export class HashIndex {
  private readonly hashes = new NumberList();
  private readonly values = new NumberList();
  /** Entries are counted from 1 here and in `heads`, so that 0 ends a chain. */
  private readonly next = new NumberList();
  private heads = new Uint32Array(256);

  add(key: string, value: number): void {
    this.hashes.push(hashText(key));
    this.values.push(value);
    this.next.push(0);
    if (this.values.length <= this.heads.length) return this.link(this.values.length - 1);
    this.heads = new Uint32Array(this.heads.length * 4);
    for (let entry = 0; entry < this.values.length; entry++) this.link(entry);
  }

  /** In the order in which they were added. */
  get(key: string): number[] {
    const hash = hashText(key);
    const found: number[] = [];
    let link = this.heads[hash % this.heads.length]!;
    for (; link; link = this.next.items[link - 1]!) {
      if (this.hashes.items[link - 1] === hash) found.push(this.values.items[link - 1]!);
    }
    return found.reverse();
  }

  private link(entry: number): void {
    const slot = this.hashes.items[entry]! % this.heads.length;
    this.next.items[entry] = this.heads[slot]!;
    this.heads[slot] = entry + 1;
  }
}
