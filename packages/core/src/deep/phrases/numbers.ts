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
    fifteen: 15,
    twenty: 20,
    thirty: 30,
    forty: 40,
    fifty: 50,
    sixty: 60,
    eighty: 80,
    ninety: 90,
    'couple of': 2,
    few: 3,
  }),
);

export const NUMBER = `\\d+(?:point\\d+)?|${[...NUMBER_WORDS.keys()].join('|')}`;

export const numberOf = (text: string): number =>
  NUMBER_WORDS.get(text) ?? Number(text.replace('point', '.'));
