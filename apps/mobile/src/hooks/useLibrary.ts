import type { Mark, MarkState, MediaType, TitleSummary } from '@twinpicks/core';
import { useMemo } from 'react';
import type { ListSource } from '@/components/layout/RowList';
import { ApiError } from '@/services/api';
import {
  markedTitles,
  syncLibrary,
  useLibraryStore,
  type Library,
  type MarkedTitle,
} from '@/store/library';

export function useLibrary(): Library {
  return useLibraryStore(state => state.library);
}

/** Unsent edits included. A mark that was cleared is still there, with a null `state`. */
export function useMark(titleId: string): Mark | undefined {
  return useLibraryStore(state => state.library.marks.get(titleId));
}

/** What the phone knows of a title in the library, for drawing it offline. */
export function useStoredTitle(titleId: string): TitleSummary | undefined {
  return useLibraryStore(state => state.library.titles.get(titleId));
}

export function latestFirst({ mark: a }: MarkedTitle, { mark: b }: MarkedTitle): number {
  const [first, second] = [a.stateAt ?? '', b.stateAt ?? ''];
  if (first === second) return a.titleId < b.titleId ? -1 : 1;
  return first > second ? -1 : 1;
}

/** The titles marked last, without skips. It runs after every swipe, so it sorts only the few. */
export function useRecentTitles(mediaType: MediaType, count = 20): MarkedTitle[] {
  const library = useLibrary();
  return useMemo(() => {
    const recent: MarkedTitle[] = [];
    const kept = markedTitles(
      library,
      ({ state }, title) => title.mediaType === mediaType && state !== null && state !== 'skipped',
    );
    for (const entry of kept.reverse()) {
      const last = recent[count - 1];
      if (last && latestFirst(entry, last) > 0) continue;
      recent.push(entry);
      recent.sort(latestFirst).splice(count);
    }
    return recent;
  }, [library, mediaType, count]);
}

/** How many titles are in each state, in one media type or in all. */
export function useMarkCounts(mediaType?: MediaType): Record<MarkState, number> {
  const { marks, titles } = useLibrary();
  return useMemo(() => {
    const counts = { watched: 0, watchlist: 0, watching: 0, reading: 0, skipped: 0 };
    marks.forEach(({ state }, titleId) => {
      if (state && (!mediaType || titles.get(titleId)?.mediaType === mediaType)) counts[state] += 1;
    });
    return counts;
  }, [marks, titles, mediaType]);
}

/** `loading` and `failed` last only until the phone has held the whole library once. */
export function useLibraryStatus(): 'loading' | 'failed' | 'ready' {
  return useLibraryStore(({ isLoaded, isComplete, pullError }) => {
    if (isLoaded && isComplete) return 'ready';
    return pullError ? 'failed' : 'loading';
  });
}

export function useUnsentCount(): number {
  return useLibraryStore(state => state.pending.length);
}

/** Gives a list drawn from the library its loading and error states, and pull to refresh. */
export function useLibrarySource<Item>(items: readonly Item[]): ListSource<Item> {
  const status = useLibraryStatus();
  const error = useLibraryStore(state => (status === 'failed' ? state.pullError : null));
  return { items, isLoading: status === 'loading', error, refetch: syncLibrary };
}

/** Why the server failed the last pull. Being offline is no fault: the phone's copy serves then. */
export function usePullFault(): unknown {
  return useLibraryStore(({ pullError }) =>
    pullError instanceof ApiError && pullError.kind === 'http' ? pullError : null,
  );
}

export function useWatchedTitles(mediaType: MediaType): MarkedTitle[] {
  const library = useLibrary();
  return useMemo(
    () =>
      markedTitles(
        library,
        (mark, title) => mark.state === 'watched' && title.mediaType === mediaType,
      ),
    [library, mediaType],
  );
}
