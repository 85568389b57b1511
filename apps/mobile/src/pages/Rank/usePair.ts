import { drawPair, type MediaType, type TitleIdPair, type TitleSummary } from '@twinpicks/core';
import { useRef, useState } from 'react';
import { MOTION_MS } from '@/constants';
import { useLibrary, useWatchedTitles } from '@/hooks/useLibrary';
import { reportingFailure } from '@/hooks/useMarkActions';
import { recordMatchup, type Library, type MarkedTitle } from '@/store/library';

export type Pair = readonly [TitleSummary, TitleSummary];

interface PairState {
  pair: Pair | null;
  /** Set for a moment after a pick, while its pair is still shown. */
  winnerId: string | null;
  watchedCount: number;
  hasSkipped: boolean;
  pick: (winner: TitleSummary, loser: TitleSummary) => Promise<void>;
  skip: () => void;
  forgetSkips: () => void;
}

/** Keeps `shown` for as long as it may be drawn, so that a sync never swaps it under a finger. */
function nextPair(
  shown: Pair | null,
  watched: MarkedTitle[],
  matchups: Library['matchups'],
  skipped: TitleIdPair[],
): Pair | null {
  const excluded = [...matchups.map((m): TitleIdPair => [m.winnerId, m.loserId]), ...skipped];
  const candidates = watched.map(({ mark, title }) => ({ ...mark, title }));
  const stillWatched = candidates.filter(({ titleId }) => shown?.some(({ id }) => id === titleId));
  if (drawPair(stillWatched, excluded)) return shown;
  const pair = drawPair(candidates, excluded);
  return pair && [pair[0].title, pair[1].title];
}

export function usePair(mediaType: MediaType): PairState {
  const watched = useWatchedTitles(mediaType);
  const { matchups } = useLibrary();
  const [skipped, setSkipped] = useState<TitleIdPair[]>([]);
  const [winnerId, setWinnerId] = useState<string | null>(null);
  const isPicking = useRef(false);

  const draw = (shown: Pair | null): { watched: unknown; skipped: unknown; pair: Pair | null } => ({
    watched,
    skipped,
    pair: nextPair(shown, watched, matchups, skipped),
  });
  const [drawn, setDrawn] = useState(() => draw(null));
  const { pair } = drawn;
  if (!winnerId && (drawn.watched !== watched || drawn.skipped !== skipped)) setDrawn(draw(pair));

  return {
    pair,
    winnerId,
    watchedCount: watched.length,
    hasSkipped: skipped.length > 0,
    pick: async (winner, loser) => {
      if (isPicking.current) return;
      isPicking.current = true;
      setWinnerId(winner.id);
      // The pause also keeps a double tap from landing on the next pair.
      const pause = new Promise(resolve => setTimeout(resolve, MOTION_MS.slow));
      if ((await reportingFailure(recordMatchup(winner, loser))) !== null) await pause;
      isPicking.current = false;
      setWinnerId(null);
    },
    skip: () => {
      if (pair && !winnerId) setSkipped([...skipped, [pair[0].id, pair[1].id]]);
    },
    forgetSkips: () => setSkipped([]),
  };
}
