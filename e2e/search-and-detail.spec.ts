import { button, checkScreen, expect, findTitle, test } from './support';

const ownFacts = page => page.getByRole('group', { name: 'In your library' });

test('search forgives a typing error, and quick-add reaches the server and can be undone', async ({
  page,
  user,
}) => {
  await page.goto('/app/search');
  await page.getByRole('searchbox').fill('the godfathr');
  await button(page, 'Add The Godfather (1972) to watchlist').click();
  await expect
    .poll(() => user.allMarks())
    .toMatchObject([{ state: 'watchlist', source: 'search' }]);
  await button(page, 'Undo').click();
  await expect.poll(() => user.allMarks()).toEqual([]);
  await button(page, 'Add The Godfather (1972) to watchlist').click();
  await checkScreen(page, 'search');

  await page.getByRole('button', { name: /^The Godfather \(1972\)/ }).click();
  await expect(ownFacts(page)).toContainText('Watchlist');
  await page.goBack();
  await expect(page.getByRole('searchbox')).toHaveValue('the godfathr');
  await page.getByRole('searchbox').fill('zzqqxxjj');
  await expect(page.getByRole('heading', { name: /No films match/ })).toBeVisible();
});

test('search shows a retry banner on a failure, and a message when offline', async ({
  page,
  context,
  user,
}) => {
  const heat = await findTitle(user, 'Heat');
  await page.goto('/app/search');
  await page.route('**/catalog/search*', route => route.abort(), { times: 1 });
  await page.getByRole('searchbox').fill(heat.name);
  await expect(page.getByRole('alert')).toContainText("Can't reach the server");
  await button(page, 'Retry').click();
  await expect(page.getByRole('button', { name: /^Heat \(1995\)/ })).toBeVisible();

  await context.setOffline(true);
  await page.getByRole('searchbox').fill('alien');
  await expect(page.getByText('Search needs a connection')).toBeVisible();
  await checkScreen(page, 'search-offline');
  await context.setOffline(false);
  await expect(page.getByRole('button', { name: /^Alien \(1979\)/ })).toBeVisible();
});

test('a title is rated and made private, and leaves watched only after a question', async ({
  page,
  user,
}) => {
  const title = await findTitle(user, 'Spirited Away');
  await page.goto(`/app/title/${title.id}`);
  await expect(page.getByText(title.synopsis)).toBeVisible();
  await button(page, 'Mark or rate').click();
  await page.getByRole('radio', { name: 'Rate 9 out of 10' }).click();
  await expect(page.getByRole('radio', { name: 'Watched' })).toBeChecked();
  await page.getByRole('switch', { name: 'Private' }).click();
  await checkScreen(page, 'title-mark');
  await button(page, 'Done').click();
  await expect(ownFacts(page)).toContainText(/Watched.*9 \/ 10.*Only you/);
  await checkScreen(page, 'title');
  await expect
    .poll(() => user.allMarks())
    .toMatchObject([{ state: 'watched', rating: 9, isPrivate: true }]);

  await button(page, 'Mark or rate').click();
  await page.getByRole('radio', { name: 'Watchlist' }).click();
  await checkScreen(page, 'title-question');
  await button(page, 'Cancel').click();
  await expect(page.getByRole('radio', { name: 'Watched' })).toBeChecked();
  await page.getByRole('radio', { name: 'Watchlist' }).click();
  await button(page, 'Take out of watched').click();
  await expect.poll(() => user.allMarks()).toMatchObject([{ state: 'watchlist', rating: 9 }]);
  await page.mouse.click(195, 30);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a title in the library opens and is rated with the API out of reach, after a restart', async ({
  page,
  user,
}) => {
  const book = await findTitle(user, 'Pride and Prejudice', 'book');
  await user.mark(book.id);
  await page.goto('/app');
  await page.getByRole('radio', { name: 'Books' }).click();
  await expect(page.getByRole('heading', { name: 'Recently marked' })).toBeVisible();
  await expect
    .poll(() =>
      page.evaluate(() =>
        Object.keys(localStorage)
          .filter(key => !key.includes('reply:'))
          .map(key => localStorage[key])
          .join(),
      ),
    )
    .toContain(book.name);

  await page.route('**/*', route =>
    route.request().resourceType() === 'fetch' ? route.abort() : route.continue(),
  );
  await page.goto(`/app/title/${book.id}`);
  await expect(page.getByRole('heading', { name: book.name })).toBeVisible();
  await expect(ownFacts(page)).toContainText('Read');
  await checkScreen(page, 'title-offline');
  await button(page, 'Mark or rate').click();
  await page.getByRole('radio', { name: 'Rate 7 out of 10' }).click();
  await page.keyboard.press('Escape');
  await expect(ownFacts(page)).toContainText('7 / 10');

  await page.unroute('**/*');
  await expect(page.getByText(book.synopsis)).toBeVisible();
  await expect.poll(() => user.allMarks()).toMatchObject([{ rating: 7 }]);
});

test('a sheet that is taller than the screen scrolls to its end', async ({ page, user }) => {
  await page.setViewportSize({ width: 360, height: 360 });
  await page.goto(`/app/title/${(await findTitle(user, 'Heat')).id}`);
  await button(page, 'Mark or rate').click();
  await page.getByRole('radio', { name: 'Watchlist' }).hover();
  await expect(button(page, 'Done')).not.toBeInViewport();
  await page.mouse.wheel(0, 600);
  await expect(button(page, 'Done')).toBeInViewport({ ratio: 1 });
});
