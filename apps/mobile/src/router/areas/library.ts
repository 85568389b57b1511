import { HistoryPage } from '@/pages/History';
import { ListDetailPage } from '@/pages/ListDetail';
import { RankPage } from '@/pages/Rank';
import { RankingsPage } from '@/pages/Rankings';
import { SwipePage } from '@/pages/Swipe';
import { WatchedPage } from '@/pages/Watched';
import type { AreaRoutes } from '../areaRoutes';

export type LibraryParams = {
  /** `friend` is a username, whose favourites are dealt in place of a feed. */
  Swipe: { feed?: string; friend?: string } | undefined;
  History: undefined;
  Rank: undefined;
  Rankings: undefined;
  List: { listId: string };
  Watched: undefined;
};

export const libraryRoutes: AreaRoutes<LibraryParams> = {
  Swipe: {
    page: SwipePage,
    path: 'swipe',
    title: 'Swipe',
    // On iOS a right swipe would otherwise also mean "back".
    options: { gestureEnabled: false },
  },
  History: { page: HistoryPage, path: 'history', title: 'History' },
  Rank: { page: RankPage, path: 'rank', title: 'Rank' },
  Rankings: { page: RankingsPage, path: 'rankings', title: 'Rankings' },
  List: { page: ListDetailPage, path: 'lists/:listId', title: 'List' },
  Watched: { page: WatchedPage, path: 'watched', title: 'Watched' },
};
