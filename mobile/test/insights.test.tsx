import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';

import { aSwim, aSwimmer, splitsEvery } from '../../test/records';
import { api, newAccount } from '../../test/server';
import { setAirplaneMode } from './fakes/network';
import { openApp, openTab, press, relaunch, type } from './phone';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => '/tmp/card.png' }));

function miaWith(...seconds) {
  const mia = aSwimmer();
  const swims = seconds.map((time, index) =>
    aSwim(mia, {
      swamAt: new Date(Date.now() - (20 - index) * 86_400_000).toISOString(),
      splits: splitsEvery(50, 34_000, time * 1000),
    }),
  );
  return [mia, ...swims];
}

async function openPage(name) {
  await openTab('progress');
  await press(name);
}

async function onServer(token, kind) {
  const { data } = await api(token).post('/sync', {
    cursor: null,
    sentAt: new Date(),
    changes: [],
  });
  return data.changes.filter((change) => change.kind === kind).map(({ record }) => record);
}

test('check 10: with two swims, Insights asks for three', async () => {
  const [mia, ...swims] = miaWith(74, 72);
  await openApp([mia, ...swims, aSwim(mia, { disqualified: true })], 'monthly');
  await openPage('Insights');
  expect(await screen.findByText('Record 3+ swims for tips')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Refresh' })).toBeNull();
});

test('tips come from the swimmer’s swims, and stay through a restart and a failure', async () => {
  await openApp(miaWith(74, 72, 70), 'monthly');
  await openPage('Insights');
  await press('Refresh');
  const [tip] = await screen.findAllByTestId('tip');
  expect(tip).toHaveTextContent(/Mia.*From 3 swims/);

  setAirplaneMode(true);
  await relaunch();
  await openPage('Insights');
  await press('Refresh');
  await screen.findByText('Needs connection — try later');
  expect(screen.getAllByTestId('tip')[0]).toHaveTextContent(/Mia.*From 3 swims/);
});

test('a deleted swimmer’s tips leave the phone', async () => {
  const [mia, ...swims] = miaWith(74, 72, 70);
  const { token, user } = await openApp([mia, ...swims], 'monthly');
  const kept = () => AsyncStorage.getItem(`${user.id}/tips/${mia.record.id}`);
  await openPage('Insights');
  await press('Refresh');
  await waitFor(async () => expect(await kept()).toContain('Mia'));

  const now = new Date();
  const record = { ...mia.record, updatedAt: now, deletedAt: now };
  await api(token).post('/sync', { sentAt: now, changes: [{ ...mia, record, baseVersion: 1 }] });
  await relaunch();
  await waitFor(async () => expect(await kept()).toBeNull());
});

test('the eleventh request of a day names its cause', async () => {
  const records = miaWith(74, 72, 70);
  const { token } = await openApp(records, 'monthly');
  await openPage('Insights');
  await press('Refresh');
  await screen.findAllByTestId('tip');
  const ask = () => api(token).post('/ai/tips', { swimmerId: records[0].record.id });
  for (let asked = 1; asked < 20 && (await ask()).status === 200; asked += 1);
  await press('Refresh');
  await screen.findByText('Needs connection — try later');
  expect(screen.getByText(/10 tips for this swimmer are used/)).toBeOnTheScreen();
});

test('a goal must beat the PB, and counts from the PB at which it was set', async () => {
  const [mia, ...swims] = miaWith(76, 74);
  const { token } = await openApp([mia, ...swims], 'monthly');
  await openPage('Insights');
  await press('Add goal');
  await type('Target time', '1:15.00');
  await press('Save goal');
  await screen.findByText(/The best is already 1:14.00/);
  await type('Target time', '11000');
  await press('Save goal');
  expect(await screen.findByTestId('goal')).toHaveTextContent(/1:10.00 by.*4.00 to go0%/);

  const faster = { ...aSwim(mia, { totalMs: 73_000 }), baseVersion: 0 };
  await waitFor(async () => expect(await onServer(token, 'goal')).toHaveLength(1));
  await api(token).post('/sync', { cursor: null, sentAt: new Date(), changes: [faster] });
  await relaunch();
  await openPage('Insights');
  await screen.findByText('25%');

  await press(/^Edit goal/);
  await type('Target time', '1:12');
  await press('Save goal');
  expect(await screen.findByText('50%')).toBeOnTheScreen();
});

test('a week is one record, with rest days, and keeps what was marked done offline', async () => {
  const { token } = await openApp(miaWith(74, 72, 70), 'monthly');
  await openPage('Training plan');
  await press('Generate');
  const sessions = await screen.findAllByTestId('session');
  expect(screen.getAllByText('Rest')).toHaveLength(7 - sessions.length);

  setAirplaneMode(true);
  const [first] = screen.getAllByRole('button', { name: /^Mark done/ });
  await press(first.props.accessibilityLabel);
  await screen.findByText(/^1 of \d done/);
  await relaunch();
  await openPage('Training plan');
  await press('Generate');
  await screen.findByText('Needs connection — try later');

  setAirplaneMode(false);
  await press('Generate');
  await screen.findByRole('button', { name: 'Generate', busy: false });
  expect(screen.queryByText('Needs connection — try later')).toBeNull();
  expect(screen.getByText(/^1 of \d done/)).toBeOnTheScreen();
  expect(await onServer(token, 'plan')).toHaveLength(1);
});

test('a viewer on Free sees and exports a shared swimmer’s Passport', async () => {
  const records = miaWith(74, 72, 73);
  const owner = await newAccount('monthly');
  const changes = records.map((record) => ({ ...record, baseVersion: 0 }));
  await api(owner.token).post('/sync', { cursor: null, sentAt: new Date(), changes });
  const { token, user } = await openApp();
  const invite = { swimmerId: records[0].record.id, viewerEmail: user.email };
  const { data: share } = await api(owner.token).post('/shares', invite);
  await api(token).post(`/shares/${share.id}/accept`, {});
  await relaunch();
  await openPage('Passport');
  expect(await screen.findByTestId('passport-FR-100-SCM')).toHaveTextContent(/1:12\.00/);
  expect(screen.getByLabelText(/^finish: \d+ of 100/)).toBeOnTheScreen();
  await press('Export image');
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith('file:///tmp/card.png', expect.anything()),
  );
});
