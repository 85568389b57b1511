import {
  learnTaste,
  lengthSentence,
  listInWords,
  PICK_COUNT,
  ReasonWriter,
  STARTING_RANK_SCORE,
  takePicks,
  type Audience,
  type Taste,
  type Title,
  type Wish,
} from '@twinpicks/core';
import type { CatalogTitle } from '../catalog/catalog-title';
import type { TitlePick } from '../recs/picks';
import { rankTitles, type TitleScore } from '../recs/ranking';

/** A title named in "like X" weighs as much as this many that were rated 10. */
const MODEL_WEIGHT = 4;
const OWN_TASTE_BESIDE_A_MODEL = 0.3;
const SAME_GENRES_BONUS = 4;

function genreOverlap(a: Title, b: Title): number {
  const shared = a.genres.filter(genre => b.genres.includes(genre)).length;
  return shared && shared / (a.genres.length + b.genres.length - shared);
}

/** "Like X" is scored as the taste of someone who loves only X. */
function scorerFor(taste: Taste, models: Title[], audience: Audience): TitleScore {
  if (!models.length) return taste.score;
  const mark = { state: 'watched', rating: 10, rankScore: STARTING_RANK_SCORE } as const;
  const entries = models.flatMap(title =>
    Array.from({ length: MODEL_WEIGHT }, () => ({ mark, title })),
  );
  const ofModels = learnTaste(entries, audience);
  return title =>
    OWN_TASTE_BESIDE_A_MODEL * taste.score(title) +
    (1 - OWN_TASTE_BESIDE_A_MODEL) * ofModels.score(title) +
    SAME_GENRES_BONUS * Math.max(...models.map(model => genreOverlap(title, model)));
}

function likenessSentence(title: Title, models: Title[]): string | undefined {
  for (const model of models) {
    const shared = [
      ...title.creators.filter(creator => model.creators.includes(creator)).slice(0, 1),
      ...title.genres.filter(genre => model.genres.includes(genre)).slice(0, 2),
    ];
    if (shared.length) return `It has ${listInWords(shared)} in common with ${model.name}.`;
  }
  return undefined;
}

export const modelsOf = (wishes: readonly Wish[]): Title[] =>
  wishes.flatMap(wish => wish.models ?? []);

/** The best five of the titles that fit, each with a reason. */
export function chooseTitles(
  fitting: CatalogTitle[],
  wishes: readonly Wish[],
  { taste, audience, userId }: { taste: Taste; audience: Audience; userId: string },
): TitlePick[] {
  const models = modelsOf(wishes);
  const ranked = rankTitles(fitting, scorerFor(taste, models, audience), userId);
  const asksFor = (kind: Wish['kind']): boolean =>
    wishes.some(wish => wish.kind === kind && !wish.isNegated);
  const others = taste.entries.filter(({ title }) => !models.includes(title));
  const chosen = asksFor('creator') ? ranked.slice(0, PICK_COUNT) : takePicks(ranked, PICK_COUNT);
  const reasons = new ReasonWriter(audience.affinities, chosen);
  return chosen.map(title => {
    const sentences = [
      likenessSentence(title, models),
      reasons.forReader(title, others),
      asksFor('length') && lengthSentence(title),
    ];
    return { title, reason: sentences.filter(Boolean).slice(0, 2).join(' ') };
  });
}
