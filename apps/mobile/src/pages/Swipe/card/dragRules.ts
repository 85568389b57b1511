import type { Verdict } from '@/store/deck';

export interface Vector {
  x: number;
  y: number;
}

/** How far a slow drag must go, in points. */
const COMMIT_DISTANCE = 100;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_SECONDS = 0.15;
/** A shorter movement is a slip of the finger, however fast. */
const SHORTEST_FLICK = 24;

export const HEADINGS: Record<Verdict, Vector> = {
  watched: { x: 1, y: 0 },
  skipped: { x: -1, y: 0 },
  watchlist: { x: 0, y: -1 },
};

/** Where an offset leans, and how far from 0 to 1 it is to counting. Downwards means nothing. */
export function leanOf({ x, y }: Vector): { verdict: Verdict; strength: number } {
  'worklet';
  const isUp = -y > Math.abs(x);
  const distance = isUp ? -y : y > 2 * Math.abs(x) ? 0 : Math.abs(x);
  return {
    verdict: isUp ? 'watchlist' : x > 0 ? 'watched' : 'skipped',
    strength: Math.min(distance / COMMIT_DISTANCE, 1),
  };
}

/** Only the verdict whose stamp was showing can result: a flick back cancels, and never reverses. */
export function verdictOnRelease(offset: Vector, velocity: Vector): Verdict | null {
  'worklet';
  const { verdict, strength } = leanOf(offset);
  const heading = HEADINGS[verdict];
  const distance = offset.x * heading.x + offset.y * heading.y;
  const speed = velocity.x * heading.x + velocity.y * heading.y;
  const isMeant = strength > 0 && distance >= SHORTEST_FLICK;
  return isMeant && distance + speed * FLICK_SECONDS >= COMMIT_DISTANCE ? verdict : null;
}
