import type { Route } from '@playwright/test';

import { drawBoard } from '../server/test/drawBoard';
import { aMeet, anEvent, aSwim, aSwimmer } from '../test/records';
import { api } from '../test/server';
import { choose, openApp, press } from './support/phone';
import { expect, inspect, test } from './support/test';
import { saveSwim, timeRace } from './support/watch';

const FIRST_NAMES = [
  'Ava',
  'Ben',
  'Chloe',
  'Diego',
  'Emma',
  'Finn',
  'Grace',
  'Hugo',
  'Isla',
  'Zoe',
];
const NAMES = FIRST_NAMES.flatMap((first) =>
  ['Anderson', 'Kowalski', 'Washington-Reyes'].map((last) => `${first} ${last}`),
);
const TIMED = 3;
const BOARD = [
  { lane: 1, name: 'Nora Lindqvist', timeMs: 61_410 },
  { lane: 2, name: 'KOWALSKI Hugo', timeMs: 59_870 },
  { lane: 3, name: 'Tessa Moreau', timeMs: 58_750 },
  { lane: 4, name: 'Ava Anderson', timeMs: 57_320 },
  { lane: 5, name: 'Leo Fischer', timeMs: 58_040 },
  { lane: 6, name: 'Sam Okafor', timeMs: null },
  { lane: 7, name: 'Zoey W-R', timeMs: 62_190 },
  { lane: 8, name: 'Priya Nair', timeMs: 63_560 },
];

for (const viewport of [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
]) {
  test(`a coach times a squad of 30 in yards and imports a heat, at ${viewport.width} points`, async ({
    page,
  }) => {
    test.slow();
    const look = (name: string) => inspect(page, `coach-${viewport.width}-${name}`);
    await page.setViewportSize(viewport);
    await page.clock.install();
    const squad = NAMES.map((name) => aSwimmer({ name }));
    const named = (name: string) => squad[NAMES.indexOf(name)];
    const meet = aMeet({ name: 'County Dual Meet', course: 'SCY' });
    const callingRoomAt = new Date(Date.now() + 2 * 3_600_000).toISOString();
    const heat = { 'Hugo Kowalski': 2, 'Ava Anderson': 4, 'Zoe Washington-Reyes': 7 };
    const entries = Object.entries(heat).map(([name, lane]) =>
      anEvent(meet, named(name), { heat: 3, lane, callingRoomAt }),
    );
    const bests = squad.map((swimmer) => aSwim(swimmer, { course: 'SCY', totalMs: 61_500 }));
    const { token } = await openApp(page, [...squad, meet, ...entries, ...bests], 'yearly');
    const savedFrom = async (source: string) => {
      const { data } = await api(token).post('/sync', { sentAt: new Date(), changes: [] });
      return data.changes
        .map(({ record }) => record)
        .filter((record) => record.source === source)
        .sort((a, b) => a.totalMs - b.totalMs);
    };
    const swimOf = (name: string, totalMs: number) => ({
      swimmerId: named(name).record.id,
      distance: 100,
      course: 'SCY',
      totalMs,
    });

    await page.getByTestId('tab-swimmers').tap();
    await look('squad');
    await page.getByTestId('tab-settings').tap();
    await press(page, /^Units/);
    await choose(page, 'Yards');
    await page.getByTestId('tab-capture').tap();
    await expect(page.getByRole('button', { name: 'Course: SCY' })).toBeVisible();
    await choose(page, 'Every 50');

    for (let place = 0; place < TIMED; place += 1) {
      await timeRace(page, 29_000, 31_000 + place * 1000);
      await saveSwim(page);
      await expect(page.getByRole('button', { name: 'Next swimmer' })).toBeInViewport();
      if (place === 0) await look('saved');
      await press(page, 'Next swimmer');
      const next = page.getByRole('button', { name: `Swimmer: ${NAMES[place + 1]}` });
      await expect(next).toBeInViewport();
    }
    await choose(page, NAMES[20], 'Swimmer');
    await press(page, /^Swimmer: /);
    await expect(page.getByRole('radio', { name: NAMES[20] })).toBeInViewport();
    await look('picker');
    await choose(page, NAMES.at(-1));
    await timeRace(page, 33_000, 37_000);
    await saveSwim(page);
    await press(page, 'Next swimmer');
    await expect(page.getByRole('button', { name: `Swimmer: ${NAMES[0]}` })).toBeVisible();
    await expect
      .poll(() => savedFrom('stopwatch'))
      .toMatchObject([
        ...NAMES.slice(0, TIMED).map((name, place) => swimOf(name, 60_000 + place * 1000)),
        swimOf(NAMES.at(-1), 70_000),
      ]);

    await page.getByTestId('tab-meets').tap();
    await page
      .getByRole('button', { name: /County Dual Meet/ })
      .last()
      .tap();
    await page.getByTestId('meet-event').filter({ hasText: 'Ava' }).tap();
    await press(page, 'Scoreboard import');
    const held = new Promise<Route>((hold) => void page.route('**/ocr', hold, { times: 1 }));
    const choosing = page.waitForEvent('filechooser');
    await press(page, 'Take photo');
    const buffer = await drawBoard(BOARD);
    await (await choosing).setFiles({ name: 'board.jpg', mimeType: 'image/jpeg', buffer });
    await expect(page.getByText('This takes a few seconds.')).toBeVisible();
    await look('reading');
    await (await held).continue();
    await expect(page.getByTestId('board-row')).toHaveCount(BOARD.length, { timeout: 90_000 });
    await expect(page.getByText('2 of 8 rows linked, 1 more suggested')).toBeInViewport();
    await look('rows');
    await press(page, 'Link to Zoe Washington-Reyes');
    await press(page, 'Confirm');
    await expect(page.getByRole('heading', { name: 'Results saved' })).toBeVisible();
    await look('imported');
    await expect
      .poll(() => savedFrom('ocr'))
      .toMatchObject([
        swimOf('Ava Anderson', 57_320),
        swimOf('Hugo Kowalski', 59_870),
        swimOf('Zoe Washington-Reyes', 62_190),
      ]);
    await press(page, 'Done');

    await page.getByTestId('tab-progress').tap();
    await expect(page.getByTestId('best-FR-100-SCY')).toContainText('57.32');
    await look('progress');
    await press(page, 'Insights');
    await expect(page.getByTestId('trend-FR-100-SCY')).toContainText(/−4\.18.*last meet swim was/);
  });
}
