import type { Page } from '@playwright/test';
import { rankApi } from '@twinpicks/core';
import { button, checkScreen, expect, findTitle, test } from './support';

const contenders = (page: Page) => page.getByTestId('contender');
const shownPair = async (page: Page) =>
  (await contenders(page).allTextContents()).map(text => /Heat|Alien|Jaws/.exec(text)![0]);
const rows = (page: Page) => page.getByRole('button', { name: /matchups?$/ });

test('acceptance 2: a pick between two films at 1500 makes them 1516 and 1484', async ({
  page,
  user,
}) => {
  const [heat, alien] = [await findTitle(user, 'Heat'), await findTitle(user, 'Alien')];
  await user.mark(heat.id);
  await page.goto('/app/rank');
  await expect(page.getByText('Mark at least two titles to start ranking')).toBeVisible();
  await checkScreen(page, 'rank-too-few');

  await user.mark(alien.id);
  await page.reload();
  await expect(contenders(page)).toHaveCount(2);
  await checkScreen(page, 'rank');
  await button(page, "Can't choose").click();
  await button(page, 'Show skipped pairs').click();
  await contenders(page).filter({ hasText: 'Heat' }).dblclick();
  await expect(page.getByText('No pairs left for now')).toBeVisible();

  await button(page, 'Rankings').click();
  await expect(rows(page)).toHaveText([/^1.*Heat/, /^2.*Alien/]);
  await expect(page.getByTestId('score')).toHaveText(['1516', '1484']);
  await checkScreen(page, 'rankings');
  await rows(page).first().click();
  await expect(page.getByText('#1 of 2 films · 1516')).toBeVisible();
  await checkScreen(page, 'title-ranked');
  await expect
    .poll(async () =>
      Object.fromEntries((await user.allMarks()).map(m => [m.titleId, m.rankScore])),
    )
    .toEqual({ [heat.id]: 1516, [alien.id]: 1484 });
});

test('matchups made offline reach the server in order, with the scores that were shown', async ({
  page,
  context,
  user,
}) => {
  const names = new Map<string, string>();
  for (const name of ['Heat', 'Alien', 'Jaws']) {
    const { id } = await findTitle(user, name);
    names.set(id, name);
    await user.mark(id);
  }
  await page.goto('/app/rank');
  await expect(contenders(page)).toHaveCount(2);
  await context.setOffline(true);

  const played: string[][] = [];
  for (let round = 0; round < 3; round++) {
    const pair = await shownPair(page);
    played.push(pair);
    await contenders(page).first().click();
    await expect.poll(async () => (await shownPair(page)).sort()).not.toEqual([...pair].sort());
  }
  await expect(page.getByText('No pairs left for now')).toBeVisible();
  await button(page, 'Rankings').click();
  await expect(rows(page)).toHaveCount(3);
  const shown = await page.getByTestId('score').allTextContents();

  await context.setOffline(false);
  const stored = async () => (await user.call(rankApi.matchups, { query: {} })).items.reverse();
  await expect.poll(stored).toHaveLength(3);
  expect((await stored()).map(m => [names.get(m.winnerId), names.get(m.loserId)])).toEqual(played);
  const { items } = await user.call(rankApi.rankings, { query: { type: 'movie' } });
  expect(items.map(({ score }) => String(Math.round(score))).sort()).toEqual(shown.sort());
});
