import type { ImportCounts, ImportRowStatus } from '@twinpicks/core';

export const NO_COUNTS: ImportCounts = {
  matched: 0,
  ambiguous: 0,
  unmatched: 0,
  ignored: 0,
  repeats: 0,
};

export const rowCountOf = (counts: ImportCounts): number =>
  counts.matched + counts.ambiguous + counts.unmatched + counts.ignored;

export function moveCount(
  counts: ImportCounts,
  from: ImportRowStatus,
  to: ImportRowStatus,
): ImportCounts {
  return from === to ? counts : { ...counts, [from]: counts[from] - 1, [to]: counts[to] + 1 };
}
