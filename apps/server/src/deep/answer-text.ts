import { listInWords } from '@twinpicks/core';
import type { TitlePick } from '../recs/picks';

/** Why no title is cited. */
export const NOTHING_FITS = {
  noTitle: 'Nothing fits all of that. Try leaving something out.',
  allMarked: 'Nothing new fits: you have already seen or skipped every title that does.',
  noServices: 'Nothing fits, since you have ticked no services. Choose them in Settings.',
  noOffers:
    'Some titles fit the rest, but the availability data shows none of them streaming there.',
};

export function citeTitles(picks: TitlePick[], hasWishes: boolean): string {
  const [first, ...others] = picks.map(
    ({ title: { name, year } }, at) => `${name}${year ? ` (${year})` : ''} [${at + 1}]`,
  );
  return [
    !hasWishes && 'The question gave nothing to narrow it by, so this goes by your taste alone.',
    others.length ? `Start with ${first}.` : `Only ${first} fits.`,
    others.length > 0 && `${listInWords(others)} also ${others[1] ? 'fit' : 'fits'}.`,
  ]
    .filter(Boolean)
    .join(' ');
}
