import { isBuiltInList, type TitleSummary } from '@twinpicks/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  AppText,
  EmptyState,
  IconButton,
  PosterGrid,
  RowList,
  Screen,
  TitleRow,
} from '@/components';
import { ReorderButtons } from '@/components/lists';
import { SyncButton } from '@/components/sync';
import { useAppNavigation, useRouteParams } from '@/hooks/useAppNavigation';
import { useLibrary, useLibrarySource } from '@/hooks/useLibrary';
import { useListActions } from '@/hooks/useListActions';
import { useList } from '@/hooks/useLists';
import { useMediaType } from '@/store/mediaType';
import { tw } from '@/styles';
import { countOf, MEDIA_WORDS } from '@/utils/wording';
import { ItemMenu } from './ItemMenu';
import { ListMenu } from './ListMenu';

export function ListDetailPage(): ReactElement {
  const navigation = useAppNavigation();
  const { listId } = useRouteParams<'List'>();
  const mediaType = useMediaType();
  const { list, titles } = useList(listId, mediaType);
  const { marks } = useLibrary();
  const source = useLibrarySource(titles);
  const { reorderTitle } = useListActions();
  const [isReordering, setIsReordering] = useState(false);
  const [menuTitle, setMenuTitle] = useState<TitleSummary | null>(null);

  const isBuiltIn = isBuiltInList(listId);
  const { one, many } = isBuiltIn ? MEDIA_WORDS[mediaType] : { one: 'title', many: 'titles' };
  const shared = {
    source,
    header: titles.length ? (
      <AppText variant="small" tone="soft" style={tw`px-md pb-sm`}>
        {countOf(titles.length, one, many)}
      </AppText>
    ) : undefined,
    empty: list ? (
      <EmptyState
        icon="albums-outline"
        title={`No ${many} here yet`}
        message="Open a title and choose Add to list."
        action={{
          label: 'Go to Search',
          onPress: () => navigation.popTo('Tabs', { screen: 'Search' }),
        }}
      />
    ) : (
      <EmptyState icon="help" title="No such list" message="It may have been deleted." />
    ),
  };

  return (
    <Screen
      layout="fill"
      title={list?.name}
      actions={
        <>
          <SyncButton />
          {(titles.length > 1 || isReordering) && (
            <IconButton
              icon={isReordering ? 'checkmark' : 'swap-vertical'}
              label={isReordering ? 'Finish reordering' : 'Reorder titles'}
              isFilled={isReordering}
              onPress={() => setIsReordering(!isReordering)}
            />
          )}
          {list && !isBuiltIn && <ListMenu list={list} />}
        </>
      }
    >
      {list && isReordering ? (
        <RowList
          {...shared}
          keyOf={title => title.id}
          renderItem={(title, index) => (
            <TitleRow
              title={title}
              trailing={
                <ReorderButtons
                  rows={titles}
                  index={index}
                  onPlaceAfter={id => reorderTitle(list, title, id)}
                />
              }
            />
          )}
        />
      ) : (
        <PosterGrid
          {...shared}
          cardOf={title => ({
            title,
            rating: marks.get(title.id)?.rating,
            caption: title.creators[0],
            corner: (
              <View style={tw`rounded-full bg-scrim`}>
                <IconButton
                  icon="ellipsis-horizontal"
                  label={`Options for ${title.name}`}
                  onPress={() => setMenuTitle(title)}
                />
              </View>
            ),
          })}
        />
      )}
      {list && menuTitle && (
        <ItemMenu
          list={list}
          titles={titles}
          title={menuTitle}
          onClose={() => setMenuTitle(null)}
        />
      )}
    </Screen>
  );
}
