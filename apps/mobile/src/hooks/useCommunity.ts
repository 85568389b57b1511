import {
  circlesApi,
  communityApi,
  type CommunityFigures,
  type EndpointReply,
  type TasteCircle,
} from '@twinpicks/core';
import { useMediaType } from '@/store/mediaType';
import { useApiMutation, useApiQuery, usePagedQuery, type Loaded, type Paged } from './api';

type Reply<Name extends keyof typeof circlesApi> = EndpointReply<(typeof circlesApi)[Name]>;

export function useCommunityFigures(): Loaded<CommunityFigures> {
  const params = { mediaType: useMediaType() };
  return useApiQuery(communityApi.page, { params }, { persist: true, ignoresLibrary: true });
}

export function useCircles(): Loaded<Reply<'list'>> {
  const query = { type: useMediaType() };
  return useApiQuery(circlesApi.list, { query }, { persist: true, keepPrevious: true });
}

export function useCircle(circleId: string): Loaded<Reply<'one'>> {
  const query = { type: useMediaType() };
  return useApiQuery(circlesApi.one, { params: { circleId }, query }, { ignoresLibrary: true });
}

export function useCircleMembers(circleId: string): Paged<Reply<'members'>> {
  const input = { params: { circleId }, query: {} };
  return usePagedQuery(circlesApi.members, input, { ignoresLibrary: true });
}

/** Joins the circle, or leaves it. */
export function useCircleToggle({ id, isJoined }: TasteCircle): {
  toggle: () => void;
  isBusy: boolean;
} {
  const refreshes = [circlesApi.list, circlesApi.one, circlesApi.members];
  const join = useApiMutation(circlesApi.join, { refreshes });
  const leave = useApiMutation(circlesApi.leave, { refreshes });
  return {
    toggle: () => (isJoined ? leave : join).mutate({ params: { circleId: id } }),
    isBusy: join.isPending || leave.isPending,
  };
}
