import { Platform, type TextStyle } from 'react-native';

export interface Face {
  style: TextStyle;
  /** A generous mean width of one letter, in ems. */
  letterWidth: number;
}

const SERIF = Platform.select({
  ios: 'Georgia',
  android: 'serif',
  default: 'Georgia, "Times New Roman", serif',
});

const block = (textAlign: 'left' | 'center'): Face => ({
  style: { fontWeight: '900', textTransform: 'uppercase', textAlign },
  letterWidth: 0.76,
});
const serif = (fontStyle: 'normal' | 'italic'): Face => ({
  style: { fontFamily: SERIF, fontWeight: '700', fontStyle, textAlign: 'center' },
  letterWidth: 0.6,
});
const plain: Face = { style: { fontWeight: '800', textAlign: 'left' }, letterWidth: 0.62 };

export const SCREEN_FACES = [block('left'), block('center'), plain, serif('normal')] as const;
export const BOOK_FACES = [serif('normal'), serif('italic')] as const;

const LEADING = 1.1;
const SPACE_WIDTH = 0.32;
const FIRST_FULL_WIDTH_LETTER = 0x2e80;

function wordWidth(word: string, face: Face): number {
  let width = 0;
  for (const letter of word) {
    if (letter.charCodeAt(0) >= FIRST_FULL_WIDTH_LETTER) width += 1.05;
    else
      width +=
        face.letterWidth * (/[mwMW]/.test(letter) ? 1.4 : /[iIl.,:']/.test(letter) ? 0.6 : 1);
  }
  return width;
}

function countLines(words: number[], lineWidth: number): number {
  let lines = 0;
  let room = 0;
  for (const word of words) {
    if (word + SPACE_WIDTH > room) {
      lines += 1;
      room = lineWidth + SPACE_WIDTH;
    }
    room -= word + SPACE_WIDTH;
  }
  return lines;
}

/** The largest size at which a name fits its box with no word split. Estimated, so nothing is measured. */
export function fitName(
  name: string,
  face: Face,
  box: { width: number; height: number },
): { style: { fontSize: number; lineHeight: number }; maxLines: number } {
  const words = name.split(/\s+/, 40).map(word => wordWidth(word, face));
  const smallest = box.width / 13;
  const largest = name.length === 1 ? box.height : box.width / 4;
  const linesAt = (size: number): number => Math.max(1, Math.floor(box.height / (size * LEADING)));
  let fontSize = Math.min(largest, box.width / Math.max(...words));
  while (fontSize > smallest && countLines(words, box.width / fontSize) > linesAt(fontSize)) {
    fontSize *= 0.94;
  }
  fontSize = Math.max(fontSize, smallest);
  return { style: { fontSize, lineHeight: fontSize * LEADING }, maxLines: linesAt(fontSize) };
}
