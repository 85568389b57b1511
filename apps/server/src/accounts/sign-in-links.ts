import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_MINUTES } from '@twinpicks/core';
import { and, eq, gt, isNotNull, lt, ne, sql } from 'drizzle-orm';
import { DAY, fromNow, MINUTE } from '../clock';
import { HttpError } from '../http/errors';
import type { RateLimit } from '../limits/rate-limiter';
import type { Services } from '../services';
import type { SignInMail } from './mailer';
import { hashSecret, newToken } from './secrets';
import { signInLinks } from './tables';

const ATTEMPTS_PER_CODE = 5;
const MAILS_PER_ADDRESS: RateLimit = { name: 'sign-in mails', max: 5, windowMs: 10 * MINUTE };
// Without this, each new mail would buy more guesses. Links still work past it.
const GUESSES_PER_ADDRESS: RateLimit = { name: 'wrong codes', max: 20, windowMs: DAY };

export async function issueLink(
  { db, clock, config }: Services,
  email: string,
): Promise<SignInMail> {
  const token = newToken();
  const tokenHash = hashSecret(token);
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await db.insert(signInLinks).values({
    tokenHash,
    email,
    codeHash: hashSecret(tokenHash + code),
    expiresAt: fromNow(clock, SIGN_IN_MINUTES * MINUTE),
  });
  await db
    .update(signInLinks)
    .set({ codeHash: null })
    .where(and(eq(signInLinks.email, email), ne(signInLinks.tokenHash, tokenHash)));
  // A fragment reaches no server log and no Referer header.
  return { to: email, link: `${config.PUBLIC_URL}/app/sign-in#token=${token}`, code };
}

export async function sendLink(services: Services, email: string): Promise<void> {
  await services.limiter.spend(MAILS_PER_ADDRESS, email);
  const mail = await issueLink(services, email);
  await services.mailer.sendSignIn(mail).catch(async (error: NodeJS.ErrnoException) => {
    await services.limiter.refund(MAILS_PER_ADDRESS, email);
    // The mail server's own words can quote the address.
    services.log.error({ code: error.code }, 'sign-in mail was not sent; check SMTP_URL');
    throw new HttpError(503, 'mail_unavailable', 'The mail could not be sent. Try again shortly.');
  });
}

async function spend({ db, clock }: Services, tokenHash: string): Promise<string | undefined> {
  const [link] = await db
    .delete(signInLinks)
    .where(and(eq(signInLinks.tokenHash, tokenHash), gt(signInLinks.expiresAt, clock.now())))
    .returning();
  return link?.email;
}

/** Returns the address that the token proves. */
export async function spendToken(services: Services, token: string): Promise<string> {
  const email = await spend(services, hashSecret(token));
  if (email) return email;
  throw new HttpError(401, 'bad_token', 'That link is used up or too old. Ask for a new one.');
}

export async function spendCode(services: Services, email: string, code: string): Promise<void> {
  await services.limiter.spend(GUESSES_PER_ADDRESS, email);
  const links = await services.db
    .update(signInLinks)
    .set({ codeAttempts: sql`${signInLinks.codeAttempts} + 1` })
    .where(
      and(
        eq(signInLinks.email, email),
        isNotNull(signInLinks.codeHash),
        lt(signInLinks.codeAttempts, ATTEMPTS_PER_CODE),
        gt(signInLinks.expiresAt, services.clock.now()),
      ),
    )
    .returning();
  const link = links.find(({ tokenHash, codeHash }) => codeHash === hashSecret(tokenHash + code));
  if (link && (await spend(services, link.tokenHash))) {
    return services.limiter.reset(GUESSES_PER_ADDRESS, email);
  }
  const message = links.some(({ codeAttempts }) => codeAttempts < ATTEMPTS_PER_CODE)
    ? 'That code is not right. Check the newest mail.'
    : 'That code no longer works. Ask for a new one.';
  throw new HttpError(401, 'bad_code', message);
}
