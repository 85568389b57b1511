import type { Page } from '@playwright/test';

/** Cuts the app off from the API, while its own files still load, as on a phone with no signal. */
export async function cutOffApi(page: Page): Promise<() => Promise<void>> {
  await page.route('**', route => {
    const isCall = ['fetch', 'xhr'].includes(route.request().resourceType());
    return isCall ? route.abort('internetdisconnected') : route.continue();
  });
  return () => page.unrouteAll();
}
