import type { Page } from '@playwright/test';
import type { Keepsakes } from '../../apps/server/src/testing/tour';

/** Each page's path under /app, by name, for an account that has used everything. */
export const pagePaths = ({
  titleIds,
  listId,
  importId,
  circleId,
  friendName,
}: Keepsakes): Record<string, string> => ({
  ...Object.fromEntries(
    'search lists social community swipe history watched rank rankings recs group-pick deep import import/paste inbox add-friends blocked membership settings'
      .split(' ')
      .map(path => [path, path]),
  ),
  hub: '',
  title: `title/${titleIds[0]}`,
  list: `lists/${listId}`,
  'import review': `import/${importId}`,
  friend: `friend/${friendName}`,
  'friend titles': `friend/${friendName}/movie/shared`,
  circle: `circle/${circleId}`,
});

/** Waits until the page has a heading and no skeleton. */
export async function settled(page: Page): Promise<void> {
  await page.waitForFunction(
    () =>
      document.querySelector('[role=heading]') &&
      !document.querySelector('[role=progressbar][aria-label=Loading]'),
    undefined,
    { timeout: 120_000 },
  );
}
