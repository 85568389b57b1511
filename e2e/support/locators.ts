import type { Locator, Page } from '@playwright/test';

/** The button of exactly this name. */
export const button = (scope: Page | Locator, name: string): Locator =>
  scope.getByRole('button', { name, exact: true });
