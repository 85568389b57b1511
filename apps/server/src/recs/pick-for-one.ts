import {
  learnTaste,
  lengthSentence,
  moodBonus,
  ReasonWriter,
  takePicks,
  type Mood,
} from '@twinpicks/core';
import type { Library } from '../library/libraries';
import type { ShelvedAudience } from './audience/audience';
import { candidatesFor } from './candidates';
import { isMarked, ownMarks } from './own-marks';
import type { TitlePick } from './picks';
import { rankTitles } from './ranking';

interface Options {
  count: number;
  mood?: Mood;
  leftOutIds?: ReadonlySet<string>;
}

/** The best titles that a person has not marked, each with a reason from their own marks. */
export function pickForOne(
  library: Library,
  audience: ShelvedAudience,
  { count, mood = {}, leftOutIds }: Options,
): TitlePick[] {
  const { entries, profile, score } = learnTaste(ownMarks(library), audience);
  const candidates = candidatesFor(
    audience.shelves,
    [profile],
    title => !isMarked(library, title) && !leftOutIds?.has(title.id),
  );
  const bonus = moodBonus(mood, profile);
  const ranked = rankTitles(candidates, title => score(title) + bonus(title), library.userId);
  const picks = takePicks(ranked, count);
  const reasons = new ReasonWriter(audience.affinities, picks);
  return picks.map(title => ({
    title,
    reason: [reasons.forReader(title, entries), mood.length && lengthSentence(title)]
      .filter(Boolean)
      .join(' '),
  }));
}
