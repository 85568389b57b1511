const NUMBER_WORDS = new Map(
  Object.entries({
    a: 1,
    an: 1,
    one: 1,
    two: 2,
    three: 3,
    four: 4,
    five: 5,
    six: 6,
    seven: 7,
    eight: 8,
    nine: 9,
    ten: 10,
    twelve: 12,
    fifteen: 15,
    twenty: 20,
    thirty: 30,
    forty: 40,
    fifty: 50,
    sixty: 60,
    seventy: 70,
    eighty: 80,
    ninety: 90,
    'couple of': 2,
    few: 3,
  }),
);

const UNITS = 'one|two|three|four|five|six|seven|eight|nine';
const TENS = `(?:twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety)(?: (?:${UNITS}))?`;
const HUNDREDS = `(?:(?:a|${UNITS}) )?hundred(?: (?:and )?(?:${TENS}|ten|fifteen))?`;

export const NUMBER = `\\d+(?:point\\d+)?|${HUNDREDS}|${TENS}|${[...NUMBER_WORDS.keys()].join('|')}`;

export function numberOf(text: string): number {
  if (/^\d/.test(text)) return Number(text.replace('point', '.'));
  const add = (sum: number, word: string): number =>
    word === 'hundred' ? (sum || 1) * 100 : sum + (NUMBER_WORDS.get(word) ?? 0);
  return NUMBER_WORDS.get(text) ?? text.split(' ').reduce(add, 0);
}
