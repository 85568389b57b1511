import type { FlashListRef } from '@shopify/flash-list';
import { catalogApi, type MediaType, type Title } from '@twinpicks/core';
import { useEffect, useRef, type ReactElement } from 'react';
import { catalogCard, EmptyState, OfflineState, PosterGrid, RetryBanner } from '@/components';
import { usePagedQuery } from '@/hooks/api';
import { useIsOnline } from '@/hooks/useIsOnline';
import { tw } from '@/styles';
import { MEDIA_WORDS } from '@/utils/wording';

const FRESH_MS = 60_000;

interface Props {
  query: string;
  mediaType: MediaType;
}

export function Results({ query, mediaType }: Props): ReactElement {
  const isOnline = useIsOnline();
  const results = usePagedQuery(
    catalogApi.search,
    { query: { q: query, type: mediaType, limit: 20 } },
    { enabled: query !== '', keepPrevious: true, ignoresLibrary: true, staleMs: FRESH_MS },
  );
  const list = useRef<FlashListRef<Title>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  const { one, many } = MEDIA_WORDS[mediaType];
  if (!isOnline && (!query || !results.items.length)) return <OfflineState feature="Search" />;
  if (!query) {
    return (
      <EmptyState
        icon="search"
        title={`Find any ${one}`}
        message="Type its name, then tap + to add it to your watchlist."
      />
    );
  }
  if (results.error && !results.items.length) {
    return <RetryBanner error={results.error} onRetry={results.refetch} style={tw`mx-md`} />;
  }
  return (
    <PosterGrid
      source={results}
      cardOf={catalogCard}
      listProps={{ ref: list }}
      empty={
        results.isFetching ? undefined : (
          <EmptyState
            icon="search"
            title={`No ${many} match “${query}”`}
            message="Try fewer words, or look under another media type."
          />
        )
      }
    />
  );
}
