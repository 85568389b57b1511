import type { Page } from '@playwright/test';
import { catalogApi, feedsApi, friendsApi } from '@twinpicks/core';
import {
  button,
  checkScreen,
  cutOffApi,
  expect,
  findTitle,
  signUpInBrowser,
  SMALL_PHONE,
  test,
  type ProcessUser,
} from './support';

const RIGHT = [160, 10] as const;
const LEFT = [-160, 10] as const;
const UP = [10, -180] as const;

const topCard = (page: Page) => page.getByTestId('top-card');
const labelOnTop = async (page: Page) => (await topCard(page).getAttribute('aria-label'))!;
const nameIn = (label: string) => label.replace(/ \(-?\d+\).*$/, '');

async function grabAndPull(page: Page, [dx, dy]: readonly [number, number]) {
  await topCard(page).hover();
  const { x, y, width, height } = (await topCard(page).boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + dx, y + height / 2 + dy, { steps: 15 });
}

/** Returns the name of the card that went. */
async function drag(page: Page, by: readonly [number, number]) {
  const label = await labelOnTop(page);
  await grabAndPull(page, by);
  await page.mouse.up();
  await expect(topCard(page)).not.toHaveAttribute('aria-label', label);
  return nameIn(label);
}

async function statesOnServer(user: ProcessUser) {
  const states: Record<string, string> = {};
  for (const { titleId, state, rating } of await user.allMarks()) {
    const { name } = await user.call(catalogApi.title, { params: { titleId } });
    states[name] = rating ? `${state} ${rating}` : state!;
  }
  return states;
}

test('acceptance 1: a new account swipes right, and the title is watched in detail and history', async ({
  page,
  server,
}) => {
  await page.goto('/');
  await signUpInBrowser(page, server, 'newcomer');
  await expect(topCard(page)).toBeVisible();
  await checkScreen(page, 'swipe');
  const name = nameIn(await labelOnTop(page));
  await grabAndPull(page, [140, 10]);
  await checkScreen(page, 'swipe-dragging');
  await page.mouse.up();
  await expect(button(page, 'Rate 8 out of 10')).toBeVisible();
  await checkScreen(page, 'swipe-rate');

  await button(page, 'History').click();
  const row = page.getByRole('button').filter({ hasText: name }).filter({ hasText: 'Watched ·' });
  await expect(row).toBeVisible();
  await checkScreen(page, 'history');
  await row.click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
  await expect(page.getByRole('group', { name: 'In your library' })).toContainText('Watched');
});

test('acceptance 9: three swipes in airplane mode reach the server on reconnecting', async ({
  page,
  context,
  user,
}) => {
  await page.goto('/app/swipe');
  await expect(topCard(page)).toBeVisible();
  await context.setOffline(true);
  const expected = {
    [await drag(page, RIGHT)]: 'watched',
    [await drag(page, UP)]: 'watchlist',
    [await drag(page, LEFT)]: 'skipped',
  };
  await button(page, '3 edits waiting to sync').click();
  const sheet = page.getByRole('dialog', { name: 'Your edits' });
  for (const name of Object.keys(expected)) await expect(sheet).toContainText(name);
  await checkScreen(page, 'sync-waiting');
  expect(await user.allMarks()).toEqual([]);

  await context.setOffline(false);
  await expect(sheet).toContainText('Everything is saved');
  expect(await statesOnServer(user)).toEqual(expected);
});

test('undo brings back several cards in order, with their marks and ratings gone', async ({
  page,
  user,
}) => {
  await page.setViewportSize(SMALL_PHONE);
  await page.goto('/app/swipe');
  const first = await drag(page, RIGHT);
  const [report, stars] = [
    page.getByRole('status').getByText(first),
    button(page, 'Rate 8 out of 10'),
  ];
  const { y, height } = (await report.boundingBox())!;
  expect(y + height, 'the name has a line of its own').toBeLessThanOrEqual(
    (await stars.boundingBox())!.y,
  );
  await stars.click();
  await button(page, 'Raise the rating').click();
  await expect(page.getByText('9/10')).toBeVisible();
  await checkScreen(page, 'swipe-small-phone');
  const second = await drag(page, LEFT);
  const third = await drag(page, UP);
  await expect
    .poll(() => statesOnServer(user))
    .toEqual({ [first]: 'watched 9', [second]: 'skipped', [third]: 'watchlist' });

  for (const name of [third, second, first]) {
    await button(page, 'Undo last swipe').click();
    await expect(topCard(page)).toContainText(name);
  }
  await expect(button(page, 'Undo last swipe')).toBeDisabled();
  await expect.poll(() => user.allMarks()).toEqual([]);
  await drag(page, RIGHT);
  await expect.poll(() => statesOnServer(user)).toEqual({ [first]: 'watched' });
});

