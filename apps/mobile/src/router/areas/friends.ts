import { AddFriendsPage } from '@/pages/AddFriends';
import { BlockedPage } from '@/pages/Blocked';
import { FriendPage } from '@/pages/Friend';
import { FriendTitlesPage } from '@/pages/FriendTitles';
import { InboxPage } from '@/pages/Inbox';
import { InvitePage } from '@/pages/Invite';
import type { AreaRoutes } from '../areaRoutes';

export type FriendsParams = {
  Friend: { username: string };
  FriendTitles: { username: string; type: string; list: string };
  AddFriends: { q?: string } | undefined;
  Invite: { code: string };
  Blocked: undefined;
  Inbox: undefined;
};

export const friendsRoutes: AreaRoutes<FriendsParams> = {
  Friend: { page: FriendPage, path: 'friend/:username', title: 'Friend' },
  FriendTitles: { page: FriendTitlesPage, path: 'friend/:username/:type/:list', title: 'Friend' },
  AddFriends: { page: AddFriendsPage, path: 'add-friends', title: 'Add friends' },
  Invite: { page: InvitePage, path: 'invite/:code', title: 'Invite' },
  Blocked: { page: BlockedPage, path: 'blocked', title: 'Blocked people' },
  Inbox: { page: InboxPage, path: 'inbox', title: 'Inbox' },
};
