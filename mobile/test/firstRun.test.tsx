import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';

import { App } from '@/App';

import { codeFor, newAddress } from '../../test/server';
import { setAirplaneMode } from './fakes/network';
import { openApp, openTab, press, relaunch, type } from './phone';

async function fillInMia() {
  await press('Add swimmer');
  await type('Name', 'Mia');
  await type('Birth year', '2013');
}

test('check 1: a new account starts empty, and adding Mia lists her', async () => {
  const email = newAddress();
  render(<App />);
  await type('E-mail', email);
  await press('Send code');
  await screen.findByText(/printed in its terminal/);
  await type('Code', codeFor(email));
  await press('Sign in');
  await screen.findByText('No swimmers yet');
  await fillInMia();
  await press('Save swimmer');
  await screen.findByText('2013');

  setAirplaneMode(true);
  await relaunch();
  await openTab('swimmers');
  expect(await screen.findByRole('button', { name: /Mia/ })).toBeOnTheScreen();
});

test('a failed write is shown, keeps the form, and can be retried', async () => {
  await openApp();
  await openTab('swimmers');
  await fillInMia();
  const write = AsyncStorage.multiSet.getMockImplementation();
  AsyncStorage.multiSet.mockRejectedValue(new Error('disk full'));
  await press('Save swimmer');
  AsyncStorage.multiSet.mockImplementation(write);
  await screen.findByText(/Could not write to this phone’s storage/);
  expect(screen.queryByText('2013')).toBeNull();
  await press('Save swimmer');
  expect(await screen.findByText('2013')).toBeOnTheScreen();
});
