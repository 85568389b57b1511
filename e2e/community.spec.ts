import { accountsApi, communityApi } from '@twinpicks/core';
import { readConfig } from '../apps/server/src/config';
import { addCommunitySamples } from '../apps/server/src/demo/community-samples';
import { addSampleOffers } from '../apps/server/src/demo/offer-samples';
import { createServer } from '../apps/server/src/server';
import { ServerProcess } from '../apps/server/src/testing/process';
import { createScratchDatabase } from '../apps/server/src/testing/scratch-database';
import { button, checkScreen, expect, test } from './support';

const SECTIONS = ['Board', 'Hidden Gems', 'Heating Up', 'Most Debated'];
const group = (page, name) => page.getByRole('group', { name, exact: true });

const withSamples = test.extend({
  server: [
    async ({ serverSettings }, use) => {
      const database = await createScratchDatabase();
      const seeder = await createServer(readConfig({ ...database.settings, LOG_LEVEL: 'error' }));
      await addCommunitySamples(seeder.services);
      await addSampleOffers(seeder.services);
      await seeder.close();
      const server = new ServerProcess({ ...database.settings, ...serverSettings });
      await use(await server.start());
      await server.stop();
      await database.remove();
    },
    { scope: 'worker', timeout: 240_000 },
  ],
});

test('an empty section says what it is waiting for', async ({ page, user }) => {
  await page.goto('/app/community');
  for (const name of SECTIONS) await expect(group(page, name)).toContainText('Waiting for a film');
  await checkScreen(page, 'community-empty');
  await page.getByRole('radio', { name: 'Books' }).click();
  await expect(group(page, 'Board')).toContainText('a book that averages 7.5 from 20 ratings');
  await page.getByRole('button', { name: /Lights Off/ }).click();
  await expect(page.getByText('Nobody has joined yet')).toBeVisible();
  await expect(page.getByText(user.username)).toBeHidden();
  await checkScreen(page, 'circle-empty');
});

withSamples('sections lead to titles, and samples are labelled', async ({ page, user }) => {
  await user.call(accountsApi.editMe, { body: { services: ['Netflix', 'Prime Video'] } });
  await page.goto('/app/community');
  await expect(page.getByText(/^Sample figures/)).toBeVisible();
  await checkScreen(page, 'community');
  await group(page, 'Most Debated').scrollIntoViewIfNeeded();
  await checkScreen(page, 'community-lower');

  await page.getByRole('radio', { name: 'TV' }).click();
  const { sections } = await user.call(communityApi.page, { params: { mediaType: 'tv' } });
  const { name } = sections.heatingUp[0]!.title;
  const riser = group(page, 'Heating Up').getByRole('button').first();
  await expect(riser).toContainText(name);
  await riser.click();
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  await page.getByText('Sample offers, not real ones').scrollIntoViewIfNeeded();
  await expect(group(page, 'Rent')).toContainText('Prime Video');
  await checkScreen(page, 'availability-sample');
});

withSamples('a circle is joined and left, and the list follows', async ({ page, user }) => {
  await page.goto('/app/community');
  const row = page.getByRole('button', { name: /The Usual Suspects/ });
  await row.click();
  await expect(group(page, 'Top films').getByRole('button').first()).toBeVisible();
  await checkScreen(page, 'circle');
  await button(page, 'Join circle').click();
  await expect(button(page, 'Leave circle')).toBeEnabled();
  await page.getByText(user.username).scrollIntoViewIfNeeded();
  await checkScreen(page, 'circle-joined');

  await button(page, 'Back').click();
  await expect(row).toContainText('Joined');
  await checkScreen(page, 'circles');
  await row.click();
  await button(page, 'Leave circle').click();
  await expect(button(page, 'Join circle')).toBeEnabled();
  await expect(page.getByText(user.username)).toBeHidden();
});
