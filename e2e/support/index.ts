export * from './check-screen';
export * from './fixtures';
export * from './locators';
export * from './offline';
export * from './sign-in';
export * from './titles';
export { expect } from '@playwright/test';
