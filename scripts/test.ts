import { existsSync } from 'node:fs';
import { APP } from './build-app';
import { announce, runTool } from './shell';

async function ensureBrowser(): Promise<void> {
  const { findBrowser } = await import('../e2e/support/browser');
  const { chromium } = await import('@playwright/test');
  if (findBrowser() ?? existsSync(chromium.executablePath())) return;
  announce('No Chromium or Chrome found (CHROME_PATH can name one): installing Chromium');
  runTool(['playwright', 'install', 'chromium']);
}

export async function runTests(): Promise<void> {
  await ensureBrowser();
  announce('Core and server tests');
  runTool(['vitest', 'run']);
  announce('App tests, as iOS and as Android');
  runTool(['jest'], { cwd: APP });
  announce('Browser tests');
  runTool(['playwright', 'test', '--config', 'e2e']);
}
