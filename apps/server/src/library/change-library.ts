import type { EditStamp } from '@twinpicks/core';
import { sql, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { MINUTE } from '../clock';
import { queryRows, type Database } from '../db/database';
import { signedOut } from '../http/errors';
import { refuseIfOver, type RateLimit, type Usage } from '../limits/rate-limiter';
import type { Services } from '../services';
import type { LibraryWriter } from './mark-rows';
import { appliedEdits } from './tables';

export const EDITS: RateLimit = { name: 'edits', max: 12_000, windowMs: MINUTE };

/**
 * Every write to a user's marks or lists starts with this statement. It locks the user's row, so
 * their writes take turns and versions commit in order.
 */
export const raisingVersion = (userId: string, condition: SQL = sql`true`): SQL =>
  sql`update ${users} set library_version = library_version + 1 where id = ${userId} and ${condition}
      returning id, library_version::float8 as version`;

export function changeLibrary<Result>(
  db: Database,
  userId: string,
  change: (writer: LibraryWriter) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async tx => {
    const [user] = await queryRows<{ version: number }>(tx, raisingVersion(userId));
    if (!user) throw signedOut();
    return change({ tx, userId, version: user.version });
  });
}

export const isApplied = (userId: string, opId: string): SQL =>
  sql`exists(select from ${appliedEdits} where user_id = ${userId} and op_id = ${opId})`;

/** An edit's time, kept between 1970 and now whatever the device's clock said. */
export const timeOfEdit = ({ at }: EditStamp, now: Date): string =>
  new Date(Math.max(0, Math.min(Date.parse(at), now.getTime()))).toISOString();

export interface QueuedEdit<Reply> {
  apply(writer: LibraryWriter, at: string): Promise<Reply>;
  /** The reply to a repeat: how things stand now. */
  repeat(tx: Database): Promise<Reply> | Reply;
}

/** Applies an edit from the app's queue once, however often it is sent. */
export function applyOnce<Reply>(
  { db, clock, limiter }: Services,
  userId: string,
  stamp: EditStamp,
  edit: QueuedEdit<Reply>,
): Promise<Reply> {
  return changeLibrary(db, userId, async writer => {
    const { tx } = writer;
    const [found] = await queryRows<Usage & { isRepeat: boolean }>(
      tx,
      sql`with usage as (${limiter.counting(EDITS, userId)})
          select *, ${isApplied(userId, stamp.opId)} as "isRepeat" from usage`,
    );
    refuseIfOver(EDITS, found!);
    if (found!.isRepeat) return edit.repeat(tx);
    const now = clock.now();
    const reply = await edit.apply(writer, timeOfEdit(stamp, now));
    await tx.insert(appliedEdits).values({ userId, opId: stamp.opId, appliedAt: now });
    return reply;
  });
}
