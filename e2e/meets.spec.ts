import type { Page } from '@playwright/test';

import { aMeet, anEvent, aSwim, aSwimmer } from '../test/records';
import { shownNotifications, standInForNotifications } from './support/notifications';
import { choose, openApp, press, type } from './support/phone';
import { expect, inspect, test } from './support/test';

test.use({ timezoneId: 'Europe/London' });

const NOW = '2027-01-16T10:02:00Z';
const at = (clock: string, day = 16) => ({ callingRoomAt: `2027-01-${day}T${clock}:00.000Z` });
const winterOpen = (fields = {}) =>
  aMeet({
    venue: 'Riverside Pool',
    startDate: '2027-01-16',
    endDate: '2027-01-17',
    timeZone: 'Europe/London',
    ...fields,
  });

async function startAt(page: Page, time: string, permission = 'granted') {
  await page.clock.install({ time });
  await standInForNotifications(page, permission);
}

test('check 6: offline, a call 20 minutes ahead reminds 5 minutes later', async ({ page }) => {
  await startAt(page, '2027-01-16T10:00:00Z', 'default');
  await openApp(page, [aSwimmer()]);
  await page.getByTestId('tab-meets').tap();
  await inspect(page, 'meets-empty');
  await page.context().setOffline(true);
  await press(page, 'Add meet');
  await type(page, 'Meet name', 'Winter Open');
  await inspect(page, 'meet-form');
  await press(page, 'Save meet');
  await press(page, 'Add event');
  await type(page, 'Heat', '3');
  await type(page, 'Lane', '4');
  await type(page, 'Start time', '1035');
  await expect(page.getByRole('textbox', { name: 'Calling time' })).toHaveValue('10:20');
  await inspect(page, 'event-form');
  await press(page, 'Save event');
  await expect(page.getByText('only while this page is open').last()).toBeVisible();

  await page.clock.pauseAt('2027-01-16T10:04:58Z');
  expect(await shownNotifications(page)).toEqual([]);
  await expect(page.getByTestId('reminder-alert')).toBeHidden();
  await page.clock.runFor(3000);
  await page.clock.resume();
  const text = 'Mia · 100 Free: Calling room at 10:20 · Heat 3, lane 4';
  await expect.poll(() => shownNotifications(page)).toEqual([text]);
  await expect(page.getByTestId('reminder-alert')).toContainText('Calling room at 10:20');
  await expect(page.getByTestId('meet-event')).toContainText('Go now');
  await inspect(page, 'reminder-alert');

  await page.evaluate(() => window['shown'][0].onclick());
  await expect(page.getByTestId('tab-capture')).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByTestId('reminder-alert')).toBeHidden();
  await page.context().setOffline(false);
  await page.reload();
  await page.getByTestId('tab-meets').tap();
  await expect(page.getByTestId('live-card')).toContainText('Go now');
  await page.clock.runFor(60_000);
  expect(await shownNotifications(page)).toEqual([]);
});

test('a meet day shows results and the next call, and can be moved and moved back', async ({
  page,
}) => {
  const [mia, leo, meet] = [aSwimmer(), aSwimmer({ name: 'Leo' }), winterOpen()];
  const fly = { stroke: 'FL', distance: 50 } as const;
  const swum = anEvent(meet, leo, { ...fly, ...at('09:10') });
  await startAt(page, NOW);
  await openApp(page, [
    mia,
    leo,
    meet,
    aMeet({ name: 'County Championships', startDate: '2027-01-30', endDate: '2027-02-01' }),
    swum,
    aSwim(leo, { ...fly, totalMs: 35_200, swamAt: '2026-12-01T10:00:00.000Z' }),
    aSwim(leo, {
      ...fly,
      totalMs: 34_900,
      swamAt: swum.record.startAt,
      meetEventId: swum.record.id,
    }),
    anEvent(meet, mia, { stroke: 'IM', distance: 200, heat: 3, lane: 4, ...at('10:20') }),
    anEvent(meet, leo, { stroke: 'BK', ...at('11:45') }),
    anEvent(meet, mia, { distance: 400, ...at('14:05', 17) }),
  ]);
  await page.getByTestId('tab-meets').tap();
  await inspect(page, 'meets');
  await press(page, /^Winter Open|Winter Open 16/);
  const rows = page.getByTestId('meet-event');
  await expect(rows.first()).toContainText('34.90 · −0.30PB');
  await inspect(page, 'meet');
  await press(page, '+15 min');
  await expect(page.getByText('2 events moved 15 min later.')).toBeVisible();
  await expect(rows).toContainText(['09:10', 'Call10:35', 'Call12:00']);
  await inspect(page, 'meet-moved');
  await press(page, 'Undo move');
  await expect(rows).toContainText(['09:10', 'Call10:20', 'Call11:45']);
  await rows.first().tap();
  await inspect(page, 'event-swum');
  await press(page, 'Close');
  await choose(page, 'Sun 17');
  await expect(rows).toContainText(['Call14:05']);

  await press(page, /Edit meet/);
  await press(page, 'Delete meet');
  await press(page, 'Delete');
  await expect(page.getByRole('heading', { name: 'Your meets' })).toBeVisible();
  await expect(page.getByText('Winter Open')).toBeHidden();
});

