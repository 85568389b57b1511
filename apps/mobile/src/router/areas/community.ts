import { CirclePage } from '@/pages/Circle';
import { MembershipPage } from '@/pages/Membership';
import type { AreaRoutes } from '../areaRoutes';

export type CommunityParams = {
  Circle: { circleId: string };
  Membership: undefined;
};

export const communityRoutes: AreaRoutes<CommunityParams> = {
  Circle: { page: CirclePage, path: 'circle/:circleId', title: 'Taste Circle' },
  Membership: { page: MembershipPage, path: 'membership', title: 'Membership' },
};
