import { InboxPage } from '@/pages/Inbox';
import type { AreaRoutes } from '../areaRoutes';

export type FriendsParams = {
  Inbox: undefined;
};

export const friendsRoutes: AreaRoutes<FriendsParams> = {
  Inbox: { page: InboxPage, path: 'inbox', title: 'Inbox' },
};
