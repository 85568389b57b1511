import {
  MAX_FRIENDS,
  nextFriendship,
  relationSeenBy,
  type FriendAction,
  type Relation,
} from '@twinpicks/core';
import { and, count, eq, inArray, sql } from 'drizzle-orm';
import { users } from '../../accounts/tables';
import type { Database } from '../../db/database';
import { HttpError, notFound } from '../../http/errors';
import type { Services } from '../../services';
import { isFriendOf, isVisibleTo } from '../privacy';
import { friendships, type FriendshipRow } from '../tables';

/** Two people's friendship, held so that nothing else changes it meanwhile. */
export class Pair {
  private constructor(
    readonly tx: Database,
    private readonly now: Date,
    private readonly ids: { userA: string; userB: string },
    readonly isBlocked: boolean,
    public row: FriendshipRow | null,
  ) {}

  /** A lock rather than a row, since crossed requests race when there is no row yet. */
  static hold<Result>(
    { db, clock }: Pick<Services, 'db' | 'clock'>,
    userIds: [string, string],
    change: (pair: Pair) => Promise<Result>,
  ): Promise<Result> {
    const [userA, userB] = userIds.toSorted() as [string, string];
    return db.transaction(async tx => {
      await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${userA + userB}, 0))`);
      const both = await tx
        .select({ isVisible: sql<boolean>`${isVisibleTo(userA, users.id)}` })
        .from(users)
        .where(inArray(users.id, userIds))
        .for('key share');
      if (both.length < 2) throw notFound('That account');
      const [row] = await tx
        .select()
        .from(friendships)
        .where(and(eq(friendships.userA, userA), eq(friendships.userB, userB)));
      const isBlocked = both.some(user => !user.isVisible);
      return change(new Pair(tx, clock.now(), { userA, userB }, isBlocked, row ?? null));
    });
  }

  seenBy(userId: string): Relation {
    return relationSeenBy(userId, this.row);
  }

  /** `callerId` is who reads a refusal, where the action is taken on another's behalf. */
  async act(actorId: string, action: FriendAction, callerId = actorId): Promise<void> {
    const { row, now } = this;
    const next = nextFriendship(row, action, actorId);
    if (!next || next === row) return;
    if (next.status === 'accepted') await this.requireRoom(callerId);
    const fields = {
      requesterId: next.requesterId,
      status: next.status,
      isWithdrawn: next.isWithdrawn,
      createdAt: row?.requesterId === next.requesterId ? row.createdAt : now,
      partedAt: action === 'decline' || action === 'end' ? now : (row?.partedAt ?? null),
    };
    this.row = { ...this.ids, ...fields };
    await this.tx
      .insert(friendships)
      .values(this.row)
      .onConflictDoUpdate({ target: [friendships.userA, friendships.userB], set: fields });
  }

  private async requireRoom(callerId: string): Promise<void> {
    for (const userId of Object.values(this.ids)) {
      const [friends] = await this.tx
        .select({ count: count() })
        .from(users)
        .where(isFriendOf(userId, users.id));
      if (friends!.count < MAX_FRIENDS) continue;
      const who = userId === callerId ? 'You have' : 'They have';
      throw new HttpError(409, 'too_many_friends', `${who} reached ${MAX_FRIENDS} friends.`);
    }
  }
}
