import { aSwim, aSwimmer } from '../test/records';
import { codeFor, newAddress } from '../test/server';
import { appUrl, openApp, press, signIn, type } from './support/phone';
import { expect, inspect, test } from './support/test';

test('check 1: a new account starts empty, and adding Mia lists her', async ({ page }) => {
  await signIn(page);
  await expect(page.getByText('No swimmers yet')).toBeVisible();
  await inspect(page, 'swimmers-empty');
  await press(page, 'Add swimmer');
  await type(page, 'Name', ' Mia ');
  await type(page, 'Birth year', '13');
  await press(page, 'Save swimmer');
  await expect(page.getByText('Enter the birth year in four digits')).toBeVisible();
  await inspect(page, 'swimmer-form');
  await type(page, 'Birth year', '2013');
  await press(page, 'Save swimmer');
  await expect(page.getByRole('button', { name: 'Mia 2013' })).toBeVisible();
  await inspect(page, 'swimmers');
  await page.reload();
  await page.getByTestId('tab-swimmers').tap();
  await expect(page.getByRole('button', { name: 'Mia 2013' })).toBeVisible();
});

test('sign-in keeps what was typed through no connection and a wrong code', async ({ page }) => {
  const email = newAddress();
  await page.goto(appUrl());
  await type(page, 'E-mail', ` ${email.toUpperCase()} `);
  await inspect(page, 'sign-in');
  await page.context().setOffline(true);
  await press(page, 'Send code');
  await expect(page.getByText('Needs connection — try later')).toBeVisible();
  await page.context().setOffline(false);
  await press(page, 'Retry');
  await expect(page.getByText('printed in its terminal')).toBeVisible();
  await type(page, 'Code', codeFor(email) === '000000' ? '000001' : '000000');
  await press(page, 'Sign in');
  await expect(page.getByRole('alert')).toContainText('code');
  await inspect(page, 'sign-in-code');
  await type(page, 'Code', codeFor(email));
  await press(page, 'Sign in');
  await expect(page.getByText('No swimmers yet')).toBeVisible();
});

test('deleting a swimmer asks first', async ({ page }) => {
  const mia = aSwimmer();
  await openApp(page, [mia, aSwim(mia), aSwim(mia)]);
  await page.getByTestId('tab-swimmers').tap();
  await press(page, 'Mia 2013');
  await press(page, 'Delete swimmer');
  await expect(page.getByText('This also deletes 2 swims')).toBeVisible();
  await inspect(page, 'swimmer-delete');
  await press(page, 'Delete');
  await expect(page.getByText('No swimmers yet')).toBeVisible();
});

test('a server that never answers gets a spinner, then a retry after 15 seconds', async ({
  page,
}) => {
  await page.goto(appUrl());
  await page.route('**/auth/otp/request', () => undefined, { times: 1 });
  await type(page, 'E-mail', newAddress());
  await press(page, 'Send code');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await expect(page.getByText('took too long')).toBeVisible({ timeout: 30_000 });
  await press(page, 'Retry');
  await expect(page.getByRole('textbox', { name: 'Code' })).toBeVisible();
});
