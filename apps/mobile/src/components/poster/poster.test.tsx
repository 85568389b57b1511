import { act, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import fc from 'fast-check';
import { aTitle } from '@/testing/fixtures';
import { seededChoices } from '@/utils/seededChoices';
import { fitName, SCREEN_FACES } from './lettering';
import { MOTIFS } from './motifs';
import { ALL_PALETTES } from './palettes';
import { Poster } from './Poster';

const hidden = { includeHiddenElements: true };

function luminance(colour) {
  const [red, green, blue] = [1, 3, 5]
    .map(at => parseInt(colour.slice(at, at + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

test('every palette sets the name at a contrast of 4.5', () => {
  const faint = ALL_PALETTES.filter(({ ink, ground }) => {
    const ratio = luminance(ink) / luminance(ground);
    return Math.max(ratio, 1 / ratio) < 4.5;
  });
  expect(faint).toEqual([]);
});

test('every motif draws the same few sound paths for the same id', () => {
  fc.assert(
    fc.property(fc.string(), fc.constantFrom(...MOTIFS), (id, motif) => {
      const layers = motif(seededChoices(id));
      expect(layers).toEqual(motif(seededChoices(id)));
      expect(layers.length).toBeLessThanOrEqual(5);
      for (const [, path] of layers) expect(path).toMatch(/^[MLAaqtVHZ\d .-]+$/);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('any name gets a readable size whose lines fit its box', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 300, size: 'max' }), name => {
      const { style, maxLines } = fitName(name, SCREEN_FACES[0], { width: 143, height: 60 });
      expect(style.fontSize).toBeGreaterThanOrEqual(11);
      expect(style.lineHeight * maxLines).toBeLessThanOrEqual(66.1);
    }),
    { seed: 1 },
  );
});

test('a picture that fails to load gives way to the drawn poster', () => {
  render(<Poster title={aTitle({ posterUrl: 'https://posters.test/1.jpg' })} width={170} />);
  expect(screen.queryByText('Fight Club', hidden)).toBeNull();
  act(() => screen.UNSAFE_getByType(Image).props.onError());
  expect(screen.getByText('Fight Club', hidden)).toBeTruthy();
});
