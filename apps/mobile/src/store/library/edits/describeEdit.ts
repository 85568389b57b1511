import type { TitleSummary } from '@twinpicks/core';
import type { EditContent, MarkFields } from './types';

function describeMark(title: TitleSummary, { state, rating, isPrivate }: MarkFields): string {
  if (rating != null) return `Rate ${title.name} ${rating} out of 10`;
  if (state === 'watchlist') return `Add ${title.name} to the watchlist`;
  if (state === 'skipped') return `Skip ${title.name}`;
  if (state === 'watched' && title.mediaType === 'book') return `Mark ${title.name} as read`;
  if (state) return `Mark ${title.name} as ${state}`;
  if (state === null) return `Clear the mark on ${title.name}`;
  if (rating === null) return `Clear the rating of ${title.name}`;
  return isPrivate ? `Hide ${title.name} from friends` : `Show ${title.name} to friends`;
}

export function describeEdit(edit: EditContent): string {
  switch (edit.kind) {
    case 'mark':
      return describeMark(edit.title, edit.fields);
    case 'undo':
      return `Undo a change to ${edit.title.name}`;
    case 'matchup':
      return `Rank ${edit.winner.name} over ${edit.loser.name}`;
    case 'createList':
      return `Make the list ${edit.list.name}`;
    case 'renameList':
      return `Rename a list to ${edit.list.name}`;
    case 'deleteList':
      return `Delete the list ${edit.list.name}`;
    case 'reorderList':
      return `Reorder the list ${edit.list.name}`;
    case 'addTitle':
      return `${edit.fromListId ? 'Move' : 'Add'} ${edit.title.name} to ${edit.list.name}`;
    case 'removeTitle':
      return `Remove ${edit.title.name} from ${edit.list.name}`;
    case 'reorderTitle':
      return `Reorder ${edit.title.name} in ${edit.list.name}`;
  }
}
