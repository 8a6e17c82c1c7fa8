import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { test as base, expect, type Page } from '@playwright/test';
import axe from 'axe-core';

import { appUrl } from './phone';

export { expect };

/** Every test also fails on a console error, or on a call to any host but our server. */
export const test = base.extend({
  context: async ({ context }, run) => {
    const faults: string[] = [];
    context.on('weberror', (thrown) => faults.push(String(thrown.error().stack)));
    context.on('console', (message) => {
      // Chromium itself logs each refused or offline request.
      const ours = !message.text().startsWith('Failed to load resource');
      if (message.type() === 'error' && ours) faults.push(message.text());
    });
    context.on('request', (request) => {
      const url = request.url();
      if (url.startsWith('http') && !url.startsWith(appUrl())) faults.push(`Called ${url}`);
    });
    await run(context);
    expect(faults).toEqual([]);
  },
});

/** Fails on a serious accessibility finding. With `SHOTS` set to a folder, also takes a picture. */
export async function inspect(page: Page, name: string): Promise<void> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    (window as never as { axe: typeof axe }).axe.run(),
  );
  if (process.env.SHOTS) {
    mkdirSync(process.env.SHOTS, { recursive: true });
    await page.screenshot({ path: join(process.env.SHOTS, `${name}.png`) });
  }
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 300)}`);
  expect.soft(serious, name).toEqual([]);
}
