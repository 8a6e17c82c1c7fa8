import type { Page } from '@playwright/test';

import { aSwim, aSwimmer, splitsEvery } from '../test/records';
import { choose, openApp, press } from './support/phone';
import { expect, inspect, test } from './support/test';
import { reachReview, saveSwim, startWatch, tapLaps } from './support/watch';

const FEET = 'Tap anywhere as feet touch';
const A_HAND = 'Tap anywhere as a hand touches';
const BOTH_HANDS = 'Tap anywhere as both hands touch';

test.beforeEach(({ page }) => page.clock.install());

async function setUp(page: Page, stroke: string, course: string, distance: string) {
  await choose(page, stroke, 'Stroke');
  await choose(page, course, 'Course');
  await choose(page, distance);
}

/** Arms the watch to read what it says of the start, and starts it. */
async function start(page: Page, name: string, startCue: string) {
  await inspect(page, `${name}-1-setup`);
  await press(page, 'Ready to time');
  await expect(page.getByText(startCue)).toBeVisible();
  await inspect(page, `${name}-2-armed`);
  await press(page, 'Back to setup');
  await startWatch(page);
}

/** The watch says these things while the lap is swum; then the lap is tapped. */
async function swimLap(page: Page, lapMs: number, ...cues: (string | RegExp)[]) {
  for (const cue of cues) await expect(page.getByTestId('tap-zone')).toContainText(cue);
  await tapLaps(page, lapMs);
}

/** Axe needs a running clock, so a race in progress is only pictured. */
async function picture(page: Page, name: string) {
  if (!process.env.SHOTS) return;
  await page.waitForTimeout(200);
  await page.screenshot({ path: `${process.env.SHOTS}/${name}-3-watch.png` });
}

/** Review and then the saved swim's detail both hold `readOut`. */
async function finish(page: Page, name: string, event: string, readOut: string[]) {
  const shown = async () => (await page.locator('body').innerText()).replace(/\s+/g, ' ');
  const expectReadOut = async () => {
    for (const line of readOut) await expect.poll(shown).toContain(line);
  };
  await reachReview(page);
  await expectReadOut();
  await inspect(page, `${name}-4-review`);
  await saveSwim(page);
  await page.getByTestId('tab-progress').tap();
  await page.getByTestId(`best-${event}`).tap();
  await expect(page.getByTestId('lap-bars')).toBeVisible();
  await expectReadOut();
  await inspect(page, `${name}-5-detail`);
  await page
    .getByText(/^Pace per 100/)
    .evaluate((pace) => pace.scrollIntoView({ block: 'center' }));
  await inspect(page, `${name}-6-read-out`);
}

test('a 1650 Freestyle in yards, tapped every 50', async ({ page }) => {
  await openApp(page, [aSwimmer()], 'trial');
  await setUp(page, 'Freestyle', 'SCY', '1650');
  await choose(page, 'Every 50');
  await start(page, 'free', 'Dives from the block');
  await swimLap(page, 31_000, FEET, '66 lengths left');
  await swimLap(page, 36_000, /64 lengths left · On for \d\d:\d\d\.\d\d/);
  await tapLaps(page, ...Array(14).fill(36_000), ...Array(15).fill(34_000));
  await swimLap(page, 34_000, FEET, '4 lengths left');
  await picture(page, 'free');
  await swimLap(page, 32_000, A_HAND, 'Bell lap');
  await finish(page, 'free', 'FR-1650-SCY', [
    '100 1:07.00 200 1:12.00',
    '1600 1:08.00 Last 50 32.00',
    'Negative split −3.61 per 100 1:11.37 per 100 yd up to the 800, then 1:07.76',
    'Pace per 100 yd 1:09.51 The same speed is 1:16.02 per 100 m',
  ]);
  await expect(page.getByTestId('swim-summary')).toContainText('19:07.00');
  await expect(page.getByTestId('swim-split')).toHaveCount(33);
  await expect(page.getByTestId('lap-bars')).toContainText('Fastest31.000–50 yd');
});

