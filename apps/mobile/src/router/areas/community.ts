import { MembershipPage } from '@/pages/Membership';
import type { AreaRoutes } from '../areaRoutes';

export type CommunityParams = {
  Membership: undefined;
};

export const communityRoutes: AreaRoutes<CommunityParams> = {
  Membership: { page: MembershipPage, path: 'membership', title: 'Membership' },
};
