import { useEffect, type ReactElement } from 'react';
import { showSyncSheet, SyncSheetHost } from '@/components/sync';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLibraryStatus } from '@/hooks/useLibrary';
import { useUser } from '@/hooks/useUser';
import { DEFAULT_FEED, feedSource, fetchAhead } from '@/store/deck';
import { describeEdit, useLibraryStore } from '@/store/library';
import { useMediaType } from '@/store/mediaType';
import { toast } from '@/store/overlays';

/** Mounted once for each signed-in account, outside any screen. */
export function LibraryRuntime(): ReactElement {
  useRejectionToasts();
  useCardsAhead();
  return <SyncSheetHost />;
}

function useRejectionToasts(): void {
  useEffect(
    () =>
      useLibraryStore.subscribe(({ rejected }, before) => {
        const newest = rejected[before.rejected.length];
        if (!newest || !before.isLoaded) return;
        const action = { label: 'View', onPress: showSyncSheet };
        toast(`Not saved: ${describeEdit(newest.edit)}`, { isError: true, action });
      }),
    [],
  );
}

function useCardsAhead(): void {
  const userId = useUser().id;
  const mediaType = useMediaType();
  const isOnline = useIsOnline();
  const isReady = useLibraryStatus() === 'ready';
  useEffect(() => {
    if (!isOnline || !isReady) return;
    // Swipe fetches for itself, and says so if it cannot.
    fetchAhead(feedSource(userId, mediaType, DEFAULT_FEED)).catch(() => undefined);
  }, [userId, mediaType, isOnline, isReady]);
}
