import { shareAnnouncement, sharesApi } from '@twinpicks/core';
import { useEffect, useRef } from 'react';
import { openPath } from '@/store/links';
import { showNotification } from '@/store/notifications';
import { toast } from '@/store/overlays';
import { refreshQueries } from '@/store/queryClient';
import { useApiQuery } from './api';

const POLL_MS = 15_000;
const INBOX_PATH = '/app/inbox';

export function useUnreadShares(): number {
  return (
    useApiQuery(sharesApi.unread, {}, { ignoresLibrary: true, persist: true }).data?.count ?? 0
  );
}

/** Announces each share that arrives while the app runs. Earlier ones only count in the badge. */
export function useShareAlerts(): void {
  const newest = useApiQuery(sharesApi.unread, {}, { ignoresLibrary: true, pollMs: POLL_MS }).data
    ?.newest;
  const latestKnown = useRef<string>(undefined);
  useEffect(() => {
    if (!newest) return;
    const known = latestKnown.current;
    const arrived = newest.filter(share => share.createdAt > (known ?? ''));
    latestKnown.current = arrived[0]?.createdAt ?? known ?? '';
    if (known === undefined || !arrived.length) return;
    void refreshQueries(sharesApi.inbox);
    for (const words of arrived.reverse().map(shareAnnouncement)) {
      void showNotification({ ...words, path: INBOX_PATH }).then(isShown => {
        if (!isShown)
          toast(words.title, { action: { label: 'Open', onPress: () => openPath(INBOX_PATH) } });
      });
    }
  }, [newest]);
}
