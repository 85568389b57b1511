import { accountsApi } from '@twinpicks/core';
import { button, checkScreen, expect, findTitle, signInByCode, test } from './support';

async function confirmRow(page, name) {
  await button(page, name).click();
  await button(page.getByRole('alertdialog'), name).click();
}

test('region, services, username and notifications are saved, and a failed save loses nothing', async ({
  page,
  user,
}) => {
  await page.goto('/app/settings');
  await page.getByRole('button', { name: /^Region/ }).click();
  await page.getByRole('radio', { name: 'United States' }).click();
  await page.getByRole('checkbox', { name: 'Hulu' }).click();
  await checkScreen(page, 'settings-region');
  await page.mouse.click(195, 30);
  await button(page, 'Keep editing').click();
  await page.route('**/me', route => route.abort());
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Not saved');
  await page.unroute('**/me');
  await button(page, 'Save').click();
  await expect(page.getByRole('button', { name: /^Streaming services/ })).toContainText('Hulu');

  await page.getByRole('button', { name: /^Username/ }).click();
  await page.getByRole('textbox', { name: 'Username' }).fill('a_name_of_20_letters');
  await checkScreen(page, 'settings-username');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await checkScreen(page, 'settings');
  await page.getByRole('switch', { name: 'Notifications' }).click();
  await expect
    .poll(() => user.call(accountsApi.me))
    .toMatchObject({
      username: 'a_name_of_20_letters',
      region: 'US',
      services: ['Hulu'],
      notificationsEnabled: false,
    });
});

test('sign-out warns of unsent edits, which sync at the next sign-in', async ({
  page,
  server,
  user,
}) => {
  await page.route('**/marks/*', route => route.abort());
  await page.goto('/app');
  await page
    .getByRole('button', { name: /^Add .* to watchlist$/ })
    .first()
    .click();
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('alertdialog')).toContainText('1 edit has not reached the server');
  await button(page.getByRole('alertdialog'), 'Sign out').click();
  await expect(button(page, 'Send the link')).toBeVisible();
  await expect.poll(async () => (await user.attempt(accountsApi.me)).status).toBe(401);

  const again = await server.signUp(user.username);
  expect(await again.allMarks()).toEqual([]);
  await page.unroute('**/marks/*');
  await signInByCode(page, server, `${user.username}@example.org`);
  await expect.poll(() => again.allMarks()).toMatchObject([{ state: 'watchlist' }]);
});

test("signing out everywhere ends another device's session", async ({ page, server, user }) => {
  const otherDevice = await server.signUp(user.username);
  await page.goto('/app/settings');
  await confirmRow(page, 'Sign out everywhere');
  await expect(button(page, 'Send the link')).toBeVisible();
  expect((await otherDevice.attempt(accountsApi.me)).status).toBe(401);
});

test("deleting the account leaves nothing of it on the device, and keeps another's", async ({
  page,
  user,
}) => {
  const heat = await findTitle(user, 'Heat');
  await user.mark(heat.id);
  await page.evaluate(() => localStorage.setItem('account:someone-else:user', '{}'));
  await page.goto('/app/swipe');
  await button(page, 'Back').click();
  await page
    .getByRole('button', { name: /^Heat \(1995\)/ })
    .first()
    .click();
  await expect(page.getByText(heat.synopsis)).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Settings').click();
  await confirmRow(page, 'Delete account');
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(page.getByText('Your account has been deleted.')).toBeHidden();

  expect((await user.attempt(accountsApi.me)).status).toBe(401);
  const keys = await page.evaluate(() => Object.keys(localStorage));
  expect(keys.filter(key => key !== 'mediaType')).toEqual(['account:someone-else:user']);
});
