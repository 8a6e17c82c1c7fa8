import { subscribe } from 'node:diagnostics_channel';
import { setTimeout } from 'node:timers/promises';

import { PHOTO_LIMIT_BYTES } from '@swim/domain/api/requests';
import { describe, expect, it } from 'vitest';

import { photos } from '../src/db/schema';
import { drawBoard } from './drawBoard';
import { blankPhoto, upload } from './photo';
import { edit, idsOf, minutesAgo, remove, swim, swimmer } from './records';
import { serverForTests } from './testServer';

const server = serverForTests();
const DAY_MS = 86_400_000;

const season = (of, fields = {}) =>
  [70_000, 68_000, 66_000].map((totalMs, week) =>
    swim(of, { totalMs, swamAt: minutesAgo((3 - week) * 7 * 1440), ...fields }),
  );
const tipsFor = (owner, { record }) => owner.call('POST', '/ai/tips', { swimmerId: record.id });

describe('tips', () => {
  it('need three swims that count', async () => {
    const [owner, mia] = [await server.signInPro(), swimmer()];
    const [first, second, third] = season(mia);
    const gone = swim(mia);
    await owner.push(mia, first, second, gone, edit(third, 0, { disqualified: true }));
    await owner.push(remove(gone, 1));
    expect(await tipsFor(owner, mia)).toMatchObject({
      status: 422,
      body: { error: { code: 'too_few_swims', message: 'Record 3+ swims for tips' } },
    });
  });

  it("come from that swimmer's own swims, ten times a UTC day", async () => {
    server.aheadMs = DAY_MS - (Date.now() % DAY_MS) + DAY_MS / 2;
    const [owner, mia, leo] = [await server.signInPro(), swimmer(), swimmer({ name: 'Leo' })];
    const hers = season(mia);
    await owner.push(mia, leo, ...hers, ...season(leo, { stroke: 'BR' }));

    const replies = await Promise.all(Array.from({ length: 11 }, () => tipsFor(owner, mia)));
    expect(replies.map(({ status }) => status).sort()).toEqual([...Array(10).fill(200), 429]);
    const { body } = replies.find(({ status }) => status === 200);
    expect(body.text).toContain('1:06.00');
    expect(body.basedOnSwimIds).not.toEqual([]);
    expect(idsOf(...hers)).toEqual(expect.arrayContaining(body.basedOnSwimIds));
    expect((await tipsFor(owner, leo)).body.text).toContain('Breast');

    server.aheadMs += DAY_MS / 2;
    expect((await tipsFor(owner, mia)).status).toBe(200);
  });
});

it('writes a week that fits the swimmer and can be saved as a plan', async () => {
  const owner = await server.signInPro();
  const [child, adult] = [
    swimmer({ birthYear: new Date().getFullYear() - 8 }),
    swimmer({ birthYear: 2005 }),
  ];
  await owner.push(child, adult, ...season(adult));
  const weekFor = async ({ record }, weekStart = undefined) =>
    (await owner.call('POST', '/plans/generate', { swimmerId: record.id, weekStart })).body;
  const [short, long] = [await weekFor(child, '2027-01-11'), await weekFor(adult)];

  expect(short.weekStart).toBe('2027-01-11');
  expect(new Date(long.weekStart).getUTCDay()).toBe(1);
  expect(Date.now() - Date.parse(long.weekStart)).toBeLessThan(7 * DAY_MS + 1000);
  expect(long.sessions.length).toBeGreaterThan(short.sessions.length);
  const record = { id: 'plan-0001', updatedAt: minutesAgo(0), swimmerId: adult.record.id, ...long };
  expect(await owner.push({ kind: 'plan', baseVersion: 0, record })).toMatchObject([
    { status: 'applied' },
  ]);
});

describe('scoreboard photos', () => {
  const read = (owner, url) => owner.call('POST', '/ocr', { url });
  const ROWS = [
    { lane: 3, name: 'Ava Khan', timeMs: 66_840 },
    { lane: 4, name: 'Mia Rossi', timeMs: 59_320 },
  ];

  it('are read while /sync keeps answering, and then deleted', async () => {
    const owner = await server.signInPro();
    const { url } = (await upload(owner, await drawBoard(ROWS))).body;
    const started = new Promise((resolve) => subscribe('child_process', resolve));
    const order = [];
    const reading = read(owner, url).finally(() => order.push('read'));
    // Held still, the worker cannot finish first, however quick the machine.
    const { process: worker } = await started;
    worker.kill('SIGSTOP');
    const [saved] = await owner.push(swimmer());
    order.push(saved.status);
    worker.kill('SIGCONT');

    expect((await reading).body).toEqual({ rows: ROWS });
    expect(order).toEqual(['applied', 'read']);
    expect(await server.db.$count(photos)).toBe(0);
  });

  it('are refused when they are no photo, too large or damaged', async () => {
    const owner = await server.signInPro();
    const text = await upload(owner, Buffer.from('lane 4'));
    expect([text.status, text.body.error.message]).toEqual([
      415,
      expect.stringMatching(/not a photo/),
    ]);
    for (const over of [1, 5_000_000]) {
      const large = await upload(owner, Buffer.alloc(PHOTO_LIMIT_BYTES + over));
      expect([large.status, large.body.error.message]).toEqual([
        413,
        expect.stringMatching(/15 MB/),
      ]);
    }
    const { url } = (await upload(owner, (await blankPhoto()).subarray(0, 120))).body;
    expect((await read(owner, url)).body.error.code).toBe('bad_photo');
    expect(await server.db.$count(photos)).toBe(0);
  });

  it('are refused, not cut short, when the byte past the limit comes late', async () => {
    const owner = await server.signInPro();
    async function* slowly() {
      yield Buffer.from(
        '--end\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n',
      );
      const photo = await blankPhoto();
      yield Buffer.concat([photo], PHOTO_LIMIT_BYTES);
      await setTimeout(500);
      yield Buffer.from('x\r\n--end--\r\n');
    }
    const headers = {
      authorization: `Bearer ${owner.token}`,
      'content-type': 'multipart/form-data; boundary=end',
    };
    const request = { method: 'POST', headers, body: slowly(), duplex: 'half' };
    expect((await fetch(`${server.url}/media`, request)).status).toBe(413);
  });

  it('are looked up and never fetched, and do not pile up', async () => {
    const owner = await server.signInPro();
    expect((await read(owner, `${server.url}/health`)).body.error.code).toBe('photo_gone');
    const urls = [];
    for (let count = 0; count < 7; count++)
      urls.push((await upload(owner, await blankPhoto())).body.url);
    expect(await server.db.$count(photos)).toBe(5);
    expect((await read(owner, urls[0])).status).toBe(404);
    server.aheadMs = 3_600_000;
    expect((await read(owner, urls[6])).status).toBe(404);
  });
});
