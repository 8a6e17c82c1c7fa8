import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { deviceStorage } from '@/lib/storage/deviceStorage';
import { savedSignIn } from '@/lib/storage/savedSignIn';
import { saveRecords } from '@/store/ledger/edits';
import { openStore } from '@/store/openStore';

import { aSwim, aSwimmer } from '../../test/records';
import { api, codeFor, newAccount, newAddress } from '../../test/server';
import { moveApp } from './fakes/appState';
import { setAirplaneMode } from './fakes/network';
import { choose, openApp, openTab, press, relaunch, type } from './phone';
import { syncPhone } from './syncPhone';

const online = (on: boolean) => act(async () => setAirplaneMode(!on));

async function enterCode(email: string) {
  await press('Send code');
  await screen.findByText(/printed in its terminal/);
  await type('Code', codeFor(email));
  await press('Sign in');
  await screen.findByTestId('tab-swimmers');
}

async function signIn(email: string) {
  await type('E-mail', email);
  await enterCode(email);
}

async function untilSynced() {
  await openTab('settings');
  await screen.findByText(/Nothing waiting\s+Last synced/);
}

test('signing out warns of unsynced swims and keeps them from the next account', async () => {
  const mia = aSwimmer();
  const swim = aSwim(mia);
  const { user } = await openApp([mia]);
  await untilSynced();
  await online(false);
  screen.unmount();
  const { store, close } = await openStore(user, deviceStorage);
  await store.dispatch(saveRecords(swim));
  await close();
  await relaunch();
  await openTab('settings');
  await screen.findByText(/1 change waiting/);
  await press('Sign out');
  await screen.findByText('1 swim not synced yet');
  await press('Sign out anyway');
  await screen.findByLabelText('E-mail');

  await online(true);
  await signIn(newAddress());
  await screen.findByText('No swimmers yet');
  await untilSynced();
  const { token } = await savedSignIn.read();
  expect((await api(token).get('/swimmers')).data.swimmers).toEqual([]);
  await press('Sign out');
  await waitFor(async () => expect((await api(token).get('/account')).status).toBe(401));

  await signIn(user.email);
  await untilSynced();
  const other = await syncPhone(await newAccount(undefined, user.email));
  await other.sync();
  expect(other.entry(swim)).toBeDefined();
});

test('a refused token asks for sign-in, and the queue survives it', async () => {
  const { token, user } = await openApp();
  await untilSynced();
  await api(token).post('/auth/sign-out', {});
  await openTab('swimmers');
  await press('Add swimmer');
  await type('Name', 'Mia');
  await type('Birth year', '2013');
  await press('Save swimmer');
  await press('Sign in again');
  await press('Not now');
  await openTab('settings');
  await screen.findByText(/1 change waiting/);
  await press('Sign in again');
  await enterCode(user.email);
  await untilSynced();
  const { swimmers } = (await api((await savedSignIn.read()).token).get('/swimmers')).data;
  expect(swimmers).toMatchObject([{ name: 'Mia' }]);
});

test('deleting the account needs the server, then clears the phone', async () => {
  const mia = aSwimmer();
  const { token } = await openApp([mia, aSwim(mia)]);
  await untilSynced();
  await online(false);
  await press('Delete account');
  await press('Delete everything');
  await screen.findByText('Needs connection — try later');
  await online(true);
  await press('Delete everything');
  await screen.findByLabelText('E-mail');
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(await savedSignIn.read()).toBeUndefined();
  expect((await api(token).get('/account')).status).toBe(401);
});

test('a trial begun elsewhere shows with its end once the app comes to the front', async () => {
  const { token } = await openApp();
  await untilSynced();
  const { planExpiresAt } = (await api(token).put('/account/plan', { plan: 'trial' })).data;
  await act(async () => moveApp('active'));
  const day = new Date(planExpiresAt).getDate();
  expect(await screen.findByText(new RegExp(`Pro trial · Ends ${day} `))).toBeOnTheScreen();
});

test('preferences refuse bad input and outlive a relaunch', async () => {
  await openApp();
  await openTab('settings');
  await press(/^Units/);
  await choose('Yards');
  await press(/^Reminder default/);
  await type('Minutes before the calling room', '999');
  await press('Save default');
  await screen.findByText(/from 0 to 240/);
  await type('Minutes before the calling room', ' 25 ');
  await press('Save default');
  await press(/^Season start/);
  await choose('Apr');
  await type('Day', '31');
  await press('Save season start');
  await screen.findByText(/from 1 to 30/);
  await type('Day', '15');
  await press('Save season start');

  await relaunch();
  await openTab('settings');
  for (const text of ['Yards', '25 min before the call', '15 April']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});
