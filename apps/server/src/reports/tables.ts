import type { ReportReason } from '@twinpicks/core';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { userReference } from '../accounts/tables';
import { instant } from '../db/columns';

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    reporterId: userReference(),
    reportedId: userReference(),
    reason: text().$type<ReportReason>().notNull(),
    details: text(),
    /** A copy of the note, where one was reported. */
    note: text(),
    createdAt: instant().notNull(),
  },
  table => [
    index('reports_reporter').on(table.reporterId),
    index('reports_reported').on(table.reportedId),
  ],
);
