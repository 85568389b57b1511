import { button, checkScreen, expect, findTitle, test } from './support';

test("tabs and pages have addresses, and the browser's back and reload keep to them", async ({
  page,
  user,
}) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Search' }).click();
  await expect(page).toHaveURL('/app/search');
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Search', exact: true })).toBeVisible();

  await page.getByRole('tab', { name: 'Hub' }).click();
  await page.goBack();
  await expect(page).toHaveURL('/app/search');

  await page.goto('/app/settings');
  await expect(page.getByRole('button', { name: `Username ${user.username}` })).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Hub' })).toHaveAttribute('aria-selected', 'true');
});

test('an address that names no page or title says so, or opens the Hub', async ({ page, user }) => {
  await page.goto('/app/no-such-page');
  await expect(page.getByRole('tab', { name: 'Hub' })).toHaveAttribute('aria-selected', 'true');
  await page.goto(`/app/title/movie:${user.id}`);
  await expect(page.getByRole('heading', { name: 'No such title' })).toBeVisible();
});

test("the Hub's media type holds on every tab and over a reload", async ({ page, user }) => {
  for (const [name, rating] of [
    ['Heat', 9],
    ['Alien', 8],
    ['Spirited Away', 10],
  ]) {
    await user.mark((await findTitle(user, name)).id, { rating });
  }
  await page.goto('/app');
  await expect(
    page.getByRole('button', { name: /^Heat \(1995\), Watched, rated 9/ }),
  ).toBeVisible();
  await checkScreen(page, 'hub');
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 800);
  await checkScreen(page, 'hub-grid');

  await page.getByRole('radio', { name: 'Books' }).click();
  await expect(page.getByRole('heading', { name: 'Popular books' })).toBeVisible();
  await page.reload();
  await page.getByRole('button', { name: 'Search books' }).click();
  await expect(page.getByRole('searchbox', { name: 'Search books' })).toBeFocused();
  await expect(page).toHaveURL('/app/search');
});

test('a covered list loads no further pages, and keeps its place', async ({ page, user }) => {
  const pagesAsked = [];
  page.on(
    'request',
    request => request.url().includes('cursor=') && pagesAsked.push(request.url()),
  );
  await page.goto('/app');
  const card = page.getByRole('button', { name: /^Add .* to watchlist$/ }).nth(3);
  await card.scrollIntoViewIfNeeded();
  const place = await card.boundingBox();

  await page.getByRole('button', { name: 'Settings' }).click();
  await expect(page.getByRole('button', { name: `Username ${user.username}` })).toBeVisible();
  await checkScreen(page, 'settings');
  await page.goBack();
  await page.getByRole('tab', { name: 'Search' }).click();
  await checkScreen(page, 'search-empty');
  await page.goBack();
  await expect.poll(() => card.boundingBox()).toEqual(place);
  expect(pagesAsked).toEqual([]);
});
