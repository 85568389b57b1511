import type {
  DateOrder,
  ImportAssumptions,
  ImportCounts,
  ImportedFile,
  ImportedList,
  ImportFact,
  ImportKind,
  ImportRowStatus,
  ImportStatus,
  MediaType,
} from '@twinpicks/core';
import { sql } from 'drizzle-orm';
import { index, integer, json, pgTable, primaryKey, real, text, uuid } from 'drizzle-orm/pg-core';
import { userReference } from '../accounts/tables';
import { instant } from '../db/columns';
import type { RowDetails, RowEdits } from './review/stored-row';

export const imports = pgTable(
  'imports',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userReference(),
    kind: text().$type<ImportKind>().notNull(),
    status: text().$type<ImportStatus>().notNull(),
    message: text(),
    format: text().notNull(),
    fileName: text(),
    mediaType: text().$type<MediaType>().notNull(),
    records: integer().notNull(),
    counts: json().$type<ImportCounts>().notNull(),
    assumptions: json().$type<ImportAssumptions>().notNull(),
    /** The order that the file's own dates prove. */
    dateOrder: text().$type<DateOrder>(),
    lists: json().$type<ImportedList[]>().notNull(),
    files: json().$type<ImportedFile[]>().notNull(),
    progress: real().notNull().default(0),
    /** Counts the runs of matching. Only the latest may write. */
    run: integer().notNull().default(0),
    /** When a run last wrote, or was last asked for. */
    workedAt: instant().notNull(),
    /** 0 until the first review is ready. Then it rises with each change, and caches go by it. */
    revision: integer().notNull().default(0),
    /** The matched rows of this revision and earlier ones are saved. */
    savedRevision: integer(),
    createdAt: instant().notNull(),
    savedAt: instant(),
    undoneAt: instant(),
  },
  table => [index('imports_user').on(table.userId, table.createdAt, table.id)],
);
export type StoredImport = typeof imports.$inferSelect;

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle's builder type is inferred.
const importReference = () =>
  uuid()
    .notNull()
    .references(() => imports.id, { onDelete: 'cascade' });

/** What waits to be matched: a file's drafts, or the pasted text. Deleted once the review is ready. */
export const importParts = pgTable(
  'import_parts',
  { importId: importReference(), position: integer().notNull(), packed: text().notNull() },
  table => [primaryKey({ columns: [table.importId, table.position] })],
);

export const importRows = pgTable(
  'import_rows',
  {
    importId: importReference(),
    /** From 1, with no gaps. */
    id: integer().notNull(),
    status: text().$type<ImportRowStatus>().notNull(),
    titleId: text(),
    /** The import's revision when this row last changed, or 0. */
    revision: integer().notNull(),
    facts: json().$type<ImportFact[]>().notNull(),
    edits: json().$type<RowEdits>().notNull(),
    details: json().$type<RowDetails>().notNull(),
  },
  table => [
    primaryKey({ columns: [table.importId, table.id] }),
    index('import_rows_status').on(table.importId, table.status, table.id),
    index('import_rows_changed')
      .on(table.importId, table.revision)
      .where(sql`${table.revision} > 0`),
  ],
);

/** What an import's saves did, in order, for its undo. */
export const importChanges = pgTable(
  'import_changes',
  {
    importId: importReference(),
    position: integer().generatedAlwaysAsIdentity(),
    packed: text().notNull(),
  },
  table => [primaryKey({ columns: [table.importId, table.position] })],
);
