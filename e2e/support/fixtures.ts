import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { accountsApi, type ProfileEdit } from '@twinpicks/core';
import {
  ServerProcess,
  type ProcessSettings,
  type ProcessUser,
} from '../../apps/server/src/testing/process';
import { createScratchDatabase } from '../../apps/server/src/testing/scratch-database';

export type { ProcessUser };

interface TestFixtures {
  /** A new account with a profile, as an API client. Its name is `name` plus a number. */
  newUser: (name?: string, profile?: ProfileEdit) => Promise<ProcessUser>;
  /** The account that `page` is signed in to. Without this fixture, `page` is signed out. */
  user: ProcessUser;
  /** A page in a browser of its own, signed in if given an account. */
  openBrowser: (user?: ProcessUser) => Promise<Page>;
  pageErrors: string[];
}

interface WorkerFixtures {
  /** Set with `test.use` at the top of a file, which then gets a server of its own. */
  serverSettings: Partial<ProcessSettings>;
  server: ServerProcess;
}

let accountCount = 0;

/** Stores a session as the app does, skipping Sign-in and Onboarding. Go to a page afterwards. */
export async function signIn(page: Page, client: ProcessUser): Promise<void> {
  const user = await client.call(accountsApi.me);
  const entries = {
    [`account:${user.id}:user`]: JSON.stringify(user),
    session: JSON.stringify({ token: client.token, userId: user.id }),
  };
  await page.goto(`${client.origin}/health`);
  await page.evaluate(stored => void Object.assign(localStorage, stored), entries);
}

function collectErrors(context: BrowserContext, errors: string[]): void {
  context.on('weberror', error => errors.push(error.error().stack || String(error.error())));
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  serverSettings: [{}, { scope: 'worker', option: true }],

  server: [
    async ({ serverSettings }, use) => {
      const database = await createScratchDatabase();
      const server = new ServerProcess({ ...database.settings, ...serverSettings });
      try {
        await use(await server.start());
      } finally {
        await server.stop();
        await database.remove();
      }
    },
    { scope: 'worker', timeout: 240_000 },
  ],

  baseURL: ({ server }, use) => use(server.origin),

  pageErrors: [
    async ({ context }, use) => {
      const errors: string[] = [];
      collectErrors(context, errors);
      await use(errors);
      expect(errors, 'uncaught errors in the page').toEqual([]);
    },
    { auto: true },
  ],

  newUser: ({ server }, use) =>
    use((name = 'viewer', profile) => server.signUp(`${name}${++accountCount}`, profile)),

  user: async ({ page, newUser }, use) => {
    const user = await newUser();
    await signIn(page, user);
    await use(user);
  },

  openBrowser: async ({ browser, pageErrors }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async user => {
      const context = await browser.newContext();
      contexts.push(context);
      collectErrors(context, pageErrors);
      const page = await context.newPage();
      if (user) await signIn(page, user);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});
