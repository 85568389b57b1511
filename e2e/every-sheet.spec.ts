import { importsApi, invitesApi } from '@twinpicks/core';
import { makeFriends } from '../apps/server/src/friends/testing';
import { until } from '../apps/server/src/testing/process';
import { useEverything } from '../apps/server/src/testing/tour';
import { button, checkScreen, cutOffApi, expect, findTitle, SMALL_PHONE, test } from './support';

test.use({ viewport: SMALL_PHONE });

test('the sheets, dialogs and an invite fit a small phone and pass axe', async ({
  page,
  user,
  newUser,
}) => {
  test.setTimeout(400_000);
  const [friend, stranger, host] = [
    await newUser('a_long_WWWW_name'),
    await newUser(),
    await newUser('a_long_MMMM_name'),
  ];
  const { titleIds, listId } = await useEverything({ user, friend, stranger });
  await host.call(invitesApi.create);
  const { invite } = await host.call(invitesApi.mine);
  const { id } = await user.call(importsApi.create, {
    query: { kind: 'csv' },
    bytes: Buffer.from('Title,Year,Rating\nSuperman,,4\nHeat,1995,\n'),
  });
  await until(
    'review',
    async () => (await user.call(importsApi.one, { params: { id } })).status === 'review',
  );

  const tap = (name: string | RegExp) =>
    page.getByRole('button', { name, exact: true }).last().click();
  /** Opens each in turn. Its `action` must show in full, without scrolling. */
  const open = async (...steps: [opener: string | RegExp, action: string][]) => {
    for (const [opener, action] of steps) {
      await tap(opener);
      await checkScreen(page, `sheet-${String(opener).replace(/\W+/g, '-')}`);
      await expect.soft(button(page, action).last()).toBeInViewport({ ratio: 1 });
    }
  };

  await page.goto(`/app/import/${id}`);
  await open([/^What was assumed/, 'Done']);
  await tap('Close');
  await open([/^Answer 1 question/, 'Decide later'], ['Search', 'Back to the row']);

  await page.goto(`/app/friend/${friend.username}`);
  await open(['How the score works', 'Close']);
  await tap('Close');
  await open(['More', 'Block'], ['Unfriend', 'Cancel']);
  await tap('Cancel');
  await open(['Report', 'Send report']);

  await page.goto(`/app/title/${titleIds[0]}`);
  await open(['Mark or rate', 'Done']);
  await tap('Close');
  await open(['Add to list', 'New list'], ['New list', 'Create list']);

  await page.goto(`/app/lists/${listId}`);
  await open(['List options', 'Delete list']);
  await tap('Close');
  await open([/^Options for/, 'Remove from this list']);

  await page.goto('/app/settings');
  await open([/^Username/, 'Save']);
  await tap('Close');
  await open([/^Region/, 'Save']);

  await page.goto(`/app/invite/${invite!.code}`);
  await expect(button(page, 'Accept invite')).toBeInViewport({ ratio: 1 });
  await checkScreen(page, 'sheet-invite');

  await page.goto('/app/swipe');
  await open(['More feeds', 'Close']);
  await tap('Close');
  await cutOffApi(page);
  await tap('Skip');
  await open(['1 edit waiting to sync', 'Send now']);
});

test('the send sheet offers each of many friends, and says when a search finds none', async ({
  page,
  user,
  newUser,
}) => {
  const friends = [];
  for (let count = 0; count < 9; count++) friends.push(await newUser('pal'));
  await makeFriends(user, ...friends);
  await page.goto(`/app/title/${(await findTitle(user, 'Heat')).id}`);
  await button(page, 'Send to a friend').click();
  await expect(page.getByRole('radio')).toHaveCount(9);
  await checkScreen(page, 'sheet-send');

  await page.getByRole('searchbox').fill('nobody');
  await expect(page.getByText('No friend by that name.')).toBeVisible();
  await button(page, 'Clear search').click();
  await page.getByRole('radio').last().click();
  await expect(button(page, 'Send')).toBeInViewport({ ratio: 1 });

  await page.getByLabel('Note (optional)').fill('For Friday');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await expect(page.getByLabel('Note (optional)')).toHaveValue('For Friday');
});

test("a new account's Lists, loaded or not, keeps its action clear of the tab bar", async ({
  page,
  user,
}) => {
  const expectClear = async (name: string) => {
    const { y, height } = (await button(page, name).boundingBox())!;
    expect(y + height).toBeLessThan((await page.getByRole('tablist').boundingBox())!.y);
  };
  const reconnect = await cutOffApi(page);
  await page.goto(`${user.origin}/app/lists`);
  await expectClear('Retry');
  await reconnect();
  await page.reload();
  await expectClear('Make a list');
});
