import { readFileSync } from 'node:fs';

import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import sharp from 'sharp';

import { aSwim, aSwimmer, splitsEvery } from '../test/records';
import { openApp, press, type } from './support/phone';
import { expect, inspect, test } from './support/test';

const daysAgo = (days: number) => addDays(Date.now(), -days).toISOString();

function aSeason(name = 'Mia Rossi') {
  const mia = aSwimmer({ name, club: 'Riverside SC' });
  return [
    mia,
    aSwim(mia, { swamAt: daysAgo(30), splits: splitsEvery(25, 16_000, 34_500, 54_000, 74_000) }),
    aSwim(mia, { swamAt: daysAgo(20), splits: splitsEvery(25, 15_800, 34_000, 53_000, 72_500) }),
    aSwim(mia, { swamAt: daysAgo(2), splits: splitsEvery(25, 15_500, 33_500, 52_000, 71_000) }),
    aSwim(mia, { stroke: 'BR', distance: 1500, course: 'LCM', totalMs: 3_599_990 }),
  ];
}

test('check 11: the trial unlocks Pro and shows its end, 7 days ahead', async ({ page }) => {
  const { user } = await openApp(page, aSeason());
  await page.getByTestId('tab-progress').tap();
  await press(page, 'Insights');
  await expect(page.getByText('no money is taken')).toBeVisible();
  await inspect(page, 'paywall');
  await press(page, 'Start 7-day free trial');
  const ends = [user.createdAt, Date.now()].map((start) =>
    format(+new Date(start) + 7 * 86_400_000, 'd MMM yyyy'),
  );
  await expect(page.getByTestId('plan-status')).toContainText(
    new RegExp(`Trial ends (${ends.join('|')})`),
  );
  await inspect(page, 'paywall-trial');
  await press(page, 'Continue');
  await press(page, 'Insights');
  await expect(page.getByTestId('trend-FR-100-SCM')).toContainText('−2.25');
});

for (const [size, viewport, name] of [
  ['usual', { width: 390, height: 844 }, 'Mia Rossi'],
  [
    'small',
    { width: 320, height: 568 },
    'Maximiliane Alexandra Wolfeschlegelsteinhausen-Bergerdorffer',
  ],
] as const) {
  test(`Insights, the plan and the Passport on a ${size} phone`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await openApp(page, aSeason(name), 'monthly');
    await page.getByTestId('tab-progress').tap();
    await press(page, 'Insights');
    await press(page, 'Add goal');
    await type(page, 'Target time', '1:09,5');
    await inspect(page, `goal-form-${size}`);
    await press(page, 'Save goal');
    await expect(page.getByTestId('goal')).toContainText('1.50 to go');
    await inspect(page, `insights-${size}`);
    await press(page, 'Refresh');
    await expect(page.getByTestId('tip').first()).toContainText('2.25');
    await inspect(page, `tips-${size}`);
    await page.getByText('Latest with splits').scrollIntoViewIfNeeded();
    await expect(page.getByTestId('lap-bars')).toContainText('1.61 m/s');
    await inspect(page, `velocity-${size}`);
    await press(page, /^Edit goal/);
    await page.getByRole('button', { name: 'Delete goal' }).tap({ trial: true });
    await inspect(page, `goal-edit-${size}`);
    await press(page, 'Delete goal');
    await press(page, 'Delete');
    await expect(page.getByTestId('goal')).toHaveCount(0);
    await press(page, 'Back');

    await press(page, 'Training plan');
    await press(page, 'Generate');
    await page
      .getByRole('button', { name: /^Mark done/ })
      .first()
      .tap();
    await expect(page.getByText(/^1 of \d done/)).toBeVisible();
    await inspect(page, `plan-${size}`);
    await press(page, 'Back');

    await press(page, 'Passport');
    await expect(page.getByTestId('passport-FR-100-SCM')).toContainText('1:11.00');
    await inspect(page, `passport-${size}`);
    const card = await page.getByTestId('passport').boundingBox();
    const downloading = page.waitForEvent('download');
    await page.context().setOffline(true);
    await press(page, 'Export image');
    const download = await downloading;
    expect(download.suggestedFilename()).toBe(`${name} - Athletic Passport.png`);
    const picture = sharp(readFileSync(await download.path()));
    if (process.env.SHOTS) await download.saveAs(`${process.env.SHOTS}/exported-${size}.png`);
    // The whole card, also where it runs off the screen, with the gold of its times on it.
    const { width, height } = await picture.metadata();
    expect(height - width).toBeCloseTo(card.height - card.width, -1);
    expect((await picture.raw().toBuffer()).includes(Buffer.from('d4a017', 'hex'))).toBe(true);
  });
}
