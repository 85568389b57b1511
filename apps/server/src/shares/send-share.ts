import { randomUUID } from 'node:crypto';
import { shareAnnouncement, type EndpointRequest, type sharesApi } from '@twinpicks/core';
import { and, eq } from 'drizzle-orm';
import type { UserRow } from '../accounts/tables';
import { requireFriend } from '../friends/privacy';
import { invalid } from '../http/errors';
import { notify } from '../push/notify';
import type { Services } from '../services';
import { shares } from './tables';

/** Returns the share's id. */
export async function sendShare(
  services: Services,
  sender: UserRow,
  { username, titleId, note, opId = randomUUID() }: EndpointRequest<typeof sharesApi.send>['body'],
): Promise<string> {
  const { db, catalog, clock } = services;
  const friend = await requireFriend(db, sender.id, username);
  const title = await catalog.require(titleId, sender.id);
  if (title.ownerId) throw invalid('titleId', 'A title that you added yourself cannot be sent.');
  const [share] = await db
    .insert(shares)
    .values({
      fromUser: sender.id,
      toUser: friend.id,
      opId,
      titleId: title.id,
      note,
      createdAt: clock.now(),
    })
    .onConflictDoNothing()
    .returning();
  if (!share) {
    const [earlier] = await db
      .select()
      .from(shares)
      .where(
        and(eq(shares.fromUser, sender.id), eq(shares.toUser, friend.id), eq(shares.opId, opId)),
      );
    return earlier?.id ?? opId;
  }
  const words = shareAnnouncement({ from: { username: sender.username! }, title, note });
  await notify(services, friend, words.title, words.body);
  return share.id;
}
