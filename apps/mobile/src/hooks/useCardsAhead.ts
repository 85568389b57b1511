import { useEffect } from 'react';
import { DEFAULT_FEED, feedSource, fetchAhead } from '@/store/deck';
import { useMediaType } from '@/store/mediaType';
import { useIsOnline } from './useIsOnline';
import { useLibraryStatus } from './useLibrary';
import { useUser } from './useUser';

/** Keeps the chosen media type's next cards on the phone, before Swipe is opened. */
export function useCardsAhead(): void {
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
