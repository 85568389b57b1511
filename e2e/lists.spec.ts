import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { listsApi } from '@twinpicks/core';
import { stamp } from '../apps/server/src/testing/api-client';
import {
  button,
  checkScreen,
  cutOffApi,
  expect,
  findTitle,
  test,
  type ProcessUser,
} from './support';

const row = (page: Page, name: string) =>
  page.getByRole('button').filter({ has: page.getByText(name, { exact: true }) });

async function nameList(page: Page, name: string, submit = 'Create list') {
  await page.getByRole('textbox', { name: 'List name' }).fill(name);
  await button(page, submit).click();
  await expect(page.getByRole('textbox', { name: 'List name' })).toBeHidden();
}

async function listsOnServer(user: ProcessUser) {
  const found: [string, string[]][] = [];
  for (const { id, name, kind } of (await user.call(listsApi.all)).items) {
    const { items } = await user.call(listsApi.items, { params: { listId: id }, query: {} });
    if (kind === 'custom' || items.length) found.push([name, items.map(item => item.title.name)]);
  }
  return found;
}

async function moveTitle(page: Page, name: string, list: string) {
  await button(page, `Options for ${name}`).click();
  await row(page, 'Move to another list').click();
  await row(page, list).click();
  await expect(button(page, `Options for ${name}`)).toBeHidden();
}

test("acceptance 11: a deleted list is gone, and its title's mark is unchanged", async ({
  page,
  user,
}) => {
  const mark = await user.mark((await findTitle(user, 'Heat')).id, { rating: 9 });
  await page.goto('/app/lists');
  await expect(page.getByText('No lists of your own yet')).toBeVisible();
  await checkScreen(page, 'lists-empty');
  await button(page, 'New list').click();
  await button(page, 'Create list').click();
  await expect(page.getByText('Give the list a name.')).toBeVisible();
  await checkScreen(page, 'list-name');
  await nameList(page, 'Heists');

  await row(page, 'Watched').click();
  await checkScreen(page, 'watched');
  await page.getByRole('button', { name: /Heat/ }).click();
  await button(page, 'Add to list').click();
  await page.getByRole('checkbox', { name: 'Watchlist' }).click();
  await button(page.getByRole('alertdialog'), 'Cancel').click();
  await page.getByRole('checkbox', { name: 'Heists' }).click();
  await checkScreen(page, 'list-picker');
  await expect.poll(() => listsOnServer(user)).toEqual([['Heists', ['Heat']]]);

  await page.goto('/app/lists');
  await row(page, 'Heists').click();
  await expect(button(page, 'Options for Heat')).toBeVisible();
  await button(page, 'List options').click();
  await row(page, 'Delete list').click();
  await button(page.getByRole('alertdialog'), 'Delete list').click();
  await expect(page.getByText('No lists of your own yet')).toBeVisible();
  await expect.poll(() => listsOnServer(user)).toEqual([]);
  expect(await user.allMarks()).toEqual([mark]);
});

test('every kind of list edit works offline, and reaches the server in order', async ({
  page,
  user,
}) => {
  for (const name of ['Heat', 'Alien', 'Jaws', 'Fargo', 'Psycho']) {
    await user.mark((await findTitle(user, name)).id, { state: 'watchlist' });
  }
  await page.goto('/app/lists');
  await expect(row(page, 'Watchlist')).toContainText('5 films');
  const reconnect = await cutOffApi(page);

  for (const name of ['Spare', 'Draft']) {
    await button(page, 'New list').click();
    await nameList(page, name);
  }
  await button(page, 'Reorder lists').click();
  await button(page, 'Move Draft up').click();
  await checkScreen(page, 'lists-reordering');
  await button(page, 'Finish reordering').click();

  await row(page, 'Watchlist').click();
  await checkScreen(page, 'list');
  for (const name of ['Heat', 'Alien', 'Jaws']) await moveTitle(page, name, 'Draft');
  await moveTitle(page, 'Fargo', 'Currently watching');
  await button(page, 'Back').click();

  await row(page, 'Draft').click();
  await button(page, 'Options for Alien').click();
  await checkScreen(page, 'list-item-menu');
  await row(page, 'Remove from this list').click();
  await button(page, 'Reorder titles').click();
  await button(page, 'Move Jaws down').click();
  await checkScreen(page, 'list-reordering');
  await button(page, 'List options').click();
  await row(page, 'Rename').click();
  await nameList(page, 'Friday night', 'Save');

  await page.goto('/app/lists');
  await expect(row(page, 'Friday night')).toContainText('2 titles');
  await expect(button(page, '10 edits waiting to sync')).toBeVisible();
  await checkScreen(page, 'lists');

  await reconnect();
  await expect(page.getByRole('button', { name: /waiting to sync/ })).toBeHidden();
  await expect
    .poll(() => listsOnServer(user))
    .toEqual([
      ['Watchlist', ['Psycho']],
      ['Currently watching', ['Fargo']],
      ['Friday night', ['Heat', 'Jaws']],
      ['Spare', []],
    ]);
});

test('a move to a list that another device deleted is reported by name, and undone', async ({
  page,
  context,
  user,
}) => {
  const listId = randomUUID();
  await user.call(listsApi.create, { body: { ...stamp(), id: listId, name: 'Heists' } });
  await user.mark((await findTitle(user, 'Heat')).id, { state: 'watchlist' });
  await page.goto('/app/lists');
  await expect(row(page, 'Heists')).toBeVisible();
  await context.setOffline(true);
  await row(page, 'Watchlist').click();
  await moveTitle(page, 'Heat', 'Heists');

  await user.call(listsApi.delete, { params: { listId }, query: stamp() });
  await context.setOffline(false);
  await expect(page.getByText('Not saved: Move Heat to Heists')).toBeVisible();
  await expect(button(page, 'Options for Heat')).toBeVisible();

  await page.goto('/');
  await expect(page.getByText('1 edit was not saved')).toBeVisible();
  await checkScreen(page, 'hub-rejected');
  await button(page, 'View edits').click();
  await expect(page.getByRole('dialog')).toContainText('That list was not found.');
  await checkScreen(page, 'sync-rejected');
  await button(page, 'Dismiss').click();
  await expect(page.getByText('1 edit was not saved')).toBeHidden();
});
