import { MEDIA_TYPES, likingOf, type MediaType } from '@twinpicks/core';
import { and, eq, ne } from 'drizzle-orm';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import type { UserRow } from '../accounts/tables';
import type { Library } from '../library/libraries';
import { audienceOf } from '../recs/audience/audience';
import { localMonday } from '../recs/local-time';
import { isMarked, ownMarks } from '../recs/own-marks';
import { pickForOne } from '../recs/pick-for-one';
import { readPicks, writePicks, type TitlePick } from '../recs/picks';
import { recItems, recRequests } from '../recs/tables';
import type { Services } from '../services';

function favouriteFirst(library: Library): MediaType[] {
  const liked = ownMarks(library).filter(({ mark }) => likingOf(mark) > 0);
  return sortBy(MEDIA_TYPES, type => -sumBy(liked, ({ title }) => +(title.mediaType === type)));
}

/** Calls that race choose alike, since this week's own pick is not among those left out. */
async function choose(
  services: Services,
  library: Library,
  week: string,
): Promise<TitlePick | undefined> {
  const earlier = await services.db
    .select({ titleId: recItems.titleId })
    .from(recItems)
    .innerJoin(recRequests, eq(recRequests.id, recItems.requestId))
    .where(and(eq(recRequests.userId, library.userId), ne(recRequests.week, week)));
  const leftOutIds = new Set(earlier.map(item => item.titleId));
  for (const mediaType of favouriteFirst(library)) {
    const audience = await audienceOf(services, mediaType);
    const [pick] = pickForOne(library, audience, { count: 1, leftOutIds });
    if (pick) return pick;
  }
  return undefined;
}

/** This week's pick. It is chosen now if there is none yet, or if it has been marked. */
export async function weeklyPickOf(
  services: Services,
  user: UserRow,
): Promise<{ week: string; pick?: TitlePick }> {
  const { db, clock, libraries } = services;
  const week = localMonday(clock.now(), user.timeZone);
  const library = await libraries.of(user);
  const [request] = await db
    .select({ id: recRequests.id })
    .from(recRequests)
    .where(and(eq(recRequests.userId, user.id), eq(recRequests.week, week)));
  const [standing] = request ? await readPicks(services, request.id) : [];
  if (standing && !isMarked(library, standing.title)) return { week, pick: standing };

  const pick = await choose(services, library, week);
  if (!pick) return { week };
  const { mediaType } = pick.title;
  await db.transaction(async tx => {
    const [stored] = await tx
      .insert(recRequests)
      .values({
        userId: user.id,
        mode: 'weekly',
        mediaType,
        week,
        status: 'done',
        createdAt: clock.now(),
      })
      .onConflictDoUpdate({ target: [recRequests.userId, recRequests.week], set: { mediaType } })
      .returning({ id: recRequests.id });
    await writePicks(tx, stored!.id, [pick]);
  });
  return { week, pick };
}
