import { checkScreen, expect, test } from './support';

test("tabs and pages have addresses, and the browser's back and reload keep to them", async ({
  page,
  user,
}) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Search' }).click();
  await expect(page).toHaveURL('/app/search');
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Search', exact: true })).toBeVisible();
  await checkScreen(page, 'search-empty');

  await page.getByRole('tab', { name: 'Hub' }).click();
  await page.goBack();
  await expect(page).toHaveURL('/app/search');

  await page.goto('/app/settings');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { name: 'Hub' })).toHaveAttribute('aria-selected', 'true');
  expect(user.username).toBeTruthy();
});
