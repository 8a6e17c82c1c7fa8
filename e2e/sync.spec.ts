import type { Page } from '@playwright/test';

import { aSwim, aSwimmer, splitsEvery } from '../test/records';
import { api } from '../test/server';
import { appUrl, choose, openApp, press, type } from './support/phone';
import { comeToFront, storedRecords } from './support/sync';
import { expect, inspect, test } from './support/test';

async function untilSynced(page: Page) {
  await page.getByTestId('tab-settings').tap();
  await expect(page.getByText(/Nothing waiting\s+Last synced/)).toBeVisible();
}

const push = (token: string, baseVersion: number, ...records: object[]) =>
  api(token).post('/sync', {
    sentAt: new Date(),
    changes: records.map((record) => ({ ...record, baseVersion })),
  });

test('a second tab neither overwrites nor strands the first tab’s unsent edit', async ({
  page,
  context,
}) => {
  const mia = aSwimmer();
  const { token } = await openApp(page, [mia]);
  await untilSynced(page);
  const other = await context.newPage();
  await other.goto(appUrl());
  await untilSynced(other);

  await page.route('**/sync', (route) => route.abort());
  await other.route('**/sync', (route) => route.abort());
  await push(token, 1, { ...mia, record: { ...mia.record, name: 'Earlier' } });
  await page.getByTestId('tab-swimmers').tap();
  await press(page, 'Mia 2013');
  await type(page, 'Name', 'Later');
  await press(page, 'Save swimmer');
  await expect(page.getByRole('button', { name: 'Later 2013' })).toBeVisible();
  await page.close();

  await other.unroute('**/sync');
  await comeToFront(other);
  await expect
    .poll(async () => (await api(token).get('/swimmers')).data.swimmers)
    .toMatchObject([{ name: 'Later' }]);
  expect(await storedRecords(other)).toMatchObject([{ name: 'Later' }]);
});

test('a change of setup in one tab leaves the other tab’s race stored', async ({
  page,
  context,
}) => {
  await openApp(page, [aSwimmer()]);
  const other = await context.newPage();
  await other.goto(appUrl());
  await other.getByTestId('tab-settings').tap();
  await press(page, 'Ready to time');
  await page.getByTestId('tap-zone').tap();
  await expect.poll(() => other.evaluate(() => JSON.stringify(localStorage))).toContain('anchor');
  await press(other, /^Units/);
  await choose(other, 'Yards');
  await expect(other.getByRole('button', { name: 'Units Yards' })).toBeVisible();
  expect(await other.evaluate(() => JSON.stringify(localStorage))).toContain('anchor');
});

for (const viewport of [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
]) {
  test(`Settings and sync flags hold at ${viewport.width} points`, async ({ page }) => {
    const look = (name: string) => inspect(page, `${name}-${viewport.width}`);
    await page.setViewportSize(viewport);
    await page.route('**/sync', (route) => route.abort());
    const mia = aSwimmer();
    const swim = aSwim(mia, { splits: splitsEvery(25, 15_000, 31_500, 48_200, 65_320) });
    const stranded = aSwim(aSwimmer(), { totalMs: 3_599_990, distance: 1500 });
    const { token } = await openApp(page, [mia, swim, stranded], 'trial');
    await push(token, 0, mia, aSwim(mia, { id: swim.record.id, totalMs: 66_000 }));
    await page.getByTestId('tab-settings').tap();
    await press(page, 'Sign out');
    await expect(page.getByText('2 swims not synced yet')).toBeVisible();
    await look('sign-out');
    await press(page, 'Stay signed in');
    await press(page, /^Season start/);
    await expect(page.getByRole('button', { name: 'Save season start' })).toBeInViewport();
    await look('season');
    await press(page, 'Close');
    await page.unroute('**/sync');
    await comeToFront(page);
    await expect(page.getByText(/1 change waiting\s+Last synced/)).toBeVisible();
    await look('settings');
    await press(page, 'Sort it out');
    await expect(page.getByTestId('sync-flag')).toHaveCount(2);
    await look('sync-status');
    await press(page, 'Dismiss');
    await expect(page.getByTestId('sync-flag')).toHaveCount(1);
    await look('sync-stranded');
  });
}
