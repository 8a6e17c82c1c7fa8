/** The empty, loading, failed and offline states that no other journey meets, on the smallest phone. */
import type { Page, Route } from '@playwright/test';

import { aSwim, aSwimmer } from '../test/records';
import { newAddress } from '../test/server';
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
