import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'core', include: ['packages/core/src/**/*.test.ts'], testTimeout: 60_000 } },
      {
        test: {
          name: 'server',
          include: ['apps/server/src/**/*.test.ts'],
          // These need PostgreSQL, and `npm run test:postgres` runs them.
          exclude: process.env.TEST_DATABASE_URL ? [] : ['**/*.postgres.test.ts'],
          globalSetup: ['scripts/build-server.ts', 'apps/server/src/testing/global-setup.ts'],
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});
