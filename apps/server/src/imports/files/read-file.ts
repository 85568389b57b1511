import type {
  DateOrder,
  ImportAssumptions,
  ImportedFile,
  ImportedList,
  MediaType,
} from '@twinpicks/core';
import countBy from 'lodash/countBy.js';
import maxBy from 'lodash/maxBy.js';
import sortBy from 'lodash/sortBy.js';
import { tidyText, type Draft } from '../draft';
import { isZip, readArchive } from './archive';
import { Collection } from './collection';
import { headerFit, headerKey } from './columns';
import { DateReader } from './dates';
import { recogniseLayout, type FileContext } from './layouts';
import { RecordReader } from './record';
import { UnreadableUpload } from './refusal';
import { openTable } from './table';
import { decodeText } from './text';

const NO_TITLE_COLUMN =
  'The file has no title column. Its first line should name one, such as “Title” or “Name”.';

/** Letterboxd's files, so that rows start with watched films and the current rating is read last. */
const MEMBER_ORDER = ['watched', 'diary', 'reviews', 'ratings', 'watchlist', 'films'];

export interface FileContents {
  format: string;
  mediaType: MediaType;
  records: number;
  assumptions: ImportAssumptions;
  /** The order that the file's own dates prove. */
  dateOrder: DateOrder | null;
  lists: ImportedList[];
  files: ImportedFile[];
  drafts: Draft[];
}

class UploadReader {
  readonly collection = new Collection();
  readonly dates = new DateReader();
  format?: string;

  /** False where the text has no title column. */
  readTable(text: string, file: FileContext, member: string | null): boolean {
    const table = openTable(text, headerFit);
    if (!table) return false;
    const readerFor = (header: string[]): RecordReader =>
      new RecordReader(recogniseLayout(header, file), member, this.dates);
    let reader = readerFor(table.header);
    const nameHeader = headerKey(table.header[reader.layout.columns.name!]!);
    let listName = tidyText(file.path.replace(/^.*\/|\.\w+$/g, '')) || 'Imported list';
    const lists = new Map<string, ImportedList>();
    this.format ??= reader.layout.format;

    table.forEach(record => {
      const { role, columns } = reader.layout;
      const name = record.cells[columns.name!] ?? '';
      // A list file has a second table, and files that were joined repeat their header.
      const mayBeHeader =
        role === 'listHead' || (name.length < 40 && headerKey(name) === nameHeader);
      if (mayBeHeader && headerFit(record.cells) >= Math.min(2, table.header.length)) {
        reader = readerFor(record.cells);
      } else if (role === 'listHead') {
        listName = tidyText(name) || listName;
      } else {
        const read = reader.read(record);
        const inList = role === 'list' ? listName : read.listName;
        if (inList && !lists.has(inList)) lists.set(inList, this.collection.addList(inList));
        this.collection.add(read, inList ? lists.get(inList) : undefined);
      }
    });
    return true;
  }

  readMembers(bytes: Uint8Array, file: FileContext): ImportedFile[] {
    const rankOf = (path: string): number => {
      const rank = MEMBER_ORDER.findIndex(name => path.toLowerCase().endsWith(`${name}.csv`));
      return rank < 0 || /(^|\/)lists\//i.test(path) ? MEMBER_ORDER.length : rank;
    };
    return sortBy(readArchive(bytes), ({ path }) => rankOf(path), 'path').map(member => {
      const name = tidyText(member.path);
      const before = this.collection.records;
      let { leftOut } = member;
      if (!leftOut && member.bytes.length) {
        const text = this.decodeMember(name, member.bytes);
        if (!this.readTable(text, { ...file, path: name }, name)) leftOut = 'Has no title column';
      }
      return { name, records: this.collection.records - before, leftOut };
    });
  }

  private decodeMember(name: string, bytes: Uint8Array): string {
    try {
      return decodeText(bytes);
    } catch (error) {
      throw error instanceof UnreadableUpload
        ? new UnreadableUpload(`${name}: ${error.message}`)
        : error;
    }
  }
}

/** Reads a CSV file or a ZIP of them, or throws `UnreadableUpload`. */
export function readFile(bytes: Uint8Array, file: FileContext): FileContents {
  const reader = new UploadReader();
  const { collection, dates } = reader;
  let files: ImportedFile[] = [];
  if (isZip(bytes)) {
    files = reader.readMembers(bytes, file);
  } else {
    const text = bytes.length ? decodeText(bytes) : '';
    if (!text.trim()) throw new UnreadableUpload('The file is empty.');
    reader.readTable(text, file, null);
  }
  if (!reader.format) throw new UnreadableUpload(NO_TITLE_COLUMN);
  if (!collection.records) throw new UnreadableUpload('The file has no rows below its header.');

  const { drafts, ...assumed } = collection.finish();
  const types = Object.entries(countBy(drafts, draft => draft.query.mediaType));
  const example = dates.order ? undefined : dates.twoWayExample;
  return {
    format: reader.format,
    mediaType: maxBy(types, ([, count]) => count)![0] as MediaType,
    records: collection.records,
    assumptions: { ...assumed, dates: example ? { example, order: null } : null },
    dateOrder: dates.order,
    lists: collection.lists,
    files,
    drafts,
  };
}
