import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { Platform, RefreshControl, View } from 'react-native';
import { PALETTE, SPACE } from '@/constants';
import { useBottomClearance } from '@/hooks/useLayout';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { tw } from '@/styles';
import { RetryBanner } from '../feedback/Banner';
import { RowSkeletons } from '../feedback/skeletons';
import { ErrorState } from '../feedback/states';

/** What `usePagedQuery` returns; a list held on the phone needs only `items`. */
export interface ListSource<Item> {
  items: readonly Item[];
  isLoading?: boolean;
  error?: unknown;
  refetch?: () => unknown;
  loadMore?: () => void;
  isLoadingMore?: boolean;
  /** Why the next page failed. */
  moreError?: unknown;
}

export interface RowListProps<Item> {
  source: ListSource<Item>;
  keyOf: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement | null;
  /** Scrolls with the items. */
  header?: ReactElement;
  /** The header fills most of a small phone, so a failure takes a banner and not a page. */
  hasTallHeader?: boolean;
  footer?: ReactElement;
  /** Shown once loaded with no items: an `EmptyState`. */
  empty?: ReactElement;
  skeleton?: ReactElement;
  listProps?: Partial<FlashListProps<Item>> & { ref?: Ref<FlashListRef<Item>> };
}

/** A recycling list with its loading, empty and error states, pull to refresh and endless paging. */
export function RowList<Item>(props: RowListProps<Item>): ReactElement {
  const { source, skeleton = <RowSkeletons /> } = props;
  const { items, error, refetch, loadMore } = source;
  const paddingBottom = useBottomClearance() + SPACE.md;
  const pull = usePullToRefresh(refetch);
  const retry = (): unknown => refetch?.();
  const failsInBanner = items.length > 0 || props.hasTallHeader;
  const failure = failsInBanner ? null : <ErrorState error={error} onRetry={retry} />;
  const settled = error ? failure : props.empty;
  return (
    <FlashList
      data={items}
      keyExtractor={props.keyOf}
      renderItem={({ item, index }) => props.renderItem(item, index)}
      ListHeaderComponent={
        <View>
          {props.header}
          {failsInBanner && <RetryBanner error={error} onRetry={retry} style={tw`mx-md mb-sm`} />}
        </View>
      }
      ListEmptyComponent={source.isLoading ? skeleton : settled}
      ListFooterComponent={
        <View style={{ paddingBottom }}>
          {source.isLoadingMore && skeleton}
          <RetryBanner error={source.moreError} onRetry={() => loadMore?.()} style={tw`mx-md`} />
          {props.footer}
        </View>
      }
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      refreshControl={pull && <RefreshControl {...pull} tintColor={PALETTE.ink} />}
      // Otherwise a new first item, or a new sort order, lands out of sight above the old one.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      {...props.listProps}
    />
  );
}
