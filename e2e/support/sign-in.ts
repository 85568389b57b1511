import type { Page } from '@playwright/test';
import type { ServerProcess } from '../../apps/server/src/testing/process';

/** From the Sign-in screen, asks for a link. Returns what the server printed. */
export async function askForLink(
  page: Page,
  server: ServerProcess,
  email: string,
): ReturnType<ServerProcess['signInMail']> {
  const from = server.output.length;
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send the link' }).click();
  return server.signInMail(email, from);
}

export async function signInByCode(
  page: Page,
  server: ServerProcess,
  email: string,
): Promise<void> {
  const { code } = await askForLink(page, server, email);
  await page.getByRole('textbox', { name: '6-digit code' }).fill(code);
}

/** From the Sign-in screen through Onboarding, to Swipe or to the link that was waiting. */
export async function signUpInBrowser(
  page: Page,
  server: ServerProcess,
  username: string,
): Promise<void> {
  await signInByCode(page, server, `${username.toLowerCase()}@example.org`);
  await page.getByRole('textbox', { name: 'Username' }).fill(username);
  await page.getByRole('button', { name: /^(Start swiping|Continue)$/ }).click();
}
