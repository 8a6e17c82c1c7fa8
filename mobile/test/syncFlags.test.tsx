import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { deviceStorage } from '@/lib/storage/deviceStorage';
import { deleteRecord, saveRecords } from '@/store/ledger/edits';
import { openStore } from '@/store/openStore';

import { aSwim, aSwimmer } from '../../test/records';
import { newAccount } from '../../test/server';
import { moveApp } from './fakes/appState';
import { choose, openApp, openTab, press, relaunch } from './phone';
import { changed, syncPhone } from './syncPhone';

/** The app and a second phone, both holding `records`. The app is then closed. */
async function syncedPair(records) {
  const account = await openApp(records);
  await openTab('settings');
  await screen.findByText(/Nothing waiting\s+Last synced/);
  screen.unmount();
  await act(async () => {});
  const other = await syncPhone(account);
  await other.sync();
  const saveOffline = async (...edits) => {
    const { store, close } = await openStore(account.user, deviceStorage);
    await store.dispatch(saveRecords(...edits));
    await close();
  };
  return { other, saveOffline };
}

async function openFlags() {
  await openTab('swimmers');
  await press('Sort it out');
}

test('a conflict shows the losing time, and Restore sends it to every phone', async () => {
  const mia = aSwimmer();
  const swim = aSwim(mia);
  const { other, saveOffline } = await syncedPair([mia, swim]);
  await saveOffline(changed(swim, { totalMs: 65_320 }));
  await other.save(changed(swim, { totalMs: 66_000 }));
  await other.sync();

  await relaunch();
  await openFlags();
  await screen.findByText('1:05.32');
  await screen.findByText('1:06.00');
  await press('Restore');
  await waitFor(async () => {
    await other.sync();
    expect(other.entry(swim).record.totalMs).toBe(65_320);
  });
  expect(screen.queryByTestId('sync-flag')).toBeNull();
});

test('a swimmer deleted elsewhere takes synced swims, and leaves an unsynced one to move', async () => {
  const [mia, leo] = [aSwimmer(), aSwimmer({ name: 'Leo' })];
  const { other, saveOffline } = await syncedPair([mia, leo, aSwim(mia)]);
  const unsynced = aSwim(mia, { totalMs: 65_320 });
  await saveOffline(unsynced);
  await other.store.dispatch(deleteRecord('swimmer', mia.record.id));
  await other.sync();

  await relaunch();
  await openFlags();
  expect(await screen.findAllByText('This swim has no swimmer')).toHaveLength(1);
  await press('Move');
  await waitFor(async () => {
    await other.sync();
    expect(other.entry(unsynced).record.swimmerId).toBe(leo.record.id);
  });
});

test('a write to another account’s record is shown as refused, and the rest is sent', async () => {
  const stranger = await syncPhone(await newAccount());
  const theirs = aSwimmer({ name: 'Ada' });
  await stranger.save(theirs);
  await stranger.sync();

  await openApp([theirs, aSwimmer()]);
  await openFlags();
  await screen.findByText('Refused by the server');
  await screen.findByText('1 change waiting');
  await press('Discard');
  await press('Discard for good');
  expect(await screen.findByText('Nothing waiting')).toBeOnTheScreen();
});

test('a change from another phone during an edit is a conflict, not lost', async () => {
  const mia = aSwimmer();
  const swim = aSwim(mia);
  const { other } = await syncedPair([mia, swim]);
  await relaunch();
  await openTab('progress');
  fireEvent.press(await screen.findByTestId('best-FR-100-SCM'));
  await press('Edit swim');
  await other.save(changed(swim, { totalMs: 66_000 }));
  await other.sync();
  await act(async () => {
    moveApp('active');
    await new Promise((resolve) => setTimeout(resolve, 1_000));
  });
  await choose('Disqualified');
  await press('Save swim');
  expect(await screen.findByTestId('sync-flag')).toHaveTextContent(/1:06\.00/);
});