test('the next cards, the library and unsent edits outlive a restart offline', async ({
  page,
  user,
}) => {
  await page.goto('/app/swipe');
  const sent = await drag(page, RIGHT);
  await expect.poll(() => user.allMarks()).toHaveLength(1);
  const reconnect = await cutOffApi(page);
  const waiting = await drag(page, UP);
  const next = await labelOnTop(page);

  await page.reload();
  await expect(topCard(page)).toHaveAttribute('aria-label', next);
  const later = await drag(page, LEFT);
  await button(page, 'History').click();
  for (const name of [sent, waiting, later]) {
    await expect(button(page, `Change the mark on ${name}`)).toBeVisible();
  }

  await reconnect();
  await expect
    .poll(() => statesOnServer(user))
    .toEqual({ [sent]: 'watched', [waiting]: 'watchlist', [later]: 'skipped' });
});

test('130 presses of the arrow keys mark 130 different titles', async ({ page, user }) => {
  await page.goto('/app/swipe');
  await expect(topCard(page)).toBeVisible();
  const keys = ['ArrowRight', 'ArrowLeft', 'ArrowUp'];
  for (let press = 0; press < 130; press++) {
    await expect(topCard(page)).toBeVisible();
    await page.keyboard.press(keys[press % 3]!);
  }
  // The queue sends one edit at a time, which takes a while on a slow machine.
  await expect.poll(async () => (await user.allMarks()).length, { timeout: 90_000 }).toBe(130);
  expect((await user.allMarks()).filter(mark => mark.state === 'watched')).toHaveLength(44);
});

test('a short drag springs back, and a tap opens the title, which leaves once marked there', async ({
  page,
  user,
}) => {
  await page.goto('/app/swipe');
  const label = await labelOnTop(page);
  await grabAndPull(page, [20, 0]);
  await page.mouse.up();
  await topCard(page).click();
  await button(page, 'Mark or rate').click();
  await page.keyboard.press('ArrowRight');
  await page.getByRole('radio', { name: 'Watchlist' }).click();
  await button(page, 'Done').click();
  await button(page, 'Back').click();
  await expect(topCard(page)).not.toHaveAttribute('aria-label', label);
  await expect.poll(() => statesOnServer(user)).toEqual({ [nameIn(label)]: 'watchlist' });
});

test('a feed from the sheet deals only unmarked titles, then links to Search', async ({
  page,
  user,
}) => {
  const query = { type: 'movie' as const, limit: 500 };
  const { items } = await user.call(feedsApi.cards, { params: { key: 'decade:1950' }, query });
  for (const { id } of items.slice(1)) await user.mark(id);
  await page.goto('/app/swipe');
  await button(page, 'More feeds').click();
  await checkScreen(page, 'swipe-feeds');
  await page.getByRole('radio', { name: '1950s' }).click();
  await expect(topCard(page)).toContainText(items[0]!.name);
  await button(page, 'Skip').click();
  await expect(page.getByText("You're through this feed")).toBeVisible();
  await checkScreen(page, 'swipe-through');
  await button(page, 'Go to Search').click();
  await expect(page).toHaveURL(/search/);
});

test("a friend's picks can be swiped", async ({ page, user, newUser }) => {
  const friend = await newUser('friend');
  await friend.mark((await findTitle(friend, 'Heat')).id, { rating: 10 });
  await user.call(friendsApi.request, { body: { username: friend.username } });
  await friend.call(friendsApi.accept, { params: { username: user.username } });
  await page.goto(`/app/swipe?friend=${friend.username}`);
  await button(page, 'Add to watchlist').click();
  await expect.poll(() => statesOnServer(user)).toEqual({ Heat: 'watchlist' });
});

test('edits made offline in two tabs all arrive, though one tab was closed', async ({
  page,
  context,
  user,
}) => {
  const other = await context.newPage();
  await page.goto('/app/swipe');
  await other.goto('/app/swipe?feed=decade:1950');
  await expect(topCard(page)).toBeVisible();
  await expect(topCard(other)).toBeVisible();
  await context.setOffline(true);
  const expected = { [await drag(page, RIGHT)]: 'watched', [await drag(other, UP)]: 'watchlist' };
  await other.close();
  await context.setOffline(false);
  await expect.poll(() => statesOnServer(user)).toEqual(expected);
});
