import type { Page } from '@playwright/test';
import type { Swim } from '@swim/domain/records/swim';
import { formatTime } from '@swim/domain/time/format';

import { aSwim, aSwimmer, splitsEvery } from '../test/records';
import { choose, openApp, press } from './support/phone';
import { expect, inspect, test } from './support/test';

const SMALL = { width: 320, height: 568 };

/** Seasons long past, so that nothing here depends on today's date. */
const on = (day: string, hour = 12) => ({ swamAt: new Date(`${day}T${hour}:00`).toISOString() });

function miasSeasons() {
  const mia = aSwimmer();
  const medley = (day: string, totalMs: number, fields: Partial<Swim> = {}) =>
    aSwim(mia, { stroke: 'IM', distance: 200, totalMs, ...on(day), ...fields });
  return [
    mia,
    medley('2024-05-11', 181_200),
    medley('2024-09-07', 180_600),
    medley('2024-09-28', 178_100),
    medley('2024-10-19', 178_900, { context: 'training', source: 'stopwatch' }),
    medley('2024-11-16', 175_300, { splits: splitsEvery(50, 38_900, 84_000, 136_100, 175_300) }),
    medley('2024-11-30', 169_000, { disqualified: true }),
    medley('2024-12-07', 173_300, { splits: splitsEvery(50, 37_830, 82_460, 133_880, 173_300) }),
    medley('2024-12-14', 83_000, { unfinished: true, splits: splitsEvery(50, 38_000, 83_000) }),
    medley('2025-01-11', 171_840, { splits: splitsEvery(50, 37_520, 81_640, 133_300, 171_840) }),
    aSwim(mia, { distance: 50, totalMs: 32_180, ...on('2024-12-12') }),
    aSwim(mia, { course: 'LCM', totalMs: 72_420, ...on('2023-07-14') }),
    aSwim(mia, { stroke: 'BK', context: 'training', source: 'stopwatch', ...on('2025-01-05') }),
  ];
}

async function openProgress(page: Page, ...account: [ReturnType<typeof miasSeasons>, 'trial'?]) {
  await openApp(page, ...account);
  await page.getByTestId('tab-progress').tap();
}

async function tapPoint(page: Page, index: number, missBy = 0) {
  const box = await page.getByTestId('chart-point').nth(index).boundingBox();
  await page.touchscreen.tap(box.x + box.width / 2, box.y + box.height / 2 + missBy);
}

const showHistory = (page: Page) => page.getByRole('tab', { name: /^History/ }).tap();

test('Progress opens on the latest event, with every best and earlier seasons', async ({
  page,
}) => {
  await openProgress(page, miasSeasons());
  await expect(page.getByRole('button', { name: 'Event: 200 IM · SCM' })).toBeVisible();
  await expect(page.getByTestId('season-drop')).toHaveText('−9.36');
  await expect(page.getByTestId('chart-point')).toHaveCount(6);
  await expect(page.getByTestId(/^best-/)).toHaveCount(4);
  await expect(page.getByTestId('best-IM-200-SCM')).toContainText('2:51.84');
  await expect(page.getByTestId('best-BK-100-SCM')).toContainText('Training · Hand-timed');
  await inspect(page, 'progress');

  await showHistory(page);
  await expect(page.getByRole('button', { name: /^2:51.84 PB/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^1:23.00 Unfinished/ })).toBeVisible();
  await inspect(page, 'progress-history');
  await choose(page, 'All time');
  await expect(page.getByTestId('chart-point')).toHaveCount(7);
  await choose(page, '2023–24');
  await expect(page.getByTestId('swim-row')).toHaveCount(1);
  await expect(page.getByText('Season best 3:01.20')).toBeVisible();
  await inspect(page, 'progress-one-swim');
  await choose(page, '50 Free · SCM', 'Event');
  await expect(page.getByTestId('swim-row')).toContainText('32.18');
});

test('a touch near a point opens its swim, which compares with any other', async ({ page }) => {
  await openProgress(page, miasSeasons(), 'trial');
  await tapPoint(page, 5, -20);
  await expect(page.getByTestId('swim-summary')).toContainText('2:51.84−1.46Personal best');
  await inspect(page, 'swim');
  await page.getByTestId('analysis-card').scrollIntoViewIfNeeded();
  await inspect(page, 'swim-analysis');

  await press(page, 'Compare');
  await expect(page.getByText('This swim was 1.46 faster.')).toBeVisible();
  await expect(page.getByText('Lost most').locator('../..')).toContainText('100–150 m+0.24');
  await inspect(page, 'compare');
  await press(page, 'Choose another swim');
  await inspect(page, 'compare-choose');
  await press(page, /^2:55.30/);
  await expect(page.getByText('This swim was 3.46 faster.')).toBeVisible();
  await choose(page, 'From the start');
  await expect(page.getByText('−2.80')).toBeVisible();
});

