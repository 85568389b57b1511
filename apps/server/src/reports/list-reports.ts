import { desc, eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import type { Database } from '../db/database';
import { reports } from './tables';

/** Quoted, with control characters spelled out, so that users' text cannot steer the terminal. */
const quote = (text: string): string =>
  JSON.stringify(text).replace(
    /[\p{Cc}\p{Cf}]/gu,
    char => `\\u{${char.codePointAt(0)!.toString(16)}}`,
  );

/** The newest reports, as text for the operator. */
export async function listReports(db: Database, limit: number): Promise<string> {
  const reporter = alias(users, 'reporter');
  const rows = await db
    .select({ report: reports, by: reporter.username, about: users.username })
    .from(reports)
    .innerJoin(reporter, eq(reporter.id, reports.reporterId))
    .innerJoin(users, eq(users.id, reports.reportedId))
    .orderBy(desc(reports.createdAt))
    .limit(limit);
  const lines = rows.flatMap(({ report: { createdAt, reason, details, note }, by, about }) => [
    `${createdAt.toISOString()}  ${by ?? '(no username)'} reported ${about}: ${reason}`,
    ...(note ? [`  note: ${quote(note)}`] : []),
    ...(details ? [`  details: ${quote(details)}`] : []),
  ]);
  return lines.join('\n') || 'No reports.';
}
