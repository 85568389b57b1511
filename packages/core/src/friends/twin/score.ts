// The Twin formula. docs/twin-score.md explains each step and gives its measured accuracy.
import { hubTasteOf, placesInTaste, type HubTaste, type TwinEntry } from './taste';

export const MIN_SHARED_TITLES = 3;

export interface HubTwin {
  /** Null under three shared titles, as are the two parts. */
  percent: number | null;
  shared: number;
  /** How many of the shared titles both have rated or ranked. */
  judged: number;
  /** 0 for no title in common, 100 for the same titles and the same favourites. */
  overlap: number | null;
  /** 0 for opposite opinions, 50 for unrelated ones, 100 for the same. Null with too few. */
  agreement: number | null;
}

const OVERLAP_WEIGHT = 2;
/** Agreement counts by half when it rests on this many titles. */
const AGREEMENT_DOUBT = 3;
/** The whole sum counts by half at this many shared titles, and almost fully at twice as many. */
const EVIDENCE_MIDPOINT = 4.5;
/** The sum of two unremarkable strangers, which scores 50. */
const USUAL_SUM = 0.15;
/** Smaller makes the curve steeper around 50 and flatter at its ends. */
const BEND = 0.5;

/** A mean gap in ratings up to the first is harshness. At the second, one loves what one hates. */
const [WIDEST_HARSHNESS, OPPOSITE_ENDS] = [5, 8];

/** It flattens slowly, so that a good match and a near-perfect one stay apart. */
const curve = (sum: number): number => (sum - USUAL_SUM) / (Math.abs(sum - USUAL_SUM) + BEND);
const TOP_OF_CURVE = curve(OVERLAP_WEIGHT + 1);

/** How far from 50 a score on `shared` titles may lie. */
const reachOf = (shared: number): number => 10 + 4 * shared;

/** The nudge keeps the order of a sum, and so who is asking, from deciding an exact half. */
const whole = (value: number): number => Math.round(value + 1e-9);

/** The cosine of two series about the given centres, or 0 where one never leaves its centre. */
function cosine(xs: number[], ys: number[], centreX: number, centreY: number): number {
  let [xy, xx, yy] = [0, 0, 0];
  for (let at = 0; at < xs.length; at++) {
    const x = xs[at]! - centreX;
    const y = ys[at]! - centreY;
    xy += x * y;
    xx += x * x;
    yy += y * y;
  }
  return Math.min(xx, yy) < 1e-12 ? 0 : xy / Math.sqrt(xx * yy);
}

const meanOf = (values: number[]): number =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

/** From -1 to 1: half for liking the same titles, half for putting them in the same order. */
function agreementOf(xs: number[], ys: number[]): number | null {
  if (xs.length < MIN_SHARED_TITLES) return null;
  return (cosine(xs, ys, 0.5, 0.5) + cosine(xs, ys, meanOf(xs), meanOf(ys))) / 2;
}

/**
 * From 0 to 1: how far the two stand at opposite ends of the scale, which percentiles cannot see.
 * Ordering the titles alike excuses it, and so do shared titles that they have not both rated.
 */
function clashOf(gaps: number[], shared: number, agreement: number): number {
  if (!gaps.length) return 0;
  const beyond = (Math.abs(meanOf(gaps)) - WIDEST_HARSHNESS) / (OPPOSITE_ENDS - WIDEST_HARSHNESS);
  return Math.max(0, Math.min(1, beyond)) * (1 - Math.max(0, agreement)) * (gaps.length / shared);
}

function percentOf(
  overlap: number,
  agreement: number,
  { shared, judged }: Pick<HubTwin, 'shared' | 'judged'>,
): number {
  const sum = OVERLAP_WEIGHT * overlap + (agreement * judged) / (judged + AGREEMENT_DOUBT);
  const evidence = 1 / (1 + (EVIDENCE_MIDPOINT / shared) ** 4);
  const swing = (50 * curve(evidence * sum)) / TOP_OF_CURVE;
  return whole(50 + Math.sign(swing) * Math.min(Math.abs(swing), reachOf(shared)));
}

type Watched = readonly TwinEntry[] | HubTaste;

const asTaste = (watched: Watched): HubTaste =>
  'titleIds' in watched ? watched : hubTasteOf(watched);

/** Two people's match in one hub. To compare one person with many, pass their `hubTasteOf`. */
export function twinInHub(mine: Watched, theirs: Watched): HubTwin {
  const [a, b] = [asTaste(mine), asTaste(theirs)];
  const places = placesInTaste(a);
  const xs: number[] = [];
  const ys: number[] = [];
  const gaps: number[] = [];
  let [shared, overlap] = [0, 0];
  for (let atB = 0; atB < b.titleIds.length; atB++) {
    const atA = places.get(b.titleIds[atB]!);
    if (atA === undefined) continue;
    shared++;
    overlap += a.weights[atA]! * b.weights[atB]!;
    if (Number.isNaN(a.standings[atA]! + b.standings[atB]!)) continue;
    xs.push(a.standings[atA]!);
    ys.push(b.standings[atB]!);
    if (a.ratings[atA] && b.ratings[atB]) gaps.push(a.ratings[atA] - b.ratings[atB]!);
  }
  const judged = xs.length;
  if (shared < MIN_SHARED_TITLES) {
    return { percent: null, shared, judged, overlap: null, agreement: null };
  }
  const inOrder = agreementOf(xs, ys);
  const clash = inOrder === null ? 0 : clashOf(gaps, shared, inOrder);
  const agreement = inOrder === null ? null : inOrder * (1 - clash) - clash;
  return {
    percent: percentOf(overlap * (1 - clash), agreement ?? 0, { shared, judged }),
    shared,
    judged,
    overlap: whole(100 * overlap),
    agreement: agreement === null ? null : whole(50 + 50 * agreement),
  };
}

/** The average of the hubs that show a score, or null where none does. */
export function overallTwin(hubs: readonly Pick<HubTwin, 'percent'>[]): number | null {
  const shown = hubs.flatMap(({ percent }) => percent ?? []);
  return shown.length ? whole(meanOf(shown)) : null;
}

/** Highest first. */
const TWIN_BANDS = [
  { from: 85, name: 'Taste twins' },
  { from: 70, name: 'Close match' },
  { from: 55, name: 'Common ground' },
  { from: 40, name: 'Hit and miss' },
  { from: 0, name: 'Worlds apart' },
] as const;
export type TwinBand = (typeof TWIN_BANDS)[number]['name'];

export function twinBand(percent: number): TwinBand {
  return (TWIN_BANDS.find(band => percent >= band.from) ?? TWIN_BANDS[4]).name;
}
