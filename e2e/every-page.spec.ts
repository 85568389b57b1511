import { useEverything } from '../apps/server/src/testing/tour';
import { checkScreen, expect, SMALL_PHONE, test } from './support';
import { signIn } from './support/fixtures';
import { pagePaths, settled } from './support/pages';

for (const viewport of [SMALL_PHONE, { width: 430, height: 932 }]) {
  test(`every page fits and passes axe at ${viewport.width} points wide`, async ({
    page,
    newUser,
  }) => {
    test.setTimeout(400_000);
    const [user, friend, stranger] = [
      await newUser(),
      await newUser('a_long_WWWW_name'),
      await newUser(),
    ];
    const made = await useEverything({ user, friend, stranger });
    await page.setViewportSize(viewport);
    await signIn(page, user);
    for (const [name, path] of Object.entries(pagePaths(made))) {
      await page.goto(`/app/${path}`);
      await settled(page);
      await checkScreen(page, `${viewport.width}-${name.replace(/\W/g, '-')}`);
      expect
        .soft(await page.evaluate(() => document.documentElement.scrollWidth), name)
        .toBe(viewport.width);
    }
  });
}
