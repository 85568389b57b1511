import { ratingOutOfTen } from '@twinpicks/core';
import { NUMERALS } from '../../catalog/numerals';

/** How one paste writes its ratings, where a single line cannot tell. */
export interface RatingHabits {
  /** What a number with no scale is out of. Null where the paste does not show it. */
  bareScale: number | null;
  /** Among runs of stars, one star is a rating; elsewhere it marks a favourite. */
  countsStars: boolean;
  /** Among grades, a letter with no sign is one too; elsewhere it may be anything. */
  givesGrades: boolean;
}

const NUMBER = String.raw`\d{1,3}(?:[.,]\d\d?|\s?½)?`;
const STAR = String.raw`[★⭐🌟✭]\uFE0F?`;

/** A rating that names its scale. */
export const SCALED_RATING = [
  String.raw`${NUMBER} ?(?:/|out of) ?(?:100|10|5)(?![\d/]|[.,]\d)(?: ?(?:stars|${STAR}))?`,
  String.raw`${NUMBER}[ -]?(?:stars?\b|${STAR}(?!${STAR})|\*(?!\S))`,
  String.raw`${STAR} ?${NUMBER}(?![\d/]| ?\p{L})`,
  String.raw`(?:${STAR} ?){1,10}(?:½|1/2)?[☆✩]{0,9}`,
  String.raw`(?<!\S)\*{2,5}(?:½|1/2)?(?!\S)`,
].join('|');

export const BARE_RATING = NUMBER;

export const RATING_LABEL = '(?:my )?(?:rating|rated|score|grade):? ?';

const WORD = '(?:one|two|three|four|five|six|seven|eight|nine|ten)';
const HALF = ' and a half';
export const WORDED_RATING = `(?:${WORD}|${NUMBER})(?:${HALF})? ?(?:out of|/) ?(?:ten|five|10|5)(?: stars)?|${WORD}(?:${HALF})? stars|one star`;

const inFigures = (text: string): string =>
  text
    .toLowerCase()
    .replace(new RegExp(`\\b${WORD}\\b`, 'g'), word => NUMERALS.get(word)![0]!)
    .replace(HALF, '.5');

/** Even steps from 1 to 10. */
const GRADES = 'F D- D D+ C- C C+ B- B B+ A- A A+'.split(' ');
export const SIGNED_GRADE = '[A-D][-+−]';
export const GRADE = `(?:${SIGNED_GRADE}|[A-DF])`;

const WHOLE_GRADE = new RegExp(`^(${RATING_LABEL})?(${GRADE})$`, 'i');

function readGrade(grade: string, givesGrades: boolean): number | null {
  const step = GRADES.indexOf(grade.toUpperCase().replace('−', '-'));
  return grade.length > 1 || givesGrades ? Math.round(1 + (9 * step) / (GRADES.length - 1)) : null;
}

export function numberIn(text: string): number | null {
  const found = /(\d+(?:[.,]\d+)?)(\s?½)?/.exec(text);
  return found && Number(found[1]!.replace(',', '.')) + (found[2] ? 0.5 : 0);
}

const outOfTen = (value: number, scale: number | null): number | null =>
  scale && value ? ratingOutOfTen(value, scale) : null;

/** 1 to 10, or null for a rating that is out of range or whose scale is unknown. */
export function readRating(written: string, habits: RatingHabits): number | null {
  const { bareScale, countsStars, givesGrades } = habits;
  const [, label, grade] = WHOLE_GRADE.exec(written) ?? [];
  if (grade) return readGrade(grade, givesGrades || Boolean(label));
  const text = inFigures(written);
  const hasNumber = /^\D*\d/.test(text.replace(/(?<=[★⭐*]\uFE0F? ?)1\/2/u, ''));
  if (!hasNumber) {
    const full = text.match(/[★⭐🌟✭*]/gu)?.length ?? 0;
    const empty = text.match(/[☆✩]/g)?.length ?? 0;
    const half = /½|1\/2/.test(text) ? 0.5 : 0;
    if (full === 1 && !empty && !half && !countsStars) return null;
    return outOfTen(full + half, full + empty > 5 ? 10 : 5);
  }
  const value = numberIn(text)!;
  const scale = /(?:\/|out of) ?(\d+)/i.exec(text)?.[1];
  if (scale) return outOfTen(value, Number(scale));
  if (/star|[★⭐🌟✭*]/iu.test(text)) return outOfTen(value, value > 5 ? 10 : 5);
  // People rate in wholes and halves; an 8.3 is the crowd's average.
  return Number.isInteger(value * 2) ? outOfTen(value, bareScale) : null;
}

/** The scale of a whole column of numbers. One or two low numbers could be out of anything. */
export function scaleOf(values: number[]): number | null {
  const share = (limit: number): number =>
    values.filter(value => value > limit).length / values.length;
  if (share(10) > 0.5) return 100;
  if (values.some(value => value > 5 && value <= 10)) return 10;
  return values.length >= 3 ? 5 : null;
}

const BARE_AT_LINE_END = new RegExp(
  String.raw`(?:[-–—:=|,)] |\t|rat(?:ed|ing) )(${NUMBER}) ?\|?$`,
  'gim',
);

const GRADE_AT_LINE_END = new RegExp(String.raw`(?<=[-–—:=|)] |\t)${GRADE}(?= ?\|?$)`, 'gm');

export function ratingHabitsOf(text: string): RatingHabits {
  const values = Array.from(text.matchAll(BARE_AT_LINE_END), found => numberIn(found[1]!)!);
  const grades = text.match(GRADE_AT_LINE_END) ?? [];
  return {
    bareScale: scaleOf(values),
    countsStars: new RegExp(`${STAR} ?${STAR}`, 'u').test(text),
    givesGrades: grades.length >= 3 || grades.some(grade => grade.length > 1),
  };
}
