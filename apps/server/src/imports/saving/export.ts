import { setImmediate as yieldToRequests } from 'node:timers/promises';
import type { Mark } from '@twinpicks/core';
import { stringify } from 'csv-stringify/sync';
import chunk from 'lodash/chunk.js';
import type { UserRow } from '../../accounts/tables';
import type { CatalogTitle } from '../../catalog/catalog-title';
import { readCustomLists } from '../../lists/imported-lists';
import type { Services } from '../../services';
import { guardCell } from '../files/cells';

interface Entry {
  title: CatalogTitle;
  /** An entry is a mark, or a place in a list. */
  mark?: Mark;
  list?: string;
}

const yesIf = (holds: unknown): string => (holds ? 'yes' : '');

const COLUMNS: Record<string, (entry: Entry) => string | number | null | undefined> = {
  Title: ({ title }) => guardCell(title.name),
  Year: ({ title }) => title.year,
  Type: ({ title }) => title.mediaType,
  Creators: ({ title }) => guardCell(title.creators.join('; ')),
  State: ({ mark }) => mark?.state,
  'Rating (out of 10)': ({ mark }) => mark?.rating,
  'Watched on': ({ mark }) => mark?.watchedOn,
  'Rated at': ({ mark }) => mark?.rating && mark.ratedAt,
  'Marked at': ({ mark }) => mark?.state && mark.stateAt,
  Private: ({ mark }) => yesIf(mark?.isPrivate),
  List: ({ list }) => list && guardCell(list),
  'Own title': ({ title }) => yesIf(title.ownerId),
  'IMDb ID': ({ title }) => guardCell(title.externalIds.imdb ?? ''),
  'Twin Picks ID': ({ title }) => guardCell(title.id),
};

const RECORDS_AT_ONCE = 200;

const writeRecords = (records: unknown[][]): string =>
  stringify(records, { record_delimiter: 'windows', quoted_match: /[;\t\r\n]/ });

/** One record for each mark, then one for each title of each custom list. */
export async function exportLibrary(
  { db, catalog, libraries }: Services,
  user: UserRow,
): Promise<string> {
  const entries: Entry[] = [...(await libraries.inFull(user)).entries.values()].filter(
    ({ mark }) => mark.state || mark.rating || mark.isPrivate,
  );
  for (const { name, titleIds } of await readCustomLists(db, user.id)) {
    const titles = await catalog.find(titleIds, user.id);
    for (const id of titleIds)
      if (titles.has(id)) entries.push({ title: titles.get(id)!, list: name });
  }
  const cellsOf = Object.values(COLUMNS);
  // The byte-order mark tells a spreadsheet that this is UTF-8.
  let text = `\ufeff${writeRecords([Object.keys(COLUMNS)])}`;
  for (const some of chunk(entries, RECORDS_AT_ONCE)) {
    text += writeRecords(some.map(entry => cellsOf.map(cell => cell(entry))));
    await yieldToRequests();
  }
  return text;
}
