import { expect, test } from '@playwright/test';

import { LocalProvider } from '../server/test/identityProvider';
import { newAddress, startServer } from '../test/server';
import { appUrl, press } from './support/phone';

test('there is no social button without a provider', async ({ page }) => {
  const asked = page.waitForResponse('**/auth/options');
  await page.goto(appUrl());
  await asked;
  await expect(page.getByRole('button')).toHaveText(['Send code']);
});

test('social login says why it failed, and signs in a verified address', async ({ page }) => {
  const sharedServer = { ...process.env };
  const provider = new LocalProvider();
  const stop = await startServer(process.cwd(), await provider.listen());
  const url = appUrl();
  Object.assign(process.env, sharedServer);
  provider.register(`${url}/auth/social/callback`);

  /** The provider's own pages load a font from elsewhere, so they are filled in outside the browser. */
  const logInAs = async (email: string) => {
    await page.route(
      `${provider.issuer}/**`,
      async (route) => {
        const location = await provider.logIn(route.request().url(), email);
        await route.fulfill({ status: 302, headers: { location } });
      },
      { times: 1 },
    );
    await press(page, 'Continue with Club login');
  };

  try {
    await page.goto(url);
    await logInAs('unverified@example.org');
    await expect(page.getByRole('alert')).toContainText('not verified');
    const email = newAddress();
    await logInAs(email);
    await page.getByTestId('tab-settings').tap();
    await expect(page.getByText(email)).toBeVisible();
    expect(page.url()).toBe(`${url}/`);
  } finally {
    await page.close();
    provider.http.close();
    await stop();
  }
});
