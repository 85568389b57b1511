import { accountsApi } from '@twinpicks/core';
import { ApiClient } from '../apps/server/src/testing/api-client';
import {
  askForLink,
  button,
  checkScreen,
  expect,
  findTitle,
  signInByCode,
  signUpInBrowser,
  test,
} from './support';

const storedToken = page => page.evaluate(() => JSON.parse(localStorage.getItem('session'))?.token);

test('a newcomer signs in by code, is onboarded, and stays signed in', async ({
  page,
  server,
  newUser,
}) => {
  const other = await newUser();
  await page.goto('/');
  await checkScreen(page, 'sign-in');
  await page.getByRole('textbox', { name: 'E-mail' }).fill('not an address');
  await button(page, 'Send the link').click();
  await expect(page.getByRole('alert')).toContainText('Enter an e-mail address');

  const { code } = await askForLink(page, server, 'newcomer@example.org');
  const codeField = page.getByRole('textbox', { name: '6-digit code' });
  await codeField.fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('That code is not right');
  await checkScreen(page, 'sign-in-code');
  await codeField.fill(code);

  const username = page.getByRole('textbox', { name: 'Username' });
  await button(page, 'Start swiping').click();
  await expect(page.getByRole('alert')).toContainText('3 to 20 characters');
  await username.fill(other.username.toUpperCase());
  await button(page, 'Start swiping').click();
  await expect(page.getByRole('alert')).toContainText('taken');
  await page.reload();
  await username.fill('newcomer');
  await page.getByRole('checkbox', { name: 'ITVX' }).click();
  await page.getByRole('checkbox', { name: 'Netflix' }).click();
  await checkScreen(page, 'onboarding');
  await page.getByRole('radio', { name: 'United States' }).click();
  await page.getByRole('checkbox', { name: 'Hulu' }).click();
  await button(page, 'Start swiping').click();
  await expect(page).toHaveURL('/app/swipe');

  const client = new ApiClient(server.origin, await storedToken(page));
  expect(await client.call(accountsApi.me)).toMatchObject({
    username: 'newcomer',
    region: 'US',
    services: ['Netflix', 'Hulu'],
    timeZone: 'Europe/London',
  });
  await page.reload();
  await button(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Hub' })).toBeVisible();
});

test('a link is spent only by a tap, once, and takes a user with marks to the Hub', async ({
  page,
  server,
  newUser,
  openBrowser,
}) => {
  const user = await newUser();
  await user.mark((await findTitle(user, 'Heat')).id);
  await page.goto('/');
  const { link } = await askForLink(page, server, `${user.username}@example.org`);

  const scanner = await openBrowser();
  await scanner.goto(link);
  await expect(button(scanner, 'Open in the app')).toBeVisible();
  await checkScreen(scanner, 'sign-in-link');

  const mailTab = await page.context().newPage();
  await mailTab.goto(link);
  await button(mailTab, 'Sign in').click();
  await expect(mailTab.getByRole('tab', { name: 'Hub' })).toBeVisible();
  expect(mailTab.url()).not.toContain('token');
  await expect(page.getByRole('tab', { name: 'Hub' })).toBeVisible();

  await button(scanner, 'Sign in').click();
  await button(scanner, 'Get a new link').click();
  await expect(button(scanner, 'Send the link')).toBeVisible();
});

test('a user with no marks is onboarded again, and may choose Import', async ({
  page,
  server,
  newUser,
}) => {
  const { username } = await newUser();
  await page.goto('/');
  await signInByCode(page, server, `${username}@example.org`);
  await expect(page.getByRole('textbox', { name: 'Username' })).toHaveValue(username);
  await button(page, 'Import my history').click();
  await expect(page).toHaveURL('/app/import');
});

test('a page asked for before sign-in opens after sign-up', async ({ page, server, newUser }) => {
  const heat = await findTitle(await newUser(), 'Heat');
  await page.goto(`/app/title/${heat.id}`);
  await expect(button(page, 'Send the link')).toBeVisible();
  await page.goto('/');
  await signUpInBrowser(page, server, 'latecomer');
  await expect(page.getByRole('heading', { name: 'Heat' })).toBeVisible();
});

test('a 401 clears the session and returns to Sign-in', async ({ page, user }) => {
  await user.call(accountsApi.signOut, { query: { scope: 'all' } });
  await page.goto('/app/search');
  await expect(page.getByText('Your session has ended')).toBeVisible();
  expect(await storedToken(page)).toBeUndefined();
});

test('an absent server gives a retry message, and the retry works', async ({ page, server }) => {
  await page.goto('/');
  await page.getByRole('textbox', { name: 'E-mail' }).fill('patient@example.org');
  await server.stop();
  try {
    await button(page, 'Send the link').click();
    await expect(page.getByRole('alert')).toContainText("Can't reach the server");
    await checkScreen(page, 'sign-in-no-server');
  } finally {
    await server.start();
  }
  await button(page, 'Retry').click();
  await expect(page.getByRole('textbox', { name: '6-digit code' })).toBeVisible();
});

test('a server that never answers gives a retry message', async ({ page }) => {
  await page.clock.install();
  await page.route('**/auth/magic', () => undefined);
  await page.goto('/');
  await page.getByRole('textbox', { name: 'E-mail' }).fill('patient@example.org');
  const asked = page.waitForRequest('**/auth/magic');
  await button(page, 'Send the link').click();
  await asked;
  await page.clock.fastForward(16_000);
  await expect(page.getByRole('alert')).toContainText('taking too long');
  await expect(button(page, 'Retry')).toBeVisible();
});
