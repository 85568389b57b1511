import { accountsApi, membershipApi } from '@twinpicks/core';
import { eq } from 'drizzle-orm';
import { describe, expect, it, onTestFinished } from 'vitest';
import { users } from '../accounts/tables';
import { startTestServer } from '../testing/test-server';
import { useTestServer } from '../testing/use-test-server';
import { membershipWith } from '.';
import { LocalBilling } from './local-billing';

const server = useTestServer();
const buy = (user, tierId = 'matinee') => user.call(membershipApi.purchase, { body: { tierId } });
const me = user => user.call(accountsApi.me);

async function memberSince(time) {
  server.clock.set(time);
  const user = await server.signUp();
  await buy(user);
  return user;
}

describe('buying', () => {
  it("offers three tiers in the user's currency, and says that no payment is taken", async () => {
    const user = await server.signUp(undefined, { region: 'US' });
    const { tiers, ...rest } = await user.call(membershipApi.read);
    expect(tiers.map(tier => tier.price)).toEqual(['$2.99', '$4.99', '$9.99']);
    expect(rest).toMatchObject({ takesPayment: false, subscription: null });
  });

  it.each([
    ['2027-12-15T10:00:00.000Z', '2028-01-15T10:00:00.000Z'],
    ['2028-01-31T23:30:00.000Z', '2028-02-29T23:30:00.000Z'],
  ])('on %s makes a member until %s', async (start, memberUntil) => {
    const [user, other] = [await memberSince(start), await server.signUp()];
    expect(await me(user)).toMatchObject({ isMember: true, memberUntil });
    expect(await me(other)).toMatchObject({ isMember: false, memberUntil: null });
  });

  it('buys one month however often it is tapped, and a new tier keeps the date', async () => {
    server.clock.set('2027-03-01T10:00:00Z');
    const user = await server.signUp();
    await Promise.all([buy(user), buy(user), buy(user)]);
    server.clock.set('2027-03-10T10:00:00Z');
    expect((await buy(user, 'premiere')).subscription).toEqual({
      tierId: 'premiere',
      activeUntil: '2027-04-01T10:00:00.000Z',
      renews: true,
    });
  });

  it('refuses an unknown tier, and takes no date from the app', async () => {
    const user = await server.signUp();
    await expect(buy(user, 'free')).rejects.toThrow('400 tierId');
    await user.send('PATCH', '/me', { isMember: true, memberUntil: '2999-01-01T00:00:00Z' });
    expect(await me(user)).toMatchObject({ isMember: false });
  });
});

describe('managing', () => {
  it('keeps a cancelled membership to its last millisecond, then starts afresh', async () => {
    const user = await memberSince('2027-03-01T10:00:00Z');
    await user.call(membershipApi.cancel);
    server.clock.set('2027-04-01T09:59:59.999Z');
    await server.services.nightly.runNow('renewals');
    expect(await me(user)).toMatchObject({ isMember: true });
    server.clock.advance(1);
    expect(await me(user)).toMatchObject({ isMember: false });
    expect((await user.call(membershipApi.restore)).subscription).toBeNull();
    server.clock.set('2027-04-20T10:00:00Z');
    expect((await buy(user)).user.memberUntil).toBe('2027-05-20T10:00:00.000Z');
  });

  it('resumes a cancelled membership without moving its date', async () => {
    const user = await memberSince('2027-03-01T10:00:00Z');
    expect((await user.call(membershipApi.cancel)).subscription.renews).toBe(false);
    server.clock.set('2027-03-20T10:00:00Z');
    expect((await buy(user)).subscription).toMatchObject({
      activeUntil: '2027-04-01T10:00:00.000Z',
      renews: true,
    });
  });

  it('renews in the night before the date, on the day of the first purchase', async () => {
    const user = await memberSince('2027-01-31T10:00:00Z');
    server.clock.set('2027-02-27T03:00:00Z');
    await server.services.nightly.runNow('renewals');
    await server.services.nightly.runNow('renewals');
    expect((await me(user)).memberUntil).toBe('2027-03-31T10:00:00.000Z');
  });

  it('restores what billing holds, and nothing for someone who never bought', async () => {
    const [user, other] = [await memberSince('2027-03-01T10:00:00Z'), await server.signUp()];
    await server.services.db.update(users).set({ memberUntil: null }).where(eq(users.id, user.id));
    await user.call(membershipApi.restore);
    await other.call(membershipApi.restore);
    await other.call(membershipApi.cancel);
    expect(await me(user)).toMatchObject({ isMember: true });
    expect(await me(other)).toMatchObject({ isMember: false });
  });
});

it('grants nothing when another adapter fails to charge', async () => {
  class Declining extends LocalBilling {
    override purchase() {
      return Promise.reject(new Error('Declined'));
    }
  }
  const other = await startTestServer({
    settings: { LOG_LEVEL: 'silent' },
    features: { membership: membershipWith((services, user) => new Declining(services, user)) },
  });
  onTestFinished(() => other.close());
  const user = await other.signUp();
  await expect(buy(user)).rejects.toThrow('/membership/purchase: 5');
  expect(await me(user)).toMatchObject({ isMember: false });
});
