/** The empty, loading, failed and offline states that no other journey meets, on the smallest phone. */
import type { Page, Route } from '@playwright/test';

import { aSwim, aSwimmer } from '../test/records';
import { api, newAddress } from '../test/server';
import { appUrl, openApp, press, type } from './support/phone';
import { expect, inspect, test } from './support/test';

test.use({ viewport: { width: 320, height: 568 } });

async function seeOffline(page: Page, name: string) {
  const notice = page.getByText('Needs connection — try later').filter({ visible: true });
  await expect(notice).toBeInViewport({ ratio: 1 });
  await inspect(page, `state-${name}-offline`);
}

test('sign-in shows that it is waiting, then that it has no connection', async ({ page }) => {
  await page.goto(appUrl());
  const held = new Promise<Route>((hold) => void page.route('**/otp/request', hold, { times: 1 }));
  await type(page, 'E-mail', newAddress());
  await press(page, 'Send code');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await (await held).abort();
  await seeOffline(page, 'sign-in');
  await press(page, 'Retry');
  await expect(page.getByRole('textbox', { name: 'Code' })).toBeVisible();
});

test('the Pro screens of a swimmer with no swims, and without a connection', async ({ page }) => {
  const mia = aSwimmer();
  await openApp(
    page,
    [aSwimmer({ name: 'Ada' }), mia, aSwim(mia), aSwim(mia), aSwim(mia)],
    'trial',
  );
  await page.getByTestId('tab-progress').tap();
  await page.context().setOffline(true);
  await press(page, 'Insights');
  await expect(page.getByText('Record 3+ swims for tips')).toBeVisible();
  await inspect(page, 'state-insights-empty');
  await press(page, 'Back');
  await press(page, 'Passport');
  await expect(page.getByTestId('passport')).toContainText('Ada');
  await inspect(page, 'state-passport-empty');
  await press(page, 'Back');
  await press(page, 'Training plan');
  await expect(page.getByText('No plan for this week')).toBeVisible();
  await press(page, 'Generate');
  await seeOffline(page, 'plan');
  await press(page, 'Back');
  await press(page, 'Swimmer: Ada');
  await page.getByRole('radio', { name: 'Mia' }).tap();
  await press(page, 'Insights');
  await press(page, 'Refresh');
  await seeOffline(page, 'tips');
});

test('the Paywall and Settings without a connection', async ({ page }) => {
  await openApp(page, [aSwimmer()]);
  await page.getByTestId('tab-settings').tap();
  await page.context().setOffline(true);
  await press(page, /^Subscription/);
  await inspect(page, 'state-paywall');
  await press(page, 'Monthly');
  await seeOffline(page, 'paywall');
  await page.getByRole('button', { name: 'Simulated payment' }).scrollIntoViewIfNeeded();
  await inspect(page, 'state-paywall-foot');
  await press(page, 'Back');
  await press(page, /^Sync /);
  await press(page, 'Sync now');
  await seeOffline(page, 'sync');
  await press(page, 'Back');
  for (const sheet of ['Units', 'Reminder default']) {
    await press(page, new RegExp(`^${sheet}`));
    await inspect(page, `state-${sheet}`);
    await press(page, 'Close');
  }
  await press(page, 'Delete account');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Delete/ })
    .tap();
  await seeOffline(page, 'delete-account');
});

test('a Pro screen locks when the trial ends under it', async ({ page }) => {
  await page.clock.install();
  await openApp(page, [aSwimmer()], 'trial');
  await page.getByTestId('tab-progress').tap();
  await press(page, 'Passport');
  await page.context().setOffline(true);
  await page.clock.fastForward(8 * 86_400_000);
  await expect(page.getByText('This needs Pro')).toBeVisible();
  await inspect(page, 'state-locked');
});

test('Progress while the swims are being read, and when they cannot be', async ({ page }) => {
  const mia = aSwimmer();
  await openApp(page, [mia, aSwim(mia)]);
  // The disk answers for swims only when it is told to: first with an error, and then properly.
  await page.addInitScript(() => {
    const { getAll } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.getAll = function (range, count) {
      if (!range.lower.endsWith('/swim/') || window['request'])
        return getAll.call(this, range, count);
      return (window['request'] = { error: new Error('The disk failed.') });
    };
  });
  await page.reload();
  await page.getByTestId('tab-progress').tap();
  await expect(page.getByRole('progressbar', { name: 'Reading swims' })).toBeVisible();
  await inspect(page, 'state-swims-reading');
  await page.evaluate(() => window['request'].onerror());
  await expect(page.getByText('The swims could not be read', { exact: true })).toBeVisible();
  await inspect(page, 'state-swims-unread');
  await press(page, 'Try again');
  await expect(page.getByTestId('best-FR-100-SCM')).toContainText('1:10.00');
});

for (const [screen, open] of Object.entries({
  'Share swimmer': async (page: Page) => {
    await page.getByTestId('tab-swimmers').tap();
    await press(page, /Mia/);
    await press(page, /^Share swimmer/);
  },
  'Manual entry': async (page: Page) => {
    await press(page, 'Enter time');
    await type(page, 'Final time', '10532');
  },
})) {
  test(`${screen} says so when another phone deletes its swimmer`, async ({ page }) => {
    const mia = aSwimmer();
    const { token } = await openApp(page, [mia], 'trial');
    await expect
      .poll(async () => (await api(token).get('/swimmers')).data.swimmers)
      .toHaveLength(1);
    await open(page);
    await page.context().setOffline(true);
    const now = new Date().toISOString();
    const record = { ...mia.record, updatedAt: now, deletedAt: now };
    const changes = [{ kind: 'swimmer', baseVersion: 1, record }];
    await api(token).post('/sync', { cursor: null, sentAt: now, changes });
    await page.context().setOffline(false);
    await expect(page.getByText('This swimmer is gone')).toBeVisible({ timeout: 30_000 });
    await inspect(page, `state-gone-${screen}`);
    await press(page, 'Go back');
    await expect(page.getByTestId('tab-capture')).toBeVisible();
  });
}
