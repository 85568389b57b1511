import type { accountsApi, EndpointRequest } from '@twinpicks/core';
import { eq } from 'drizzle-orm';
import { DAY } from '../clock';
import { HttpError } from '../http/errors';
import type { RateLimit } from '../limits/rate-limiter';
import type { Services } from '../services';
import { appleRefusal, type AppleIdentity } from './apple';
import { users, type UserRow } from './tables';

// Outlasts any identity token, so that a captured one cannot be played again.
const ONE_USE: RateLimit = { name: 'uses of a nonce', max: 1, windowMs: 2 * DAY };

/** Apple's subject finds the account, or else a verified address joins the one that has it. */
async function userFor({ db, clock }: Services, identity: AppleIdentity): Promise<UserRow> {
  const appleSubject = identity.subject;
  const [known] = await db.select().from(users).where(eq(users.appleSubject, appleSubject));
  if (known) return known;
  const [user] = await db
    .insert(users)
    .values({ appleSubject, email: identity.email, createdAt: clock.now() })
    .onConflictDoUpdate({
      target: identity.email ? users.email : users.appleSubject,
      set: { appleSubject },
    })
    .returning();
  return user!;
}

export async function signInWithApple(
  services: Services,
  body: EndpointRequest<typeof accountsApi.signInWithApple>['body'],
): Promise<UserRow> {
  const { apple, db, limiter, log } = services;
  const identity = await apple.verify(body.identityToken, body.nonce);
  await limiter.spend(ONE_USE, body.nonce).catch((error: unknown) => {
    throw error instanceof HttpError ? appleRefusal() : error;
  });
  const user = await userFor(services, identity);
  const appleRefreshToken =
    body.authorizationCode &&
    (await apple
      .exchangeCode(body.authorizationCode)
      .catch((err: unknown) => log.warn({ err }, "Apple's code was not exchanged")));
  if (appleRefreshToken) {
    await db.update(users).set({ appleRefreshToken }).where(eq(users.id, user.id));
  }
  return user;
}
