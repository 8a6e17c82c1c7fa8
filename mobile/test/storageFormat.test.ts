import { KINDS } from '@swim/domain/records/kinds';

import { commit } from '@/store/ledger/persistence';
import { allEntries } from '@/store/ledger/shelves';
import { openStore } from '@/store/openStore';
import { DOCUMENTS } from '@/store/reducer';
import { selectQueue } from '@/store/selectors/sync';

// Written by the first release. Never edit it: add a sample for each new format.
import sample from './samples/phone-format-1.json';
import { storageOn } from './syncPhone';

const USER = 'user-0001';
const diskOf = () =>
  new Map(Object.entries(sample).map(([key, value]) => [key, JSON.stringify(value)]));

async function open(disk, id = USER) {
  const { store } = await openStore({ id }, storageOn(disk));
  await store.dispatch(commit(() => ({})));
  return store.getState();
}

const entriesIn = (state) => allEntries(state.ledger.shelves);
const recordKeys = Object.keys(sample).filter((key) => !key.includes('/document/'));

test('format 1 opens whole', async () => {
  const state = await open(diskOf());
  expect(new Set(entriesIn(state))).toEqual(new Set(recordKeys.map((key) => sample[key].data)));
  expect(new Set(entriesIn(state).map(({ kind }) => kind))).toEqual(new Set(KINDS));
  for (const name of DOCUMENTS) {
    expect(state[name]).toMatchObject(sample[`${USER}/document/${name}`].data);
  }
  expect(selectQueue(state).sendable.map(({ record }) => record.id)).toEqual([
    'swim-0002',
    'goal-0001',
  ]);
  expect(selectQueue(state).flagged).toHaveLength(2);
});

test.each(['{"format":1,"da', 'null', '{"format":1,"data":{}}', '{"format":99,"data":{}}'])(
  'the unreadable value %s costs no other, and is left as it is',
  async (damaged) => {
    const disk = diskOf();
    const keys = [`${USER}/swim/swim-0001`, `${USER}/document/preferences`];
    for (const key of keys) disk.set(key, damaged);
    const state = await open(disk);
    expect(state.ledger.unreadable).toBe(1);
    expect(entriesIn(state)).toHaveLength(recordKeys.length - 1);
    expect(state.preferences.units).toBe('m');
    expect(state.capture.draft.totalMs).toBe(34_900);
    expect(keys.map((key) => disk.get(key))).toEqual([damaged, damaged]);
  },
);

test('another account on the phone sees nothing, even with a like id', async () => {
  const id = USER.slice(0, -1);
  expect(await open(diskOf(), id)).toEqual(await open(new Map(), id));
});
