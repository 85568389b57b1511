import { isBuiltInList, type TitleSummary } from '@twinpicks/core';
import { editList, newClientId, type ListRef } from '@/store/library';
import { useLeaveWatched } from './useLeaveWatched';
import { reportingFailure } from './useMarkActions';

const store = async (edit: Parameters<typeof editList>[0]): Promise<boolean> =>
  (await reportingFailure(editList(edit))) !== null;

const actions = {
  async createList(name: string): Promise<ListRef | null> {
    const list = { id: newClientId(), name };
    return (await store({ kind: 'createList', list })) ? list : null;
  },
  renameList: ({ id }: ListRef, name: string) => store({ kind: 'renameList', list: { id, name } }),
  deleteList: (list: ListRef) => store({ kind: 'deleteList', list }),
  reorderList: (list: ListRef, afterId: string | null) =>
    store({ kind: 'reorderList', list, afterId }),
  removeTitle: (list: ListRef, title: TitleSummary) => store({ kind: 'removeTitle', list, title }),
  reorderTitle: (list: ListRef, title: TitleSummary, afterId: string | null) =>
    store({ kind: 'reorderTitle', list, title, afterId }),
};

type ListActions = typeof actions & {
  /** With `fromListId`, the title leaves that list in the same edit. */
  addTitle: (list: ListRef, title: TitleSummary, fromListId?: string) => Promise<boolean>;
};

/** They work offline and never reject. Each says whether its edit was stored. */
export function useListActions(): ListActions {
  const mayChangeState = useLeaveWatched();
  return {
    ...actions,
    addTitle: async (list, title, fromListId) => {
      if (isBuiltInList(list.id) && !(await mayChangeState(title, list.id))) return false;
      return store({ kind: 'addTitle', list, title, fromListId });
    },
  };
}
