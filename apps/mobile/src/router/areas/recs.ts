import { DeepPage } from '@/pages/Deep';
import { GroupPickPage } from '@/pages/GroupPick';
import { RecsPage } from '@/pages/Recs';
import type { AreaRoutes } from '../areaRoutes';

export type RecsParams = {
  Recs: undefined;
  GroupPick: { friend: string } | undefined;
  Deep: undefined;
};

export const recsRoutes: AreaRoutes<RecsParams> = {
  Recs: { page: RecsPage, path: 'recs', title: 'Recs' },
  GroupPick: { page: GroupPickPage, path: 'group-pick', title: 'Group pick' },
  Deep: { page: DeepPage, path: 'deep', title: 'Deep mode' },
};
