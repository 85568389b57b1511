import type { MediaType, Title } from '../../catalog';
import type { TitleAffinities } from './affinities';
import type { TasteEntry } from './liking';
import { buildTasteProfile, fameOf, type TasteProfile } from './profile';
import { yearSlot } from './years';

/** What is known of one media type's audience, apart from any one person. */
export interface Audience {
  mediaType: MediaType;
  publicTaste: TasteProfile;
  affinities: TitleAffinities;
}

/** One person's taste in one media type. */
export interface Taste {
  entries: readonly TasteEntry[];
  profile: TasteProfile;
  /** The log of the odds that they would choose and like a title, up to a constant. */
  score(title: Title): number;
}

/** Fitted to held-out ratings; see docs/recommendations.md. */
const WEIGHTS = {
  genre: 0.65,
  era: 0.9,
  fame: 1.1,
  fameGap: -0.14,
  creator: 1.2,
  acclaim: 0.3,
  acclaimTaste: 1,
  affinity: 5,
};
/** Affinities already reflect fame, creators and acclaim, so those give way to them by this much. */
const GIVE_WAY = 0.42;
/** The pull at which affinities are half trusted. */
const HALF_TRUSTED_PULL = 0.02;
/** Everyone starts with this much evidence for the public's taste. */
const PRIOR_EVIDENCE = 3;
const RAREST_SHARE = 0.01;
/** Beyond this, being far from a person's usual fame costs no more. */
const WIDEST_FAME_GAP = 4;

/** The log of how much more of the person's liking falls on something than of the public's. */
function lift(own: number, common: number, confidence: number): number {
  const base = common + RAREST_SHARE;
  // A dislike goes on counting below zero, where a share cannot.
  const dislike = Math.min(0, own) * confidence * 2;
  return Math.log((Math.max(0, own) * confidence) / base + 1 - confidence) + dislike;
}

export const confidenceIn = ({ evidence }: TasteProfile): number =>
  evidence / (evidence + PRIOR_EVIDENCE);

/** Above 0 where the person likes this title's creators, and rising ever more slowly. */
export function creatorFit({ creators }: TasteProfile, title: Title): number {
  let sum = 0;
  for (const creator of title.creators) sum += creators.get(creator) ?? 0;
  return sum && Math.sign(sum) * Math.log1p(Math.abs(sum) / title.creators.length);
}

/** The one scorer, behind quick, group, deep and weekly picks and the "For you" feed. */
export function learnTaste(entries: readonly TasteEntry[], audience: Audience): Taste {
  const { publicTaste, affinities, mediaType } = audience;
  const profile = buildTasteProfile(entries, mediaType);
  const confidence = confidenceIn(profile);
  const genreLifts = new Map<string, number>();
  for (const genre of [...publicTaste.genres.keys(), ...profile.genres.keys()]) {
    const [own, common] = [profile.genres.get(genre), publicTaste.genres.get(genre)];
    genreLifts.set(genre, lift(own ?? 0, common ?? 0, confidence));
  }
  const unlikedGenre = lift(0, 0, confidence);
  const eraLifts = profile.years.map((own, at) => lift(own, publicTaste.years[at]!, confidence));
  const usualAcclaim = publicTaste.acclaim ?? 0;
  const acclaimWeight =
    WEIGHTS.acclaim +
    WEIGHTS.acclaimTaste * confidence * ((profile.acclaim ?? usualAcclaim) - usualAcclaim);
  const pull = affinities.pullOf(entries);
  const strongestPull = Math.max(0, ...pull.values());
  const trust = strongestPull / (strongestPull + HALF_TRUSTED_PULL);

  function score(title: Title): number {
    let genre = title.genres.length ? 0 : unlikedGenre;
    for (const name of title.genres) genre += genreLifts.get(name) ?? unlikedGenre;
    const fame = fameOf(title);
    const fameGap = Math.min(WIDEST_FAME_GAP, Math.abs(fame - (profile.fame ?? fame)));
    const general =
      WEIGHTS.fame * fame +
      WEIGHTS.fameGap * confidence * fameGap ** 2 +
      WEIGHTS.creator * creatorFit(profile, title) +
      Math.max(0, acclaimWeight) * ((title.averageRating ?? usualAcclaim) - usualAcclaim);
    return (
      (WEIGHTS.genre * genre) / Math.sqrt(title.genres.length || 1) +
      WEIGHTS.era * (title.year === null ? 0 : eraLifts[yearSlot(title.year)]!) +
      (1 - GIVE_WAY * trust) * general +
      (trust && WEIGHTS.affinity * trust * Math.sqrt((pull.get(title.id) ?? 0) / strongestPull))
    );
  }

  return { entries, profile, score };
}
