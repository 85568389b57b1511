import { feedsApi } from '@twinpicks/core';
import { makeFriends } from '../apps/server/src/friends/testing';
import { button, checkScreen, expect, test } from './support';

async function watchPopular(user, count) {
  const { items } = await user.call(feedsApi.cards, {
    params: { key: 'popular' },
    query: { type: 'movie', limit: count },
  });
  for (const [at, { id }] of items.entries()) await user.mark(id, { rating: 10 - (at % 4) });
  return items.map(title => title.name);
}

test('acceptance 3: with 3 marks, Recs prompts to swipe more', async ({ page, user }) => {
  await watchPopular(user, 3);
  await page.goto('/');
  await button(page, 'Recs').click();
  await expect(page.getByText('Mark 2 more titles')).toBeVisible();
  await expect(button(page, 'Start swiping')).toBeVisible();
  await checkScreen(page, 'recs-too-few');
});

test('acceptance 4: with 10 marks, the mood gives five unwatched titles with reasons', async ({
  page,
  user,
}) => {
  const watched = await watchPopular(user, 10);
  await page.goto('/');
  await button(page, 'Recs').click();
  for (const name of ['Wide awake', 'Medium', 'My usual', 'With others'])
    await page.getByRole('radio', { name }).click();
  await checkScreen(page, 'recs-mood');
  await button(page, 'Get five picks').click();
  const picks = page.getByRole('article');
  await expect(picks).toHaveCount(5);
  for (const pick of await picks.all()) {
    await expect(pick).toContainText(/which you rated \d+\/10/);
    const reason = (await pick.getByText(/which you rated/).boundingBox())!;
    expect(reason.width, 'the reason spans its card').toBeGreaterThan(300);
    expect(watched).not.toContain(await pick.getAttribute('aria-label'));
  }
  await picks
    .nth(0)
    .getByRole('button', { name: /^Add .* to watchlist/ })
    .click();
  await picks
    .nth(1)
    .getByRole('button', { name: /^Dismiss/ })
    .click();
  await expect
    .poll(async () =>
      (await user.allMarks())
        .filter(mark => mark.source === 'rec')
        .map(mark => mark.state)
        .sort(),
    )
    .toEqual(['skipped', 'watchlist']);
  await checkScreen(page, 'recs-picks');

  await button(page, 'Change mood').click();
  await page.context().setOffline(true);
  await expect(page.getByText('Recs needs a connection')).toBeVisible();
});

test('a group gets five picks', async ({ page, user, newUser }) => {
  const friends = [await newUser('ann'), await newUser('bob')];
  await makeFriends(user, ...friends);
  for (const person of [user, ...friends]) await watchPopular(person, 6);
  await page.goto('/app/group-pick');
  for (const { username } of friends) await page.getByRole('checkbox', { name: username }).click();
  await checkScreen(page, 'group-pick');
  await button(page, 'Get five picks').click();
  await expect(page.getByRole('article')).toHaveCount(5);
  await checkScreen(page, 'group-picks');
});

test('acceptance 7: a non-member who opens Deep mode sees the membership screen', async ({
  page,
  user,
}) => {
  await watchPopular(user, 1);
  await page.goto('/');
  await button(page, 'Deep mode').click();
  await expect(page.getByRole('heading', { name: 'Membership' })).toBeVisible();
  await expect(page.getByLabel('Your question')).toHaveCount(0);
});

test('a new member buys, asks, reads the answer and has a weekly pick', async ({ page, user }) => {
  await watchPopular(user, 8);
  await page.goto('/');
  await button(page, 'Deep mode').click();
  await page.getByRole('button', { name: /^Join for/ }).click();
  await page.getByLabel('Your question').fill('A 90s thriller like Heat, not horror');
  await button(page, 'Ask').click();
  await expect(page.getByText(/^Start with/)).toBeVisible();
  await expect(page.getByText(/Understood: .*Like Heat.*Not Horror/)).toBeVisible();
  await expect(page.getByText('9 questions left today')).toBeVisible();
  await checkScreen(page, 'deep-answer');
  await button(page, 'Back').click();
  await expect(page.getByText('Your weekly pick')).toBeVisible();
  await checkScreen(page, 'hub-weekly-pick');
});
