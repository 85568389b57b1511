/** Letters that Unicode does not split into a base letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
};

/** Lower-case words with single spaces between, and no accents or punctuation. */
export function foldText(text: string): string {
  const isAscii = !/[^ -~]/.test(text);
  const plain = isAscii
    ? text.toLowerCase()
    : text
        .replace(/[´ʼ]/g, "'")
        .replace(/\p{No}+/gu, ' $& ')
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[\u0300-\u036f]/g, '')
        .replace(/[ßæœøłđðþı]/g, letter => PLAIN_LETTERS[letter] ?? letter);
  return plain
    .replace(/['’‘`]/g, '')
    .replace(/&/g, ' and ')
    .replace(isAscii ? /[^a-z0-9]+/g : /[^\p{L}\p{N}\p{M}]+/gu, ' ')
    .trim();
}
