import type {
  EditStamp,
  MarkChange,
  MarkEdit,
  MatchupOutcome,
  TitleSummary,
} from '@twinpicks/core';

export type MarkFields = Omit<MarkEdit, 'at'>;

export interface ListRef {
  id: string;
  name: string;
}

export type ListEditContent =
  | { kind: 'createList' | 'renameList' | 'deleteList'; list: ListRef }
  | { kind: 'reorderList'; list: ListRef; afterId: string | null }
  | { kind: 'addTitle'; list: ListRef; title: TitleSummary; fromListId?: string }
  | { kind: 'removeTitle'; list: ListRef; title: TitleSummary }
  | { kind: 'reorderTitle'; list: ListRef; title: TitleSummary; afterId: string | null };

/** Each carries the names that it needs to be shown, since the cache may be gone when it is read. */
export type EditContent =
  | { kind: 'mark'; title: TitleSummary; fields: MarkFields }
  | { kind: 'undo'; title: TitleSummary; undoneOpId: string; change: MarkChange }
  | { kind: 'matchup'; winner: TitleSummary; loser: TitleSummary; outcome: MatchupOutcome }
  | ListEditContent;

export type LibraryEdit = EditStamp & EditContent;
