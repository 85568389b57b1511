import type { Mark } from '../library';

/** A list among lists, or a title in a list. */
export interface Placement {
  id: string;
  position: number;
}

/** Positions are whole numbers, this far apart when they are dealt afresh. */
export const POSITION_GAP = 1024;

export function comparePlacements(a: Placement, b: Placement): number {
  return a.position - b.position || Number(a.id > b.id) - Number(a.id < b.id);
}

/** A new list goes last. */
export const newListPosition = (at: string): number => Date.parse(at);

/** A new item goes first. */
export const newItemPosition = (at: string): number => -Date.parse(at);

export function builtInPosition(mark: Mark): number {
  return mark.position ?? newItemPosition(mark.stateAt ?? mark.updatedAt);
}

/**
 * The positions to store so that `id` follows `afterId`, or leads where that is null. Usually one
 * changes. None does if it is there already, or if either has gone.
 */
export function placeAfter(
  entries: readonly Placement[],
  id: string,
  afterId: string | null,
): Placement[] {
  const order = [...entries].sort(comparePlacements);
  const from = order.findIndex(entry => entry.id === id);
  if (from < 0) return [];
  order.splice(from, 1);
  const to = order.findIndex(entry => entry.id === afterId) + 1;
  if (to === from || (to === 0 && afterId !== null)) return [];

  const above = order[to - 1]?.position;
  const below = order[to]?.position;
  // Steps of 1 at the ends, so that what is added a moment later still goes beyond them.
  if (above === undefined) return [{ id, position: (below ?? 0) - 1 }];
  if (below === undefined) return [{ id, position: above + 1 }];
  if (below - above >= 2) return [{ id, position: Math.floor((above + below) / 2) }];

  // No room, as among the titles of one import: push along until there is.
  const moved: Placement[] = [];
  let position = above;
  for (const entry of [{ id, position }, ...order.slice(to)]) {
    if (entry.position > position) break;
    position += POSITION_GAP;
    moved.push({ id: entry.id, position });
  }
  return moved;
}
