import { mkdirSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { accountsApi } from '@twinpicks/core';
import { until } from '../apps/server/src/testing/process';
import { checkScreen, expect, findTitle, test } from './support';

const [ALIEN, JAWS, HEAT] = ['movie:alien-1979', 'movie:jaws-1975', 'movie:heat-1995'];
const hoursAgo = hours => new Date(Date.now() - hours * 3_600_000).toISOString();

const folder = fileURLToPath(new URL('../test-results/', import.meta.url));
const AVAILABILITY_FILE = `${folder}offers.csv`;
mkdirSync(folder, { recursive: true });
writeFileSync(
  AVAILABILITY_FILE,
  `title,region,service,type,checked_at
${ALIEN},UK,disney plus,stream,${hoursAgo(3)}
${ALIEN},UK,NOW,stream,${hoursAgo(3)}
${ALIEN},UK,Prime Video,rent,${hoursAgo(3)}
${ALIEN},UK,Prime Video,buy,${hoursAgo(3)}
${ALIEN},US,Hulu,stream,${hoursAgo(3)}
${JAWS},UK,Netflix,stream,${hoursAgo(49)}
`,
);
test.use({ serverSettings: { AVAILABILITY_FILE } });

const group = (page, name) => page.getByRole('group', { name, exact: true });
const open = (page, titleId) => page.goto(`/app/title/${encodeURIComponent(titleId)}`);

test.beforeEach(async ({ server, user }) => {
  await until('refresh', () => server.output.includes('availability refreshed'));
  await user.call(accountsApi.editMe, { body: { services: ['Disney+'] } });
});

test("acceptance 10: the user's service is under Stream, and the others Elsewhere", async ({
  page,
}) => {
  await open(page, ALIEN);
  await expect(group(page, 'Stream')).toHaveText('StreamDisney+');
  await expect(group(page, 'Elsewhere')).toHaveText('ElsewhereNOW · streamPrime Video · rent, buy');
  await expect(group(page, 'Rent')).toBeHidden();
  await expect(page.getByText('may be out of date')).toBeHidden();
  await page.getByText('Checked 3 hours ago').scrollIntoViewIfNeeded();
  await checkScreen(page, 'availability');
});

test('old data is labelled, and a failed call shows the last data', async ({ page }) => {
  await open(page, JAWS);
  await expect(page.getByText('may be out of date')).toBeVisible();
  await page.route('**/availability/**', route => route.abort());
  await page.reload();
  await expect(page.getByText("may be out of date · couldn't refresh")).toBeVisible();
  await expect(group(page, 'Elsewhere')).toContainText('Netflix');
});

test('a film without data says so, and a book shows nothing', async ({ page, user }) => {
  await open(page, HEAT);
  await expect(page.getByText('No availability data')).toBeVisible();
  await open(page, (await findTitle(user, 'Dune', 'book')).id);
  await expect(page.getByRole('heading', { name: 'Dune' })).toBeVisible();
  await expect(page.getByText('Where to watch')).toBeHidden();
});
