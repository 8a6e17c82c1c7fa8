import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { moveShare, postShare } from '@/lib/api/shares';
import { refreshAccount } from '@/services/sync/refresh';
import { deleteRecord } from '@/store/ledger/edits';
import { selectQueue } from '@/store/selectors/sync';

import { aSwim, aSwimmer } from '../../test/records';
import { api, newAccount, startServer } from '../../test/server';
import { changed, syncPhone } from './syncPhone';

const folder = mkdtempSync(join(tmpdir(), 'swim-restore-'));
let stop = async () => {};

async function serve(name: string, ...phones) {
  stop = await startServer(resolve(__dirname, '../..'), { DATA_DIR: join(folder, name) });
  for (const { client } of phones) client.defaults.baseURL = process.env.TEST_SERVER_URL;
}

afterEach(() => stop());
afterAll(() => rmSync(folder, { recursive: true }));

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

test('after a restore, a viewer who was revoked since is revoked again before any swim is sent', async () => {
  await serve('shared');
  const [account, revoked, kept] = [
    await newAccount('trial'),
    await newAccount(),
    await newAccount(),
  ];
  const owner = await syncPhone(account);
  const mia = aSwimmer();
  await owner.save(mia);
  await owner.sync();
  const invite = (viewer) => postShare(owner.client, mia.record.id, viewer.user.email);
  for (const viewer of [revoked, kept]) {
    await api(viewer.token).post(`/shares/${(await invite(viewer)).id}/accept`, {});
  }
  await stop();
  cpSync(join(folder, 'shared'), join(folder, 'shared backup'), { recursive: true });

  await serve('shared', owner);
  // The second invitation takes the place of the one in the backup.
  for (let times = 0; times < 2; times++) {
    await moveShare(owner.client, (await invite(revoked)).id, 'revoke');
  }
  await refreshAccount(owner);
  await stop();

  await serve('shared backup', owner);
  const followed = async ({ token }) => (await api(token).get('/swimmers')).data.swimmers.length;
  expect(await followed(revoked)).toBe(1);
  const whenSending = [];
  owner.client.interceptors.request.use(async (config) => {
    if (config.url === '/sync') whenSending.push([await followed(revoked), await followed(kept)]);
    return config;
  });
  await owner.save(aSwim(mia));
  await owner.sync();
  expect(whenSending).toEqual([[0, 1]]);
}, 180_000);