test('a 200 Backstroke, long course', async ({ page }) => {
  await openApp(page, [aSwimmer()]);
  await setUp(page, 'Backstroke', 'LCM', '200');
  await expect(page.getByRole('radio', { name: '25', exact: true })).toHaveCount(0);
  await start(page, 'back', 'Starts in the water');
  for (const lapMs of [38_000, 41_000, 42_000]) await swimLap(page, lapMs, 'Backstroke', FEET);
  await picture(page, 'back');
  await swimLap(page, 41_000, A_HAND);
  await finish(page, 'back', 'BK-200-LCM', [
    'First 1:19.00 48.8% Second 1:23.00 51.2%',
    'Second-half drop-off +4.00 Within the usual range for the 200 Back',
  ]);
});

test('a 100 Breaststroke, short course', async ({ page }) => {
  await openApp(page, [aSwimmer()], 'trial');
  await setUp(page, 'Breaststroke', 'SCM', '100');
  await start(page, 'breast', 'Dives from the block');
  for (const lapMs of [19_000, 22_500, 22_700]) await swimLap(page, lapMs, BOTH_HANDS);
  await picture(page, 'breast');
  await swimLap(page, 22_800, BOTH_HANDS, 'This tap is the finish');
  await finish(page, 'breast', 'BR-100-SCM', [
    'First 41.50 47.7% Second 45.50 52.3%',
    'Later laps 0.30 apart Very even',
  ]);
  await expect(page.getByTestId(/^score-/)).toHaveCount(3);
});

test('a 100 Butterfly in yards, racing a PB that was split at the 50 only', async ({ page }) => {
  const mia = aSwimmer();
  const best = aSwim(mia, { stroke: 'FL', course: 'SCY', splits: splitsEvery(50, 33e3, 72e3) });
  await openApp(page, [mia, best]);
  await setUp(page, 'Butterfly', 'SCY', '100');
  await start(page, 'fly', 'Dives from the block');
  await swimLap(page, 14_500, BOTH_HANDS, 'PB 1:12.00');
  await swimLap(page, 17_500, '–vs PB');
  await picture(page, 'fly');
  await swimLap(page, 18_500, '−1.00vs PB');
  await swimLap(page, 21_000, BOTH_HANDS);
  await finish(page, 'fly', 'FL-100-SCY', [
    'First 32.00 44.8% −1.00 Second 39.50 55.2% +0.50',
    'Last-quarter fade +3.00 The last 25 against the middle two. Above the usual range',
  ]);
  await press(page, 'Compare');
  await expect(page.getByText('This swim was 0.50 faster.')).toBeVisible();
});

test('a 400 Individual Medley, long course', async ({ page }) => {
  const mia = aSwimmer();
  const splits = splitsEvery(100, 80e3, 168e3, 268e3, 345e3);
  await openApp(
    page,
    [mia, aSwim(mia, { stroke: 'IM', distance: 400, course: 'LCM', splits })],
    'trial',
  );
  await setUp(page, 'Individual Medley', 'LCM', '400');
  await expect(page.getByRole('radio', { name: '100', exact: true })).toHaveCount(0);
  await start(page, 'medley', 'Dives into butterfly');
  await swimLap(page, 35_000, 'Butterfly', BOTH_HANDS);
  await swimLap(page, 39_000, BOTH_HANDS, 'Backstroke next');
  await swimLap(page, 44_000, 'Backstroke', FEET, '−6.00vs PB');
  await swimLap(page, 43_000, A_HAND, 'Breaststroke next');
  await swimLap(page, 52_000, 'Breaststroke', BOTH_HANDS);
  await picture(page, 'medley');
  await swimLap(page, 53_000, BOTH_HANDS, 'Freestyle next');
  await swimLap(page, 39_000, 'Freestyle', FEET);
  await swimLap(page, 38_000, A_HAND);
  await finish(page, 'medley', 'IM-400-LCM', [
    'Fly 1:14.00 21.6% −6.00 Back 1:27.00 25.4% −1.00',
    'Breast 1:45.00 30.6% +5.00 Free 1:17.00 22.4% 0.00',
    'Strongest leg Fly',
    'Weakest leg Breast',
  ]);
});
