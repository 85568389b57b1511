import type { Name } from './name';
import { isSameWord } from './spelling';
import { indexedWords, type TitleIndex } from './title-index';

/** The share of titles that use a word such as "love". It takes that where the word is a whole name. */
const EVERYDAY_SHARE = 1 / 400;
/** Likewise one such as "son", beside which each name has words of its own. */
const FAMILIAR_SHARE = 1 / 1000;

/**
 * Whether two names are alike only as unrelated titles often are: in one stock word, or, in different
 * years, in spelling. A rare word may have survived a translation.
 */
export function isChanceLikeness(
  asked: Name,
  held: Name,
  isSameYear: boolean,
  index: TitleIndex,
): boolean {
  const [mine, theirs] = [indexedWords(asked), indexedWords(held)];
  const alike = mine.filter(word => theirs.some(other => isSameWord(word, other)));
  if (alike.length > 1) return false;
  const shared = alike.find(word => theirs.includes(word));
  if (!shared) return !isSameYear;
  if (!isSameYear) return index.isCommon(shared);
  const isWholeName = Math.min(mine.length, theirs.length) === 1;
  return index.isCommon(shared, isWholeName ? EVERYDAY_SHARE : FAMILIAR_SHARE);
}
