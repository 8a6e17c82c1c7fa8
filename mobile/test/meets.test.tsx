import { act, screen, waitFor } from '@testing-library/react-native';

import { aMeet, anEvent, aSwim, aSwimmer, splitsEvery } from '../../test/records';
import { api, newAccount } from '../../test/server';
import { moveApp } from './fakes/appState';
import { system, tapNotification } from './fakes/notifications';
import { choose, openApp, openTab, press, type } from './phone';

const rows = () => screen.queryAllByTestId('meet-event');
const weekend = (fields = {}) =>
  aMeet({ startDate: '2127-01-18', endDate: '2127-01-19', ...fields });

async function openMeet(records, plan?) {
  const signedIn = await openApp(records, plan);
  await openTab('meets');
  await press(/Winter Open/);
  return signedIn;
}

/** Waits until what the server holds of a kind matches. */
const expectSynced = (token: string, kind: string, records: object[]) =>
  waitFor(async () => {
    const { data } = await api(token).post('/sync', {
      cursor: null,
      sentAt: new Date().toISOString(),
      changes: [],
    });
    const living = data.changes.filter(
      (change) => change.kind === kind && !change.record.deletedAt,
    );
    expect(living.map(({ record }) => record)).toMatchObject(records);
  });

test('a heat sheet goes in quickly: swimmer, day and gap carry over', async () => {
  await openMeet([aSwimmer({ name: 'Leo' }), aSwimmer(), weekend({ timeZone: 'Asia/Tokyo' })]);
  await press('Add event');
  await choose('Mia', 'Swimmer');
  await choose('Sun 19');
  await type('Start time', '935');
  await type('Calling time', '9:40');
  await press('Save and add another');
  await screen.findByText('The calling time is after the start.');
  await type('Calling time', '9.10');
  await press('Save and add another');
  await screen.findByText(/^Saved 100 Free at 09:35/);
  await type('Start time', '645');
  await press('Use pm');
  expect(screen.getByLabelText('Calling time')).toHaveDisplayValue('18:20');
  await press('Save event');
  await waitFor(() => expect(rows()).toHaveLength(2));
  expect(rows()[1]).toHaveTextContent(/18:20Mia · 100 FreeStarts 18:45 · Remind 18:05/);
  expect(screen.getByText('Sunday 19 Jan')).toBeOnTheScreen();
});

test('a changed course refiles the results, and a deleted meet keeps them', async () => {
  const [mia, meet] = [aSwimmer(), weekend()];
  const event = anEvent(meet, mia, { distance: 50, callingRoomAt: '2127-01-19T10:00:00.000Z' });
  const swim = aSwim(mia, {
    distance: 50,
    meetEventId: event.record.id,
    splits: splitsEvery(25, 16_000, 34_900),
  });
  const { token } = await openMeet([mia, meet, event, swim]);
  await press(/Edit meet/);
  await choose('LCM');
  await screen.findByText('Mia · 50 Free: There is no wall at 25 m in a 50 m pool.');
  await choose('SCY');
  await screen.findByText('Refiles 1 result as SCY.');
  await press('Save meet');
  await press(/Edit meet/);
  await press('Delete meet');
  await press('Delete');
  await screen.findByText('No meets yet');
  await expectSynced(token, 'meet', []);
  await expectSynced(token, 'swim', [{ totalMs: 34_900, course: 'SCY' }]);
});

test('the official time takes the place of the hand time, with its splits', async () => {
  const [mia, meet] = [aSwimmer(), aMeet()];
  const event = anEvent(meet, mia, { distance: 50 });
  const hand = { source: 'stopwatch', splits: splitsEvery(25, 16_000, 35_100) };
  const swim = aSwim(mia, { distance: 50, meetEventId: event.record.id, ...hand });
  const { token } = await openMeet([mia, meet, event, swim]);
  await press(/35\.10/);
  await press(/Enter official time/);
  await type('Final time', '34.90');
  await press('Review swim');
  await press('Replace the hand time');
  await press('Save swim');
  await expectSynced(token, 'swim', [
    { id: swim.record.id, splits: splitsEvery(25, 16_000, 34_900) },
  ]);
});

test('Scoreboard import leads to the Paywall on Free', async () => {
  const [mia, meet] = [aSwimmer(), aMeet()];
  await openMeet([mia, meet, anEvent(meet, mia)]);
  await press(/Mia · 100 Free/);
  await press(/Scoreboard import/);
  expect(await screen.findByRole('button', { name: /Restore/ })).toBeOnTheScreen();
});

test('an archived swimmer is still reminded, but cannot be timed', async () => {
  const [mia, meet] = [aSwimmer({ archivedAt: new Date().toISOString() }), aMeet()];
  system.status = 'granted';
  await openMeet([mia, meet, anEvent(meet, mia)]);
  await press(/Mia · 100 Free/);
  await screen.findByText(/Mia is archived/);
  expect(screen.queryByText(/Time it|Time this race|Enter official time/)).toBeNull();
  await waitFor(() => expect(system.pending.size).toBe(1));
});

test('a viewer is reminded and can only look, until the share is revoked', async () => {
  const [mia, meet, owner] = [aSwimmer(), aMeet(), api((await newAccount('trial')).token)];
  const changes = [mia, meet, anEvent(meet, mia)].map((item) => ({ ...item, baseVersion: 0 }));
  await owner.post('/sync', { cursor: null, sentAt: new Date().toISOString(), changes });
  const viewer = await openApp();
  const { data: share } = await owner.post('/shares', {
    swimmerId: mia.record.id,
    viewerEmail: viewer.user.email,
  });
  await api(viewer.token).post(`/shares/${share.id}/accept`);
  await act(async () => moveApp('active'));
  await openTab('meets');
  await press('Allow reminders');
  await waitFor(() => expect(system.pending.size).toBe(1));

  await act(async () => tapNotification([...system.pending.values()][0]));
  await screen.findByTestId('meet-event');
  expect(screen.queryByRole('button', { name: /Time it|Edit meet|Add event|\+5 min/ })).toBeNull();
  await press(/Mia · 100 Free/);
  await screen.findByText(/shared with you/);
  expect(screen.queryByRole('button', { name: /Time this|official|Edit|Delete/ })).toBeNull();

  await owner.delete(`/shares/${share.id}`);
  await act(async () => moveApp('active'));
  await screen.findByText('No meets yet');
  await waitFor(() => expect(system.pending.size).toBe(0));
});
