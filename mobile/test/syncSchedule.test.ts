import { scheduleSync } from '@/services/sync/schedule';
import { saveRecords } from '@/store/ledger/edits';
import { commit } from '@/store/ledger/persistence';
import { openStore } from '@/store/openStore';
import { syncProgressed } from '@/store/slices/sync';

import { aSwimmer } from '../../test/records';
import { storageOn } from './syncPhone';

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

async function scheduled(job, inFront = () => true) {
  const { store } = await openStore({ id: 'someone' }, storageOn(new Map()));
  await store.dispatch(commit(() => ({})));
  store.dispatch(syncProgressed({ cursor: 'known' }));
  jest.useFakeTimers();
  return { store, ...scheduleSync(store, job, inFront) };
}

afterEach(() => jest.useRealTimers());

test('failures are retried ever more slowly, and at once on a wake', async () => {
  const times = [];
  const { wake, stop } = await scheduled(async () => {
    times.push(Date.now());
    throw new Error('offline');
  });
  await pass(130_000);
  const gaps = times.slice(1).map((time, index) => time - times[index]);
  expect(gaps).toHaveLength(6);
  gaps.slice(1).forEach((gap, index) => expect(gap).toBeGreaterThan(gaps[index] * 1.4));
  wake();
  await pass(1);
  expect(times).toHaveLength(8);
  stop();
  await pass(600_000);
  expect(times).toHaveLength(8);
});

test('it polls only in front, and follows an edit without being on its path', async () => {
  let inFront = true;
  const job = jest.fn(async () => {});
  const { store, stop } = await scheduled(job, () => inFront);
  await pass(61_000);
  expect(job).toHaveBeenCalledTimes(4);
  inFront = false;
  await pass(600_000);
  await store.dispatch(saveRecords(aSwimmer()));
  expect(job).toHaveBeenCalledTimes(4);
  await pass(500);
  expect(job).toHaveBeenCalledTimes(5);
  stop();
});
