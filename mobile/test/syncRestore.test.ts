import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { deleteRecord } from '@/store/ledger/edits';
import { selectQueue } from '@/store/selectors/sync';

import { aSwim, aSwimmer } from '../../test/records';
import { newAccount, startServer } from '../../test/server';
import { changed, syncPhone } from './syncPhone';

const folder = mkdtempSync(join(tmpdir(), 'swim-restore-'));
let stop = async () => {};

async function serve(name: string, ...phones) {
  stop = await startServer(resolve(__dirname, '../..'), { DATA_DIR: join(folder, name) });
  for (const { client } of phones) client.defaults.baseURL = process.env.TEST_SERVER_URL;
}

afterAll(async () => {
  await stop();
  rmSync(folder, { recursive: true });
});

test('after a restore from a backup, the phones give back what they had synced since', async () => {
  await serve('live');
  const account = await newAccount();
  const [a, b] = [await syncPhone(account), await syncPhone(account)];
  const [mia, leo] = [aSwimmer(), aSwimmer({ name: 'Leo' })];
  const [kept, corrected, deleted, added] = [aSwim(mia), aSwim(mia), aSwim(mia), aSwim(leo)];
  await a.save(mia, kept, corrected, deleted);
  await a.sync();
  await a.save(changed(mia, { club: 'Otters' }), changed(kept, { totalMs: 68_000 }));
  await a.store.dispatch(deleteRecord('swim', deleted.record.id));
  await a.sync();
  await stop();
  cpSync(join(folder, 'live'), join(folder, 'backup'), { recursive: true });

  await serve('live', a, b);
  await a.save(leo, added, changed(mia, { club: 'Seals' }));
  await a.sync();
  await b.sync();
  await a.save(changed(corrected, { totalMs: 69_000 }));
  await a.sync();
  await stop();

  await serve('backup', a, b);
  const fresh = await syncPhone(account);
  for (const phone of [a, b, a, fresh]) await phone.sync();

  for (const phone of [a, b, fresh]) {
    const times = [kept, corrected, deleted, added].map(
      (swim) => phone.entry(swim)?.record.totalMs,
    );
    expect(times).toEqual([68_000, 69_000, undefined, 70_000]);
    expect(phone.entry(mia).record.club).toBe('Seals');
    expect(selectQueue(phone.store.getState()).unsynced).toEqual([]);
  }
  const { flagged } = selectQueue(a.store.getState());
  expect(flagged.map(({ record }) => record.id)).toEqual([corrected.record.id]);
}, 180_000);
