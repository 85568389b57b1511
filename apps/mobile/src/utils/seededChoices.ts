export type Some<Item> = readonly [Item, ...Item[]];

export interface Choices {
  /** A whole number, both ends included. */
  between: (low: number, high: number) => number;
  pick: <Item>(items: Some<Item>) => Item;
}

/** The same run of choices for the same seed, on every device: FNV-1a feeding a 32-bit mixer. */
export function seededChoices(seed: string): Choices {
  let state = 0x811c9dc5;
  for (let index = 0; index < seed.length; index++) {
    state = Math.imul(state ^ seed.charCodeAt(index), 0x01000193);
  }
  const between: Choices['between'] = (low, high) => {
    state = (state + 0x9e3779b9) | 0;
    let mixed = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    mixed = Math.imul(mixed ^ (mixed >>> 15), 0x735a2d97);
    return low + (((mixed ^ (mixed >>> 15)) >>> 0) % (high - low + 1));
  };
  return { between, pick: items => items[between(0, items.length - 1)] ?? items[0] };
}
