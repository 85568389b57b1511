import { keepPreviousData, useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import type { Endpoint, EndpointInput, EndpointReply, Page } from '@twinpicks/core';
import { useMemo } from 'react';
import type { z } from 'zod';
import { callApi } from '@/services/api';
import { queryClient } from '@/store/queryClient';
import { forgetIfWithdrawn, useQueryScope, type QueryOptions } from './shared';

type PagedEndpoint = Endpoint & { response: z.ZodType<Page<unknown>> };

/** Fits the `source` of `RowList` and `PosterGrid`. */
export interface Paged<Reply extends Page<unknown>> {
  items: Reply['items'];
  error: Error | null;
  isLoading: boolean;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
  hasMore: boolean;
  loadMore: () => void;
  isLoadingMore: boolean;
  moreError: Error | null;
  /** Rewrites the loaded items in place, where reloading every page would cost too much. */
  mapItems: (change: (item: Reply['items'][number]) => Reply['items'][number]) => void;
  /** Drops the loaded pages and starts again from the first. */
  reset: () => void;
}

export function usePagedQuery<E extends PagedEndpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  options: QueryOptions = {},
): Paged<EndpointReply<E>> {
  type Reply = EndpointReply<E>;
  const { enabled = true } = options;
  const { queryKey, stored, keep } = useQueryScope<Reply>(endpoint, input, 'paged', options);
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam: cursor, signal }): Promise<Reply> => {
      const paged = { ...input, query: { ...(input as { query?: object }).query, cursor } };
      const call = callApi(endpoint, paged, { signal });
      return (cursor ? call : keep(call)).catch(forgetIfWithdrawn(queryKey));
    },
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    enabled,
    meta: { ignoresLibrary: options.ignoresLibrary },
    ...(options.isDisposable && { gcTime: 0 }),
    staleTime: options.staleMs ?? 0,
    placeholderData: options.keepPrevious ? keepPreviousData : undefined,
  });
  const pages = query.data?.pages;
  const items = useMemo(
    () => pages?.flatMap(page => page.items) ?? stored?.data.items ?? [],
    [pages, stored],
  );
  const firstPage = pages?.[0] ?? stored?.data;
  const failedOnMore = query.isFetchNextPageError && pages !== undefined;
  return {
    items,
    error: failedOnMore ? null : query.error,
    isLoading: enabled && !firstPage && (query.isPending || stored === undefined),
    isFetching: query.isFetching,
    refetch: query.refetch,
    hasMore: query.hasNextPage,
    loadMore: () => {
      if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
    },
    isLoadingMore: query.isFetchingNextPage,
    moreError: failedOnMore ? query.error : null,
    mapItems: change => {
      // A page on its way would bring the earlier pages back as they were.
      void queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<InfiniteData<Reply>>(
        queryKey,
        data =>
          data && {
            ...data,
            pages: data.pages.map(page => ({ ...page, items: page.items.map(change) })),
          },
      );
    },
    reset: () => void queryClient.resetQueries({ queryKey }),
  };
}