for (const timezoneId of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });
    test('a tapped calendar day is that day', async ({ page }) => {
      await startAt(page, NOW);
      await openApp(page);
      await page.getByTestId('tab-meets').tap();
      await press(page, 'Next month');
      await press(page, 'Monday 1 February 2027');
      await press(page, 'Add meet');
      await type(page, 'Meet name', 'Gala');
      await press(page, 'Last day: Mon 1 Feb 2027');
      await page.getByRole('dialog').getByRole('button', { name: 'Tuesday 2 February 2027' }).tap();
      await press(page, 'Save meet');
      await expect(page.getByText('1–2 Feb · SCM')).toBeVisible();
      await press(page, 'Back');
      await expect(page.getByRole('button', { name: 'has a meet' })).toHaveText(['1', '2']);
    });
  });
}

test('the smallest phone holds long names, another zone and a refused permission', async ({
  page,
}) => {
  const swimmer = aSwimmer({
    name: 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff of Eastwick',
  });
  const meet = winterOpen({
    name: 'Eastern Zone Long Course Age Group Championships',
    timeZone: 'America/New_York',
  });
  await page.setViewportSize({ width: 320, height: 568 });
  await startAt(page, '2027-01-16T14:00:00Z', 'denied');
  await openApp(page, [
    swimmer,
    meet,
    anEvent(meet, swimmer, { heat: 12, lane: 10, ...at('16:20') }),
  ]);
  const look = async (name: string, target) => {
    await target.scrollIntoViewIfNeeded();
    await inspect(page, `small-${name}`);
  };
  await page.getByTestId('tab-meets').tap();
  await look('meets', page.getByText('Reminders are off'));
  const day = page.getByRole('button', { name: 'Sunday 31 January' });
  await look('calendar', day);
  const box = await day.boundingBox();
  expect(box.height).toBeGreaterThanOrEqual(48);
  expect(box.x + box.width).toBeLessThanOrEqual(320);
  await press(page, /Eastern Zone/);
  await expect(page.getByTestId('live-card').last()).toContainText('11:05 New York time');
  await look('meet', page.getByTestId('meet-event'));
  await page.getByTestId('meet-event').tap();
  await look('event', page.getByText('Calling room at 11:20 New York time'));
  await press(page, 'Edit event');
  await type(page, 'Calling time', '11.50');
  await press(page, 'Save event');
  await look('event-form', page.getByText('The calling time is after the start.'));
  await press(page, 'Close');
  await press(page, 'Discard');
  await press(page, /Edit meet/);
  await page.getByTestId('time-zone').tap();
  await type(page, 'Find a time zone', 'pacific t');
  await look('zones', page.getByText('Los Angeles time'));
  await press(page, /Los Angeles time/);
  await look('meet-form', page.getByText('Keeps the clock times of 1 event'));
  await press(page, 'Save meet');
  await expect(page.getByTestId('live-card').last()).toContainText('11:05 Los Angeles time');
});

test('a reminder shows over a form, and leaves what was typed', async ({ page }) => {
  await startAt(page, NOW, 'denied');
  const [mia, meet] = [aSwimmer(), winterOpen()];
  await openApp(page, [mia, meet, anEvent(meet, mia, at('10:20'))]);
  await page.getByTestId('tab-meets').tap();
  await press(page, /Winter Open/);
  await press(page, 'Add event');
  await type(page, 'Heat', '7');
  await page.clock.fastForward(4 * 60_000);
  const form = page.getByRole('dialog');
  await expect(form.getByTestId('reminder-alert')).toContainText('Calling room at 10:20');
  await expect(form.getByRole('button', { name: 'Open reminder' })).toHaveCount(0);
  await inspect(page, 'reminder-over-form');
  await form.getByRole('button', { name: 'Dismiss reminder' }).tap();
  await expect(page.getByTestId('reminder-alert')).toHaveCount(0);
  await expect(page.getByRole('textbox', { name: 'Heat' })).toHaveValue('7');
});
