import type { Page } from '@playwright/test';

import { aMeet, anEvent, aSwim, aSwimmer, splitsEvery } from '../test/records';
import { api, newAccount, newAddress } from '../test/server';
import { press, signIn } from './support/phone';
import { comeToFront, storedRecords } from './support/sync';
import { expect, inspect, test } from './support/test';

const daysAgo = (days: number) => new Date(Date.now() - days * 86_400_000).toISOString();
const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });
const OWNERS_CONTROLS =
  /^(Edit|Delete|Add event|Time |Enter time|Scoreboard import|Insights|Training)/;

/** A Pro owner, on another phone, with Mia and a brother whom the viewer must never see. */
async function anOwner(viewerEmail: string) {
  const server = api((await newAccount('monthly')).token);
  const mia = aSwimmer({ name: 'Mia Rossi', club: 'Riverside SC' });
  const [leo, meet] = [aSwimmer({ name: 'Leo Rossi' }), aMeet()];
  const entry = anEvent(meet, mia, { heat: 3, lane: 4 });
  const save = async (...records: object[]) => {
    const changes = records.map((record) => ({ ...record, baseVersion: 0 }));
    expect((await server.post('/sync', { sentAt: new Date(), changes })).status).toBe(200);
  };
  const swim = (totalMs: number, fields: object) =>
    aSwim(mia, { splits: splitsEvery(25, 15_500, 33_000, 51_000, totalMs), ...fields });
  await save(mia, leo, meet, entry, anEvent(meet, leo), aSwim(leo));
  await save(swim(71_000, { swamAt: daysAgo(9) }), swim(69_800, { swamAt: daysAgo(2) }));
  let shareId: string;
  return {
    async invite() {
      shareId = (await server.post('/shares', { swimmerId: mia.record.id, viewerEmail })).data.id;
    },
    revoke: () => server.delete(`/shares/${shareId}`),
    timeRace: () => save(swim(68_450, { swamAt: daysAgo(0), meetEventId: entry.record.id })),
  };
}

for (const viewport of [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
]) {
  test(`a viewer on Free follows a swimmer until revoked, at ${viewport.width} points`, async ({
    page,
  }) => {
    const look = (name: string) => inspect(page, `viewer-${viewport.width}-${name}`);
    const lookReadOnly = async (name: string) => {
      await look(name);
      await expect(page.getByRole('button', { name: OWNERS_CONTROLS })).toHaveCount(0);
      await expect(page.getByText('Leo')).toHaveCount(0);
    };
    await page.setViewportSize(viewport);
    await page.clock.install();
    const email = newAddress();
    const owner = await anOwner(email);
    await owner.invite();
    await signIn(page, email);
    await expect(page.getByText('Follow Mia Rossi?')).toBeVisible();
    await look('invite');
    await page.context().setOffline(true);
    await press(page, 'Accept');
    await expect(shown(page, 'Needs connection — try later')).toBeInViewport();
    await look('invite-offline');
    await page.context().setOffline(false);
    await press(page, 'Accept');
    await expect(page.getByRole('button', { name: /^Mia Rossi.*Shared/ })).toBeVisible();
    await look('following');
    await press(page, /^Mia Rossi.*Shared/);
    await expect(page.getByTestId('best-FR-100-SCM')).toContainText('1:09.80');
    await lookReadOnly('progress');
    await press(page, 'Passport');
    await expect(page.getByTestId('passport-FR-100-SCM')).toContainText('1:09.80');
    await lookReadOnly('passport');
    await press(page, 'Back');

    await page.getByTestId('tab-capture').tap();
    await expect(page.getByText('No one to time yet')).toBeVisible();
    await lookReadOnly('capture');
    await page.getByTestId('tab-meets').tap();
    await lookReadOnly('meets');
    await page
      .getByRole('button', { name: /Winter Open/ })
      .last()
      .tap();
    await expect(page.getByTestId('meet-event')).toContainText(/lane\s4/i);
    await lookReadOnly('meet');
    // The viewer touches nothing: the time comes with the next poll.
    await owner.timeRace();
    await page.clock.fastForward(20_000);
    await expect(page.getByTestId('meet-event')).toContainText('1:08.45', { timeout: 40_000 });
    await lookReadOnly('new-time');
    await page.getByTestId('tab-settings').tap();
    await look('settings');
    await page.getByTestId('tab-progress').tap();
    await expect(page.getByTestId('best-FR-100-SCM')).toContainText('1:08.45');
    await page.getByTestId('best-FR-100-SCM').tap();
    await expect(page.getByRole('button', { name: 'Compare' })).toBeVisible();
    await lookReadOnly('swim');

    await owner.revoke();
    await comeToFront(page);
    await expect(page.getByText('This swim is no longer here')).toBeVisible();
    await look('revoked');
    await press(page, 'Back');
    await expect(page.getByText('Nobody to follow yet')).toBeVisible();
    await look('nobody');
    await expect(page.getByText(/Mia|Winter Open/)).toHaveCount(0);
    await expect.poll(() => storedRecords(page)).toEqual([]);
  });
}

const OPEN_WHEN_REVOKED = {
  Passport: {
    open: (page: Page) => press(page, 'Passport'),
    then: 'This swimmer is gone',
  },
  'a comparison': {
    async open(page: Page) {
      await page.getByTestId('best-FR-100-SCM').tap();
      await press(page, 'Compare');
    },
    then: 'This swim is no longer here',
  },
  'a meet': {
    async open(page: Page) {
      await page.getByTestId('tab-meets').tap();
      await page
        .getByRole('button', { name: /Winter Open/ })
        .last()
        .tap();
      await page.getByTestId('meet-event').waitFor();
    },
    then: 'No meets yet',
  },
};

for (const [screen, { open, then }] of Object.entries(OPEN_WHEN_REVOKED)) {
  test(`revoked with ${screen} open, nothing of the swimmer stays`, async ({ page }) => {
    const email = newAddress();
    const owner = await anOwner(email);
    await owner.invite();
    await signIn(page, email);
    await press(page, 'Accept');
    await press(page, /^Mia Rossi.*Shared/);
    await open(page);
    await owner.revoke();
    await comeToFront(page);
    await expect(shown(page, then)).toBeVisible();
    await inspect(page, `viewer-revoked-in-${screen}`);
    await expect(page.getByText(/Mia|Winter Open|1:09\.80/)).toHaveCount(0);
    await expect.poll(() => storedRecords(page)).toEqual([]);
  });
}
