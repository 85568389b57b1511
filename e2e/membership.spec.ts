import { accountsApi, membershipApi } from '@twinpicks/core';
import { button, checkScreen, expect, test } from './support';

test('a membership is bought once, changed, cancelled and restored', async ({ page, user }) => {
  await page.goto('/app/membership');
  await expect(page.getByText('No payment is taken')).toBeVisible();
  await button(page, 'Restore purchase').click();
  await expect(page.getByText('No membership to restore')).toBeVisible();
  await page.getByRole('radio', { name: /^Feature/ }).click();
  await checkScreen(page, 'membership');

  let purchases = 0;
  page.on('request', request => (purchases += Number(request.url().endsWith('/purchase'))));
  await button(page, 'Join for £4.99 a month').dblclick();
  await expect(page.getByRole('heading', { name: "You're a member" })).toBeVisible();
  const { memberUntil } = await user.call(accountsApi.me);
  expect(Date.parse(memberUntil!) - Date.now()).toBeLessThan(32 * 86_400_000);
  await expect(page.getByText(/^Renews on/)).toBeVisible();
  await checkScreen(page, 'membership-member');
  expect(purchases).toBe(1);

  await page.getByRole('radio', { name: /^Premiere/ }).click();
  await button(page, 'Switch to £9.99 a month').click();
  await expect(page.getByRole('radio', { name: /^Premiere.*your tier/ })).toBeVisible();

  await button(page, 'Cancel membership').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Cancel membership' }).click();
  await expect(page.getByText(/^Ends on/)).toBeVisible();
  await button(page, 'Restore purchase').click();
  await expect(page.getByText('Membership restored')).toBeVisible();
  expect(await user.call(membershipApi.read)).toMatchObject({
    subscription: { tierId: 'premiere', renews: false },
    user: { isMember: true, memberUntil },
  });
});

test('a purchase that fails says so and grants nothing', async ({ page, user }) => {
  await page.route('**/membership/purchase', route =>
    route.fulfill({ status: 503, json: { code: 'unavailable', message: 'Billing is down.' } }),
  );
  await page.goto('/app/membership');
  await button(page, 'Join for £2.99 a month').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Become a member' })).toBeVisible();
  expect((await user.call(accountsApi.me)).isMember).toBe(false);
});
