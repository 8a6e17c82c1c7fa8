import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { aSwim, aSwimmer } from '../../test/records';
import { api } from '../../test/server';
import { moveApp } from './fakes/appState';
import { setAirplaneMode } from './fakes/network';
import { choose, openApp, openTab, press, relaunch } from './phone';

const DAY_MS = 86_400_000;
const squadOf = (...names) => names.map((name) => aSwimmer({ name }));
const planOnServer = async (token) => (await api(token).get('/account')).data.plan;

function moveClockTo(instant: number) {
  const realNow = Date.now;
  const ahead = instant - realNow();
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => realNow() + ahead);
  restoreClock = () => clock.mockRestore();
}
let restoreClock;
afterEach(() => restoreClock?.());

async function openPaywall() {
  const signedIn = await openApp(squadOf('Mia', 'Leo'));
  await openTab('swimmers');
  await press('Add swimmer');
  await screen.findByText(/no money is taken/);
  return signedIn;
}

test('check 2: a third swimmer on Free opens the Paywall, and none is created', async () => {
  await openPaywall();
  expect(screen.queryByLabelText('Birth year')).toBeNull();
  await press('Back');
  expect(await screen.findAllByRole('button', { name: /2013/ })).toHaveLength(2);
});

test('a cancelled, failed or offline purchase changes nothing, and the next one counts', async () => {
  const { token, user } = await openPaywall();
  await press('Simulated payment');
  await choose('Cancels');
  await press('Monthly');
  await screen.findByText(/Purchase cancelled/);
  await choose('Fails');
  await press('Yearly');
  await screen.findByText(/The payment failed/);
  await choose('Succeeds');
  setAirplaneMode(true);
  await press('Start 7-day free trial');
  await screen.findByText('Needs connection — try later');
  setAirplaneMode(false);
  expect(await planOnServer(token)).toBe('free');

  await press('Yearly');
  await screen.findByText(/^Runs until/);
  expect(await planOnServer(token)).toBe('pro');
  expect(JSON.parse(await AsyncStorage.getItem(`${user.id}/billing`)).data.plan).toBe('pro');
  await press('Continue');
  await press('Add swimmer');
  expect(await screen.findByLabelText('Birth year')).toBeOnTheScreen();
});

test('Restore brings back a plan bought on another phone', async () => {
  const { token } = await openPaywall();
  await press('Restore');
  await screen.findByText('This account has no plan to restore.');
  await api(token).put('/account/plan', { plan: 'monthly' });
  await press('Restore');
  await screen.findByText('Plan restored.');
  expect(screen.getByText(/^Runs until/)).toBeOnTheScreen();
});

test('a Pro screen locks by itself as the trial ends offline, and there is no second trial', async () => {
  const [mia] = squadOf('Mia');
  const { user } = await openApp([mia, aSwim(mia)], 'trial');
  setAirplaneMode(true);
  await openTab('progress');
  await press('Insights');
  await screen.findByText('Record 3+ swims for tips');
  moveClockTo(Date.parse(user.planExpiresAt) - 500);
  act(() => moveApp('active'));
  await screen.findByText('This needs Pro');
  await press('See Pro');
  await screen.findByText(/Your free trial has ended/);
  expect(screen.queryByRole('button', { name: /free trial/ })).toBeNull();
});

test('after a downgrade offline, three swimmers stay readable and capture waits for an archive', async () => {
  const [ada, ...others] = squadOf('Ada', 'Leo', 'Mia');
  await openApp([ada, ...others, aSwim(ada)], 'trial');
  setAirplaneMode(true);
  moveClockTo(Date.now() + 8 * DAY_MS);
  await relaunch();
  await screen.findByText('Free times up to 2 swimmers');
  expect(screen.queryByRole('button', { name: 'Ready to time', disabled: false })).toBeNull();
  await openTab('progress');
  expect(await screen.findByTestId('best-FR-100-SCM')).toHaveTextContent(/1:10\.00/);

  await openTab('swimmers');
  await press(/Ada/);
  await press(/Archive swimmer/);
  await waitFor(() => expect(screen.queryByText('Free times up to 2 swimmers')).toBeNull());
  await openTab('capture');
  expect(await screen.findByRole('button', { name: 'Ready to time' })).toBeEnabled();

  await openTab('swimmers');
  await press(/Ada/);
  await press(/Restore swimmer/);
  await screen.findByText(/no money is taken/);
  setAirplaneMode(false);
  await press('Monthly');
  await press('Continue');
  await press(/Ada/);
  await press(/Restore swimmer/);
  await waitFor(() => expect(screen.queryByText('Archived')).toBeNull());
});
