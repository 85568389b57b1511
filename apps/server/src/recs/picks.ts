import type { RecItem } from '@twinpicks/core';
import { eq } from 'drizzle-orm';
import type { UserRow } from '../accounts/tables';
import { offersFor } from '../availability/read-offers';
import type { CatalogTitle } from '../catalog/catalog-title';
import type { Database } from '../db/database';
import type { Services } from '../services';
import { recItems, recParticipants, recRequests } from './tables';

export interface TitlePick {
  title: CatalogTitle;
  reason: string;
  quotedUserId?: string;
}

/** Replaces whatever the request held. */
export async function writePicks(
  tx: Database,
  requestId: string,
  picks: TitlePick[],
): Promise<void> {
  await tx.delete(recItems).where(eq(recItems.requestId, requestId));
  if (!picks.length) return;
  await tx.insert(recItems).values(
    picks.map(({ title, ...pick }, at) => ({
      requestId,
      rank: at + 1,
      titleId: title.id,
      ...pick,
    })),
  );
}

export async function readPicks(
  { db, catalog }: Services,
  requestId: string,
): Promise<TitlePick[]> {
  const rows = await db
    .select()
    .from(recItems)
    .where(eq(recItems.requestId, requestId))
    .orderBy(recItems.rank);
  return rows.flatMap(({ titleId, reason }) => {
    const title = catalog.get(titleId);
    return title ? [{ title, reason }] : [];
  });
}

export async function withOffers(
  db: Database,
  user: UserRow,
  picks: TitlePick[],
): Promise<RecItem[]> {
  const titleIds = picks.map(pick => pick.title.id);
  const offers = await offersFor(db, user, titleIds);
  return picks.map(({ title, reason }, at) => ({
    rank: at + 1,
    title,
    reason,
    offers: offers.get(title.id)!,
  }));
}

type Request = Pick<typeof recRequests.$inferInsert, 'mode' | 'mediaType' | 'answers'> & {
  participantIds?: string[];
};

/** Stores a request that was answered on the spot, and gives its reply. */
export async function deliverPicks(
  { db, clock }: Services,
  user: UserRow,
  { participantIds, ...request }: Request,
  picks: TitlePick[],
): Promise<{ id: string; items: RecItem[] }> {
  const id = await db.transaction(async tx => {
    const [stored] = await tx
      .insert(recRequests)
      .values({ ...request, userId: user.id, status: 'done', createdAt: clock.now() })
      .returning({ id: recRequests.id });
    const requestId = stored!.id;
    if (participantIds) {
      await tx
        .insert(recParticipants)
        .values(participantIds.map(userId => ({ requestId, userId })));
    }
    await writePicks(tx, requestId, picks);
    return requestId;
  });
  return { id, items: await withOffers(db, user, picks) };
}
