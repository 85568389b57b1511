import {
  applyMarkEdit,
  blankMark,
  playMatchup,
  type Mark,
  type MarkChange,
  type TitleSummary,
} from '@twinpicks/core';
import max from 'lodash/max';
import type { ListEditContent, MarkFields } from './edits';
import { markOf, summaryOf } from './library';
import { activeSync } from './sync/lifecycle';

/** All that is needed to take an edit back. */
export interface MarkReceipt {
  opId: string;
  title: TitleSummary;
  change: MarkChange;
}

/** Resolves once the edit is stored on the phone, and rejects if it could not be. */
export async function editMark(title: TitleSummary, fields: MarkFields): Promise<MarkReceipt> {
  let before: Mark = blankMark(title.id);
  const edit = await activeSync().submit(({ library }) => {
    before = markOf(library, title.id);
    return {
      content: { kind: 'mark', title: summaryOf(title), fields },
      laterThan: before.updatedAt,
    };
  });
  const after = applyMarkEdit(before, { ...fields, at: edit.at });
  return { opId: edit.opId, title: edit.title, change: { before, after } };
}

export async function undoMarkEdit({ opId, title, change }: MarkReceipt): Promise<void> {
  await activeSync().submit(() => ({ content: { kind: 'undo', title, undoneOpId: opId, change } }));
}

export async function recordMatchup(winner: TitleSummary, loser: TitleSummary): Promise<void> {
  await activeSync().submit(({ library }) => {
    const outcome = playMatchup(markOf(library, winner.id), markOf(library, loser.id));
    return { content: { kind: 'matchup', winner, loser, outcome } };
  });
}

export async function editList(content: ListEditContent): Promise<void> {
  const list = { id: content.list.id, name: content.list.name };
  await activeSync().submit(({ library }) => {
    const changed = [
      library.lists.get(list.id),
      'title' in content ? library.marks.get(content.title.id) : undefined,
      'fromListId' in content ? library.lists.get(content.fromListId ?? '') : undefined,
    ];
    return {
      content: { ...content, list, ...('title' in content && { title: summaryOf(content.title) }) },
      laterThan: max(changed.map(part => part?.updatedAt)),
    };
  });
}
