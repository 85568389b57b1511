import { accountsApi, OK, type SignedIn } from '@twinpicks/core';
import { lte } from 'drizzle-orm';
import { MINUTE } from '../clock';
import type { RateLimit } from '../limits/rate-limiter';
import type { Feature, Services } from '../services';
import { signInWithApple } from './apple-sign-in';
import { endSessions, openSession } from './sessions';
import { sendLink, spendCode, spendToken } from './sign-in-links';
import { sessions, signInLinks, type UserRow } from './tables';
import { deleteAccount, describeUser, editProfile, findOrCreateUser } from './users';

const LINK_REQUESTS: RateLimit = { name: 'requests for a link', max: 60, windowMs: MINUTE };
const SIGN_INS: RateLimit = { name: 'sign-in attempts', max: 120, windowMs: MINUTE };
const PROFILE_EDITS: RateLimit = { name: 'profile changes', max: 120, windowMs: MINUTE };

async function signIn(services: Services, user: UserRow): Promise<SignedIn> {
  return {
    sessionToken: await openSession(services, user.id),
    user: await describeUser(services, user),
  };
}

export const accounts: Feature = {
  routes(router, services) {
    router.add(
      accountsApi.sendLink,
      async ({ body }) => {
        await sendLink(services, body.email);
        return { delivery: services.mailer.delivery };
      },
      { limit: LINK_REQUESTS },
    );
    router.add(
      accountsApi.verifyLink,
      async ({ body }) => {
        const email = await spendToken(services, body.token);
        return signIn(services, await findOrCreateUser(services, email));
      },
      { limit: SIGN_INS },
    );
    router.add(
      accountsApi.verifyCode,
      async ({ body }) => {
        await spendCode(services, body.email, body.code);
        return signIn(services, await findOrCreateUser(services, body.email));
      },
      { limit: SIGN_INS },
    );
    router.add(
      accountsApi.signInWithApple,
      async ({ body }) => signIn(services, await signInWithApple(services, body)),
      { limit: SIGN_INS },
    );
    router.add(accountsApi.signOut, async ({ query, user, tokenHash }) => {
      await endSessions(services.db, { user, tokenHash }, query.scope);
      return OK;
    });
    router.add(accountsApi.me, ({ user }) => describeUser(services, user));
    router.add(
      accountsApi.editMe,
      async ({ user, body }) => describeUser(services, await editProfile(services, user, body)),
      { limit: PROFILE_EDITS },
    );
    router.add(accountsApi.deleteMe, async ({ user }) => {
      const described = await describeUser(services, user);
      await deleteAccount(services, user);
      return described;
    });
  },

  jobs({ nightly, db, clock, limiter }) {
    nightly.define('expiry', async () => {
      await db.delete(sessions).where(lte(sessions.expiresAt, clock.now()));
      await db.delete(signInLinks).where(lte(signInLinks.expiresAt, clock.now()));
      await limiter.dropEndedWindows();
    });
  },
};
