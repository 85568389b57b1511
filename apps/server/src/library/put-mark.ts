import {
  applyMarkEdit,
  blankMark,
  type EditStamp,
  type Mark,
  type MarkEdit,
} from '@twinpicks/core';
import { sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { queryRows, type Database } from '../db/database';
import { signedOut } from '../http/errors';
import { refuseIfOver, type Usage } from '../limits/rate-limiter';
import type { Services } from '../services';
import { changeLibrary, EDITS, isApplied, raisingVersion, timeOfEdit } from './change-library';
import { storingMarks, wholeMarks, type PackedMarks } from './mark-rows';
import { appliedEdits } from './tables';

interface Put {
  userId: string;
  titleId: string;
  edit: MarkEdit & EditStamp;
}

interface Standing {
  version: number;
  isRepeat: boolean;
  usage: Usage | null;
  marks: PackedMarks;
}

/** Reads, then writes if the library's version still stands. Undefined where it does not. */
async function attempt(
  { clock, limiter }: Services,
  db: Database,
  { userId, titleId, edit }: Put,
): Promise<Mark | undefined> {
  const [standing] = await queryRows<Standing>(
    db,
    sql`select library_version::float8 as version, ${isApplied(userId, edit.opId)} as "isRepeat",
          (select to_json(usage) from (${limiter.foreseeing(EDITS, userId)}) usage) as usage,
          ${wholeMarks.packed(userId, sql`and title_id = ${titleId}`)} as marks
        from ${users} where id = ${userId}`,
  );
  if (!standing) throw signedOut();
  if (standing.usage) refuseIfOver(EDITS, standing.usage);
  const before = wholeMarks.unpack(standing.marks)[0]?.mark ?? blankMark(titleId);
  if (standing.isRepeat) return before;

  const now = clock.now();
  const after = applyMarkEdit(before, { ...edit, at: timeOfEdit(edit, now) });
  const change = after === before ? null : JSON.stringify({ before, after });
  const written = await queryRows(
    db,
    sql`with raised as (${raisingVersion(userId, sql`library_version = ${standing.version}`)}),
          counted as (${limiter.counting(EDITS, userId, sql`exists(select from raised)`)}),
          stored as (${storingMarks(sql`select * from raised`, change ? [after] : [])})
        insert into ${appliedEdits} (user_id, op_id, change, applied_at)
        select id, ${edit.opId}::uuid, ${change}::text::jsonb, ${now.toISOString()}::timestamptz
        from raised returning true`,
  );
  return written.length ? after : undefined;
}

/**
 * The commonest write, with the guarantees of `applyOnce` in two statements where that takes seven.
 * If another write of the user's comes between the two, it runs again under the lock.
 */
export async function putMark(services: Services, put: Put): Promise<Mark> {
  const { db } = services;
  return (
    (await attempt(services, db, put)) ??
    (await changeLibrary(db, put.userId, ({ tx }) => attempt(services, tx, put)))!
  );
}
