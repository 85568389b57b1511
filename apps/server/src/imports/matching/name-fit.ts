import { DOUBT } from './match';
import { isNumber, type Name, type NamePart, type WholeName } from './name';
import { isSameWord, slipsBetween } from './spelling';

export interface NameFit {
  kind: 'same' | 'part' | 'near';
  doubt: number;
  /** The query is a part of the title's name, rather than the other way round. */
  isShortened?: boolean;
}

const NO_FIT: NameFit = { kind: 'near', doubt: Infinity };

/** "The Heat" is rarely written for "Heat", whereas people often drop an article. */
function sameFit(asked: Name, held: Name): NameFit {
  if (asked.exact === held.exact) return { kind: 'same', doubt: 0 };
  const isArticleAdded = asked.hasArticle && !held.hasArticle && held.words.length < 3;
  return { kind: 'same', doubt: isArticleAdded || (asked.hasSign && !held.hasSign) ? 2.9 : 0.6 };
}

/** Numbers tell sequels and volumes apart. The first of a series often goes without its number. */
function sequelNumbers(words: string[]): string[] {
  const numbers = words.filter(isNumber);
  return numbers.join() === '1' && words[0] !== '1' ? [] : numbers;
}

/** The query is the title's main name or its subtitle. */
function shortenedDoubt({ side, name, lostNumber }: NamePart): number {
  if (side === 'tail') {
    if (name.words.length >= 3) return 2.5;
    return name.words.length === 2 || name.hasArticle ? DOUBT.ask : 5;
  }
  if (lostNumber) return 3.75;
  return isNumber(name.words.at(-1)!) && name.words.length > 1 ? 2 : DOUBT.ask;
}

/** The query has a subtitle or a series name that the title lacks. It may be a sequel. */
function lengthenedDoubt({ side, name, lostNumber }: NamePart): number {
  if (side === 'tail') return name.words.length >= 3 ? 4 : 5.5;
  return lostNumber && lostNumber !== '1' ? 5.5 : 4.25;
}

/** The share of each name's letters that lies in words which the other has too. */
function sharedShares(asked: Name, held: Name): [number, number] {
  const unused = [...held.words];
  let [askedLetters, heldLetters] = [0, 0];
  for (const word of asked.words) {
    let at = unused.indexOf(word);
    const weight = at < 0 ? 0.8 : 1;
    if (at < 0) at = unused.findIndex(other => isSameWord(word, other));
    if (at < 0) continue;
    askedLetters += weight * word.length;
    heldLetters += weight * unused.splice(at, 1)[0]!.length;
  }
  return [askedLetters / asked.key.length, heldLetters / held.key.length];
}

function spellingDoubt(asked: Name, held: Name): number {
  const length = Math.max(asked.key.length, held.key.length);
  if (length < 4 || Math.abs(asked.key.length - held.key.length) > length / 3) return Infinity;
  const slips = slipsBetween(asked.key, held.key);
  // A changed ending is no slip: Predator and Predators.
  const isSlip = slips === 1 && asked.key.at(-1) === held.key.at(-1);
  if (isSlip && length >= 8) return Math.min(2.9, 1.6 + 16 / length);
  const share = slips / length;
  if (share > 0.34) return Infinity;
  // In a short name one letter often makes another title: Tangled and Mangled.
  return Math.max(1.6 + 16 * share, length < 14 ? 4.6 : 0);
}

function wordingDoubt(asked: Name, held: Name): number {
  const [ofAsked, ofHeld] = sharedShares(asked, held);
  const [most, least] = [Math.max(ofAsked, ofHeld), Math.min(ofAsked, ofHeld)];
  const isThin = Math.min(asked.words.length, held.words.length) === 1;
  return 3.1 + 9 * (1 - most) + 4 * (1 - least) + (isThin ? 1 : 0) + (ofAsked < ofHeld ? 0.5 : 0);
}

function numberingDoubt(asked: Name, held: Name): number {
  const [mine, theirs] = [sequelNumbers(asked.words), sequelNumbers(held.words)];
  if (mine.join() === theirs.join()) return 0;
  if (mine.length && theirs.length && !mine.some(number => theirs.includes(number))) return 4;
  // A number between words is followed by a subtitle that tells the sequel: "Ice Age 2: The Meltdown".
  const [longer, numbers] = mine.length > theirs.length ? [asked, mine] : [held, theirs];
  return numbers.includes(longer.words.at(-1)!) ? 2.5 : 0.5;
}

function nearFit(asked: Name, held: Name): NameFit {
  if (asked.key === `${held.key}1` && /\D1$/.test(asked.exact)) return { kind: 'near', doubt: 2 };
  const doubt = Math.min(spellingDoubt(asked, held), wordingDoubt(asked, held));
  return { kind: 'near', doubt: doubt + numberingDoubt(asked, held) };
}

function fitName(asked: WholeName, held: WholeName): NameFit {
  if (asked.key === held.key) return sameFit(asked, held);
  let best = nearFit(asked, held);
  const consider = (doubt: number, isShortened = false): void => {
    const margin = best.kind === 'near' && best.doubt > DOUBT.sure && doubt < 5 ? 0.5 : 0;
    if (doubt < best.doubt + margin) best = { kind: 'part', doubt, isShortened };
  };
  for (const part of held.parts)
    if (part.name.key === asked.key) consider(shortenedDoubt(part), true);
  for (const part of asked.parts) {
    if (part.name.key === held.key) consider(lengthenedDoubt(part));
    // The same series with another subtitle, or the same subtitle under another name.
    else if (held.parts.some(other => other.name.key === part.name.key)) {
      consider(7.25 + numberingDoubt(asked, held) / 2);
    }
  }
  return best;
}

/** The closest fit between any of the query's names and any of a title's. */
export function fitNames(asked: WholeName[], held: WholeName[]): NameFit {
  let best = NO_FIT;
  for (const name of asked) {
    for (const [at, other] of held.entries()) {
      const fit = fitName(name, other);
      // A title's own name goes before another title's other name.
      if (at) fit.doubt += 0.3;
      if (fit.doubt < best.doubt) best = fit;
      if (best.kind === 'same') return best;
    }
  }
  return best;
}
