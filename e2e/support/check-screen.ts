import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

export const SMALL_PHONE = { width: 360, height: 640 };

/** Longer than the slowest transition, so that nothing is caught half drawn. */
const SETTLE_MS = 600;

/**
 * Saves `<name>.png` when `SCREENSHOTS` names a folder, and fails the test on a serious or critical
 * accessibility violation.
 */
export async function checkScreen(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(SETTLE_MS);
  const folder = process.env.SCREENSHOTS;
  if (folder) await page.screenshot({ path: join(folder, `${name}.png`) });

  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    (window as unknown as { axe: typeof axe }).axe.run({ resultTypes: ['violations'] }),
  );
  const grave = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    );
  expect.soft(grave, `accessibility of ${name}`).toEqual([]);
}
