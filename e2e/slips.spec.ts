import type { Page } from '@playwright/test';

import { aMeet, anEvent, aSwim, aSwimmer, splitsEvery } from '../test/records';
import { choose, openApp, press, type } from './support/phone';
import { expect, inspect, test } from './support/test';
import { reachReview, saveSwim, startWatch, tapLaps, timeRace } from './support/watch';

test.use({ timezoneId: 'Europe/London' });
test.beforeEach(({ page }) => page.clock.install({ time: '2027-01-16T10:30:00Z' }));

// An id belongs to the first account that syncs it, so each test makes its own records.
let mia, zak, meet;
test.beforeEach(() => {
  [mia, zak] = [aSwimmer(), aSwimmer({ name: 'Zak' })];
  meet = aMeet({ startDate: '2027-01-16', endDate: '2027-01-17', timeZone: 'Europe/London' });
});
const entryOf = (swimmer, day = 16) =>
  anEvent(meet, swimmer, { callingRoomAt: `2027-01-${day}T10:20:00.000Z` });

/** The clock is stopped, so that the taps are 120 ms apart however slow the machine is. */
async function doubleTap(page: Page, name: string | RegExp, next: string) {
  const button = page.getByRole('button', { name, exact: true });
  await button.tap({ trial: true });
  const { x, y, width, height } = await button.boundingBox();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.clock.runFor(120);
  await page.getByRole('button', { name: next }).first().waitFor();
  await page.touchscreen.tap(x + width / 2 + 6, y + height / 2 - 6);
  await page.clock.runFor(1000);
  await page.clock.resume();
  await expect(page.getByRole('button', { name: next }).first()).toBeVisible();
}

async function correct(page: Page, change: () => Promise<void>) {
  await press(page, /^Change swimmer or event/);
  await change();
  await press(page, 'Apply');
}

async function results(page: Page) {
  await page.getByTestId('tab-meets').tap();
  await press(page, /Winter Open/);
  return page.getByTestId('meet-event');
}

test('a double tap never starts the watch, undoes a split or skips Review', async ({ page }) => {
  await openApp(page, [mia]);
  await doubleTap(page, 'Ready to time', 'Start the watch');
  await press(page, 'Back to setup');
  await timeRace(page, 15_000, 17_000, 17_000, 5_000);
  await doubleTap(page, 'Resume watch', 'Record split 4');
  await expect(page.getByTestId('watch-digits')).toHaveText(/^(5[7-9]|1:\d\d)\./);
  await tapLaps(page, 9_000);
  await reachReview(page);
  await doubleTap(page, 'Save swim', 'Go again');
  await doubleTap(page, 'Go again', 'Start the watch');
  await press(page, 'Back to setup');
  await press(page, 'Enter time');
  await type(page, 'Final time', '10532');
  await doubleTap(page, 'Review swim', 'Save swim');
});

test('an event is saved once, and closing its form asks first', async ({ page }) => {
  await openApp(page, [mia, meet]);
  const rows = await results(page);
  await press(page, 'Add event');
  await type(page, 'Start time', '1135');
  await press(page, 'Close');
  await inspect(page, 'discard-event');
  await press(page, 'Keep editing');
  await doubleTap(page, 'Save event', 'Edit meet');
  await expect(rows).toHaveText([/Starts 11:35/]);
});

test('Resume watch keeps what Review corrected', async ({ page }) => {
  await openApp(page, [mia, zak]);
  await choose(page, 'Every 50');
  await timeRace(page, 35_000, 38_000);
  await correct(page, async () => {
    await choose(page, 'Zak', 'Swimmer');
    await choose(page, '200');
  });
  await press(page, 'Resume watch');
  await expect(page.getByTestId('tap-zone')).toContainText(/Zak.*200 Free/);
  await expect(page.getByTestId('last-split')).toContainText('1:13.00100 m');
});

test('a race timed under the wrong child becomes the other child’s result', async ({ page }) => {
  await openApp(page, [mia, zak, meet, entryOf(mia), entryOf(zak)]);
  await choose(page, 'Meet event');
  await choose(page, 'Finish only');
  await timeRace(page, 71_000);
  await correct(page, () => choose(page, 'Zak', 'Swimmer'));
  await saveSwim(page);
  const rows = await results(page);
  await expect(rows.filter({ hasText: '1:11.00' })).toHaveText([/Zak/]);

  await rows.filter({ hasText: 'Zak' }).tap();
  await press(page, /^Open swim/);
  await press(page, /^Edit/);
  await correct(page, () => choose(page, 'Mia', 'Swimmer'));
  await saveSwim(page);
  await press(page, 'Back');
  await expect(rows.filter({ hasText: '1:11.00' })).toHaveText([/Mia/]);
});

test('an official time moved to another event leaves the hand time alone', async ({ page }) => {
  const entry = entryOf(mia);
  const splits = splitsEvery(50, 32_000, 67_000);
  const hand = aSwim(mia, { splits, source: 'stopwatch', meetEventId: entry.record.id });
  await openApp(page, [mia, meet, entry, hand]);
  const rows = await results(page);
  await rows.tap();
  await press(page, 'Enter official time');
  await type(page, 'Final time', '11840');
  await press(page, 'Review swim');
  await press(page, 'Replace the hand time');
  await correct(page, () => choose(page, 'Backstroke', 'Stroke'));
  await saveSwim(page);
  await expect(rows).toContainText(/1:07\.00.*Hand time/);
  await page.getByTestId('tab-progress').tap();
  await expect(page.getByTestId('best-BK-100-SCM')).toContainText('1:18.40');
});

test('a watch left set to tomorrow’s event does not become its result', async ({ page }) => {
  await openApp(page, [mia, meet, entryOf(mia, 17)]);
  await page.getByTestId('up-next').tap();
  await choose(page, 'Finish only');
  await startWatch(page);
  await tapLaps(page, 71_000);
  await reachReview(page);
  await saveSwim(page);
  await expect(await results(page)).toContainText('Remind 10:05');
});

test('a 50 m pool offers every length once', async ({ page }) => {
  await openApp(page, [mia]);
  await choose(page, 'Every 50');
  await choose(page, 'LCM', 'Course');
  const choices = page.getByRole('radiogroup', { name: 'Tap at' }).getByRole('radio');
  await expect(choices).toHaveText(['Every length', 'Finish only']);
  await expect(choices.first()).toBeChecked();
});
