import { HistoryPage } from '@/pages/History';
import { RankPage } from '@/pages/Rank';
import { SwipePage } from '@/pages/Swipe';
import type { AreaRoutes } from '../areaRoutes';

export type LibraryParams = {
  Swipe: { feed?: string } | undefined;
  History: undefined;
  Rank: undefined;
};

export const libraryRoutes: AreaRoutes<LibraryParams> = {
  Swipe: { page: SwipePage, path: 'swipe', title: 'Swipe' },
  History: { page: HistoryPage, path: 'history', title: 'History' },
  Rank: { page: RankPage, path: 'rank', title: 'Rank' },
};
