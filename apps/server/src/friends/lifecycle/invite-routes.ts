import { randomBytes } from 'node:crypto';
import { INVITE_DAYS, invitesApi, OK, relationSeenBy, type Invite } from '@twinpicks/core';
import { and, eq, gt, lte } from 'drizzle-orm';
import { users } from '../../accounts/tables';
import { DAY, fromNow, MINUTE } from '../../clock';
import { HttpError, invalid } from '../../http/errors';
import type { Router } from '../../http/router';
import type { RateLimit } from '../../limits/rate-limiter';
import type { Services } from '../../services';
import { isPairOf, requireNamed, toPerson } from '../people';
import { isVisibleTo, type NamedUser } from '../privacy';
import { friendships, invites, type FriendshipRow } from '../tables';
import { changePair } from './change-pair';
import { FRIEND_REQUESTS } from './request-routes';

const PREVIEWS: RateLimit = { name: 'invite look-ups', max: 60, windowMs: MINUTE };

interface OpenedInvite {
  owner: NamedUser;
  createdAt: Date;
  friendship: FriendshipRow | null;
}

/** A revoked, expired or made-up code and a block all get the same answer. */
async function openInvite(
  { db, clock }: Services,
  viewerId: string,
  code: string,
): Promise<OpenedInvite> {
  const [found] = await db
    .select({ owner: users, createdAt: invites.createdAt, friendship: friendships })
    .from(invites)
    .innerJoin(users, eq(users.id, invites.userId))
    .leftJoin(friendships, isPairOf(viewerId, users.id))
    .where(
      and(
        eq(invites.token, code),
        gt(invites.expiresAt, clock.now()),
        isVisibleTo(viewerId, users.id),
      ),
    );
  if (found) return found as OpenedInvite;
  throw new HttpError(404, 'not_found', 'This invite no longer works. Ask for a new one.');
}

export function inviteRoutes(router: Router, services: Services): void {
  const { db, clock, config } = services;

  const describe = ({ token, expiresAt }: typeof invites.$inferSelect): Invite => ({
    code: token,
    url: `${config.PUBLIC_URL}/app/invite/${token}`,
    expiresAt: expiresAt.toISOString(),
  });

  router.add(invitesApi.mine, async ({ user }) => {
    const [live] = await db
      .select()
      .from(invites)
      .where(and(eq(invites.userId, user.id), gt(invites.expiresAt, clock.now())));
    return { invite: live ? describe(live) : null };
  });

  router.add(invitesApi.create, async ({ user }) => {
    const userId = requireNamed(user).id;
    await db
      .delete(invites)
      .where(and(eq(invites.userId, userId), lte(invites.expiresAt, clock.now())));
    const [live] = await db
      .insert(invites)
      .values({
        userId,
        token: randomBytes(16).toString('base64url'),
        createdAt: clock.now(),
        expiresAt: fromNow(clock, INVITE_DAYS * DAY),
      })
      .onConflictDoUpdate({ target: invites.userId, set: { userId } })
      .returning();
    return describe(live!);
  });

  router.add(invitesApi.revoke, async ({ user }) => {
    await db.delete(invites).where(eq(invites.userId, user.id));
    return OK;
  });

  router.add(
    invitesApi.preview,
    async ({ user, params }) => {
      const { owner, friendship } = await openInvite(services, user.id, params.code);
      const relation = relationSeenBy(user.id, friendship);
      return { ...toPerson(owner), relation: owner.id === user.id ? ('self' as const) : relation };
    },
    { limit: PREVIEWS },
  );

  router.add(
    invitesApi.accept,
    async ({ user, params }) => {
      const { owner, createdAt } = await openInvite(services, user.id, params.code);
      if (owner.id === user.id) throw invalid('code', 'This is your own invite.');
      return changePair(services, requireNamed(user), owner, async pair => {
        // An old link must not let somebody back in who was since declined or unfriended.
        const isStillMeant = !pair.row?.partedAt || pair.row.partedAt < createdAt;
        await pair.act(user.id, 'request');
        if (isStillMeant) await pair.act(owner.id, 'accept', user.id);
      });
    },
    { limit: FRIEND_REQUESTS },
  );
}
