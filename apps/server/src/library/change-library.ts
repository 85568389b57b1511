import type { EditStamp, MarkChange } from '@twinpicks/core';
import { sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { MINUTE } from '../clock';
import { queryRows, type Database } from '../db/database';
import { signedOut } from '../http/errors';
import { refuseIfOver, type RateLimit, type Usage } from '../limits/rate-limiter';
import type { Services } from '../services';
import type { LibraryWriter } from './mark-rows';
import { appliedEdits } from './tables';

const EDITS: RateLimit = { name: 'edits', max: 12_000, windowMs: MINUTE };

/**
 * Every write to a user's marks or lists goes through here. Raising the version locks the user's
 * row, so their writes take turns and versions commit in order.
 */
export function changeLibrary<Result>(
  db: Database,
  userId: string,
  change: (writer: LibraryWriter) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async tx => {
    const [user] = await queryRows<{ version: number }>(
      tx,
      sql`update ${users} set library_version = library_version + 1 where id = ${userId}
          returning library_version::float8 as version`,
    );
    if (!user) throw signedOut();
    return change({ tx, userId, version: user.version });
  });
}

export interface QueuedEdit<Reply> {
  /** `at` is the edit's time, kept between 1970 and now. Return `change` to allow an undo. */
  apply(writer: LibraryWriter, at: string): Promise<{ reply: Reply; change?: MarkChange }>;
  /** The reply to a repeat: how things stand now. */
  repeat(tx: Database): Promise<Reply> | Reply;
}

/** Applies an edit from the app's queue once, however often it is sent. */
export function applyOnce<Reply>(
  { db, clock, limiter }: Services,
  userId: string,
  { opId, at }: EditStamp,
  edit: QueuedEdit<Reply>,
): Promise<Reply> {
  return changeLibrary(db, userId, async writer => {
    const { tx } = writer;
    const [found] = await queryRows<Usage & { isRepeat: boolean }>(
      tx,
      sql`with usage as (${limiter.counting(EDITS, userId)})
          select *, exists(select from ${appliedEdits} where user_id = ${userId} and op_id = ${opId})
            as "isRepeat" from usage`,
    );
    refuseIfOver(EDITS, found!);
    if (found!.isRepeat) return edit.repeat(tx);
    const now = clock.now();
    const time = new Date(Math.max(0, Math.min(Date.parse(at), now.getTime())));
    const { reply, change } = await edit.apply(writer, time.toISOString());
    await tx.insert(appliedEdits).values({ userId, opId, change, appliedAt: now });
    return reply;
  });
}