test('deleting the best asks first, and hands it to the next fastest', async ({ page }) => {
  await openProgress(page, miasSeasons());
  await page.getByTestId('best-IM-200-SCM').tap();
  await press(page, 'Delete swim');
  await inspect(page, 'swim-delete');
  await press(page, 'Delete');
  await expect(page.getByTestId('best-IM-200-SCM')).toContainText('2:53.30');
});

test('a heat and its final can each be opened', async ({ page }) => {
  const mia = aSwimmer();
  const heat = aSwim(mia, { totalMs: 71_200, ...on('2024-10-05', 10) });
  const final = aSwim(mia, { totalMs: 70_950, ...on('2024-10-05', 17) });
  await openProgress(page, [mia, heat, final]);
  await expect(page.getByTestId('chart-point')).toHaveCount(2);
  await inspect(page, 'progress-one-day');
  await tapPoint(page, 0);
  await expect(page.getByTestId('swim-summary')).toContainText('1:11.20+0.25 vs PB');
  await inspect(page, 'swim-no-splits');
  await press(page, 'Back');
  await tapPoint(page, 1);
  await expect(page.getByTestId('swim-summary')).toContainText('1:10.95−0.25');
});

test('500 swims make a legible chart and a history that draws only what shows', async ({
  page,
}) => {
  const mia = aSwimmer();
  const swims = Array.from({ length: 500 }, (_, index) =>
    aSwim(mia, {
      totalMs: 74_000 - index * 10 + ((index * index * 31) % 499) * 10,
      context: index % 5 ? 'training' : 'meet',
      swamAt: new Date(Date.UTC(2024, 8, 3, index * 15)).toISOString(),
    }),
  );
  await openProgress(page, [mia, ...swims]);
  await expect(page.getByRole('img', { name: /^Chart of 500 swims/ })).toBeVisible();
  await expect(page.getByTestId('chart-point')).toHaveCount(16);
  await showHistory(page);
  await expect(page.getByTestId('swim-row').first()).toBeVisible();
  expect(await page.getByTestId('swim-row').count()).toBeLessThan(50);
  await inspect(page, 'progress-crowded');
  await page.getByTestId('tab-swimmers').tap();
  await expect(page.getByTestId('season-card')).toBeHidden();
  await page.getByTestId('tab-progress').tap();
  await expect(page.getByTestId('swim-row').first()).toBeInViewport();
  expect(await page.getByTestId('swim-row').count()).toBeLessThan(50);

  // Going to a swim and back keeps the place in the list.
  const farDown = page
    .getByTestId('swim-row')
    .filter({ hasText: formatTime(swims[483].record.totalMs) });
  await page.mouse.move(200, 700);
  await page.mouse.wheel(0, 1500);
  await farDown.tap();
  await expect(page.getByTestId('swim-summary')).toBeVisible();
  await inspect(page, 'swim-from-history');
  await press(page, 'Back');
  await expect(farDown).toBeInViewport();
  expect(await page.getByTestId('swim-row').count()).toBeLessThan(50);
});

test('a small phone holds a long name and the longest time', async ({ page }) => {
  await page.setViewportSize(SMALL);
  const swimmer = aSwimmer({ name: 'Wolfeschlegelsteinhausenbergerdorff Maximiliana-Alexandrina' });
  const mile = (day: string, ...times: number[]) =>
    aSwim(swimmer, {
      stroke: 'BR',
      distance: 1500,
      context: 'training',
      source: 'stopwatch',
      splits: splitsEvery(500, ...times),
      ...on(day),
    });
  const slow = mile('2024-09-20', 1_100_000, 2_300_000, 3_599_990);
  await openProgress(page, [swimmer, slow, mile('2025-02-01', 800_000, 1_700_000, 2_600_000)]);
  const spill = () =>
    page.evaluate(() =>
      [...document.querySelectorAll('[dir=auto]')]
        .filter((text) => !text.closest('[role=tab]') && text.getBoundingClientRect().right > 320)
        .map((text) => text.textContent),
    );
  await expect(page.getByTestId('season-drop')).toHaveText('−16:39.99');
  await inspect(page, 'progress-small');
  await showHistory(page);
  await page.getByTestId('swim-row').last().scrollIntoViewIfNeeded();
  await inspect(page, 'progress-small-history');
  expect(await spill()).toEqual([]);
  await press(page, /^59:59.99/);
  await inspect(page, 'swim-small');
  expect(await spill()).toEqual([]);
  await press(page, 'Compare');
  await inspect(page, 'compare-small');
  expect(await spill()).toEqual([]);
});

test('a swimmer with no swims is sent to the watch', async ({ page }) => {
  await openProgress(page, [aSwimmer()]);
  await expect(page.getByText('No swims yet')).toBeVisible();
  await inspect(page, 'progress-empty');
  await press(page, 'Time a swim');
  await expect(page.getByTestId('tab-capture')).toHaveAttribute('aria-selected', 'true');
});
