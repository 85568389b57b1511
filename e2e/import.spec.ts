import { readFileSync } from 'node:fs';
import { listsApi, MAX_IMPORT_BYTES } from '@twinpicks/core';
import { strToU8, zipSync } from 'fflate';
import { button, checkScreen, expect, findTitle, SMALL_PHONE, test } from './support';

const RATINGS = 'Date,Name,Year,Letterboxd URI,Rating';
const chip = (page, name) => page.getByRole('radio', { name, exact: true });
const row = (page, name) => page.getByRole('button', { name });
const choices = page =>
  page.getByRole('group', { name: 'Titles to choose from' }).getByRole('button');
const marksOf = async user =>
  Object.fromEntries(
    (await user.allMarks()).map(({ titleId, state, rating }) => [titleId, [state, rating]]),
  );

async function upload(page, name, content) {
  await page.goto('/app/import');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (
    await chooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

async function paste(page, text) {
  await page.goto('/app/import/paste');
  await page.getByRole('textbox', { name: 'Your list' }).fill(text);
  await button(page, 'Find these titles').click();
}

async function save(page, label) {
  await button(page, label).click();
  await expect(page.getByRole('heading', { name: 'Import saved' })).toBeVisible();
}

test('acceptance 8: of three rows, two match and one does not, and saving makes two marks', async ({
  page,
  user,
}) => {
  const [heat, alien] = [await findTitle(user, 'Heat'), await findTitle(user, 'Alien')];
  await upload(
    page,
    'ratings.csv',
    `${RATINGS}\n2024-01-02,Heat,1995,,4.5\n2024-01-03,Alien,1979,,4\n2024-01-04,Zzyzx Qwerty Home Video,2011,,3\n`,
  );
  await expect(chip(page, '2 matched')).toBeVisible();
  await expect(chip(page, '1 unmatched')).toBeVisible();
  await expect(row(page, /^Heat \(1995\)/)).toContainText('Line 2');
  await checkScreen(page, 'import-review');
  expect(await user.allMarks()).toEqual([]);

  await save(page, 'Save 2 titles');
  expect(await marksOf(user)).toEqual({ [heat.id]: ['watched', 9], [alien.id]: ['watched', 8] });
  await checkScreen(page, 'import-saved');

  await row(page, /^Zzyzx/).click();
  await button(page, 'Add as my own').click();
  await page.getByRole('textbox', { name: 'Year' }).fill('soon');
  await button(page, 'Add title').click();
  await expect(page.getByRole('alert')).toContainText('Give a year');
  await checkScreen(page, 'import-own-title');
  await page.getByRole('textbox', { name: 'Year' }).fill('2011');
  await button(page, 'Add title').click();
  await button(page.getByRole('dialog'), 'Done').click();
  await button(page, 'Save 1 title').click();
  await button(page, 'Done').click();
  await expect(row(page, /^Zzyzx Qwerty Home Video \(2011\), Watched, rated 6/)).toBeVisible();
});

test('a paste is left and resumed, and one tap answers each question', async ({ page, user }) => {
  await page.goto('/app/import/paste');
  await checkScreen(page, 'import-paste');
  await paste(page, '- Blade Runner 2049 9/10\n- Superman\n- Nosferatu\n\nTo watch:\n- Past Lives');
  await expect(chip(page, '2 ambiguous')).toBeVisible();

  await page.goto('/app/import');
  await expect(row(page, /Not saved yet/)).toBeVisible();
  await checkScreen(page, 'import');
  await row(page, /Not saved yet/).click();
  await row(page, /^Answer 2 questions/).click();
  await expect(page.getByRole('dialog')).toContainText('Line 2');
  await checkScreen(page, 'import-question');
  await choices(page).filter({ hasText: '1978' }).click();
  await expect(page.getByRole('dialog')).toContainText('Line 3');
  await choices(page).filter({ hasText: '1922' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(row(page, /^Superman \(1978\)/)).toContainText('New: Watched');

  await save(page, 'Save 4 titles');
  const marks = await marksOf(user);
  expect(marks[(await findTitle(user, 'Blade Runner 2049')).id]).toEqual(['watched', 9]);
  expect(marks[(await findTitle(user, 'Past Lives')).id]).toEqual(['watchlist', null]);
  expect(Object.keys(marks)).toHaveLength(4);
});

test('any row can be changed or skipped, and two ratings are put to the user', async ({
  page,
  user,
}) => {
  const [heat, aliens] = [await findTitle(user, 'Heat'), await findTitle(user, 'Aliens')];
  await user.mark(heat.id, { rating: 6 });
  await paste(page, 'Heat (1995) 9/10\nAlien (1979)\nJaws (1975)');
  await row(page, /^Alien \(1979\)/).click();
  await button(page, 'Search').click();
  await page.getByRole('searchbox').fill('aliens');
  await choices(page).filter({ hasText: 'James Cameron' }).first().click();
  await page.getByRole('radio', { name: 'Rate 7 out of 10' }).click();
  await expect(page.getByRole('dialog')).toContainText('New: Watched, 7/10');
  await checkScreen(page, 'import-row');
  await button(page, 'Done').click();
  await row(page, /^Jaws/).click();
  await button(page, 'Skip this row').click();
  await expect(button(page, 'Bring it back')).toBeVisible();
  await button(page, 'Done').click();

  await row(page, /^Choose 1 rating/).click();
  await checkScreen(page, 'import-rating');
  await chip(page, 'Take the imported 9').click();
  await save(page, 'Save 2 titles');
  expect(await marksOf(user)).toEqual({ [heat.id]: ['watched', 9], [aliens.id]: ['watched', 7] });
});

test('an assumed scale and state can be changed', async ({ page, user }) => {
  await upload(page, 'films.csv', 'Title,Year,Rating\nHeat,1995,4\nAlien,1979,\n');
  await row(page, /^What was assumed/).click();
  await chip(page, 'Out of 10').click();
  await expect(chip(page, 'Out of 10')).toBeChecked();
  await chip(page, 'Watchlist').click();
  await expect(chip(page, 'Watchlist')).toBeChecked();
  await checkScreen(page, 'import-assumptions');
  await button(page, 'Done').click();
  await save(page, 'Save 2 titles');
  expect(Object.values(await marksOf(user))).toEqual(
    expect.arrayContaining([
      ['watched', 4],
      ['watchlist', null],
    ]),
  );
});

test('a ZIP brings its marks and a list, and undo takes them back but keeps a later edit', async ({
  page,
  user,
}) => {
  const [heat, jaws] = [await findTitle(user, 'Heat'), await findTitle(user, 'Jaws')];
  await user.mark(jaws.id, { state: 'watchlist' });
  await page.setViewportSize(SMALL_PHONE);
  const files = {
    'watched.csv': 'Date,Name,Year,Letterboxd URI\n2024-01-02,Heat,1995,\n2024-01-02,Jaws,1975,\n',
    'ratings.csv': `${RATINGS}\n2024-01-02,Heat,1995,,5\n`,
    'watchlist.csv': 'Date,Name,Year,Letterboxd URI\n2024-01-05,Alien,1979,\n',
    'deleted/diary.csv': `${RATINGS},Rewatch,Tags,Watched Date\n2024-01-02,Up,2009,,3,,,2024-01-01\n`,
    'lists/nights.csv':
      'Letterboxd list export v7\nDate,Name,Tags,URL,Description\n2024-01-01,Long nights,,,\n\nPosition,Name,Year,URL,Description\n1,Heat,1995,,\n',
  };
  await upload(
    page,
    'letterboxd.zip',
    zipSync(Object.fromEntries(Object.entries(files).map(([name, text]) => [name, strToU8(text)]))),
  );
  await expect(page.getByText('5 records, with 2 repeats merged')).toBeVisible();
  await expect(chip(page, '3 matched')).toBeVisible();
  await expect(row(page, /^Heat/)).toBeInViewport({ ratio: 1 });
  await expect(row(page, /^Jaws/)).toContainText('Watchlist → Watched');
  await checkScreen(page, 'import-zip');
  await row(page, /lists? to make$/).click();
  await button(page, 'Choose all').click();
  await expect(page.getByRole('checkbox', { name: /Long nights/ })).toBeChecked();
  await button(page, 'Close').click();
  await save(page, 'Save 3 titles');
  const listNames = async () => JSON.stringify(await user.call(listsApi.all, { query: {} }));
  expect(await listNames()).toContain('Long nights');
  const review = page.url();
  await page.goto('/app/lists');
  await expect(row(page, /^Long nights/)).toBeVisible();
  await page.goto(review);

  await user.mark(heat.id, { rating: 7 });
  await button(page, 'Undo this import').click();
  await button(page, 'Undo import').click();
  await expect(page.getByRole('heading', { name: 'Review' })).toBeVisible();
  expect(await marksOf(user)).toEqual({
    [heat.id]: ['watched', 7],
    [jaws.id]: ['watchlist', null],
  });
  expect(await listNames()).not.toContain('Long nights');
});

test('an export imports back to the same library', async ({ page, user, newUser, openBrowser }) => {
  await user.mark((await findTitle(user, 'Heat')).id, { rating: 9, isPrivate: true });
  await user.mark((await findTitle(user, 'Emma', 'book')).id, { state: 'reading' });
  await page.goto('/app/settings');
  const download = page.waitForEvent('download');
  await row(page, /^Export your library/).click();
  const file = await download;

  const other = await newUser();
  const otherPage = await openBrowser(other);
  await upload(otherPage, file.suggestedFilename(), readFileSync(await file.path()));
  await save(otherPage, 'Save 2 titles');
  expect(await marksOf(other)).toEqual(await marksOf(user));
  expect((await other.allMarks()).filter(mark => mark.isPrivate)).toHaveLength(1);
});

test('a file that is too large or not text is refused with its cause, and a typed list is not lost', async ({
  page,
  user,
}) => {
  await upload(page, 'big.csv', Buffer.alloc(MAX_IMPORT_BYTES + 1, 'a'));
  await expect(page.getByRole('alert')).toContainText('over 5 MB');
  await upload(
    page,
    'photo.csv',
    Buffer.from('89504e470d0a1a0a0000000d4948445200000001000000010806000000', 'hex'),
  );
  await expect(page.getByRole('alert')).toContainText(/text|CSV/);
  expect(await user.allMarks()).toEqual([]);

  await row(page, /^Paste a list/).click();
  await page.getByRole('textbox', { name: 'Your list' }).fill('Heat');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(page.getByRole('textbox', { name: 'Your list' })).toHaveValue('Heat');
});

test('a review of 10,000 rows draws only those in view, however far it is scrolled', async ({
  page,
  user,
}) => {
  const lines = Array.from(
    { length: 10_000 },
    (_, index) => `2024-01-02,Qzx Home Video ${index},2011,,3`,
  );
  await page.setViewportSize(SMALL_PHONE);
  await upload(page, 'ratings.csv', [RATINGS, ...lines].join('\n'));
  await expect(chip(page, '10,000 unmatched')).toBeInViewport({ ratio: 1, timeout: 90_000 });
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(row(page, /^Qzx Home Video [5-9]\d\d /).first()).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [50] });
  expect(await row(page, /^Qzx/).count()).toBeLessThan(60);
  expect(await user.allMarks()).toEqual([]);
});

test('the run of questions carries on past the rows that were loaded', async ({ page, user }) => {
  const lines = Array.from(
    { length: 103 },
    (_, index) => `2024-01-02,Qzx Home Video ${index},2011,,3`,
  );
  await upload(page, 'ratings.csv', [RATINGS, ...lines].join('\n'));
  await chip(page, '103 unmatched').click();
  await row(page, /^Qzx Home Video 0 /).click();
  for (let line = 2; line <= 104; line++) {
    await expect(page.getByRole('dialog')).toContainText(`Line ${line}:`);
    await button(page, line % 50 ? 'Decide later' : 'Skip this row').click();
  }
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(chip(page, '2 ignored')).toBeVisible();
  expect(await user.allMarks()).toEqual([]);
});

test('dates that decide a rating are asked about, and a saved import is matched again and deleted', async ({
  page,
  user,
}) => {
  const heat = await findTitle(user, 'Heat');
  await upload(
    page,
    'diary.csv',
    `${RATINGS},Rewatch,Tags,Watched Date\n03/04/2021,Heat,1995,,3,,,03/04/2021\n04/03/2021,Heat,1995,,5,,,04/03/2021\n05/05/2021,Qzx Home Video,2011,,3,,,05/05/2021\n`,
  );
  await button(page, 'Say how dates are written').click();
  await chip(page, 'Day first').click();
  await button(page, 'Done').click();
  await save(page, 'Save 1 title');

  await row(page, /^Match again/).click();
  await expect(page.getByText('No new matches yet.')).toBeVisible();
  await button(page, 'Delete this import').click();
  await button(page, 'Delete import').click();
  await expect(button(page, 'Choose a file')).toBeVisible();
  await expect(row(page, /^diary.csv/)).toBeHidden();
  expect(await marksOf(user)).toEqual({ [heat.id]: ['watched', 6] });
});
