export { expect } from '@playwright/test';
export * from './check-screen';
export * from './fixtures';
export * from './titles';
