import { useIsFocused } from '@react-navigation/native';
import { MAX_PAGE_SIZE, sharesApi, type EndpointReply, type Share } from '@twinpicks/core';
import { useEffect, useState } from 'react';
import { useApiMutation, usePagedQuery, type Paged } from '@/hooks/api';
import { askForNotifications } from '@/store/notifications';

interface Inbox {
  source: Paged<EndpointReply<typeof sharesApi.inbox>>;
  /** Unread, or read only during this visit. */
  isNew: (share: Share) => boolean;
}

/** The received shares. Those on screen are marked as read. */
export function useInbox(): Inbox {
  const source = usePagedQuery(
    sharesApi.inbox,
    { query: {} },
    { persist: true, ignoresLibrary: true },
  );
  const [openedAt] = useState(Date.now);
  const isFocused = useIsFocused();
  const { mutate: markRead } = useApiMutation(sharesApi.markRead, {
    // A failure leaves them unread, to be marked at the next visit.
    showsError: true,
    refreshes: [sharesApi.unread],
  });
  const unreadIds = source.items
    .filter(share => !share.readAt)
    .slice(-MAX_PAGE_SIZE)
    .map(share => share.id)
    .join();
  useEffect(() => {
    if (!unreadIds || !isFocused) return;
    markRead({ body: { ids: unreadIds.split(',') } });
    void askForNotifications();
  }, [unreadIds, isFocused, markRead]);
  return { source, isNew: ({ readAt }) => !readAt || Date.parse(readAt) >= openedAt };
}
