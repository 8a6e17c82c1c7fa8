import { execFile } from 'node:child_process';
import { resolve } from 'node:path';
import { promisify } from 'node:util';

import { arm, touch } from '@swim/domain/stopwatch/race';

import { refreshAccount } from '@/services/sync/refresh';
import { deleteRecord } from '@/store/ledger/edits';
import { restoreLostEdit } from '@/store/ledger/resolutions';
import { selectSwimsOf } from '@/store/selectors/records';
import { selectQueue, selectSwimFlagged } from '@/store/selectors/sync';
import { accountReceived } from '@/store/slices/account';
import { captureEnded, raceChanged } from '@/store/slices/capture';
import { syncProgressed } from '@/store/slices/sync';

import { aSwim, aSwimmer } from '../../test/records';
import { api, newAccount } from '../../test/server';
import { changed, storageOn, syncPhone } from './syncPhone';

async function twoPhones() {
  const account = await newAccount();
  const [a, b] = [await syncPhone(account), await syncPhone(account)];
  const mia = aSwimmer();
  const swim = aSwim(mia);
  await a.save(swim, mia);
  await a.sync();
  await b.sync();
  return { account, a, b, mia, swim };
}

test('simulated phones converge over a bad network', async () => {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'scripts/simulate-sync.ts', '6', '5'],
    { cwd: resolve(__dirname, '../..'), env: { PATH: process.env.PATH } },
  );
  expect(stdout).toContain('6 of 6 runs passed');
}, 600_000);

test('an edit made in flight is kept, and is no conflict', async () => {
  const { a, b, swim } = await twoPhones();
  await a.save(changed(swim, { totalMs: 69_000 }));
  a.duringNextCall(() => a.save(changed(swim, { totalMs: 68_000 })));
  await a.sync();
  await b.sync();
  expect(b.entry(swim).record.totalMs).toBe(68_000);
  expect(selectQueue(a.store.getState())).toEqual({ sendable: [], unsynced: [], flagged: [] });
});

test('the same correction on two phones is not flagged', async () => {
  const { a, b, swim } = await twoPhones();
  for (const phone of [a, b]) await phone.save(changed(swim, { totalMs: 69_000 }));
  for (const phone of [a, b]) await phone.sync();
  expect(selectSwimFlagged(b.store.getState(), swim.record.id)).toBe(false);
});

test('an edit that loses to a delete can be restored', async () => {
  const { a, b, mia, swim } = await twoPhones();
  await b.save(changed(swim, { totalMs: 69_000 }));
  await new Promise((later) => setTimeout(later, 5));
  await a.store.dispatch(deleteRecord('swim', swim.record.id));
  await a.sync();
  await b.sync();
  expect(selectSwimsOf(b.store.getState(), mia.record.id)).toEqual([]);
  await b.store.dispatch(restoreLostEdit({ kind: 'swim', id: swim.record.id }));
  await b.sync();
  await a.sync();
  expect(a.entry(swim).record.totalMs).toBe(69_000);
});

test('a newer version pulled while an edit waits its turn is not missed', async () => {
  const { a, b, swim } = await twoPhones();
  await a.save(changed(swim, { totalMs: 69_000 }));
  a.duringNextCall(() => Promise.reject(new Error('reply lost')));
  await expect(a.sync()).rejects.toThrow('reply lost');
  await b.sync();
  await b.save(changed(swim, { totalMs: 68_000 }));
  await b.sync();
  await a.save(...Array.from({ length: 500 }, () => aSwimmer()));
  await a.sync();
  expect(a.entry(swim).record.totalMs).toBe(68_000);
});

test('a swim pulled back before its lost reply is repeated ends as the server stored it', async () => {
  const { a, b, mia } = await twoPhones();
  const swim = aSwim(mia, { meetEventId: 'a-deleted-event' });
  await a.save(swim);
  a.duringNextCall(() => Promise.reject(new Error('reply lost')));
  await expect(a.sync()).rejects.toThrow('reply lost');
  await a.save(...Array.from({ length: 500 }, () => aSwimmer()));
  await a.sync();
  await b.sync();
  expect(a.entry(swim)).toEqual(b.entry(swim));
});

