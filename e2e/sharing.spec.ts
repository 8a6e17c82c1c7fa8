import type { Page } from '@playwright/test';

import { aMeet, anEvent, aSwim, aSwimmer } from '../test/records';
import { api, newAccount, newAddress } from '../test/server';
import { openApp, press, signIn, type } from './support/phone';
import { comeToFront, secondPhone, storedRecords } from './support/sync';
import { expect, inspect, test } from './support/test';

const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff of Somerset';

async function openShare(page: Page, row: string) {
  await page.getByTestId('tab-swimmers').tap();
  await press(page, row);
  await press(page, /^Share swimmer/);
}

test('check 12: an accepted invite shows the swimmer read-only, until it is revoked', async ({
  page,
}) => {
  const [mia, leo, meet] = [aSwimmer(), aSwimmer({ name: 'Leo' }), aMeet()];
  const events = [anEvent(meet, mia), anEvent(meet, leo)];
  const swim = aSwim(mia, { totalMs: 65_320 });
  await openApp(page, [mia, leo, meet, ...events, swim, aSwim(leo)], 'monthly');
  const email = newAddress();
  await openShare(page, 'Mia 2013');
  await type(page, 'E-mail', 'gran');
  await press(page, 'Send invite');
  await expect(page.getByText('That is not an e-mail address.')).toBeVisible();
  await type(page, 'E-mail', ` ${email.toUpperCase()} `);
  await press(page, 'Send invite');
  await expect(page.getByText('Invited', { exact: true })).toBeVisible();
  await inspect(page, 'share');

  const viewer = await secondPhone(page);
  await signIn(viewer, email);
  await expect(viewer.getByText('Follow Mia?')).toBeVisible();
  await inspect(viewer, 'invite');
  await press(viewer, 'Accept');
  await press(viewer, 'Mia 2013 Shared');
  await expect(viewer.getByTestId('best-FR-100-SCM')).toContainText('1:05.32');
  await expect(viewer.getByRole('button', { name: /Save swimmer|Delete/ })).toHaveCount(0);
  const visible = [mia, meet, events[0], swim].map(({ record }) => record.id);
  expect((await storedRecords(viewer)).map(({ id }) => id).sort()).toEqual(visible.sort());

  await press(page, `Revoke ${email}`);
  await press(page, 'Revoke access');
  await expect(page.getByText('No one yet.')).toBeVisible();
  await comeToFront(viewer);
  await viewer.getByTestId('tab-swimmers').tap();
  await expect(viewer.getByText('No swimmers yet')).toBeVisible();
  expect(await storedRecords(viewer)).toEqual([]);
  await viewer.context().close();
});

test('check 8: a viewer cannot capture for a shared swimmer, nor write to them', async ({
  page,
}) => {
  const owner = api((await newAccount('monthly')).token);
  const mia = aSwimmer();
  const push = (record) => ({ sentAt: new Date(), changes: [{ ...record, baseVersion: 0 }] });
  await owner.post('/sync', push(mia));
  const { token, user } = await openApp(page, [
    aSwimmer({ name: 'Zoe' }),
    aSwimmer({ name: 'Ben' }),
  ]);
  await owner.post('/shares', { swimmerId: mia.record.id, viewerEmail: user.email });
  await comeToFront(page);
  await page.getByTestId('tab-swimmers').tap();
  await press(page, 'Accept');
  await expect(page.getByRole('button', { name: 'Mia 2013 Shared' })).toBeVisible();

  await page.getByTestId('tab-capture').tap();
  await press(page, /^Swimmer: /);
  await expect(page.getByRole('radio', { name: 'Zoe' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Mia' })).toHaveCount(0);
  const { status, data } = await api(token).post('/sync', push(aSwim(mia)));
  expect([status, data.error.code]).toEqual([403, 'not_owner']);

  await page.getByTestId('tab-settings').tap();
  await press(page, /^Stop following Mia/);
  await press(page, 'Stop following');
  await expect.poll(() => storedRecords(page)).toHaveLength(2);
});

test('sharing on Free leads to the Paywall', async ({ page }) => {
  await openApp(page, [aSwimmer()]);
  await openShare(page, 'Mia 2013');
  await inspect(page, 'share-free');
  await press(page, 'See Pro');
  await expect(page.getByRole('button', { name: /Restore/ })).toBeVisible();
});

test('an invite with no connection keeps the address, and syncs the swimmer first', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.route('**/sync', (route) => route.abort());
  await openApp(page, [aSwimmer({ name: LONG_NAME })], 'trial');
  await openShare(page, `${LONG_NAME} 2013`);
  await type(page, 'E-mail', 'grandmother.wolfeschlegelsteinhausen@example.org');
  await press(page, 'Send invite');
  await expect(page.getByText('Needs connection — try later')).toBeVisible();
  await page.unroute('**/sync');
  await press(page, 'Send invite');
  await page.getByText('Invited', { exact: true }).scrollIntoViewIfNeeded();
  await inspect(page, 'share-small');
});
