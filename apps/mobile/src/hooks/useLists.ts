import {
  BUILT_IN_LIST_NAMES,
  comparePlacements,
  inProgressState,
  isBuiltInList,
  type BuiltInListId,
  type MediaType,
  type TitleSummary,
} from '@twinpicks/core';
import { useMemo } from 'react';
import { placementsIn, useLibraryStore, type CustomList, type ListRef } from '@/store/library';
import { useLibrary } from './useLibrary';

export function builtInLists(mediaType: MediaType): { id: BuiltInListId; name: string }[] {
  const ids = ['watchlist', inProgressState(mediaType)] as const;
  return ids.map(id => ({ id, name: BUILT_IN_LIST_NAMES[id] }));
}

export function useCustomLists(): CustomList[] {
  const lists = useLibraryStore(state => state.library.lists);
  return useMemo(() => [...lists.values()].sort(comparePlacements), [lists]);
}

/** A built-in list shows one media type; a custom one may mix them, and shows all. */
export function useList(
  listId: string,
  mediaType: MediaType,
): { list: ListRef | undefined; titles: TitleSummary[] } {
  const library = useLibrary();
  return useMemo(() => {
    const titles = placementsIn(library, listId).flatMap(({ id }) => library.titles.get(id) ?? []);
    if (!isBuiltInList(listId)) return { list: library.lists.get(listId), titles };
    return {
      list: { id: listId, name: BUILT_IN_LIST_NAMES[listId] },
      titles: titles.filter(title => title.mediaType === mediaType),
    };
  }, [library, listId, mediaType]);
}
