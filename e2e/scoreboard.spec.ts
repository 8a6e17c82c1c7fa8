import type { Page } from '@playwright/test';

import { drawBoard } from '../server/test/drawBoard';
import { aMeet, anEvent, aSwim, aSwimmer, splitsEvery } from '../test/records';
import { api } from '../test/server';
import { choose, openApp, press, type } from './support/phone';
import { expect, inspect, test } from './support/test';

const READING = { timeout: 90_000 };
const BOARD = [
  { lane: 3, name: 'Nora Lindqvist', timeMs: 66_410 },
  { lane: 4, name: 'Amelia Rossi', timeMs: 65_320 },
  { lane: 5, name: 'Leo Fischer', timeMs: 68_750 },
  { lane: 6, name: 'Tessa Moreau', timeMs: null },
];

test.describe.configure({ timeout: 240_000 });

async function openImport(page: Page) {
  await page.getByTestId('meet-event').filter({ hasText: 'Mia' }).tap();
  await press(page, 'Scoreboard import');
}

async function openMeet(page: Page, records) {
  const signedIn = await openApp(page, records, 'monthly');
  await page.getByTestId('tab-meets').tap();
  await page.getByRole('button', { name: /Winter Open/ }).tap();
  await openImport(page);
  return signedIn;
}

async function give(page: Page, button: string, buffer: Buffer, mimeType = 'image/jpeg') {
  const choosing = page.waitForEvent('filechooser');
  await press(page, button);
  await (await choosing).setFiles({ name: 'board', mimeType, buffer });
}

async function onServer(token: string, kind: string) {
  const { data } = await api(token).post('/sync', {
    cursor: null,
    sentAt: new Date(),
    changes: [],
  });
  return data.changes.filter((change) => change.kind === kind).map(({ record }) => record);
}

test('check 9: linking lane 4 to Mia and confirming saves a swim with source ocr', async ({
  page,
}) => {
  const [mia, leo, meet] = [aSwimmer(), aSwimmer({ name: 'Leo Fischer' }), aMeet()];
  const hers = anEvent(meet, mia);
  const his = anEvent(meet, leo, { callingRoomAt: hers.record.callingRoomAt });
  const handTime = aSwim(leo, {
    source: 'stopwatch',
    meetEventId: his.record.id,
    splits: splitsEvery(50, 33_000, 69_000),
  });
  const { token } = await openMeet(page, [mia, leo, meet, hers, his, handTime, aSwim(mia)]);
  await inspect(page, 'import-start');
  const photo = await drawBoard(BOARD);
  await give(page, 'Take photo', photo);
  await expect(page.getByLabel('Time, row 2')).toHaveValue('1:05.32', READING);
  await expect(page.getByLabel('Lane, row 2')).toHaveValue('4');
  await expect(page.getByText('Saves 1:08.75, and replaces the hand time 1:09.00.')).toBeVisible();

  await choose(page, 'Mia', 'Swimmer, row 4');
  await press(page, 'Confirm');
  await expect(page.getByText('Mia: Enter a time')).toBeVisible();
  await inspect(page, 'import-blank');
  await choose(page, 'Mia', 'Swimmer, row 2');
  await expect(page.getByRole('button', { name: 'Swimmer, row 4: Not linked' })).toBeVisible();
  await expect(page.getByText('Enter a time')).toHaveCount(0);
  await inspect(page, 'import-rows');
  await page.getByRole('button', { name: 'Confirm' }).dblclick();
  await expect(page.getByText('1:05.32 · −4.68').filter({ visible: true })).toBeVisible();
  await inspect(page, 'import-saved');
  const results = async () =>
    (await onServer(token, 'swim'))
      .filter(({ meetEventId }) => meetEventId)
      .sort((a, b) => a.totalMs - b.totalMs);
  const expected = (totalMs: number) => [
    { swimmerId: mia.record.id, meetEventId: hers.record.id, source: 'ocr', totalMs },
    { id: handTime.record.id, source: 'ocr', splits: splitsEvery(50, 33_000, 68_750) },
  ];
  await expect.poll(results).toMatchObject(expected(65_320));

  await press(page, 'Done');
  await openImport(page);
  await give(page, 'Choose from library', photo);
  await page.getByTestId('board-row').first().waitFor(READING);
  await press(page, 'Add a row');
  await type(page, 'Name, row 5', 'mia');
  await type(page, 'Time, row 5', '10523');
  await press(page, 'Link to Mia');
  await expect(page.getByText('replaces the imported time 1:05.32')).toBeVisible();
  await press(page, 'Confirm');
  await expect.poll(results).toMatchObject(expected(65_230));
});

test('a heat sheet sets lanes and saves no swim, after a bad file and no signal', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const [mia, meet] = [aSwimmer({ name: 'Amelia Rossi, “Mia”' }), aMeet()];
  const leo = aSwimmer({ name: 'Leo Fischer' });
  const { token } = await openMeet(page, [mia, leo, meet, anEvent(meet, mia)]);
  await give(page, 'Choose from library', Buffer.from('lane 4'), 'text/plain');
  await expect(page.getByText('That file is not a photo')).toBeVisible();
  await give(page, 'Choose from library', Buffer.alloc(16 * 2 ** 20));
  await expect(page.getByText('over the limit of 15 MB')).toBeVisible();
  await page.context().setOffline(true);
  await give(page, 'Choose from library', await drawBoard(BOARD));
  await expect(page.getByRole('alert')).toContainText('Needs connection — try later');
  await inspect(page, 'import-offline-small');
  await page.context().setOffline(false);
  await press(page, 'Try again');
  await page.getByTestId('board-row').first().waitFor(READING);
  await type(page, 'Time, row 2', '59:59.99');
  await choose(page, mia.record.name, 'Swimmer, row 2');
  await inspect(page, 'import-rows-small');

  await press(page, 'Back');
  await press(page, 'Keep editing');
  await choose(page, 'Heat sheet');
  await expect(page.getByText('Not entered in this race')).toBeVisible();
  await inspect(page, 'import-heat-small');
  await press(page, 'Confirm');
  await expect(page.getByRole('heading', { name: 'Lanes set' })).toBeVisible();
  await expect.poll(() => onServer(token, 'event')).toMatchObject([{ lane: 4 }]);
  expect(await onServer(token, 'swim')).toEqual([]);

  await press(page, 'Done');
  await openImport(page);
  await give(page, 'Choose from library', await drawBoard(BOARD));
  await page.getByTestId('board-row').first().waitFor(READING);
  await press(page, 'Back');
  await press(page, 'Discard');
  await expect(page.getByTestId('meet-event')).toContainText(/lane\s4/i);
  await expect(page.getByTestId('board-row')).toHaveCount(0);
});

test('a photo with no lanes in it leaves rows to be added by hand', async ({ page }) => {
  const [mia, meet] = [aSwimmer(), aMeet()];
  await page.setViewportSize({ width: 320, height: 568 });
  await openMeet(page, [mia, meet, anEvent(meet, mia)]);
  await give(page, 'Choose from library', await drawBoard([]));
  await expect(page.getByText('No lanes were found')).toBeVisible(READING);
  await inspect(page, 'import-no-lanes');
  await press(page, 'Add a row');
  await expect(page.getByTestId('board-row')).toHaveCount(1);
});
