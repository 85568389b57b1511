/** What one person thinks of a title that they watched. */
export interface Opinion {
  rating: number | null;
  /** As in `HubTaste`: its place among their own opinions, or NaN. */
  standing: number;
}

/** Judged on the person's own scale, so a harsh rater's 7 can be love and a generous one's 8 not. */
export function isLoved({ rating, standing }: Opinion): boolean {
  if (rating === null) return standing > 0.65;
  return rating >= 9 || (rating >= 6 && standing > 0.65);
}

export function isDisliked({ rating, standing }: Opinion): boolean {
  return standing < 0.35 && (rating ?? 0) < 7;
}

/** The gap between two standings where it is a real disagreement, and otherwise 0. */
export function disagreementOf(a: Opinion, b: Opinion): number {
  if (a.rating === null || b.rating === null) return 0;
  const gap = Math.abs(a.standing - b.standing);
  // The ratings on screen must tell the same story as the standings behind them.
  const ratingGap = (a.rating - b.rating) * Math.sign(a.standing - b.standing);
  return gap >= 0.4 && ratingGap >= 2 ? gap : 0;
}
