import { distance } from 'fastest-levenshtein';

/** Letters added, dropped or changed. Two letters that changed places count as one slip. */
export function slipsBetween(a: string, b: string): number {
  const edits = distance(a, b);
  if (edits !== 2 || a.length !== b.length) return edits;
  let at = 0;
  while (a[at] === b[at]) at++;
  return a[at] === b[at + 1] && a[at + 1] === b[at] ? 1 : 2;
}

/** The same word, allowing one slip from four letters on and two from eight. */
export function isSameWord(a: string, b: string): boolean {
  if (a === b) return true;
  const allowed = Math.min(2, Math.max(a.length, b.length) >> 2);
  return allowed > 0 && Math.abs(a.length - b.length) <= allowed && slipsBetween(a, b) <= allowed;
}
