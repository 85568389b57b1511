import fc from 'fast-check';
import { expect, it } from 'vitest';
import { foldText } from './fold';

it.each([
  ['Amélie', 'amelie'],
  ['Schindler’s  List', 'schindlers list'],
  ['Alien³', 'alien 3'],
  ['Fast & Furious', 'fast and furious'],
  ['Episode II –\u00a0Attack', 'episode ii attack'],
  ['Bjørn Straße', 'bjorn strasse'],
  ['Сталкер', 'сталкер'],
])('folds %s', (text, folded) => expect(foldText(text)).toBe(folded));

it('folds composed and decomposed text alike, and only once', () => {
  const letters = fc.constantFrom(...'aÉéñÅøß½²’ -:&Ж千9');
  const property = fc.property(fc.string({ unit: letters }), text => {
    expect(foldText(text.normalize('NFD'))).toBe(foldText(text));
    expect(foldText(foldText(text))).toBe(foldText(text));
  });
  fc.assert(property, { seed: 3 });
});
