import { setImmediate as yieldToRequests } from 'node:timers/promises';

/** A request takes several turns of the event loop, and waits out a slice at each. */
const SLICE_MS = 2;
const ITEMS_BETWEEN_CLOCK_READS = 32;

/** Works through a long list in short slices, so that requests are served in between. */
export async function forEachPaced<Item>(
  items: Iterable<Item>,
  visit: (item: Item, at: number) => void,
): Promise<void> {
  let sliceEnd = performance.now() + SLICE_MS;
  let at = 0;
  for (const item of items) {
    visit(item, at++);
    if (at % ITEMS_BETWEEN_CLOCK_READS || performance.now() < sliceEnd) continue;
    await yieldToRequests();
    sliceEnd = performance.now() + SLICE_MS;
  }
}

const RUN_LENGTH = 4096;

/** Merges two lists that are each in order. */
async function mergePaced<Item>(
  left: readonly Item[],
  right: readonly Item[],
  compare: (a: Item, b: Item) => number,
): Promise<Item[]> {
  const merged = new Array<Item>(left.length + right.length);
  let [l, r] = [0, 0];
  await forEachPaced(merged.keys(), at => {
    const takesLeft = r === right.length || (l < left.length && compare(left[l]!, right[r]!) <= 0);
    merged[at] = takesLeft ? left[l++]! : right[r++]!;
  });
  return merged;
}

/** A sorted copy. The built-in sort would hold up requests for a second on a million items. */
export async function sortPaced<Item>(
  items: readonly Item[],
  compare: (a: Item, b: Item) => number,
): Promise<Item[]> {
  if (items.length <= RUN_LENGTH) return items.toSorted(compare);
  await yieldToRequests();
  const middle = items.length >> 1;
  const left = await sortPaced(items.slice(0, middle), compare);
  return mergePaced(left, await sortPaced(items.slice(middle), compare), compare);
}
