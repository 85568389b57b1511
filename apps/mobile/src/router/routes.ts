import type { NavigatorScreenParams } from '@react-navigation/native';
import type { AreaRoutes } from './areaRoutes';
import { communityRoutes, type CommunityParams } from './areas/community';
import { friendsRoutes, type FriendsParams } from './areas/friends';
import { generalRoutes, type GeneralParams } from './areas/general';
import { importsRoutes, type ImportsParams } from './areas/imports';
import { libraryRoutes, type LibraryParams } from './areas/library';
import { recsRoutes, type RecsParams } from './areas/recs';
import type { TabParams } from './Tabs';

type PageParams = GeneralParams &
  LibraryParams &
  RecsParams &
  ImportsParams &
  FriendsParams &
  CommunityParams;

export type StackParams = PageParams & { Tabs: NavigatorScreenParams<TabParams> | undefined };

export const PAGES: AreaRoutes<PageParams> = {
  ...generalRoutes,
  ...libraryRoutes,
  ...recsRoutes,
  ...importsRoutes,
  ...friendsRoutes,
  ...communityRoutes,
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merged with the library's
    interface RootParamList extends StackParams {}
  }
}
