import { beforeEach, describe, expect, it } from 'vitest';

import { edit, minutesAgo, remove, swim, swimmer } from './records';
import { serverForTests } from './testServer';

const server = serverForTests();
const [A, B] = [{ deviceId: 'phone-aaaa' }, { deviceId: 'phone-bbbb' }];
let phone, time;

beforeEach(async () => {
  phone = await server.signIn();
  const mia = swimmer();
  time = swim(mia, { totalMs: 60_000, updatedAt: minutesAgo(60) });
  await phone.push(mia, time);
});

const retime = (totalMs, baseVersion, ago) =>
  edit(time, baseVersion, { totalMs, updatedAt: minutesAgo(ago) });
const push = async (change, fields = {}) => (await phone.sync([change], fields)).results[0];
const kept = () => phone.held.get(time.record.id)?.totalMs;

describe('two phones edit one swim', () => {
  it('keeps the later edit when it arrives second, and hands over both versions', async () => {
    await push(retime(61_000, 1, 10), A);
    expect(await push(retime(62_000, 1, 5), B)).toMatchObject({
      status: 'conflict',
      version: 3,
      winner: { totalMs: 62_000 },
      loser: { totalMs: 61_000 },
    });
    expect(kept()).toBe(62_000);
  });

  it('keeps the later edit when it arrives first', async () => {
    await push(retime(62_000, 1, 5));
    expect(await push(retime(61_000, 1, 10))).toMatchObject({
      status: 'conflict',
      version: 2,
      winner: { totalMs: 62_000 },
      loser: { totalMs: 61_000 },
    });
    expect(kept()).toBe(62_000);
  });

  it('corrects a fast clock and a slow one', async () => {
    await push(retime(61_000, 1, 5));
    await push(retime(62_000, 1, 10 - 600), { sentAt: minutesAgo(-600) });
    expect(kept()).toBe(61_000);
    await push(retime(63_000, 1, 1 + 600), { sentAt: minutesAgo(600) });
    expect(kept()).toBe(63_000);
  });

  it('lets no edit dated in the future win for ever', async () => {
    await push(retime(61_000, 1, -600));
    server.aheadMs = 1000;
    await push(retime(62_000, 1, -1), { sentAt: minutesAgo(-1) });
    expect(kept()).toBe(62_000);
  });

  it('always applies an edit on the current version', async () => {
    expect(await push(retime(61_000, 1, 9999))).toMatchObject({ status: 'applied', version: 2 });
  });

  it('weighs a delete like any edit', async () => {
    await push(retime(61_000, 1, 10));
    await push(remove(time, 1, minutesAgo(20)));
    expect(kept()).toBe(61_000);
    expect(await push(remove(time, 1, minutesAgo(5)))).toMatchObject({
      loser: { totalMs: 61_000 },
    });
    await push(retime(62_000, 2, 7));
    expect(kept()).toBeUndefined();
    await push(retime(63_000, 2, 1));
    expect(kept()).toBe(63_000);
  });
});

describe('lost replies and slow requests', () => {
  it('answers a repeat as it did the first time, and undoes no newer edit', async () => {
    const [change, sent] = [retime(61_000, 1, 10), { sentAt: minutesAgo(0) }];
    const first = await push(change, sent);
    expect(await push(change, sent)).toEqual(first);
    await push(retime(62_000, 2, 5));
    server.aheadMs = 3_600_000;
    expect(await push(change, sent)).toEqual(first);
    expect(kept()).toBe(62_000);
  });

  it('applies once a batch that arrives several times at once', async () => {
    const change = retime(61_000, 1, 1);
    const replies = await Promise.all([1, 2, 3, 4].map(() => phone.send([change])));
    for (const { body } of replies)
      expect(body.results).toMatchObject([{ status: 'applied', version: 2 }]);
  });

  it('sees no conflict when a phone edits again before it has heard back', async () => {
    await push(retime(61_000, 1, 10), A);
    expect(await push(retime(62_000, 1, 9), A)).toMatchObject({ status: 'applied', version: 3 });
    expect(await push(remove(time, 1), A)).toMatchObject({ status: 'applied', version: 4 });
  });

  it('still sees the conflict when another phone wrote in between', async () => {
    await push(retime(61_000, 1, 10), A);
    await push(retime(62_000, 2, 9), B);
    expect(await push(retime(63_000, 1, 8), A)).toMatchObject({ loser: { totalMs: 62_000 } });
  });

  it('tells of a true conflict again when its reply was lost', async () => {
    await push(retime(61_000, 1, 10), B);
    const winning = retime(62_000, 1, 5);
    const first = await push(winning, A);
    expect(await push(winning, A)).toEqual(first);
    expect(await push(retime(63_000, 1, 4), A)).toMatchObject({ loser: { totalMs: 61_000 } });
    expect(await push(retime(64_000, 4, 3), A)).toMatchObject({ status: 'applied' });
  });

  it('lets no loser win by being repeated later', async () => {
    await push(retime(62_000, 1, 5));
    const [losing, sent] = [retime(61_000, 1, 10), { sentAt: minutesAgo(0) }];
    await push(losing, sent);
    server.aheadMs = 3_600_000;
    expect(await push(losing, sent)).toMatchObject({ status: 'conflict' });
    expect(kept()).toBe(62_000);
  });

  it("lets no straggler undo its own phone's later edit, however late it is", async () => {
    await push(retime(62_000, 1, 20), A);
    await push(retime(63_000, 2, 10), B);
    await push(retime(61_000, 1, 30), { ...A, sentAt: minutesAgo(30) });
    expect(kept()).toBe(63_000);
  });

  it('does not take a slow network for a slow clock', async () => {
    await push(retime(62_000, 1, 0.1));
    await push(retime(61_000, 1, 0.2), { sentAt: minutesAgo(0.2) });
    expect(kept()).toBe(62_000);
  });
});