test('the cursor does not pass a page that could not be stored', async () => {
  const { account, swim } = await twoPhones();
  const disk = new Map();
  const { documents, records } = storageOn(disk);
  const full = { ...records, write: () => Promise.reject(new Error('disk full')) };
  const phone = await syncPhone(account, disk, { documents, records: full });
  await expect(phone.sync()).rejects.toThrow(/storage/);
  expect(phone.store.getState().sync.cursor).toBeNull();
  const relaunched = await syncPhone(account, disk);
  await relaunched.sync();
  expect(relaunched.entry(swim)).toBeDefined();
});

test('a damaged swim is fetched again, and so is all after a cursor that the server refuses', async () => {
  const { account, b, swim } = await twoPhones();
  b.disk.set(`${account.user.id}/swim/${swim.record.id}`, '{"format":1,"da');
  const phone = await syncPhone(account, b.disk);
  await phone.sync();
  expect(phone.entry(swim).record.totalMs).toBe(70_000);

  phone.store.dispatch(syncProgressed({ cursor: 'from another server' }));
  await phone.sync();
  expect(phone.requests.at(-1).cursor).toBeNull();
});

test('nothing syncs when the swims could not be read', async () => {
  const { account, b } = await twoPhones();
  const { documents, records } = storageOn(b.disk);
  const scan = (prefix, onPage) =>
    prefix.endsWith('/swim/') ? Promise.reject(new Error('I/O')) : records.scan(prefix, onPage);
  const phone = await syncPhone(account, b.disk, { documents, records: { ...records, scan } });
  await expect(phone.sync()).rejects.toThrow('could not be read');
  expect(phone.requests).toEqual([]);
});

test('a running watch holds back requests, and replies already under way', async () => {
  const { a, b, swim } = await twoPhones();
  await a.save(changed(swim, { totalMs: 69_000 }));
  await a.sync();
  const race = touch(arm(b.store.getState().capture.setup), 0, { wall: 0, touch: 0, launch: 'x' });
  b.duringNextCall(() => b.store.dispatch(raceChanged(race)));
  await expect(b.sync()).rejects.toThrow('watch');
  const { length } = b.requests;
  await expect(b.sync()).rejects.toThrow('watch');
  expect(b.requests).toHaveLength(length);
  expect(b.entry(swim).record.totalMs).toBe(70_000);
  b.store.dispatch(captureEnded());
  await b.sync();
  expect(b.entry(swim).record.totalMs).toBe(69_000);
});

test('an invalid record is set aside with its children waiting, and blocks no other', async () => {
  const { account, a, b, mia } = await twoPhones();
  const unborn = aSwimmer({ birthYear: 2199 });
  const stored = { format: 1, data: { ...unborn, version: 0, queued: true } };
  a.disk.set(`${account.user.id}/swimmer/${unborn.record.id}`, JSON.stringify(stored));
  const phone = await syncPhone(account, a.disk);
  const [waiting, other] = [aSwim(unborn), aSwim(mia)];
  await phone.save(waiting, other);
  await phone.sync();
  await b.sync();
  expect(phone.entry(unborn).rejection.message).toMatch(/future/);
  expect([b.entry(other)?.version, b.entry(waiting)]).toEqual([1, undefined]);

  await phone.save(changed(unborn, { birthYear: 2012 }));
  await phone.sync();
  expect(phone.entry(waiting)).toMatchObject({ version: 1, queued: false });
});

test('a login page in place of the server’s reply changes nothing', async () => {
  const { a } = await twoPhones();
  const before = a.store.getState().account;
  a.client.defaults.adapter = async (config) => ({ status: 200, data: '<html>', config });
  await expect(a.sync()).rejects.toThrow('Needs connection — try later');
  await expect(refreshAccount(a)).rejects.toThrow('Needs connection — try later');
  expect(a.store.getState().account).toBe(before);
});

test('a slow account reply does not undo a purchase', async () => {
  const { account, a, b } = await twoPhones();
  a.client.interceptors.response.use(async (response) => {
    if (response.config.url !== '/account') return response;
    const bought = await api(account.token).put('/account/plan', { plan: 'monthly' });
    a.store.dispatch(accountReceived(bought.data));
    return response;
  });
  await refreshAccount(a);
  await refreshAccount(b);
  expect([a, b].map(({ store }) => store.getState().account.plan)).toEqual(['pro', 'pro']);
});
