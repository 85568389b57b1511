import {
  blankMark,
  mergeImportRows,
  type ImportEffect,
  type ImportPreview,
  type MediaType,
} from '@twinpicks/core';
import type { UserRow } from '../../accounts/tables';
import type { Catalog } from '../../catalog/catalog';
import { forEachPaced } from '../../catalog/pace';
import type { Database } from '../../db/database';
import type { Services } from '../../services';
import { readingOf } from '../review/reading';
import type { StoredImport } from '../tables';
import type { MatchedRows } from './matched-rows';
import { OfferedLists } from './offered-lists';

export interface Preview {
  totals: ImportPreview;
  /** In no order. A conflict stays among them once it is answered, so the answer can change. */
  rowIds: Record<ImportEffect | 'conflict', number[]>;
}

/** The media type of each of the titles. Only a user's own ones cost a query. */
export async function mediaTypesOf(
  catalog: Catalog,
  titleIds: Iterable<string>,
  userId: string,
  db: Database,
): Promise<(titleId: string) => MediaType> {
  const ownIds: string[] = [];
  await forEachPaced(titleIds, id => void (catalog.get(id) ?? ownIds.push(id)));
  const own = await catalog.find(ownIds, userId, db);
  return id => (catalog.get(id) ?? own.get(id))?.mediaType ?? 'movie';
}

export async function previewImport(
  { db, catalog, libraries, clock }: Services,
  matchedRows: MatchedRows,
  user: UserRow,
  found: StoredImport,
): Promise<Preview> {
  const unsaved = await matchedRows.unsaved(db, found);
  const mediaTypeOf = await mediaTypesOf(catalog, unsaved.keys(), user.id, db);
  const markOn = await libraries.marksOn(user, [...unsaved.keys()]);
  const reading = readingOf(found, user.timeZone, clock.now());
  const lists = new OfferedLists(found.lists);
  const totals = { add: 0, change: 0, keep: 0, conflicts: 0, needsDateOrder: false };
  const rowIds: Preview['rowIds'] = { add: [], change: [], keep: [], conflict: [] };
  const blank = blankMark('');

  await forEachPaced(unsaved, ([titleId, rows]) => {
    const mark = markOn(titleId) ?? blank;
    const { effect, conflict, needsDateOrder } = mergeImportRows(
      mark,
      rows,
      mediaTypeOf(titleId),
      reading,
    );
    totals[effect]++;
    if (conflict && !conflict.kept) totals.conflicts++;
    totals.needsDateOrder ||= needsDateOrder;
    lists.add(titleId, rows);
    for (const { id } of rows) {
      rowIds[effect].push(id);
      if (conflict) rowIds.conflict.push(id);
    }
  });
  return { totals: { ...totals, lists: lists.filled().length }, rowIds };
}
